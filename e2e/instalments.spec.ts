import { createAccount } from '@/data/areas/money/ledger/accounts';

import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, topSheet, visible } from './support/locators';

test('a card purchase goes into instalments, shows month by month, and is paid off', async ({
  app,
  page,
}) => {
  await app.open({
    path: '/transaction-form?accountId=card&amount=1200&note=TV',
    fill: (seed) =>
      seed.act(createAccount, { name: 'Visa', kind: 'card', currency: 'USD' }, 'card'),
  });
  await button(page, 'Pay in instalments').click();
  await field(page, /^Each instalment/).fill('90');
  await button(page, 'Done').click();
  await expect(topSheet(page)).toContainText('add up to less than the price');
  await field(page, /^Each instalment/).fill('115');
  await expect(visible(page, 'instalment-quote')).toContainText('12 × $115.00 = $1,380.00');
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Spent in January \$115.00/)).toBeVisible();

  await page.goto('/instalments');
  await expect(visible(page, 'committed')).toHaveText('$1,265.00');
  await expect(visible(page, 'committed-months')).toContainText('February 2027$115.00');
  await visible(page, 'instalment-plan').click();
  await expectAccessible(page);
  await button(page, 'Pay off early').click();
  await field(page, /^What the card charges/).fill('1100');
  await button(page, 'Pay off').click();
  await expect(visible(page, 'plan-left')).toHaveText('$0.00');
  await expect(page.getByText('$165.00 saved')).toBeVisible();
});
