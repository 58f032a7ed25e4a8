import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { createContext, type ReactNode, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  addDays,
  addMonths,
  type Day,
  dayParts,
  daysOf,
  FIRST_DAY,
  LAST_DAY,
  makeDay,
  monthOf,
  weekdayOf,
  weekOf,
  type WeekStart,
} from '@/domain/calendar/days';
import { useText } from '@/i18n';

import { Icon } from '../content/icon';
import { Column, Row } from '../content/stack';
import { Text } from '../content/text';
import { Chip, chosenProps, ChipTabs } from '../controls/chip';
import { StepButtons } from '../controls/step-buttons';
import { Touchable } from '../controls/touchable';
import { useColor } from '../theme/theme';
import { radius, space, TARGET } from '../theme/tokens';
import { SevenAcross } from './seven-across';

/** The shell provides the user's calendar, so that pickers need no props for it. */
export const UserCalendar = createContext<{ today: Day; weekStart: WeekStart }>({
  today: FIRST_DAY,
  weekStart: 'monday',
});

const YEARS_AROUND = 12;

/** Six weeks under their weekdays' initials. `renderDay` draws the days of the month itself. */
export function MonthGrid({
  month,
  renderDay,
}: {
  month: Day;
  renderDay: (day: Day) => ReactNode;
}): ReactNode {
  const { format } = useText();
  const { from, to } = monthOf(month);
  const firstWeek = weekOf(from, useContext(UserCalendar).weekStart);
  const weeks = [0, 7, 14, 21, 28, 35].map((offset) =>
    daysOf(firstWeek).map((day) => addDays(day, offset)),
  );
  return (
    <SevenAcross>
      <Row gap={0} aria-hidden>
        {daysOf(firstWeek).map((day) => (
          <Text key={day} variant="caption" align="center" grow>
            {format.weekday(weekdayOf(day), 'narrow')}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap={0}>
          {week.map((day) => (
            <View key={day} style={styles.cell}>
              {day >= from && day <= to && renderDay(day)}
            </View>
          ))}
        </Row>
      ))}
    </SevenAcross>
  );
}

function MonthJump({ month, onChange }: { month: Day; onChange: (month: Day) => void }): ReactNode {
  const { t, format } = useText();
  const [year, setYear] = useState(dayParts(month).year);
  const years = Array.from(
    { length: YEARS_AROUND * 2 + 1 },
    (_, index) => dayParts(month).year - YEARS_AROUND + index,
  )
    .filter((value) => value >= dayParts(FIRST_DAY).year && value <= dayParts(LAST_DAY).year)
    .map((value) => ({ value, label: String(value) }));
  const months = Array.from({ length: 12 }, (_, index) => makeDay(year, index + 1, 1));
  return (
    <Column style={styles.jump}>
      <ChipTabs label={t('ui.date.year')} options={years} value={year} onChange={setYear} />
      <Row wrap gap={0}>
        {months.map((first) => (
          <View key={first} style={styles.month}>
            <Chip
              label={format.capitalize(format.month(first))}
              selected={first === month}
              onPress={() => onChange(first)}
            />
          </View>
        ))}
      </Row>
    </Column>
  );
}

interface CalendarProps {
  value: Day | null;
  onChange: (day: Day) => void;
  min?: Day;
  max?: Day;
}

export function Calendar({
  value,
  onChange,
  min = FIRST_DAY,
  max = LAST_DAY,
}: CalendarProps): ReactNode {
  const { t, format } = useText();
  const { today } = useContext(UserCalendar);
  const accent = useColor();
  const [month, setMonth] = useState(monthOf(value ?? today).from);
  const [jumping, setJumping] = useState(false);
  const name = format.capitalize(format.month(month, 'year'));

  function show(next: Day): void {
    setMonth(next);
    setJumping(false);
  }

  const renderDay = (day: Day): ReactNode => (
    <Touchable
      label={format.day(day, 'full')}
      {...chosenProps('button', day === value)}
      disabled={day < min || day > max}
      onPress={() => onChange(day)}
      style={styles.day}
    >
      <View
        style={[
          styles.disc,
          day === today && { borderColor: accent },
          day === value && { backgroundColor: accent },
        ]}
      >
        <Text
          weight={day === value ? 'bold' : 'medium'}
          tone={day === value ? 'background' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {dayParts(day).dayOfMonth}
        </Text>
      </View>
    </Touchable>
  );

  return (
    <Column gap={space.sm}>
      <Row>
        <Touchable
          label={t('ui.date.jump', { month: name })}
          aria-expanded={jumping}
          onPress={() => setJumping(!jumping)}
          style={styles.name}
        >
          <Text variant="strong">{name}</Text>
          <Icon icon={ChevronDown} size={16} />
        </Touchable>
        <StepButtons
          previous={{
            label: t('ui.date.previousMonth'),
            disabled: month <= min,
            onPress: () => show(addMonths(month, -1)),
          }}
          next={{
            label: t('ui.date.nextMonth'),
            disabled: monthOf(month).to >= max,
            onPress: () => show(addMonths(month, 1)),
          }}
        />
      </Row>
      {jumping ? (
        <MonthJump month={month} onChange={show} />
      ) : (
        <MonthGrid month={month} renderDay={renderDay} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: TARGET },
  cell: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
  day: {
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  jump: { minHeight: 6 * TARGET + 18 },
  month: { width: '33.3%', paddingHorizontal: 3 },
});
