import type { StatedBalance } from '@/data/areas/money/stated/baselines';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, earlierOf } from '@/domain/calendar/days';
import { fingerprint } from '@/domain/importing/words';
import type { Minor } from '@/domain/money/amount';

import { exactMinor, type Place, type PlannedRow } from './money-rows';
import type { MoneyReading } from './targets';

export interface PlannedClosing {
  /** The same for the same balance, whichever file or device brings it. */
  id: string;
  place: Place;
  day: Day;
  amount: Minor;
  isKnown: boolean;
}

/** A balance that the user stated, and the file's new rows that it may or may not hold. */
export interface StatedOverlap {
  place: Place;
  stated: StatedBalance;
  /** Of its own day. A file gives no time, so only the user knows which came first. */
  sameDay: PlannedRow[];
}

export async function planClosings(
  db: Reader,
  { closings = [] }: MoneyReading,
  places: Map<string, Place>,
  rows: PlannedRow[],
): Promise<PlannedClosing[]> {
  const planned: PlannedClosing[] = [];
  for (const closing of closings) {
    const place = places.get(closing.account);
    const amount = place && exactMinor(closing.amount, place.currency);
    // The bank's day can be ahead of the device's. A day before the rows' is no closing balance.
    const isTimely =
      closing.day <= addDays(db.today, 1) &&
      rows.every(({ accountId, day }) => accountId !== place?.id || day <= closing.day);
    const isOwn = (closing.currency ?? place?.currency) === place?.currency;
    const day = earlierOf(closing.day, db.today);
    const isAhead = rows.some((row) => row.accountId === place?.id && row.day > day);
    if (place && typeof amount === 'number' && isTimely && isOwn && !isAhead) {
      const id = `closing.${day}.${fingerprint(`${place.id} ${amount}`)}`;
      const isKnown = (await db.find('stated_balances', id)) !== null;
      planned.push({ id, place, day, amount, isKnown });
    }
  }
  return planned;
}

/** For each account whose balance the file does not settle itself, the stated one that its new rows reach. */
export async function statedOverlaps(
  db: Reader,
  places: Place[],
  fresh: PlannedRow[],
  closings: PlannedClosing[],
): Promise<StatedOverlap[]> {
  const overlaps: StatedOverlap[] = [];
  for (const place of places) {
    const [stated] = await db.rows('stated_balances', {
      where: 'account_id = ?',
      args: [place.id],
      orderBy: 'day desc, stated_at is null desc, stated_at desc',
      limit: 1,
    });
    const reached = fresh.filter(
      (row) => stated && row.accountId === place.id && row.day <= stated.day,
    );
    const isSettled = closings.some(
      ({ day, place: { id } }) => id === place.id && stated && day >= stated.day,
    );
    if (stated && reached.length > 0 && !isSettled) {
      // The answer holds for all of that day's imported rows, so it is asked for the first only.
      const imported = await db.number(
        `select count(*) from transactions
        where deleted_at is null and account_id = ? and day = ? and source = 'import'`,
        [place.id, stated.day],
      );
      const isOpen = stated.statedAt !== null && imported === 0;
      overlaps.push({
        place,
        stated,
        sameDay: reached.filter(({ day }) => isOpen && day === stated.day),
      });
    }
  }
  return overlaps;
}
