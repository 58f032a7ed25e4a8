import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { workoutHistory, workoutSummaries } from '@/data/areas/workouts/history';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { CardSlice, List } from '@/ui/layout/list';
import { EmptyState } from '@/ui/layout/notice';
import { space } from '@/ui/theme/tokens';

import { ImportLink } from '../shared/import-link';
import { OlderRecordsNotice } from '../shared/plan-notices';
import { usePaging } from '../shared/use-paging';
import { WorkoutRow } from './workout-row';

const PAGE = 12;
const IDS_AT_ONCE = PAGE * 10;

/** The rows of a page ask the same question, so it is answered once. */
function PagedRow({ ids, index }: { ids: string[]; index: number }): ReactNode {
  const start = index - (index % PAGE);
  const summary = useLive(workoutSummaries, ids.slice(start, start + PAGE))?.[ids[index] ?? ''];
  return (
    <CardSlice first={index === 0} last={index === ids.length - 1}>
      <View style={styles.row}>{summary && <WorkoutRow summary={summary} />}</View>
    </CardSlice>
  );
}

export function HistoryView({ onLog }: { onLog: () => void }): ReactNode {
  const { t } = useText();
  const { limit, showMore } = usePaging(IDS_AT_ONCE);
  const history = useLive(workoutHistory, limit);
  if (!history) {
    return null;
  }
  const { ids, hidden } = history;
  return (
    <List
      data={ids}
      onEndReached={() => showMore(ids.length)}
      keyExtractor={(id) => id}
      renderItem={({ index }) => <PagedRow ids={ids} index={index} />}
      ListEmptyComponent={
        <EmptyState
          icon="dumbbell"
          title={t('workouts.history.emptyTitle')}
          text={t('workouts.history.emptyBody')}
          action={{ label: t('workouts.form.log'), onPress: onLog }}
        >
          <ImportLink area="workouts" />
        </EmptyState>
      }
      ListFooterComponent={
        hidden > 0 ? (
          <View style={styles.notice}>
            <OlderRecordsNotice />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 68, justifyContent: 'center' },
  notice: { paddingTop: space.md },
});
