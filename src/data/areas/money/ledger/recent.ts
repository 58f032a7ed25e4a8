import type { Reader } from '@/data/engine/store/reader';
import type { KnownNote } from '@/domain/money/notes';
import type { EntryType } from '@/domain/money/transactions';
import { fold } from '@/domain/text';

import { type Account, type Category, listAccounts, listCategories } from '../lists';

/** Years of entries for most people, and still only milliseconds to read. */
const NOTES_REMEMBERED = 3000;
const CHOICES_REMEMBERED = 200;

interface Use {
  type: EntryType;
  categoryId: string | null;
  accountId: string;
  toAccountId: string | null;
}
const USE = ['type', 'categoryId', 'accountId', 'toAccountId'] as const;

/** Recent notes, the most used first. `suggestNotes` and `recallCategories` search them. */
export async function knownNotes(db: Reader): Promise<KnownNote[]> {
  const [uses, categories] = await Promise.all([
    db.many<Use & { note: string }>(
      [...USE, 'note'],
      `select * from transactions indexed by transactions_by_day
        where deleted_at is null and note is not null and type != 'adjustment'
        order by day desc, created_at desc limit ${NOTES_REMEMBERED}`,
    ),
    listCategories(db),
  ]);
  const usable = new Set<string | null>(
    categories.filter(({ archived }) => !archived).map(({ id }) => id),
  );
  const known = new Map<string, KnownNote>();
  for (const { note, type, categoryId: filedUnder, accountId, toAccountId } of uses) {
    const folded = fold(note);
    const key = `${type} ${folded}`;
    const entry = known.get(key) ?? {
      note,
      folded,
      type,
      categoryId: null,
      accountId,
      toAccountId,
      uses: 0,
    };
    entry.uses += 1;
    entry.categoryId ??= usable.has(filedUnder) ? filedUnder : null;
    known.set(key, entry);
  }
  return [...known.values()].sort((first, second) => second.uses - first.uses);
}

export interface EntryChoices {
  /** Archived ones too. */
  accounts: Account[];
  /** Archived ones too. The most used lately come first. */
  categories: Category[];
  /** What the last entry of each type was filed under, where it is still in use. */
  last: Partial<Record<EntryType, { toAccountId?: string; categoryId?: string }>>;
}

/** What a new entry starts from. Entries made one by one come first, and bills never count. */
export async function entryChoices(db: Reader): Promise<EntryChoices> {
  const [accounts, categories, recent] = await Promise.all([
    listAccounts(db),
    listCategories(db),
    db.many<Use>(
      USE,
      `select * from (select * from transactions indexed by transactions_by_day where deleted_at is null
        order by day desc, created_at desc limit ${CHOICES_REMEMBERED})
      where repeat_id is null or type != 'expense'
      order by repeat_id is not null, source = 'import', created_at desc, day desc`,
    ),
  ]);
  const inUse = new Set(
    [...accounts, ...categories].filter(({ archived }) => !archived).map(({ id }) => id),
  );
  const usable = (id: string | null): string | undefined => (id && inUse.has(id) ? id : undefined);
  const last: EntryChoices['last'] = {};
  const uses = new Map<string | null, number>();
  for (const { type, toAccountId, categoryId } of recent) {
    last[type] ??= {
      toAccountId: usable(toAccountId),
      categoryId: usable(categoryId),
    };
    uses.set(categoryId, (uses.get(categoryId) ?? 0) + 1);
  }
  categories.sort((first, second) => (uses.get(second.id) ?? 0) - (uses.get(first.id) ?? 0));
  return { accounts, categories, last };
}
