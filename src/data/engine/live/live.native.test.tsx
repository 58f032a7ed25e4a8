import { render, waitFor } from '@testing-library/react-native';

import { addTransaction } from '@/data/areas/money/ledger/transactions';
import { accountBalances } from '@/data/areas/money/sums/balances';
import { seedAccountId } from '@/data/areas/settings/actions';
import { openTestApp } from '@/data/testing/test-app';

import { StoreProvider, useLive } from './live';

test('a screen that opens again never shows a result from before the last write', async () => {
  jest.useFakeTimers();
  const { store, act } = await openTestApp();
  const shown = [];
  function Balance() {
    shown.push(useLive(accountBalances)?.[0].balance);
    return null;
  }
  const app = (isOpen) => <StoreProvider store={store}>{isOpen && <Balance />}</StoreProvider>;
  const { rerender } = render(app(true));
  await waitFor(() => expect(shown).toContain(0));

  rerender(app(false));
  await act(addTransaction, { type: 'expense', amount: 250, accountId: seedAccountId('USD') });
  shown.length = 0;
  rerender(app(true));
  await waitFor(() => expect(shown).toContain(-250));
  expect(shown).not.toContain(0);
});
