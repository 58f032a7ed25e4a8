import { createAccount } from '@/data/areas/money/ledger/accounts';
import { createRepeat } from '@/data/areas/money/repeats/rules';
import { setBalance } from '@/data/areas/money/stated/actions';

import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/locators';

const shown = (page, text) => page.getByText(text).filter({ visible: true });
const rowsOf = (page) => page.getByTestId('transaction-row').filter({ visible: true });

async function withAccounts({ act }) {
  await act(createAccount, { name: 'Checking', kind: 'bank', currency: 'USD' }, 'bank');
  await act(createAccount, { name: 'Visa', kind: 'card', currency: 'USD' }, 'card');
}

async function preview(page, line) {
  await page.getByRole('textbox', { name: 'Quick add' }).fill(line);
  await page.keyboard.press('Enter');
}

test('the preview shows its guess and the bill, asks about cash, and outlasts midnight', async ({
  app,
  page,
}) => {
  await app.open({
    path: '/capture',
    time: '23:58',
    async fill(data) {
      await withAccounts(data);
      await data.act(setBalance, 'account.cash.USD', 1000);
      await data.act(createRepeat, {
        type: 'expense',
        amount: 4500,
        currency: 'USD',
        accountId: 'bank',
        note: 'Internet',
        schedule: { unit: 'month', interval: 1 },
        nextOn: '2027-01-07',
        postsItself: true,
      });
    },
  });
  await preview(page, 'tacos 12, paid the internet 45');
  const [tacos, internet] = [0, 1].map((at) => page.getByTestId('entry').nth(at));
  await expect(internet).toContainText(/Pays the bill due Jan 7.*It counts once.*Checking/);
  await expect(tacos).toContainText(/Cash is a guess.*Cash only has \$10\.00/);
  await expectAccessible(page);
  await tacos.getByRole('radio', { name: 'Visa' }).click();
  await expect(tacos).not.toContainText('only has');

  await app.setClock('2027-01-07', '00:01');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(tacos).toContainText('Yesterday');
  await expect(tacos.getByRole('radio', { name: 'Visa' })).toBeChecked();
  await button(page, 'Confirm').click();
  await expect(shown(page, '2 entries saved')).toBeVisible();
  await page.goto('/money');
  await expect(rowsOf(page)).toHaveText([/Internet.*Checking · Matched/, /Tacos.*Visa/]);

  await rowsOf(page).first().click();
  await button(page, '2 records, counted once').click();
  await button(page, 'Take apart: Internet').click();
  await expect(rowsOf(page)).toHaveCount(3);
});

test('a statement asks in view, and what is left unanswered waits to be checked', async ({
  app,
  page,
}) => {
  await app.open({
    path: '/capture',
    async fill(data) {
      await withAccounts(data);
      await data.act(setBalance, 'bank', 89_000);
    },
  });
  await preview(page, 'coffee 4.50, haircut 40');
  await button(page, 'Confirm').click();
  await expect(shown(page, '2 entries saved')).toBeVisible();
  await expect(shown(page, 'counted twice')).toHaveCount(0);

  await page.goto('/import');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  const rows = ['STARBUCKS,4.50,', 'HOLY MOSES,40,', 'PAYROLL,,2000'].map(
    (row) => `2027-01-06,${row}`,
  );
  const buffer = Buffer.from(['Date,Payee,Debit,Credit', ...rows].join('\n'));
  await (await chooser).setFiles({ name: 'Checking.csv', mimeType: 'text/plain', buffer });
  await expect(page.getByRole('radiogroup', { name: 'Same payment: HOLY MOSES' })).toBeVisible();
  await expect(button(page, 'Answer above to import')).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Came after' }).click();
  await button(page, 'Import 2 transactions').click();
  await expect(shown(page, 'Imported 2 transactions')).toBeVisible();

  await page.goto('/');
  await button(page, 'Check').click();
  await expect(page.getByTestId('doubt')).toHaveText(/Haircut.*HOLY MOSES/);
  await expectAccessible(page);
  await button(page, 'Same payment').dblclick();
  await expect(page.getByTestId('doubt')).toContainText('It now counts once');
  await page.goto('/accounts');
  await expect(button(page, /^Checking.*\$2,845\.50/)).toBeVisible();
});
