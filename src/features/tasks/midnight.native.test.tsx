import { fireEvent, screen } from '@testing-library/react-native';

import { missionsOn } from '@/data/areas/missions/missions';
import { createTask } from '@/data/areas/tasks/actions';
import { resumeAt } from '@/testing/phone-events';
import { renderApp } from '@/testing/render-app';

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
  expect(await app.read(missionsOn, '2027-01-07')).toHaveLength(3);
  expect(screen.queryByRole('checkbox', { name: 'Post' })).toBeNull();
  expect(await app.read((db) => db.rows('tasks', { orderBy: 'due_day' }))).toMatchObject([
    { completedOn: '2027-01-06' },
    { completedOn: '2027-01-07' },
  ]);
});
