import type { NumberMarks } from '../decimal';
import { type Minor, type Money, parseAmount } from '../money/amount';
import { ownAmountOf } from '../money/people/shares';
import { refuseField } from '../refusal';
import type { SaidSharing } from './entries';

/** The names that were given, without the empty ones of a field that is being typed in. */
export function givenNames(names: string[] = []): string[] {
  return [...new Set(names.map((name) => name.trim()).filter(Boolean))];
}

/** The user, as null, and then the others. Refuses a share that is no amount. */
export function sharersOf(
  { people, ownShare }: SaidSharing,
  currency: Money['currency'],
  marks: NumberMarks,
): { name: string | null; amount?: Minor }[] {
  const own = ownShare === null ? null : parseAmount(ownShare, currency, marks);
  const amount = own ? (own.ok ? own.value : refuseField('shares', own.problem)) : undefined;
  return [{ name: null, amount }, ...givenNames(people).map((name) => ({ name }))];
}

export function ownShareOf(
  sharing: SaidSharing,
  { amount, currency }: Money,
  marks: NumberMarks,
): Minor {
  const shares = sharersOf(sharing, currency, marks).map((sharer) => ({
    personId: sharer.name,
    amount: sharer.amount ?? null,
  }));
  return ownAmountOf({ amount, shares });
}
