import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, option, tab, topSheet } from './support/locators';

test('sample data is marked, goes with one tap and leaves no record, XP or Undo behind', async ({
  app,
  page,
}) => {
  await app.open({ fresh: true });
  await button(page, /^Base currency/).click();
  await topSheet(page).getByRole('textbox').fill('GBP');
  await option(page, /GBP/).click();
  await button(page, 'I already have data').click();
  await page.getByText('Choose an export file').waitFor();
  await page.goBack();
  await page.getByRole('button', { name: 'Look around with sample data' }).click();
  const banner = page.getByRole('region', { name: 'Sample data' });
  await page.getByRole('checkbox', { checked: false }).first().click();
  await expectAccessible(page);
  await tab(page, 'Tasks').click();
  await field(page, 'Add a task').fill('Try it out');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Undo')).toBeVisible();
  await banner.getByRole('button', { name: 'Remove' }).click();

  await button(page, 'Get started').waitFor();
  expect(await button(page, 'Undo').count()).toBe(0);
  await button(page, 'Get started').click();
  await expect(page.getByText('0 / 200 XP')).toBeVisible();
  await expect(page.getByTestId('worth-card')).toContainText('£0');
  await expect(banner).toBeHidden();
});
