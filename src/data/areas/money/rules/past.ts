import { IN_LIST } from '@/data/engine/database/lists';
import { contains } from '@/data/engine/database/text-match';
import { editedByUser } from '@/data/engine/schema/clocks';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { byId } from '@/domain/collections';
import {
  type FilingRule,
  ruleFinder,
  ruleWords,
  type Verdict,
  verdictOf,
} from '@/domain/money/filing/rules';
import { categoryKindOf } from '@/domain/money/transactions';
import { firstVisibleDay } from '@/domain/plans/limits';
import { MAX_TAGS } from '@/domain/tags';

import { IS_BANKS } from '../ledger-tables';
import type { Condition } from '../ledger/note-match';
import { refileRefunds } from '../ledger/refunds';
import type { TransactionInput } from '../ledger/transaction-values';
import { editTransaction, type Transaction } from '../ledger/transactions';
import { asTransferWith } from '../ledger/unfiled';
import { listPayees, type Payee } from '../payees/directory';
import { HAS_OWN_PART } from '../people-tables';
import { filingRules } from './rules';

const SHOWN = 20;

const KEYS = [
  'id',
  'day',
  'type',
  'amount',
  'currency',
  'accountId',
  'note',
  'payeeId',
  'categoryId',
] as const;
const FACTS = [
  'isLoneRow',
  'isSplit',
  'isConverted',
  'saidCategory',
  'saidPayee',
  'saidTags',
] as const;
type PastRow = Pick<Transaction, (typeof KEYS)[number]> &
  Record<(typeof FACTS)[number], 0 | 1> & { tagIds: string | null };

const IS_OWN = `(not ${IS_BANKS}
  or coalesce(import_id in (select id from imports where has_own_filing), false))`;
const PAST_ROWS = `select *, ${IS_BANKS} and sightings is null and shares is null and instalments is null as is_lone_row,
    splits is not null as is_split, typed_amounts is not null as is_converted,
    category_id is not null and (${IS_OWN} or ${editedByUser('category_id')}) as said_category,
    payee_id is not null and ${IS_OWN} or ${editedByUser('payee_id')} as said_payee,
    ${IS_BANKS} and ${editedByUser('tag_ids')} as said_tags
  from transactions
  where deleted_at is null and type in ('expense', 'income', 'refund') and ${HAS_OWN_PART}`;

/** Lets through whatever the rule's words can match, and little else. */
function mayHaveWords({ text }: FilingRule, payees: Payee[]): Condition {
  const [word = ''] = ruleWords(text).sort((one, other) => other.length - one.length);
  if (word === '') {
    return { sql: 'true', args: [] };
  }
  const named = payees.filter(({ name }) => ruleWords(name).includes(word)).map(({ id }) => id);
  const { sql, args } = contains(`replace(replace(note, '''', ''), '’', '')`, word);
  // Each half reads only its index, and the other tests run only on what they find.
  return {
    sql: `rowid in (
      select rowid from transactions indexed by transactions_by_day where deleted_at is null
        and iif(instr(note, '''') or length(note) < octet_length(note), ${sql}, note like ?)
      union all select rowid from transactions indexed by transactions_by_payee
      where deleted_at is null and payee_id is not null and payee_id ${IN_LIST})`,
    args: [...args, `%${word}%`, JSON.stringify(named)],
  };
}

type Changes = Partial<TransactionInput>;

function filingChanges(row: PastRow, { category, transfer }: Verdict): Changes {
  if (transfer && row.isLoneRow && !row.isConverted) {
    return asTransferWith(row, transfer.id);
  }
  if (!category || category.id === row.categoryId) {
    return {};
  }
  if (category.kind === categoryKindOf(row.type)) {
    return { categoryId: category.id };
  }
  // Only a bank cannot tell a refund from income.
  const type = category.kind === 'income' ? 'income' : 'refund';
  return row.isLoneRow ? { type, categoryId: category.id } : {};
}

function changesTo(row: PastRow, verdict: Verdict, overOwn: boolean): Changes {
  const { payee, tags } = verdict;
  const had = JSON.parse(row.tagIds ?? '[]') as string[];
  const tagIds = [...new Set([...had, ...tags.map(({ id }) => id)])].slice(0, MAX_TAGS);
  return {
    ...(payee && payee.id !== row.payeeId && (overOwn || !row.saidPayee) && { payeeId: payee.id }),
    ...(tagIds.length > had.length && (overOwn || !row.saidTags) && { tagIds }),
    ...(!row.isSplit && (overOwn || !row.saidCategory) && filingChanges(row, verdict)),
  };
}

/** The rows that the rule applies to, newest first, with what it decides there: a narrower rule wins. */
async function ruledRows(
  db: Reader,
  rule: FilingRule | undefined,
  rules: FilingRule[],
): Promise<{ row: PastRow; verdict: Verdict }[]> {
  if (!rule) {
    return [];
  }
  const payees = await listPayees(db);
  const { sql, args } = mayHaveWords(rule, payees);
  const rows = await db.many<PastRow>(
    [...KEYS, ...FACTS, 'tagIds'],
    `${PAST_ROWS} and amount between ? and ? and (${sql}) and source != 'repeat'
      and account_id = coalesce(?, account_id) order by +day desc`,
    [rule.minAmount ?? 0, rule.maxAmount ?? Number.MAX_SAFE_INTEGER, ...args, rule.accountId],
  );
  const [rulesFor, names] = [ruleFinder(rules), byId(payees)];
  return rows.flatMap((row) => {
    const { amount, currency, note, accountId } = row;
    const payeeName = names.get(row.payeeId ?? '')?.name ?? null;
    const telling = { amount, currency, note, accountId, payeeName, isOut: row.type === 'expense' };
    const applying = rulesFor(telling);
    if (!applying.includes(rule)) {
      return [];
    }
    const all = verdictOf(applying, telling);
    const own = <Key extends keyof Verdict>(key: Key): Verdict[Key] | null =>
      all[key] === rule[key] ? all[key] : null;
    const verdict = { payee: own('payee'), category: own('category'), transfer: own('transfer') };
    return { row, verdict: { ...verdict, tags: rule.tags } };
  });
}

interface Affected {
  count: number;
  /** The latest of them that the plan shows. */
  rows: Pick<Transaction, (typeof KEYS)[number]>[];
}

export interface PastPreview {
  rule: FilingRule;
  /** The transactions that would change, without and with those that the user filed. */
  open: Affected;
  all: Affected;
  /** How many differ from the rule by the user's own word. */
  own: number;
}

/** Null when the rule would change nothing. */
export async function previewPast(db: Reader, id: string): Promise<PastPreview | null> {
  const rules = await filingRules(db);
  const rule = rules.find((one) => one.id === id);
  const [open, all]: [Affected, Affected] = [
    { count: 0, rows: [] },
    { count: 0, rows: [] },
  ];
  const first = firstVisibleDay(db.plan, db.today);
  let own = 0;
  for (const { row, verdict } of await ruledRows(db, rule, rules)) {
    const [some = 0, every = 0] = [open, all].map((affected) => {
      const { length } = Object.keys(changesTo(row, verdict, affected === all));
      affected.count += Number(length > 0);
      if (length > 0 && affected.rows.length < SHOWN && row.day >= first) {
        affected.rows.push(row);
      }
      return length;
    });
    own += Number(every > some);
  }
  return rule && all.count > 0 ? { rule, open, all, own } : null;
}

/**
 * Counts the transactions that it changed. `overOwn` lets it change what the user said too. Like any
 * rule's work, it gives way to an edit on another device.
 */
export async function applyToPast(change: Change, id: string, overOwn: boolean): Promise<number> {
  const rules = await filingRules(change);
  const rule = rules.find((one) => one.id === id);
  const edits = new Map(
    (await ruledRows(change, rule, rules))
      .map(({ row, verdict }) => [row.id, changesTo(row, verdict, overOwn)] as const)
      .filter(([, changes]) => Object.keys(changes).length > 0),
  );
  await change.automatically(async () => {
    for (const row of (
      await change.findAllEvenDeleted('transactions', [...edits.keys()])
    ).values()) {
      const changes = edits.get(row.id) ?? {};
      const { categoryId, payeeId, tagIds } = changes;
      if (changes.type) {
        await editTransaction(change, row.id, changes);
      } else {
        change.patch('transactions', row, { categoryId, payeeId, tagIds });
      }
    }
    await refileRefunds(change);
  });
  return edits.size;
}
