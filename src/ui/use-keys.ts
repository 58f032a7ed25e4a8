import { useContext, useEffect } from 'react';

import { listenForKeys } from '@/platform/keys';

import { SceneFocused } from './theme/theme';
import { useLatest } from './use-latest';

/** Single keys that act while this screen is in front. Letters are given in lower case. */
export function useKeys(
  actions: Partial<Record<string, () => void>>,
  { isFallback = false } = {},
): void {
  const focused = useContext(SceneFocused);
  const press = useLatest((key: string) => {
    actions[key]?.();
    return key in actions;
  });
  useEffect(
    () => (focused ? listenForKeys(press, isFallback) : undefined),
    [focused, press, isFallback],
  );
}
