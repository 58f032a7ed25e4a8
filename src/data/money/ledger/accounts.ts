import * as v from 'valibot';

import type { Day } from '@/domain/calendar/days';
import type { AccountKind } from '@/domain/money/accounts';
import type { Minor } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { refuseField } from '@/domain/refusal';
import { dayRule, signedAmountRule, validate } from '@/domain/validation';

import type { Row } from '../../database/schema';
import type { Change } from '../../store/change';
import type { Reader } from '../../store/reader';
import { accountBalances } from '../sums/balances';
import { listAccounts } from './lists';
import { nextPosition, requireUniqueName } from './unique-name';

export interface AccountInput {
  name: string;
  kind: AccountKind;
  currency: Currency;
  /** Signed: what is owed is negative. Giving it, even as 0, states today's real balance. */
  openingBalance?: Minor;
}

const REFERENCES = [
  ['transactions', 'account_id'],
  ['transactions', 'to_account_id'],
  ['goal_contributions', 'account_id'],
  ['goals', 'account_id'],
  ['repeats', 'account_id'],
  ['repeats', 'to_account_id'],
];

/** Such an account can only be archived, and its currency is locked. */
export async function accountHasRecords(db: Reader, id: string): Promise<boolean> {
  const checks = REFERENCES.map(
    ([table, column]) =>
      `exists (select 1 from ${table} where deleted_at is null and ${column} = ?)`,
  );
  return (
    (await db.number(
      `select ${checks.join(' or ')}`,
      checks.map(() => id),
    )) === 1
  );
}

export async function createAccount(change: Change, input: AccountInput): Promise<Row<'accounts'>> {
  const accounts = await listAccounts(change);
  requireUniqueName(accounts, input.name);
  return change.insert('accounts', {
    ...input,
    openingBalance: input.openingBalance ?? 0,
    balanceStatedOn: input.openingBalance === undefined ? null : change.today,
    position: nextPosition(accounts),
  });
}

export async function editAccount(
  change: Change,
  id: string,
  input: Partial<AccountInput>,
): Promise<void> {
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
  if ((input.currency ?? row.currency) !== row.currency && (await accountHasRecords(change, id))) {
    refuseField('currency', { code: 'currencyLocked' });
  }
  const restated = (input.openingBalance ?? row.openingBalance) !== row.openingBalance;
  change.patch('accounts', row, {
    ...input,
    name: renamed ? input.name : undefined,
    balanceStatedOn: restated ? change.today : undefined,
  });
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
}

const statementSchema = v.object({ balance: signedAmountRule, day: dayRule });

/** States the real, signed balance. The difference becomes an adjustment: not spending, not income. */
export async function setBalance(
  change: Change,
  id: string,
  balance: Minor,
  day: Day = change.today,
): Promise<void> {
  validate(statementSchema, { balance, day });
  if (day > change.today) {
    refuseField('day', { code: 'futureDate' });
  }
  const row = await change.get('accounts', id);
  const current = (await accountBalances(change, day)).find((account) => account.id === id);
  const difference = balance - (current?.balance ?? 0);
  validate(statementSchema, { balance: difference, day });
  if (day > (row.balanceStatedOn ?? '')) {
    change.patch('accounts', row, { balanceStatedOn: day });
  }
  if (difference !== 0) {
    change.insert('transactions', {
      type: 'adjustment',
      amount: Math.abs(difference),
      currency: row.currency,
      accountId: id,
      accountAmount: difference,
      day,
      source: 'manual',
    });
  }
}
