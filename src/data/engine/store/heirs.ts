import { byId } from '@/domain/collections';

import type { Fields } from '../schema/codec';
import type { Patch, TableName } from '../schema/rows';
import { wasUndone } from '../schema/table';
import type { Change } from './change';
import { deletedButUsed, type Link, linksTo } from './references';

function repointed({ field }: Link, value: unknown, from: string, to: string | null): unknown {
  if (!Array.isArray(value)) {
    return to;
  }
  return field
    ? value.map((part: Fields) => (part[field] === from ? { ...part, [field]: to } : part))
    : [...new Set(value.flatMap((id) => (id === from ? (to ?? []) : id)))];
}

/** Makes every living row that refers to one record refer to another, or to none. */
export async function repoint(
  change: Change,
  target: TableName,
  from: string,
  to: string | null,
): Promise<void> {
  for (const link of linksTo(change.schema, target)) {
    const { key } = link.column;
    const users = await change.rows(link.table, {
      where: `id in (select user.id from ${link.from} and user.deleted_at is null and ${link.id} = ?)`,
      args: [from],
    });
    for (const row of users) {
      const value = repointed(link, (row as Fields)[key], from, to);
      change.patch(link.table, row, { [key]: value } as Patch<TableName>);
    }
  }
}

export interface Mortal {
  id: string;
  deletedAt: number | null;
  movedToId: string | null;
}

/** The living record at the end of a chain of deletions, which two devices can make a loop of. */
export function heirOf(id: string, records: Map<string, Mortal>): string | undefined {
  let record = records.get(id);
  for (let steps = 0; record?.deletedAt && steps < records.size; steps += 1) {
    record = records.get(record.movedToId ?? '');
  }
  return record?.deletedAt === null ? record.id : undefined;
}

/**
 * For a table with a `movedToId`, which rows can do without. One device can merge or delete a
 * record while another still uses it: those uses follow its heir, or go. One whose making was
 * only undone comes back, and so does one of two that were merged into each other.
 */
export async function followHeirs(change: Change, table: TableName): Promise<void> {
  const gone = await deletedButUsed(change, table);
  const all = gone.length > 0 ? await change.rows(table, { withDeleted: true }) : [];
  const records = byId(all as unknown as Mortal[]);
  for (const row of gone.sort((one, other) => one.createdAt - other.createdAt)) {
    const revived = { id: row.id, deletedAt: null, movedToId: null };
    const movedToId = records.get(row.id)?.movedToId;
    const isLoop = movedToId && heirOf(movedToId, new Map(records).set(row.id, revived)) === row.id;
    if ((isLoop || wasUndone(row)) && !change.schema.isBare(table, row)) {
      change.patch(table, row, revived as Patch<TableName>);
      records.set(row.id, revived);
    } else {
      await repoint(change, table, row.id, heirOf(row.id, records) ?? null);
    }
  }
}
