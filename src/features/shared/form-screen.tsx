import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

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
  /** The error of a field near the top, which Save then scrolls back to. */
  topError?: string;
  busy?: boolean;
}

/** A screen with a cross to leave and Save pinned above the keyboard. */
export function FormScreen({
  onSave,
  saveLabel,
  error,
  topError,
  busy,
  footer,
  ...screen
}: FormScreenProps): ReactNode {
  const { t } = useText();
  const scroller = useRef<ScrollView>(null);
  const [saves, setSaves] = useState(0);
  useEffect(() => {
    if (topError) {
      scroller.current?.scrollTo({ y: 0 });
    }
  }, [topError, saves]);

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
  return <Screen onClose={() => goBack()} scrollRef={scroller} {...screen} footer={pinned} />;
}
