import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { type BudgetOverview, budgetOverview } from '@/data/areas/money/budgets/views';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { addDays, type Day } from '@/domain/calendar/days';
import { UNLOGGED } from '@/domain/money/categories';
import { moneyMonthOf } from '@/domain/money/months';
import { firstVisibleDay } from '@/domain/plans/limits';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/button';
import { StepButtons } from '@/ui/controls/step-buttons';
import { Card, SectionHeader } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { EmptyState } from '@/ui/layout/notice';

import { categoryName } from '../../shared/names';
import { openPaywall } from '../../shared/navigation';
import { OlderRecordsNotice, ReadOnlyNotice } from '../../shared/plan-notices';
import { SectionScroll } from '../section-scroll';
import { useUnloggedRow } from '../unlogged';
import { BudgetCard, openSpending, TotalCard } from './budget-cards';
import { MonthStartField } from './month-start-field';
import { SuggestionsCard } from './suggestions-card';

function MonthSteps({
  month,
  onShow,
}: {
  month: BudgetOverview;
  onShow: (day: Day) => void;
}): ReactNode {
  const { t, format } = useText();
  const { settings } = useAppContext();
  return (
    <Row>
      <StepButtons
        variant="ghost"
        previous={{
          label: t('budgets.previous'),
          disabled: month.earlier === 'none',
          onPress: () =>
            month.earlier === 'hidden'
              ? openPaywall('historyDays')
              : onShow(addDays(month.from, -1)),
        }}
        next={{
          label: t('budgets.next'),
          disabled: month.daysLeft > 0,
          onPress: () => onShow(addDays(month.to, 1)),
        }}
      >
        <Column grow gap={0}>
          <Text variant="strong" align="center" level={2} aria-live="polite">
            {format.capitalize(format.month(month.key, 'year'))}
          </Text>
          {settings.monthStartDay > 1 && (
            <Text variant="caption" align="center">
              {format.range(month)}
            </Text>
          )}
        </Column>
      </StepButtons>
    </Row>
  );
}

function Unbudgeted({ month }: { month: BudgetOverview }): ReactNode {
  const { t, format } = useText();
  const unlogged = useUnloggedRow(month);
  return (
    <>
      <SectionHeader title={t('budgets.unbudgeted')} />
      <Card rows>
        {month.unbudgeted.map(({ category, spent }) => (
          <ListRow
            key={spent.categoryId ?? ''}
            title={categoryName(t, category ?? undefined)}
            icon={category?.icon ?? 'tag'}
            tone={category?.color ?? 'gray'}
            subtitle={[spent, ...spent.notConverted]
              .filter(({ amount }) => amount !== 0)
              .map(({ amount, currency }) => format.money(amount, currency))
              .join(' · ')}
            onPress={() => openSpending(category?.id ?? null, month)}
            {...(spent.categoryId === UNLOGGED && unlogged)}
            trailing={
              category &&
              month.daysLeft > 0 && (
                <IconButton
                  variant="ghost"
                  tone="money"
                  icon={Plus}
                  label={t('budgets.budgetFor', { name: category.name })}
                  onPress={() =>
                    router.push({ pathname: '/budget-form', params: { categoryId: category.id } })
                  }
                />
              )
            }
          />
        ))}
      </Card>
    </>
  );
}

export function BudgetsSection(): ReactNode {
  const { t } = useText();
  const { today, plan, settings } = useAppContext();
  const current = moneyMonthOf(today, settings.monthStartDay);
  const [day, setDay] = useState<Day | null>(null);
  // A plan can lapse while an old month is on screen.
  const isShown =
    day && moneyMonthOf(day, settings.monthStartDay).to >= firstVisibleDay(plan, today);
  const month = useLive(budgetOverview, isShown ? day : today);
  if (!month) {
    return null;
  }
  const { budgets } = month;
  const isEmpty = budgets.length === 0 && month.daysLeft > 0;
  return (
    <SectionScroll>
      {isEmpty ? (
        <EmptyState
          icon={Gauge}
          title={t('budgets.emptyTitle')}
          text={t('budgets.emptyText')}
          action={{ label: t('budgets.new'), onPress: () => router.push('/budget-form') }}
        />
      ) : (
        <MonthSteps month={month} onShow={(shown) => setDay(shown < current.from ? shown : null)} />
      )}
      {isEmpty && <SuggestionsCard />}
      {budgets.length > 0 && <TotalCard month={month} />}
      {budgets.length === 0 && !isEmpty && (
        <EmptyState icon={Gauge} title={t('budgets.noneThatMonth')} />
      )}
      {budgets.some(({ readOnly }) => readOnly) && <ReadOnlyNotice limit="budgets" />}
      {budgets.map((budget) => (
        <BudgetCard key={budget.id} budget={budget} month={month} />
      ))}
      {month.earlier === 'hidden' && <OlderRecordsNotice />}
      {month.unbudgeted.length > 0 && <Unbudgeted month={month} />}
      {month.daysLeft > 0 && <MonthStartField />}
    </SectionScroll>
  );
}
