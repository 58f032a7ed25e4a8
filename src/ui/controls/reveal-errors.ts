import { createContext, type RefObject, useMemo, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/** Enough of the page above a message to show its field and label. */
const ROOM_ABOVE = 160;

/** Called by each error message that shows. A new function makes them all call again. */
export const RevealError = createContext<((message: View) => void) | null>(null);

/** React Native and react-native-web both have this method; the types leave it out. */
type Scroller = ScrollView & { getInnerViewRef(): View };

/** Scrolls to the topmost error of each attempt to save, so that Save never seems to do nothing. */
export function useErrorRevealer(
  scroller: RefObject<ScrollView | null>,
  attempt: number,
): (message: View) => void {
  const topmost = useRef({ attempt, top: Infinity });
  return useMemo(
    () => (message) => {
      const content = (scroller.current as Scroller | null)?.getInnerViewRef();
      if (!content) {
        return;
      }
      message.measureLayout(content, (_left, top) => {
        if (topmost.current.attempt !== attempt || top < topmost.current.top) {
          topmost.current = { attempt, top };
          scroller.current?.scrollTo({ y: Math.max(0, top - ROOM_ABOVE) });
        }
      });
    },
    [scroller, attempt],
  );
}
