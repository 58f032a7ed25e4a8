import { type Href, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useContext, useEffect, useRef, useState } from 'react';

import { changedFields } from '@/domain/changed-fields';
import { currentText } from '@/i18n';
import { askBeforeUnload, catchBrowserBack } from '@/platform/lifecycle/unload';
import { confirm } from '@/ui/overlays/overlays';
import { SceneFocused } from '@/ui/theme/theme';

import { goBack } from './navigation';

/** Resolves to true if the user agrees to lose what they typed. */
function confirmDiscard(): Promise<boolean> {
  const { t } = currentText();
  return confirm({
    title: t('shell.discard.title'),
    message: t('shell.discard.body'),
    confirmLabel: t('shell.discard.confirm'),
    cancelLabel: t('shell.discard.keep'),
    destructive: true,
  });
}

/** For a sheet, which is no route: closes it at once unless typed text would be lost. */
export async function closeAsking(dirty: boolean, close: () => void): Promise<void> {
  if (!dirty || (await confirmDiscard())) {
    close();
  }
}

/** While `dirty`, asks before the route is left by any means. Returns a way to leave unasked. */
export function useDiscardGuard(dirty: boolean): (fallback?: Href) => void {
  const navigation = useNavigation();
  const leaving = useRef(false);
  useEffect(() => (dirty ? askBeforeUnload() : undefined), [dirty]);
  const inFront = useContext(SceneFocused);
  useEffect(() => (dirty && inFront ? catchBrowserBack(goBack) : undefined), [dirty, inFront]);
  usePreventRemove(dirty, async ({ data }) => {
    if (leaving.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  return (fallback) => {
    leaving.current = true;
    goBack(fallback);
  };
}

export interface Draft<Values> {
  values: Values;
  set: (patch: Partial<Values>) => void;
  /** The values that differ from the first. An edit saves only these, so another device's stand. */
  touched: Partial<Values>;
  dirty: boolean;
  /** Goes back without the question: after saving or deleting. */
  leave: (fallback?: Href) => void;
}

/** A form route's values. `initial` is read once, so mount the form when its record has loaded. */
export function useDraft<Values extends object>(initial: Values): Draft<Values> {
  const [start] = useState(initial);
  const [values, setValues] = useState(initial);
  const touched = changedFields(start, values);
  const dirty = Object.keys(touched).length > 0;
  const leave = useDiscardGuard(dirty);
  return {
    values,
    set: (patch) => setValues((current) => ({ ...current, ...patch })),
    touched,
    dirty,
    leave,
  };
}
