import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Scale from 'lucide-react-native/icons/scale';
import { match } from 'ts-pattern';

import type { CaptureRecords } from '@/data/areas/capture/records';
import type { previewLifts } from '@/data/areas/capture/workout';
import type { previewTick } from '@/data/areas/habits/ticks';
import type { Day } from '@/domain/calendar/days';
import type {
  BalanceEntry,
  CapturedEntry,
  GoalEntry,
  HabitEntry,
  Named,
  TaskEntry,
  WorkoutEntry,
} from '@/domain/capture/entries';
import { isOwedKind } from '@/domain/money/accounts';
import { parseAmount } from '@/domain/money/amount';
import { DEFAULT_PRIORITY } from '@/domain/tasks/schedule';
import { BODY_DECIMALS } from '@/domain/workouts/body';
import { XP } from '@/domain/xp/awards';
import type { Wording } from '@/i18n';

import { moneySummary, type Summary } from './money-summary';

interface Surroundings extends Wording {
  records: CaptureRecords;
  today: Day;
  weightUnit: string;
  hidesXp: boolean;
  tick: Awaited<ReturnType<typeof previewTick>> | undefined;
  matched: Awaited<ReturnType<typeof previewLifts>> | undefined;
}

function nameOf(records: Named[], id: string | null): string | undefined {
  return records.find((record) => record.id === id)?.name;
}

function figureIn(currency: string | undefined, figure: string, { format }: Surroundings): string {
  const parsed =
    currency &&
    parseAmount(figure, currency, format.marks, { allowZero: true, allowNegative: true });
  return parsed && parsed.ok ? format.money(parsed.value, currency) : figure;
}

function ofGoal(entry: GoalEntry, around: Surroundings): Summary {
  const { t, format, records, today } = around;
  const goal = records.goals.find(({ id }) => id === entry.goalId);
  return {
    icon: goal?.icon ?? 'piggy-bank',
    title: goal?.name ?? '',
    details: [
      t(entry.isTakenOut ? 'capture.goal.takenOut' : 'capture.goal.putIn'),
      nameOf(records.accounts, goal?.accountId ?? null),
      format.relativeDay(entry.day, today),
    ],
    value: figureIn(goal?.currency, entry.figure, around),
  };
}

function ofBalance(entry: BalanceEntry, around: Surroundings): Summary {
  const { t, format, records, today } = around;
  const account = records.accounts.find(({ id }) => id === entry.accountId);
  return {
    icon: Scale,
    title: account?.name ?? t('capture.whichAccount'),
    details: [
      t(account && isOwedKind(account.kind) ? 'capture.balance.owed' : 'capture.balance.held'),
      format.relativeDay(entry.day, today),
    ],
    value: figureIn(account?.currency, entry.figure, around),
  };
}

function rewardOf(xp: number | undefined, { t, hidesXp }: Surroundings): string | undefined {
  return xp && !hidesXp ? t('common.xp', { amount: xp }) : undefined;
}

function ofHabit(entry: HabitEntry, around: Surroundings): Summary {
  const { t, format, records, today, tick } = around;
  const habit = records.habits.find(({ id }) => id === entry.habitId);
  if (entry.quantity === 0) {
    const details = [
      t(habit?.isLimit ? 'habits.limit.noSlips' : 'capture.notKept'),
      format.relativeDay(entry.day, today),
    ];
    return { icon: habit?.icon ?? 'flame', title: habit?.name ?? '', details };
  }
  const progress = tick && {
    count: format.number(tick.count),
    target: [format.number(tick.target), habit?.unit].filter(Boolean).join(' '),
  };
  if (habit?.isLimit && progress) {
    progress.target = t('habits.limit.most', { amount: progress.target });
  }
  const isSlip = habit?.isLimit && tick?.target === 0;
  const outcome = tick?.justMet
    ? t('capture.streak', { streak: tick.streak })
    : progress && t('capture.progress', { done: progress.count, target: progress.target });
  return {
    icon: habit?.icon ?? 'flame',
    title: habit?.name ?? '',
    details: [
      t('capture.kinds.habit'),
      entry.day !== today && format.relativeDay(entry.day, today),
      tick?.quantity === 0
        ? t(tick.wasSpent ? 'problems.spentThatDay' : 'habits.tick.already')
        : isSlip
          ? t('habits.limit.slips', { count: tick.count })
          : outcome,
    ],
    value: rewardOf(tick?.xp, around),
  };
}

function ofTask(entry: TaskEntry, { t, format, records, today }: Surroundings): Summary {
  return {
    icon: ListChecks,
    title: entry.title,
    details: [
      t('capture.kinds.task'),
      entry.dueDay && format.relativeDay(entry.dueDay, today),
      entry.dueTime && format.time(entry.dueTime),
      entry.repeat && format.repeat(entry.repeat),
      entry.newProject
        ? t('capture.newProject', { name: entry.newProject })
        : nameOf(records.projects, entry.projectId),
      entry.section?.name,
    ],
    value: t('capture.priorityShort', { priority: entry.priority ?? DEFAULT_PRIORITY }),
  };
}

function ofWorkout(entry: WorkoutEntry, around: Surroundings): Summary {
  const { t, format, today, weightUnit, matched } = around;
  const { distance, durationMin } = entry;
  const lifts = entry.exercises.map(({ name, sets, unit }, place) => {
    const runs = sets.map(({ count, reps, weight }) =>
      [
        count > 1 && count,
        reps,
        weight !== null && `${format.number(weight, 2)} ${unit ?? weightUnit}`,
      ]
        .filter(Boolean)
        .join(' × '),
    );
    return `${format.capitalize(matched?.names[place] ?? name)} ${runs.join(', ')}`;
  });
  return {
    icon: 'dumbbell',
    title: entry.name || t('capture.kinds.workout'),
    details: [
      ...lifts,
      distance && `${format.number(distance.value, 2)} ${distance.unit}`,
      durationMin !== null && format.duration(Math.round(durationMin)),
      matched?.joinsLive ? t('workouts.live.joins') : format.relativeDay(entry.day, today),
    ],
    value: matched?.joinsLive ? undefined : rewardOf(XP.workout, around),
  };
}

export function summaryOf(entry: CapturedEntry, around: Surroundings): Summary {
  return match(entry)
    .with({ kind: 'habit' }, (habit) => ofHabit(habit, around))
    .with({ kind: 'task' }, (task) => ofTask(task, around))
    .with({ kind: 'workout' }, (workout) => ofWorkout(workout, around))
    .with({ kind: 'task-done' }, ({ taskId }) => ({
      icon: CircleCheck,
      title: nameOf(around.records.tasks, taskId) ?? '',
      details: [around.t('capture.kinds.task-done')],
    }))
    .with({ kind: 'new-habit' }, ({ name, isDone }) => ({
      icon: 'flame' as const,
      title: name,
      details: [around.t('capture.kinds.new-habit'), isDone && around.t('capture.doneToday')],
    }))
    .with({ kind: 'body-weight' }, ({ value, unit, day }) => ({
      icon: Scale,
      title: around.t('capture.kinds.body-weight'),
      details: [around.format.relativeDay(day, around.today)],
      value: value
        ? `${around.format.number(value, BODY_DECIMALS)} ${unit ?? around.weightUnit}`
        : undefined,
    }))
    .with({ kind: 'goal' }, (move) => ofGoal(move, around))
    .with({ kind: 'balance' }, (balance) => ofBalance(balance, around))
    .otherwise((money) => moneySummary(money, around));
}
