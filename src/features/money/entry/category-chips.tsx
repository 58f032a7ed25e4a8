import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';

import { categoryKindOf } from '@/domain/money/transactions';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { IconButton } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { GUTTER } from '@/ui/theme/tokens';

import { categoryName } from '../../shared/names';
import { categoryOptions } from '../options';
import { ChoicePicker } from './choice-picker';
import type { TransactionForm } from './use-entry';

/** Wrapped, more than four can take a third row. */
const SHOWN = { compact: 5, wrapped: 4 };

interface CategoryChipsProps {
  entry: TransactionForm;
  /** On one line, which scrolls to the chosen one. */
  compact: boolean;
  onSplit: () => void;
}

function CategoryPicker({
  entry: { draft, categories, set },
  onChosen,
  onClose,
}: {
  entry: TransactionForm;
  onChosen?: () => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useText();
  const kind = categoryKindOf(draft.type);
  return (
    <ChoicePicker
      title={t('money.category')}
      options={categoryOptions(categories, kind, draft.categoryId)}
      value={draft.categoryId}
      create={{ label: t('money.categories.new'), href: `/category-form?kind=${kind}` }}
      onChange={(categoryId) => {
        onChosen?.();
        set({ categoryId });
      }}
      onClose={onClose}
    />
  );
}

/** The chosen category alone, or those of a split. */
export function CategoryChip({ entry, onSplit }: Omit<CategoryChipsProps, 'compact'>): ReactNode {
  const { t } = useText();
  const [picking, setPicking] = useState(false);
  const { input, categories } = entry;
  const filed = (input.splits ?? [input]).map(({ categoryId }) =>
    categories.find(({ id }) => id === categoryId),
  );
  const names = filed.map((category) => categoryName(t, category)).join(' + ');
  return (
    <>
      <Chip
        icon={filed[0]?.icon ?? 'tag'}
        label={names}
        accessibilityLabel={`${t('money.category')}: ${names}`}
        onPress={input.splits ? onSplit : () => setPicking(true)}
      />
      {picking && <CategoryPicker entry={entry} onClose={() => setPicking(false)} />}
    </>
  );
}

/** The most used categories and the way to all the others, or the parts of a split. */
export function CategoryChips({ entry, compact, onSplit }: CategoryChipsProps): ReactNode {
  const { t, format } = useText();
  const [picking, setPicking] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const { draft, input, categories, set } = entry;
  const kind = categoryKindOf(draft.type);
  const all = categoryOptions(categories, kind, draft.categoryId);
  const count = compact ? SHOWN.compact : SHOWN.wrapped;
  const shown = categoryOptions(entry.mostUsed, kind).slice(0, count);
  const chosen = all.find(({ value }) => value === draft.categoryId);
  if (chosen && !shown.some(({ value }) => value === chosen.value)) {
    shown.splice(count - 1, 1, chosen);
  }
  // One that was tapped is in view already, and must stay under the finger.
  const [tapped, setTapped] = useState<string>();
  const reveal = ({ nativeEvent }: LayoutChangeEvent): void =>
    scroller.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - 3 * GUTTER),
      animated: false,
    });

  const parts = input.splits?.map(({ categoryId, amount }, index) => {
    const category = categories.find(({ id }) => id === categoryId);
    const label = `${categoryName(t, category)} ${format.money(amount, draft.currency)}`;
    return (
      <Chip
        key={`${index} ${categoryId}`}
        icon={category?.icon}
        label={label}
        selected
        onPress={onSplit}
      />
    );
  });
  const chips = shown.map(({ value, label, icon }) => {
    const isRevealed = compact && value === draft.categoryId && value !== tapped;
    return (
      <Chip
        // A new key lays the chip out again, which is when it is scrolled to.
        key={isRevealed ? `${value} revealed` : value}
        icon={icon}
        label={label}
        selected={value === draft.categoryId}
        onLayout={isRevealed ? reveal : undefined}
        onPress={() => {
          setTapped(value);
          set({ categoryId: value });
        }}
      />
    );
  });
  const more = !parts && (
    <IconButton
      icon={Ellipsis}
      variant="ghost"
      label={t('money.entry.moreCategories')}
      onPress={() => setPicking(true)}
    />
  );
  return (
    <Row wrap={!compact && !parts} gap={6} role="group" aria-label={t('money.category')}>
      {compact || parts ? (
        <ScrollView
          ref={scroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
        >
          <Row gap={6} style={styles.line}>
            {parts ?? chips}
          </Row>
        </ScrollView>
      ) : (
        chips
      )}
      {more}
      {picking && (
        <CategoryPicker
          entry={entry}
          onChosen={() => setTapped(undefined)}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1, marginLeft: -GUTTER },
  line: { paddingLeft: GUTTER },
});
