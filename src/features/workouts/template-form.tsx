import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { followedLifts } from '@/data/areas/workouts/targets';
import {
  editTemplate,
  saveTemplate,
  templateInFull,
  type WorkoutPlan,
} from '@/data/areas/workouts/templates';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { TextField } from '@/ui/controls/text-field';

import { FormScreen } from '../shared/form-screen';
import { GoneScreen } from '../shared/gone-screen';
import { useAction } from '../shared/use-action';
import { useDraft } from '../shared/use-draft';
import { useSnapshot } from '../shared/use-snapshot';
import { EntryList } from './editor/entry-list';
import { type EditorContent, useEditor } from './editor/use-editor';

const BLANK = { name: '', entries: [], backgrounds: {} };

function TemplateForm({
  id,
  stored,
}: {
  id: string | null;
  stored: WorkoutPlan & EditorContent;
}): ReactNode {
  const { t } = useText();
  const draft = useDraft({ name: stored.name ?? '', note: stored.note ?? '', edited: false });
  const editor = useEditor(stored, () => draft.set({ edited: true }));
  const saved = { message: t('workouts.template.saved'), onSaved: () => draft.leave('/workouts') };
  const create = useAction(saveTemplate, saved);
  const edit = useAction(editTemplate, saved);
  const { errors } = id ? edit : create;
  const { name, note } = draft.values;
  const isGoal = useLive(followedLifts, id)?.some(({ rule }) => rule);

  async function submit(): Promise<void> {
    if (!editor.hasUnreadable) {
      await (id
        ? edit.run(id, draft.touched, editor.edit)
        : create.run(null, { name, note, entries: editor.entries }));
    }
  }

  return (
    <FormScreen
      title={t(id ? 'workouts.template.edit' : 'workouts.template.create')}
      accent="workouts"
      error={editor.hasUnreadable ? t('workouts.fixNumbers') : errors.form}
      onSave={submit}
    >
      <TextField
        label={t('common.name')}
        value={name}
        error={errors.name}
        hint={t(isGoal ? 'training.programme.goalHint' : 'workouts.template.hint')}
        onChangeText={(text) => draft.set({ name: text })}
      />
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

function EditTemplate({ id }: { id: string }): ReactNode {
  const stored = useSnapshot(templateInFull, id);
  return stored ? (
    <TemplateForm id={id} stored={stored} />
  ) : (
    <GoneScreen kind="workout" loading={stored === undefined} />
  );
}

export function TemplateFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <EditTemplate key={id} id={id} /> : <TemplateForm id={null} stored={BLANK} />;
}
