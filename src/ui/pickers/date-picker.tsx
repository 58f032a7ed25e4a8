import CalendarIcon from 'lucide-react-native/icons/calendar';
import { type ReactNode, useContext, useState } from 'react';

import { addDays, type Day, FIRST_DAY, LAST_DAY, weekOf } from '@/domain/calendar/days';
import { useText } from '@/i18n';

import { Row } from '../content/stack';
import { Chip } from '../controls/chip';
import { SelectField } from '../controls/field';
import { Sheet } from '../overlays/sheet';
import { Calendar, UserCalendar } from './calendar';
import type { PickerFieldProps, PickerProps } from './option-picker';

interface DateRules {
  min?: Day;
  max?: Day;
  /** Which way the shortcuts look: back for things done (the default), or ahead for plans. */
  shortcuts?: 'past' | 'future';
  /** Offers "No date". */
  onClear?: () => void;
}

export function DatePicker({
  title,
  value,
  onChange,
  onClose,
  onClear,
  min = FIRST_DAY,
  max = LAST_DAY,
  shortcuts = 'past',
  children,
}: PickerProps<Day | null, Day> & DateRules & { children?: ReactNode }): ReactNode {
  const { t } = useText();
  const { today, weekStart } = useContext(UserCalendar);
  const others =
    shortcuts === 'past'
      ? [{ label: t('common.yesterday'), day: addDays(today, -1) }]
      : [
          { label: t('common.tomorrow'), day: addDays(today, 1) },
          { label: t('ui.date.nextWeek'), day: addDays(weekOf(today, weekStart).to, 1) },
        ];
  const offered = [{ label: t('common.today'), day: today }, ...others].filter(
    ({ day }) => day >= min && day <= max,
  );

  function choose(day: Day): void {
    onClose();
    onChange(day);
  }

  function clear(): void {
    onClose();
    onClear?.();
  }

  return (
    <Sheet title={title ?? t('common.date')} onClose={onClose}>
      <Row wrap gap={6}>
        {offered.map(({ label, day }) => (
          <Chip key={label} label={label} selected={day === value} onPress={() => choose(day)} />
        ))}
        {onClear && <Chip label={t('ui.date.none')} selected={value === null} onPress={clear} />}
      </Row>
      {children}
      <Calendar value={value} onChange={choose} min={min} max={max} />
    </Sheet>
  );
}

export function DateField({
  value,
  onChange,
  onClear,
  min,
  max,
  shortcuts,
  ...field
}: PickerFieldProps<Day | null, Day> & DateRules): ReactNode {
  const { t, format } = useText();
  const { today } = useContext(UserCalendar);
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectField
        placeholder={t('ui.date.none')}
        {...field}
        icon={CalendarIcon}
        value={value && format.relativeDay(value, today)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatePicker
          title={field.label}
          {...{ value, onChange, onClear, min, max, shortcuts }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
