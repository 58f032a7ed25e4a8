import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type BudgetMonth, budgetMonth } from '@/data/areas/money/budgets/month';
import { type MonthSpending, monthSpending } from '@/data/areas/money/sums/month-spending';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { Reader } from '@/data/engine/store/reader';
import { type Minor, minor } from '@/domain/money/amount';
import { monthKeyOf, perDay } from '@/domain/money/budgets/terms';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { space } from '@/ui/theme/tokens';

import { standingWords } from './budgets/wording';
import { CardFigure } from './card-figure';
import { useListPrefetch } from './list/use-page';
import { TotalNotes } from './total-notes';

const NOTHING_YET = '\u00a0';

/** One query, so that the figure and its budget never disagree for a frame. */
function spendingAndBudgets(db: Reader): Promise<[MonthSpending, BudgetMonth]> {
  return Promise.all([monthSpending(db), budgetMonth(db)]);
}

/** Only budgeted categories count against the total, so it names their spending where that differs. */
function AgainstBudget({ month, allSpent }: { month: BudgetMonth; allSpent: Minor }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { total, daysLeft } = month;
  const { standing, left, text, textTone, barTone, used } = standingWords(wording, total);
  const whole = (amount: Minor): string => format.money(amount, total.currency, { whole: true });
  const daily = format.money(perDay(minor(left - total.upcoming), daysLeft), total.currency);
  return (
    <>
      <View style={styles.bar}>
        <ProgressBar value={used} tone={barTone} />
      </View>
      <Text variant="caption">
        {t(total.spent.amount === allSpent ? 'budgets.ofTotal' : 'budgets.budgeted', {
          spent: whole(total.spent.amount),
          available: whole(total.available),
        })}
        {'\n'}
        <Text variant="caption" tone={textTone}>
          {standing === 'within' ? t('budgets.perDayLeft', { amount: daily }) : text}
        </Text>
      </Text>
    </>
  );
}

/** Home's figure for the month so far, with the total budget or else the latest expense under it. */
export function SpentCard(): ReactNode {
  const { t, format } = useText();
  const { today, settings } = useAppContext();
  const [figures, budgets] = useLive(spendingAndBudgets) ?? [];
  useListPrefetch();
  const budgeted = budgets?.budgets.length ? budgets : null;
  const month = format.month(monthKeyOf(today, settings.monthStartDay));
  const latest = figures?.latest;
  const latestText = latest
    ? joinParts(format.money(minor(-latest.amount), latest.currency), latest.note)
    : t((figures?.spending.amount ?? 0) > 0 ? 'money.stated.unlogged' : 'money.nothingSpent');
  return (
    <Card
      grow
      gap={space.xs}
      testID="spent-card"
      onPress={() => router.navigate('/money?tab=transactions')}
    >
      <Text tone="muted">{t('money.spentIn', { month })}</Text>
      <CardFigure
        text={figures && format.money(figures.spending.amount, figures.spending.currency)}
      />
      {figures && budgeted ? (
        <AgainstBudget month={budgeted} allSpent={figures.spending.amount} />
      ) : (
        <Text variant="caption" numberOfLines={2}>
          {figures ? latestText : NOTHING_YET}
        </Text>
      )}
      {figures && <TotalNotes total={figures.spending} withDate={false} />}
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: space.xs } });
