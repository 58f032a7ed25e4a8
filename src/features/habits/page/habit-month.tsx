import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { habitCalendar, type HabitDetails } from '@/data/areas/habits/details';
import { notedDays } from '@/data/areas/habits/notes';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { addMonths, type Day, dayParts, monthOf } from '@/domain/calendar/days';
import { firstVisibleDay } from '@/domain/plans/limits';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { StepButtons } from '@/ui/controls/step-buttons';
import { Touchable } from '@/ui/controls/touchable';
import { Card } from '@/ui/layout/card';
import { MonthGrid } from '@/ui/pickers/calendar';
import { themedStyles } from '@/ui/theme/theme';
import { radius, TARGET } from '@/ui/theme/tokens';

import { OlderRecordsNotice } from '../../shared/plan-notices';
import { DayDisc } from '../day/day-disc';
import type { Ticking } from '../day/use-ticking';
import { amountText } from '../shared/wording';

export function HabitMonth({
  status,
  openDay,
}: Pick<Ticking, 'openDay'> & { status: HabitDetails }): ReactNode {
  const styles = useStyles();
  const wording = useText();
  const { t, format } = wording;
  const { today, plan } = useAppContext();
  const { habit } = status;
  const [month, setMonth] = useState(monthOf(today).from);
  const cells = useLive(habitCalendar, habit.id, monthOf(month));
  const noted = useLive(notedDays, habit.id, monthOf(month));
  const visibleFrom = firstVisibleDay(plan, today);

  function renderDay(day: Day): ReactNode {
    const cell = cells?.find((candidate) => candidate.day === day);
    const { total, state, fill } = cell ?? { total: 0, state: 'rest' as const, fill: 0 };
    const shown = (day > today || day < status.start) && state === 'empty' ? 'rest' : state;
    const disc = (
      <DayDisc
        text={String(dayParts(day).dayOfMonth)}
        state={shown}
        fill={fill}
        color={habit.color}
        isToday={day === today}
      />
    );
    if (!cell) {
      return <View style={styles.day}>{disc}</View>;
    }
    const amount =
      total > 0 && cell.unit !== null ? `, ${amountText(wording, total, cell.unit)}` : '';
    const hasNote = noted?.includes(day);
    const note = hasNote ? `, ${t('habits.notes.has')}` : '';
    return (
      <Touchable
        label={`${format.day(day, 'long')}, ${t(`habits.dayState.${state}`)}${amount}${note}`}
        onPress={habit.archived ? undefined : () => openDay(status, day)}
        style={styles.day}
      >
        {disc}
        {hasNote && <View style={styles.note} />}
      </Touchable>
    );
  }

  return (
    <Card>
      <Row>
        <Text variant="strong" level={2} grow>
          {format.capitalize(format.month(month, 'year'))}
        </Text>
        <StepButtons
          previous={{
            label: t('ui.date.previousMonth'),
            disabled: month <= visibleFrom,
            onPress: () => setMonth(addMonths(month, -1)),
          }}
          next={{
            label: t('ui.date.nextMonth'),
            disabled: month > today,
            onPress: () => setMonth(addMonths(month, 1)),
          }}
        />
      </Row>
      {!habit.archived && (
        <Text variant="caption">
          {t(`habits.${habit.isLimit ? 'limit' : 'page'}.calendarHint`)}
        </Text>
      )}
      <MonthGrid month={month} renderDay={renderDay} />
      {month <= visibleFrom && <OlderRecordsNotice />}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  note: {
    position: 'absolute',
    bottom: 0,
    width: 4,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
  day: {
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
}));
