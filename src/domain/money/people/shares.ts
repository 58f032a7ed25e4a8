import { type Minor, minor, sumOf, ZERO } from '../amount';
import { allocate } from '../rates/convert';
import { directionOf, type TransactionType } from '../transactions';

export const MAX_SHARES = 50;

/** Starts the id of a row from a file of shared costs, which is what people typed and no bank's word. */
export const SHARED_ROW = 'shared.';

export const isSharedRow = ({ id }: { id: string }): boolean => id.startsWith(SHARED_ROW);

export interface PersonShare {
  /** Null is the user. */
  personId: string | null;
  /** Null is an equal part of what the given amounts leave. */
  amount: Minor | null;
}

/** Whose a payment is, and who made it. With neither, it is all the user's own. */
export interface Sharing {
  shares?: PersonShare[] | null;
  paidById?: string | null;
}

type Shared = Sharing & { amount: Minor };

/** What one person comes to owe the user by a payment. Negative is what the user owes them. */
export interface Claim {
  personId: string;
  amount: Minor;
}

export function isShared({ shares, paidById }: Sharing): boolean {
  return Boolean(shares ?? paidById);
}

/** Lending, borrowing or settling: none of it is the user's to spend or to earn. */
export function isForOthers({ shares }: Sharing): boolean {
  return shares?.every(({ personId }) => personId !== null) ?? false;
}

export function whollyFor(personId: string): PersonShare[] {
  return [{ personId, amount: null }];
}

/** Makes an adjustment change what a person owes, with no money moved: up, or else down. */
export function debtOf(personId: string, isOwed: boolean): Required<Sharing> {
  return { paidById: personId, shares: isOwed ? whollyFor(personId) : null };
}

/** Everyone but the user that a payment names, once each. */
export function peopleIn({ shares, paidById }: Sharing): string[] {
  const named = [paidById, ...(shares ?? []).map(({ personId }) => personId)];
  return [...new Set(named.flatMap((id) => id ?? []))];
}

/**
 * What each share comes to. They add up to `amount`, whatever it has become since: given amounts that
 * no longer fit it keep their proportions. The odd cents are the user's, or else the first person's.
 */
export function divide(amount: Minor, shares: PersonShare[]): Minor[] {
  const given = shares.map((share) => share.amount ?? ZERO);
  const rest = amount - sumOf(given);
  const equal = shares.filter((share) => share.amount === null);
  if (rest < 0 || equal.length === 0) {
    return allocate(amount, given);
  }
  const odd = rest % equal.length;
  const each = (rest - odd) / equal.length;
  const taker = equal.find(({ personId }) => personId === null) ?? equal[0];
  const takerAt = shares.findIndex((share) => share === taker);
  return shares.map((share, at) => share.amount ?? minor(each + (at === takerAt ? odd : 0)));
}

export function ownAmountOf({ amount, shares }: Shared): Minor {
  return shares
    ? sumOf(divide(amount, shares).filter((_, at) => shares[at]?.personId === null))
    : amount;
}

/** The same payment at the size of the user's own part, which is all that is spent or earned. */
export function ownPart<Payment extends Shared & { accountAmount: Minor }>(
  payment: Payment,
): Payment {
  if (!payment.shares) {
    return payment;
  }
  const amount = ownAmountOf(payment);
  const [accountAmount] = allocate(payment.accountAmount, [amount, payment.amount - amount]);
  return { ...payment, amount, accountAmount, shares: null };
}

/** What the others owe a person who paid for them is no concern of the user's. */
export function claimsOf(payment: Shared & { type: TransactionType }): Claim[] {
  const { type, amount, shares, paidById } = payment;
  if (type === 'transfer' || type === 'adjustment') {
    return paidById ? [{ personId: paidById, amount: minor(shares ? amount : -amount) }] : [];
  }
  const direction = directionOf(type);
  const owed = new Map<string, number>();
  if (paidById) {
    owed.set(paidById, direction * ownAmountOf(payment));
  } else if (shares) {
    const sizes = divide(amount, shares);
    shares.forEach(({ personId }, at) => {
      if (personId) {
        owed.set(personId, (owed.get(personId) ?? 0) - direction * (sizes[at] ?? 0));
      }
    });
  }
  return [...owed].flatMap(([personId, sum]) => (sum ? { personId, amount: minor(sum) } : []));
}

/** Shares as they are stored: none where there is nobody but the user, and none of nothing. */
export function tidyShares(shares: PersonShare[] | null | undefined): PersonShare[] | null {
  const kept = shares?.filter(({ amount }) => amount !== 0) ?? [];
  return kept.some(({ personId }) => personId !== null) ? kept : null;
}

/** A purchase's shares, for a refund of `amount` that goes back to everyone in proportion. */
export function sharedLike(purchase: Shared, amount: Minor): PersonShare[] | null {
  const { shares } = purchase;
  if (!shares || amount <= 0 || shares.every((share) => share.amount === null)) {
    return shares ?? null;
  }
  const sizes = allocate(amount, divide(purchase.amount, shares));
  return tidyShares(
    shares.map((share, at) => ({ ...share, amount: share.amount && (sizes[at] ?? ZERO) })),
  );
}
