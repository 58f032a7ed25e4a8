import { seedCategoryId } from '../../money/categories';
import { type Currency, exponentOf } from '../../money/currency';
import { findAccounts } from '../accounts';
import { type Amount, amountText, currencyOf } from '../amounts';
import { type Clause, is, overlaps, type Span } from '../clause';
import type { MoneyEntry } from '../entries';
import { type AmountUnit, isRate, priceOf, timesPaid } from '../prices';
import type { Unit } from '../units';
import type { Role } from '../words/roles';
import { speaksOfSaving } from './goal';
import { accountsOf } from './money-accounts';
import { categoryOf } from './money-category';
import { kindOf, MONEY_VERBS, verbOf } from './money-kind';
import { termsOf } from './money-terms';
import { repeatIn, timingOf } from './money-timing';
import type { Inherited, Understood } from './reader';

const CUES: Role[] = ['went', 'light', 'each', 'means', 'due', ...MONEY_VERBS];

/** The words that shape nothing else. A time of day is not among them, or no two notes would be alike. */
export function noteOf(clause: Clause, price: Unit | null, used: Span[]): Unit[] {
  const verb = verbOf(clause);
  const words = clause.body.filter(
    (unit) =>
      unit.kind !== 'time' &&
      unit.kind !== 'partOfDay' &&
      !used.some((span) => overlaps(span, unit)) &&
      (clause.isThing(unit) ||
        (unit !== verb?.unit && (is(unit, 'deposited') || !is(unit, 'self', 'filler', ...CUES)))),
  );
  // The words on each side of the amount are trimmed apart, which drops the "for" of "for 20".
  const left = words.filter(({ end }) => end <= (price?.start ?? Infinity));
  const right = words.slice(left.length);
  return clause.trim([...clause.trim(left), ...right]);
}

/** The price times how many were bought, with any tip or tax, each of which is a share of the price. */
function totalOf(clause: Clause, price: AmountUnit, currency: Currency): Amount {
  const percent = clause.all('surcharge').reduce((sum, unit) => sum + unit.percent, 0);
  const times = timesPaid(clause, price);
  if (times === 1 && percent === 0) {
    return price.amount;
  }
  const scale = 10 ** exponentOf(currency);
  const units = Math.round(price.amount.value * times * scale);
  return {
    ...price.amount,
    value: Math.round((units * (100 + percent)) / 100) / scale,
    digits: null,
  };
}

/** The "is" and "due" of "rent is 1400 due every month". */
function isLink({ line }: Clause, unit: Unit, price: Unit): boolean {
  return (
    is(unit, 'due') || (unit.end === price.start && /^(is|es|son)$/.test(line.word(unit.start)))
  );
}

export function readMoney(clause: Clause, inherited: Inherited): Understood[] {
  const { context } = clause;
  const price = priceOf(clause);
  if (!price || (isRate(clause, price) && !repeatIn(clause))) {
    return [];
  }
  const accounts = findAccounts(clause);
  const verb = verbOf(clause);
  const { spans, ...timing } = timingOf(clause);
  const total = totalOf(clause, price, currencyOf(price.amount, context) ?? context.baseCurrency);
  const { spans: termSpans, ...terms } = termsOf(clause, price, total.value);
  const links = clause.all('repeat')[0]
    ? clause.units.filter((unit) => isLink(clause, unit, price))
    : [];
  const used = [price, ...links, ...accounts, ...spans, ...termSpans, ...clause.all('surcharge')];
  const note = noteOf(clause, price, used);
  const expense = categoryOf(clause, note, 'expense');
  const income = categoryOf(clause, note, 'income');
  const isPurchase =
    terms.instalments ??
    terms.sharing?.paidBy ??
    clause.all('sharing').find(({ people }) => people?.[0]);
  const known = Boolean(
    isPurchase ??
    expense ??
    clause.categories.find(({ vague }) => !vague) ??
    (income && !clause.categories[0]),
  );
  const isPlanned = timing.repeat !== null || timing.isAwaited;
  // What kind it is shows in the other words, as if it had happened once.
  const aside = [...(isPlanned ? spans : []), ...links, ...termSpans];
  const rest = aside[0]
    ? clause.only(clause.units.filter((unit) => !aside.some((span) => overlaps(span, unit))))
    : clause;
  // "Went halves with Jo on a 50 gift": to divide it is to have bought it.
  const isDivided =
    (isPurchase && !verb && (note.length === 0 || clause.body[0]?.kind === 'sharing')) ||
    (terms.instalments &&
      (verb ? verb.role === 'purchased' : expense && is(clause.previous(price), 'from')));
  const said = isDivided ? 'expense' : kindOf({ clause: rest, price, accounts, known, inherited });
  // A bank's "minimum 35 due on the 25th" names nothing that was bought.
  const isReminder = timing.isAwaited && !verb && !known;
  if (!said || isReminder || (said === 'expense' && speaksOfSaving(clause))) {
    return [];
  }
  const isOwnIncome = !verb && said === 'expense' && !expense && income && !clause.categories[0];
  // A refund goes back to its category; without one it is plain income.
  const kind = isOwnIncome || (said === 'refund' && (!expense || income)) ? 'income' : said;
  const category = kind === 'income' ? income : expense;
  const isPayday =
    /^((i )?(got|get|was|been) paid|cobr|me pagaron)/i.test(
      clause.textOf(verb ? [verb.unit] : []),
    ) && !note[0];
  const fallback = kind === 'income' ? (isPayday ? 'salary' : 'other-income') : 'other';
  const ends = accountsOf(clause, kind === 'transfer');
  const held = accounts[0] && context.accounts.find(({ id }) => id === ends.accountId)?.currency;
  const currency = currencyOf(price.amount, {
    ...context,
    baseCurrency: held ?? context.baseCurrency,
  });
  const entry: MoneyEntry = {
    kind,
    amount: amountText(totalOf(clause, price, currency ?? context.baseCurrency), context),
    currency,
    currencyChoices: currency ? [] : (price.amount.currency?.codes ?? []),
    categoryId: kind === 'transfer' ? null : (category?.id ?? seedCategoryId(fallback)),
    ...ends,
    ...timing,
    ...(kind === 'expense' ? terms : { tags: terms.tags }),
    note: clause.textOf(note),
  };
  // Only an expense is divided, so beside any other kind those words are left out.
  const unused = kind === 'expense' ? [] : [...clause.all('sharing'), ...clause.all('instalments')];
  const marked = [
    ...used.filter((span) => !unused.some((unit) => unit === span)),
    ...clause.units.filter((unit) => is(unit, 'means')),
    ...(category?.span ? [category.span] : []),
  ];
  return [
    {
      entry,
      marked,
      kept: [...note, ...(verb ? [verb.unit] : [])],
      cues: CUES,
      complete: verb !== null,
    },
  ];
}
