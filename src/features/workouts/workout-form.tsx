import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { addWorkout, editWorkout, type WorkoutDetails } from '@/data/areas/workouts/actions';
import { type WorkoutInFull, workoutInFull } from '@/data/areas/workouts/history';
import { useAppContext } from '@/data/engine/live/live';
import { changedFields } from '@/domain/changed-fields';
import { parseDecimal } from '@/domain/decimal';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { TextField } from '@/ui/controls/text-field';
import { DateField } from '@/ui/pickers/date-picker';
import { useLargeText } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

import { FormScreen } from '../shared/form-screen';
import { GoneScreen } from '../shared/gone-screen';
import { useAction } from '../shared/use-action';
import { useDraft } from '../shared/use-draft';
import { useSnapshot } from '../shared/use-snapshot';
import { EntryList } from './editor/entry-list';
import { useEditor } from './editor/use-editor';

const BLANK = { entries: [], backgrounds: {} };

function opened({ name, day, note, durationMin }: WorkoutDetails): WorkoutDetails {
  return { name: name ?? '', day, note: note ?? '', durationMin };
}

function WorkoutForm({ stored }: { stored: WorkoutInFull | null }): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const isLarge = useLargeText();
  const Pair = isLarge ? Column : Row;
  const workout = stored?.workout;
  const draft = useDraft({
    name: workout?.name ?? '',
    day: workout?.day ?? today,
    duration: String(workout?.durationMin ?? ''),
    note: workout?.note ?? '',
    edited: false,
  });
  const editor = useEditor(stored ?? BLANK, () => draft.set({ edited: true }));
  const { name, day, duration, note } = draft.values;
  const onSaved = (): void => draft.leave('/workouts');
  const add = useAction(addWorkout, { message: t('workouts.form.logged'), onSaved });
  const edit = useAction(editWorkout, { message: t('common.saved'), undo: true, onSaved });
  const { errors, setProblems } = workout ? edit : add;

  async function submit(): Promise<void> {
    const minutes = duration.trim() === '' ? null : parseDecimal(duration, 0, format.marks);
    if (minutes && !minutes.ok) {
      setProblems({ durationMin: minutes.problem });
    } else if (!editor.hasUnreadable) {
      const values = { name, day, note, durationMin: minutes?.value ?? null };
      await (workout
        ? edit.run(workout.id, changedFields<WorkoutDetails>(opened(workout), values), editor.edit)
        : add.run({ ...values, entries: editor.entries }));
    }
  }

  return (
    <FormScreen
      title={t(workout ? 'workouts.form.edit' : 'workouts.form.log')}
      accent="workouts"
      error={editor.hasUnreadable ? t('workouts.fixNumbers') : errors.form}
      onSave={submit}
    >
      <TextField
        label={t('common.name')}
        placeholder={t('workouts.untitled')}
        value={name}
        error={errors.name}
        onChangeText={(text) => draft.set({ name: text })}
      />
      <Pair align={isLarge ? 'stretch' : 'flex-start'} gap={space.md}>
        <DateField
          grow={!isLarge}
          label={t('common.date')}
          value={day}
          max={today}
          error={errors.day}
          onChange={(chosen) => draft.set({ day: chosen })}
        />
        <TextField
          grow={!isLarge}
          label={t('workouts.duration')}
          suffix={t('workouts.form.minutes')}
          inputMode="numeric"
          value={duration}
          error={errors.durationMin}
          onChangeText={(text) => draft.set({ duration: text })}
        />
      </Pair>
      <EntryList editor={editor} />
      <TextField
        label={t('common.note')}
        multiline
        value={note}
        error={errors.note}
        onChangeText={(text) => draft.set({ note: text })}
      />
    </FormScreen>
  );
}

function EditWorkout({ id }: { id: string }): ReactNode {
  const stored = useSnapshot(workoutInFull, id);
  return stored ? (
    <WorkoutForm stored={stored} />
  ) : (
    <GoneScreen kind="workout" loading={stored === undefined} />
  );
}

export function WorkoutFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <EditWorkout key={id} id={id} /> : <WorkoutForm stored={null} />;
}
