import { Fragment, type ReactNode } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import type { ExerciseEntry, WorkoutEntry } from '@/domain/capture/entries';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { TextField } from '@/ui/controls/text-field';
import { DateField } from '@/ui/pickers/date-picker';

import type { EditorProps } from './editor-props';
import { FieldPair } from './field-pair';
import { NumberField } from './number-field';

export function WorkoutEditor({ entry, errors, onChange }: EditorProps<WorkoutEntry>): ReactNode {
  const { t } = useText();
  const { today, settings } = useAppContext();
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
          value={entry.durationMin}
          error={errors.durationMin}
          onChange={(durationMin) => set({ durationMin })}
        />
      </FieldPair>
      {entry.exercises.map(({ name, sets, reps, weight, unit }, position) => (
        <Fragment key={position}>
          <TextField
            label={t('capture.fields.exercise')}
            value={name}
            onChangeText={(typed) => setExercise(position, { name: typed })}
          />
          <Row align="flex-start">
            <NumberField
              grow
              label={t('capture.fields.sets')}
              value={sets}
              onChange={(typed) => setExercise(position, { sets: typed ?? 1 })}
            />
            <NumberField
              grow
              label={t('capture.fields.reps')}
              value={reps}
              onChange={(typed) => setExercise(position, { reps: typed ?? 1 })}
            />
            <NumberField
              grow
              label={t('capture.fields.weight')}
              suffix={unit ?? settings.weightUnit}
              decimals={2}
              value={weight}
              onChange={(typed) => setExercise(position, { weight: typed })}
            />
          </Row>
        </Fragment>
      ))}
    </>
  );
}
