import { createTask } from '@/data/areas/tasks/actions';

import { expect, expectAccessible, test, TODAY } from './support/fixtures';

test('an open tab reminds of a task at its time, and a click opens the task', async ({
  app,
  page,
}) => {
  // Stands in for the desktop's notification centre, which a headless browser lacks.
  await page.addInitScript(() => {
    class ShownNotification extends EventTarget {
      static permission = 'granted';
      constructor(title: string) {
        super();
        Object.assign(window, {
          shown: { title, click: () => this.dispatchEvent(new Event('click')) },
        });
      }
      close() {}
    }
    Object.assign(window, { Notification: ShownNotification });
    Object.defineProperty(navigator, 'userAgent', { value: 'Desktop' });
  });
  await app.open({
    path: '/settings',
    fill: (data) =>
      data.act(createTask, { title: 'Call the bank', dueDay: TODAY, dueTime: '13:30' }),
  });
  await expect(page.getByText('reminders show only while this tab is open')).toBeVisible();
  await page.getByRole('switch', { name: 'New missions' }).click();
  await expect(page.getByRole('switch', { name: 'New missions' })).not.toBeChecked();
  await expectAccessible(page);

  await expect
    .poll(async () => {
      await page.clock.fastForward('10:00');
      return page.evaluate('window.shown?.title');
    })
    .toBe('Call the bank');
  await page.evaluate('window.shown.click()');
  await expect(page).toHaveURL(/\/task/);
});
