import { type Day, laterOf } from '../../calendar/days';
import { addToGroup } from '../../collections';
import { negate, sumOf } from '../numbers';
import type { Closing, DecimalText, MoneyRow } from '../reading';

/** A row with the running balance that the file gives beside it, if any. */
export interface BalancedRow {
  row: MoneyRow;
  balance: () => DecimalText | null;
}

const ROWS_CHECKED = 60;
const TOLERANCE = 0.0001;

/** Of the last steps of the balance, the share that the rows explain. Null where there is no step. */
function shareExplained(oldestFirst: BalancedRow[], sign: number): number | null {
  const fits: boolean[] = [];
  let expected: number | null = null;
  for (const { row, balance } of oldestFirst.slice(-ROWS_CHECKED)) {
    const written = balance();
    expected = expected === null ? null : expected + sign * Number(row.amount);
    if (written !== null && expected !== null) {
      fits.push(Math.abs(Number(written) - expected) < TOLERANCE);
    }
    expected = written === null ? expected : Number(written);
  }
  return fits.length === 0 ? null : fits.filter(Boolean).length / fits.length;
}

function closingOf(rows: BalancedRow[], isCard: boolean): Closing[] {
  const [first, last] = [rows[0]?.row, rows.at(-1)?.row];
  if (!first || !last || rows.some(({ row }) => row.currency !== first.currency)) {
    return [];
  }
  const reversed = rows.slice().reverse();
  const orders = first.day > last.day ? [reversed, rows] : [rows, reversed];
  // A card's statement may give what is owed as a positive balance.
  const readings = orders.flatMap((ordered) =>
    (isCard ? [-1, 1] : [1, -1]).map((sign) => ({
      ordered,
      sign,
      share: shareExplained(ordered, sign) ?? 1,
    })),
  );
  const best = readings.reduce((kept, next) => (next.share > kept.share ? next : kept));
  const at = best.ordered.findLastIndex(({ balance }) => balance() !== null);
  const written = best.ordered[at]?.balance();
  if (best.share <= 0.5 || !written) {
    return [];
  }
  const later = best.ordered.slice(at + 1).map(({ row }) => row.amount);
  const amount = sumOf([best.sign < 0 ? negate(written) : written, ...later]);
  const day = rows.reduce<Day>((latest, { row }) => laterOf(latest, row.day), first.day);
  return [{ account: first.account, day, amount, currency: first.currency }];
}

/** Each account's balance after its newest row, where the running balance follows the rows. */
export function closingsOf(rows: BalancedRow[], isCard: boolean): Closing[] {
  const byAccount = new Map<string, BalancedRow[]>();
  rows.forEach((balanced) => addToGroup(byAccount, balanced.row.account, balanced));
  return [...byAccount.values()].flatMap((own) => closingOf(own, isCard));
}
