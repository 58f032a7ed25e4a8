import type { ReactNode } from 'react';

import type { BudgetMonth } from '@/data/areas/money/budgets/month';
import { useText } from '@/i18n';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { space } from '@/ui/theme/tokens';

import { openSection } from '../open-section';
import { standingWords } from './wording';

const ROWS = 3;

/** Above the transaction list: the budgets closest to their limits, in their usual order. */
export function BudgetSummary({ month }: { month: BudgetMonth }): ReactNode {
  const wording = useText();
  const { t } = wording;
  const all = month.budgets.map((budget) => ({ ...budget, ...standingWords(wording, budget) }));
  const fullest = [...all].sort((first, second) => second.used - first.used).slice(0, ROWS);
  return (
    <Card testID="budget-summary" gap={10} onPress={() => openSection('budgets')}>
      {all
        .filter((budget) => fullest.includes(budget))
        .map(({ id, category, text, textTone, barTone, used }) => (
          <Column key={id} gap={space.xs}>
            <Row wrap justify="space-between">
              <Text>{category.name}</Text>
              <Text variant="caption" tone={textTone} tabular>
                {text}
              </Text>
            </Row>
            <ProgressBar value={used} tone={barTone} />
          </Column>
        ))}
      {all.length > ROWS && (
        <Text variant="caption">{t('budgets.more', { count: all.length - ROWS })}</Text>
      )}
    </Card>
  );
}
