import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { daysOf, type Weekday, weekdayOf, WEEKDAYS, weekOf } from '@/domain/calendar/days';
import { useText } from '@/i18n';

import { Row } from '../content/stack';
import { Text } from '../content/text';
import { Field, type FieldProps } from '../controls/field';
import { Touchable } from '../controls/touchable';
import { useControlFill, useColor } from '../theme/theme';
import { radius, TARGET } from '../theme/tokens';
import { UserCalendar } from './calendar';
import { SevenAcross } from './seven-across';

interface WeekdayPickerProps extends FieldProps {
  value: readonly Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

/** Seven round toggles, in the order of the user's week. */
export function WeekdayPicker({ value, onChange, ...field }: WeekdayPickerProps): ReactNode {
  const { t, format } = useText();
  const { today, weekStart } = useContext(UserCalendar);
  const accent = useColor();
  const fill = useControlFill();
  return (
    <Field {...field}>
      <SevenAcross>
        <Row gap={0} role="group" aria-label={field.label ?? t('ui.repeat.weekdays')}>
          {daysOf(weekOf(today, weekStart))
            .map(weekdayOf)
            .map((weekday) => {
              const chosen = value.includes(weekday);
              const toggled = WEEKDAYS.filter((other) =>
                other === weekday ? !chosen : value.includes(other),
              );
              return (
                <Touchable
                  key={weekday}
                  role="checkbox"
                  aria-checked={chosen}
                  label={format.weekday(weekday)}
                  onPress={() => onChange(toggled)}
                  style={styles.target}
                >
                  <View style={[styles.disc, { backgroundColor: chosen ? accent : fill }]}>
                    <Text
                      variant="label"
                      tone={chosen ? 'background' : 'muted'}
                      maxFontSizeMultiplier={1.5}
                    >
                      {format.weekday(weekday, 'narrow')}
                    </Text>
                  </View>
                </Touchable>
              );
            })}
        </Row>
      </SevenAcross>
    </Field>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
