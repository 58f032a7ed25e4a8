import Tick from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { haptic } from '@/platform/feedback/haptics';

import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { spring } from '../theme/motion';
import { useColor } from '../theme/theme';
import { radius, TARGET, type Tone } from '../theme/tokens';
import { Touchable, type TouchableProps } from './touchable';

interface CheckProps extends Pick<TouchableProps, 'disabled' | 'onLongPress' | 'testID'> {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  tone?: Tone;
  size?: number;
  /** Shown inside until it is checked, such as a count. */
  text?: string;
}

/** Takes the room of its circle in a row, while its target stays 44 points. */
export function Check({
  checked,
  onChange,
  tone,
  size = 26,
  text,
  ...rest
}: CheckProps): ReactNode {
  const color = useColor(tone);
  const [scale] = useState(() => new Animated.Value(1));

  function toggle(): void {
    onChange(!checked);
    haptic('tap');
    if (!checked) {
      void spring(scale, 0.7, 1);
    }
  }

  const circle = {
    width: size,
    height: size,
    borderColor: color,
    backgroundColor: checked ? color : 'transparent',
    transform: [{ scale }],
  };
  return (
    <Touchable
      {...rest}
      role="checkbox"
      aria-checked={checked}
      onPress={toggle}
      style={[styles.target, { marginHorizontal: Math.min(0, (size - TARGET) / 2) }]}
    >
      <Animated.View style={[styles.circle, circle]}>
        {checked && <Icon icon={Tick} tone="background" size={size * 0.6} strokeWidth={2.5} />}
        {!checked && text ? (
          <Text variant="tiny" tone={tone ?? 'accent'} maxFontSizeMultiplier={1.2}>
            {text}
          </Text>
        ) : null}
      </Animated.View>
    </Touchable>
  );
}

const centered = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.round,
} as const;

const styles = StyleSheet.create({
  target: { ...centered, minWidth: TARGET, minHeight: TARGET, zIndex: 1 },
  circle: { ...centered, borderWidth: 2 },
});
