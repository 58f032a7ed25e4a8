import { match } from 'ts-pattern';

import { SEED_CATEGORIES } from '../money/categories';
import { type AccountMention, paidCard } from './accounts';
import { type Clause, is, overlaps } from './clause';
import type { MoneyEntry } from './entries';
import { type AmountUnit, isPlainlyMoney, isScore, pricesIn } from './prices';
import type { Unit } from './units';
import type { Role } from './words/roles';

/** Where a clause has several, the earlier one here decides. */
// prettier-ignore
export const MONEY_VERBS = [
  'refund', 'paidMe', 'withdrew', 'deposited', 'earned', 'cost', 'spent', 'moved', 'bought', 'got', 'was',
] as const satisfies Role[];
export type MoneyVerb = (typeof MONEY_VERBS)[number];

export interface MoneyClause {
  clause: Clause;
  price: AmountUnit;
  accounts: AccountMention[];
  /** The words name something that is bought or earned, by the vocabulary or the user's history. */
  known: boolean;
  /** The kind of the entry before, which a clause without a verb continues. */
  inherited: MoneyEntry['kind'] | null;
}

const MAX_WORDS_AROUND_PRICE = 9;
const MAX_WORDS_BEFORE_PRICE = 7;
const MAX_EVERYDAY_PRICE = 100_000;

/** "I paid" and "went out and paid" are the speaker's; "the city paid" is not. */
function isSpeakers(clause: Clause, verb: Unit): boolean {
  const before = clause.previous(verb);
  const opens = verb === clause.body[0] || is(clause.body[0], 'went', ...MONEY_VERBS);
  const isFirstPerson = clause.line.language === 'es' && /(é|í|mos)$/.test(clause.textOf([verb]));
  const follows =
    before && (is(before, 'self') || before.kind === 'amount' || clause.isThing(before));
  return opens || isFirstPerson || Boolean(follows) || is(clause.units[0], 'self');
}

export function verbOf(clause: Clause): { role: MoneyVerb; unit: Unit } | null {
  for (const role of MONEY_VERBS) {
    const unit = clause.body.find((candidate) => is(candidate, role));
    if (unit) {
      return { role, unit };
    }
  }
  return null;
}

function namesIncome(clause: Clause): boolean {
  const [first] = clause.categories.filter(({ vague }) => !vague);
  return first !== undefined && SEED_CATEGORIES[first.key].kind === 'income';
}

/** A Spanish past tense about someone or something else: "subió", "cayeron". */
function isThirdPerson(clause: Clause, unit: Unit): boolean {
  return /..(ó|aron|ieron)$/.test(clause.textOf([unit]));
}

/** A line with no verb: "coffee 3.50", "$40 for the neighbour's kid". */
function isShorthand({ clause, price, accounts, known, inherited }: MoneyClause): boolean {
  const words = clause.content.filter((unit) => !accounts.some((named) => overlaps(named, unit)));
  const strange = words.filter((unit) => !clause.isThing(unit));
  const [head] = clause.body;
  const before = clause.previous(price);
  const isOrder = is(head, 'commands', 'chore') && !clause.isThing(head);
  const isArticled =
    is(head, 'commands') && is(clause.body[1], 'small') && clause.body[2] !== price;
  const describes = strange.some(
    (unit) => is(unit, 'states', 'device', 'did', 'other') || isThirdPerson(clause, unit),
  );
  if (isOrder || (isArticled && !isPlainlyMoney(price)) || describes || words.length === 0) {
    return false;
  }
  const leads = head === price && is(clause.next(price), 'on');
  if (isPlainlyMoney(price)) {
    const isPriceTag = head === price || (before !== undefined && !is(before, 'small'));
    const allowed = price.amount.currency ? 3 : 2;
    // A long run of words before the amount is a sentence about a price, not a note of one.
    const isSentence =
      clause.body.indexOf(price) > MAX_WORDS_BEFORE_PRICE || clause.all('amount').length > 2;
    const isBrief = known
      ? strange.length <= 4
      : isPriceTag && strange.length <= allowed + Number(leads);
    return isBrief && !isSentence && words.length <= MAX_WORDS_BEFORE_PRICE;
  }
  // "A table for 2" and "la luz a 50" are not prices.
  const isListed = inherited !== null && is(before, 'price');
  const isSetting =
    !isListed &&
    is(before, 'small') &&
    (!is(before, 'price') || price.amount.value <= 6 || is(before, 'to'));
  const isLoose = pricesIn(clause).length > 1;
  const continues = isListed || (leads && (inherited !== null || clause.has('log')));
  return !isSetting && !isLoose && ((known && strange.length <= 2 + Number(leads)) || continues);
}

