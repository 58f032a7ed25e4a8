import { strToU8, zipSync } from 'fflate';

import { createAccount } from '@/data/areas/money/ledger/accounts';
import { addTransaction } from '@/data/areas/money/ledger/transactions';

import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/locators';

const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function chooseFile(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

const STATEMENT = `Date;Description;Amount;Balance
02/01/2027;STARBUCKS 4411;-4,50;10,00
03/01/2027;TESCO STORES 2041;-32,10;10,00
04/01/2027;SALARY ACME;1.200,00;10,00
Pending;UBER TRIP;-9,00;`;

test('a bank file is asked about, matched, imported once and undone', async ({ app, page }) => {
  await app.open({
    path: '/settings',
    async fill({ act }) {
      const { id } = await act(createAccount, {
        name: 'Checking',
        kind: 'bank',
        currency: 'USD',
        openingBalance: 50_000,
      });
      await act(addTransaction, {
        type: 'expense',
        amount: 450,
        accountId: id,
        day: '2027-01-01',
        note: 'Coffee',
        categoryId: 'category.food',
      });
    },
  });
  await page.getByRole('button', { name: /^Import/ }).click();
  await chooseFile(page, 'statement.pdf', '%PDF-1.7');
  await expect(shown(page, 'It is a PDF.')).toBeVisible();

  await chooseFile(page, 'statement.csv', STATEMENT);
  await expect(button(page, 'Answer above to import')).toBeDisabled();
  await page.getByRole('button', { name: /Choose an account/ }).click();
  await page.getByRole('radio', { name: /Checking/ }).click();
  await page.getByRole('radio', { name: 'Jan 2, 2027' }).click();
  await expect(shown(page, 'leave today’s balance as it is')).toBeVisible();
  await expect(page.getByTestId('import-row').filter({ hasText: 'TESCO' })).toContainText(
    'Groceries',
  );
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Skipped 1' }).click();
  await expect(shown(page, 'Row 5 · Still pending')).toBeVisible();
  await button(page, 'Review').click();
  const match = page.getByRole('checkbox', { name: 'Same payment: STARBUCKS 4411' });
  await match.click();
  await expect(button(page, 'Import 3 transactions')).toBeEnabled();
  await match.click();
  await button(page, 'Import 2 transactions').click();
  await expect(shown(page, 'Imported 2 transactions')).toBeVisible();

  await chooseFile(page, 'statement (1).csv', STATEMENT);
  await expect(shown(page, '3 are here already')).toBeVisible();
  await expect(button(page, 'Nothing new to import')).toBeDisabled();
  await page.goto('/money');
  await expect(page.getByTestId('transaction-row').filter({ hasText: 'TESCO' })).toBeVisible();
  await button(page, 'Accounts').click();
  await expect(page.getByRole('button', { name: /^Checking.*\$500\.00/ })).toBeVisible();

  await page.goto('/import');
  await button(page, 'Undo the import of statement.csv').click();
  await button(page, 'Undo import').click();
  await expect(shown(page, 'Import undone')).toBeVisible();
  await page.goto('/money');
  await expect(page.getByTestId('transaction-row')).toHaveText([/Coffee/]);
});

test('habits, tasks and workouts come in from their empty screens', async ({ app, page }) => {
  async function bring(link, name, content, what, answer?) {
    await button(page, link).click();
    await chooseFile(page, name, content);
    if (answer) {
      await page.getByRole('radio', { name: answer }).click();
    }
    await button(page, `Import ${what}`).click();
    await expect(shown(page, `Imported ${what}`)).toBeVisible();
    await button(page, 'Back').filter({ visible: true }).click();
  }
  await app.open({ path: '/habits' });
  const loop = zipSync({
    'Habits.csv': strToU8(
      'Position,Name,Question,Description,NumRepetitions,Interval,Color\n001,Meditación,,,1,1,#fff',
    ),
    '001 Meditacin/Checkmarks.csv': strToU8('2027-01-05,2\n2027-01-04,2'),
  });
  await bring('Import from Loop', 'Loop Habits CSV.zip', loop, '1 habit');
  await expect(shown(page, 'Meditación')).toBeVisible();

  await page.getByRole('tab', { name: 'Tasks' }).click();
  const project = 'TYPE,CONTENT,PRIORITY,INDENT,DATE,DATE_LANG\ntask,Water the ferns,1,1,today,en';
  await bring('Import from Todoist', 'Home.csv', project, '1 task');
  await expect(shown(page, 'Water the ferns')).toBeVisible();

  await page.getByRole('tab', { name: 'Workouts' }).click();
  await page.getByRole('tab', { name: 'History' }).click();
  const sets =
    'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps\n2027-01-04 18:00:00,Leg day,45m,Squat (Barbell),1,135,5';
  await bring('Import from Strong or Hevy', 'strong.csv', sets, '1 workout', 'Pounds');
  await expect(shown(page, 'Leg day')).toBeVisible();
});

test("a transfer in two banks' files is offered as one", async ({ app, page }) => {
  const header = 'Date,Payee,Debit,Credit\n';
  await app.open({ path: '/import' });
  await chooseFile(page, 'Main.csv', `${header}2027-01-04,Transfer to savings,100.00,`);
  await button(page, 'Import 1 transaction').click();
  await chooseFile(page, 'Savings.csv', `${header}2027-01-05,From J Smith,,100.00`);
  await page.getByRole('button', { name: /Choose an account/ }).click();
  await page.getByRole('radio', { name: /New account/ }).click();
  await button(page, 'Review').click();
  await expect(page.getByRole('checkbox', { name: 'Transfer: From J Smith' })).toBeChecked();
  await expect(shown(page, 'Main: Transfer to savings')).toBeVisible();
  await button(page, 'Import 1 transaction').click();
  await expect(button(page, 'Undo the import of Savings.csv')).toBeVisible();
  await page.goto('/money');
  await expect(page.getByTestId('transaction-row')).toHaveText([/Main.*Savings/]);
});
