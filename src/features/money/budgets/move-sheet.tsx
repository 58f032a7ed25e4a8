import { type ReactNode, useState } from 'react';

import type { BudgetStatus } from '@/data/areas/money/budgets/month';
import { moveBetweenBudgets } from '@/data/areas/money/budgets/moves';
import { type Minor, minor, parseAmount } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Sheet } from '@/ui/overlays/sheet';
import { OptionField } from '@/ui/pickers/option-picker';

import { AmountField } from '../../shared/amount-field';
import { useAction } from '../../shared/use-action';
import { categoryOption } from '../options';

const leftOf = ({ available, spent }: BudgetStatus): Minor => minor(available - spent.amount);

/** The budgets that could give to this one, the one with the most to spare first. */
export function giversFor(taker: BudgetStatus, budgets: BudgetStatus[]): BudgetStatus[] {
  const spare = (budget: BudgetStatus): number => leftOf(budget) - budget.upcoming;
  return budgets
    .filter((one) => one.id !== taker.id && one.currency === taker.currency)
    .filter((one) => !one.readOnly && !taker.readOnly && leftOf(one) > 0)
    .sort((first, second) => spare(second) - spare(first));
}

/** Brings money to a budget from another. It starts out covering the overspend. */
export function MoveSheet({
  taker,
  givers,
  onClose,
}: {
  taker: BudgetStatus;
  givers: BudgetStatus[];
  onClose: () => void;
}): ReactNode {
  const { t, format } = useText();
  const { currency } = taker;
  const [fromId, setFromId] = useState(givers[0]?.id ?? '');
  const [typed, setTyped] = useState<string | null>(null);
  const giver = givers.find(({ id }) => id === fromId);
  const covered = minor(Math.min(-leftOf(taker), giver ? leftOf(giver) : 0));
  const text = typed ?? (covered > 0 ? format.amountInput(covered, currency) : '');
  const move = useAction(moveBetweenBudgets, {
    message: t('budgets.move.done'),
    undo: true,
    onSaved: onClose,
  });

  function submit(): void {
    const parsed = parseAmount(text, currency, format.marks);
    if (parsed.ok) {
      void move.run({ fromId, toId: taker.id, amount: parsed.value });
    } else {
      move.setProblems({ amount: parsed.problem });
    }
  }

  return (
    <Sheet
      title={t('budgets.move.to', { name: taker.category.name })}
      onClose={onClose}
      footer={<Button label={t('budgets.move.action')} onPress={submit} />}
    >
      <OptionField
        label={t('budgets.move.from')}
        options={givers.map((one) => ({
          ...categoryOption(one.category),
          value: one.id,
          detail: t('budgets.within', { amount: format.money(leftOf(one), currency) }),
        }))}
        value={fromId}
        hint={giver && t('budgets.within', { amount: format.money(leftOf(giver), currency) })}
        error={move.errors.fromId}
        onChange={setFromId}
      />
      <AmountField
        label={t('common.amount')}
        currency={currency}
        value={text}
        error={move.errors.amount}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Text variant="caption">{t('budgets.move.why')}</Text>
    </Sheet>
  );
}
