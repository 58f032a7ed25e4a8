import type { ViewStyle } from 'react-native';

/** For a screen that another one covers. A phone's navigator hides it by itself. */
export const OUT_OF_SIGHT: ViewStyle | undefined = undefined;
