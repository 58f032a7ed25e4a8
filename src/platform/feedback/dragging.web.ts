import type * as native from './dragging';

export const hasMouse: typeof native.hasMouse = () => matchMedia('(pointer: fine)').matches;

export const holdScrollWhile: typeof native.holdScrollWhile = (isDragging) => {
  function hold(event: Event): void {
    if (isDragging() && event.cancelable) {
      event.preventDefault();
    }
  }
  // A browser lets a touch be cancelled only by a listener that was there before it began.
  document.addEventListener('touchmove', hold, { passive: false, capture: true });
  return () => document.removeEventListener('touchmove', hold, { capture: true });
};
