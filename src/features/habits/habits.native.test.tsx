import { fireEvent, screen } from '@testing-library/react-native';

import { createHabit } from '@/data/areas/habits/actions';
import { habitsOn } from '@/data/areas/habits/queries';
import { renderApp } from '@/testing/render-app';

test('a tap on the habit’s page ticks it and starts a streak', async () => {
  const app = await renderApp('/', { fill: ({ act }) => act(createHabit, { name: 'Meditate' }) });
  fireEvent.press(await screen.findByText('Meditate'));
  expect(await screen.findByLabelText('Current streak: 0 days')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Meditate' }));

  expect(await screen.findByLabelText('Current streak: 1 day')).toBeOnTheScreen();
  expect(await app.read(habitsOn)).toMatchObject([{ met: true }]);
});
