import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { blend } from '@/domain/money/matching/blend';
import { unlessRefused } from '@/domain/refusal';

import { openBooks } from '../ledger/books';
import { onCard } from '../ledger/on-card';
import { transactionValues } from '../ledger/transaction-values';
import { addTransaction, type NewTransaction, type Transaction } from '../ledger/transactions';
import { findMatches } from './find';
import { applyMatches } from './join';
import { notePair } from './pairs';
import { accountCurrencies, type Paid, paymentOf } from './payments';

/** By the other record's id, whether the user says that a new entry is the same payment. */
export type MatchAnswers = Record<string, boolean>;

const DRAFT_ID = 'draft';

async function draftsOf(db: Reader, inputs: (NewTransaction | null)[]): Promise<(Paid | null)[]> {
  const books = await openBooks(
    db,
    inputs.flatMap((input) => input ?? []),
  );
  return inputs.map((input, position) => {
    const values = input && unlessRefused(() => transactionValues(books, input));
    const origin = { id: `${DRAFT_ID}${position}`, source: input?.source ?? 'manual' };
    return values && paymentOf({ ...values, ...origin, createdAt: db.now });
  });
}

/** The entry as it would be saved, or null if it would be refused. */
export async function draftOf(db: Reader, input: NewTransaction): Promise<Paid | null> {
  return (await draftsOf(db, [input]))[0] ?? null;
}

export interface EntryMatch {
  other: Paid;
  isSure: boolean;
  /** The account that the payment would be in, once matched. */
  accountId: string;
}

/** For each entry, the bills that it would pay and the records that already tell of it, the surest first. */
export async function matchesOfAll(
  db: Reader,
  inputs: (NewTransaction | null)[],
): Promise<EntryMatch[][]> {
  const drafts = await draftsOf(db, inputs);
  const [matches, currencyOf] = await Promise.all([
    findMatches(
      db,
      drafts.flatMap((draft) => draft ?? []),
    ),
    accountCurrencies(db),
  ]);
  return drafts.map((draft) =>
    matches
      .filter(({ newcomer }) => newcomer === draft)
      .map(({ newcomer, other, certainty }) => ({
        other,
        isSure: certainty === 'sure',
        accountId: blend([...newcomer.sightings, ...other.sightings], currencyOf).accountId,
      })),
  );
}

export async function entryMatches(
  db: Reader,
  input: NewTransaction | null,
): Promise<EntryMatch[]> {
  return input ? (await matchesOfAll(db, [input])).flat() : [];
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
