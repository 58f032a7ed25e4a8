import { hasAccountOfSort } from '../account-names';
import {
  type AccountClue,
  type AccountMention,
  clueOfSort,
  findAccounts,
  impliedAccount,
  isAll,
  isSameAccount,
  paidCard,
} from '../accounts';
import type { Clause } from '../clause';
import type { MoneyEntry } from '../entries';
import { verbOf } from './money-kind';

/** Where the money left and where it arrived, with the usual end for one that is not said. */
function transferEnds(clause: Clause, accounts: AccountMention[]): (AccountClue | undefined)[] {
  const role = verbOf(clause)?.role;
  const isTakenOut = role === 'bought' && accounts.every(({ side }) => side === 'from');
  const on = (side: string | null): AccountClue | undefined =>
    accounts.filter((named) => named.side === side).at(-1);
  const cash = clueOfSort(clause, 'cash');
  const bank = clueOfSort(clause, 'bank');
  if (role === 'withdrew' || isTakenOut) {
    const source = on('from') ?? accounts.find((named) => !isAll(clause, named, 'cash')) ?? bank;
    const target = on('to') ?? cash;
    return [source, isSameAccount(source, target) ? cash : target];
  }
  const card = paidCard(clause, accounts);
  if (card) {
    return [accounts.find((named) => named !== card) ?? bank, card];
  }
  // In "en efectivo en el banco" only the last is where it went.
  const to = on('to') ?? on(null);
  const other = accounts.find((named) => !to || !isSameAccount(named, to));
  const usual = role === 'deposited' && to && isAll(clause, to, 'bank') ? cash : bank;
  return [on('from') ?? other ?? usual, to];
}

export function accountsOf(
  clause: Clause,
  isTransfer: boolean,
): Pick<
  MoneyEntry,
  'accountId' | 'accountChoices' | 'accountSort' | 'toAccountId' | 'missingAccounts'
> {
  const named = findAccounts(clause);
  const [from, to] = isTransfer
    ? transferEnds(clause, named)
    : [
        named.find(({ isLed }) => isLed) ??
          named.at(-1) ??
          impliedAccount(clause, verbOf(clause)?.unit),
      ];
  const toAccountId = to?.ids.length === 1 ? (to.ids[0] ?? null) : null;
  const ids = from?.ids.filter((id) => id !== toAccountId) ?? [];
  return {
    accountId: ids.length === 1 ? (ids[0] ?? null) : null,
    accountChoices: ids.length > 1 ? ids : [],
    accountSort: from?.sort ?? null,
    toAccountId,
    missingAccounts: [
      ...new Set([ids[0] ? [] : (from?.sort ?? []), to?.ids[0] ? [] : (to?.sort ?? [])].flat()),
    ].filter((sort) => !hasAccountOfSort(clause.context, sort)),
  };
}
