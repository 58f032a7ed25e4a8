import { type ReactNode, useMemo, useState } from 'react';

import { exercisesByUse, type UsedExercise } from '@/data/areas/workouts/progress';
import { useLive } from '@/data/engine/live/live';
import { type Muscle, MUSCLES } from '@/domain/workouts/exercise';
import { searchExercises } from '@/domain/workouts/match';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { ChipTabs } from '@/ui/controls/chip';
import { SearchField } from '@/ui/controls/text-field';

export interface ExerciseFilter {
  search: string;
  /** Undefined while loading. */
  exercises: UsedExercise[] | undefined;
  controls: ReactNode;
}

/** The library and the user's own exercises, narrowed by a search and a muscle group. */
export function useExerciseFilter(): ExerciseFilter {
  const { t } = useText();
  const all = useLive(exercisesByUse);
  const [search, setSearch] = useState('');
  const [muscle, setMuscle] = useState<Muscle | 'all'>('all');
  const exercises = useMemo(
    () =>
      all &&
      searchExercises(
        all.filter((exercise) => muscle === 'all' || exercise.muscle === muscle),
        search,
      ),
    [all, muscle, search],
  );
  const options = [
    { value: 'all' as const, label: t('common.all') },
    ...MUSCLES.map((value) => ({ value, label: t(`workouts.muscles.${value}`) })),
  ];
  const controls = (
    <>
      <SearchField label={t('workouts.exercise.search')} value={search} onChangeText={setSearch} />
      <ChipTabs
        label={t('workouts.exercise.muscle')}
        options={options}
        value={muscle}
        onChange={setMuscle}
      />
    </>
  );
  return { search: search.trim(), exercises, controls };
}

export function CreateExerciseButton({
  search,
  onPress,
}: {
  search: string;
  onPress: () => void;
}): ReactNode {
  const { t } = useText();
  return (
    <Button
      small
      variant="ghost"
      label={
        search
          ? t('workouts.exercise.createNamed', { name: search })
          : t('workouts.exercise.create')
      }
      onPress={onPress}
    />
  );
}
