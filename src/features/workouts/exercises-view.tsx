import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppContext } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { CardSlice, List } from '@/ui/layout/list';
import { ListRow } from '@/ui/layout/list-row';
import { afterSheetCloses } from '@/ui/overlays/overlays';
import { Sheet } from '@/ui/overlays/sheet';
import { GUTTER, space } from '@/ui/theme/tokens';

import { CreateExerciseButton, useExerciseFilter } from './exercise-filter';
import { useExerciseSheet } from './use-exercise-sheet';

function open(id: string): void {
  router.push({ pathname: '/exercise', params: { id } });
}

export function ExercisesView(): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const { search, exercises, controls } = useExerciseFilter();
  const creation = useExerciseSheet(({ id }) => afterSheetCloses(() => open(id)));
  return (
    <>
      <Column gap={space.xs} style={styles.controls}>
        {controls}
      </Column>
      <List
        data={exercises}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <CreateExerciseButton search={search} onPress={() => creation.open({ name: search })} />
        }
        renderItem={({ item: { id, name, muscle, lastDay }, index }) => (
          <CardSlice first={index === 0} last={index + 1 === exercises?.length}>
            <ListRow
              title={name}
              subtitle={t(`workouts.muscles.${muscle}`)}
              detail={lastDay ? format.relativeDay(lastDay, today) : undefined}
              chevron
              onPress={() => open(id)}
            />
          </CardSlice>
        )}
      />
      {creation.sheet && <Sheet {...creation.sheet} />}
    </>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: GUTTER } });
