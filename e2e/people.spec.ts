import { createAccount } from '@/data/areas/money/ledger/accounts';

import { expect, expectAccessible, test } from './support/fixtures';
import { button, tab } from './support/locators';

test('a dinner is shared with two new people, and one of them settles up', async ({
  app,
  page,
}) => {
  await app.open({ path: '/transaction-form?amount=100' });
  await button(page, 'Share').click();
  for (const name of ['Ana', 'Luis']) {
    await page.getByLabel('Find or add a person').fill(name);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('checkbox', { name })).toBeChecked();
  }
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(page.getByTestId('share-line')).toContainText('Your share $33.34');
  await button(page, 'Save').click();
  await tab(page, 'Money').click();
  await button(page, /^Ana owes you/).click();
  await button(page, 'Settle up').click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('person-balance')).toContainText('Settled up');
  await expect(
    page.getByTestId('person-line').filter({ hasText: 'Ana paid you back' }),
  ).toBeVisible();
});

test('a loan refuses a payment below its interest, and then divides the payment', async ({
  app,
  page,
}) => {
  const loan = { name: 'Car', kind: 'debt', currency: 'USD', openingBalance: -1_000_000 };
  await app.open({ path: '/account?id=car', fill: (db) => db.act(createAccount, loan, 'car') });
  await button(page, /^Add rate and payment/).click();
  await page.getByLabel('Yearly interest rate').fill('6');
  await page.getByLabel('Monthly payment').fill('40');
  await button(page, 'Save').click();
  await expect(page.getByText(/does not cover a month’s interest/)).toBeVisible();
  await page.getByLabel('Monthly payment').fill('200');
  await button(page, 'Save').click();
  await expect(page.getByTestId('loan-card')).toContainText('Paid off in November 2031');
  await button(page, 'Make a payment').click();
  await expect(button(page, 'Interest $50.00 · principal $150.00')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByTestId('account-balance')).toHaveText('$9,850.00');
});
