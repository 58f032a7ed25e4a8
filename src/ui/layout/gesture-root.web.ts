// Importing the gesture library here would put it, and Reanimated, in the first screen's code.
// In a browser, a screen that drags mounts its own GestureHandlerRootView.
export { View as GestureRoot } from 'react-native';
