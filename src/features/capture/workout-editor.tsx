import { Fragment, type ReactNode } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import type { ExerciseEntry, SetEntry, WorkoutEntry } from '@/domain/capture/entries';
import { DISTANCE_DECIMALS, roundTo } from '@/domain/workouts/units';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { TextField } from '@/ui/controls/text-field';
import { DateField } from '@/ui/pickers/date-picker';

import type { EditorProps } from './editor-props';
import { FieldPair } from './field-pair';
import { NumberField } from './number-field';

function SetFields({
  run,
  unit,
  onChange,
}: {
  run: SetEntry;
  unit: string;
  onChange: (run: SetEntry) => void;
}): ReactNode {
  const { t } = useText();
  return (
    <Row align="flex-start">
      <NumberField
        grow
        label={t('capture.fields.sets')}
        value={run.count}
        onChange={(count) => onChange({ ...run, count: count ?? 1 })}
      />
      <NumberField
        grow
        label={t('capture.fields.reps')}
        value={run.reps}
        onChange={(reps) => onChange({ ...run, reps })}
      />
      <NumberField
        grow
        label={t('capture.fields.weight')}
        suffix={unit}
        decimals={2}
        value={run.weight}
        onChange={(weight) => onChange({ ...run, weight })}
      />
    </Row>
  );
}

export function WorkoutEditor({ entry, errors, onChange }: EditorProps<WorkoutEntry>): ReactNode {
  const { t } = useText();
  const { today, settings } = useAppContext();
  const { distance } = entry;
  const set = (patch: Partial<WorkoutEntry>): void => onChange({ ...entry, ...patch });
  const setExercise = (position: number, patch: Partial<ExerciseEntry>): void =>
    set({
      exercises: entry.exercises.map((exercise, index) =>
        index === position ? { ...exercise, ...patch } : exercise,
      ),
    });
  return (
    <>
      <TextField
        label={t('capture.fields.name')}
        value={entry.name}
        error={errors.name}
        onChangeText={(name) => set({ name })}
      />
      <FieldPair>
        <DateField
          label={t('capture.fields.date')}
          max={today}
          value={entry.day}
          error={errors.day}
          onChange={(day) => set({ day })}
        />
        <NumberField
          label={t('capture.fields.minutes')}
          decimals={2}
          value={entry.durationMin && roundTo(entry.durationMin, 2)}
          error={errors.durationMin}
          onChange={(durationMin) => set({ durationMin })}
        />
      </FieldPair>
      {distance && (
        <NumberField
          label={t('capture.fields.distance')}
          suffix={distance.unit}
          decimals={DISTANCE_DECIMALS}
          value={distance.value}
          onChange={(value) => set({ distance: { ...distance, value: value ?? 0 } })}
        />
      )}
      {entry.exercises.map(({ name, sets, unit }, position) => (
        <Fragment key={position}>
          <TextField
            label={t('capture.fields.exercise')}
            value={name}
            onChangeText={(typed) => setExercise(position, { name: typed })}
          />
          {sets.map((run, place) => (
            <SetFields
              key={place}
              run={run}
              unit={unit ?? settings.weightUnit}
              onChange={(edited) =>
                setExercise(position, {
                  sets: sets.map((other, index) => (index === place ? edited : other)),
                })
              }
            />
          ))}
        </Fragment>
      ))}
    </>
  );
}
