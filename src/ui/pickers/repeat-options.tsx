import type { ReactNode } from 'react';

import { type Day, dayParts, weekdayOf } from '@/domain/calendar/days';
import { LAST_OF_MONTH, MAX_REPEAT_TIMES, NTHS, type Repeat } from '@/domain/calendar/repeat';
import { useText } from '@/i18n';
import { isLastWorkingDay, NTH_NAMES } from '@/i18n/repeat-words';

import { ChipField } from '../controls/chip-field';
import { Field } from '../controls/field';
import { Segmented } from '../controls/segmented';
import { Stepper } from '../controls/stepper';
import { WeekdayPicker } from './weekday-picker';

const PATTERNS = ['sameDay', 'days', 'nthWeekday', 'lastDay', 'lastWorkingDay'] as const;
const WEEKEND_MOVES = ['stay', 'before', 'after'] as const;
const MID_MONTH = 15;

type Pattern = (typeof PATTERNS)[number];

interface OptionsProps {
  repeat: Repeat;
  start: Day;
  set: (patch: Partial<Repeat>) => void;
}

function patternOf(repeat: Repeat): Pattern {
  const { nthWeekday, monthDays = [] } = repeat;
  if (nthWeekday || monthDays.length > 1) {
    return nthWeekday ? 'nthWeekday' : 'days';
  }
  if (monthDays[0] !== LAST_OF_MONTH) {
    return 'sameDay';
  }
  return isLastWorkingDay(repeat) ? 'lastWorkingDay' : 'lastDay';
}

function valuesFor(pattern: Pattern, start: Day): Partial<Repeat> {
  const nth = NTHS[Math.floor((dayParts(start).dayOfMonth - 1) / 7)] ?? -1;
  const values: Record<Pattern, Partial<Repeat>> = {
    sameDay: {},
    days: { monthDays: [MID_MONTH, LAST_OF_MONTH] },
    nthWeekday: { nthWeekday: { nth, weekday: weekdayOf(start) } },
    lastDay: { monthDays: [LAST_OF_MONTH] },
    lastWorkingDay: { monthDays: [LAST_OF_MONTH], weekend: 'before' },
  };
  return { monthDays: undefined, nthWeekday: undefined, weekend: undefined, ...values[pattern] };
}

function MonthFields({ repeat, start, set }: OptionsProps): ReactNode {
  const { t, format } = useText();
  const { monthDays = [], nthWeekday } = repeat;
  const pattern = patternOf(repeat);
  return (
    <>
      <ChipField
        label={t('ui.repeat.dayInMonth')}
        options={PATTERNS.map((value) => ({ value, label: t(`ui.repeat.pattern.${value}`) }))}
        value={pattern}
        onChange={(chosen) => chosen !== pattern && set(valuesFor(chosen, start))}
      />
      {pattern === 'days' &&
        (['firstDay', 'secondDay'] as const).map((name, at) => (
          <Stepper
            key={name}
            label={t(`ui.repeat.${name}`)}
            value={monthDays[at] ?? 1}
            text={monthDays[at] === LAST_OF_MONTH ? t('ui.repeat.lastDay') : undefined}
            min={(monthDays[at - 1] ?? 0) + 1}
            max={(monthDays[at + 1] ?? LAST_OF_MONTH + 1) - 1}
            onChange={(day) =>
              set({ monthDays: monthDays.map((old, place) => (place === at ? day : old)) })
            }
          />
        ))}
      {nthWeekday && (
        <>
          <Segmented
            label={t('ui.repeat.weekInMonth')}
            options={NTHS.map((value) => ({
              value,
              label: format.capitalize(t(`ui.repeat.nth.${NTH_NAMES[value]}`)),
            }))}
            value={nthWeekday.nth}
            onChange={(nth) => set({ nthWeekday: { ...nthWeekday, nth } })}
          />
          <WeekdayPicker
            value={[nthWeekday.weekday]}
            onChange={(days) => {
              const weekday = days.find((day) => day !== nthWeekday.weekday) ?? nthWeekday.weekday;
              set({ nthWeekday: { ...nthWeekday, weekday } });
            }}
          />
        </>
      )}
    </>
  );
}

/** What few repeats need: which days of the month, weekends, and an end. */
export function RepeatOptions(props: OptionsProps): ReactNode {
  const { t } = useText();
  const { repeat, set } = props;
  const { unit, weekend = 'stay', times = 0 } = repeat;
  const meetsWeekends = unit === 'year' || (unit === 'month' && !repeat.nthWeekday);
  return (
    <>
      {unit === 'month' && <MonthFields {...props} />}
      {meetsWeekends && (
        <Field label={t('ui.repeat.onWeekend')}>
          <Segmented
            label={t('ui.repeat.onWeekend')}
            options={WEEKEND_MOVES.map((value) => ({
              value,
              label: t(`ui.repeat.weekend.${value}`),
            }))}
            value={weekend}
            onChange={(move) => set({ weekend: move === 'stay' ? undefined : move })}
          />
        </Field>
      )}
      <Stepper
        label={t('ui.repeat.endsAfter')}
        value={times}
        text={times ? undefined : t('ui.repeat.noEnd')}
        max={MAX_REPEAT_TIMES}
        onChange={(count) => set({ times: count || undefined })}
      />
    </>
  );
}
