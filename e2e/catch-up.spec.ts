import { BACK_ON, leaveLife } from '@/data/testing/absence';

import { expect, expectAccessible, test } from './support/fixtures';

test('two weeks away are skipped, found again, settled on one screen and undone', async ({
  app,
  page,
}) => {
  const button = (name) => page.getByRole('button', { name }).filter({ visible: true });
  const findAgain = async () => {
    await button('Settings').click();
    await button(/^Catch up.*Away/).click();
  };
  await app.open({ today: BACK_ON, fill: leaveLife });
  await expect(page.getByText('14 days away')).toBeVisible();
  await expect(button('See it')).toBeHidden();
  await expect(page.getByText('Not logged: Feb 4')).toBeVisible();
  await expect(page.getByTestId('tasks-card')).toContainText(/left.?Rent.*Phone.*Task 1.*8 more/);

  await button('Not now').click();
  await expect(page.getByText('14 days away')).toBeHidden();
  await page.reload();
  await findAgain();
  await page.getByRole('checkbox', { name: 'Rent, Wed, Feb 10' }).click();
  await expect(page.getByText('Expected $1,800.00')).toBeVisible();
  const balance = page.getByLabel('What is in Checking now?');
  await balance.fill('lots');
  await button(/^Catch up$/).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await balance.fill('1,310');
  await expect(page.getByText('Count the missing $490.00 as')).toBeVisible();
  await expectAccessible(page);
  await button(/^Catch up$/).click();
  await expect(page.getByText('You’re caught up')).toBeVisible();
  await button(/^Back$/).click();
  await expect(page.getByTestId('spent-card')).toContainText('$1,090.00');
  await expect(page.getByTestId('tasks-card')).toContainText('4 left');

  await findAgain();
  await expect(page.getByText('Expected $1,310.00')).toBeVisible();
  await button('Undo it all').click();
  await expect(page.getByText('Expected $2,400.00')).toBeVisible();
  await expect(page.getByText('11 overdue tasks')).toBeVisible();
});
