import { screen, waitFor } from '@testing-library/react-native';

import { createHabit, NEW_HABIT } from '@/data/areas/habits/actions';
import { habitOn } from '@/data/areas/habits/details';
import { createTask } from '@/data/areas/tasks/actions';
import { pressReminder, remindersOf, resumeAt } from '@/testing/phone-events';
import { renderApp } from '@/testing/render-app';

test("a reminder's Done finishes its own day once, also after midnight, and a tap opens it", async () => {
  const ids = { task: '', habit: '' };
  const app = await renderApp('/', {
    async fill({ act }) {
      const repeat = { unit: 'day', interval: 1 } as const;
      ids.task = (await act(createTask, { title: 'Pills', dueTime: '20:00', repeat })).id;
      ids.habit = (
        await act(createHabit, { ...NEW_HABIT, name: 'Read', reminderTime: '21:00' })
      ).id;
    },
  });
  await waitFor(() => expect(remindersOf(ids.task).length).toBeGreaterThan(2));
  const [lastNight] = remindersOf(ids.habit);
  const [, onThursday, onFriday] = remindersOf(ids.task);

  await resumeAt('2027-01-07T00:10');
  await pressReminder(lastNight, 'done');
  const total = async (day) => (await app.read(habitOn, ids.habit, day))?.total;
  await waitFor(async () => expect(await total('2027-01-06')).toBe(1));
  expect(await total('2027-01-07')).toBe(0);

  // Wednesday's pills were missed, and the system delivers Thursday's Done twice.
  await resumeAt('2027-01-07T20:01');
  await pressReminder(onThursday, 'done');
  await screen.findByText('All done');
  await pressReminder(onThursday, 'done');
  await pressReminder(onFriday);
  expect(await screen.findByLabelText('Due date: Tomorrow')).toBeOnTheScreen();
  expect(await app.read((db) => db.get('tasks', ids.task))).toMatchObject({ round: 1 });
});
