import { createBudget } from '@/data/areas/money/budgets/actions';
import { createAccount } from '@/data/areas/money/ledger/accounts';
import { addTransactions } from '@/data/areas/money/ledger/transactions';

import { expect, expectAccessible, test } from './support/fixtures';
import { button, option } from './support/locators';

const rows = (page) => page.getByTestId('transaction-row').filter({ visible: true });
// The list recycles its rows, so their order in the page is not the order on screen.
const row = (page, hasText) => rows(page).filter({ hasText });

async function keys(page, ...names) {
  for (const name of names) {
    await page
      .getByRole('group', { name: 'Keypad' })
      .getByRole('button', { name, exact: true })
      .click();
  }
}

test('acceptance 1: a fresh install takes a 12.50 EUR expense, and Home shows it', async ({
  app,
  page,
}) => {
  await app.open({ fresh: true });
  await button(page, 'Get started').click();
  const spent = page.getByTestId('spent-card');
  await expect(spent).toContainText('Spent in January$0.00');
  await button(page, 'Add transaction').click();
  await keys(page, '1', '2', 'Decimal mark', '5', '0');
  await button(page, 'Currency: USD').click();
  await option(page, /Euro/).click();
  const charged = await page
    .getByRole('button', { name: /^Amount in Cash/ })
    .getByText(/≈ \$1\d\.\d\d/)
    .innerText();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(spent).toContainText('−€12.50');
  await expect(spent).toContainText(charged.slice(2));
  await page.reload();
  await expect(spent).toContainText(charged.slice(2));
});

test('an expense is checked, split, edited twice, suggested again, deleted and brought back', async ({
  app,
  page,
}) => {
  await app.open({ path: '/money' });
  await button(page, 'Add an expense').click();
  const amount = page.getByRole('textbox', { name: 'Amount', exact: true });
  const note = page.getByRole('textbox', { name: 'Note' });
  await note.fill('Café Olé');
  for (const [typed, message] of [
    ['0', 'Enter more than zero.'],
    ['-4', 'Enter more than zero.'],
    ['1.234', 'Too many decimals. The most is 2.'],
    ['99999999999999', 'That number is too large.'],
  ]) {
    await amount.fill(typed);
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText(message);
  }
  await amount.fill('12');
  await keys(page, 'Plus', '4', 'Multiply', '2');
  await expect(page.getByTestId('entry-amount')).toHaveText('$20.00');
  await button(page, 'Transport').click();
  await button(page, 'Save').click();
  await expect(rows(page)).toHaveText(['Café OléTransport · Cash−$20.00']);

  await button(page, 'Add transaction').click();
  await keys(page, '9');
  await note.fill('cafe');
  await button(page, 'Café Olé').click();
  await expect(note).toHaveValue('Café Olé');
  await button(page, 'Split').click();
  await button(page, 'Add a category').click();
  await option(page, 'Fun').click();
  await page.getByRole('textbox', { name: 'Fun' }).fill('2,50');
  await button(page, 'Done').click();
  await expect(button(page, 'Transport $6.50')).toBeVisible();
  await button(page, 'Save').click();
  await expect(row(page, 'Transport + Fun')).toContainText('−$9.00');

  await row(page, '$20.00').click();
  await keys(page, '5');
  await button(page, 'Refund').click();
  await button(page, 'Save').click();
  await expect(row(page, 'Refund')).toContainText('Refund · Transport · Cash+$5.00');
  await expect(page.getByTestId('account-tile')).toContainText('−$24.00');
  await row(page, 'Refund').click();
  await expect(amount).toHaveValue('5.00');
  await button(page, 'Delete').click();
  await expect(rows(page)).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(rows(page)).toHaveCount(3);
});

test('what Save decides is in view on the smallest phone, and a tap after typing is not lost', async ({
  app,
  page,
}) => {
  const budget = { categoryId: 'category.food', amount: 1000 };
  await app.open({ path: '/transaction-form', fill: (data) => data.act(createBudget, budget) });
  await keys(page, '2', '5');
  for (const [width, height] of [
    [320, 568],
    [360, 667],
    [390, 844],
  ]) {
    await page.setViewportSize({ width, height });
    for (const name of ['Food', 'Account: Cash', 'Date: Today', 'Save']) {
      await expect(button(page, name)).toBeInViewport({ ratio: 1 });
    }
    await expect(page.getByTestId('entry-amount')).toBeInViewport({ ratio: 1 });
    await expect(page.getByText(/\$15.00 over/)).toBeInViewport({ ratio: 1 });
  }
  await page.getByRole('textbox', { name: 'Note' }).fill('Returned');
  await button(page, 'Refund').click({ delay: 100 });
  await button(page, 'Save').click();
  await expect(page.getByTestId('spent-card')).toContainText('Spent in January−$25.00');
});

