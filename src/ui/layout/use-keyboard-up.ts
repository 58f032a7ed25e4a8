import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

// Android sends only the second of each.
const EVENTS = [
  ['keyboardWillShow', true],
  ['keyboardDidShow', true],
  ['keyboardWillHide', false],
  ['keyboardDidHide', false],
] as const;

/** Whether the phone's keyboard is on screen. Unlike focus, it never changes in the middle of a tap. */
export function useKeyboardUp(): boolean {
  const [isUp, setUp] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const listeners = EVENTS.map(([name, up]) => Keyboard.addListener(name, () => setUp(up)));
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isUp;
}
