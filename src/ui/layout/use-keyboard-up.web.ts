import { useEffect, useState } from 'react';

import type * as native from './use-keyboard-up';

/** More than a browser's own bars take. */
const LOWEST_KEYBOARD = 150;

/** A browser tells of the keyboard only by shrinking the page while a text field has the focus. */
export const useKeyboardUp: typeof native.useKeyboardUp = () => {
  const [isUp, setUp] = useState(false);
  useEffect(() => {
    const viewport = window.visualViewport;
    const heightNow = (): number => (viewport ? viewport.height * viewport.scale : 0);
    let tallest = heightNow();
    function measure(): void {
      const isTyping = document.activeElement?.matches('input:not([inputmode=none]), textarea');
      tallest = isTyping ? Math.max(tallest, heightNow()) : heightNow();
      setUp(tallest - heightNow() > LOWEST_KEYBOARD);
    }
    viewport?.addEventListener('resize', measure);
    return () => viewport?.removeEventListener('resize', measure);
  }, []);
  return isUp;
};
