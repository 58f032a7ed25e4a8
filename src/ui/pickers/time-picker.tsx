import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimeOfDay } from '@/domain/calendar/days';
import { useText } from '@/i18n';
import { twoDigits } from '@/i18n/date-formats';

import { Row } from '../content/stack';
import { Text } from '../content/text';
import { IconButton } from '../controls/button';
import { Chip } from '../controls/chip';
import { Field, SelectField } from '../controls/field';
import { type Choice, Segmented } from '../controls/segmented';
import { Sheet } from '../overlays/sheet';
import { space } from '../theme/tokens';
import type { PickerFieldProps, PickerProps } from './option-picker';
import { PickerFooter } from './picker-footer';

const MINUTES_A_DAY = 24 * 60;
const TWELVE = Array.from({ length: 12 }, (_, index) => index);

interface Clearable {
  /** Offers "No time". */
  onClear?: () => void;
}

function Dial({ label, options, value, onChange }: Choice<number>): ReactNode {
  return (
    <Field label={label}>
      <Row wrap gap={0} role="radiogroup" aria-label={label} style={styles.dial}>
        {options.map((option) => (
          <View key={option.value} style={styles.cell}>
            <Chip
              role="radio"
              label={option.label}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </Row>
    </Field>
  );
}

export function TimePicker({
  title,
  value,
  onChange,
  onClose,
  onClear,
}: PickerProps<TimeOfDay | null, TimeOfDay> & Clearable): ReactNode {
  const { t, format } = useText();
  const [hour, setHour] = useState(Number(value?.slice(0, 2) ?? 9));
  const [minute, setMinute] = useState(Number(value?.slice(3) ?? 0));
  const time = `${twoDigits(hour)}:${twoDigits(minute)}`;
  const twelveHour = !format.time('13:00').includes('13');
  const half = hour < 12 ? 0 : 12;
  const halves = [0, 12].map((start) => ({
    value: start,
    label: format
      .time(`${twoDigits(start)}:00`)
      .replace(/[\d:]/g, '')
      .trim(),
  }));
  const hours = twelveHour
    ? TWELVE.map((index) => ({ value: half + index, label: String(index || 12) }))
    : [...TWELVE, ...TWELVE.map((index) => index + 12)].map((index) => ({
        value: index,
        label: twoDigits(index),
      }));
  const minutes = TWELVE.map((index) => ({ value: index * 5, label: `:${twoDigits(index * 5)}` }));

  function nudge(by: number): void {
    const next = (hour * 60 + minute + by + MINUTES_A_DAY) % MINUTES_A_DAY;
    setHour(Math.floor(next / 60));
    setMinute(next % 60);
  }

  const footer = (
    <PickerFooter
      clearLabel={t('ui.time.none')}
      onClear={onClear}
      onDone={() => onChange(time)}
      onClose={onClose}
    />
  );
  return (
    <Sheet title={title ?? t('common.time')} onClose={onClose} footer={footer}>
      <Row justify="center" gap={space.lg}>
        <IconButton icon={Minus} label={t('ui.time.earlier')} onPress={() => nudge(-1)} />
        <Text variant="title" align="center" tabular aria-live="polite">
          {format.time(time)}
        </Text>
        <IconButton icon={Plus} label={t('ui.time.later')} onPress={() => nudge(1)} />
      </Row>
      {twelveHour && (
        <Segmented
          label={t('ui.time.half')}
          options={halves}
          value={half}
          onChange={(start) => setHour(start + (hour % 12))}
        />
      )}
      <Dial label={t('ui.time.hour')} options={hours} value={hour} onChange={setHour} />
      <Dial label={t('ui.time.minute')} options={minutes} value={minute} onChange={setMinute} />
    </Sheet>
  );
}

export function TimeField({
  value,
  onChange,
  onClear,
  ...field
}: PickerFieldProps<TimeOfDay | null, TimeOfDay> & Clearable): ReactNode {
  const { t, format } = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectField
        placeholder={t('ui.time.none')}
        {...field}
        icon={Clock}
        value={value && format.time(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <TimePicker
          title={field.label}
          {...{ value, onChange, onClear }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dial: { marginHorizontal: -2 },
  cell: { flexBasis: '16.6%', flexGrow: 1, paddingHorizontal: 2 },
});
