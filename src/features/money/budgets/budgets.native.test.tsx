import { fireEvent, screen } from '@testing-library/react-native';

import { createBudget } from '@/data/areas/money/budgets/actions';
import { createRepeat } from '@/data/areas/money/repeats/rules';
import { renderApp } from '@/testing/render-app';

test('confirming a bill spends from its budget', async () => {
  const categoryId = 'category.housing';
  await renderApp('/money?tab=upcoming', {
    fill: async (seed) => {
      await seed.act(createBudget, { categoryId, amount: 80_000 });
      await seed.act(createRepeat, {
        type: 'expense',
        amount: 78_000,
        accountId: 'account.cash.USD',
        categoryId,
        note: 'Rent',
        schedule: { unit: 'month', interval: 1 },
        nextOn: '2027-01-05',
        postsItself: false,
      });
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Confirm Rent, Yesterday' }));
  await screen.findByText(/Every month · Next: .*Feb 5/);
  fireEvent.press(screen.getByRole('tab', { name: 'Now' }));
  expect(await screen.findByText('Nearly spent · $20.00 left')).toBeTruthy();
});
