import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconSource } from '../content/icon';
import { Text } from '../content/text';
import { themedStyles, useColor } from '../theme/theme';
import { GUTTER, radius, space, TARGET, tint, type Tone } from '../theme/tokens';
import type { Choice } from './segmented';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'testID' | 'onLayout'> {
  label: string;
  icon?: IconSource;
  selected?: boolean;
  tone?: Tone;
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

/** The props that tell screen readers a control is chosen, which differ by role. */
export function chosenProps(
  role: NonNullable<ChipProps['role']>,
  chosen: boolean | undefined,
): object {
  if (role === 'button') {
    // Browsers read the first and phones the second.
    return chosen === undefined
      ? {}
      : { 'aria-pressed': chosen, accessibilityState: { selected: chosen } };
  }
  return { role, [role === 'tab' ? 'aria-selected' : 'aria-checked']: chosen === true };
}

/** Without `onPress` it is a badge. */
export function Chip({
  label,
  icon,
  selected,
  tone = 'accent',
  role = 'button',
  accessibilityLabel,
  ...rest
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = useColor(tone);
  const pill = (
    <View style={[styles.pill, selected && { borderColor: color, backgroundColor: tint(color) }]}>
      {icon && <Icon icon={icon} size={15} tone={selected ? tone : 'muted'} />}
      <Text variant="label" tone={selected ? tone : 'text'}>
        {label}
      </Text>
    </View>
  );
  if (!rest.onPress) {
    return pill;
  }
  return (
    <Touchable
      {...rest}
      {...chosenProps(role, selected)}
      label={accessibilityLabel}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

/** A row of chips that scrolls from edge to edge of the screen. */
export function ChipTabs<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Choice<Value>): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>());
  const reveal = (chosen: Value, animated: boolean): void =>
    scroller.current?.scrollTo({
      x: Math.max(0, (offsets.current.get(chosen) ?? 0) - 120),
      animated,
    });
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="tab"
            label={option.label}
            icon={option.icon}
            tone={option.tone}
            selected={option.value === value}
            onLayout={({ nativeEvent }) => {
              offsets.current.set(option.value, nativeEvent.layout.x);
              if (option.value === value) {
                reveal(value, false);
              }
            }}
            onPress={() => {
              onChange(option.value);
              reveal(option.value, false);
            }}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    minHeight: TARGET,
    maxWidth: '100%',
    paddingVertical: space.xs,
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    minWidth: TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.selected,
  },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  tabs: { flexDirection: 'row', gap: 6, paddingHorizontal: GUTTER },
}));
