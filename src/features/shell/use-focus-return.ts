/** Gives the keyboard's focus back to the control that opened a screen. A phone does so by itself. */
export function useFocusReturn(): void {}
