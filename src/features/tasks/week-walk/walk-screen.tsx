import { router, useLocalSearchParams } from 'expo-router';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useEffect, useState } from 'react';

import { weekAgenda } from '@/data/areas/tasks/agenda';
import type { BillEntry } from '@/data/areas/tasks/entries';
import { leftOver } from '@/data/areas/tasks/left-over';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { addDays, isDay, laterOf, weekOf } from '@/domain/calendar/days';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Screen } from '@/ui/layout/screen';
import { hideSnackbar } from '@/ui/overlays/overlays';
import { useLargeText } from '@/ui/theme/theme';

import { goBack } from '../../shared/navigation';
import { EntryRow } from '../entry-row';
import { FIRST_PAGE } from '../planner/first-page';
import { useLastStep } from '../planner/use-last-step';
import { useEntryRows } from '../use-entry-rows';
import { DayRow } from './day-row';
import { TaskInHand } from './task-in-hand';
import { useDecisions } from './use-decisions';

function LateBills({ bills }: { bills: BillEntry[] }): ReactNode {
  const { t } = useText();
  const { today } = useAppContext();
  const { rows, actions } = useEntryRows(bills);
  return (
    rows.length > 0 && (
      <Card rows title={t('tasks.walk.lateBills')}>
        {rows.map((entry) => (
          <EntryRow key={entry.key} entry={entry} actions={actions} today={today} hide="details" />
        ))}
      </Card>
    )
  );
}

/** Asks about each task that is left over, and then if wanted each undated one, with the week in view. */
export function PlanWeekScreen(): ReactNode {
  const { t, format } = useText();
  const { today, settings } = useAppContext();
  const params = useLocalSearchParams<{ week?: string }>();
  // On its last day, the week to plan is the next one.
  const tomorrow = addDays(today, 1);
  const week = weekOf(
    laterOf(params.week && isDay(params.week) ? params.week : today, tomorrow),
    settings.weekStart,
  );
  const [lastStep, note] = useLastStep();
  const { passed, shelved, decide } = useDecisions(note);
  const [takesUndated, setTakesUndated] = useState(false);
  const days = useLive(weekAgenda, week, FIRST_PAGE);
  const piles = useLive(leftOver, passed, shelved);
  const large = useLargeText();
  useEffect(hideSnackbar, []);
  const frame = {
    accent: 'tasks',
    title: t('tasks.walk.title'),
    eyebrow: format.range(week),
    onBack: () => goBack('/tasks'),
  } as const;
  if (!days || !piles) {
    return <Screen {...frame} />;
  }

  const { late, undated, lateBills } = piles;
  const task = late.first ?? (takesUndated ? undated.first : null);
  const progress = late.first
    ? t('tasks.walk.leftOver', { count: late.count })
    : t('tasks.walk.undated', { count: undated.count });
  const inHand = task ? (
    <TaskInHand task={task} progress={progress} onDecide={(decision) => decide(task, decision)} />
  ) : (
    <Card leads="tasks">
      <Text variant="heading" level={2} maxFontSizeMultiplier={1.3}>
        {passed.length > 0
          ? t('tasks.walk.passed', { count: passed.length })
          : t('tasks.walk.finished')}
      </Text>
      {undated.count > 0 && (
        <Button
          small
          variant="tinted"
          label={t('tasks.walk.goOn', { count: undated.count })}
          onPress={() => setTakesUndated(true)}
        />
      )}
      <Button
        small
        label={t('tasks.walk.toPlanner')}
        onPress={() => router.dismissTo({ pathname: '/planner', params: { week: week.from } })}
      />
    </Card>
  );
  const footer = lastStep && (
    <Row>
      <Text grow variant="caption" numberOfLines={2}>
        {lastStep.message}
      </Text>
      {lastStep.undo && (
        <IconButton icon={Undo} variant="tinted" label={t('common.undo')} onPress={lastStep.undo} />
      )}
    </Row>
  );
  return (
    <Screen {...frame} header={!large && inHand} footer={footer}>
      {large && inHand}
      <Card rows title={t(task ? 'tasks.walk.pickDay' : 'tasks.walk.theWeek')}>
        {days
          .filter(({ day }) => day >= today)
          .map((plan) => (
            <DayRow
              key={plan.day}
              plan={plan}
              onPick={task ? () => decide(task, plan.day) : undefined}
            />
          ))}
        {task && (
          <ListRow
            chevron
            title={t('tasks.walk.weekAfter')}
            titleTone="muted"
            onPress={() => decide(task, addDays(week.to, 1))}
          />
        )}
      </Card>
      <LateBills bills={lateBills} />
    </Screen>
  );
}
