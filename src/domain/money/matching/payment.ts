import type { Day } from '../../calendar/days';
import type { Minor, Money } from '../amount';
import type { Currency } from '../currency';
import type { Direction } from '../filing/rules';
import type { Instalments } from '../instalments/terms';
import type { Sharing } from '../people/shares';
import type { Split, TransactionType } from '../transactions';

/** What the matcher reads of a transaction. */
export interface Figures extends Money, Sharing {
  type: TransactionType;
  accountId: string;
  accountAmount: Minor;
  accountGuessed: boolean;
  toAccountId: string | null;
  toAmount: Minor | null;
  categoryId: string | null;
  splits: Split[] | null;
  day: Day;
  note: string | null;
  payeeId?: string | null;
  instalments?: Instalments | null;
}

/** `due` is a bill that was still waiting when it was paid. `bank` is a row of a bank's file. */
export const WITNESSES = ['user', 'repeat', 'due', 'message', 'bank'] as const;
export type Witness = (typeof WITNESSES)[number];

/** A payment as one source told it. Its id is that of the transaction that it would be alone. */
export interface Sighting extends Figures {
  id: string;
  witness: Witness;
  createdAt: number;
  repeatId: string | null;
  /** For a transfer, the only end that its bank told of. */
  bankEnd?: Direction | null;
}

/** A transaction as it stands, with every source that has told of it. */
export interface Payment<Told extends Sighting = Sighting> extends Figures {
  id: string;
  sightings: Told[];
}

export type CurrencyOf = (accountId: string) => Currency | undefined;

/** What a payment does to one account. A transfer has two. */
export interface Leg {
  accountId: string;
  isOut: boolean;
  /** In the account's currency. */
  size: Minor;
}

/** Where another person paid, that person stands in for the account. */
export function legsOf(figures: Figures): Leg[] {
  const { type, amount, accountId, accountAmount, toAccountId, toAmount, paidById } = figures;
  if (paidById) {
    return [{ accountId: paidById, isOut: type === 'expense', size: amount }];
  }
  const own = { accountId, isOut: accountAmount < 0, size: Math.abs(accountAmount) as Minor };
  return toAccountId && toAmount
    ? [own, { accountId: toAccountId, isOut: false, size: toAmount }]
    : [own];
}

export function legOf(figures: Figures, isOut: boolean): Leg | undefined {
  return legsOf(figures).find((leg) => leg.isOut === isOut);
}

export function isBill({ witness }: Sighting): boolean {
  return witness === 'repeat' || witness === 'due';
}

export function isTyped({ witness }: Sighting): boolean {
  return witness === 'user';
}

/** A bank tells of a payment twice: in a message as it is made, and in its statement. */
export const BANK_WITNESSES = ['message', 'bank'] as const;

export function isBanks({ witness }: Sighting): boolean {
  return witness === 'bank' || witness === 'message';
}

/** What one witness told of the money that left, or of the money that arrived. */
export function rowOf<Told extends Sighting>(
  sightings: Told[],
  witness: Witness,
  isOut: boolean,
): Told | undefined {
  const isFarEnd = ({ type, bankEnd }: Told): boolean =>
    type === 'transfer' && bankEnd === (isOut ? 'in' : 'out');
  return sightings.find(
    (told) => told.witness === witness && legOf(told, isOut) && !isFarEnd(told),
  );
}

/** The bank's last word on it: its statement's row, or else its message. */
export function bankRowOf<Told extends Sighting>(
  sightings: Told[],
  isOut: boolean,
): Told | undefined {
  return rowOf(sightings, 'bank', isOut) ?? rowOf(sightings, 'message', isOut);
}

/** The same for both orders of the pair. */
export function pairKey(first: string, second: string): string {
  return first < second ? `${first} ${second}` : `${second} ${first}`;
}

/** Many payments are of 40, and few of 43.17. */
export function rarityOf(amount: number): number {
  return Math.min(4, String(amount).replace(/(99|0+)$/, '').length);
}
