import { archiveHabit, createHabit } from '@/data/areas/habits/actions';
import { pauseHabits } from '@/data/areas/habits/breaks';
import { createRepeat } from '@/data/areas/money/repeats/rules';
import { createTask } from '@/data/areas/tasks/actions';
import { addTasksInBulk } from '@/data/areas/tasks/bulk';
import { completeTask } from '@/data/areas/tasks/completion';
import type { TestApp } from '@/data/testing/test-app';
import { asDay } from '@/domain/calendar/days';
import { MONTHLY } from '@/domain/calendar/repeat';
import { minor } from '@/domain/money/amount';

import { expect, test, TODAY } from './support/fixtures';
import { button, checkbox, field } from './support/locators';
import { tapTwice } from './support/taps';

async function fill({ act }: TestApp): Promise<void> {
  await act(addTasksInBulk, [
    { title: 'Bins', dueDay: TODAY, repeat: { unit: 'week', interval: 1 } },
    { title: 'Pills', dueDay: '2027-01-04', repeat: { unit: 'day', interval: 1 } },
    { title: 'Plants', dueDay: '2027-01-07', repeat: { unit: 'day', interval: 1 } },
    { title: 'Paint', id: 'paint', subtasks: [{ title: 'Sand' }, { title: 'Prime' }] },
    { title: 'Pack' },
    { title: 'Post', completedOn: '2027-01-05' },
    { title: 'Phone', completedOn: '2027-01-04' },
  ]);
  for (const note of ['Rent', 'Water']) {
    const bill = { type: 'expense', amount: minor(7000), accountId: 'account.cash.USD' } as const;
    await act(createRepeat, {
      ...bill,
      note,
      schedule: MONTHLY,
      nextOn: TODAY,
      postsItself: false,
    });
  }
  for (const name of ['Run', 'Swim']) {
    await act(archiveHabit, (await act(createHabit, { name })).id);
  }
}

test('a second tap on any kind of row never acts on another record', async ({ app, page }) => {
  await app.open({ fill });
  const ticked = page.getByRole('checkbox', { checked: true });
  const undo = button(page, 'Undo');

  // Two taps on a tick leave it as it was.
  for (const [path, title] of [
    ['/', 'Bins'],
    ['/', 'Rent'],
    ['/tasks', 'Pills'],
    ['/tasks?tab=upcoming', 'Plants'],
    ['/tasks?tab=inbox', 'Bins'],
    ['/planner', 'Bins'],
    ['/planner', 'Paint'],
  ] as const) {
    await page.goto(path);
    await tapTwice(checkbox(page, title), ticked);
    await expect(ticked, `${title} in ${path}`).toHaveCount(0);
    await expect(checkbox(page, title)).toHaveCount(1);
  }
  await expect(page.getByText('Task reopened')).toBeVisible();
  await checkbox(page, 'Paint').click();
  await expect(page.getByText('Done: Paint')).toBeVisible();
  await undo.click();
  await expect(ticked).toHaveCount(0);

  await page.goto('/task-search');
  await field(page, 'Search tasks').fill('pa');
  await tapTwice(checkbox(page, 'Pack'), ticked);
  await expect(ticked).toHaveCount(0);

  await page.goto('/tasks?tab=completed');
  await tapTwice(checkbox(page, 'Post'), undo);
  await expect(ticked).toHaveCount(2);
  await page.reload();
  await expect(page.getByRole('checkbox')).toHaveCount(2);

  // Two taps on what takes a row away take that row alone, so one Undo brings all back.
  await page.goto('/task-form?id=paint');
  await tapTwice(button(page, 'Remove Sand'), undo);
  await expect(page.getByText('Task deleted')).toHaveCount(1);
  await expect(button(page, /^Remove /)).toHaveCount(1);

  for (const [path, name] of [
    ['/money?tab=upcoming', /^Confirm /],
    ['/habit-archive', /^(Restore|Unarchive) /],
  ] as const) {
    await page.goto(path);
    await tapTwice(button(page, name).first(), undo);
    await undo.click();
    await expect(button(page, name).and(page.locator(':enabled')), path).toHaveCount(2);
  }

  await page.goto('/habits');
  await tapTwice(button(page, 'Meditate'), undo);
  await undo.click();
  for (const name of ['Meditate', 'Read']) {
    await expect(button(page, name)).toBeVisible();
  }
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('a second tap on a habit, a question, a mission or a pause does no more than the first', async ({
  app,
  page,
}) => {
  await app.open({
    async fill({ act, openOn }) {
      await openOn(asDay('2027-01-04'));
      const gym = await act(createHabit, { name: 'Gym', frequency: 'weekly', target: 3 });
      await act(createHabit, { name: 'Call', frequency: 'weekly' });
      for (const name of ['No cafés', 'No taxis']) {
        await act(createHabit, { name, link: 'noSpend' });
      }
      await openOn(TODAY);
      for (const day of [asDay('2027-02-01'), asDay('2027-03-01')]) {
        await act(pauseHabits, [gym.id], { fromDay: day, toDay: day });
      }
      for (const title of ['Paint', 'Pack', 'Post']) {
        await act(completeTask, (await act(createTask, { title })).id);
      }
    },
  });
  const ticked = page.getByRole('checkbox', { checked: true });
  const undo = button(page, 'Undo');

  for (const name of ['Gym', 'Call']) {
    await tapTwice(checkbox(page, name), ticked);
    await expect(ticked, name).toHaveCount(0);
    await expect(page.getByText('Tick removed')).toBeVisible();
  }

  await tapTwice(button(page, 'I didn’t spend').first(), page.getByText('Saved'));
  await undo.click();
  await expect(button(page, 'I didn’t spend')).toHaveCount(2);

  const collected = button(page, /^Finish 3 tasks, Collected/);
  await tapTwice(button(page, /^Finish 3 tasks, 3 of 3/), collected);
  await expect(page.getByText('30 / 200 XP')).toBeVisible();
  await expect(page).toHaveURL('/');

  await button(page, /^Gym/).click();
  await tapTwice(button(page, /^Remove pause/).first(), undo);
  await undo.click();
  await expect(button(page, /^Remove pause/).and(page.locator(':enabled'))).toHaveCount(2);

  await tapTwice(button(page, 'Skip this week'), button(page, 'Don’t skip'));
  await undo.click();
  await expect(button(page, 'Skip this week')).toBeVisible();
});
