import { createAccount } from '@/data/areas/money/ledger/accounts';
import { addTransactions } from '@/data/areas/money/ledger/transactions';
import { setManualRate } from '@/data/areas/rates/manual';

import { expect, expectAccessible, test, TODAY } from './support/fixtures';
import { button, field, tab, topSheet } from './support/locators';

const CASH = 'account.cash.USD';
const menuItem = (page, name) => topSheet(page).getByText(name, { exact: true });

async function euroAccount(app, openingBalance) {
  await app.act(setManualRate, { currency: 'EUR', rate: 0.9, day: TODAY });
  return app.act(createAccount, { name: 'Euros', kind: 'bank', currency: 'EUR', openingBalance });
}

test('acceptance 2: at 0.9 euros to the dollar, a 90 EUR account counts as 100 USD', async ({
  app,
  page,
}) => {
  await app.open({ fill: (seed) => euroAccount(seed, 9000) });
  await expect(page.getByTestId('worth-card')).toHaveText('Net worth$100');
  await page.getByTestId('worth-card').click();
  await expect(page.getByTestId('net-worth')).toHaveText('$100.00');
  await expect(page.getByTestId('worth-accounts')).toContainText('€90.00≈ $100.00');
  await expect(page.getByText('Rates as of Jan 6, 2027')).toBeVisible();
});

test('a goal takes money from an account in another currency, and gives it back', async ({
  app,
  page,
}) => {
  await app.open({ path: '/money?tab=goals', fill: (seed) => euroAccount(seed, 90_000) });
  await button(page, 'New goal').click();
  await field(page, 'Name').fill('Bike');
  await field(page, 'Target').fill('0');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('zero');
  await field(page, 'Target').fill('600');
  await page.getByRole('button', { name: /^Deadline/ }).click();
  await topSheet(page).getByRole('button', { name: 'Next month', exact: true }).first().click();
  await topSheet(page)
    .getByRole('button', { name: /February 20,/ })
    .click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByTestId('goal-card')).toContainText('$300.00 a month until Feb 20, 2027');

  await page.getByTestId('goal-card').click();
  await button(page, 'Contribute').click();
  await button(page, 'A month’s worth: $300.00').click();
  await expect(field(page, 'Amount in Euros')).toHaveAttribute('placeholder', '270.00');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByTestId('goal-summary')).toContainText('$300.00of $600.00 · 50%');
  await button(page, 'Withdraw').click();
  await field(page, 'Amount').fill('301');
  await button(page, 'Save').click();
  await expect(topSheet(page).getByRole('alert')).toContainText('saved');
  await field(page, 'Amount').fill('100');
  await expect(topSheet(page)).toContainText('€90.00 goes back to Euros.');
  await button(page, 'Save').click();
  await expect(page.getByTestId('goal-entry')).toHaveCount(2);

  await button(page, 'Back').last().click();
  await tab(page, 'Now').click();
  await button(page, /^Net worth/).click();
  await expect(page.getByTestId('worth-accounts')).toContainText('€720.00');
  await expect(page.getByTestId('net-worth')).toHaveText('$1,000.00');
  await page
    .getByTestId('worth-goals')
    .getByRole('button', { name: /Bike.*€180\.00/ })
    .click();
  await button(page, 'More actions').click();
  await menuItem(page, 'Delete').click();
  await expect(page.getByTestId('worth-accounts')).toContainText('€900.00');
  await button(page, 'Undo').click();
  await expect(page.getByTestId('worth-accounts')).toContainText('€720.00');
});

async function aYearOfEntries(app) {
  const euros = await euroAccount(app, undefined);
  await app.act(setManualRate, { currency: 'EUR', rate: 0.75, day: '2027-01-02' });
  await app.act(addTransactions, [
    {
      type: 'income',
      amount: 100_000,
      accountId: CASH,
      day: '2026-02-10',
      categoryId: 'category.salary',
    },
    {
      type: 'expense',
      amount: 4000,
      accountId: CASH,
      day: '2026-12-31',
      categoryId: 'category.fun',
    },
    {
      type: 'income',
      amount: 10_500,
      accountId: euros.id,
      day: '2027-01-02',
      categoryId: 'category.salary',
    },
    {
      type: 'expense',
      amount: 1500,
      accountId: euros.id,
      day: '2027-01-02',
      categoryId: 'category.food',
      note: 'Tapas',
    },
    {
      type: 'expense',
      amount: 1000,
      accountId: CASH,
      day: '2027-01-03',
      categoryId: 'category.fun',
    },
  ]);
}

test('on Pro, the chart is read by touch and each report leads to its transactions', async ({
  app,
  page,
}) => {
  await app.open({ path: '/money?tab=worth', plan: 'pro', fill: aYearOfEntries });
  await expect(page.getByTestId('net-worth')).toHaveText('$1,050.00');
  await expect(page.getByTestId('worth-change')).toHaveText('+$50.00since Jul 6, 2026');
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(page.getByTestId('worth-change')).toHaveText('+$1,050.00since Feb 9, 2026');
  const chart = page.getByRole('slider', { name: 'Net worth history' });
  await chart.tap();
  await expect(chart).toHaveAttribute('aria-valuetext', /^Jul \d+, 2026: \$1,000\.00$/);
  await expectAccessible(page);

  await tab(page, 'Past').click();
  const spending = page.getByTestId('report-spending');
  await expect(spending).toHaveText('By categoryFood67%$20.00Fun33%$10.00');
  await expect(page.getByTestId('report-headline')).toContainText('Spent in January$30.00');
  await expectAccessible(page);
  await spending.getByRole('button', { name: /Food/ }).click();
  await expect(page.getByTestId('search-total')).toHaveText('1 transaction−$20.00');
  await button(page, 'Back').click();
  await button(page, 'Spending by currency').click();
  await expect(page.getByTestId('report-currencies')).toContainText(/EUR\d+%\$20\.00€15\.00/);
  await button(page, 'Back').click();
  await button(page, 'FX gains and losses').click();
  await expect(page.getByTestId('exchange-line')).toContainText(
    'Money in and out+$120.00Closing value$100.00Loss−$20.00',
  );
  await button(page, 'Back').click();
  await button(page, 'Income against spending').click();
  await page.getByTestId('report-period').click();
  await menuItem(page, 'Last year').click();
  await expect(page.getByTestId('report-months')).toContainText(
    /^Left over\+\$960\.00.*Income\$1,000\.00Spending\$40\.00$/,
  );
  await expectAccessible(page);
});

test('the free plan shows 90 days of net worth and reports, and offers Pro for the rest', async ({
  app,
  page,
}) => {
  await app.open({ path: '/money?tab=worth', fill: aYearOfEntries });
  await expect(page.getByTestId('net-worth')).toHaveText('$1,050.00');
  await expect(page.getByTestId('worth-change')).toHaveText('+$50.00since Oct 9, 2026');
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(page).toHaveURL(/paywall\?limit=historyDays/);
  await button(page, 'Close').click();
  await tab(page, 'Past').click();
  await page.getByRole('button', { name: /^October 2026/ }).click();
  await expect(page.getByTestId('report-headline')).toContainText('Spent in October 2026 · Oct 9');
  await button(page, 'Income against spending').click();
  await expect(page.getByTestId('report-months')).toContainText('Income$140.00Spending$70.00');
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^FX gains and losses/ }).click();
  await expect(page).toHaveURL(/paywall\?limit=advancedReports/);
});
