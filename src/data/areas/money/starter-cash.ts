import { seedAccountId } from '@/data/areas/settings/actions';
import type { Change } from '@/data/engine/store/change';

import { accountHasRecords } from './ledger/accounts';
import { accountsWithBalance } from './stated/queries';

/** The starter account follows the base currency for as long as nobody has touched it. */
export async function moveUnusedCash(change: Change): Promise<void> {
  const setting = change.written('settings').find(({ after }) => after.id === 'baseCurrency');
  const [old, currency] = [setting?.before?.value, setting?.after.value];
  // Onboarding, a restore and an Undo bring their own accounts.
  if (typeof old !== 'string' || typeof currency !== 'string' || change.journal.has('accounts')) {
    return;
  }
  const cash = await change.find('accounts', seedAccountId(old));
  if (!cash || cash.name !== null || cash.archived || old === currency) {
    return;
  }
  const isGiven = (await accountsWithBalance(change)).includes(cash.id);
  if (isGiven || (await accountHasRecords(change, cash.id))) {
    return;
  }
  change.discard('accounts', cash);
  if (!(await change.find('accounts', seedAccountId(currency)))) {
    const { name, kind, archived, position, openingBalance } = cash;
    const values = { name, kind, archived, position, openingBalance, currency };
    await change.put('accounts', seedAccountId(currency), values);
  }
}
