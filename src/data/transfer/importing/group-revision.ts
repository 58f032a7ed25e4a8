import { type Paid, paymentOf, paymentsHolding } from '@/data/areas/money/matching/payments';
import type { Told } from '@/data/areas/money/sighting-columns';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { type DayRange, daysBetween, FIRST_DAY, LAST_DAY } from '@/domain/calendar/days';
import { addToGroup } from '@/domain/collections';
import type { Skipped } from '@/domain/importing/reading';
import { toDecimalText } from '@/domain/money/amount';
import { joinParts } from '@/domain/text';

import type { PlannedRow } from './money-rows';
import { layoutOf, type MoneyReading } from './targets';

/** A stored row that the group's file no longer has as it was. */
export interface Outdated {
  told: Told;
  /** The transaction that it is, or is one source of. */
  payment: Paid;
  /** The row that it was edited into. */
  heir?: PlannedRow;
}

/** How a group's file differs from its earlier ones. The newest export is right. */
export interface Revision {
  /** The file's rows, less those that a newer export has changed since. */
  rows: PlannedRow[];
  outdated: Outdated[];
  /** Those, and the ones that an earlier file had replaced already. */
  replacedIds: string[];
  /** Rows that were replaced, and are in the file again. */
  backIds: string[];
  skipped: Skipped[];
  /** What the preview says of each outdated row. */
  notes: Skipped[];
}

export interface GroupFile {
  record: Row<'imports'>;
  rowIds: string[];
}

/** Further apart than this, the same words and cost are another week's shopping or month's rent. */
const MAX_DAYS_MOVED = 14;
const ALL_DAYS: DayRange = { from: FIRST_DAY, to: LAST_DAY };

/** The imports of shared costs, oldest first. */
export async function groupFiles(db: Reader): Promise<GroupFile[]> {
  const isGroups = "format = 'splitwise'";
  const [records, parts] = await Promise.all([
    db.rows('imports', { where: isGroups, orderBy: 'created_at' }),
    db.rows('statement_parts', {
      where: `import_id in (select id from imports where ${isGroups})`,
    }),
  ]);
  return records.map((record) => ({
    record,
    rowIds: parts.flatMap(({ importId, rowIds }) => (importId === record.id ? rowIds : [])),
  }));
}

/** The rows that one of these files replaced, and no later one brought back. */
export function replacedBy(files: GroupFile[]): Set<string> {
  const replaced = new Set<string>();
  for (const { record, rowIds } of files) {
    rowIds.forEach((id) => replaced.delete(id));
    record.replacedIds?.forEach((id) => replaced.add(id));
  }
  return replaced;
}

/** Those of these rows that still count, alone or within a match. */
export async function livingRows(db: Reader, ids: string[]): Promise<Outdated[]> {
  const wanted = new Set(ids);
  const stored = [...(await db.findAllEvenDeleted('transactions', ids)).values()];
  const lone = stored.filter((row) => row.deletedAt === null && !row.sightings);
  const matched = await paymentsHolding(db, ids, ALL_DAYS);
  return [...lone.map((row) => paymentOf(row)), ...matched].flatMap((payment) =>
    payment.sightings.filter(({ id }) => wanted.has(id)).map((told) => ({ told, payment })),
  );
}

type Keyed = Pick<Told, 'day' | 'currency' | 'note'> & { amount: number };

function keyedOf({ day, currency, row, amount }: PlannedRow): Keyed {
  return { day, currency, note: row.note, amount: Math.abs(amount) };
}

function wholeKey({ day, note, amount, currency }: Keyed): string {
  return `${day} ${amount}${currency} ${note ?? ''}`;
}

