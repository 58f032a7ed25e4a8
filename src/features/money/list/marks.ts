import type { DayOfTransactions, ListedTransaction } from '@/data/areas/money/ledger/page';
import type { Day } from '@/domain/calendar/days';
import { compareText } from '@/domain/text';

/** A row among the transactions that is not one, such as a stated balance. */
export interface Mark {
  id: string;
  day: Day;
  /** The transactions of its day that stand above it. */
  laterIds: string[];
}

export interface MarkedDay<Item> {
  day: Day;
  /** Undefined for a day that has only marks. */
  net: DayOfTransactions['net'] | undefined;
  rows: (ListedTransaction | Item)[];
}

/** Puts marks in their places. Everything is newest first. */
export function withMarks<Item extends Mark>(
  days: DayOfTransactions[],
  marks: Item[],
): MarkedDay<Item>[] {
  const groups = new Map(days.map((group) => [group.day, group]));
  const all = new Set([...groups.keys(), ...marks.map(({ day }) => day)]);
  return [...all]
    .sort((first, second) => compareText(second, first))
    .map((day) => {
      const { net, transactions = [] } = groups.get(day) ?? {};
      const above = marks
        .filter((mark) => mark.day === day)
        .flatMap((mark) => [...transactions.filter(({ id }) => mark.laterIds.includes(id)), mark]);
      return { day, net, rows: [...new Set([...above, ...transactions])] };
    });
}
