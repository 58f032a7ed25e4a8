import type { ReactNode } from 'react';

import type { SpendingAccount } from '@/data/areas/catch-up/money';
import { isOwedKind } from '@/domain/money/accounts';
import { type Minor, minor } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { ChipField } from '@/ui/controls/chip-field';
import { Card } from '@/ui/layout/card';
import { Accent } from '@/ui/theme/theme';

import { asShown, parseBalance } from '../money';
import { AmountField } from '../shared/amount-field';
import type { BalanceDraft } from './draft';

interface BalanceCardProps {
  account: SpendingAccount;
  expected: Minor;
  draft: BalanceDraft;
  error: string | undefined;
  onChange: (draft: BalanceDraft) => void;
}

export function BalanceCard(props: BalanceCardProps): ReactNode {
  const { account, expected, draft, error, onChange } = props;
  const { t, format } = useText();
  const { name, kind, currency } = account;
  const typed = parseBalance(draft.text, account, format.marks);
  const shortfall = typed.ok ? minor(expected - typed.value) : 0;
  return (
    <Accent value="money">
      <Card>
        <AmountField
          label={t(isOwedKind(kind) ? 'catchUp.balance.owed' : 'catchUp.balance.held', { name })}
          allowZero
          allowNegative
          currency={currency}
          value={draft.text}
          placeholder={t('catchUp.balance.optional')}
          hint={t('catchUp.balance.expected', {
            amount: format.money(asShown(kind, expected), currency),
          })}
          error={error}
          onChangeText={(text) => onChange({ ...draft, text })}
        />
        {shortfall > 0 && (
          <ChipField
            label={t('catchUp.balance.countAs', {
              amount: format.money(minor(shortfall), currency),
            })}
            options={[
              { value: 'spending', label: t('catchUp.balance.spending') },
              { value: 'correction', label: t('catchUp.balance.correction') },
            ]}
            value={draft.countsAsSpending ? 'spending' : 'correction'}
            onChange={(choice) => onChange({ ...draft, countsAsSpending: choice === 'spending' })}
          />
        )}
      </Card>
    </Accent>
  );
}
