import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 1000;
const FINGER_WIDTH = 24;

let last = { x: NaN, y: NaN, at: 0, isGuarded: false };

/** For a press that redraws all that is around it, so that no row can be held under the finger. */
export function ignoreSecondTap(): void {
  last.isGuarded = true;
}

/** Notes a press, and says whether it only repeats one that asked for that to be ignored. */
export function isIgnoredTap(event: GestureResponderEvent | undefined): boolean {
  // A keyboard or a screen reader presses at no place, and so is never ignored.
  const { pageX, pageY } = event?.nativeEvent ?? {};
  const press = { x: pageX || NaN, y: pageY || NaN, at: performance.now(), isGuarded: false };
  const isRepeat =
    last.isGuarded &&
    press.at - last.at < DOUBLE_TAP_MS &&
    Math.hypot(press.x - last.x, press.y - last.y) < FINGER_WIDTH;
  last = isRepeat ? last : press;
  return isRepeat;
}
