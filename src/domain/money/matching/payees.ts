import { payeeOf, tellingWords } from './wording';

/** A bank's description beside what the user called the same payment. */
export interface Naming {
  bankNote: string | null;
  note: string | null;
  categoryId: string | null;
}

export interface KnownPayee {
  words: Set<string>;
  categoryIds: Set<string | null>;
}

/** What the user calls each of the bank's payees, and where they file it. */
export type Payees = Map<string, KnownPayee>;

export function learnPayees(namings: Naming[]): Payees {
  const payees: Payees = new Map();
  for (const { bankNote, note, categoryId } of namings) {
    const payee = payeeOf(tellingWords(bankNote));
    const known = payees.get(payee) ?? { words: new Set(), categoryIds: new Set() };
    tellingWords(note).forEach((word) => known.words.add(word));
    known.categoryIds.add(categoryId);
    payees.set(payee, known);
  }
  payees.delete('');
  return payees;
}
