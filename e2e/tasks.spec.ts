import type { Locator, Page } from '@playwright/test';

import { addTasksInBulk, type BulkTask } from '@/data/areas/tasks/bulk';
import type { TestApp } from '@/data/testing/test-app';

import { expect, expectAccessible, test, TODAY } from './support/fixtures';
import { checkbox } from './support/locators';

const withTasks = (tasks: BulkTask[]) => (app: TestApp) => app.act(addTasksInBulk, tasks);
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const day = (page: Page, name: string) => page.getByRole('group', { name });

interface Point {
  x: number;
  y: number;
}

async function centerOf(target: Locator): Promise<Point> {
  await expect(target).toBeVisible();
  const box = (await target.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Real touch input, so that the browser decides between scrolling and dragging as on a phone. */
async function swipe(page: Page, from: Point, to: Point, held?: () => Promise<void>) {
  const input = await page.context().newCDPSession(page);
  await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  await held?.();
  for (let step = 1; step <= 8; step += 1) {
    const x = from.x + ((to.x - from.x) * step) / 8;
    const y = from.y + ((to.y - from.y) * step) / 8;
    await input.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

const REPORT = { id: 'report', title: 'Report', plannedDay: '2027-01-04', dueDay: '2027-01-15' };

async function expectReportPlannedForThursday(page: Page): Promise<void> {
  await expect(checkbox(day(page, 'Thursday, January 7'), 'Report')).toBeVisible();
  await page.goto('/task-form?id=report');
  await expect(button(page, 'Planned for: Tomorrow')).toBeVisible();
  await expect(button(page, 'Due date: Fri, Jan 15')).toBeVisible();
}

test('acceptance 9: a finger drags a task from Monday to Thursday', async ({ app, page }) => {
  const chores = Array.from({ length: 8 }, (_, index) => ({
    title: `Chore ${index}`,
    plannedDay: '2027-01-05',
  }));
  await app.open({ path: '/planner', fill: withTasks([REPORT, ...chores, { title: 'Someday' }]) });
  const grip = await centerOf(day(page, 'Monday, January 4').getByTestId('grip'));
  await swipe(page, grip, await centerOf(button(page, /^Thursday, January 7:/)));
  await expect(button(page, 'Thursday, January 7: 1 task')).toBeVisible();

  // Held first, a title drags straight down the list, which stays where it is.
  const title = await centerOf(button(page, /^Move Chore 0/));
  const wednesday = await centerOf(day(page, 'Wednesday, January 6'));
  await swipe(page, title, wednesday, () => expect(page.getByTestId('dragged')).toBeVisible());
  await expect(checkbox(day(page, 'Wednesday, January 6'), 'Chore 0')).toBeVisible();

  await button(page, /^Move Someday/).click();
  await button(page, 'Sun, Jan 10').click();
  await expect(button(page, 'Sunday, January 10: 1 task')).toBeVisible();
  await expectAccessible(page);

  // Not held, the same movement scrolls and moves nothing. The touch is quick by the page's clock.
  const low = await centerOf(button(page, /^Move Chore 7/));
  await page.clock.pauseAt(`${TODAY}T13:00:00Z`);
  await swipe(page, low, { x: low.x, y: low.y - 300 });
  await page.clock.resume();
  await expect(day(page, 'Monday, January 4')).not.toBeInViewport();
  await expect(button(page, 'Tuesday, January 5: 7 tasks')).toBeInViewport();
  await expectReportPlannedForThursday(page);
});

test.describe('on a wide screen', () => {
  test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

  test('acceptance 9: a mouse drags a task from Monday to Thursday', async ({ app, page }) => {
    const tasks = [REPORT, { title: 'Maybe', plannedDay: TODAY }];
    await app.open({ path: '/planner?week=2027-01-13', fill: withTasks(tasks) });
    await button(page, 'Previous week').click();
    for (const [title, place] of [
      ['Report', 'Thursday, January 7'],
      ['Maybe', 'Unplanned'],
    ] as const) {
      await button(page, `Move ${title}`).hover();
      await page.mouse.down();
      const { x, y } = await centerOf(day(page, place));
      await page.mouse.move(x, y, { steps: 8 });
      await page.mouse.up();
      await expect(checkbox(day(page, place), title)).toBeVisible();
    }
    await expectReportPlannedForThursday(page);
  });
});

test('tasks are typed in a row, ticked on Home, found again and kept', async ({ app, page }) => {
  const tasks = [{ title: 'Pay the café', dueDay: '2027-01-02', project: 'Home' }];
  await app.open({ path: '/tasks', fill: withTasks(tasks) });
  const field = page.getByRole('textbox', { name: 'Add a task' });
  await field.fill('call mum friday 4pm p1 #Home');
  for (const chip of ['Due date: Fri, Jan 8', /Time: 4:00/, 'Priority: P1', 'Project: Home']) {
    await expect(button(page, chip)).toBeVisible();
  }
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await page.keyboard.type('Stretch every day\nPost the letter\n');
  await expect(checkbox(page, 'Post the letter')).toBeVisible();
  await field.fill('buy milk #Groceries');
  await expect(button(page, 'Project: New project “Groceries”')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Edit buy milk, Groceries')).toBeVisible();
  await field.fill('x'.repeat(201));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert').filter({ hasText: '200' })).toBeVisible();
  await expect(field).toHaveValue('x'.repeat(201));
  await field.clear();
  await button(page, 'Move to today').click();
  await expect(page.getByText('Overdue')).toBeHidden();

  await tab(page, 'Home').click();
  const card = page.getByTestId('tasks-card');
  await checkbox(card, 'Stretch').click();
  await expect(card.getByText('3 left')).toBeVisible();
  await checkbox(card, 'Stretch').click();
  await expect(card.getByText('4 left')).toBeVisible();
  await checkbox(card, 'Stretch').click();
  await expect(checkbox(card, 'Stretch')).toBeChecked();
  await page.reload();
  await expect(page.getByText('5 / 200 XP')).toBeVisible();

  await page.goto('/tasks?tab=upcoming');
  await expect(checkbox(page, 'Stretch')).not.toBeChecked();
  await expect(button(page, /call mum, Priority 1, 4:00.PM, Home/i)).toBeVisible();
  await button(page, 'Search tasks').click();
  await page.getByRole('textbox', { name: 'Search tasks' }).fill('CAFE');
  await expect(checkbox(page, 'Pay the café')).toBeVisible();
});

test('the form keeps what was typed, and deleting can be undone', async ({ app, page }) => {
  await app.open({ path: '/tasks?tab=projects' });
  await button(page, 'New task').click();
  await page.getByRole('textbox', { name: 'Add a subtask' }).fill('Passport');
  await page.keyboard.type('\nCharger');
  await button(page, 'Save').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Title' }).fill('Pack');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Project: Inbox').click();
  await page.getByRole('radio', { name: 'New project' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Trip');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Project: Trip')).toBeVisible();
  await button(page, 'Save').click();

  await button(page, /^Trip/).click();
  await button(page, 'Edit Pack, 0/2').click();
  await checkbox(page, 'Charger').click();
  await expect(checkbox(page, 'Charger')).toBeChecked();
  await button(page, 'Delete').click();
  await expect(page.getByText('No open tasks')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Edit Pack, 1/2')).toBeVisible();
  await button(page, 'More actions').click();
  await button(page, 'Delete project').click();
  await tab(page, 'Inbox').click();
  await button(page, 'Edit Pack').hover();
  await page.mouse.down();
  await expect(button(page, 'Due tomorrow')).toBeVisible();
  await page.mouse.up();
  await button(page, 'Due tomorrow').click();
  await expect(button(page, 'Edit Pack, Tomorrow')).toBeVisible();
});

test('a project and its tasks are put in order, and the planner shows repeats ahead', async ({
  app,
  page,
}) => {
  const tasks: BulkTask[] = [
    { title: 'Paint', project: 'Flat', priority: 1 },
    { title: 'Sand', project: 'Flat' },
    { title: 'Stand-up', project: 'Work', dueDay: TODAY, repeat: { unit: 'day', interval: 2 } },
  ];
  await app.open({ path: '/tasks?tab=projects', fill: withTasks(tasks) });
  await button(page, 'Reorder').click();
  await button(page, 'Options for Work').click();
  await button(page, 'Move up').click();
  await button(page, 'Back').click();
  const top = async (name: RegExp) => (await centerOf(button(page, name))).y;
  await expect.poll(async () => (await top(/^Work/)) < (await top(/^Flat/))).toBe(true);

  await button(page, /^Flat/).click();
  await button(page, 'Reorder').click();
  const grips = page.getByTestId('grip');
  await swipe(page, await centerOf(grips.first()), await centerOf(grips.last()), () =>
    page.evaluate(() => new Promise<void>((drawn) => requestAnimationFrame(() => drawn()))),
  );
  await expect(page.getByTestId('order-row')).toHaveText(['Sand', 'Paint']);
  await button(page, 'Back').click();
  await expect.poll(async () => (await top(/^Edit Sand/)) < (await top(/^Edit Paint/))).toBe(true);

  await page.goto('/planner');
  await day(page, 'Friday, January 8')
    .getByRole('button', { name: 'Edit Stand-up, Repeats' })
    .click();
  await expect(button(page, 'Due date: Today')).toBeVisible();
});

test('a pasted list is swiped, selected and found by the keys', async ({ app, page }) => {
  await app.open({ path: '/tasks' });
  await page
    .getByRole('textbox', { name: 'Add a task' })
    .fill('- Milk\n- Eggs @shop\n\n- Rice\n- Bins every week');
  await button(page, 'Add 4 tasks').click();
  const milk = await centerOf(button(page, /^Edit Milk/));
  await swipe(page, milk, { ...milk, x: milk.x + 150 });
  await expect(checkbox(page, 'Milk')).toBeChecked();
  const bins = await centerOf(button(page, /^Edit Bins/));
  await swipe(page, bins, { ...bins, x: bins.x - 150 });
  await button(page, 'Skip this one').click();
  await expect(page.getByText('Skipped. Next: Wed, Jan 13')).toBeVisible();

  await button(page, 'More actions').click();
  await button(page, 'Select tasks').click();
  await button(page, /^All$/).click();
  await expectAccessible(page);
  await button(page, /^Date$/).click();
  await button(page, /^Tomorrow$/).click();
  await expect(page.getByText('2 tasks moved: Tomorrow')).toBeVisible();
  await tab(page, 'Completed').click();
  await expect(checkbox(page, 'Milk')).toBeChecked();

  await page.keyboard.press('1');
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
  await page.keyboard.press('/');
  await page.getByRole('textbox', { name: 'Search everything' }).fill('#shop');
  await expect(page.getByTestId('search-tasks')).toContainText('Eggs');
  await page.keyboard.press('Escape');
  await page.keyboard.press('q');
  await expect(page.getByRole('textbox', { name: 'Quick add' })).toHaveCount(1);
});

test('a ticked occurrence asks how much an edit or a deletion means', async ({ app, page }) => {
  const bins: BulkTask = { title: 'Bins', dueDay: TODAY, repeat: { unit: 'week', interval: 1 } };
  await app.open({ path: '/tasks', fill: withTasks([bins]) });
  await checkbox(page, 'Bins').click();
  await expect(checkbox(page, 'Bins')).toBeChecked();
  await button(page, /^Edit Bins/).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Recycling');
  await button(page, 'Save').click();
  await button(page, 'This one and all to come').click();
  await button(page, /^Edit Recycling/).click();
  await button(page, 'Delete').click();
  await button(page, 'Only this one').click();
  await expect(page.getByText('The task still repeats')).toBeVisible();
  await tab(page, 'Upcoming').click();
  await expect(checkbox(page, 'Recycling')).not.toBeChecked();
});
