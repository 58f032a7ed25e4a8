import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { type ReactNode, useEffect, useRef } from 'react';
import { Platform, StyleSheet, type View } from 'react-native';

import { FREE_LIMITS } from '@/domain/plans/limits';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { FieldError } from '@/ui/controls/field';

export type Stage = 'typing' | 'listening' | 'review';

interface SheetActionsProps {
  stage: Stage;
  canConfirm: boolean;
  /** Null where the limit does not apply. */
  voiceLeft: number | null;
  /** Why Confirm saved nothing. */
  problem: string | undefined;
  onEdit: () => void;
  onStop: () => void;
  onConfirm: () => void;
}

export function SheetActions({
  stage,
  canConfirm,
  voiceLeft,
  problem,
  onEdit,
  onStop,
  onConfirm,
}: SheetActionsProps): ReactNode {
  const { t } = useText();
  const confirm = useRef<View>(null);
  // The field is gone, so a second Enter confirms.
  useEffect(() => {
    if (stage === 'review' && Platform.OS === 'web') {
      confirm.current?.focus();
    }
  }, [stage]);
  return (
    <>
      <FieldError error={problem} />
      {stage === 'listening' ? (
        <Row gap={12}>
          <Button
            variant="secondary"
            icon={Keyboard}
            label={t('capture.type')}
            onPress={onEdit}
            style={styles.minor}
          />
          <Button icon={Mic} label={t('capture.stop')} onPress={onStop} style={styles.major} />
        </Row>
      ) : (
        <Row gap={12}>
          {stage === 'review' && (
            <Button
              variant="secondary"
              label={t('capture.edit')}
              onPress={onEdit}
              style={styles.minor}
            />
          )}
          {canConfirm && (
            <Button
              ref={confirm}
              label={t('capture.confirm')}
              onPress={onConfirm}
              style={styles.major}
            />
          )}
        </Row>
      )}
      {voiceLeft !== null && (
        <Text variant="caption" align="center">
          {t('capture.voiceLeft', { left: voiceLeft, limit: FREE_LIMITS.voicePerDay })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  minor: { flexGrow: 1, flexShrink: 1 },
  major: { flexGrow: 3, flexShrink: 1 },
});
