import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { deleteTransactions } from '@/data/areas/money/ledger/transactions';
import { listRules } from '@/data/areas/money/repeats/terms';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { List } from '@/ui/layout/list';
import { showMenu } from '@/ui/overlays/overlays';
import { space } from '@/ui/theme/tokens';
import { useLatest } from '@/ui/use-latest';

import { planHref } from '../../shared/navigation';
import { OlderRecordsNotice } from '../../shared/plan-notices';
import { useAction } from '../../shared/use-action';
import { type ListItem, listItems, type MarkRow } from './list-items';
import { DayHeading, TransactionRow } from './list-rows';
import { SelectionBar } from './selection-bar';
import type { PagedSearch } from './use-page';
import type { Selection } from './use-selection';

interface TransactionListProps {
  paging: PagedSearch;
  selection: Selection;
  /** Shows each row's effect on this account. */
  accountId?: string;
  /** By day, what stands beside its heading. */
  dayFigures?: Record<string, string>;
  marks?: MarkRow[];
  /** Scrolls with the list, and brings its own space below. */
  header?: ReactNode;
  empty: ReactNode;
}

const keyOf = ({ id }: ListItem): string => id;
const kindOf = ({ kind }: ListItem): string => kind;

export function TransactionList({
  paging: { page, showMore },
  selection,
  accountId,
  dayFigures,
  marks,
  header,
  empty,
}: TransactionListProps): ReactNode {
  const text = useText();
  const { t } = text;
  const { today, settings } = useAppContext();
  const base = settings.baseCurrency;
  const rules = useLive(listRules);
  const items = useMemo(
    () =>
      page && rules && listItems(page, { text, today, base, rules, accountId, dayFigures, marks }),
    [page, rules, text, today, base, accountId, dayFigures, marks],
  );
  const remove = useAction(deleteTransactions, { message: t('money.entry.deleted'), undo: true });

  const open = useLatest((id: string, isAdjustment: boolean) => {
    const row = page?.days.flatMap(({ transactions }) => transactions).find((one) => one.id === id);
    if (row?.instalmentOfId) {
      router.push(planHref(row.instalmentOfId));
    } else if (isAdjustment && row?.paidById) {
      router.push({ pathname: '/person', params: { id: row.paidById } });
    } else if (isAdjustment) {
      const item = {
        label: t('common.delete'),
        icon: Trash,
        destructive: true,
        onPress: () => void remove.run([id]),
      };
      showMenu({ title: t('money.types.adjustment'), items: [item] });
    } else {
      router.push({ pathname: '/transaction-form', params: { id } });
    }
  });

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    return item.kind === 'day' ? (
      <DayHeading {...item} isTop={index === 0} />
    ) : (
      <TransactionRow
        {...item}
        checked={selection.ids?.has(item.id)}
        onOpen={open}
        onToggle={selection.toggle}
      />
    );
  }

  if (!page || !items) {
    return null;
  }
  const endsAtPlan = page.hidesOlder && !page.hasMore;
  return (
    <>
      {selection.ids && <SelectionBar selection={selection} page={page} />}
      <List
        // A new search starts from the top.
        key={JSON.stringify(page.filter)}
        data={items}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={renderItem}
        onEndReached={showMore}
        onEndReachedThreshold={1}
        ListHeaderComponent={<View>{header}</View>}
        ListEmptyComponent={<View>{empty}</View>}
        ListFooterComponent={
          endsAtPlan ? (
            <View style={styles.footer}>
              <OlderRecordsNotice />
            </View>
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: space.lg } });
