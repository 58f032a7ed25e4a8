import { fireEvent, screen } from '@testing-library/react-native';

import { createGoal } from '@/data/areas/money/goals/actions';
import { addTransaction } from '@/data/areas/money/ledger/transactions';
import { renderApp } from '@/testing/render-app';

test('a contribution shows in net worth, and leaves it and the reports as they were', async () => {
  const accountId = 'account.cash.USD';
  await renderApp('/money?tab=goals', {
    async fill(app) {
      await app.act(createGoal, { name: 'Bike', target: 5000, currency: 'USD', accountId });
      await app.act(addTransaction, { type: 'income', amount: 9000, accountId });
    },
  });
  fireEvent.press(await screen.findByText('Bike'));
  fireEvent.press(await screen.findByRole('button', { name: 'Contribute' }));
  fireEvent.changeText(await screen.findByLabelText('Amount'), '20');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('+$20.00')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  fireEvent.press(await screen.findByRole('tab', { name: 'Now' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Net worth/ }));
  expect(await screen.findByTestId('net-worth')).toHaveTextContent('$90.00');
  expect(await screen.findByTestId('worth-goals')).toHaveTextContent(/\$20\.00/);
  fireEvent.press(screen.getByRole('tab', { name: 'Past' }));
  expect(await screen.findByTestId('report-income')).toHaveTextContent(/\$90\.00/);
});
