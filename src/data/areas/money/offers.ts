import { IN_LIST } from '@/data/engine/database/lists';
import { day } from '@/data/engine/schema/columns';
import { table, UNDONE } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';

export const offerTables = {
  /** Offers are worked out from the records, so only a refusal is stored. It has the offer's id. */
  declined_offers: table({ day }),
};

type OfferTables = typeof offerTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends OfferTables {}
}

export async function declineOffers(change: Change, ids: string[]): Promise<void> {
  for (const id of ids) {
    await change.put('declined_offers', id, { day: change.today });
  }
}

/** Those of these offers that were declined, or taken up as a row of `tables`, even one deleted since. */
export async function answeredAmong(
  db: Reader,
  ids: string[],
  tables: ('repeats' | 'goal_contributions' | 'transactions')[],
): Promise<Set<string>> {
  const selects = ['declined_offers', ...tables].map(
    (name) => `select id from ${name} where id ${IN_LIST} and deleted_at is not ${UNDONE}`,
  );
  const args = selects.map(() => JSON.stringify(ids));
  return new Set(
    ids.length > 0 ? await db.values<string>('id', selects.join(' union '), args) : [],
  );
}
