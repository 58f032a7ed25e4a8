import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, type DayRange, laterOf } from '@/domain/calendar/days';
import { addToGroup } from '@/domain/collections';
import { POSTING_DAYS } from '@/domain/money/matching/weight';
import { compareText } from '@/domain/text';

/** A file's days are those of its first and last rows, so two files in a row leave a small gap. */
const DAYS_BETWEEN_STATEMENTS = 7;

/** By row id, the imports that hold it, for the files that reach into these days. */
export async function importsByRow(db: Reader, days: DayRange): Promise<Map<string, string[]>> {
  const parts = await db.rows('statement_parts', {
    where: 'from_day <= ? and to_day >= ?',
    args: [days.to, days.from],
  });
  const imports = new Map<string, string[]>();
  for (const { importId, rowIds } of parts) {
    rowIds.forEach((id) => addToGroup(imports, id, importId));
  }
  return imports;
}

export interface Stretch extends DayRange {
  accountId: string;
}

export function statementStretches(db: Reader): Promise<(Stretch & { spacing: number })[]> {
  return db.all(
    `select account_id, min(from_day) as "from", max(to_day) as "to", max(spacing) as spacing
    from statement_parts where deleted_at is null and is_complete group by import_id, account_id`,
  );
}

/** Tells whether an account's statements would show a payment of that day by now. */
export function coverageOf(
  stretches: Stretch[],
  postingDays = POSTING_DAYS,
): (accountId: string, day: Day) => boolean {
  const joined = new Map<string, DayRange[]>();
  const ordered = stretches.slice().sort((first, second) => compareText(first.from, second.from));
  for (const { accountId, from, to } of ordered) {
    const last = joined.get(accountId)?.at(-1);
    if (last && from <= addDays(last.to, DAYS_BETWEEN_STATEMENTS)) {
      last.to = laterOf(to, last.to);
    } else {
      addToGroup(joined, accountId, { from, to });
    }
  }
  for (const range of [...joined.values()].flat()) {
    range.to = addDays(range.to, -postingDays);
  }
  return (accountId, day) =>
    joined.get(accountId)?.some(({ from, to }) => from <= day && day <= to) ?? false;
}
