import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';

import { type Lift, liftAt } from '@/data/areas/workouts/targets';
import { type WorkoutExercise, MAX_EXERCISES, occurrenceOf } from '@/domain/workouts/workout';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';

import { EntryCard } from './entry-card';
import { ExercisePicker } from './exercise-picker';
import type { Editor } from './use-editor';

/** These fill a phone's screen. The rest are drawn just after it has opened. */
const FIRST_CARDS = 2;

interface EntryListProps {
  editor: Editor;
  lifts?: Lift[];
  onTick?: (entry: WorkoutExercise, setId: string, done: boolean) => void;
}

/** The exercises of a live workout, a past one or a template, and the way to add more. */
export function EntryList({
  editor: { entries, backgrounds, actions },
  lifts = [],
  onTick,
}: EntryListProps): ReactNode {
  const { t } = useText();
  const [picking, setPicking] = useState<{ replacing?: string } | null>(null);
  const replace = useCallback((replacing: string) => setPicking({ replacing }), []);
  const drawn = useDeferredValue(MAX_EXERCISES, FIRST_CARDS);
  return (
    <>
      {entries.slice(0, drawn).map((entry, index) => {
        const background = backgrounds[entry.exerciseId];
        return (
          background && (
            <EntryCard
              key={entry.id}
              entry={entry}
              background={background}
              occurrence={occurrenceOf(entries, index)}
              lift={liftAt(lifts, entries, index)}
              first={index === 0}
              last={index === entries.length - 1}
              joined={entries[index - 1]?.supersetWithNext ?? false}
              actions={actions}
              onReplace={replace}
              onTick={onTick}
            />
          )
        );
      })}
      <Button
        small
        variant="tinted"
        icon={Plus}
        label={t('workouts.entry.add')}
        disabled={entries.length >= MAX_EXERCISES}
        onPress={() => setPicking({})}
      />
      {picking && (
        <ExercisePicker
          single={Boolean(picking.replacing)}
          onPick={(ids) => void actions.addExercises(ids, picking.replacing)}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}
