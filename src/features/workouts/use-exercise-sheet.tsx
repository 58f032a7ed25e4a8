import { useState } from 'react';

import { type ExerciseInput, saveExercise } from '@/data/workouts/exercises';
import { type Exercise, MEASURES, MUSCLES } from '@/domain/workouts/exercise';
import { useText } from '@/i18n';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';
import type { SheetProps } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';

import { useAction } from '../shared/use-action';
import { confirmDiscard } from '../shared/use-draft';

type Values = ExerciseInput & { id?: string };

export interface ExerciseSheet {
  /** With an id it edits that exercise; without, it creates one. */
  open: (initial: Partial<Values> & { name: string }) => void;
  /** The props of a `Sheet`, while it is open. */
  sheet: SheetProps | null;
}

/** The form for one of the user's own exercises. */
export function useExerciseSheet(onSaved?: (exercise: Exercise) => void): ExerciseSheet {
  const { t } = useText();
  const save = useAction(saveExercise);
  const [form, setForm] = useState<{ values: Values; typed: boolean } | null>(null);
  const { errors } = save;

  const open: ExerciseSheet['open'] = (initial) => {
    save.setProblems({});
    setForm({ values: { muscle: 'other', measure: 'weight', ...initial }, typed: false });
  };
  if (!form) {
    return { open, sheet: null };
  }
  const { values, typed } = form;
  const { id = null, name, muscle, measure } = values;
  const set = (patch: Partial<Values>): void =>
    setForm({ values: { ...values, ...patch }, typed: typed || 'name' in patch });

  async function submit(): Promise<void> {
    const outcome = await save.run(id, { name, muscle, measure });
    if (outcome.ok) {
      setForm(null);
      onSaved?.(outcome.value);
    }
  }

  async function close(): Promise<void> {
    if (!typed || (await confirmDiscard())) {
      setForm(null);
    }
  }

  const children = (
    <>
      <TextField
        label={t('common.name')}
        value={name}
        error={errors.name}
        onChangeText={(text) => set({ name: text })}
        onSubmitEditing={submit}
      />
      <Field label={t('workouts.exercise.measure')}>
        <Row wrap gap={6} role="radiogroup" aria-label={t('workouts.exercise.measure')}>
          {MEASURES.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={t(`workouts.measures.${value}`)}
              selected={value === measure}
              onPress={() => set({ measure: value })}
            />
          ))}
        </Row>
      </Field>
      <Field label={t('workouts.exercise.muscle')}>
        <Row wrap gap={6} role="radiogroup" aria-label={t('workouts.exercise.muscle')}>
          {MUSCLES.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={t(`workouts.muscles.${value}`)}
              selected={value === muscle}
              onPress={() => set({ muscle: value })}
            />
          ))}
        </Row>
      </Field>
    </>
  );
  const footer = <Button label={t('common.save')} onPress={submit} />;
  return {
    open,
    sheet: {
      title: t(id ? 'workouts.exercise.edit' : 'workouts.exercise.create'),
      onClose: close,
      children,
      footer,
    },
  };
}
