import type { Change } from '@/data/engine/store/change';
import { cached } from '@/domain/cached';
import type { MoneyRow } from '@/domain/importing/reading';
import { fingerprint } from '@/domain/importing/words';

/** What tells a row apart in its bank's files. */
export function keyOf({ day, amount, id = '', note }: MoneyRow): string {
  return `${day} ${fingerprint(`${amount} ${id} ${note}`)}`;
}

/**
 * Gives a file's rows the ids that any device would give them in any file, which is how a row is
 * known again. Equal rows are numbered. The day leads, which keeps the index of ids in order.
 */
export function rowNamer(): (key: string, accountId: string) => string {
  const accountPart = cached((accountId) => fingerprint(accountId).slice(-7));
  const counts = new Map<string, number>();
  return (key, accountId) => {
    const stem = `${key.replace(/[- ]/g, '')}.${accountPart(accountId)}`;
    const count = counts.get(stem) ?? 0;
    counts.set(stem, count + 1);
    return count > 0 ? `${stem}.${count}` : stem;
  };
}

/** The id that any device gives the account or category that an import makes under this name. */
export async function idForName(
  change: Change,
  table: 'accounts' | 'categories',
  name: string,
): Promise<string> {
  for (let count = 0; ; count++) {
    const id = `imported.${fingerprint(`${table} ${name} ${count}`)}`;
    if (!(await change.findEvenDeleted(table, id))) {
      return id;
    }
  }
}
