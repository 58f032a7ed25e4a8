import type { Change } from '@/data/engine/store/change';
import { heirOf } from '@/data/engine/store/heirs';
import type { Reader } from '@/data/engine/store/reader';
import { cached } from '@/domain/cached';
import { byId } from '@/domain/collections';
import { fingerprint } from '@/domain/importing/words';
import { isForOthers } from '@/domain/money/people/shares';
import { fold } from '@/domain/text';

import type { Filing } from './filing';
import type { PlannedRow } from './money-rows';
import type { MoneyReading } from './targets';

export interface SharedCosts {
  /** Gives a row of shared costs its people and its category. */
  share: (planned: PlannedRow) => void;
  /** Adds the people that those rows name and the user lacks, and returns their ids. */
  savePeople: (change: Change) => Promise<string[]>;
}

/** A name stands for the person that it made before, even if they were renamed or merged since. */
export async function openSharedCosts(
  db: Reader,
  { format }: MoneyReading,
  filing: Filing,
): Promise<SharedCosts> {
  const people = format === 'splitwise' ? await db.rows('people', { withDeleted: true }) : [];
  const records = byId(people);
  const missing = new Map<string, string>();
  const idOf = cached((name) => {
    const id = `person.${fingerprint(fold(name))}`;
    const namesake = people.find((one) => !one.deletedAt && fold(one.name) === fold(name));
    const known = namesake?.id ?? heirOf(id, records);
    if (!known) {
      missing.set(id, name);
    }
    return known ?? id;
  });

  function share(planned: PlannedRow): void {
    const { note, category, sharing } = planned.row;
    const shares = sharing?.between.map(({ name, amount = null }) => ({
      personId: name === null ? null : idOf(name),
      amount,
    }));
    planned.sharing = {
      shares: shares?.length ? shares : null,
      paidById: sharing?.paidBy ? idOf(sharing.paidBy) : null,
    };
    if (!planned.row.isAdjustment && !isForOthers(planned.sharing)) {
      // Money that comes in is then a refund, which only a category of spending makes it.
      planned.category =
        filing.categoryOf(note, category, true) ??
        (planned.amount > 0 ? filing.fallback('expense') : undefined);
    }
  }

  async function savePeople(change: Change): Promise<string[]> {
    await change.automatically(async () => {
      for (const [id, name] of missing) {
        await change.put('people', id, { name, archived: false, movedToId: null });
      }
    });
    return [...missing.keys()];
  }

  return { share, savePeople };
}
