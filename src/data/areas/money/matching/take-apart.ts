import type { Change } from '@/data/engine/store/change';
import { refuseField } from '@/domain/refusal';

import { listCategories } from '../lists';
import { mendOrphans } from '../orphans';
import { setBillDone } from '../repeats/occurrence-actions';
import { postDueRepeats } from '../repeats/posting';
import type { Told } from '../sighting-columns';
import { notePair } from './pairs';
import { accountCurrencies, type Paid, paymentOf } from './payments';
import { regroup, sightingsOf } from './regroup';

/** Parts each payment into the groups that `split` makes of its sightings. */
async function part(
  change: Change,
  payments: Paid[],
  split: (sightings: Told[]) => Told[][],
): Promise<void> {
  if (payments.length === 0) {
    return;
  }
  const [currencyOf, categories] = await Promise.all([
    accountCurrencies(change),
    listCategories(change),
  ]);
  const known = new Set<string | null>(categories.map(({ id }) => id));
  const refiled = (told: Told): Told =>
    (told.splits ?? [told]).every(({ categoryId }) => known.has(categoryId))
      ? told
      : { ...told, categoryId: null, splits: null };
  const groups = payments.flatMap((payment) =>
    split(sightingsOf(payment, currencyOf).map(refiled)).map((sightings) => ({ sightings })),
  );
  await regroup(change, payments, groups, currencyOf);
  // The account that a source named may have been deleted while nothing counted in it.
  await mendOrphans(change);
  await postDueRepeats(change);
}

/** Makes one source's record a payment of its own again, and keeps the two from being matched. */
export async function takeApart(change: Change, id: string, sightingId: string): Promise<void> {
  const payment = paymentOf(await change.get('transactions', id));
  const leaving = payment.sightings.find((told) => told.id === sightingId);
  if (!leaving || payment.sightings.length < 2) {
    refuseField('form', { code: 'missingRecord' });
  }
  for (const staying of payment.sightings.filter((told) => told !== leaving)) {
    await notePair(change, 'apart', leaving, staying);
  }
  await part(change, [payment], (sightings) => [
    sightings.filter((told) => told.id === sightingId),
    sightings.filter((told) => told.id !== sightingId),
  ]);
}

/** `setBillDone`, except that unticking leaves a payment that something else has told of. */
export async function setBillTicked(change: Change, id: string, isTicked: boolean): Promise<void> {
  if (!isTicked && (await change.find('transactions', id))?.sightings) {
    await takeApart(change, id, id);
  }
  await setBillDone(change, id, isTicked);
}

/** Makes each of those sightings a payment of its own, which may be matched again. */
export function detachSightings(change: Change, payments: Paid[], ids: Set<string>): Promise<void> {
  return part(change, payments, (sightings) => [
    ...sightings.filter(({ id }) => ids.has(id)).map((told) => [told]),
    sightings.filter(({ id }) => !ids.has(id)),
  ]);
}

/** Leaves these payments as they would be had those sightings never come. */
export function withdrawSightings(
  change: Change,
  payments: Paid[],
  ids: Set<string>,
): Promise<void> {
  return part(change, payments, (sightings) => [sightings.filter(({ id }) => !ids.has(id))]);
}
