import type * as native from './keys';

export const listenForKeys: typeof native.listenForKeys = (onKey, isFallback = false) => {
  function hear(event: KeyboardEvent): void {
    const isTyping = document.activeElement?.matches('input, textarea, select');
    const isTaken =
      event.ctrlKey || event.metaKey || event.altKey || event.repeat || event.defaultPrevented;
    if (event.key === 'Escape' && isTyping && !document.querySelector('[role=dialog]')) {
      (document.activeElement as HTMLElement).blur();
    }
    if (
      !isTyping &&
      !isTaken &&
      !document.querySelector('[role=dialog]') &&
      onKey(event.key.toLowerCase())
    ) {
      event.preventDefault();
    }
  }
  // A text field keeps its keys from bubbling, and a key bubbles only after all have captured it.
  document.addEventListener('keydown', hear, !isFallback);
  return () => document.removeEventListener('keydown', hear, !isFallback);
};
