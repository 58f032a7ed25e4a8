import { type AccountMention, isAll, paidCard } from '../accounts';
import { readCurrency } from '../amounts';
import { type Clause, is, overlaps } from '../clause';
import type { MoneyEntry } from '../entries';
import { isPast } from '../names';
import {
  type AmountUnit,
  isHeadline,
  isLabel,
  isPlainlyMoney,
  isSum,
  namesIncome,
  pricesIn,
  timesPaid,
} from '../prices';
import type { Unit } from '../units';

export interface MoneyClause {
  clause: Clause;
  price: AmountUnit;
  accounts: AccountMention[];
  /** The words name something that is bought or earned, by the vocabulary or the user's history. */
  known: boolean;
  /** The kind of the entry before, which a clause without a verb continues. */
  inherited: MoneyEntry['kind'] | null;
}

/** More than this is a sentence about a price, not a note of one. */
const MAX_WORDS = 7;
const MAX_PARTY = 6;

/** Spanish verb endings for what others did, what used to be and what will be. */
const OTHER_TENSES = /..(ó|aron|ieron|[^p]aste|[^lh]iste|aban?|rán?|rían|ando|iendo)$/;

export function wordsBesideAccounts({ clause, accounts }: MoneyClause): Unit[] {
  return clause.content.filter((unit) => !accounts.some((named) => overlaps(named, unit)));
}

/** "2 pounds in grams", "5 pounds of potatoes" and "a 3 pound roast", where money is not in pounds. */
function isWeighed(clause: Clause, price: AmountUnit): boolean {
  const { line, context } = clause;
  const name = line.word(price.end - 1);
  const isConverted = clause.content.some(
    (unit) => unit.start > price.end && is(unit, 'measure') && line.word(unit.start - 1) === 'in',
  );
  const isOfGoods =
    line.word(price.end) === 'of' || (name === 'pound' && clause.isThing(clause.next(price)));
  return isConverted || (/^pounds?$/.test(name) && context.baseCurrency !== 'GBP' && isOfGoods);
}

function isOrderOrRemark({ clause, price, known }: MoneyClause, strange: Unit[]): boolean {
  const [head, second, third] = clause.body;
  // "Book 12" is a purchase, and "book a table for 12" an order.
  const takesObject = is(second, 'small') && third !== price && !isPlainlyMoney(price);
  const isOrder =
    is(head, 'commands', 'chore') &&
    (!clause.isThing(head) || (takesObject && is(head, 'commands')));
  const isCurrency = (unit: Unit): boolean =>
    readCurrency(clause.line, unit.start) !== null && is(clause.previous(unit), 'to');
  const isOtherTense = (unit: Unit): boolean => OTHER_TENSES.test(clause.textOf([unit]));
  // "Did the big shop, 112" is a purchase, where "did yoga 30" is none.
  const isErrand =
    known &&
    is(head, 'light') &&
    (isSum(clause, price) ||
      namesIncome(clause) ||
      (!clause.has('sport') && clause.next(price)?.kind !== 'words'));
  const before = clause.body[clause.body.indexOf(price) - 1];
  // "An oil change runs about 40" and "water boils at 100" have a verb after all.
  const isPresentTense = (unit: Unit): boolean =>
    unit !== head &&
    clause.next(unit) === before &&
    /s (about|around|at)$/.test(clause.line.slice(unit.start, price.start));
  return (
    isOrder ||
    (is(before, 'states') &&
      before !== head &&
      !clause.categories.some((match) => !match.vague && match.end === before?.end)) ||
    (is(before, 'went') && !isSum(clause, price)) ||
    // "Shoes from 30" is an offer.
    /^(from|desde)$/.test(clause.line.word(price.start - 1)) ||
    isLabel(clause, price) ||
    isWeighed(clause, price) ||
    // "Tip on 45 at 20 percent" is a sum to work out.
    (clause.all('amount').some(({ amount }) => amount.measure === 'percent') &&
      !clause.has('included')) ||
    strange.some(
      (unit) =>
        is(unit, 'states', 'device', 'other') ||
        (is(unit, 'balance') && unit.end > unit.start + 1) ||
        (is(unit, 'did') && !isErrand) ||
        isOtherTense(unit) ||
        isPresentTense(unit) ||
        isCurrency(unit),
    )
  );
}

