import { createAccount } from '@/data/areas/money/ledger/accounts';
import { addTransaction } from '@/data/areas/money/ledger/transactions';
import { createRepeat } from '@/data/areas/money/repeats/rules';

import { expect, expectAccessible, test } from './support/fixtures';
import { button, checkbox, field, option, tab, topSheet, visible } from './support/locators';

async function rentAndSalary(seed) {
  await seed.act(createAccount, { name: 'Bank', kind: 'bank', currency: 'USD' }, 'bank');
  const repeat = { accountId: 'bank', schedule: { unit: 'month', interval: 1 }, postsItself: true };
  await seed.act(createRepeat, {
    ...repeat,
    type: 'expense',
    amount: 60_000,
    note: 'Rent',
    nextOn: '2027-01-10',
  });
  await seed.act(createRepeat, {
    ...repeat,
    type: 'income',
    amount: 200_000,
    note: 'Pay',
    nextOn: '2027-01-25',
  });
}

test('Home asks for a balance, then leads with safe to spend, its sum and its forecast', async ({
  app,
  page,
}) => {
  await app.open({ fill: rentAndSalary });
  await button(page, /^Say how much you have/).click();
  await topSheet(page).getByText('Bank', { exact: true }).click();
  await field(page, 'Balance').fill('1000');
  await button(page, 'Save').click();
  const safe = visible(page, 'safe-to-spend');
  await expect(safe).toHaveText('Safe to spend$400.00$21.05 a day until Jan 25');
  await safe.click();
  await expect(topSheet(page)).toContainText(/Bank\+\$1,000.00.*RentJan 10−\$600.00/);
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await button(page, 'Quick add').click();
  await field(page, 'Quick add').fill('can I afford 1500?');
  await expect(visible(page, 'afford-answer')).toContainText(/\$1,100.00 short.*from Jan 25/);
  await field(page, 'Quick add').fill('');
  await page.keyboard.press('Escape');

  await button(page, 'Forecast').click();
  await button(page, 'Expected payment').click();
  await field(page, 'Amount').fill('900');
  await button(page, 'Save').click();
  await expect(visible(page, 'forecast')).toContainText(/\$400.00.*Lowest: Jan 10.*Dashed/);
  await expectAccessible(page);
});

test('a card’s statement is a bill in Tasks, and ticking it pays the card', async ({
  app,
  page,
}) => {
  await app.open({
    path: '/account?id=card',
    async fill(seed) {
      await rentAndSalary(seed);
      await seed.act(createAccount, { name: 'Visa', kind: 'card', currency: 'USD' }, 'card');
      await seed.act(addTransaction, {
        type: 'expense',
        amount: 7000,
        accountId: 'card',
        day: '2026-12-01',
      });
    },
  });
  await button(page, 'Closing and due days').click();
  for (const [name, day] of [
    [/^Statement closes/, 'Day 2'],
    [/^Payment is due/, 'Day 6'],
  ] as const) {
    await button(page, name).click();
    await option(page, new RegExp(`^${day}$`)).click();
  }
  await button(page, 'Save').click();
  await expect(visible(page, 'statement')).toHaveText('Statement of Jan 2$70.00Due Jan 6');
  await page.goto('/tasks');
  await checkbox(page, 'Visa').click();
  await tab(page, 'Money').click();
  await expect(visible(page, 'account-tile').filter({ hasText: 'Visa' })).toHaveText(
    'Visa, owed$0.00',
  );
});
