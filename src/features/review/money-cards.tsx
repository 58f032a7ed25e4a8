import type { ReactNode } from 'react';

import type { MoneyReview } from '@/data/areas/review/money';
import type { Review } from '@/data/areas/review/review';
import { useAppContext } from '@/data/engine/live/live';
import { earlierOf } from '@/domain/calendar/days';
import { ZERO } from '@/domain/money/amount';
import { UNLOGGED } from '@/domain/money/categories';
import { moneyMonthOf, namingDayOf } from '@/domain/money/months';
import { useText } from '@/i18n';
import { ColumnChart } from '@/ui/charts/column-chart';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Column, Divider, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { space } from '@/ui/theme/tokens';

import { briefAmount, KeptLine, standingWords, TotalNotes } from '../money';
import { sliceNames } from './slice-names';

type MoneyProps = Omit<Review, 'money'> & { money: MoneyReview };

export function SpendingCard({ span, slices, money }: MoneyProps): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { spending, income, spentBySlice, largest, isLogged } = money;
  const { currency } = spending;
  const highest = Math.max(...spentBySlice);
  const columns = slices.map((slice, index) => {
    const [name, fullName] = sliceNames(wording, span, slice);
    const value = spentBySlice[index] ?? ZERO;
    return {
      name,
      value,
      figure: value === 0 ? '' : briefAmount(wording, value, currency),
      label: `${fullName}: ${format.money(value, currency)}`,
      isMarked: index === spentBySlice.findIndex((amount) => amount === highest),
    };
  });
  return (
    <Card gap={space.md} testID="review-money">
      <Column gap={2}>
        <Text variant="strong" level={2} tabular>
          {t('review.spent', { amount: format.money(spending.amount, currency) })}
        </Text>
        {income.amount > 0 && <KeptLine spent={spending.amount} earned={income.amount} />}
        {!isLogged && <Text variant="caption">{t('review.noSpending')}</Text>}
        <TotalNotes total={spending} />
      </Column>
      {highest > 0 && <ColumnChart columns={columns} tone="money" />}
      {largest.length > 0 && <Divider />}
      {largest.map(({ categoryId, name, amount }) => (
        <Row key={categoryId} wrap justify="space-between">
          <Text>
            {name ?? t(categoryId === UNLOGGED ? 'money.stated.unlogged' : 'review.noCategory')}
          </Text>
          <Text tone="muted" tabular>
            {format.money(amount, currency)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

export function BudgetsCard({ to, money: { budgets } }: MoneyProps): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today, settings } = useAppContext();
  const month = moneyMonthOf(earlierOf(to, today), settings.monthStartDay);
  return (
    <Card
      title={t('budgets.title')}
      aside={format.capitalize(format.month(namingDayOf(month)))}
      gap={space.md}
      testID="review-budgets"
    >
      {budgets.map((budget) => {
        const { text, textTone, barTone, used } = standingWords(wording, budget);
        return (
          <Column key={budget.id} gap={6}>
            <Row wrap justify="space-between">
              <Text>{budget.category.name}</Text>
              <Text variant="caption" tone={textTone} tabular>
                {text}
              </Text>
            </Row>
            <ProgressBar value={used} tone={barTone} />
          </Column>
        );
      })}
    </Card>
  );
}
