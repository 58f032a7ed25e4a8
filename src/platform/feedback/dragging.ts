/** True where the main pointer is a mouse, which never scrolls by dragging. */
export function hasMouse(): boolean {
  return false;
}

/**
 * Keeps a finger that is dragging something from scrolling the page too. Returns the way to stop.
 * On a phone the gesture library sees to that.
 */
export function holdScrollWhile(_isDragging: () => boolean): () => void {
  return () => undefined;
}
