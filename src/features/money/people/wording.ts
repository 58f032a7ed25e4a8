import type { Person } from '@/data/areas/money/lists';
import { minor, type Money } from '@/domain/money/amount';
import { isForOthers, peopleIn, type Sharing } from '@/domain/money/people/shares';
import type { TransactionType } from '@/domain/money/transactions';
import type { Wording } from '@/i18n';

const MAX_NAMED = 2;

export function personName(people: Person[] | undefined, id: string | null | undefined): string {
  return people?.find((person) => person.id === id)?.name ?? '';
}

/** "With Ana, Luis +2", "Ana paid" or "To Ana". Empty for what is all the user's own. */
export function sharingWords(
  { t }: Wording,
  payment: Sharing & { type: TransactionType },
  people: Person[] | undefined,
): string {
  const { type, paidById } = payment;
  const ids = type === 'transfer' ? [] : peopleIn(payment);
  if (ids.length === 0) {
    return '';
  }
  if (paidById) {
    const name = personName(people, paidById);
    return t(type === 'expense' ? 'people.share.paid' : 'people.share.received', { name });
  }
  const named = ids.slice(0, MAX_NAMED).map((id) => personName(people, id));
  const names = named.join(', ') + (ids.length > MAX_NAMED ? ` +${ids.length - MAX_NAMED}` : '');
  const handed = type === 'expense' ? 'to' : 'from';
  return t(`people.share.${isForOthers(payment) ? handed : 'with'}`, { names });
}

export interface Debt {
  /** The person owes the user, and not the other way round. */
  isOwed: boolean;
  /** "$30.00 + €12.00" */
  amount: string;
}

/** What a person owes and what they are owed, each where there is any. */
export function debtsOf({ format }: Wording, balances: Money[]): Debt[] {
  return [true, false].flatMap((isOwed) => {
    const sizes = balances
      .filter(({ amount }) => amount > 0 === isOwed)
      .map(({ amount, currency }) => format.money(minor(Math.abs(amount)), currency));
    return sizes.length > 0 ? { isOwed, amount: sizes.join(' + ') } : [];
  });
}
