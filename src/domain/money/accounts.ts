export const ACCOUNT_KINDS = ['cash', 'bank', 'card', 'asset', 'debt'] as const;
export type AccountKind = (typeof ACCOUNT_KINDS)[number];

/** Balances are signed, but these kinds are entered and shown as what is owed. */
export function isOwedKind(kind: AccountKind): boolean {
  return kind === 'card' || kind === 'debt';
}
