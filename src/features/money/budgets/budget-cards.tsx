import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { BudgetFigures, BudgetMonth, BudgetStatus } from '@/data/areas/money/budgets/month';
import { NO_CATEGORY } from '@/data/areas/money/ledger/filter';
import { minor } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { space } from '@/ui/theme/tokens';

import { MainFigure } from '../main-figure';
import { TotalNotes } from '../total-notes';
import { giversFor, MoveSheet } from './move-sheet';
import { paceWords, standingWords } from './wording';

/** Up to today, so that the list's total is the figure that was tapped. */
export function openSpending(
  categoryId: string | null,
  { from, spentThrough: to }: BudgetMonth,
): void {
  const params = { categoryId: categoryId ?? NO_CATEGORY, type: 'expense,refund', from, to };
  router.push({ pathname: '/transactions', params });
}

function Pace({ figures, daysLeft }: { figures: BudgetFigures; daysLeft: number }): ReactNode {
  const pace = paceWords(useText(), figures, daysLeft);
  return (
    pace && (
      <Text variant="caption" tone={pace.tone} tabular>
        {pace.text}
      </Text>
    )
  );
}

function ReleaseLine({ release, currency }: BudgetFigures): ReactNode {
  const { t, format } = useText();
  return (
    release && (
      <Text variant="caption" tabular>
        {t('budgets.halves.more', {
          amount: format.money(release.amount, currency),
          day: format.day(release.day, 'short'),
        })}
      </Text>
    )
  );
}

export function TotalCard({ month: { total, daysLeft } }: { month: BudgetMonth }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { standing, left, barTone, used } = standingWords(wording, total);
  const leftLabel = t(daysLeft > 0 ? 'budgets.leftToSpend' : 'budgets.leftOver');
  return (
    <Card leads="money" testID="budget-total">
      <Row wrap justify="space-between">
        <Text tone="muted">{standing === 'over' ? t('budgets.overBudget') : leftLabel}</Text>
        {daysLeft > 0 && (
          <Text variant="caption">{t('budgets.daysLeft', { count: daysLeft })}</Text>
        )}
      </Row>
      <MainFigure
        tone={standing === 'over' ? 'danger' : 'text'}
        text={format.money(minor(Math.abs(left)), total.currency)}
      />
      <ProgressBar value={used} tone={barTone} />
      <Row wrap justify="space-between" gap={space.xs}>
        <Text variant="caption" tabular>
          {t('budgets.spentOf', {
            spent: format.money(total.spent.amount, total.currency),
            available: format.money(total.available, total.currency),
          })}
        </Text>
        <Pace figures={total} daysLeft={daysLeft} />
      </Row>
      <ReleaseLine {...total} />
      <TotalNotes total={total.spent} />
    </Card>
  );
}

export function BudgetCard({
  budget,
  month,
}: {
  budget: BudgetStatus;
  month: BudgetMonth;
}): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { id, category, currency, carried, moved, readOnly } = budget;
  const [isMoving, setMoving] = useState(false);
  const givers = month.daysLeft > 0 ? giversFor(budget, month.budgets) : [];
  const { standing, text, textTone, barTone, used } = standingWords(wording, budget);
  const spentOf = t('budgets.spentOf', {
    spent: format.money(budget.spent.amount, currency),
    available: format.money(budget.available, currency),
  });
  const edit = month.daysLeft > 0 && (
    <IconButton
      variant="ghost"
      tone="muted"
      icon={readOnly ? Lock : 'pencil'}
      label={t('budgets.editNamed', { name: category.name })}
      onPress={() => router.push({ pathname: '/budget-form', params: { id } })}
    />
  );
  return (
    <Card rows testID="budget">
      <ListRow
        title={category.name}
        subtitle={readOnly ? `${spentOf} · ${t('budgets.readOnly')}` : spentOf}
        icon={category.icon}
        tone={category.color}
        trailing={edit}
        onPress={() => openSpending(category.id, month)}
      />
      <Column gap={6} style={styles.figures}>
        <ProgressBar value={used} tone={barTone} />
        <Row wrap justify="space-between" gap={space.xs}>
          <Text variant="label" tone={textTone === 'muted' ? 'text' : textTone} tabular>
            {text}
          </Text>
          <Pace figures={budget} daysLeft={month.daysLeft} />
        </Row>
        {carried !== 0 && (
          <Text variant="caption" tabular>
            {t(carried > 0 ? 'budgets.carriedIn' : 'budgets.carriedOut', {
              limit: format.money(budget.limit, currency),
              amount: format.money(minor(Math.abs(carried)), currency),
            })}
          </Text>
        )}
        {moved !== 0 && (
          <Text variant="caption" tabular>
            {t(moved > 0 ? 'budgets.move.in' : 'budgets.move.out', {
              amount: format.money(minor(Math.abs(moved)), currency),
            })}
          </Text>
        )}
        <ReleaseLine {...budget} />
        <TotalNotes total={budget.spent} withDate={false} />
        {standing !== 'within' && givers.length > 0 && (
          <Button
            small
            variant="secondary"
            label={t('budgets.move.offer')}
            accessibilityLabel={`${t('budgets.move.offer')}: ${category.name}`}
            onPress={() => setMoving(true)}
          />
        )}
      </Column>
      {isMoving && <MoveSheet taker={budget} givers={givers} onClose={() => setMoving(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { paddingTop: space.xs, paddingBottom: space.sm } });
