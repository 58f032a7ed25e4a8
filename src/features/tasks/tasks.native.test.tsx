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

test('the bar adds each line to the list that it is on, and hands over what is no task', async () => {
  const app = await renderApp('/tasks?tab=upcoming');
  const field = await screen.findByLabelText('Add a task');
  fireEvent.changeText(field, 'Milk\nEggs');
  fireEvent(field, 'submitEditing');
  await screen.findByText('2 tasks added');
  expect(await app.read((db) => db.rows('tasks'))).toMatchObject([
    { dueDay: '2027-01-07' },
    { dueDay: '2027-01-07' },
  ]);
  fireEvent.changeText(field, 'lunch 12');
  fireEvent.press(screen.getByText('Not a task'));
  await screen.findByRole('button', { name: 'Confirm' });
});

test('a line given to Quick add from a list is a task of that list', async () => {
  const app = await renderApp('/capture?on=tasks&dueDay=2027-01-07&text=new%20curtains');
  fireEvent.press(await screen.findByRole('button', { name: 'Confirm' }));
  await waitFor(async () =>
    expect(await app.read((db) => db.rows('tasks'))).toMatchObject([{ dueDay: '2027-01-07' }]),
  );
});
