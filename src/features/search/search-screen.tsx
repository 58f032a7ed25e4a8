import { router, useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useEffect, useState } from 'react';

import {
  countHiddenMatches,
  type MatchGroup,
  searchEverything,
} from '@/data/areas/search/everything';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { MAX_SEARCH_LENGTH } from '@/domain/search';
import { useText } from '@/i18n';
import { SearchField } from '@/ui/controls/text-field';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { useKeys } from '@/ui/use-keys';

import { HiddenMatches } from '../shared/hidden-matches';
import { goBack } from '../shared/navigation';
import { type ResultRow, resultRows } from './result-rows';

const GROUPS = ['names', 'transactions', 'tasks', 'notes', 'workouts'] as const;
/** Each reads one more than it shows, to know whether there are more. */
const FIRST_LIMITS = { names: 5, transactions: 5, tasks: 5, notes: 4, workouts: 4 };
const MORE_AT_ONCE = 20;
/** These have a search of their own, with totals or ticks. */
const FULL_LISTS: Partial<Record<MatchGroup, string>> = {
  transactions: '/transactions',
  tasks: '/task-search',
};
const PAUSE_MS = 250;

interface GroupProps {
  group: MatchGroup;
  rows: ResultRow[];
  limit: number;
  onMore: () => void;
}

function Group({ group, rows, limit, onMore }: GroupProps): ReactNode {
  const { t } = useText();
  return (
    <Card rows title={t(`search.groups.${group}`)} testID={`search-${group}`}>
      {rows.slice(0, limit - 1).map(({ href, ...row }, at) => (
        <ListRow key={at} {...row} onPress={() => router.push(href)} />
      ))}
      {rows.length >= limit && (
        <ListRow chevron title={t(`search.more.${group}`)} titleTone="accent" onPress={onMore} />
      )}
    </Card>
  );
}

/** Counting reads all the old records, so it waits until typing has paused. */
function useHiddenCount(text: string): number | undefined {
  const { plan } = useAppContext();
  const [paused, setPaused] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setPaused(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  const hidden = useLive(countHiddenMatches, plan === 'free' ? paused : '');
  return hidden?.text === text ? hidden.count : undefined;
}

export function SearchScreen(): ReactNode {
  const wording = useText();
  const { t } = wording;
  const { today } = useAppContext();
  const params = useLocalSearchParams<{ text?: string }>();
  const [typed, setTyped] = useState(params.text ?? '');
  const [asked, setAsked] = useState({ text: typed.trim(), limits: FIRST_LIMITS });
  const matches = useLive(searchEverything, asked.text, asked.limits);
  // One search runs at a time, so fast typing never queues a search for each letter.
  if (matches?.text === asked.text && asked.text !== typed.trim()) {
    setAsked({ text: typed.trim(), limits: FIRST_LIMITS });
  }
  const text = matches?.text ?? '';
  const hidden = useHiddenCount(text);
  useKeys({ escape: goBack });
  const rows = matches && resultRows(matches, wording, today);
  const groups = GROUPS.filter((group) => rows?.[group].length);

  function showMore(group: MatchGroup): void {
    const pathname = FULL_LISTS[group];
    if (pathname) {
      router.push({ pathname, params: { text } });
    } else {
      setAsked({ text, limits: { ...asked.limits, [group]: asked.limits[group] + MORE_AT_ONCE } });
    }
  }

  const field = (
    <SearchField
      autoFocus
      label={t('search.label')}
      maxLength={MAX_SEARCH_LENGTH}
      value={typed}
      onChangeText={setTyped}
    />
  );
  return (
    <Screen title={t('common.search')} accent="xp" onBack={goBack} header={field}>
      {rows &&
        groups.map((group) => (
          <Group
            key={group}
            group={group}
            rows={rows[group]}
            limit={asked.limits[group]}
            onMore={() => showMore(group)}
          />
        ))}
      {groups.length === 0 && (
        <EmptyState
          icon={text ? SearchX : Search}
          title={text ? t('search.none', { text }) : t('search.label')}
          text={t(text ? 'search.noneText' : 'search.hint')}
        />
      )}
      <HiddenMatches count={hidden} />
    </Screen>
  );
}
