import { MAX_SPACING } from '@/data/areas/money/matching/tables';
import type { Change } from '@/data/engine/store/change';
import { type Day, daysBetween } from '@/domain/calendar/days';
import { addToGroup } from '@/domain/collections';
import { compareText } from '@/domain/text';

const ROWS_PER_PART = 500;

export interface HeldRow {
  id: string;
  accountId: string;
  day: Day;
}

/** Notes every row that a file holds, so that later files and an undo can tell whose it is. */
export function holdRows(
  change: Change,
  importId: string,
  rows: HeldRow[],
  isComplete: boolean,
): void {
  const byAccount = new Map<string, HeldRow[]>();
  rows.forEach((row) => addToGroup(byAccount, row.accountId, row));
  let count = 0;
  for (const [accountId, own] of byAccount) {
    own.sort((first, second) => compareText(first.day, second.day));
    for (let start = 0; start < own.length; start += ROWS_PER_PART) {
      const part = own.slice(start, start + ROWS_PER_PART);
      const [fromDay, toDay] = [part[0]?.day, part.at(-1)?.day] as [Day, Day];
      const rowIds = part.map(({ id }) => id);
      const spacing = Math.min(
        MAX_SPACING,
        Math.round(daysBetween(fromDay, toDay) / (part.length - 1 || 1)),
      );
      const values = { importId, accountId, fromDay, toDay, spacing, rowIds, isComplete };
      change.insert('statement_parts', values, `${importId}.${count}`);
      count += 1;
    }
  }
}
