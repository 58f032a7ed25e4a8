import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AccountBalance } from '@/data/areas/money/sums/balances';
import { isOwedKind } from '@/domain/money/accounts';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { space } from '@/ui/theme/tokens';

import { asShown } from '../accounts/wording';
import { ChipScroller } from '../chip-scroller';

/** Accounts side by side, each with its balance, opening its history. */
export function AccountTiles({ accounts }: { accounts: AccountBalance[] }): ReactNode {
  const { t, format } = useText();
  return (
    <ChipScroller>
      {accounts.map(({ id, name, kind, balance, currency }) => {
        const isOwed = isOwedKind(kind) && balance <= 0;
        return (
          <Card
            key={id}
            gap={0}
            testID="account-tile"
            style={styles.tile}
            onPress={() => router.push({ pathname: '/account', params: { id } })}
          >
            <Text variant="caption">{isOwed ? t('ahead.owed', { name }) : name}</Text>
            <Text variant="strong" tabular tone={!isOwed && balance < 0 ? 'danger' : undefined}>
              {format.money(isOwed ? asShown(kind, balance) : balance, currency)}
            </Text>
          </Card>
        );
      })}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({ tile: { minWidth: 108, paddingVertical: space.sm + 2 } });
