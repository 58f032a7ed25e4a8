import RepeatIcon from 'lucide-react-native/icons/repeat';
import { type ReactNode, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { daysOf, type Weekday, weekdayOf, WEEKDAYS, weekOf } from '@/domain/calendar/days';
import { MAX_REPEAT_INTERVAL, type Repeat, REPEAT_UNITS } from '@/domain/calendar/repeat';
import { useText } from '@/i18n';

import { Button } from './button';
import { UserCalendar } from './calendar';
import { Field, type FieldProps, SelectField } from './field';
import { Row } from './layout';
import type { PickerFieldProps, PickerProps } from './option-picker';
import { Segmented } from './segmented';
import { Sheet } from './sheet';
import { Stepper } from './stepper';
import { Text } from './text';
import { ControlFill, useColor } from './theme';
import { radius, TARGET } from './tokens';
import { Touchable } from './touchable';

interface WeekdayPickerProps extends FieldProps {
  value: readonly Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

/** Seven round toggles, in the order of the user's week. */
export function WeekdayPicker({ value, onChange, ...field }: WeekdayPickerProps): ReactNode {
  const { t, format } = useText();
  const { today, weekStart } = useContext(UserCalendar);
  const accent = useColor();
  const fill = useContext(ControlFill);
  return (
    <Field {...field}>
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
    </Field>
  );
}

interface RepeatRules {
  units?: readonly Repeat['unit'][];
  /** False hides the choice of weekdays. */
  weekdays?: boolean;
  /** Offers "Never". */
  onClear?: () => void;
}

export function RepeatPicker({
  title,
  value,
  onChange,
  onClose,
  onClear,
  units = REPEAT_UNITS,
  weekdays = true,
}: PickerProps<Repeat | null, Repeat> & RepeatRules): ReactNode {
  const { t, format } = useText();
  const [repeat, setRepeat] = useState<Repeat>(value ?? { unit: 'week', interval: 1 });
  const { unit, interval } = repeat;

  function finish(report: () => void): void {
    onClose();
    report();
  }

  const footer = (
    <Row>
      {onClear && (
        <Button label={t('ui.repeat.never')} variant="secondary" onPress={() => finish(onClear)} />
      )}
      <Button label={t('common.done')} grow onPress={() => finish(() => onChange(repeat))} />
    </Row>
  );
  return (
    <Sheet title={title ?? t('common.repeat')} onClose={onClose} footer={footer}>
      <Text variant="strong" tone="accent" aria-live="polite">
        {format.repeat(repeat)}
      </Text>
      <Segmented
        label={t('common.repeat')}
        options={units.map((option) => ({ value: option, label: t(`ui.repeat.unit.${option}`) }))}
        value={unit}
        onChange={(next) => setRepeat({ unit: next, interval })}
      />
      <Stepper
        label={t('ui.repeat.interval')}
        value={interval}
        min={1}
        max={MAX_REPEAT_INTERVAL}
        onChange={(next) => setRepeat({ ...repeat, interval: next })}
      />
      {weekdays && unit === 'week' && (
        <WeekdayPicker
          value={repeat.weekdays ?? []}
          onChange={(days) =>
            setRepeat(days.length > 0 ? { unit, interval, weekdays: days } : { unit, interval })
          }
        />
      )}
    </Sheet>
  );
}

export function RepeatField({
  value,
  onChange,
  onClear,
  units,
  weekdays,
  ...field
}: PickerFieldProps<Repeat | null, Repeat> & RepeatRules): ReactNode {
  const { t, format } = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectField
        placeholder={t('ui.repeat.none')}
        {...field}
        icon={RepeatIcon}
        value={value && format.repeat(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <RepeatPicker
          title={field.label}
          {...{ value, onChange, onClear, units, weekdays }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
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
