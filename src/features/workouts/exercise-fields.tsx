import { type ReactNode, useState } from 'react';

import { saveExercise } from '@/data/workouts/exercises';
import {
  type Exercise,
  type Measure,
  MEASURES,
  type Muscle,
  MUSCLES,
} from '@/domain/workouts/exercise';
import { useText } from '@/i18n';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';
import { TextField } from '@/ui/text-field';

import { useAction } from '../shared/use-action';

interface ExerciseFieldsProps {
  exercise?: Exercise;
  initialName?: string;
  onSaved: (exercise: Exercise) => void;
}

/** The body of a sheet that creates or changes one of the user's own exercises. */
export function ExerciseFields({
  exercise,
  initialName = '',
  onSaved,
}: ExerciseFieldsProps): ReactNode {
  const { t } = useText();
  const [name, setName] = useState(exercise?.name ?? initialName);
  const [muscle, setMuscle] = useState<Muscle>(exercise?.muscle ?? 'other');
  const [measure, setMeasure] = useState<Measure>(exercise?.measure ?? 'weight');
  const save = useAction(saveExercise);

  async function submit(): Promise<void> {
    const outcome = await save.run(exercise?.id ?? null, { name, muscle, measure });
    if (outcome.ok) {
      onSaved(outcome.value);
    }
  }

  return (
    <>
      <TextField
        label={t('common.name')}
        value={name}
        error={save.errors.name}
        onChangeText={setName}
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
              onPress={() => setMeasure(value)}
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
              onPress={() => setMuscle(value)}
            />
          ))}
        </Row>
      </Field>
      <Button label={t('common.save')} onPress={submit} />
    </>
  );
}
