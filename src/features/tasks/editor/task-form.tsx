import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { seriesFieldsIn, type TaskFields } from '@/data/areas/tasks/actions';
import type { TaskDetails } from '@/data/areas/tasks/queries';
import { saveTask } from '@/data/areas/tasks/save';
import { useAppContext } from '@/data/engine/live/live';
import { editSchedule, leavesScopeOpen, newSchedule, type Scope } from '@/domain/tasks/reschedule';
import { DEFAULT_PRIORITY } from '@/domain/tasks/schedule';
import { useText } from '@/i18n';
import { Button, IconButton } from '@/ui/controls/button';
import { ChipField } from '@/ui/controls/chip-field';
import { TextField } from '@/ui/controls/text-field';

import { FormScreen } from '../../shared/form-screen';
import { goBack } from '../../shared/navigation';
import { useAction } from '../../shared/use-action';
import { useDiscardGuard } from '../../shared/use-draft';
import { askScope } from '../ask-scope';
import { priorityOptions } from '../options';
import { SkipChips } from '../postpone/skip-chips';
import { useDeleteTask } from '../use-delete-task';
import { nextDueMessage } from '../use-entry-rows';
import { ExtraChips } from './extra-chips';
import { ProjectField } from './project-field';
import { ScheduleFields } from './schedule-fields';
import { Subtasks } from './subtasks';

/** A longer saved title gets a taller field, so that all of it can be read. */
const ONE_LINE = 30;

const LINE_HEIGHT = 20;
const FIELD_PADDING = 28;
const MOST_LINES = 12;

/** A browser's text area does not grow with its text, as a phone's does. */
function roomFor(text: string): { minHeight: number } {
  const lines = text
    .split('\n')
    .reduce((sum, line) => sum + Math.ceil((line.length + 1) / ONE_LINE), 0);
  return { minHeight: FIELD_PADDING + LINE_HEIGHT * Math.min(MOST_LINES, Math.max(2, lines)) };
}

const BLANK: TaskFields = {
  title: '',
  note: null,
  projectId: null,
  sectionId: null,
  tagIds: null,
  durationMin: null,
  remindBeforeMin: null,
  priority: DEFAULT_PRIORITY,
  dueDay: null,
  dueTime: null,
  plannedDay: null,
  repeat: null,
  repeatFromCompletion: false,
};

interface TaskFormProps {
  initial: Partial<TaskFields>;
  saved?: TaskDetails;
}

/** Only edits are held here. Every other field follows the saved task, which may still change. */
export function TaskForm({ initial, saved }: TaskFormProps): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const task = saved?.task;
  const [edits, setEdits] = useState<Partial<TaskFields>>({});
  const [subtasks, setSubtasks] = useState({ titles: [] as string[], text: '' });
  const start = { ...BLANK, ...initial };
  const values = { ...start, ...edits };
  const schedule = task ? editSchedule(task, edits, today) : newSchedule(values, today);
  const newSubtasks = [...subtasks.titles, subtasks.text.trim()].filter(Boolean);
  const isDirty = newSubtasks.length > 0 || JSON.stringify(values) !== JSON.stringify(start);
  const leave = useDiscardGuard(isDirty);
  const onSaved = (): void => leave('/tasks');
  const save = useAction(saveTask, {
    message: (result, { done }) =>
      done ? (nextDueMessage(result, today) ?? t('common.done')) : t('common.saved'),
    undo: true,
    onSaved,
  });
  const remove = useDeleteTask(onSaved);

  const { errors } = save;
  const set = (patch: Partial<TaskFields>): void =>
    setEdits((current) => ({ ...current, ...patch }));

  function submit(done?: boolean): void {
    const fields = task ? edits : values;
    const run = (scope?: Scope): void =>
      void save.run({ id: task?.id ?? null, fields, newSubtasks, done, scope });
    // Reopening makes the latest occurrence the repeating task again, so nothing is left to ask.
    const isAmbiguous = task?.completedOn
      ? done === undefined && seriesFieldsIn(task, edits).length > 0
      : task && leavesScopeOpen(task, values);
    if (saved?.hasSeries && isAmbiguous) {
      askScope('change', run);
    } else {
      run();
    }
  }

  const actions = saved && task && (
    <>
      <IconButton
        icon={Trash}
        label={t('common.delete')}
        onPress={() => remove(task.id, saved.hasSeries)}
      />
      <Button
        small
        variant="tinted"
        label={t(task.completedOn ? 'tasks.form.reopen' : 'tasks.form.complete')}
        onPress={() => submit(!task.completedOn)}
      />
    </>
  );
  return (
    <FormScreen
      accent="tasks"
      title={t(task ? 'tasks.form.edit' : 'tasks.form.new')}
      eyebrow={
        task?.completedOn
          ? t('tasks.form.completedOn', { day: format.relativeDay(task.completedOn, today) })
          : undefined
      }
      actions={actions}
      error={(errors.title ?? errors.note ?? errors.subtask) ? undefined : Object.values(errors)[0]}
      onClose={() => goBack('/tasks')}
      onSave={() => submit()}
    >
      <TextField
        label={t('tasks.form.title')}
        autoFocus={!task}
        returnKeyType="done"
        multiline={start.title.length > ONE_LINE}
        submitBehavior="blurAndSubmit"
        blurOnSubmit
        style={start.title.length > ONE_LINE && roomFor(values.title)}
        value={values.title}
        error={errors.title}
        onChangeText={(title) => set({ title: title.replaceAll('\n', ' ') })}
        onSubmitEditing={() => submit()}
      />
      <TextField
        multiline
        label={t('common.note')}
        value={values.note ?? ''}
        error={errors.note}
        onChangeText={(note) => set({ note: note || null })}
        style={roomFor(values.note ?? '')}
      />
      {!task?.parentId && (
        <Subtasks
          saved={saved}
          draft={subtasks}
          onDraftChange={setSubtasks}
          error={errors.subtask}
        />
      )}
      <ChipField
        label={t('tasks.form.priority')}
        options={priorityOptions(t).map(({ tone, ...option }) => ({
          ...option,
          tone: tone === 'muted' ? 'text' : tone,
        }))}
        value={values.priority}
        onChange={(priority) => set({ priority })}
      />
      <ScheduleFields
        values={values}
        schedule={schedule}
        onChange={set}
        canRepeat={!task?.seriesId}
      />
      {!task?.parentId && <ProjectField value={values} onChange={set} />}
      <ExtraChips values={values} onChange={set} />
      {task && !isDirty && <SkipChips task={task} onSaved={onSaved} />}
    </FormScreen>
  );
}
