import type { ReactNode } from 'react';

import { budgetMonth, type BudgetStatus } from '@/data/areas/money/budgets/month';
import type { Transaction } from '@/data/areas/money/ledger/transactions';
import { loadRates } from '@/data/areas/rates/load';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { type Minor, minor, ZERO } from '@/domain/money/amount';
import { type Filed, spendingEffect } from '@/domain/money/budgets/effect';
import { monthKeyOf, standingOf } from '@/domain/money/budgets/terms';
import { categoryKindOf } from '@/domain/money/transactions';
import { firstVisibleDay } from '@/domain/plans/limits';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';

import { useSnapshot } from '../../shared/use-snapshot';
import type { TransactionForm } from './use-entry';

const TONES = { within: 'muted', nearly: 'warning', over: 'danger' } as const;

interface LeftAfterProps {
  entry: TransactionForm;
  edited: Transaction | null;
}

function Lines({ entry, edited }: LeftAfterProps): ReactNode {
  const { t, format } = useText();
  const { today, plan } = useAppContext();
  const { accounts, others } = entry;
  const accountAmount = entry.input.accountAmount ?? entry.estimate(others.accountAmount);
  const input = { ...entry.input, accountAmount };
  // Not live, or the entry would count twice between saving and the form sliding away.
  const month = useSnapshot(budgetMonth, input.day);
  const filedUnder = (input.splits ?? [input]).map(({ categoryId }) => categoryId);
  const budgets = month?.budgets.filter(({ category }) => filedUnder.includes(category.id)) ?? [];
  const currencies = [input, edited ?? input, ...budgets].map(({ currency }) => currency);
  const rates = useLive(loadRates, [...new Set(currencies)]);
  if (
    !month ||
    !rates ||
    month.to < firstVisibleDay(plan, today) ||
    categoryKindOf(input.type) !== 'expense'
  ) {
    return null;
  }
  const isLater = input.day > today;
  const countedTo = isLater ? month.to : month.spentThrough;
  const replaced = edited && month.from <= edited.day && edited.day <= countedTo ? edited : null;

  const effectOn = (
    { category, currency }: BudgetStatus,
    filed: Omit<Filed, 'accountAmount' | 'accountCurrency'> &
      Pick<typeof input, 'accountId' | 'accountAmount'>,
  ): Minor | null => {
    const account = filed.accountAmount ? accounts.find(({ id }) => id === filed.accountId) : null;
    const priced = {
      accountAmount: filed.accountAmount ?? ZERO,
      accountCurrency: account?.currency ?? null,
    };
    return spendingEffect({ ...filed, ...priced }, category.id, currency, rates);
  };

  return budgets.map((budget) => {
    const added = effectOn(budget, input);
    if (added === null) {
      return null;
    }
    const removed = (replaced && effectOn(budget, replaced)) ?? 0;
    const spent = minor(budget.spent.amount + (isLater ? budget.datedLater : 0) + added - removed);
    const standing = standingOf(spent, budget.available);
    const key = standing === 'over' ? 'budgets.afterThisOver' : 'budgets.afterThis';
    return (
      <Text key={budget.id} variant="caption" tone={TONES[standing]} tabular>
        {t(month.daysLeft > 0 ? key : `${key}In`, {
          name: budget.category.name,
          amount: format.money(minor(Math.abs(budget.available - spent)), budget.currency),
          month: format.month(month.key),
        })}
      </Text>
    );
  });
}

/** What each budget that the entry touches will have left once it is saved. */
export function LeftAfterLine(props: LeftAfterProps): ReactNode {
  const { settings } = useAppContext();
  return <Lines key={monthKeyOf(props.entry.input.day, settings.monthStartDay)} {...props} />;
}
