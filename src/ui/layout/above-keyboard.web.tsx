import type * as native from './above-keyboard';

/** A browser makes room for the keyboard itself. */
export const AboveKeyboard: typeof native.AboveKeyboard = ({ children }) => children;
