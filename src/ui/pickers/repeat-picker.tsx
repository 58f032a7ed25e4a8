import RepeatIcon from 'lucide-react-native/icons/repeat';
import { type ReactNode, useState } from 'react';

import { MAX_REPEAT_INTERVAL, type Repeat, REPEAT_UNITS } from '@/domain/calendar/repeat';
import { useText } from '@/i18n';

import { Text } from '../content/text';
import { SelectField } from '../controls/field';
import { Segmented } from '../controls/segmented';
import { Stepper } from '../controls/stepper';
import { Sheet } from '../overlays/sheet';
import type { PickerFieldProps, PickerProps } from './option-picker';
import { PickerFooter } from './picker-footer';
import { WeekdayPicker } from './weekday-picker';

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
