import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTask } from '@/data/areas/tasks/actions';
import { resumeAt } from '@/testing/phone-events';
import { renderApp } from '@/testing/render-app';

test('a task is planned through Move to, and ticked in the planner', async () => {
  const app = await renderApp('/planner', {
    fill: (seed) => seed.act(createTask, { title: 'Paint the hall' }),
  });
  const saved = async () => (await app.read((db) => db.rows('tasks')))[0];
  fireEvent.press(await screen.findByRole('button', { name: /^Move Paint the hall/ }));
  fireEvent.press(await screen.findByText('Thu, Jan 7'));
  await screen.findByText('Planned: Tomorrow');
  expect(await saved()).toMatchObject({ plannedDay: '2027-01-07', dueDay: null });
  fireEvent.press(screen.getByRole('checkbox', { name: 'Paint the hall' }));
  await waitFor(async () => expect(await saved()).toMatchObject({ completedOn: '2027-01-06' }));
});

test("resumed after midnight, Today has the new day's tasks and none of yesterday's ticks", async () => {
  const app = await renderApp('/tasks', {
    async fill(seed) {
      await seed.act(createTask, { title: 'Post', dueDay: '2027-01-06' });
      await seed.act(createTask, { title: 'Dentist', dueDay: '2027-01-07' });
    },
  });
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Post' }));
  await screen.findByText('All done');
  await resumeAt('2027-01-07T00:10');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Dentist' }));
  await screen.findByText('All done');
  expect(screen.queryByRole('checkbox', { name: 'Post' })).toBeNull();
  expect(await app.read((db) => db.rows('tasks', { orderBy: 'due_day' }))).toMatchObject([
    { completedOn: '2027-01-06' },
    { completedOn: '2027-01-07' },
  ]);
});
