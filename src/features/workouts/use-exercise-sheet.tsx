import { useState } from 'react';

import { type ExerciseInput, saveExercise } from '@/data/areas/workouts/exercises';
import { changedFields } from '@/domain/changed-fields';
import { type Exercise, MEASURES, MUSCLES } from '@/domain/workouts/exercise';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { ChipField } from '@/ui/controls/chip-field';
import { TextField } from '@/ui/controls/text-field';
import type { SheetProps } from '@/ui/overlays/sheet';

import { useAction } from '../shared/use-action';
import { closeAsking } from '../shared/use-draft';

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
  const [form, setForm] = useState<{ values: Values; start: Values } | null>(null);
  const { errors } = save;

  const open: ExerciseSheet['open'] = (initial) => {
    save.setProblems({});
    const start: Values = { muscle: 'other', measure: 'weight', ...initial };
    setForm({ values: start, start });
  };
  if (!form) {
    return { open, sheet: null };
  }
  const { values, start } = form;
  const { id = null, name, muscle, measure } = values;
  const set = (patch: Partial<Values>): void => setForm({ values: { ...values, ...patch }, start });

  async function submit(): Promise<void> {
    const outcome = await save.run(
      id,
      id ? changedFields(start, values) : { name, muscle, measure },
    );
    if (outcome.ok) {
      setForm(null);
      onSaved?.(outcome.value);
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
      <ChipField
        label={t('workouts.exercise.measure')}
        options={MEASURES.map((value) => ({ value, label: t(`workouts.measures.${value}`) }))}
        value={measure}
        onChange={(chosen) => set({ measure: chosen })}
      />
      <ChipField
        label={t('workouts.exercise.muscle')}
        options={MUSCLES.map((value) => ({ value, label: t(`workouts.muscles.${value}`) }))}
        value={muscle}
        onChange={(chosen) => set({ muscle: chosen })}
      />
    </>
  );
  const footer = <Button label={t('common.save')} onPress={submit} />;
  return {
    open,
    sheet: {
      title: t(id ? 'workouts.exercise.edit' : 'workouts.exercise.create'),
      onClose: () => closeAsking(name !== start.name, () => setForm(null)),
      children,
      footer,
    },
  };
}
