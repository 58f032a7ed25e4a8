import { importRows } from '@/data/testing/wallet';

import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/locators';

const ROWS = [
  '2027-01-02,POS 4411 NOOKI DESIGN LONDON GBR,20.00,',
  '2027-01-03,POS 9120 NOOKI DESIGN LONDON GBR,30.00,',
  '2027-01-04,ZORP LTD 7781,5.00,',
];

test('a correction becomes a rule for the past, and what is left takes a tap', async ({
  app,
  page,
}) => {
  await app.open({ path: '/money', fill: async (seeded) => void (await importRows(seeded, ROWS)) });
  const rows = page.getByTestId('transaction-row');
  await rows.filter({ hasText: '20.00' }).click();
  await page.getByText('Groceries', { exact: true }).click();
  await page.getByRole('checkbox', { name: 'Always do this for “Nooki Design”' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('1 earlier transaction would change.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Apply').click();
  await expect(rows.filter({ hasText: 'Nooki DesignGroceries' })).toHaveCount(2);

  await button(page, 'Choose').click();
  await page.getByTestId('unfiled').getByRole('button', { name: 'Food' }).dblclick();
  await expect(page.getByText('Filed under Food')).toBeVisible();
  await button(page, 'Back').click();
  await expect(rows.filter({ hasText: 'ZorpFood' })).toBeVisible();
  await expect(page.getByText(/needs? a category/)).toBeHidden();
});
