import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  countHidden,
  MAX_SEARCH_LENGTH,
  type TransactionFilter,
} from '@/data/areas/money/ledger/filter';
import { filteredTotal } from '@/data/areas/money/ledger/filtered-total';
import { useLive } from '@/data/engine/live/live';
import { isDay } from '@/domain/calendar/days';
import { TRANSACTION_TYPES } from '@/domain/money/transactions';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/button';
import { SearchField } from '@/ui/controls/text-field';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';

import { goBack } from '../../shared/navigation';
import { TotalNotes } from '../total-notes';
import { FilterBar } from './filter-bar';
import { SpreadNote } from './spread-note';
import { TransactionList } from './transaction-list';
import { usePage } from './use-page';
import { useSelection } from './use-selection';

/** `type` and the ids take several values with commas between them. */
type Params = Partial<
  Record<
    'text' | 'categoryId' | 'accountId' | 'payeeId' | 'tagId' | 'type' | 'currency' | 'from' | 'to',
    string
  >
>;

function filterOf({
  text,
  categoryId,
  accountId,
  payeeId,
  tagId,
  type,
  currency,
  from = '',
  to = '',
}: Params): TransactionFilter {
  return {
    text,
    categoryIds: categoryId?.split(','),
    accountIds: accountId?.split(','),
    payeeIds: payeeId?.split(','),
    tagIds: tagId?.split(','),
    types: type ? TRANSACTION_TYPES.filter((known) => type.split(',').includes(known)) : undefined,
    currency,
    from: isDay(from) ? from : undefined,
    to: isDay(to) ? to : undefined,
  };
}

function Summary({ filter }: { filter: TransactionFilter }): ReactNode {
  const { t, format } = useText();
  const total = useLive(filteredTotal, filter);
  const hidden = useLive(countHidden, filter);
  if (!total) {
    return null;
  }
  const { count, net } = total;
  return (
    <>
      <Row justify="space-between" testID="search-total" aria-live="polite">
        <Text tone="muted">{t('money.list.count', { count, shown: format.number(count) })}</Text>
        <Text variant="strong" tabular>
          {format.money(net.amount, net.currency, { signed: true })}
        </Text>
      </Row>
      <TotalNotes total={net} withDate={false} />
      <SpreadNote filter={filter} />
      {hidden ? (
        <Text variant="caption" tone="warning">
          {t('money.list.hidden', { count: hidden, shown: format.number(hidden) })}
        </Text>
      ) : null}
    </>
  );
}

export function MoneySearchScreen(): ReactNode {
  const { t } = useText();
  const params = useLocalSearchParams<Params>();
  const [filter, setFilter] = useState(() => filterOf(params));
  const paging = usePage(filter);
  const selection = useSelection();
  const { page, isCurrent } = paging;
  // The total reads every match, so it waits until the rows are on screen and typing has paused.
  const [totalled, setTotalled] = useState<TransactionFilter>();
  if (isCurrent && totalled !== filter) {
    setTotalled(filter);
  }

  function change(next: TransactionFilter): void {
    setFilter(next);
    // Rows that the new filter hides must not be deleted unseen.
    selection.set(selection.ids && []);
  }

  const header = (
    <>
      <SearchField
        label={t('money.list.search')}
        placeholder={t('money.list.searchHint')}
        autoFocus={Object.keys(params).length === 0}
        maxLength={MAX_SEARCH_LENGTH}
        value={filter.text ?? ''}
        onChangeText={(text) => change({ ...filter, text })}
      />
      <FilterBar
        filter={filter}
        accounts={page?.accounts ?? []}
        categories={page?.categories ?? []}
        onChange={change}
      />
      <Column gap={2} style={styles.summary}>
        {totalled &&
          Object.values(totalled).some((value) => value !== undefined && value !== '') && (
            <Summary filter={totalled} />
          )}
      </Column>
    </>
  );
  const select = !selection.ids && (
    <IconButton
      icon={CircleCheck}
      label={t('money.list.select')}
      onPress={() => selection.set([])}
    />
  );
  return (
    <Screen
      title={t('money.transactions')}
      accent="money"
      onBack={() => goBack('/money')}
      actions={select}
      header={header}
      scroll={false}
    >
      <TransactionList
        paging={paging}
        selection={selection}
        empty={
          <EmptyState
            icon={SearchX}
            title={t('money.list.noMatches')}
            text={t('money.list.noMatchesText')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: 20 } });
