import { type ReactNode, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { FieldError } from '@/ui/controls/field';
import { RevealError, useErrorRevealer } from '@/ui/controls/reveal-errors';
import { Screen, type ScreenProps } from '@/ui/layout/screen';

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
  children,
  busy,
  footer,
  ...screen
}: FormScreenProps): ReactNode {
  const { t } = useText();
  const scroller = useRef<ScrollView>(null);
  const [saves, setSaves] = useState(0);
  const reveal = useErrorRevealer(scroller, saves);

  function save(): void {
    setSaves(saves + 1);
    onSave();
  }

  const pinned = (
    <>
      {footer}
      <FieldError error={error} />
      <Button label={saveLabel ?? t('common.save')} busy={busy} onPress={save} />
    </>
  );
  return (
    <Screen onClose={() => goBack()} scrollRef={scroller} {...screen} footer={pinned}>
      <RevealError value={saves > 0 ? reveal : null}>{children}</RevealError>
    </Screen>
  );
}
