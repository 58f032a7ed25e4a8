export const ACCOUNT_KINDS = ['cash', 'bank', 'card', 'asset', 'debt'] as const;
export type AccountKind = (typeof ACCOUNT_KINDS)[number];

/** Balances are signed, but these kinds are entered and shown as what is owed. */
export function isOwedKind(kind: AccountKind): boolean {
  return kind === 'card' || kind === 'debt';
}

/** Day-to-day payments come out of these kinds. */
export function isSpendingKind(kind: AccountKind): boolean {
  return kind !== 'asset' && kind !== 'debt';
}

/** Where money is most likely kept: the first bank account in use, or else the first cash. */
export function mainAccount<Account extends { kind: AccountKind; archived: boolean }>(
  accounts: Account[],
): Account | undefined {
  const inUse = accounts.filter(({ archived }) => !archived);
  return inUse.find(({ kind }) => kind === 'bank') ?? inUse.find(({ kind }) => kind === 'cash');
}

/** How many of an account's last digits are kept, to know its bank's messages by. */
export const MAX_ACCOUNT_DIGITS = 4;
