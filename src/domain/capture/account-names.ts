import { saysLoan } from '../money/matching/wording';
import { type Clause, is } from './clause';
import type { AccountSort, CaptureContext } from './entries';
import { SENSES } from './lexicon';
import { once } from './once';
import type { Found } from './phrases';
import { isOneSlipApart } from './spelling';
import { wordsOf } from './tokens';

type Accounts = CaptureContext['accounts'];

interface KnownAccount {
  id: string;
  words: string[];
  sort: string | undefined;
  /** What the words of its name suggest: "Debit card" is a bank's and a card. */
  namedSorts: string[];
}

const knownAccounts = once((accounts: Accounts): KnownAccount[] =>
  accounts.map(({ id, name, kind }) => {
    const words = wordsOf(name);
    const namedSorts = words
      .flatMap((word) => SENSES.at([word], 0))
      .flatMap(({ value }) => (value.role === 'accountName' ? value.value : []));
    const isSavings = namedSorts.includes('savings') && kind !== 'card' && kind !== 'debt';
    const byName = namedSorts.includes('bank') ? 'bank' : namedSorts[0];
    return { id, words, namedSorts, sort: isSavings ? 'savings' : (kind ?? byName) };
  }),
);

/** Someone with no credit card means the bank's by "card", and a savings account is a bank's too. */
const NEXT_BEST: Partial<Record<AccountSort, AccountSort>> = { card: 'bank', bank: 'savings' };

/** The accounts that a plain word such as "cash" or "tarjeta" may stand for. */
export function accountsOfSort({ accounts }: CaptureContext, sort: AccountSort): string[] {
  const known = knownAccounts(accounts);
  const fitting = known.filter(
    (account) => account.sort === sort || (sort === 'card' && account.namedSorts.includes(sort)),
  );
  const nextBest = known.filter((account) => account.sort === (NEXT_BEST[sort] ?? sort));
  return (fitting.length > 0 ? fitting : nextBest).map(({ id }) => id);
}

export function hasAccountOfSort({ accounts }: CaptureContext, sort: AccountSort): boolean {
  return knownAccounts(accounts).some((account) => account.sort === sort);
}

export function isOfSort({ accounts }: CaptureContext, id: string, ...sorts: string[]): boolean {
  return knownAccounts(accounts).some(
    (account) => account.id === id && sorts.includes(account.sort ?? ''),
  );
}

const MIN_SLIP_LENGTH = 6;

function isHeardAs(word: string, heard: string): boolean {
  return word === heard || (word.length >= MIN_SLIP_LENGTH && isOneSlipApart(word, heard, false));
}

/** "Nu" is enough for "Nu crédito". "Amazon" is a shop unless it is what was paid with. */
function canStandForName(clause: Clause, start: number): boolean {
  const { line } = clause;
  const lead = line.word(start - (/^(my|the|mi|la|el)$/.test(line.word(start - 1)) ? 2 : 1));
  const roles = (line.senses[start] ?? []).map(({ value }) => value.role);
  if (roles.includes('small') || roles.includes('accountNoun') || roles.includes('account')) {
    return false;
  }
  const isOrdinary =
    roles.some((role) => role !== 'accountName') ||
    clause.categories.some((thing) => thing.start <= start && start < thing.end);
  return isOrdinary ? /^(with|using|via|con)$/.test(lead) : !/^(for|para)$/.test(lead);
}

/** "Loan payment" means the car loan, and "student loan" does not. */
export function isOnlyLoan(clause: Clause, start: number): boolean {
  return (
    saysLoan(clause.line.word(start)) &&
    clause.content.every((unit) => unit.start === start || is(unit, 'spent', 'light', 'outlay'))
  );
}

/** The accounts whose name, whole or in part, is said from `start`. A whole name comes first. */
export function accountsNamedAt(clause: Clause, start: number): Found<string[]> | null {
  const { line, context } = clause;
  const scored = knownAccounts(context.accounts).map(({ id, words, sort }) => {
    const from = words.findIndex((word) => isHeardAs(word, line.word(start)));
    const rest = from < 0 ? [] : words.slice(from);
    const stop = rest.findIndex((word, offset) => !isHeardAs(word, line.word(start + offset)));
    const length = stop < 0 ? rest.length : stop;
    const isWhole = length > 0 && length === words.length;
    const counts =
      isWhole ||
      (length > 0 &&
        (canStandForName(clause, start) || (sort === 'debt' && isOnlyLoan(clause, start))));
    return { id, score: counts ? length + (isWhole ? 0.5 : 0) : 0 };
  });
  const best = Math.max(0, ...scored.map(({ score }) => score));
  const ids = scored.filter(({ score }) => score === best).map(({ id }) => id);
  return best > 0 ? { value: ids, end: start + Math.floor(best) } : null;
}
