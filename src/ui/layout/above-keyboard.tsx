import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

// Android sends only the second of each.
const SHOWING = ['keyboardWillShow', 'keyboardDidShow'] as const;
const HIDING = ['keyboardWillHide', 'keyboardDidHide'] as const;

export interface AboveKeyboardProps {
  /** Padding at the content's bottom that the keyboard may cover. */
  spare: number;
  children: ReactNode;
}

/**
 * Android draws edge to edge and does not resize the window, so it pads just as iOS does.
 * KeyboardAvoidingView would miss a keyboard that is already up, and a banner above the screen.
 */
export function AboveKeyboard({ spare, children }: AboveKeyboardProps): ReactNode {
  const view = useRef<View>(null);
  const [keyboardTop, setKeyboardTop] = useState(() => Keyboard.metrics()?.screenY);
  const [bottom, setBottom] = useState(0);
  const measure = (): void =>
    view.current?.measure((_x, _y, _width, height, _left, top) => setBottom(top + height));
  useEffect(() => {
    const listeners = [
      ...SHOWING.map((name) =>
        Keyboard.addListener(name, (event) => setKeyboardTop(event.endCoordinates.screenY)),
      ),
      ...HIDING.map((name) => Keyboard.addListener(name, () => setKeyboardTop(undefined))),
      Keyboard.addListener('keyboardWillChangeFrame', (event) =>
        Keyboard.scheduleLayoutAnimation(event),
      ),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  // With cross-fades in place of motion, iOS reports a top of 0 for a keyboard that is not there.
  const paddingBottom = keyboardTop ? Math.max(0, bottom - keyboardTop - spare) : 0;
  return (
    <View ref={view} onLayout={measure} style={[styles.fill, { paddingBottom }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, pointerEvents: 'box-none' } });
