import * as v from 'valibot';

import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { nextPosition } from '@/data/engine/store/positions';
import type { Reader } from '@/data/engine/store/reader';
import { hasRecords } from '@/data/engine/store/references';
import type { Day } from '@/domain/calendar/days';
import type { AccountKind } from '@/domain/money/accounts';
import { type Minor, minor, ZERO } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { refuseField, refuseFutureDay } from '@/domain/refusal';
import { requireUniqueName } from '@/domain/unique-name';
import { dayRule, signedAmountRule, validate } from '@/domain/validation';

import { listAccounts } from '../lists';
import { balancesOver, holdingsOver } from '../sums/balances';

export interface AccountInput {
  name: string;
  kind: AccountKind;
  currency: Currency;
  /** Signed: what is owed is negative. Giving it, even as 0, states today's real balance. */
  openingBalance?: Minor;
}

/** Such an account can only be archived, and its currency is locked. */
export function accountHasRecords(db: Reader, id: string): Promise<boolean> {
  return hasRecords(db, 'accounts', id);
}

export async function createAccount(
  change: Change,
  input: AccountInput,
  id?: string,
): Promise<Row<'accounts'>> {
  const accounts = await listAccounts(change);
  requireUniqueName(accounts, input.name);
  return change.insert(
    'accounts',
    {
      ...input,
      openingBalance: input.openingBalance ?? ZERO,
      balanceStatedOn: input.openingBalance === undefined ? null : change.today,
      position: await nextPosition(change, 'accounts'),
    },
    id,
  );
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
  const restated = (input.openingBalance ?? row.openingBalance) !== row.openingBalance;
  const edits = {
    name: renamed ? (input.name ?? row.name) : row.name,
    kind: input.kind ?? row.kind,
    openingBalance: input.openingBalance ?? row.openingBalance,
    balanceStatedOn: restated ? change.today : row.balanceStatedOn,
  };
  const currency = input.currency ?? row.currency;
  if (currency === row.currency) {
    return change.patch('accounts', row, edits).id;
  }
  if (await accountHasRecords(change, id)) {
    refuseField('currency', { code: 'currencyLocked' });
  }
  // Another device may have records in the old currency that have not arrived yet.
  change.discard('accounts', row);
  return change.insert('accounts', { ...row, ...edits, currency }).id;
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

function adjust(change: Change, account: Row<'accounts'>, difference: Minor, day: Day): void {
  change.insert('transactions', {
    type: 'adjustment',
    amount: minor(Math.abs(difference)),
    currency: account.currency,
    accountId: account.id,
    accountAmount: difference,
    day,
    source: 'manual',
  });
}

/** The first day after `day` for which the user stated the balance, if any. */
async function nextStatement(db: Reader, account: Row<'accounts'>, day: Day): Promise<Day | null> {
  const [later] = await db.rows('transactions', {
    where: "account_id = ? and day > ? and type = 'adjustment' and import_id is null",
    args: [account.id, day],
    orderBy: 'day',
    limit: 1,
  });
  return later?.day ?? ((account.balanceStatedOn ?? '') > day ? account.balanceStatedOn : null);
}

interface Statement {
  /** Today unless given. */
  day?: Day;
  /** The figure includes what is set aside in goals, as a bank's own figure does. */
  withGoals?: boolean;
}

/**
 * States the real, signed balance. The difference becomes an adjustment: not spending, not income.
 * A balance stated for a later day stays as it was stated.
 */
export async function setBalance(
  change: Change,
  id: string,
  balance: Minor,
  { day = change.today, withGoals = false }: Statement = {},
): Promise<void> {
  validate(statementSchema, { balance, day });
  refuseFutureDay(day, change.today);
  const row = await change.get('accounts', id);
  const histories = await (withGoals ? holdingsOver : balancesOver)(change, [day]);
  const difference = minor(
    balance - (histories.find((account) => account.id === id)?.balances[0] ?? 0),
  );
  validate(statementSchema, { balance: difference, day });
  const next = await nextStatement(change, row, day);
  if (day > (row.balanceStatedOn ?? '')) {
    change.patch('accounts', row, { balanceStatedOn: day });
  }
  if (difference !== 0) {
    adjust(change, row, difference, day);
    if (next) {
      adjust(change, row, minor(-difference), next);
    }
  }
}
