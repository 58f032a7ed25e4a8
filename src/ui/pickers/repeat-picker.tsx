import RepeatIcon from 'lucide-react-native/icons/repeat';
import { type ReactNode, useContext, useState } from 'react';

import { type Day, LAST_DAY } from '@/domain/calendar/days';
import {
  isPlain,
  MAX_REPEAT_INTERVAL,
  occurrencesWithin,
  type Repeat,
  REPEAT_UNITS,
} from '@/domain/calendar/repeat';
import { useText } from '@/i18n';

import { Text } from '../content/text';
import { Button } from '../controls/button';
import { SelectField } from '../controls/field';
import { Segmented } from '../controls/segmented';
import { Stepper } from '../controls/stepper';
import { Sheet } from '../overlays/sheet';
import { UserCalendar } from './calendar';
import type { PickerFieldProps, PickerProps } from './option-picker';
import { PickerFooter } from './picker-footer';
import { RepeatOptions } from './repeat-options';
import { WeekdayPicker } from './weekday-picker';

const DATES_SHOWN = 3;

interface RepeatRules {
  /** The day that it counts from. With it, the first dates are shown. */
  start?: Day | null;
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
  start,
}: PickerProps<Repeat | null, Repeat> & RepeatRules): ReactNode {
  const { t, format } = useText();
  const [repeat, setRepeat] = useState<Repeat>(value ?? { unit: 'week', interval: 1 });
  const [unfolded, setUnfolded] = useState(!isPlain({ ...repeat, weekdays: undefined }));
  const { today } = useContext(UserCalendar);
  const { unit, interval, times } = repeat;
  const set = (patch: Partial<Repeat>): void => setRepeat({ ...repeat, ...patch });
  const dates =
    start && occurrencesWithin(start, repeat, { from: start, to: LAST_DAY }, DATES_SHOWN);

  const footer = (
    <PickerFooter
      clearLabel={t('ui.repeat.never')}
      onClear={onClear}
      onDone={() => onChange(repeat)}
      onClose={onClose}
    />
  );
  return (
    <Sheet title={title ?? t('common.repeat')} onClose={onClose} footer={footer}>
      <Text variant="strong" tone="accent" aria-live="polite">
        {format.repeat(repeat)}
      </Text>
      {dates && (
        <Text tone="muted">{dates.map((day) => format.relativeDay(day, today)).join(' · ')}</Text>
      )}
      <Segmented
        label={t('common.repeat')}
        options={units.map((option) => ({ value: option, label: t(`ui.repeat.unit.${option}`) }))}
        value={unit}
        onChange={(next) => next !== unit && setRepeat({ unit: next, interval, times })}
      />
      <Stepper
        label={t('ui.repeat.interval')}
        value={interval}
        min={1}
        max={MAX_REPEAT_INTERVAL}
        onChange={(next) => set({ interval: next })}
      />
      {weekdays && unit === 'week' && (
        <WeekdayPicker
          value={repeat.weekdays ?? []}
          onChange={(days) => set({ weekdays: days.length > 0 ? days : undefined })}
        />
      )}
      {unfolded ? (
        <RepeatOptions repeat={repeat} start={start ?? today} set={set} />
      ) : (
        <Button
          small
          variant="ghost"
          label={t('ui.repeat.options')}
          onPress={() => setUnfolded(true)}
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
  start,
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
          {...{ value, onChange, onClear, units, weekdays, start }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
