import type { ReactNode } from 'react';

import { useText } from '@/i18n';

import { Row } from '../content/stack';
import { Button } from '../controls/button';

interface PickerFooterProps {
  clearLabel: string;
  /** Without it, only Done shows. */
  onClear: (() => void) | undefined;
  onDone: () => void;
  onClose: () => void;
}

/** Either button closes the sheet before it reports. */
export function PickerFooter({
  clearLabel,
  onClear,
  onDone,
  onClose,
}: PickerFooterProps): ReactNode {
  const { t } = useText();

  function finish(report: () => void): void {
    onClose();
    report();
  }

  return (
    <Row>
      {onClear && <Button label={clearLabel} variant="secondary" onPress={() => finish(onClear)} />}
      <Button label={t('common.done')} grow onPress={() => finish(onDone)} />
    </Row>
  );
}
