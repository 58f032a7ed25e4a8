import type { Measure } from './exercise';
import { isJudged, type LiftSession } from './progression';
import type { SetValues } from './sets';

interface Ladder {
  field: 'reps' | 'seconds';
  step: number;
  /** Past it, more of the same builds little strength. */
  top: number;
}

const LADDERS: Partial<Record<Measure, Ladder>> = {
  bodyweight: { field: 'reps', step: 1, top: 30 },
  assisted: { field: 'reps', step: 1, top: 12 },
  time: { field: 'seconds', step: 5, top: 120 },
};

/** What a programme asks of an exercise that has no weight to add. */
export interface Climb {
  field: Ladder['field'];
  /** For each working set. */
  amounts: number[];
  last: number[];
  /** No set climbs any more, and the exercise should be made harder. */
  isAtTop: boolean;
}

function amountsOf(sets: readonly SetValues[], { field }: Ladder): number[] {
  return sets.filter(isJudged).flatMap((set) => set[field] || []);
}

/** Whether a plan's sets climb. One that begins at the top, such as an hour of yoga, does not. */
export function climbs(measure: Measure, plan: readonly SetValues[]): boolean {
  const ladder = LADDERS[measure];
  return ladder !== undefined && amountsOf(plan, ladder).some((amount) => amount < ladder.top);
}

/**
 * A step more in each set than last time, from the sessions so far, oldest first. One from outside
 * the programme counts only with as many sets, so that ten push-ups each morning change nothing.
 */
export function nextClimb(
  measure: Measure,
  plan: readonly SetValues[],
  sessions: readonly LiftSession[],
): Climb | null {
  const ladder = LADDERS[measure];
  if (!ladder) {
    return null;
  }
  const { field, step, top } = ladder;
  const working = plan.filter(isJudged);
  const last = sessions
    .map(({ sets, isPlanned }) => ({ isPlanned, done: amountsOf(sets, ladder) }))
    .filter(({ isPlanned, done }) => (isPlanned ? done.length > 0 : done.length === working.length))
    .at(-1)?.done;
  if (!last) {
    return null;
  }
  const amounts = working.map((_, at) => {
    const was = last[at];
    return was === undefined ? Math.min(...last) : Math.max(was, Math.min(top, was + step));
  });
  return { field, amounts, last, isAtTop: last.every((was) => was >= top) };
}

export function withClimb<Set extends SetValues>(
  sets: readonly Set[],
  { field, amounts }: Climb,
): Set[] {
  const working = sets.filter(isJudged);
  return sets.map((set) => ({ ...set, [field]: amounts[working.indexOf(set)] ?? set[field] }));
}
