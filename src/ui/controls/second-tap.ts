import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 1000;
const FINGER_WIDTH = 24;
const MOUSE_DRIFT = 4;

/** Only a browser says what kind it is. */
interface Pointer {
  pageX?: number;
  pageY?: number;
  pointerType?: string;
}

let last = { x: NaN, y: NaN, at: 0, isGuarded: false, isSecond: false };

/** For a press that redraws all that is around it, so that no row can be held under the finger. */
export function ignoreSecondTap(): void {
  last.isGuarded = true;
}

/** For a control that appears under the finger: whether the press being handled was not meant for it. */
export function isSecondTap(): boolean {
  return last.isSecond;
}

/** Notes a press, and says whether it only repeats one that asked for that to be ignored. */
export function isIgnoredTap(event: GestureResponderEvent | undefined): boolean {
  // A keyboard or a screen reader presses at no place, and so is never ignored.
  const { pageX, pageY, pointerType }: Pointer = event?.nativeEvent ?? {};
  const reach = pointerType === 'mouse' ? MOUSE_DRIFT : FINGER_WIDTH;
  const press = { x: pageX || NaN, y: pageY || NaN, at: performance.now() };
  const isSecond =
    press.at - last.at < DOUBLE_TAP_MS && Math.hypot(press.x - last.x, press.y - last.y) < reach;
  const isIgnored = isSecond && last.isGuarded;
  last = isIgnored ? last : { ...press, isGuarded: false, isSecond };
  return isIgnored;
}
