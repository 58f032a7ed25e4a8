import { seedCategoryId } from '../../money/categories';
import { exponentOf } from '../../money/currency';
import { findAccounts } from '../accounts';
import { type Amount, amountText, currencyOf } from '../amounts';
import { type Clause, is, overlaps, type Span } from '../clause';
import type { KnownPerson, MoneyEntry } from '../entries';
import { readName } from '../people';
import { Phrases, phrasesOf } from '../phrases';
import { priceOf } from '../prices';
import { LENDING_WORDS, type LendingWords } from '../words/lending';
import { accountsOf } from './money-accounts';
import { categoryOf } from './money-category';
import { tagsIn } from './project';
import type { Understood } from './reader';

type Deed = keyof LendingWords;

const DEEDS = new Phrases<Deed>();
const OWN_WORDS = new Set<string>();
for (const [deed, list] of LENDING_WORDS.flatMap((words) => Object.entries(words))) {
  for (const words of phrasesOf(list)) {
    DEEDS.add(words, deed as Deed);
    words.forEach((word) => OWN_WORDS.add(word));
  }
}

/** A word of the clause, or `who` or `sum` in the place of a name or the amount. */
interface Symbol extends Span {
  word: string;
  name?: string;
}

function symbolsOf(clause: Clause, aside: Span[]): Symbol[] {
  const { line, units } = clause;
  const price = priceOf(clause) ?? clause.all('amount').find(({ amount }) => !amount.measure);
  const symbols: Symbol[] = [];
  for (let start = units[0]?.start ?? 0; start < (units.at(-1)?.end ?? 0);) {
    const word = line.word(start);
    const isOwnWord = OWN_WORDS.has(word) && !/^(my|mi)$/.test(word);
    const name = isOwnWord || start === price?.start ? null : readName(line, start);
    const end = start === price?.start ? price.end : (name?.end ?? start + 1);
    const isOpening = symbols.length === 0 && /^(i|ive|have|yo|ya|and|y|then|luego)$/.test(word);
    if (!isOpening && !aside.some((span) => overlaps(span, { start, end: start + 1 }))) {
      const symbol = start === price?.start ? 'sum' : name ? 'who' : word;
      symbols.push({ word: symbol, name: name?.value, start, end });
    }
    start = end;
  }
  return symbols;
}

/** Null where the words are about spending or income after all, as nothing is owed. */
function kindOf(deed: Deed, owed: number, opensWithName: boolean): 'expense' | 'income' | null {
  const isIn = owed === 0 ? opensWithName : owed > 0;
  const kinds = {
    out: 'expense',
    owing: 'expense',
    in: 'income',
    outIfOwing: owed < 0 ? 'expense' : null,
    inIfOwed: owed > 0 ? 'income' : null,
    settled: isIn ? 'income' : 'expense',
  } as const;
  return kinds[deed];
}

function wholeDebt(person: KnownPerson | undefined): Amount | null {
  const [debt] = person?.balances ?? [];
  const value = debt && Math.abs(debt.amount) / 10 ** exponentOf(debt.currency);
  return value
    ? { value, digits: null, currency: { codes: [debt.currency] }, measure: null }
    : null;
}

/** "Lent Sam 50", "Ana me devolvió 20", "I owe Sam 12 for lunch", "settled up with Ana". */
export function readLending(clause: Clause): Understood[] {
  const { context, line, units } = clause;
  const mayLend = clause.all('amount').length > 0 || (context.people?.length ?? 0) > 0;
  if (!mayLend || !units.some((unit) => OWN_WORDS.has(line.word(unit.start)))) {
    return [];
  }
  const dates = clause.all('date').slice(0, 1);
  const tags = tagsIn(clause);
  const means = units.filter((unit) => is(unit, 'means'));
  const shaping = [...dates, ...findAccounts(clause), ...means, ...tags];
  const idle = units.filter(
    (unit) =>
      clause.isPunctuation(unit) || (is(unit, 'filler') && !OWN_WORDS.has(line.word(unit.start))),
  );
  const symbols = symbolsOf(clause, [...shaping, ...idle]);
  const [found] = DEEDS.at(
    symbols.map(({ word }) => word),
    0,
  );
  const said = symbols.slice(0, found?.end ?? 0);
  const rest = symbols.slice(said.length);
  const name = said.find((symbol) => symbol.name)?.name;
  const isExplained = !rest[0] || /^(for|from|para|por|de|del)$/.test(rest[0].word);
  if (!found || !name || !isExplained || clause.day > context.today) {
    return [];
  }
  const person = context.people?.find((known) => known.name === name);
  const sum = said.find(({ word }) => word === 'sum');
  const amount = sum
    ? clause.all('amount').find(({ start }) => start === sum.start)?.amount
    : wholeDebt(person);
  const kind = kindOf(found.value, person?.balances?.[0]?.amount ?? 0, said[0]?.word === 'who');
  // "Paid Sam 20 for the lesson" is spending, whatever is owed.
  if (!amount || !kind || (rest[0] && found.value.includes('If'))) {
    return [];
  }
  const kept = clause.trim(units.filter((unit) => rest.some((symbol) => overlaps(symbol, unit))));
  const isOwing = found.value === 'owing';
  const currency = currencyOf(amount, context);
  const entry: MoneyEntry = {
    kind,
    amount: amountText(amount, context),
    currency,
    currencyChoices: currency ? [] : (amount.currency?.codes ?? []),
    categoryId: isOwing
      ? (categoryOf(clause, kept, 'expense')?.id ?? seedCategoryId('other'))
      : null,
    ...accountsOf(clause, false),
    day: clause.day,
    repeat: null,
    isAwaited: false,
    note: clause.textOf(kept),
    ...(tags[0] && { tags: tags.map((tag) => tag.name) }),
    ...(isOwing ? { sharing: { people: [], ownShare: null, paidBy: name } } : { person: name }),
  };
  return [{ entry, marked: [...said, ...shaping], kept, cues: [], complete: true }];
}
