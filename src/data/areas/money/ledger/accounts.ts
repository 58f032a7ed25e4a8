import * as v from 'valibot';

import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { nextPosition } from '@/data/engine/store/positions';
import type { Reader } from '@/data/engine/store/reader';
import { hasRecords } from '@/data/engine/store/references';
import type { AccountKind } from '@/domain/money/accounts';
import { type Minor, ZERO } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { refuseField } from '@/domain/refusal';
import { requireUniqueName } from '@/domain/unique-name';
import { signedAmountRule, validate } from '@/domain/validation';

import { listAccounts } from '../lists';
import { setBalance } from '../stated/actions';

export interface AccountInput {
  name: string;
  kind: AccountKind;
  currency: Currency;
  /** Signed: what is owed is negative. Giving it, even as 0, states today's real balance. */
  openingBalance?: Minor;
}

const openingSchema = v.object({ openingBalance: v.optional(signedAmountRule) });

const openingId = (accountId: string): string => `opening.${accountId}`;

/** Such an account can only be archived, and its currency is locked. */
export async function accountHasRecords(db: Reader, id: string): Promise<boolean> {
  const restated = await db.rows('stated_balances', {
    where: "account_id = ? and source != 'opening'",
    args: [id],
    limit: 1,
  });
  return restated.length > 0 || hasRecords(db, 'accounts', id);
}

/** The balance that the account was opened with, if it was given one. */
export async function openingBalanceOf(
  db: Reader,
  account: Row<'accounts'>,
): Promise<Minor | undefined> {
  const opening = await db.find('stated_balances', openingId(account.id));
  return opening?.amount ?? (account.openingBalance || undefined);
}

async function open(change: Change, id: string, openingBalance: Minor | undefined): Promise<void> {
  validate(openingSchema, { openingBalance });
  if (openingBalance !== undefined) {
    await setBalance(change, id, openingBalance, { id: openingId(id), source: 'opening' });
  }
}

export async function createAccount(
  change: Change,
  { openingBalance, ...input }: AccountInput,
  id?: string,
): Promise<Row<'accounts'>> {
  requireUniqueName(await listAccounts(change), input.name);
  const position = await nextPosition(change, 'accounts');
  const account = change.insert('accounts', { ...input, openingBalance: ZERO, position }, id);
  await open(change, account.id, openingBalance);
  return account;
}

/** Returns the account's id, which is a new one after a change of currency. */
export async function editAccount(
  change: Change,
  id: string,
  input: Partial<AccountInput>,
): Promise<string> {
  const row = await change.get('accounts', id);
  const accounts = await listAccounts(change);
  // Saving the seeded account under its shown name keeps that name following the language.
  const renamed = input.name?.trim() !== accounts.find((account) => account.id === id)?.name;
  if (renamed && input.name !== undefined) {
    requireUniqueName(
      accounts.filter((account) => account.id !== id),
      input.name,
    );
  }
  const edits = {
    name: renamed ? (input.name ?? row.name) : row.name,
    kind: input.kind ?? row.kind,
  };
  const opening = await openingBalanceOf(change, row);
  const { currency = row.currency, openingBalance = opening } = input;
  if (currency === row.currency) {
    await open(change, id, openingBalance === opening ? undefined : openingBalance);
    return change.patch('accounts', row, edits).id;
  }
  if (await accountHasRecords(change, id)) {
    refuseField('currency', { code: 'currencyLocked' });
  }
  // Another device may have records in the old currency that have not arrived yet.
  await change.automatically(() => deleteAccount(change, id));
  const heir = change.insert('accounts', { ...row, ...edits, currency, openingBalance: ZERO });
  await open(change, heir.id, openingBalance);
  return heir.id;
}

export async function setAccountArchived(
  change: Change,
  id: string,
  archived: boolean,
): Promise<void> {
  await change.update('accounts', id, { archived });
}

export async function deleteAccount(change: Change, id: string): Promise<void> {
  if (await accountHasRecords(change, id)) {
    refuseField('form', { code: 'accountHasRecords' });
  }
  await change.remove('accounts', id);
  const opening = await change.find('stated_balances', openingId(id));
  if (opening) {
    change.discard('stated_balances', opening);
  }
}
