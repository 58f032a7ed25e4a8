import {
  CATEGORY_KEYS,
  type CategoryKind,
  SEED_CATEGORIES,
  seedCategoryId,
} from '../../money/categories';
import { bestCategory, findMisspelled } from '../categories';
import { type Clause, overlaps, type Span } from '../clause';
import { matchNames } from '../names';
import type { Unit } from '../units';

const SEED_IDS = new Set(CATEGORY_KEYS.map(seedCategoryId));

interface Choice {
  id: string;
  span: Span | null;
}

/** The user's own habit first, then the vocabulary, then a slip of the thumb. */
export function categoryOf(clause: Clause, note: Unit[], kind: CategoryKind): Choice | null {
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
