import { useEffect, useState } from 'react';

import type * as native from './use-focus-return';

function keyboardFocus(): HTMLElement | null {
  const focused = document.activeElement;
  // A text field is left alone, since focusing it would raise a phone's keyboard.
  return focused instanceof HTMLButtonElement && focused.matches(':focus-visible') ? focused : null;
}

export const useFocusReturn: typeof native.useFocusReturn = () => {
  const [opener] = useState(keyboardFocus);
  useEffect(() => () => opener?.focus(), [opener]);
};
