import { MAX_SPLITS } from '../money/transactions';
import { sumOf } from './numbers';
import type { MoneyRow } from './reading';
import { joinNote } from './words';

/** One split transaction where the parts allow it. Transfers and opposite signs stay apart. */
export function joinSplit(parts: MoneyRow[]): MoneyRow[] {
  const [first] = parts;
  const isOut = ({ amount }: MoneyRow): boolean => amount.startsWith('-');
  if (
    !first ||
    parts.length === 1 ||
    parts.length > MAX_SPLITS ||
    parts.some((part) => part.transferWith || isOut(part) !== isOut(first))
  ) {
    return parts;
  }
  return [
    {
      ...first,
      amount: sumOf(parts.map(({ amount }) => amount)),
      note: joinNote(parts.flatMap(({ note }) => note.split(' · '))),
      category: undefined,
      parts: parts.map(({ category, amount }) => ({ category, amount })),
    },
  ];
}
