import { match, P } from 'ts-pattern';

import { isAll, isSameAccount, paidCard } from '../accounts';
import { type Clause, is } from '../clause';
import type { MoneyEntry } from '../entries';
import { isPast } from '../names';
import { once } from '../once';
import { isHeadline, isNoPayment, isSum, namesIncome } from '../prices';
import type { Unit } from '../units';
import type { Role } from '../words/roles';
import { kindWithoutVerb, type MoneyClause, wordsBesideAccounts } from './shorthand';

/** Where a clause has several, the earlier one here decides. */
// prettier-ignore
export const MONEY_VERBS = [
  'refund', 'paidMe', 'arrived', 'withdrew', 'deposited', 'earned', 'cost', 'spent', 'sent', 'moved',
  'purchased', 'bought', 'got', 'was',
] as const satisfies Role[];

interface Verb {
  role: (typeof MONEY_VERBS)[number];
  unit: Unit;
}

const MAX_WORDS = 9;

/** Up to this, a bare number is more likely a grade or a count than money. */
const MAX_GRADE = 10;

export const verbOf = once((clause: Clause): Verb | null => {
  const light = clause.has('outlay') && clause.body.find((unit) => is(unit, 'light'));
  if (light) {
    return { role: 'spent', unit: light };
  }
  // A recogniser drops the ending of "paid 35 for gas". "Pay 35 for my phone" is still to be done.
  const [head, figure, lead] = clause.body;
  const isClipped =
    figure?.kind === 'amount' && is(lead, 'price') && clause.line.word(lead?.end ?? 0) !== 'my';
  if (head && isClipped && clause.line.word(head.start) === 'pay') {
    return { role: 'spent', unit: head };
  }
  // After "paid", these are nouns: "paid the deposit", "paid an ATM fee".
  const verbs = clause.body.filter(
    (unit) =>
      is(unit, ...MONEY_VERBS) &&
      !(unit !== head && is(head, 'spent', 'purchased') && is(unit, 'deposited', 'withdrew')),
  );
  for (const role of verbs.length > 0 ? MONEY_VERBS : []) {
    const unit = verbs.find((candidate) => is(candidate, role));
    if (unit) {
      return { role, unit };
    }
  }
  return null;
});

/** "I paid" and "went out and paid" are the speaker's; "the city paid" is not. */
function isSpeakers(clause: Clause, verb: Unit): boolean {
  const before = clause.previous(verb);
  const opens =
    clause.body[0] === verb ||
    is(clause.body[0], 'went', 'light', ...MONEY_VERBS) ||
    is(clause.units[0], 'self') ||
    (isPast(clause, clause.body[0]) && is(before, 'joiner'));
  const isFirstPerson = clause.line.language === 'es' && /(é|í|mos)$/.test(clause.textOf([verb]));
  return (
    opens ||
    isFirstPerson ||
    is(before, 'self') ||
    before?.kind === 'amount' ||
    (clause.isThing(before) && !is(before, 'payer'))
  );
}

/** What a verb's rule looks at. */
function factsOf(money: MoneyClause, verb: Verb) {
  const { clause, price, accounts, known } = money;
  const before = clause.previous(price);
  const next = clause.next(price);
  const after = clause.line.word(price.end);
  const isMoney = isSum(clause, price);
  const direct = before === verb.unit;
  const adjoins =
    direct ||
    (before !== undefined && is(before, 'small') && clause.previous(before) === verb.unit);
  const toAccount = accounts.some(({ side }) => side === 'to');
  const fromAccount = accounts.some(({ side }) => side === 'from');
  const isOf = /^(of|de)$/.test(clause.line.word(price.start - 1));
  const onlyAccounts = accounts.length > 0 && wordsBesideAccounts(money).length <= 1;
  const isSaved = accounts.some((named) => named.side === 'to' && isAll(clause, named, 'savings'));
  const isBetween = accounts.some((named) => !isSameAccount(named, accounts[0] ?? named));
  return {
    role: verb.role,
    known,
    isMoney,
    /** The amount comes right after the verb; `adjoins` allows a small word between. */
    direct,
    adjoins,
    /** Something marks the number as a price. */
    priced:
      isMoney ||
      is(before, 'price', 'cost', 'was') ||
      (known && (isOf || is(before, 'particle') || !is(before, 'small'))),
    /** The amount closes the clause, as in "paid the driver 5" and "a payment of 250". */
    closes:
      (!next || next.kind !== 'words' || is(next, 'means')) &&
      (isOf || is(before, 'particle') || !is(before, 'small', 'states')),
    mine: isSpeakers(clause, verb.unit),
    brief: clause.content.length <= MAX_WORDS,
    income: namesIncome(clause),
    toAccount,
    transfers:
      (toAccount && fromAccount) ||
      (onlyAccounts && (isSaved || isBetween) && verb.role !== 'earned' && verb.role !== 'got') ||
      paidCard(clause, accounts) !== undefined,
    onlyAccounts,
    /** The verb follows what it speaks of: "wages went in", "37 out of the ATM". */
    verbLast: verb.unit.start >= price.end,
    incomeLeads:
      namesIncome(clause) &&
      clause.categories.some(({ end, vague }) => !vague && end <= verb.unit.start),
    byPayer: is(clause.previous(verb.unit), 'payer') && !is(next, 'on'),
    toSomeone: accounts.length === 0 && /^(a|al|to)$/.test(after),
    fromAccount,
    forSomething: is(next, 'on'),
    /** "Got 50 from Ana", as against "got 20 of gas" and "got a 12 dollar sandwich". */
    received: direct && /^(from|off|for|in|back|as)$/.test(after),
    goods: known && (/^(of|worth)$/.test(after) || clause.isThing(next)),
    small: !isMoney && price.amount.value <= MAX_GRADE,
    everyday: clause.content.length <= 4,
    headline: isHeadline(clause, price) && !is(clause.body[0], ...MONEY_VERBS),
    toMe: clause.has('self') || /\b(me|us|nos)\b/i.test(clause.textOf([verb.unit])),
  };
}

