import {
  CATEGORY_KEYS,
  type CategoryKind,
  SEED_CATEGORIES,
  seedCategoryId,
} from '../money/categories';
import {
  type AccountClue,
  type AccountMention,
  clueOfSort,
  findAccounts,
  impliedAccount,
  isAll,
  isSameAccount,
  paidCard,
} from './accounts';
import { amountText, currencyOf } from './amounts';
import { bestCategory, findMisspelled } from './categories';
import { type Clause, is, overlaps, type Span, type Understood } from './clause';
import type { MoneyEntry } from './entries';
import { kindOf, MONEY_VERBS, verbOf } from './money-kind';
import { matchNames } from './names';
import { priceOf, timesPaid } from './prices';
import type { Unit } from './units';

const SEED_IDS = new Set(CATEGORY_KEYS.map(seedCategoryId));

interface Choice {
  id: string;
  span: Span | null;
}

/** The user's own habit first, then the vocabulary, then a slip of the thumb. */
function categoryOf(clause: Clause, note: Unit[], kind: CategoryKind): Choice | null {
  const { context, line } = clause;
  const words = clause.content.filter((unit) => note.includes(unit));
  const own = context.categories.filter((category) => category.kind === kind);
  const chosenFor = (units: Unit[]): Choice | null => {
    const id = context.recall(clause.textOf(units), kind);
    return id ? { id, span: { start: units[0]?.start ?? 0, end: units.at(-1)?.end ?? 0 } } : null;
  };
  const known = bestCategory(clause.categories, kind, line.language);
  const singles = words.filter((unit) => !known || overlaps(known, unit)).map((unit) => [unit]);
  const chosen = [note, ...singles].map(chosenFor).find(Boolean);
  // The vocabulary knows more than a seeded name does: "la compra" is not "Compras".
  const isOpen = (id: string): boolean => !known || known.vague || !SEED_IDS.has(id);
  const named = matchNames(
    context.categories,
    words.map(({ start }) => line.word(start)),
  ).find(
    ({ record, said }) =>
      said.every(Boolean) && isOpen(record.id) && own.some(({ id }) => id === record.id),
  );
  if (chosen || named) {
    return (
      chosen || { id: named?.record.id ?? '', span: words[named?.used.indexOf(true) ?? 0] ?? null }
    );
  }
  const slips = known && !known.vague ? [] : words.filter(({ roles }) => roles.length === 0);
  for (const unit of slips.filter((word) => !clause.isThing(word)).slice(0, 3)) {
    const key = findMisspelled(line.word(unit.start));
    if (key && SEED_CATEGORIES[key].kind === kind) {
      return { id: seedCategoryId(key), span: unit };
    }
  }
  return known && { id: seedCategoryId(known.key), span: known };
}

/** "Bought tickets for Saturday" names the day of the show, not of the payment. */
function isBookedFor(clause: Clause): boolean {
  const [date] = clause.all('date');
  const isLed = date !== undefined && /^(for|para)$/.test(clause.line.word(date.start));
  return isLed && date.when.future > clause.context.today;
}

/** Where the money left and where it arrived, with the usual end for one that is not said. */
function transferEnds(clause: Clause, accounts: AccountMention[]): (AccountClue | undefined)[] {
  const role = verbOf(clause)?.role;
  const isTakenOut = role === 'bought' && accounts.every(({ side }) => side === 'from');
  const on = (side: string | null): AccountClue | undefined =>
    accounts.filter((named) => named.side === side).at(-1);
  const cash = clueOfSort(clause, 'cash');
  const bank = clueOfSort(clause, 'bank');
  if (role === 'withdrew' || isTakenOut) {
    const source = on('from') ?? accounts.find((named) => !isAll(clause, named, 'cash')) ?? bank;
    const target = on('to') ?? cash;
    return [source, isSameAccount(source, target) ? cash : target];
  }
  const card = paidCard(clause, accounts);
  if (card) {
    return [accounts.find((named) => named !== card) ?? bank, card];
  }
  // In "en efectivo en el banco" only the last is where it went.
  const to = on('to') ?? on(null);
  const other = accounts.find((named) => !to || !isSameAccount(named, to));
  const usual = role === 'deposited' && to && isAll(clause, to, 'bank') ? cash : bank;
  return [on('from') ?? other ?? usual, to];
}

