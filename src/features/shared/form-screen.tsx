import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { Button } from '@/ui/button';
import { FieldError } from '@/ui/field';
import { Screen, type ScreenProps } from '@/ui/screen';

import { goBack } from './navigation';

interface FormScreenProps extends ScreenProps {
  onSave: () => void;
  saveLabel?: string;
  /** A problem that belongs to no field, shown above Save. */
  error?: string;
  busy?: boolean;
}

/** A screen with a cross to leave and Save pinned above the keyboard. */
export function FormScreen({
  onSave,
  saveLabel,
  error,
  busy,
  footer,
  ...screen
}: FormScreenProps): ReactNode {
  const { t } = useText();
  const pinned = (
    <>
      {footer}
      <FieldError error={error} />
      <Button label={saveLabel ?? t('common.save')} busy={busy} onPress={onSave} />
    </>
  );
  return <Screen onClose={() => goBack()} {...screen} footer={pinned} />;
}
