import { wasUndone } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import { heirOf, type Mortal } from '@/data/engine/store/heirs';
import type { Reader } from '@/data/engine/store/reader';
import { byId } from '@/domain/collections';
import { fingerprint } from '@/domain/importing/words';
import { payeeKey } from '@/domain/money/filing/payees';
import { MAX_NAME_LENGTH } from '@/domain/validation';

export interface Payee {
  id: string;
  name: string;
}

export function payeeIdFor(name: string): string {
  return `payee.${fingerprint(payeeKey(name))}`;
}

export function payeeName(typed: string): string {
  return typed.replace(/\s+/g, ' ').trim().normalize('NFC').slice(0, MAX_NAME_LENGTH).trim();
}

/** Every payee that there is or was, to find any number of them without going back to the database. */
export class PayeeDirectory {
  private readonly records: Map<string, Payee & Mortal>;
  private readonly living = new Map<string, Payee>();

  constructor(rows: (Payee & Mortal)[]) {
    this.records = byId(rows);
    for (const row of rows.filter(({ deletedAt }) => deletedAt === null)) {
      this.living.set(payeeKey(row.name), row);
    }
  }

  /** The payee that this one is now: itself, or the one that it was merged into. */
  byId(id: string | null): Payee | undefined {
    return this.records.get(heirOf(id ?? '', this.records) ?? '');
  }

  hasKey(key: string): boolean {
    return this.living.has(key);
  }

  /** By its name, or by the one that it first had. */
  byName(name: string): Payee | undefined {
    return this.living.get(payeeKey(name)) ?? this.byId(payeeIdFor(name));
  }

  /** Like `byName`, but a new name gives the payee that it will be. One that was deleted stays out. */
  orNew(typed: string): Payee | undefined {
    const name = payeeName(typed);
    const id = payeeIdFor(name);
    const former = this.records.get(id);
    const isNew = name !== '' && (!former || wasUndone(former));
    return this.byName(name) ?? (isNew ? { id, name } : undefined);
  }

  /** Writes those of these that `orNew` made up. They never undo another device's rename. */
  save(change: Change, payees: Iterable<Payee | undefined>): Promise<void> {
    return change.automatically(async () => {
      for (const payee of payees) {
        if (payee && !this.byId(payee.id)) {
          const { id, name } = payee;
          const row = this.records.has(id)
            ? await change.put('payees', id, { name })
            : change.insert('payees', { name }, id);
          this.records.set(id, row);
          this.living.set(payeeKey(name), row);
        }
      }
    });
  }
}

function everyPayee(db: Reader): Promise<(Payee & Mortal)[]> {
  return db.many(['id', 'name', 'deletedAt', 'movedToId'], 'select * from payees');
}

export async function openDirectory(db: Reader): Promise<PayeeDirectory> {
  return new PayeeDirectory(await everyPayee(db));
}

export function listPayees(db: Reader): Promise<Payee[]> {
  return db.many(
    ['id', 'name'],
    'select id, name from payees where deleted_at is null order by name collate nocase',
  );
}
