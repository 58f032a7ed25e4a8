import { type ReactNode, useRef, useState } from 'react';

import type { HabitStatus } from '@/data/areas/habits/queries';
import { tickHabit, untickHabit } from '@/data/areas/habits/ticks';
import { useAppContext } from '@/data/engine/live/live';
import type { Day } from '@/domain/calendar/days';
import { type HabitDay, isDayDone } from '@/domain/habits/days';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { celebrate } from '@/ui/overlays/overlays';
import { useLatest } from '@/ui/use-latest';

import { openPaywall } from '../../shared/navigation';
import { useAction } from '../../shared/use-action';
import { amountText, progressText } from '../shared/wording';
import { DaySheet } from './day-sheet';

const MILESTONES = [7, 14, 30, 50];
const MILESTONE_EVERY = 100;

export function isTicked(status: HabitStatus): boolean {
  return isDayDone(status.habit, status);
}

/** One step back would leave it met, so a tap opens the day and the user says what they mean. */
function isWellPastTarget({ habit, total, count, target }: HabitStatus): boolean {
  return !habit.isLimit && habit.step !== null && total > 0 && count - habit.step >= target;
}

export function asksAmount({ habit }: HabitStatus): boolean {
  return habit.unit !== null && habit.step === null;
}

export interface Ticking {
  /** A tap on today's ring: one more tick, or one back once the day is done. */
  pressRing: (status: HabitStatus) => void;
  /** A tap on one day's circle. */
  pressDay: (status: HabitStatus, day: HabitDay) => void;
  openDay: (status: HabitStatus, day: Day) => void;
  /** Render this once. */
  sheet: ReactNode;
}

/** The functions never change, so rows that take them can be memoised. */
export function useTicking(): Ticking {
  const wording = useText();
  const { t } = wording;
  const { today } = useAppContext();
  const [opened, setOpened] = useState<{ habitId: string; day: Day } | null>(null);
  const taps = useRef(0);
  const untick = useAction(untickHabit, { message: t('habits.tick.removed'), undo: true });
  const tick = useAction(
    (change, { habit }: HabitStatus, day: Day, _tap: number) => tickHabit(change, habit.id, day),
    {
      undo: true,
      message({ met, count, target, streak }, status) {
        const { habit } = status;
        if (habit.isLimit) {
          return joinParts(habit.name, progressText(wording, { ...status, count }));
        }
        const progress = {
          done: amountText(wording, count, null),
          target: amountText(wording, target, habit.unit),
        };
        return met && streak > 0
          ? t('habits.tick.met', { name: habit.name, count: streak })
          : joinParts(habit.name, t('habits.progress.daily', progress));
      },
    },
  );

  const openDay = useLatest(({ habit, readOnly }: HabitStatus, day: Day): void => {
    if (readOnly) {
      openPaywall('habits', 'readOnly');
    } else {
      setOpened({ habitId: habit.id, day });
    }
  });

  async function add(status: HabitStatus, day: Day): Promise<void> {
    // An action ignores a repeat of the call under way, but three quick taps are three glasses.
    if (status.habit.step !== null || (status.frequency === 'daily' && status.target > 1)) {
      taps.current += 1;
    }
    const outcome = await tick.run(status, day, taps.current);
    const count = outcome.ok && outcome.value.justMet && day === today ? outcome.value.streak : 0;
    if (MILESTONES.includes(count) || (count > 0 && count % MILESTONE_EVERY === 0)) {
      const periods = t(`habits.periods.${status.frequency}`, { count });
      celebrate({
        icon: status.habit.icon,
        tone: status.habit.color,
        title: t('habits.tick.milestone', { periods }),
        message: status.habit.name,
      });
    }
  }

  const pressRing = useLatest((status: HabitStatus): void => {
    if (asksAmount(status) || isWellPastTarget(status)) {
      openDay(status, today);
    } else if (isTicked(status)) {
      void untick.run(status.habit.id, today);
    } else {
      void add(status, today);
    }
  });

  const pressDay = useLatest(
    (status: HabitStatus, { day, state, unit, isLimit }: HabitDay): void => {
      const { habit } = status;
      const isMeasured =
        asksAmount(status) || unit !== habit.unit || (unit !== null && state === 'done');
      // A tap on a limit's day could mean that it was kept or that it was not.
      if (isMeasured || isLimit || habit.isLimit) {
        openDay(status, day);
      } else if (state === 'done') {
        void untick.run(habit.id, day);
      } else {
        void add(status, day);
      }
    },
  );

  const sheet = opened && (
    <DaySheet key={`${opened.habitId}.${opened.day}`} {...opened} onClose={() => setOpened(null)} />
  );
  return { pressRing, pressDay, openDay, sheet };
}