function accountsOf(
  clause: Clause,
  isTransfer: boolean,
): Pick<MoneyEntry, 'accountId' | 'accountChoices' | 'accountSort' | 'toAccountId'> {
  const named = findAccounts(clause);
  const [from, to] = isTransfer
    ? transferEnds(clause, named)
    : [named.find(({ isLed }) => isLed) ?? named.at(-1) ?? impliedAccount(clause)];
  const toAccountId = to?.ids.length === 1 ? (to.ids[0] ?? null) : null;
  const ids = from?.ids.filter((id) => id !== toAccountId) ?? [];
  return {
    accountId: ids.length === 1 ? (ids[0] ?? null) : null,
    accountChoices: ids.length > 1 ? ids : [],
    accountSort: from?.sort ?? null,
    toAccountId,
  };
}

export function readMoney(clause: Clause, inherited: MoneyEntry['kind'] | null): Understood | null {
  const { context } = clause;
  const price = priceOf(clause);
  if (!price) {
    return null;
  }
  const accounts = findAccounts(clause);
  const verb = verbOf(clause);
  const words = clause.body.filter(
    (unit) =>
      unit !== price &&
      (unit.kind === 'amount' || unit.kind === 'words') &&
      !accounts.some((named) => overlaps(named, unit)) &&
      (clause.isThing(unit) ||
        (is(unit, 'deposited') && unit !== verb?.unit) ||
        !is(unit, 'went', 'light', 'each', 'means', 'self', 'filler', ...MONEY_VERBS)),
  );
  // The words on each side of the amount are trimmed apart, which drops the "for" of "for 20".
  const sides = [
    words.filter(({ end }) => end <= price.start),
    words.filter(({ start }) => start >= price.end),
  ];
  const [left = [], right = []] = sides;
  const note = clause.trim([...clause.trim(left), ...right]);
  const expense = categoryOf(clause, note, 'expense');
  const income = categoryOf(clause, note, 'income');
  const known = Boolean(
    expense ?? clause.categories.find(({ vague }) => !vague) ?? (income && !clause.categories[0]),
  );
  const said = kindOf({ clause, price, accounts, known, inherited });
  if (!said) {
    return null;
  }
  const isOwnIncome = !verb && said === 'expense' && !expense && income && !clause.categories[0];
  // A refund goes back to its category; without one it is plain income.
  const kind = isOwnIncome || (said === 'refund' && (!expense || income)) ? 'income' : said;
  const category = kind === 'income' ? income : expense;
  const isPayday =
    /^((got|was|been) paid|cobr|me pagaron)/i.test(clause.textOf(verb ? [verb.unit] : [])) &&
    !note[0];
  const fallback = kind === 'income' ? (isPayday ? 'salary' : 'other-income') : 'other';
  const isTransfer = kind === 'transfer';
  const ends = accountsOf(clause, isTransfer);
  const times = timesPaid(clause, price);
  const amount =
    times === 1
      ? price.amount
      : { ...price.amount, value: price.amount.value * times, digits: null };
  const held = accounts[0] && context.accounts.find(({ id }) => id === ends.accountId)?.currency;
  const currency = currencyOf(amount, { ...context, baseCurrency: held ?? context.baseCurrency });
  const entry: MoneyEntry = {
    kind,
    amount: amountText(amount, context),
    currency,
    currencyChoices: currency ? [] : (amount.currency?.codes ?? []),
    categoryId: isTransfer ? null : (category?.id ?? seedCategoryId(fallback)),
    ...ends,
    day: verb && isBookedFor(clause) ? context.today : clause.day,
    note: clause.textOf(note),
  };
  const marked = [
    price,
    ...accounts,
    ...clause.units.filter((unit) => is(unit, 'means')),
    ...clause.all('date'),
    ...(category?.span ? [category.span] : []),
  ];
  return { entry, marked, complete: verb !== null };
}