export function kindOf(money: MoneyClause): MoneyEntry['kind'] | null {
  const verb = verbOf(money.clause);
  if (
    isNoPayment(money.clause, money.price) ||
    (verb?.role === 'was' && money.clause.has('device'))
  ) {
    return null;
  }
  if (!verb) {
    return kindWithoutVerb(money);
  }
  const facts = factsOf(money, verb);
  const { known, isMoney, direct, adjoins, priced, closes, income, small, everyday } = facts;
  const when = (holds: boolean, kind: MoneyEntry['kind']): MoneyEntry['kind'] | null =>
    holds ? kind : null;
  const byCategory = income ? 'income' : 'expense';
  return match(facts)
    .returnType<MoneyEntry['kind'] | null>()
    .with({ headline: true, toMe: false }, () => null)
    .with({ role: 'refund' }, ({ brief }) => when(brief && (priced || adjoins || closes), 'refund'))
    .with({ role: 'paidMe' }, ({ brief }) => when(brief && (priced || adjoins || closes), 'income'))
    .with({ role: 'arrived', known: true, income: false }, () =>
      when(isMoney || (priced && !small), 'expense'),
    )
    .with({ role: 'arrived' }, ({ brief, verbLast }) =>
      when(brief && (isMoney || income || (!small && (direct || closes || verbLast))), 'income'),
    )
    .with({ role: 'cost' }, ({ toMe, verbLast }) =>
      when(
        direct ? known || everyday || toMe : known && everyday && (verbLast || closes),
        byCategory,
      ),
    )
    .with({ role: 'was' }, ({ brief }) =>
      when(direct && brief && (known || (everyday && isMoney)), byCategory),
    )
    .with({ incomeLeads: true, everyday: true }, ({ verbLast }) =>
      when(adjoins || closes || verbLast, 'income'),
    )
    .with({ role: P.union('spent', 'sent'), byPayer: true, adjoins: true }, () => 'income')
    .with({ mine: false }, () => null)
    .with({ transfers: true }, () => 'transfer')
    .with({ role: P.union('withdrew', 'bought'), income: true, direct: true }, () => 'income')
    .with({ role: 'withdrew', known: true, fromAccount: false }, () =>
      when(isMoney || (priced && !small && !direct), 'expense'),
    )
    .with({ role: 'withdrew' }, ({ verbLast }) =>
      when(!small && (isMoney || adjoins || closes || verbLast), 'transfer'),
    )
    .with({ role: 'deposited', toAccount: true, income: false }, () => 'transfer')
    .with({ role: 'deposited', toSomeone: true }, () => 'expense')
    .with({ role: 'deposited' }, () => (known ? byCategory : 'income'))
    .with({ role: 'earned' }, () => when(adjoins || priced || closes, 'income'))
    .with({ role: 'spent' }, ({ forSomething }) =>
      when(adjoins || priced || closes || forSomething, 'expense'),
    )
    .with(
      { role: 'sent', toAccount: true },
      { role: 'moved', toAccount: true },
      { onlyAccounts: true, role: 'moved' },
      () => 'transfer',
    )
    .with({ role: 'sent' }, ({ onlyAccounts, forSomething }) =>
      when(
        isMoney || adjoins || closes || (forSomething && !small),
        onlyAccounts ? 'transfer' : 'expense',
      ),
    )
    .with({ role: 'moved' }, () =>
      when(
        known
          ? isMoney || adjoins || (priced && money.clause.has('bought'))
          : isMoney && direct && money.clause.has('bought'),
        'expense',
      ),
    )
    .with({ role: 'got', income: true }, () => 'income')
    .with({ role: 'got', goods: false, adjoins: true }, ({ received }) =>
      when(isMoney || received || (direct && closes), 'income'),
    )
    .with({ role: 'got' }, () =>
      when(priced && (isMoney || (!adjoins && (known || !closes || !small))), 'expense'),
    )
    .with({ role: 'purchased' }, ({ forSomething }) =>
      when(priced || (closes && !direct) || (adjoins && known && forSomething), 'expense'),
    )
    .with({ role: 'bought', onlyAccounts: true, fromAccount: true }, () => 'transfer')
    .with({ role: 'bought' }, ({ forSomething }) =>
      when(
        isMoney || (priced && (known || !small)) || (adjoins && known && forSomething),
        'expense',
      ),
    )
    .exhaustive();
}