test('accounts take a rate by hand, a transfer across currencies and a real balance', async ({
  app,
  page,
}) => {
  await app.open({ path: '/accounts' });
  await button(page, 'Add account').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Euros');
  await page.getByRole('button', { name: /^Currency/ }).click();
  await option(page, /Euro/).click();
  await page.getByRole('textbox', { name: 'Balance' }).fill('90');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await button(page, 'Exchange rates').click();
  await page.getByRole('button', { name: /1 USD = .* EUR/ }).click();
  await page.getByRole('textbox', { name: 'EUR for 1 USD' }).fill('0.9');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^1 USD = 0.9 EUR/ }).first()).toContainText(
    'Jan 6, 2027',
  );
  await button(page, 'Back').click();
  const euros = page.getByTestId('account-row').filter({ hasText: 'Euros' });
  await expect(euros).toContainText('€90.00≈ $100.00');

  await euros.click();
  await button(page, 'Transfer').click();
  await keys(page, '4', '5');
  await page.getByRole('textbox', { name: 'Amount received' }).fill('49');
  await button(page, 'To: Cash').click();
  await option(page, /Euros/).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Choose two different accounts.');
  await button(page, 'To: Euros').click();
  await option(page, /Cash/).click();
  await page.getByRole('textbox', { name: 'Amount received' }).fill('49');
  await button(page, 'Save').click();
  await expect(page.getByTestId('account-balance')).toHaveText('€45.00');

  await button(page, 'Set balance').click();
  await page.getByRole('textbox', { name: 'Balance' }).fill('40');
  await button(page, 'Save').click();
  await expect(page.getByTestId('marked-row').filter({ hasText: 'Stated balance' })).toContainText(
    'Difference: −€5.00',
  );
  await expect(row(page, 'Euros → Cash')).toContainText('−€45.00');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(page.getByTestId('account-row')).toHaveText([/Cash.*\$49.00/, /Euros.*€40.00/]);
});

test('the list scrolls to the free 90 days, searches, filters and changes many at once', async ({
  app,
  page,
}) => {
  await app.open({
    path: '/money',
    fill: async (data) => {
      const visa = await data.act(createAccount, { name: 'Visa', kind: 'card', currency: 'USD' });
      const fare = {
        type: 'expense',
        amount: 100,
        accountId: 'account.cash.USD',
        categoryId: 'category.transport',
        source: 'import',
      } as const;
      await data.act(addTransactions, [
        ...Array.from({ length: 70 }, () => ({ ...fare, note: 'Bus', day: '2027-01-02' })),
        { ...fare, note: 'CAFÉ solo', amount: 250, day: '2026-12-01', categoryId: 'category.fun' },
        { ...fare, note: 'Cafetería', amount: 900, day: '2026-11-01', accountId: visa.id },
        { ...fare, note: 'Old cafe', day: '2026-01-01' },
      ]);
    },
  });
  await expect(page.getByText('−$70.00', { exact: true })).toBeVisible();
  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, 'See Pro')).toBeInViewport({ timeout: 300 });
  }).toPass();

  await button(page, 'Search transactions').click();
  await page.getByRole('textbox', { name: 'Search transactions' }).fill('cafe');
  const total = page.getByTestId('search-total');
  await expect(total).toHaveText('2 transactions−$11.50');
  await expectAccessible(page);
  await button(page, 'Account').click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Visa' }).click();
  await button(page, 'Done').click();
  await expect(total).toHaveText('1 transaction−$9.00');
  await button(page, 'Clear filters').click();
  await expect(rows(page)).toHaveCount(2);

  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Change category').click();
  await option(page, 'Health').click();
  await expect(rows(page)).toHaveText([/Health/, /Health/]);
  await button(page, 'Select').click();
  await page.getByRole('checkbox', { name: /CAFÉ solo/ }).click();
  await button(page, 'Delete').click();
  await expect(total).toHaveText('1 transaction−$9.00');

  await page.goto(new URL('/category-form?id=category.health', page.url()).href);
  await button(page, 'Delete').click();
  await option(page, 'Gifts').click();
  await expect(page.getByText('Category deleted')).toBeVisible();
  await page.goto(new URL('/transactions?categoryId=category.gifts', page.url()).href);
  await expect(rows(page)).toHaveText([/Cafetería/]);
});
