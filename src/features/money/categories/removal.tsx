import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import { budgetMonth, type BudgetStatus } from '@/data/areas/money/budgets/month';
import {
  countCategoryRecords,
  deleteCategory,
  setCategoryArchived,
} from '@/data/areas/money/categories';
import type { Category } from '@/data/areas/money/lists';
import { useStore } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { FieldError } from '@/ui/controls/field';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { OptionPicker } from '@/ui/pickers/option-picker';

import { useAction } from '../../shared/use-action';
import { categoryOptions } from '../options';

/** What a category holds that must go somewhere. */
interface Holdings {
  hasRecords: boolean;
  budget: BudgetStatus | undefined;
}

/** Archives or deletes a category. */
export function Removal({
  category: { id, kind, archived },
  all,
  onSaved,
}: {
  category: Category;
  all: Category[];
  onSaved: () => void;
}): ReactNode {
  const { t, format } = useText();
  const store = useStore();
  const [asking, setAsking] = useState<Holdings | null>(null);
  const archive = useAction(setCategoryArchived, {
    message: t(archived ? 'money.categories.restored' : 'money.categories.archivedNow'),
    undo: true,
    onSaved,
  });
  const remove = useAction(deleteCategory, {
    message: t('money.categories.deleted'),
    undo: true,
    onSaved,
  });
  const heirs = categoryOptions(all, kind).filter(({ value }) => value !== id);

  async function startRemoving(): Promise<void> {
    const hasRecords = (await store.read(countCategoryRecords, id)) > 0;
    const budget = (await store.read(budgetMonth)).budgets.find(
      ({ category }) => category.id === id,
    );
    if (hasRecords || budget) {
      setAsking({ hasRecords, budget });
    } else {
      await remove.run(id, null);
    }
  }

  const isStuck = asking?.hasRecords && heirs.length === 0;
  const footer = asking?.budget && (
    <>
      <Text variant="caption">
        {t(asking.budget.rollover ? 'money.categories.rollingBudget' : 'money.categories.budget', {
          amount: format.money(asking.budget.limit, asking.budget.currency),
        })}
      </Text>
      {!asking.hasRecords && (
        <Button
          variant="ghost"
          tone="danger"
          label={t('money.categories.deleteBudgetToo')}
          onPress={() => {
            setAsking(null);
            void remove.run(id, null);
          }}
        />
      )}
    </>
  );
  return (
    <>
      <Card rows>
        <ListRow
          icon={Archive}
          tone="gray"
          title={t(archived ? 'common.unarchive' : 'common.archive')}
          onPress={() => void archive.run(id, !archived)}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          titleTone="danger"
          title={t('common.delete')}
          onPress={startRemoving}
        />
      </Card>
      <FieldError error={isStuck ? t('money.categories.onlyOne') : undefined} />
      {asking && !isStuck && (
        <OptionPicker
          title={t(asking.hasRecords ? 'money.categories.moveTo' : 'money.categories.moveBudgetTo')}
          footer={footer}
          options={heirs}
          value={null}
          onChange={(heir) => void remove.run(id, heir)}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
