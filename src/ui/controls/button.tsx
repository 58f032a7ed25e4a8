import { type ReactNode, type Ref } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { Icon, type IconSource } from '../content/icon';
import { Text } from '../content/text';
import { useControlFill, useColor, useColors } from '../theme/theme';
import { radius, space, TARGET, tint, type Tone } from '../theme/tokens';
import { Touchable } from './touchable';

interface PressProps {
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

interface ButtonProps extends PressProps {
  ref?: Ref<View>;
  variant?: 'primary' | 'secondary' | 'tinted' | 'ghost';
  icon?: IconSource;
  small?: boolean;
  grow?: boolean;
  busy?: boolean;
  /** A fuller name for screen readers. It should contain the label. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  variant = 'primary',
  tone,
  icon,
  small,
  grow,
  busy,
  accessibilityLabel,
  onPress,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const colors = useColors();
  const color = useColor(tone);
  const fills = {
    primary: color,
    secondary: colors.line,
    tinted: tint(color),
    ghost: 'transparent',
  };
  const ink =
    variant === 'primary' ? 'background' : (tone ?? (variant === 'secondary' ? 'text' : 'accent'));
  const inkColor = useColor(ink);
  return (
    <Touchable
      {...rest}
      label={accessibilityLabel}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        { backgroundColor: fills[variant] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColor} />
      ) : (
        icon && <Icon icon={icon} tone={ink} size={18} />
      )}
      <Text variant="strong" tone={ink} align="center" style={!small && styles.largeLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends PressProps {
  icon: IconSource;
  variant?: 'filled' | 'tinted' | 'ghost';
}

export function IconButton({
  icon,
  variant = 'filled',
  tone,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const fills = {
    filled: useControlFill(),
    tinted: tint(useColor(tone)),
    ghost: 'transparent',
  };
  return (
    <Touchable {...rest} style={[styles.square, { backgroundColor: fills[variant] }, style]}>
      <Icon icon={icon} tone={tone ?? (variant === 'tinted' ? 'accent' : 'muted')} />
    </Touchable>
  );
}

const centered = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.control,
} as const;

const styles = StyleSheet.create({
  button: {
    ...centered,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
  },
  small: { minHeight: TARGET, paddingHorizontal: space.lg },
  grow: { flexGrow: 1, flexShrink: 1 },
  largeLabel: { fontSize: 16 },
  square: { ...centered, width: TARGET, height: TARGET },
});