/** Gives each the nearest added row that agrees with it in two of day, description and cost. */
function findHeirs(gone: Outdated[], added: PlannedRow[]): void {
  const keys = [
    wholeKey,
    ({ day, note }: Keyed) => `${day} ${note ?? ''}`,
    ({ day, amount, currency }: Keyed) => `${day} ${amount}${currency}`,
    ({ note, amount, currency }: Keyed) => `${amount}${currency} ${note ?? ''}`,
  ];
  const free = new Set(added);
  for (const keyOf of keys) {
    const alike = new Map<string, PlannedRow[]>();
    for (const planned of free) {
      addToGroup(alike, keyOf(keyedOf(planned)), planned);
    }
    for (const one of gone.filter(({ heir }) => !heir)) {
      const gap = ({ day }: PlannedRow): number => Math.abs(daysBetween(one.told.day, day));
      [one.heir] = (alike.get(keyOf(one.told)) ?? [])
        .filter((planned) => free.has(planned) && gap(planned) <= MAX_DAYS_MOVED)
        .sort((first, second) => gap(first) - gap(second));
      if (one.heir) {
        free.delete(one.heir);
      }
    }
  }
}

/** Two groups can have the same members, so it is one group only if it has mostly the same rows. */
async function isSameGroup(
  db: Reader,
  { record, rowIds }: GroupFile,
  reading: MoneyReading,
  rows: PlannedRow[],
): Promise<boolean> {
  const [held, ids] = [new Set(rowIds), new Set(rows.map(({ id }) => id))];
  const added = rows.filter(({ id }) => !held.has(id));
  const kept = rows.length - added.length;
  const hasSameMembers = record.layout === layoutOf(reading);
  if (hasSameMembers && kept > 0 && kept * 2 >= Math.min(held.size, rows.length)) {
    return true;
  }
  const gone = await livingRows(
    db,
    rowIds.filter((id) => !ids.has(id)),
  );
  findHeirs(gone, added);
  // A member's new name changes every row's id, and nothing else about it.
  const edited = gone.filter(
    ({ told, heir }) =>
      heir && (hasSameMembers || kept > 0 || wholeKey(told) === wholeKey(keyedOf(heir))),
  );
  return (kept + edited.length) * 2 > held.size;
}

function noteOf({ told, heir }: Outdated): Skipped {
  const text = joinParts(told.day, told.note, `${toDecimalText(told)} ${told.currency}`);
  return { line: heir?.row.line ?? null, reason: heir ? 'editedThere' : 'deletedThere', text };
}

export async function planRevision(
  db: Reader,
  reading: MoneyReading,
  rows: PlannedRow[],
  days: DayRange,
): Promise<Revision> {
  const unchanged = { rows, outdated: [], replacedIds: [], backIds: [], skipped: [], notes: [] };
  const files: GroupFile[] = [];
  for (const file of reading.format === 'splitwise' ? await groupFiles(db) : []) {
    if (await isSameGroup(db, file, reading, rows)) {
      files.push(file);
    }
  }
  if (files.length === 0) {
    return unchanged;
  }
  const replaced = replacedBy(files);
  const current = new Set(files.flatMap(({ rowIds }) => rowIds).filter((id) => !replaced.has(id)));
  const added = rows.filter(({ id }) => !current.has(id));
  const { exportedOn } = reading;
  if (exportedOn && files.some(({ record }) => (record.exportedOn ?? FIRST_DAY) > exportedOn)) {
    return {
      ...unchanged,
      rows: rows.filter(({ id }) => current.has(id)),
      skipped: added.map(({ row }) => ({ line: row.line, reason: 'outdated', text: row.note })),
    };
  }
  const ids = new Set(rows.map(({ id }) => id));
  const gone = await livingRows(
    db,
    [...current].filter((id) => !ids.has(id)),
  );
  findHeirs(gone, added);
  // A file without its closing total may have been cut, and says nothing of other days.
  const { from, to } = exportedOn ? ALL_DAYS : days;
  const outdated = gone.filter(({ told, heir }) => heir || (from <= told.day && told.day <= to));
  return {
    rows,
    outdated,
    replacedIds: [...replaced]
      .filter((id) => !ids.has(id))
      .concat(outdated.map(({ told }) => told.id)),
    backIds: [...replaced].filter((id) => ids.has(id)),
    skipped: [],
    notes: outdated.map(noteOf),
  };
}
