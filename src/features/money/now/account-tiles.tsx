import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { AccountBalance } from '@/data/areas/money/sums/balances';
import { isOwedKind } from '@/domain/money/accounts';
import { useText } from '@/i18n';

import { asShown } from '../accounts/wording';
import { ChipScroller } from '../chip-scroller';
import { Tile } from './tile';

/** Accounts side by side, each with its balance, opening its history. */
export function AccountTiles({ accounts }: { accounts: AccountBalance[] }): ReactNode {
  const { t, format } = useText();
  return (
    <ChipScroller>
      {accounts.map(({ id, name, kind, balance, currency }) => {
        const isOwed = isOwedKind(kind) && balance <= 0;
        return (
          <Tile
            key={id}
            testID="account-tile"
            caption={isOwed ? t('ahead.owed', { name }) : name}
            figure={format.money(isOwed ? asShown(kind, balance) : balance, currency)}
            tone={!isOwed && balance < 0 ? 'danger' : undefined}
            onPress={() => router.push({ pathname: '/account', params: { id } })}
          />
        );
      })}
    </ChipScroller>
  );
}
