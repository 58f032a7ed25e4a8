import type { Programme } from '@/data/areas/workouts/programmes';
import type { Lift } from '@/data/areas/workouts/targets';
import type { Weekday } from '@/domain/calendar/days';
import { joinParts } from '@/domain/text';
import { stepIn, type Target, topSets } from '@/domain/workouts/progression';
import { isPerformed } from '@/domain/workouts/sets';
import type { WeightUnit } from '@/domain/workouts/units';
import type { Wording } from '@/i18n';
import type { Tone } from '@/ui/theme/tokens';

import { loadText, weightText } from '../wording';

/** "3 × 5 · 62.5 kg", or "12, 11, 9 · 20 kg" where the sets differ. */
export function planText(wording: Wording, { entry, exercise }: Lift, unit: WeightUnit): string {
  const sets = topSets(entry.sets).filter(isPerformed);
  const amounts = sets.map(({ reps, seconds }) => reps ?? wording.format.clock(seconds ?? 0));
  const isEven = new Set(amounts).size === 1;
  return joinParts(
    isEven ? `${amounts.length} × ${amounts[0]}` : amounts.join(', '),
    sets[0] && loadText(wording, sets[0], exercise.measure, unit),
  );
}

const REASON_TONES: Record<Target['reason'], Tone> = {
  up: 'workouts',
  more: 'muted',
  deload: 'warning',
  miss: 'muted',
  hold: 'muted',
};

export function whyTone({ target }: Lift): Tone {
  return target ? REASON_TONES[target.reason] : 'muted';
}

/** Why a lift has the numbers that it has, if its programme chose them. */
export function whyText(wording: Wording, { exercise, rule, target, climb }: Lift): string | null {
  const { t, format } = wording;
  if (climb?.isAtTop) {
    return t(exercise.measure === 'assisted' ? 'training.why.lessHelp' : 'training.why.harder');
  }
  if (climb) {
    const last = climb.last.map((amount) =>
      climb.field === 'reps' ? amount : format.clock(amount),
    );
    return t(`training.why.${climb.field}`, { last: last.join(', ') });
  }
  if (!rule || !target) {
    return null;
  }
  const { reason, last, misses } = target;
  const isCounted = reason === 'miss' && misses < rule.deloadAfter;
  return t(`training.why.${isCounted ? 'missOf' : reason}`, {
    last: weightText(wording, last.weight, rule.unit),
    reps: last.reps.join(', '),
    top: t('workouts.repCount', { count: Math.max(...rule.goal) + rule.extraReps }),
    count: misses,
    misses,
    most: rule.deloadAfter,
  });
}

export function weekdaysText({ format }: Wording, weekdays: readonly Weekday[]): string {
  return [...new Set(weekdays)]
    .sort((one, other) => one - other)
    .map((weekday) => format.weekday(weekday, 'short'))
    .join(', ');
}

export function scheduleText(
  wording: Wording,
  {
    schedule,
    weekdays,
    days,
  }: Pick<Programme, 'schedule' | 'weekdays'> & { days: { weekdays?: Weekday[] }[] },
): string {
  const { t, format } = wording;
  if (schedule === 'weekdays') {
    return format.capitalize(
      weekdaysText(
        wording,
        days.flatMap((day) => day.weekdays ?? []),
      ),
    );
  }
  return weekdays.length > 0
    ? t('training.programme.inTurn', { days: weekdaysText(wording, weekdays) })
    : t('training.programme.anyDay');
}

type Rules = Pick<
  Programme,
  'progression' | 'extraReps' | 'step' | 'stepUnit' | 'deloadAfter' | 'deloadPercent'
>;

/** A programme's progression and deload, in a sentence each. */
export function rulesText(wording: Wording, rules: Rules, unit: WeightUnit): string {
  const { t, format } = wording;
  const advance = t(`training.programme.rule.${rules.progression}`, {
    step: weightText(wording, stepIn(rules.step, rules.stepUnit, unit), unit),
    reps: t('workouts.repCount', { count: rules.extraReps }),
  });
  const deload = t('training.programme.rule.deload', {
    count: rules.deloadAfter,
    percent: format.percent(rules.deloadPercent / 100),
  });
  return rules.progression === 'none' || rules.deloadAfter === 0 ? advance : `${advance} ${deload}`;
}

const STEPS_IN_KG = [0.5, 1, 1.25, 2, 2.5, 4, 5, 10];

export function stepOptions(
  wording: Wording,
  unit: WeightUnit,
): { value: number; label: string }[] {
  return STEPS_IN_KG.map((step) => stepIn(step, 'kg', unit)).map((value) => ({
    value,
    label: weightText(wording, value, unit),
  }));
}
