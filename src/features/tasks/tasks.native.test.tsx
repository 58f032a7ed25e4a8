import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTask } from '@/data/areas/tasks/actions';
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
