import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from '../content/icon';
import { Text } from '../content/text';
import { useControlFill, themedStyles } from '../theme/theme';
import { radius, space, TARGET, type Tone } from '../theme/tokens';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line in pickers, which search also reads. */
  detail?: string;
  icon?: IconSource;
  tone?: Tone;
}

export interface Choice<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface SegmentedProps<Value> extends Choice<Value> {
  /** One with a `symbol` shows it in place of its label. */
  options: readonly (Option<Value> & { symbol?: IconSource })[];
  tabs?: boolean;
  grow?: boolean;
}

/** Two to five choices side by side. With `tabs` they switch views; without, they set a value. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  tabs,
  grow,
}: SegmentedProps<Value>): ReactNode {
  const styles = useStyles();
  const backgroundColor = useControlFill();
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, grow && styles.grow, { backgroundColor }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? (option.tone ?? 'text') : 'muted';
        return (
          <Touchable
            key={option.value}
            {...(tabs
              ? { role: 'tab', 'aria-selected': chosen }
              : { role: 'radio', 'aria-checked': chosen })}
            label={option.symbol && option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              {option.symbol ? (
                <Icon icon={option.symbol} tone={tone} size={20} />
              ) : (
                <Text weight="medium" align="center" tone={tone} style={styles.label}>
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    paddingHorizontal: 2,
  },
  grow: { flex: 1 },
  target: {
    flexGrow: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    paddingVertical: space.xs,
    paddingHorizontal: 2,
    borderRadius: radius.control,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.small,
  },
  chosen: { backgroundColor: colors.selected },
  label: { fontSize: 14 },
}));