function withoutVerb(money: MoneyClause): MoneyEntry['kind'] | null {
  const { clause, price, accounts, inherited } = money;
  const sides = accounts.map(({ side }) => side);
  const isOnlyAccounts = clause.content.every((unit) =>
    accounts.some((named) => overlaps(named, unit)),
  );
  if (sides.includes('to') && isOnlyAccounts && (sides.length > 1 || clause.body[0] === price)) {
    return 'transfer';
  }
  const isSigned = clause.line.word(price.start - 1) === '+' && price.start === 1;
  if (!isShorthand({ ...money, known: money.known || isSigned })) {
    return null;
  }
  const continuesIncome = inherited === 'income' && clause.body[0] === price;
  return isSigned || namesIncome(clause) || continuesIncome ? 'income' : 'expense';
}

export function kindOf(money: MoneyClause): MoneyEntry['kind'] | null {
  const { clause, price, accounts, known } = money;
  const verb = verbOf(clause);
  if (isScore(clause, price)) {
    return null;
  }
  if (!verb) {
    return withoutVerb(money);
  }
  const before = clause.previous(price);
  const next = clause.next(price);
  const adjoins =
    before === verb.unit || (is(before, 'small') && clause.previous(before as Unit) === verb.unit);
  const isMoney = isPlainlyMoney(price);
  const isPriced = isMoney || is(before, 'price', 'cost', 'was') || (known && !is(before, 'small'));
  const isShort = clause.content.length <= MAX_WORDS_AROUND_PRICE;
  const isToAccount = accounts.some(({ side }) => side === 'to');
  const isBetween = isToAccount && accounts.some(({ side }) => side === 'from');
  const isMine = isSpeakers(clause, verb.unit);
  const isIncome = namesIncome(clause);
  const isBare = adjoins && (!next || next.kind !== 'words' || is(next, 'from', 'filler'));
  return match(verb.role)
    .returnType<MoneyEntry['kind'] | null>()
    .with('refund', () => (isShort && (isPriced || adjoins || !next) ? 'refund' : null))
    .with('paidMe', () => {
      const isPayment = isMoney || isIncome || adjoins || is(before, 'self', 'small') === false;
      const isBill =
        known &&
        !isIncome &&
        /^(me lleg|lleg|arrived|came)/.test(clause.textOf([verb.unit]).toLowerCase());
      return isShort && isPayment && !isBill ? 'income' : null;
    })
    .with('cost', 'was', (role) => {
      const isSmall = clause.content.length <= 4 && price.amount.value < MAX_EVERYDAY_PRICE;
      const isOwn = clause.has('self') || /\b(me|us|nos)\b/i.test(clause.textOf([verb.unit]));
      const isPurchase =
        known || (isSmall && (isMoney || role === 'cost')) || (role === 'cost' && isOwn);
      if (before !== verb.unit || !isPurchase || !isShort) {
        return null;
      }
      return isIncome ? 'income' : 'expense';
    })
    .when(
      () => !isMine,
      () => null,
    )
    .when(
      () => isBetween || paidCard(clause, accounts),
      () => 'transfer',
    )
    .with('withdrew', () => {
      if (known && accounts.length === 0 && !is(next, 'price')) {
        return isMoney || is(before, 'price') ? 'expense' : null;
      }
      const isGrade = !isMoney && price.amount.value <= 10;
      return !isGrade && (isMoney || adjoins || accounts[0] || !next) ? 'transfer' : null;
    })
    .with('deposited', () =>
      isToAccount && !isIncome ? 'transfer' : known && !isIncome ? 'expense' : 'income',
    )
    .with('earned', () =>
      adjoins || isPriced || (!next && !is(before, 'states', 'small')) ? 'income' : null,
    )
    .with('moved', () => {
      if (isToAccount || (accounts[0] && !known)) {
        return 'transfer';
      }
      const isToSomeone = adjoins && is(next, 'to') && !is(verb.unit, 'bought');
      const isSent = /^(sen|wir|transf|mand|envi|gir|bizum|hice|he hecho|abon|pas)/i.test(
        clause.textOf([verb.unit]),
      );
      return (known && (isMoney || adjoins)) || (isSent && (isMoney || isToSomeone || !next))
        ? 'expense'
        : null;
    })
    .with('spent', () =>
      adjoins || isPriced || !is(before, 'small') || is(before, 'on') ? 'expense' : null,
    )
    .with('got', () => {
      const isGift =
        adjoins && (isMoney || isBare || /^(for|in|back|as)$/.test(clause.line.word(price.end)));
      const isGoods = known && /^(of|worth)$/.test(clause.line.word(price.end));
      if (isIncome || (isGift && !isGoods)) {
        return 'income';
      }
      return isPriced && (known || is(before, 'price')) && (isMoney || !adjoins) ? 'expense' : null;
    })
    .with('bought', () => {
      const isWorth = adjoins && known && is(next, 'on');
      const isTail =
        !next && !is(before, 'small') && /^(b|compr|purch)/i.test(clause.textOf([verb.unit]));
      const isParty =
        !isMoney && price.amount.value <= 6 && /^(book|reserv)/i.test(clause.textOf([verb.unit]));
      return (isPriced || isWorth || isTail) && !isParty ? 'expense' : null;
    })
    .exhaustive();
}
