import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppContext } from '@/data/engine/live/live';
import { ZERO } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Touchable } from '@/ui/controls/touchable';
import { Sheet } from '@/ui/overlays/sheet';
import { space, TARGET } from '@/ui/theme/tokens';

import { AmountField } from '../../shared/amount-field';
import type { TransactionForm } from './use-entry';

/** The amount in the account's currency, which can be edited, or else in the base currency. */
export function ConvertedLine({
  entry,
  compact,
}: {
  entry: TransactionForm;
  compact: boolean;
}): ReactNode {
  const { t, format } = useText();
  const base = useAppContext().settings.baseCurrency;
  const [editing, setEditing] = useState(false);
  const { draft, input, others, estimate, problems } = entry;
  const currency = others.accountAmount;
  if (!currency) {
    const inBase = draft.currency === base ? null : estimate(base);
    return (
      <Text tone="muted" align="center" style={compact ? styles.compactLine : styles.line}>
        {inBase === null ? '' : `≈ ${format.money(inBase, base)}`}
      </Text>
    );
  }
  const label = t('money.entry.charged', {
    account: entry.accounts.find(({ id }) => id === draft.accountId)?.name ?? '',
  });
  const charged = input.accountAmount ?? estimate(currency);
  const figure = `${draft.accountAmount ? '=' : '≈'} ${format.money(charged ?? ZERO, currency)}`;
  const shown = input.amount > 0 && !charged ? t('money.entry.noRate', { currency }) : figure;
  const close = (): void => setEditing(false);
  return (
    <>
      <Touchable
        label={`${label}: ${shown}`}
        onPress={() => setEditing(true)}
        style={styles.target}
      >
        <Text tone="muted">{shown}</Text>
        <Icon icon="pencil" size={14} />
      </Touchable>
      <Sheet
        open={editing}
        title={label}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <AmountField
          label={label}
          hideLabel
          autoFocus
          currency={currency}
          value={draft.accountAmount}
          placeholder={format.amountInput(estimate(currency) ?? ZERO, currency)}
          hint={t('money.entry.chargedHint')}
          error={problems.accountAmount && format.problem(problems.accountAmount)}
          onChangeText={(accountAmount) => entry.set({ accountAmount })}
          onSubmitEditing={close}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TARGET, paddingTop: space.xs },
  compactLine: { paddingBottom: space.xs },
  target: {
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 6,
    minHeight: TARGET,
    alignItems: 'center',
    paddingHorizontal: space.md,
  },
});
