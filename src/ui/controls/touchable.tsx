import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { themedStyles } from '../theme/theme';
import { isIgnoredTap } from './second-tap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** The name that screen readers say, where the text inside is not enough. */
  label?: string;
  /** For rows with no fill of their own: lights the background under a finger or pointer. */
  highlight?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** react-native-web presses only buttons with the space bar. */
function spaceBarProps(onPress: () => void): object {
  return {
    onKeyDown(event: { key: string; repeat: boolean; preventDefault: () => void }) {
      if (event.key === ' ' && !event.repeat) {
        event.preventDefault();
        onPress();
      }
    },
  };
}

/** Everything that can be pressed is built on this. Browsers add the focus ring. */
export function Touchable({
  onPress,
  label,
  role = 'button',
  highlight,
  disabled,
  style,
  ...rest
}: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress && ((event) => isIgnoredTap(event) || onPress())}
      {...(Platform.OS === 'web' &&
        role !== 'button' &&
        onPress &&
        !disabled &&
        spaceBarProps(onPress))}
      {...rest}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        styles.base,
        style,
        hovered && (highlight ? styles.lit : styles.hovered),
        pressed && (highlight ? styles.lit : styles.pressed),
        disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  base: Platform.select({ web: { outlineColor: colors.text, userSelect: 'none' }, default: {} }),
  hovered: { filter: 'brightness(1.15)' },
  pressed: { opacity: 0.7 },
  lit: { backgroundColor: colors.hover },
  disabled: { opacity: 0.4 },
}));
