import type { ReactNode } from 'react';

import { suggestedBudgets, takeSuggestedBudgets } from '@/data/areas/money/budgets/suggestions';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { space } from '@/ui/theme/tokens';

import { useAction } from '../../shared/use-action';

/** For someone with a month of spending and no budget yet. */
export function SuggestionsCard(): ReactNode {
  const { t, format } = useText();
  const { baseCurrency } = useAppContext().settings;
  const suggestions = useLive(suggestedBudgets) ?? [];
  const take = useAction(takeSuggestedBudgets, { message: t('common.saved'), undo: true });

  function accept(): void {
    ignoreSecondTap();
    void take.run();
  }

  return (
    suggestions.length > 0 && (
      <Card title={t('budgets.suggested.title')} gap={space.xs} testID="suggested-budgets">
        {suggestions.map(({ category: { id, name, icon, color }, amount }) => (
          <ListRow
            key={id}
            title={name}
            icon={icon}
            tone={color}
            value={format.money(amount, baseCurrency)}
          />
        ))}
        <Button small variant="tinted" label={t('budgets.suggested.take')} onPress={accept} />
      </Card>
    )
  );
}
