import { AccessibilityInfo, Animated, Platform } from 'react-native';

/** Springs `value` from `from` to `to`. With reduced motion it goes straight there. */
export async function spring(value: Animated.Value, from: number, to: number): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) {
    value.setValue(to);
    return;
  }
  value.setValue(from);
  Animated.spring(value, {
    toValue: to,
    speed: 24,
    bounciness: 10,
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}
