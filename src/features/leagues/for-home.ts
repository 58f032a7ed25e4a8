// The web build gives a module its own chunk only if no route imports it too.
export { ResultSheet } from './result-sheet';
