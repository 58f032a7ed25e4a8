import type { Minor } from '../money/amount';
import { CATEGORY_KINDS } from '../money/categories';
import { type KnownPayee, payeeKey } from '../money/filing/payees';
import { type FilingRule, ruleFinder, ruleWords, verdictOf } from '../money/filing/rules';
import type { FiledNote } from '../money/notes';
import { categoryKindOf, directionOf } from '../money/transactions';
import { fold } from '../text';
import type { MoneyEntry, Named } from './entries';
import { payeeIn, payeeSaid } from './payees';

/** What the user's payees and rules have to say about an entry. */
export interface FilingHabits {
  payees: KnownPayee[];
  rules: FilingRule[];
  categories: Named[];
}

const indexes = new WeakMap<KnownPayee[], Map<string, KnownPayee>>();

/** A line's note comes without the article that its first word had. */
function namesOf({ name }: KnownPayee): string[] {
  return [...new Set([name, name.replace(/^(the|el|la|los|las) /i, '')])];
}

/** Kept with the list, since every key that is typed asks again. */
function byKey(payees: KnownPayee[]): Map<string, KnownPayee> {
  let index = indexes.get(payees);
  if (!index) {
    const short = payees.flatMap((one) =>
      namesOf(one).map((name) => [payeeKey(name), one] as const),
    );
    index = new Map([...short, ...payees.map((one) => [payeeKey(one.name), one] as const)]);
    indexes.set(payees, index);
  }
  return index;
}

/** Payees as if their names had been notes, by which the reader of a line knows them for money. */
export function notesOfPayees(payees: KnownPayee[]): FiledNote[] {
  return payees.flatMap((payee) =>
    CATEGORY_KINDS.flatMap((type) => {
      const categoryId = payee.usual[type];
      return categoryId
        ? namesOf(payee).map((name) => ({ folded: fold(name), type, categoryId }))
        : [];
    }),
  );
}

export function payeeNamed(payees: KnownPayee[], name?: string | null): KnownPayee | undefined {
  return name ? byKey(payees).get(payeeKey(name)) : undefined;
}

export interface NotedPayee {
  name: string;
  /** Undefined for a new one. */
  known: KnownPayee | undefined;
  /** The note says nothing else, such as what was bought. */
  isAlone: boolean;
}

export function payeeInNote(payees: KnownPayee[], note: string): NotedPayee | null {
  const said = payeeSaid(note, (key) => byKey(payees).has(key));
  const known = payeeNamed(payees, said?.name);
  return said && { ...said, known, name: known?.name ?? said.name };
}

/**
 * The entry with its payee, that payee's usual category and whatever rules set. A category that the
 * line names stays, and so does each field in `corrected`. `size` is the amount, once it can be read.
 */
export function tidied(
  entry: MoneyEntry,
  size: Minor | null,
  corrected: string[],
  { payees, rules, categories }: FilingHabits,
): MoneyEntry {
  const { kind, note, currency, message } = entry;
  if (kind === 'transfer' || entry.person) {
    return entry;
  }
  const isOpen = (field: keyof MoneyEntry): boolean => !corrected.includes(field);
  const isUnnamed = !entry.payee && isOpen('payee');
  const noted = isUnnamed && !message ? payeeInNote(payees, note) : null;
  const payeeName = entry.payee ?? noted?.name ?? (isUnnamed && message ? payeeIn(note) : null);
  const accountId = entry.accountId ?? entry.guess?.accountId ?? null;
  const isOut = directionOf(kind) < 0;
  const telling = size && currency && { amount: size, currency, note, payeeName, accountId, isOut };
  const verdict = telling ? verdictOf(ruleFinder(rules)(telling), telling) : null;

  const payee = (isOpen('payee') && verdict?.payee?.name) || payeeName || undefined;
  const ruled = isOpen('tags') ? (verdict?.tags.map(({ name }) => name) ?? []) : [];
  const named = {
    ...entry,
    ...(payee && { payee }),
    ...(ruled.length > 0 && { tags: [...new Set([...(entry.tags ?? []), ...ruled])] }),
  };

  const own = ruleWords(categories.find(({ id }) => id === entry.categoryId)?.name ?? null);
  const words = ruleWords(note).filter((word) => !ruleWords(payeeName).includes(word));
  if (!isOpen('categoryId') || (own.length > 0 && own.every((word) => words.includes(word)))) {
    return named;
  }
  const isPlain = kind === 'expense' && !entry.sharing && !entry.instalments;
  if (verdict?.transfer && isPlain && isOpen('kind')) {
    const toAccountId = entry.toAccountId ?? verdict.transfer.id;
    return {
      ...named,
      kind: 'transfer',
      toAccountId,
      categoryId: null,
      payee: undefined,
      message: message && { ...message, end: 'out' },
    };
  }
  const categoryKind = categoryKindOf(kind) ?? 'expense';
  if (verdict?.category?.kind === categoryKind) {
    return { ...named, categoryId: verdict.category.id };
  }
  // What was bought says more than where: a coffee at the supermarket is no groceries.
  const isVague = !entry.categoryId || (noted?.isAlone ?? true);
  const usual = isVague ? payeeNamed(payees, payee)?.usual[categoryKind] : undefined;
  return { ...named, categoryId: usual ?? entry.categoryId };
}
