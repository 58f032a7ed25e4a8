import { createGoal } from '@/data/areas/money/goals/actions';
import { contribute } from '@/data/areas/money/goals/entries';
import { createAccount } from '@/data/areas/money/ledger/accounts';
import { addTransaction } from '@/data/areas/money/ledger/transactions';
import { setManualRate } from '@/data/areas/rates/manual';

import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, visible } from './support/locators';

const account = (page, hasText) => visible(page, 'account-row').filter({ hasText });
const inDialog = (page, role, name) => page.getByRole('dialog').last().getByRole(role, { name });

async function bankCardAndGoal(seed) {
  const open = async (name, kind, currency, openingBalance) =>
    (await seed.act(createAccount, { name, kind, currency, openingBalance })).id;
  await seed.act(setManualRate, { currency: 'EUR', rate: 0.9 });
  const bank = await open('Checking', 'bank', 'USD', 100_000);
  const visa = await open('Visa', 'card', 'USD', 0);
  const euros = await open('Euros', 'bank', 'EUR', 0);
  await open('Car', 'asset', 'USD', 500_000);
  const goal = await seed.act(createGoal, {
    name: 'Trip',
    target: 90_000,
    currency: 'USD',
    accountId: bank,
  });
  await seed.act(contribute, goal.id, { amount: 20_000 });
  await seed.act(addTransaction, {
    type: 'expense',
    amount: 3000,
    accountId: visa,
    categoryId: 'category.food',
  });
  await seed.act(addTransaction, {
    type: 'transfer',
    amount: 1000,
    accountId: 'account.cash.USD',
    toAccountId: euros,
    toAmount: 880,
  });
}

test('a card is paid, a bank reconciled beside its goal, a transfer corrected and an asset archived', async ({
  app,
  page,
}) => {
  await app.open({ path: '/money', fill: bankCardAndGoal });
  await visible(page, 'transaction-row').filter({ hasText: 'To Euros' }).click();
  await expect(field(page, 'Amount received')).toHaveValue('8.80');
  await field(page, 'Amount').fill('100');
  await field(page, 'Amount received').fill('90');
  await button(page, 'Save').click();
  await button(page, 'Accounts').click();
  await expect(account(page, 'Euros')).toContainText('€90.00');
  await expectAccessible(page);

  await account(page, 'Visa').click();
  await button(page, 'Pay off').click();
  await expect(button(page, 'From: Checking')).toBeVisible();
  await button(page, 'Save').click();
  await expect(visible(page, 'account-balance')).toHaveText('$0.00');
  await button(page, 'Back').click();

  await account(page, 'Checking').click();
  await expect(page.getByText('With goals: $970.00')).toBeVisible();
  await button(page, 'Set balance').click();
  await field(page, 'Balance').fill('965');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(visible(page, 'account-balance')).toHaveText('$765.00');
  await button(page, 'Back').click();

  await account(page, /^Car/).click();
  await button(page, 'Revalue').click();
  await field(page, 'Value').fill('4000');
  await button(page, 'Save').click();
  await button(page, 'More actions').click();
  await page.getByRole('dialog').last().getByText('Archive', { exact: true }).click();
  await expect(page.getByText(/^This account is archived/)).toBeVisible();
  await page.goto('/repeat-form');
  await expect(page.getByRole('button', { name: /^Account.*Checking/ })).toBeVisible();
  await page.goto('/money?tab=worth');
  await expect(page.getByTestId('net-worth')).toHaveText('$4,965.00');
});

test('a category is made from the entry form, and filters by type, amount and dates add up', async ({
  app,
  page,
}) => {
  await app.open({ path: '/money', fill: bankCardAndGoal });
  await button(page, 'Add transaction').click();
  await field(page, 'Amount').fill('55');
  await button(page, 'More categories').click();
  await button(page, 'New category').click();
  await field(page, 'Name').fill('Pets');
  await button(page, 'Save').last().click();
  await expect(button(page, 'Pets')).toHaveAttribute('aria-pressed', 'true');
  await button(page, 'Save').click();

  await button(page, 'Search transactions').click();
  const total = page.getByTestId('search-total');
  await button(page, 'Type').click();
  await inDialog(page, 'checkbox', 'Expense').click();
  await button(page, 'Done').click();
  await expect(total).toHaveText('2 transactions−$85.00');
  await button(page, 'Amount').click();
  await field(page, 'At least').fill('31');
  await button(page, 'Done').click();
  await expect(visible(page, 'transaction-row')).toHaveText([/^Pets.*−\$55\.00$/]);
  await button(page, 'Dates').click();
  await button(page, 'Last month').click();
  await button(page, 'Done').click();
  await expect(total).toHaveText('0 transactions$0.00');
});
