import { fireEvent, screen } from '@testing-library/react-native';

import { accountBalances } from '@/data/areas/money/sums/balances';
import { renderApp } from '@/testing/render-app';

test('the keypad saves an expense, and the list shows it', async () => {
  const app = await renderApp('/money');
  fireEvent.press(await screen.findByRole('button', { name: 'Add an expense' }));
  for (const name of ['4', 'Multiply', '3', 'Save']) {
    fireEvent.press(await screen.findByRole('button', { name }));
  }
  expect(await screen.findAllByText('−$12.00')).not.toHaveLength(0);
  expect(await app.read(accountBalances)).toMatchObject([{ balance: -1200 }]);
});
