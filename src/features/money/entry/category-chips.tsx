import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Split from 'lucide-react-native/icons/split';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Category } from '@/data/areas/money/lists';
import { categoryKindOf } from '@/domain/money/transactions';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { OptionPicker } from '@/ui/pickers/option-picker';

import { categoryName } from '../../shared/names';
import { categoryOptions } from '../options';
import { SplitSheet } from './split-sheet';
import type { TransactionForm } from './use-entry';

const SHOWN = 5;

/** The most used categories, the way to all the others, and Split and Refund. */
export function CategoryChips({
  entry,
  mostUsed,
}: {
  entry: TransactionForm;
  mostUsed: Category[];
}): ReactNode {
  const { t, format } = useText();
  const [open, setOpen] = useState<'all' | 'split' | null>(null);
  const { draft, input, categories, set } = entry;
  const kind = categoryKindOf(draft.type);
  const all = categoryOptions(categories, kind, draft.categoryId);
  const shown = categoryOptions(mostUsed, kind).slice(0, SHOWN);
  const chosen = all.find(({ value }) => value === draft.categoryId);
  if (chosen && !shown.some(({ value }) => value === chosen.value)) {
    shown.splice(SHOWN - 1, 1, chosen);
  }
  const isRefund = draft.type === 'refund';
  const close = (): void => setOpen(null);

  const parts = input.splits?.map(({ categoryId, amount }, index) => {
    const category = categories.find(({ id }) => id === categoryId);
    const label = `${categoryName(t, category)} ${format.money(amount, draft.currency)}`;
    return (
      <Chip
        key={`${index} ${categoryId}`}
        icon={category?.icon}
        label={label}
        selected
        onPress={() => setOpen('split')}
      />
    );
  });
  return (
    <Row wrap role="group" aria-label={t('money.category')}>
      {parts ??
        shown.map(({ value, label, icon }) => (
          <Chip
            key={value}
            icon={icon}
            label={label}
            selected={value === draft.categoryId}
            onPress={() => set({ categoryId: value })}
          />
        ))}
      {!parts && (
        <Chip
          icon={Ellipsis}
          label={t('common.more')}
          accessibilityLabel={t('money.entry.moreCategories')}
          onPress={() => setOpen('all')}
        />
      )}
      <Row wrap style={styles.group}>
        <Chip icon={Split} label={t('money.entry.split')} onPress={() => setOpen('split')} />
        {kind === 'expense' && (
          <Chip
            icon={Undo}
            tone="blue"
            label={t('money.types.refund')}
            selected={isRefund}
            onPress={() => entry.setType(isRefund ? 'expense' : 'refund')}
          />
        )}
      </Row>
      {open === 'split' && <SplitSheet entry={entry} onClose={close} />}
      {open === 'all' && (
        <OptionPicker
          title={t('money.category')}
          options={all}
          value={draft.categoryId}
          onChange={(categoryId) => set({ categoryId })}
          onClose={close}
          footer={
            <Button
              small
              variant="secondary"
              icon={Plus}
              label={t('money.categories.new')}
              onPress={() => router.push(`/category-form?kind=${kind}`)}
            />
          }
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ group: { maxWidth: '100%' } });
