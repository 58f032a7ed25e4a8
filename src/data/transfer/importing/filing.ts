import { knownNotes } from '@/data/areas/money/ledger/recent';
import { listCategories } from '@/data/areas/money/lists';
import type { Reader } from '@/data/engine/store/reader';
import { cached } from '@/domain/cached';
import { guessCategory } from '@/domain/capture/categories';
import type { MoneyRow } from '@/domain/importing/reading';
import { CATEGORY_KINDS, type CategoryKind } from '@/domain/money/categories';
import type { KnownPayee } from '@/domain/money/filing/payees';
import { SEED_NAMES } from '@/domain/money/names';
import { recallCategories } from '@/domain/money/notes';
import { fold } from '@/domain/text';
import { MAX_NAME_LENGTH } from '@/domain/validation';

import type { MoneyReading } from './targets';

export interface Filed {
  id: string;
  name: string;
  kind: CategoryKind;
}

export interface Filing {
  /** Categories of the file that the user lacks. Their ids are stand-ins until they are made. */
  missing: Filed[];
  /** Those past the number that one file may add. */
  leftOut: string[];
  /** The file's categories are the user's own choices, and no bank's hints. */
  isOwn: boolean;
  categoryOf: (
    note: string,
    label: string | undefined,
    isOut: boolean,
    usual?: KnownPayee['usual'],
  ) => Filed | undefined;
  /** For a part of a split, which needs some category. */
  fallback: (kind: CategoryKind) => Filed | undefined;
}

interface OwnCategories extends Pick<Filing, 'missing' | 'leftOut'> {
  chosen: (label: string, isOut: boolean) => Filed | undefined;
}

type Finder = (label: string, kind: CategoryKind) => Filed | undefined;

const MAX_NEW_CATEGORIES = 300;
const REFUND = /refund|reembolso|devoluci|erstattung/i;
/** Repayments at most make up for what was spent, so far more coming in than going out is income. */
const INCOME_RATIO = 2;

const keyOf = (label: string, kind: CategoryKind): string =>
  `${kind} ${fold(label.slice(0, MAX_NAME_LENGTH).trim())}`;

/** By the category's name in the file, how much came in and went out. */
function flowsOf(rows: MoneyRow[]): Map<string, { came: number; went: number }> {
  const flows = new Map<string, { came: number; went: number }>();
  for (const row of rows.filter(
    ({ transferWith, isAdjustment }) => !transferWith && !isAdjustment,
  )) {
    for (const { category, amount } of row.parts ?? [row]) {
      if (category) {
        const flow = flows.get(category) ?? { came: 0, went: 0 };
        flow[amount.startsWith('-') ? 'went' : 'came'] += Math.abs(Number(amount));
        flows.set(category, flow);
      }
    }
  }
  return flows;
}

/** A seeded category answers to its name in any language, unless another category has that name. */
function byNameOf(categories: Awaited<ReturnType<typeof listCategories>>): Map<string, Filed> {
  const byName = new Map<string, Filed>();
  for (const category of categories) {
    const { seedKey, kind } = category;
    for (const names of seedKey ? Object.values(SEED_NAMES) : []) {
      byName.set(keyOf(names[seedKey ?? 'other'], kind), category);
    }
  }
  categories.forEach((category) => byName.set(keyOf(category.name, category.kind), category));
  return byName;
}

/** The categories that the user chose in another app. Money that comes into a spending one is a refund. */
function ownCategories({ rows, book }: MoneyReading, byName: Map<string, Filed>): OwnCategories {
  const [missing, leftOut]: [Filed[], string[]] = [[], []];
  const find: Finder = (label, kind) => byName.get(keyOf(label, kind));
  function ensure(label: string, kind: CategoryKind): Filed | undefined {
    if (!find(label, kind) && missing.length < MAX_NEW_CATEGORIES) {
      const category = { id: `new.${missing.length}`, name: label.slice(0, MAX_NAME_LENGTH), kind };
      missing.push(category);
      byName.set(keyOf(label, kind), category);
    } else if (!find(label, kind)) {
      leftOut.push(label);
    }
    return find(label, kind);
  }
  const [outgoing, incoming] = [
    new Map<string, Filed | undefined>(),
    new Map<string, Filed | undefined>(),
  ];
  for (const [label, { came, went }] of flowsOf(rows)) {
    const [isSpending, isEarning] = [find(label, 'expense'), find(label, 'income')];
    const looksEarned = book?.incomeCategories?.has(label) ?? came > went * INCOME_RATIO;
    const isIncome = Boolean(isSpending) === Boolean(isEarning) ? looksEarned : !isSpending;
    outgoing.set(label, went > 0 ? ensure(label, 'expense') : undefined);
    incoming.set(label, came > 0 ? ensure(label, isIncome ? 'income' : 'expense') : undefined);
  }
  book?.budgets.forEach(({ category }) => outgoing.set(category, ensure(category, 'expense')));
  const chosen = (label: string, isOut: boolean): Filed | undefined =>
    (isOut ? outgoing : incoming).get(label);
  return { missing, leftOut, chosen };
}

/**
 * Categories that the user chose in another app are kept. A bank's are only hints, after what the
 * user chose here for the same words or the same payee.
 */
export async function openFiling(db: Reader, reading: MoneyReading): Promise<Filing> {
  const [categories, notes] = await Promise.all([listCategories(db), knownNotes(db)]);
  const usable = categories.filter(({ archived }) => !archived);
  const isOwn = reading.book !== undefined || reading.format === 'qif';
  const byName = byNameOf(isOwn ? categories : usable);
  const own = isOwn ? ownCategories(reading, byName) : null;

  const recall = recallCategories(notes);
  const byId = new Map<string | null, Filed>(usable.map((category) => [category.id, category]));
  const seeded = (key: string | null): Filed | undefined =>
    key ? usable.find(({ seedKey }) => seedKey === key) : undefined;
  const [expenses, incomes] = CATEGORY_KINDS.map((kind) => {
    const guess = cached((words) => seeded(guessCategory(words, kind, db.settings.language)));
    return {
      kind,
      named: cached((label) => byName.get(keyOf(label, kind))),
      recalled: cached((note) => (notes.length > 0 ? byId.get(recall(note, kind)) : undefined)),
      // References make every description different, and say nothing of its category.
      guessed: (text: string) => guess(text.replace(/\d{3,}/g, '')),
    };
  });

  return {
    isOwn,
    missing: own?.missing ?? [],
    leftOut: own?.leftOut ?? [],
    fallback: (kind) => seeded(kind === 'expense' ? 'other' : 'other-income'),
    categoryOf(note, label = '', isOut, usual) {
      // Spending that another app left without a category is not given one.
      if (own && (label !== '' || (isOut && reading.book))) {
        return own.chosen(label, isOut);
      }
      const source = isOut || (!reading.book && REFUND.test(note)) ? expenses : incomes;
      return (
        source?.recalled(note) ??
        byId.get((source && usual?.[source.kind]) ?? null) ??
        (isOut ? expenses : incomes)?.named(label) ??
        source?.guessed(note) ??
        source?.guessed(label)
      );
    },
  };
}
