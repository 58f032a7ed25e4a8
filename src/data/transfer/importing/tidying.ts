import { openDirectory, type Payee } from '@/data/areas/money/payees/directory';
import { knownPayees } from '@/data/areas/money/payees/habits';
import { filingRules } from '@/data/areas/money/rules/rules';
import { loadRates } from '@/data/areas/rates/load';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { cached } from '@/domain/cached';
import { payeeIn } from '@/domain/capture/payees';
import { byId } from '@/domain/collections';
import { minor } from '@/domain/money/amount';
import { ruleFinder, verdictOf } from '@/domain/money/filing/rules';
import { MAX_TAGS, tagKey } from '@/domain/tags';

import type { Filing } from './filing';
import type { Place, PlannedRow } from './money-rows';
import type { MoneyReading } from './targets';

export interface Tidying {
  /** Gives a row its payee, its category and whatever rules set. */
  tidy: (planned: PlannedRow) => void;
  /** Makes the payees of these rows that are new. */
  savePayees: (change: Change, rows: PlannedRow[]) => Promise<void>;
}

/** The payee and the category that the user gave a row in another app stand above any rule. */
export async function openTidying(
  db: Reader,
  reading: MoneyReading,
  filing: Filing,
  places: Place[],
): Promise<Tidying> {
  const [directory, known, rules, tags] = await Promise.all([
    openDirectory(db),
    knownPayees(db).then(byId),
    filingRules(db),
    db.rows('tags'),
  ]);
  const tagIds = new Map(tags.map(({ id, name }) => [tagKey(name), id]));
  const farEnds = rules.flatMap(({ transfer }) => transfer ?? []);
  const rates = await loadRates(
    db,
    [...places, ...farEnds].map(({ currency }) => currency),
  );
  const rulesFor = ruleFinder(rules);
  const named = cached((name) => directory.orNew(name));
  const described = new Map<string, Payee | undefined>();

  /** Dates and references make every description different, and are no part of a name. */
  function payeeOf(note: string): Payee | undefined {
    const key = note.replace(/\d+/g, '0');
    if (!described.has(key)) {
      described.set(key, named(payeeIn(note) ?? ''));
    }
    return described.get(key);
  }

  function tidy(planned: PlannedRow): void {
    const { row, amount, currency, accountId } = planned;
    planned.tagIds = row.tags?.flatMap((name) => tagIds.get(tagKey(name)) ?? []);
    if (row.transferWith || row.isAdjustment) {
      return;
    }
    const own = reading.book && row.payee ? named(row.payee) : undefined;
    // In another app, what is not the payee is the user's own remark.
    const found = own ?? (reading.book ? undefined : payeeOf(row.note));
    const isOut = amount < 0;
    const size = minor(Math.abs(amount));
    const payeeName = found?.name ?? null;
    const telling = { amount: size, currency, note: row.note, payeeName, accountId, isOut };
    const applying = rulesFor(telling);
    const verdict = applying.length > 0 ? verdictOf(applying, telling) : null;
    planned.payee = own ?? verdict?.payee ?? found;
    if (verdict?.tags.length) {
      planned.tagIds = [...(planned.tagIds ?? []), ...verdict.tags.map(({ id }) => id)].slice(
        0,
        MAX_TAGS,
      );
    }
    if (row.parts) {
      return;
    }
    const isOpen = !(filing.isOwn && row.category);
    const far = isOpen && !row.sharing && planned.change === amount ? verdict?.transfer : null;
    const moved = far && rates.convert(telling, far.currency, planned.day);
    if (far && moved) {
      planned.farEnd = { accountId: far.id, size: minor(Math.max(1, moved.amount)) };
      planned.payee = undefined;
    } else {
      planned.category =
        (isOpen ? verdict?.category : null) ??
        filing.categoryOf(row.note, row.category, isOut, known.get(planned.payee?.id ?? '')?.usual);
    }
  }

  return {
    tidy,
    savePayees: (change, rows) => directory.save(change, new Set(rows.map(({ payee }) => payee))),
  };
}
