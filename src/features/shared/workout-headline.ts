import type { Lift } from '@/data/areas/workouts/targets';
import type { Wording } from '@/i18n';

const MOST_TELLING_FIRST = ['deload', 'up', 'miss', 'more'] as const;

/** The one change in a programme's next workout that is worth a line: "Squat goes up to 62.5 kg". */
export function workoutHeadline({ t, format }: Wording, lifts: readonly Lift[]): string {
  for (const reason of MOST_TELLING_FIRST) {
    const { exercise, rule, target } = lifts.find((lift) => lift.target?.reason === reason) ?? {};
    if (exercise && rule && target) {
      const weight = `${format.number(target.weight)} ${rule.unit}`;
      return t(`training.change.${reason}`, { name: exercise.name, weight });
    }
  }
  const climbing = lifts.find(({ climb }) => climb && !climb.isAtTop);
  return climbing
    ? t('training.change.climb', { name: climbing.exercise.name })
    : lifts.map(({ exercise }) => exercise.name).join(', ');
}
