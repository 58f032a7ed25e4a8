import { createAccount } from '@/data/areas/money/ledger/accounts';

import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/locators';

const PASTE = [
  'Elm Bank: $4.65 spent at STARBUCKS on 1/4/27, card ending 5150. Balance: $950.00.',
  '731904 is your code for a $64.00 purchase at HAT SHOP.',
  'Elm Bank: $20.00 spent at CHIPOTLE on 1/5/27, card ending 5150. Balance: $930.00.',
].join('\n');

test('pasted messages are saved once to the chosen account, and a question finds them', async ({
  app,
  page,
}) => {
  await app.open({
    path: '/capture',
    fill: async ({ act }) => {
      await act(createAccount, { name: 'Checking', kind: 'bank', currency: 'USD' });
      await act(createAccount, { name: 'Visa', kind: 'card', currency: 'USD' });
    },
  });
  const field = page.getByRole('textbox', { name: 'Quick add' });
  await field.fill(PASTE);
  await expect(page.getByText('2 payments in these messages')).toBeVisible();
  await page.getByRole('radio', { name: 'Visa' }).click();
  await expectAccessible(page);
  await button(page, 'Confirm').click();
  await expect(page.getByText('2 entries saved')).toBeVisible();

  await page.goto('/capture');
  await field.fill(PASTE);
  await expect(page.getByText(/2 messages were added before/)).toBeVisible();
  await field.fill('how much on food with the Visa this month?');
  await expect(page.getByTestId('answer')).toContainText('$24.65');
  await button(page, 'See the transactions').click();
  await expect(page.getByTestId('search-total')).toContainText('24.65');
});
