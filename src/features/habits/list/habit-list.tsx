import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { habitSummaries, type HabitSummary } from '@/data/areas/habits/queries';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { SectionHeader } from '@/ui/layout/card';
import { CardSlice, List } from '@/ui/layout/list';
import { EmptyState } from '@/ui/layout/notice';
import { space } from '@/ui/theme/tokens';

import { ImportLink } from '../../shared/import-link';
import { RunningTimers } from '../day/running-timers';
import { useTicking } from '../day/use-ticking';
import { RoutinesCard } from '../routines/routines-card';
import { LinkQuestions } from '../shared/link-questions';
import { openHabitForm } from '../shared/navigation';
import { HabitRow } from './habit-row';
import { ListTools } from './list-tools';
import { WeekHeadings } from './week-strip';

/** A card ends after this many, so that the days' names are never far out of sight. */
const CARD_ROWS = 6;

interface Placed {
  summary: HabitSummary;
  opensGroup: boolean;
  first: boolean;
  last: boolean;
}

/** Each part of the day gets its own cards, of about equal length. */
function place(summaries: HabitSummary[]): Placed[] {
  const parts = new Set(summaries.map(({ habit }) => habit.dayPart));
  return [...parts].flatMap((part) => {
    const group = summaries.filter(({ habit }) => habit.dayPart === part);
    const size = Math.ceil(group.length / Math.ceil(group.length / CARD_ROWS));
    return group.map((summary, at) => ({
      summary,
      opensGroup: at === 0 && (part !== null || parts.size > 1),
      first: at % size === 0,
      last: (at + 1) % size === 0 || at === group.length - 1,
    }));
  });
}

export function HabitList(): ReactNode {
  const { t } = useText();
  const summaries = useLive(habitSummaries);
  const { pressDay, openDay, sheet } = useTicking();
  if (!summaries) {
    return null;
  }
  const header = (
    <Column>
      <RunningTimers openDay={openDay} />
      <RoutinesCard />
      <LinkQuestions />
      {/* Gives the last of them its gap, and takes no room without any. */}
      <Column />
    </Column>
  );
  return (
    <>
      <List
        data={place(summaries)}
        keyExtractor={({ summary }) => summary.habit.id}
        getItemType={({ first }) => (first ? 'first' : 'plain')}
        renderItem={({ item: { summary, opensGroup, first, last } }) => (
          <Column gap={space.sm} style={last && styles.last}>
            {opensGroup && (
              <SectionHeader title={t(`habits.dayParts.${summary.habit.dayPart ?? 'any'}`)} />
            )}
            <CardSlice {...{ first, last }}>
              {first && <WeekHeadings />}
              <HabitRow {...{ summary, pressDay, openDay }} />
            </CardSlice>
          </Column>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="flame"
            title={t('habits.empty.title')}
            text={t('habits.empty.text')}
            action={{ label: t('habits.form.new'), onPress: () => openHabitForm() }}
          >
            <ImportLink area="habits" />
          </EmptyState>
        }
        ListFooterComponent={<ListTools summaries={summaries} />}
      />
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({ last: { paddingBottom: space.md } });
