import { IN_LIST } from '@/data/engine/database/lists';
import type { Row } from '@/data/engine/schema/rows';
import type { ValuesOf } from '@/data/engine/schema/table';
import type { Reader } from '@/data/engine/store/reader';
import { FIRST_DAY, LAST_DAY } from '@/domain/calendar/days';
import { addToGroup, byId } from '@/domain/collections';
import type { Series } from '@/domain/money/repeats/occurrences';

import type { Books } from '../ledger/books';
import { withChanges } from '../ledger/content';
import { listAccounts } from '../lists';
import { TERMS_COLUMNS } from '../repeat-tables';

/** What a repeat posts, and when. `id` is the repeat's. */
export type Terms = ValuesOf<typeof TERMS_COLUMNS> & { id: string };
export type Edit = Row<'repeat_edits'>;
type Key = keyof typeof TERMS_COLUMNS;

/** A repeat with its latest terms, and those that it had before. */
export interface Rule extends Terms, Series<Terms> {
  settledBefore: Row<'repeats'>['settledBefore'];
  /** While an account of its is archived or gone. */
  paused: boolean;
  edits: Edit[];
}

const KEYS = Object.keys(TERMS_COLUMNS) as Key[];
const TIMING: Key[] = ['schedule', 'startsOn', 'appliesFrom', 'shift'];
/** What a changed value means nothing without. */
const COMPANIONS: Partial<Record<Key, Key[]>> = {
  amount: ['currency'],
  splits: ['amount', 'currency'],
  shares: ['paidById'],
  paidById: ['shares'],
  type: ['categoryId', 'splits', 'toAccountId'],
  ...Object.fromEntries(TIMING.map((key) => [key, TIMING])),
};

function picked(terms: Omit<Terms, 'id'>, keys: readonly string[]): Partial<Terms> {
  return Object.fromEntries(
    KEYS.filter((key) => keys.includes(key)).map((key) => [key, terms[key]]),
  );
}

export function timingIn(terms: Terms): Partial<Terms> {
  return picked(terms, TIMING);
}

/** The columns of an edit that turns one set of terms into another. */
export function editBetween(
  before: Terms,
  after: Terms,
): Omit<Terms, 'id'> & Pick<Edit, 'repeatId' | 'changed'> {
  const changed = KEYS.filter(
    (key) => JSON.stringify(before[key]) !== JSON.stringify(after[key]),
  ).flatMap((key) => [key, ...(COMPANIONS[key] ?? [])]);
  return { ...(picked(after, KEYS) as Terms), repeatId: after.id, changed: [...new Set(changed)] };
}

export function edited(books: Pick<Books, 'accounts'>, terms: Terms, edit: Edit): Terms {
  const changes = picked(edit, edit.changed);
  return { ...terms, ...withChanges(books, terms, changes), ...changes };
}

function ruleOf(books: Pick<Books, 'accounts'>, row: Row<'repeats'>, edits: Edit[]): Rule {
  let terms = { ...picked(row, KEYS), id: row.id } as Terms;
  const versions: Rule['versions'] = [{ from: FIRST_DAY, terms }];
  for (const edit of edits.filter(({ occurrenceId }) => !occurrenceId)) {
    terms = edited(books, terms, edit);
    versions.push({ from: edit.fromDay, terms });
  }
  const paused = [!terms.paidById && terms.accountId, terms.toAccountId].some(
    (id) => id && books.accounts.get(id)?.archived !== false,
  );
  return { ...terms, versions, edits, paused, settledBefore: row.settledBefore };
}

async function readRules(db: Reader, ids?: string[]): Promise<Rule[]> {
  const among = (column: string): { where?: string; args?: string[] } =>
    ids ? { where: `${column} ${IN_LIST}`, args: [JSON.stringify(ids)] } : {};
  const [rows, edits, accounts] = await Promise.all([
    db.rows('repeats', { ...among('id'), orderBy: 'created_at, id' }),
    db.rows('repeat_edits', { ...among('repeat_id'), orderBy: 'from_day, created_at, id' }),
    listAccounts(db),
  ]);
  const editsOf = new Map<string, Edit[]>();
  edits.forEach((edit) => addToGroup(editsOf, edit.repeatId, edit));
  const books = { accounts: byId(accounts) };
  return rows.map((row) => ruleOf(books, row, editsOf.get(row.id) ?? []));
}

/** The living repeats, oldest first: all of them, or those with these ids. */
export function listRules(db: Reader, ids?: string[]): Promise<Rule[]> {
  // Budgets, bills, statements and the forecast all start from the whole list.
  return ids ? readRules(db, ids) : db.keep(LAST_DAY, readRules);
}

export async function findRule(db: Reader, id: string): Promise<Rule | null> {
  return (await listRules(db, [id]))[0] ?? null;
}

/** The repeats that are not paused and have ever had terms that pass the test. */
export async function runningRules(
  db: Reader,
  test: (terms: Terms) => boolean = () => true,
): Promise<Rule[]> {
  const rules = await listRules(db);
  return rules.filter(
    ({ paused, versions }) => !paused && versions.some(({ terms }) => test(terms)),
  );
}
