import { expect, test } from './support/fixtures';
import { button } from './support/locators';

const STATEMENT = 'Date,Description,Amount\n2027-01-02,Bakery,-4.50';

/** What the system does with a share: it posts a form to the address in the app's manifest. */
async function share(page, content: { text?: string; file?: string }) {
  const manifest = await (await page.request.get('/manifest.webmanifest')).json();
  await page.goto('about:blank');
  await page.evaluate(
    ([origin, { action, method, enctype, params }, { text, file }]) => {
      const form = Object.assign(document.createElement('form'), { method, enctype });
      const input = form.appendChild(document.createElement('input'));
      if (file) {
        const chosen = new DataTransfer();
        chosen.items.add(new File([file], 'bank.csv'));
        Object.assign(input, { type: 'file', name: params.files[0].name, files: chosen.files });
      } else {
        Object.assign(input, { name: params.text, value: text });
      }
      form.action = origin + action;
      document.body.appendChild(form).submit();
    },
    [new URL((await page.request.get('/')).url()).origin, manifest.share_target, content],
  );
}

test.use({ serviceWorkers: 'allow' });

test('shared text waits for Confirm, and a shared or dropped statement opens its preview', async ({
  app,
  page,
}) => {
  await app.open();
  const spent = page.getByTestId('spent-card');
  await expect(spent).toContainText('$0.00');
  const dataTransfer = await page.evaluateHandle((text) => {
    const dragged = new DataTransfer();
    dragged.items.add(new File([text], 'bank.csv'));
    return dragged;
  }, STATEMENT);
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await expect(button(page, 'Import 1 transaction')).toBeVisible();

  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await share(page, { file: STATEMENT });
  await expect(button(page, 'Import 1 transaction')).toBeVisible();

  await share(page, { text: 'Café & cake 12' });
  await button(page, 'Confirm').click();
  await expect(spent).toContainText('−$12.00 · Café & cake');

  await page.reload();
  await button(page, 'Hide amounts').click();
  await expect(spent).toContainText('••••');
  await page.goto('/');
  await expect(button(page, 'Show amounts')).toBeVisible();
  await expect(page.locator('body')).not.toContainText('$');
  await page.goto('/capture?text=taxi%207');
  await expect(page.getByText('−$7.00')).toBeVisible();
});
