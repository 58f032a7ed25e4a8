import { strToU8 } from 'fflate';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { writeRecoveryKey } from '@/domain/sync/recovery-key';
import { useText } from '@/i18n';
import { shareFile } from '@/platform/files/share-file';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { TextField, type TextFieldProps } from '@/ui/controls/text-field';
import { Card } from '@/ui/layout/card';
import { Notice } from '@/ui/layout/notice';
import { showToast } from '@/ui/overlays/overlays';
import { space } from '@/ui/theme/tokens';

export function KeyCard({ recoveryKey }: { recoveryKey: Uint8Array }): ReactNode {
  const { t } = useText();
  const written = writeRecoveryKey(recoveryKey);
  const save = (): void =>
    void shareFile(t('backup.key.fileName'), strToU8(`${written}\n`), 'text/plain').catch(() =>
      showToast(t('backup.export.failed'), 'error'),
    );
  return (
    <>
      <Text tone="muted">{t('backup.key.about')}</Text>
      <Card gap={space.md}>
        <Text variant="heading" align="center" tabular selectable testID="recovery-key">
          {written}
        </Text>
        <Button small variant="secondary" label={t('backup.key.saveFile')} onPress={save} />
      </Card>
      <Notice icon={TriangleAlert} tone="warning" text={t('backup.key.warning')} />
    </>
  );
}

export function KeyField(field: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useText();
  return (
    <TextField
      label={t('backup.key.title')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      style={styles.typedKey}
      {...field}
    />
  );
}

// Tight enough for a whole key to show on most phones.
const styles = StyleSheet.create({ typedKey: { letterSpacing: -0.8 } });
