import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { isSecondTap } from '@/ui/controls/second-tap';
import { space } from '@/ui/theme/tokens';

interface WorkProgressProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  onCancel: () => void;
}

/** How far long work has come, and the way to stop it. */
export function WorkProgress({ label, share, onCancel }: WorkProgressProps): ReactNode {
  const { t } = useText();
  return (
    <Column gap={space.xs}>
      <Row wrap justify="space-between">
        <Text variant="strong">{label}</Text>
        <Button
          small
          variant="ghost"
          label={t('common.cancel')}
          onPress={() => !isSecondTap() && onCancel()}
        />
      </Row>
      <ProgressBar value={share} label={label} />
    </Column>
  );
}
