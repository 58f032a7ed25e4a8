import { createBudget } from '@/data/areas/money/budgets/actions';
import { addTransaction } from '@/data/areas/money/ledger/transactions';
import { createRepeat } from '@/data/areas/money/repeats/rules';

import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, option, tab, visible } from './support/locators';

const expense = (amount, key) => ({
  type: 'expense',
  amount,
  accountId: 'account.cash.USD',
  categoryId: `category.${key}`,
});

test('a budget is made, spent from, rolled over and changed without rewriting its past', async ({
  app,
  page,
}) => {
  await app.open({
    path: '/money?tab=budgets',
    fill: (seed) => seed.act(addTransaction, expense(1500, 'fun')),
  });
  await button(page, 'New budget').click();
  await field(page, 'Monthly limit').fill('0');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await page.getByRole('button', { name: /^Category/ }).click();
  await option(page, 'Food').click();
  await field(page, 'Monthly limit').fill('260');
  await page.getByRole('switch', { name: /Roll over/ }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  const budget = visible(page, 'budget');
  await expect(budget).toContainText('$260.00 left$10.00 a day');
  await expectAccessible(page);

  await tab(page, 'Now').click();
  await button(page, 'Add transaction').click();
  await button(page, 'Food').click();
  await field(page, 'Amount').fill('274');
  await expect(page.getByText('Food: $14.00 over this month after this')).toBeVisible();
  await button(page, 'Save').click();
  await expect(visible(page, 'budget-summary')).toContainText('Over by $14.00');
  await visible(page, 'transaction-row').filter({ hasText: '274' }).click();
  await field(page, 'Amount').fill('208');
  await expect(page.getByText('Food: $52.00 left this month after this')).toBeVisible();
  await button(page, 'Save').click();
  await expect(visible(page, 'budget-summary')).toContainText('Nearly spent · $52.00 left');
  await tab(page, 'Home').click();
  await expect(visible(page, 'spent-card')).toContainText('$223.00');
  await expect(visible(page, 'budgets-card')).toHaveText('Budgets$208 of $260Nearly spent');

  await app.reopenOn('2027-02-03');
  await tab(page, 'Money').click();
  await button(page, 'Budgets').click();
  await button(page, 'Edit the Food budget').click();
  await field(page, 'Monthly limit').fill('300');
  await button(page, 'Save').click();
  await expect(budget).toContainText('$300.00 + $52.00 rolled over');
  await button(page, 'Previous month').click();
  await expect(budget).toContainText('$208.00 of $260.00');
  await button(page, 'Next month').click();
  await page.getByRole('button', { name: /^Month starts on/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('searchbox')
    .or(page.getByRole('dialog').getByRole('textbox'))
    .fill('25');
  await option(page, 'Day 25').click();
  await expect(visible(page, 'budget-total')).toContainText('22 days left');
});

test('the free plan stops at three budgets and 90 days, and keeps the form', async ({
  app,
  page,
}) => {
  await app.open({
    path: '/money?tab=budgets',
    async fill(seed) {
      for (const key of ['food', 'fun', 'gifts']) {
        await seed.act(createBudget, { categoryId: `category.${key}`, amount: 5000 });
      }
      await seed.act(addTransaction, expense(1500, 'travel'));
    },
  });
  await button(page, 'Set a budget for Travel').click();
  await field(page, 'Monthly limit').fill('75');
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/paywall/);
  await button(page, 'Close').last().click();
  await expect(field(page, 'Monthly limit')).toHaveValue('75');
  await button(page, 'Close').click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await app.reopenOn('2027-05-31');
  await expect(visible(page, 'budget')).toHaveCount(3);
  for (const month of ['April 2027', 'March 2027']) {
    await button(page, 'Previous month').click();
    await expect(page.getByRole('heading', { name: month })).toBeVisible();
  }
  await button(page, 'See Pro').click();
  await expect(page).toHaveURL(/paywall/);
});

test('a repeat starts from the entry form, is skipped once, changed once and catches up', async ({
  app,
  page,
}) => {
  await app.open({ path: '/money' });
  await button(page, 'Add transaction').click();
  await field(page, 'Amount').fill('39');
  await button(page, 'Repeat').click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  const rows = visible(page, 'transaction-row');
  await expect(rows).toContainText('Repeats monthly · Cash−$39.00');
  await tab(page, 'Ahead').click();
  await button(page, 'All repeats').click();
  await visible(page, 'occurrence').click();
  await expectAccessible(page);
  await button(page, 'Skip this one').click();
  await expect(visible(page, 'occurrence')).toContainText('Feb 6 · Skipped');
  await visible(page, 'repeat').click();
  await field(page, 'Amount').fill('42');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(visible(page, 'repeat')).toContainText('Mar 6−$42.00');
  await expectAccessible(page);

  await app.reopenOn('2027-02-20');
  await visible(page, 'occurrence').click();
  await field(page, 'Amount').fill('50');
  await button(page, 'Save for this one').click();
  await expect(visible(page, 'occurrence')).toContainText('−$50.00');
  await tab(page, 'Now').click();
  await app.reopenOn('2027-04-05');
  await expect(rows).toHaveCount(2);
  await app.reopenOn('2027-04-06');
  await expect(rows.filter({ hasText: '−$42.00' })).toHaveCount(1);
  await expect(rows.filter({ hasText: '−$50.00' })).toHaveCount(1);
});

test('a waiting bill is ticked on Home, unticked in Tasks and moved in the planner', async ({
  app,
  page,
}) => {
  const schedule = { unit: 'month', interval: 1 };
  const rent = { ...expense(78_000, 'housing'), note: 'Rent', schedule, nextOn: '2027-01-05' };
  await app.open({ fill: (seed) => seed.act(createRepeat, { ...rent, postsItself: false }) });
  const check = page.getByRole('checkbox', { name: 'Rent' }).filter({ visible: true });
  await expect(visible(page, 'tasks-card')).toContainText('Rent $780.00Yesterday');
  await check.click();
  await expect(visible(page, 'spent-card')).toContainText('$780.00');
  await tab(page, 'Tasks').click();
  await expect(page.getByRole('heading', { name: 'Done today' })).toBeVisible();
  await check.click();
  await expect(check).not.toBeChecked();
  await expectAccessible(page);
  await tab(page, 'Home').click();
  await expect(visible(page, 'spent-card')).toContainText('$0.00');

  await page.goto('/planner');
  await page.getByRole('button', { name: /^Move Rent/ }).click();
  await button(page, 'Fri, Jan 8').click();
  const friday = page.getByRole('group', { name: 'Friday' });
  await friday.getByRole('checkbox', { name: 'Rent' }).click();
  await expect(check).toBeChecked();
  await page.goto('/money');
  await expect(visible(page, 'transaction-row')).toHaveText(/^RentRepeats monthly · Cash−\$780.00/);
});
