import { accountsNamedAt, accountsOfSort, isOfSort, isOnlyLoan } from './account-names';
import { type Clause, is, overlaps, type Span } from './clause';
import type { AccountSort } from './entries';
import { once } from './once';
import type { Unit } from './units';

/** What some words say of an account. */
export interface AccountClue {
  /** Every account that they fit, which may be none: "by card" from someone with only cash. */
  ids: string[];
  sort: AccountSort | null;
}

export interface AccountMention extends AccountClue, Span {
  side: 'from' | 'to' | null;
  /** "In the bank" and "con la Visa" name an account; "visa fee" does not. */
  isLed: boolean;
}

export function clueOfSort({ context }: Clause, sort: AccountSort): AccountClue {
  return { ids: accountsOfSort(context, sort), sort };
}

export function isAll({ context }: Clause, clue: AccountClue, ...sorts: string[]): boolean {
  return clue.ids.length > 0
    ? clue.ids.every((id) => isOfSort(context, id, ...sorts))
    : sorts.includes(clue.sort ?? '');
}

export function isSameAccount(first: AccountClue, second: AccountClue): boolean {
  return first.ids.length + second.ids.length === 0
    ? first.sort === second.sort
    : first.ids.join() === second.ids.join();
}

/** "Por transferencia" and "me depositaron" say which sort of account without naming one. */
export function impliedAccount(clause: Clause, verb: Unit | undefined): AccountClue | null {
  const { line, units } = clause;
  for (let index = units[0]?.start ?? 0; index < (units.at(-1)?.end ?? 0); index++) {
    const implied = line.find('impliesAccount', index);
    // A deposit that is paid says nothing of the account, where one that is made does.
    const isVerb =
      verb && implied && overlaps(verb, { start: index, end: implied.end }) && !is(verb, 'bought');
    const found =
      line.find('means', index) ?? (isVerb || implied?.end !== index + 1 ? implied : null);
    if (found) {
      return clueOfSort(clause, found.value as AccountSort);
    }
  }
  return null;
}

function clueAt(clause: Clause, start: number): (AccountClue & { end: number }) | null {
  const named = accountsNamedAt(clause, start);
  const plain = clause.line.find('account', start);
  if (named && named.end >= (plain?.end ?? 0)) {
    return { ids: named.value, sort: null, end: named.end };
  }
  return plain && { ...clueOfSort(clause, plain.value as AccountSort), end: plain.end };
}

/** In "tarjeta Nu" and "Chase checking" each word narrows the other. Where they clash, the name wins. */
function narrowed(first: AccountClue, second: AccountClue): AccountClue {
  const shared = first.ids.filter((id) => second.ids.includes(id));
  const named = first.sort && !second.sort ? second : first;
  return { ids: shared.length > 0 ? shared : named.ids, sort: first.sort ?? second.sort };
}

/** The card that is paid off in "paid my Visa 300", as opposed to "paid 300 with my Visa". */
export function paidCard(clause: Clause, mentions: AccountMention[]): AccountMention | undefined {
  const { line } = clause;
  const saysNoMore = clause.content.every(
    (unit) =>
      is(unit, 'spent', 'light', 'outlay') ||
      /^(bill|balance|cleared)$/.test(line.word(unit.start)) ||
      mentions.some((named) => overlaps(named, unit)),
  );
  const isPaying = clause.units.some((unit) =>
    /^(pa[iyg]|abon|repa|cleared)/.test(line.word(unit.end - 1)),
  );
  const isMeans = ({ start }: Span): boolean =>
    /^(with|on|by|using|via|from|con|en|desde|por)$/.test(line.word(start));
  // "Paid Nu crédito 70": it stands between the verb and the amount.
  const isObject = ({ start, end }: AccountMention): boolean =>
    clause.units.some((unit) => unit.end === start && is(unit, 'spent')) &&
    clause.all('amount').some((unit) => unit.start === end);
  // Nothing is paid with a loan, so "car loan 200" and "200 on the mortgage" pay it.
  const loan = mentions.find(
    (named) => named.side !== 'from' && !clause.has('states') && isAll(clause, named, 'debt'),
  );
  if (saysNoMore && loan) {
    return loan;
  }
  return saysNoMore && isPaying
    ? mentions.find(
        (named) =>
          (named.sort === 'card' || isAll(clause, named, 'card', 'debt')) &&
          (clause.has('outlay')
            ? !/^(with|con)$/.test(line.word(named.start))
            : (named.isLed || isObject(named)) && !isMeans(named)),
      )
    : undefined;
}

export const findAccounts = once((clause: Clause): AccountMention[] => {
  const mentions: AccountMention[] = [];
  clause.units.forEach((unit, position) => {
    const found = unit.kind === 'words' ? clueAt(clause, unit.start) : null;
    const isInThing = clause.categories.some(
      ({ start, end }) => end - start > 1 && start <= unit.start && unit.start < end,
    );
    const isLoanPaid = found && isAll(clause, found, 'debt') && isOnlyLoan(clause, unit.start);
    if (!found || (isInThing && !isLoanPaid)) {
      return;
    }
    const end = clause.line.skip('accountNoun', found.end);
    const last = mentions.at(-1);
    if (last && unit.start <= last.end) {
      Object.assign(last, narrowed(last, found), { end: Math.max(end, last.end) });
      return;
    }
    let first = position;
    while (first > position - 4 && is(clause.units[first - 1], 'small', 'accountNoun', 'from')) {
      first--;
    }
    const lead = clause.units
      .slice(first, position)
      .filter((word) => is(word, 'from', 'to'))
      .at(-1);
    const side = lead && (is(lead, 'from') ? 'from' : 'to');
    const start = clause.units[first]?.start ?? unit.start;
    mentions.push({ ...found, start, end, side: side ?? null, isLed: first < position });
  });
  return mentions;
});
