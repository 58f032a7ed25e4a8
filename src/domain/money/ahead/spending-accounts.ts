import { fold } from '../../text';
import type { AccountKind } from '../accounts';

export const ACCOUNT_PURPOSES = ['spending', 'apart'] as const;

interface Candidate {
  name: string;
  kind: AccountKind;
  archived: boolean;
  /** Null until the user says. */
  purpose: (typeof ACCOUNT_PURPOSES)[number] | null;
}

const KEPT_APART =
  /\b(savings?|saver|ahorros?|emergency|emergencias?|rainy day|isa|invest\w*|inversion\w*|brokerage|pension\w*|retirement|retiro|plazo fijo|hucha|alcancia|colchon)\b/;
/** In much of Latin America, the name of the account that pay goes into. */
const OFTEN_EVERYDAY = /\b(caja|cuenta) (de )?ahorros?\b/;

export function canBeSpentFrom({ kind, archived }: Omit<Candidate, 'purpose'>): boolean {
  return !archived && (kind === 'cash' || kind === 'bank' || kind === 'card');
}

/** Unless the user has said otherwise: cash, banks and cards, but for those named as savings. */
export function isSpentFrom(account: Candidate, all: readonly Candidate[]): boolean {
  if (!canBeSpentFrom(account) || account.purpose) {
    return canBeSpentFrom(account) && account.purpose === 'spending';
  }
  const name = fold(account.name);
  const hasEverydayBank = all.some(
    (other) => other.kind === 'bank' && !other.archived && !KEPT_APART.test(fold(other.name)),
  );
  return (
    account.kind === 'card' ||
    !KEPT_APART.test(name) ||
    (OFTEN_EVERYDAY.test(name) && !hasEverydayBank)
  );
}
