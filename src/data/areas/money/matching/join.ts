import type { Change } from '@/data/engine/store/change';
import { byId } from '@/domain/collections';
import { blend } from '@/domain/money/matching/blend';
import type { Match } from '@/domain/money/matching/matcher';
import { type CurrencyOf, isBanks } from '@/domain/money/matching/payment';

import { findMatches } from './find';
import { notePair } from './pairs';
import { accountCurrencies, type Paid } from './payments';
import { editsTo, type Group, regroup, sightingsOf } from './regroup';

function groupOf(payments: Paid[], currencyOf: CurrencyOf): Group {
  const sightings = [...byId(payments.flatMap((paid) => sightingsOf(paid, currencyOf))).values()];
  const { type } = blend(sightings, currencyOf);
  // What the user changed after seeing the bank's row stays changed.
  const edits = payments
    .filter((payment) => payment.sightings.some(isBanks))
    .map((payment) => editsTo(payment, currencyOf))
    .filter((edited) => (edited.type ?? type) === type);
  return { sightings, edits: Object.assign({}, ...edits) as Group['edits'] };
}

/** Makes one payment of each pair. Pairs that share a payment become one together. */
export async function joinPairs(change: Change, pairs: [Paid, Paid][]): Promise<void> {
  if (pairs.length === 0) {
    return;
  }
  const sets = new Map<string, Paid[]>();
  for (const pair of pairs) {
    const members = [...byId(pair.flatMap((paid) => sets.get(paid.id) ?? paid)).values()];
    members.forEach(({ id }) => sets.set(id, members));
  }
  const currencyOf = await accountCurrencies(change);
  const joined = [...new Set(sets.values())];
  const groups = joined.map((payments) => groupOf(payments, currencyOf));
  await regroup(change, joined.flat(), groups, currencyOf);
}

/** Makes the sure matches, and leaves the doubtful ones in the list to check. */
export async function applyMatches(change: Change, matches: Match<Paid>[]): Promise<void> {
  for (const { newcomer, other } of matches.filter(({ certainty }) => certainty !== 'sure')) {
    await notePair(change, 'doubt', newcomer, other);
  }
  const sure = matches.filter(({ certainty }) => certainty === 'sure');
  await joinPairs(
    change,
    sure.map(({ newcomer, other }) => [newcomer, other]),
  );
}

export async function matchPayments(change: Change, newcomers: Paid[]): Promise<void> {
  await applyMatches(change, await findMatches(change, newcomers));
}
