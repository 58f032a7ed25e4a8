import type { ReactNode } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import type { HabitEntry, NewHabitEntry, TaskDoneEntry, TaskEntry } from '@/domain/capture/entries';
import { DEFAULT_PRIORITY, PRIORITIES } from '@/domain/tasks/schedule';
import { useText } from '@/i18n';
import { Segmented } from '@/ui/controls/segmented';
import { TextField } from '@/ui/controls/text-field';
import { SwitchRow } from '@/ui/layout/list-row';
import { DateField } from '@/ui/pickers/date-picker';
import { OptionField } from '@/ui/pickers/option-picker';
import { RepeatField } from '@/ui/pickers/repeat-picker';
import { TimeField } from '@/ui/pickers/time-picker';

import { type EditorProps, optionsOf } from './editor-props';
import { FieldPair } from './field-pair';
import { NumberField } from './number-field';

/** Stands in the list of projects for the one that a tag will make. */
const NEW_PROJECT = '#';

export function NewHabitEditor({ entry, errors, onChange }: EditorProps<NewHabitEntry>): ReactNode {
  const { t } = useText();
  return (
    <>
      <TextField
        label={t('capture.fields.name')}
        value={entry.name}
        error={errors.name}
        onChangeText={(name) => onChange({ ...entry, name })}
      />
      <SwitchRow
        title={t('capture.doneToday')}
        value={entry.isDone}
        onChange={(isDone) => onChange({ ...entry, isDone })}
      />
    </>
  );
}

export function HabitEditor({
  entry,
  records,
  errors,
  onChange,
}: EditorProps<HabitEntry>): ReactNode {
  const { t } = useText();
  const { today } = useAppContext();
  const set = (patch: Partial<HabitEntry>): void => onChange({ ...entry, ...patch });
  const unit = records.habits.find(({ id }) => id === entry.habitId)?.unit;
  return (
    <>
      <OptionField
        label={t('capture.kinds.habit')}
        options={optionsOf(records.habits)}
        value={entry.habitId}
        onChange={(habitId) => set({ habitId, quantity: null })}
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
          key={entry.habitId}
          label={t('capture.fields.quantity')}
          suffix={unit}
          decimals={unit ? 2 : 0}
          value={entry.quantity}
          error={errors.quantity}
          onChange={(quantity) => set({ quantity })}
        />
      </FieldPair>
    </>
  );
}

export function TaskEditor({
  entry,
  records,
  errors,
  onChange,
}: EditorProps<TaskEntry>): ReactNode {
  const { t } = useText();
  const { today } = useAppContext();
  const set = (patch: Partial<TaskEntry>): void => onChange({ ...entry, ...patch });
  const priorities = PRIORITIES.map((priority) => ({
    value: priority,
    label: t('capture.priorityShort', { priority }),
  }));
  const projects = [
    { value: null, label: t('capture.fields.inbox') },
    ...optionsOf(records.projects),
    ...(entry.newProject
      ? [{ value: NEW_PROJECT, label: t('capture.newProject', { name: entry.newProject }) }]
      : []),
  ];
  const dueDay = entry.dueDay ?? today;
  return (
    <>
      <TextField
        label={t('capture.fields.title')}
        value={entry.title}
        error={errors.title}
        onChangeText={(title) => set({ title })}
      />
      <FieldPair>
        <DateField
          label={t('capture.fields.due')}
          shortcuts="future"
          value={entry.dueDay}
          onChange={(day) => set({ dueDay: day })}
          onClear={() => set({ dueDay: null, dueTime: null, repeat: null })}
        />
        <TimeField
          label={t('capture.fields.time')}
          value={entry.dueTime}
          onChange={(dueTime) => set({ dueTime, dueDay })}
          onClear={() => set({ dueTime: null })}
        />
      </FieldPair>
      <FieldPair>
        <OptionField<string | null>
          label={t('capture.fields.project')}
          options={projects}
          value={entry.newProject ? NEW_PROJECT : entry.projectId}
          onChange={(projectId) =>
            projectId !== NEW_PROJECT && set({ projectId, newProject: null })
          }
        />
        <RepeatField
          label={t('capture.fields.repeat')}
          value={entry.repeat}
          onChange={(repeat) => set({ repeat, dueDay })}
          onClear={() => set({ repeat: null })}
        />
      </FieldPair>
      <Segmented<number>
        label={t('capture.fields.priority')}
        options={priorities}
        value={entry.priority ?? DEFAULT_PRIORITY}
        onChange={(priority) => set({ priority })}
      />
    </>
  );
}

export function TaskDoneEditor({
  entry,
  records,
  onChange,
}: EditorProps<TaskDoneEntry>): ReactNode {
  const { t } = useText();
  return (
    <OptionField
      label={t('capture.kinds.task')}
      options={optionsOf(records.tasks)}
      value={entry.taskId}
      onChange={(taskId) => onChange({ ...entry, taskId })}
    />
  );
}
