import { Platform, type ViewStyle } from 'react-native';

/**
 * For a screen that another one covers, in a browser. It keeps the Tab key out, and keeps the
 * layout, so that a list need not be measured again on coming back.
 */
export const OUT_OF_SIGHT = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });
