import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { blend } from '@/domain/money/matching/blend';
import { unlessRefused } from '@/domain/refusal';

import { openBooks } from '../ledger/books';
import { onCard } from '../ledger/on-card';
import { type TransactionInput, transactionValues } from '../ledger/transaction-values';
import { addTransaction, type NewTransaction, type Transaction } from '../ledger/transactions';
import { findMatches } from './find';
import { applyMatches } from './join';
import { notePair } from './pairs';
import { accountCurrencies, type Paid, paymentOf } from './payments';

/** By the other record's id, whether the user says that a new entry is the same payment. */
export type MatchAnswers = Record<string, boolean>;

const DRAFT_ID = 'draft';

/** The entry as it would be saved, or null if it would be refused. */
export async function draftOf(db: Reader, input: TransactionInput): Promise<Paid | null> {
  const books = await openBooks(db, [input]);
  const values = unlessRefused(() => transactionValues(books, input));
  return values && paymentOf({ ...values, id: DRAFT_ID, source: 'manual', createdAt: db.now });
}

export interface EntryMatch {
  other: Paid;
  isSure: boolean;
  /** The account that the payment would be in, once matched. */
  accountId: string;
}

/** The bills that an entry would pay and the records that already tell of it, the surest first. */
export async function entryMatches(
  db: Reader,
  input: TransactionInput | null,
): Promise<EntryMatch[]> {
  const draft = input && (await draftOf(db, input));
  if (!draft) {
    return [];
  }
  const [matches, currencyOf] = await Promise.all([
    findMatches(db, [draft]),
    accountCurrencies(db),
  ]);
  return matches.map(({ other, certainty }) => ({
    other,
    isSure: certainty === 'sure',
    accountId: blend([...draft.sightings, ...other.sightings], currencyOf).accountId,
  }));
}

/** `addTransaction`, with what the user answered about its matches. */
export async function addPayment(
  change: Change,
  input: NewTransaction,
  answers: MatchAnswers = {},
): Promise<Transaction> {
  const row = await addTransaction(change, await onCard(change, input));
  if (Object.keys(answers).length === 0) {
    return row;
  }
  const matches = await findMatches(change, [paymentOf(row)]);
  for (const { newcomer, other } of matches.filter((match) => answers[match.other.id] === false)) {
    await notePair(change, 'apart', newcomer, other);
  }
  const kept = matches.filter(({ other }) => answers[other.id] !== false);
  await applyMatches(
    change,
    kept.map((match) => (answers[match.other.id] ? { ...match, certainty: 'sure' } : match)),
  );
  return row;
}