/** A line with no verb: "coffee 3.50", "$40 for the neighbour's kid". */
function isShorthand(money: MoneyClause): boolean {
  const { clause, price, known, inherited } = money;
  const words = wordsBesideAccounts(money);
  const strange = words.filter((unit) => !clause.isThing(unit));
  const isSentence = words.length > MAX_WORDS || clause.body.indexOf(price) > MAX_WORDS;
  if (is(clause.body[0], 'tally')) {
    return known && clause.previous(price) === clause.body[0] && is(clause.next(price), 'on');
  }
  if (
    words.length === 0 ||
    clause.day > clause.context.today ||
    isSentence ||
    (strange.length > 0 && isHeadline(clause, price)) ||
    isOrderOrRemark(money, strange)
  ) {
    return false;
  }
  const opens = clause.body[0] === price;
  const before = clause.previous(price);
  const leads = opens && is(clause.next(price), 'on');
  const isAlone = pricesIn(clause).length === 1;
  if (isSum(clause, price)) {
    const isWrittenAsMoney =
      !isPlainlyMoney(price) ||
      price.amount.currency !== null ||
      /[.,]\d\d$/.test(price.amount.digits ?? '.00');
    const isPriceTag = isWrittenAsMoney && isAlone && (opens || !is(before, 'small'));
    const allowed = (price.amount.currency ? 3 : 2) + Number(leads);
    return known ? strange.length <= 4 : isPriceTag && strange.length <= allowed;
  }
  if ((inherited && is(before, 'price')) || (leads && (inherited || clause.has('log')))) {
    return isAlone;
  }
  // "A table for 2" and "la luz a 50" are not prices.
  const isPriceWord =
    namesIncome(clause) ||
    timesPaid(clause, price) > 1 ||
    is(clause.next(price), 'each') ||
    (is(before, 'price') && !is(before, 'to') && price.amount.value > MAX_PARTY);
  const isSetting =
    is(before, 'small') &&
    !(is(before, 'particle') && isPast(clause, clause.body[0])) &&
    !isPriceWord;
  // One plain word and a number is how people note a purchase, whatever the word.
  const isYear = /^(19|20)\d[1-9]$/.test(price.amount.digits ?? '');
  const isNoted =
    clause.body.filter(({ kind }) => kind !== 'surcharge').length === 2 &&
    !opens &&
    !isYear &&
    words[0]?.roles.length === 0 &&
    !/...ed$/.test(clause.textOf(words));
  return !isSetting && isAlone && (known ? strange.length <= 2 + Number(leads) : isNoted);
}

export function kindWithoutVerb(money: MoneyClause): MoneyEntry['kind'] | null {
  const { clause, price, accounts, inherited, known } = money;
  const opens = clause.body[0] === price;
  const words = wordsBesideAccounts(money);
  const isToAccount = accounts.some(({ side }) => side === 'to');
  // "I have 200 in savings" is a balance.
  if (opens && is(clause.previous(price), 'self')) {
    return null;
  }
  // Between accounts any verb will do: "popped 150 into savings".
  const [head] = clause.body;
  const isMoving =
    words.length === 1 &&
    words[0] === head &&
    !known &&
    !is(head, 'states', 'device', 'other') &&
    (accounts.length > 1 ||
      (!accounts.some((named) => isAll(clause, named, 'cash')) &&
        is(clause.next(price), 'small') &&
        isPast(clause, head)));
  const isBare = words.length === 0 && (accounts.length > 1 || opens);
  if ((isToAccount && (isBare || isMoving)) || paidCard(clause, accounts)) {
    return 'transfer';
  }
  const isSigned = price.start === 1 && clause.line.word(0) === '+';
  // "De" also says what was bought, so it needs someone who pays: "1500 de un cliente".
  const isFrom =
    clause.line.word(price.end) === 'from' ||
    (is(clause.next(price), 'from') && is(words[0], 'payer'));
  const isFromSomeone = opens && !known && isFrom && words.length === 1;
  if (isSigned || isFromSomeone) {
    return 'income';
  }
  if (!isShorthand(money)) {
    return null;
  }
  return namesIncome(clause) || (inherited === 'income' && opens) ? 'income' : 'expense';
}
