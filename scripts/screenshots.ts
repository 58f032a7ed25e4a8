import { THREE_MONTHS } from '@/data/areas/sample/life';
// Takes the README's pictures from the production build, with the sample life.
import { asDay } from '@/domain/calendar/days';

import { withDevice } from '../e2e/support/session';

const SETTLE_MS = 1000;

void withDevice(
  async ({ page, open }) => {
    async function capture(name: string): Promise<void> {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `docs/images/${name}.png`, caret: 'hide' });
    }

    await open({
      life: THREE_MONTHS,
      baseCurrency: 'EUR',
      plan: 'pro',
      today: asDay('2027-01-21'),
    });
    await page.getByTestId('worth-card').waitFor();
    await capture('home');
    for (const name of ['Money', 'Habits']) {
      await page.getByRole('tab', { name, exact: true }).first().click();
      await capture(name.toLowerCase());
    }
    await page.getByRole('tab', { name: 'Home' }).click();
    await page.getByRole('button', { name: 'Quick add' }).click();
    const line = page.getByRole('textbox', { name: 'Quick add' });
    await line.fill('Spent 20 on lunch, did my reading and remind me to call the bank on Friday');
    await line.press('Enter');
    await capture('capture');
  },
  { deviceScaleFactor: 2 },
);
