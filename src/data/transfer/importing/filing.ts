import { knownNotes } from '@/data/areas/money/ledger/recent';
import { listCategories } from '@/data/areas/money/lists';
import type { Reader } from '@/data/engine/store/reader';
import { cached } from '@/domain/cached';
import { guessCategory } from '@/domain/capture/categories';
import type { MoneyRow } from '@/domain/importing/reading';
import { CATEGORY_KINDS, type CategoryKind } from '@/domain/money/categories';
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
  categoryOf: (note: string, label: string | undefined, isOut: boolean) => Filed | undefined;
  /** For a part of a split, which needs some category. */
  fallback: (kind: CategoryKind) => Filed | undefined;
}

const MAX_NEW_CATEGORIES = 300;
const REFUND = /refund|reembolso|devoluci|erstattung/i;

const keyOf = (label: string): string => fold(label.slice(0, MAX_NAME_LENGTH).trim());

/** By name, whether more of its rows are money out than in. */
function kindsOf(rows: MoneyRow[]): Map<string, CategoryKind> {
  const leads = new Map<string, number>();
  for (const row of rows) {
    for (const { category, amount } of row.parts ?? [row]) {
      if (category && !row.transferWith && !row.isAdjustment) {
        leads.set(category, (leads.get(category) ?? 0) + (amount.startsWith('-') ? 1 : -1));
      }
    }
  }
  return new Map([...leads].map(([name, lead]) => [name, lead >= 0 ? 'expense' : 'income']));
}

/**
 * Categories that the user chose in another app are kept. A bank's are only hints, after what the
 * user chose here for the same words.
 */
export async function openFiling(db: Reader, { format, rows }: MoneyReading): Promise<Filing> {
  const [categories, notes] = await Promise.all([listCategories(db), knownNotes(db)]);
  const isOwn = format === 'ynab' || format === 'qif';
  const usable = categories.filter(({ archived }) => !archived);
  const byName = new Map<string, Filed>();
  for (const category of isOwn ? categories : usable) {
    const { seedKey } = category;
    for (const names of seedKey ? Object.values(SEED_NAMES) : []) {
      byName.set(keyOf(names[seedKey ?? 'other']), category);
    }
  }
  (isOwn ? categories : usable).forEach((category) => byName.set(keyOf(category.name), category));
  const missing: Filed[] = [];
  for (const [label, kind] of isOwn ? kindsOf(rows) : []) {
    if (!byName.has(keyOf(label)) && missing.length < MAX_NEW_CATEGORIES) {
      const category = { id: `new.${missing.length}`, name: label.slice(0, MAX_NAME_LENGTH), kind };
      missing.push(category);
      byName.set(keyOf(label), category);
    }
  }

  const recall = recallCategories(notes);
  const byId = new Map<string | null, Filed>(usable.map((category) => [category.id, category]));
  const seeded = (key: string | null): Filed | undefined =>
    key ? usable.find(({ seedKey }) => seedKey === key) : undefined;
  const named = cached((label) => byName.get(keyOf(label)));
  const [expenses, incomes] = CATEGORY_KINDS.map((kind) => {
    const guess = cached((words) => seeded(guessCategory(words, kind, db.settings.language)));
    return {
      recalled: cached((note) => (notes.length > 0 ? byId.get(recall(note, kind)) : undefined)),
      // References make every description different, and say nothing of its category.
      guessed: (text: string) => guess(text.replace(/\d{3,}/g, '')),
    };
  });

  return {
    missing,
    fallback: (kind) => seeded(kind === 'expense' ? 'other' : 'other-income'),
    categoryOf(note, label = '', isOut) {
      const listed = named(label);
      const fitting = isOut && listed?.kind === 'income' ? undefined : listed;
      if (isOwn && fitting) {
        return fitting;
      }
      const source = isOut || REFUND.test(note) ? expenses : incomes;
      return (
        source?.recalled(note) ??
        (isOut || fitting?.kind === 'income' ? fitting : undefined) ??
        source?.guessed(note) ??
        source?.guessed(label)
      );
    },
  };
}
