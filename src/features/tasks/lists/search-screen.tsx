import { useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useDeferredValue, useState } from 'react';

import { countHiddenTasks, type SearchResult, searchTasks } from '@/data/areas/tasks/search';
import { useLive } from '@/data/engine/live/live';
import { MAX_SEARCH_LENGTH } from '@/domain/search';
import { useText } from '@/i18n';
import { SearchField } from '@/ui/controls/text-field';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';

import { HiddenMatches } from '../../shared/hidden-matches';
import { goBack } from '../../shared/navigation';
import { type Paging, usePaging } from '../../shared/use-paging';
import { isOpen, useEntryRows } from '../use-entry-rows';
import { EntryList } from './entry-list';

function Results({ page, showMore }: { page: SearchResult } & Pick<Paging, 'showMore'>): ReactNode {
  const { t } = useText();
  const hidden = useLive(countHiddenTasks, page.text);
  const { rows, actions, asListed } = useEntryRows(page.entries);
  return (
    <EntryList
      sections={[
        { key: 'open', entries: rows.filter((entry) => isOpen(asListed(entry))) },
        {
          key: 'done',
          title: t('tasks.views.completed'),
          entries: rows.filter((entry) => !isOpen(asListed(entry))),
        },
      ]}
      actions={actions}
      onEndReached={() => page.hasMore && showMore(page.entries.length)}
      empty={
        <EmptyState
          icon={Search}
          title={page.text ? t('tasks.search.none', { text: page.text }) : t('tasks.search.label')}
          text={t('tasks.search.hint')}
        />
      }
      footer={page.hasMore ? null : <HiddenMatches count={hidden} />}
    />
  );
}

export function TaskSearchScreen(): ReactNode {
  const { t } = useText();
  const { text: given = '' } = useLocalSearchParams<{ text?: string }>();
  const [typed, setTyped] = useState(given);
  const text = useDeferredValue(typed.trim());
  const { limit, showMore } = usePaging();
  const page = useLive(searchTasks, text, limit);
  const field = (
    <SearchField
      autoFocus={given === ''}
      label={t('tasks.search.label')}
      maxLength={MAX_SEARCH_LENGTH}
      value={typed}
      onChangeText={setTyped}
    />
  );
  return (
    <Screen
      title={t('common.search')}
      accent="tasks"
      scroll={false}
      onBack={() => goBack('/tasks')}
      header={field}
    >
      {page && <Results key={page.text} page={page} showMore={showMore} />}
    </Screen>
  );
}
