import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, tab, topSheet } from './support/locators';

test('tabs, cards and first steps follow what is used, and outlast a look at sample data', async ({
  app,
  page,
}) => {
  await app.open({ fresh: true });
  await button(page, 'Get started').click();
  const steps = page.getByTestId('first-steps');
  await expect(steps).toContainText('0 of 4');

  await button(page, 'Customize').click();
  for (const name of [/^Habits/, /^XP/]) {
    await page.getByRole('switch', { name }).click();
  }
  await expect(page.getByTestId('order-row')).toHaveText(['Money', 'Tasks', 'Workouts', 'Review']);
  await button(page, 'Options for Tasks').click();
  await topSheet(page).getByText('Move up').click();
  await button(page, 'Back').click();

  await button(page, 'Try sample data').click();
  await expect(page.getByTestId('safe-to-spend')).toBeVisible();
  await button(page.getByRole('region', { name: 'Sample data' }), 'Remove').click();

  await expect(steps).toContainText('0 of 3');
  await expect(page.getByRole('main')).toContainText(/Add a task.*Spent in January/);
  await expect(tab(page, 'Habits')).toBeHidden();
  await expect(page.getByText('Missions')).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Quick add').click();
  await field(page, 'Quick add').fill('ran 5 km in 28 min');
  await page.keyboard.press('Enter');
  await expect(topSheet(page)).toContainText('Confirm');
  await expect(topSheet(page)).not.toContainText('XP');
});
