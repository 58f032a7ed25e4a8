import { type Day, toEpochDay } from '../calendar/days';
import { addToGroup } from '../collections';
import type { Minor } from '../money/amount';
import type { Currency } from '../money/currency';

/** A bank's row in its account's own currency, which may be one end of a transfer. */
export interface TransferEnd {
  accountId: string;
  day: Day;
  change: Minor;
  currency: Currency;
  note: string;
}

/** A transfer sent on a Friday can arrive on the Tuesday. */
export const TRANSFER_DAYS = 4;

const TRANSFER_WORDS =
  /transf|\b(tfr|xfer|trf|spei|tef|pix|vir(ement)?)\b|traspas|[uü]e?berweisung|umbuchung|top-?up|savings|ahorro|thank ?you|autopay|payment received|su pago|pago (de )?(tarjeta|recibido)|pagamento recebido/i;

/**
 * Pairs each row with its other end: the opposite amount in another account, the nearest day
 * first. Equal amounts are common, so one of the two must be worded as a transfer.
 */
export function pairTransfers<Row extends TransferEnd, Other extends TransferEnd>(
  rows: Row[],
  others: Other[],
  mayJoin: (row: Row, other: Other) => boolean,
): [Row, Other][] {
  const ends = new Map<string, Map<number, Other[]>>();
  for (const other of others) {
    const key = `${other.currency} ${-other.change}`;
    const byDay = ends.get(key) ?? new Map<number, Other[]>();
    ends.set(key, byDay);
    addToGroup(byDay, toEpochDay(other.day), other);
  }
  const hopeful = rows.flatMap((row) => {
    const byDay = ends.get(`${row.currency} ${row.change}`);
    return byDay ? [{ row, byDay, epochDay: toEpochDay(row.day) }] : [];
  });
  const taken = new Set<TransferEnd>();
  const pairs: [Row, Other][] = [];
  for (let distance = 0; distance <= TRANSFER_DAYS; distance++) {
    for (const { row, byDay, epochDay } of hopeful) {
      const fits = (other: Other): boolean =>
        !taken.has(other) &&
        other.accountId !== row.accountId &&
        TRANSFER_WORDS.test(`${row.note}\n${other.note}`) &&
        mayJoin(row, other);
      const found = taken.has(row)
        ? undefined
        : (byDay.get(epochDay - distance)?.find(fits) ??
          byDay.get(epochDay + distance)?.find(fits));
      if (found) {
        taken.add(row).add(found);
        pairs.push([row, found]);
      }
    }
  }
  return pairs;
}
