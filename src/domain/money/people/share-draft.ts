import type { NumberMarks } from '../../decimal';
import type { Problems } from '../../problems';
import { type Money, parseAmount, sumOf, ZERO } from '../amount';
import type { PersonShare } from './shares';

/** A share as it is typed. An empty amount is an equal part of the rest. */
export interface DraftShare {
  personId: string | null;
  amount: string;
}

/** Problems are by the share's place, or under `shares`. A total of 0 has yet to be typed. */
export function readShares(
  drafts: DraftShare[],
  total: Money,
  marks: NumberMarks,
): { shares: PersonShare[]; problems: Problems } {
  const problems: Problems = {};
  const shares = drafts.map(({ personId, amount }, at): PersonShare => {
    const parsed = amount.trim() && parseAmount(amount, total.currency, marks, { allowZero: true });
    if (parsed && !parsed.ok) {
      problems[at] = parsed.problem;
    }
    return { personId, amount: parsed && parsed.ok ? parsed.value : null };
  });
  const given = sumOf(shares.map(({ amount }) => amount ?? ZERO));
  const hasRest = shares.length === 0 || shares.some(({ amount }) => amount === null);
  if (total.amount > 0 && (hasRest ? given > total.amount : given !== total.amount)) {
    problems.shares = { code: 'splitsDoNotAddUp' };
  }
  // The user then takes the rest, so that a new total leaves what the others were given.
  const isWhole = !hasRest && given === total.amount;
  return {
    shares: shares.map((share) =>
      isWhole && share.personId === null && share.amount ? { ...share, amount: null } : share,
    ),
    problems,
  };
}
