import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { deleteTask } from '@/data/areas/tasks/actions';
import type { TaskDetails } from '@/data/areas/tasks/queries';
import { addSubtask, setOccurrenceDone, subtaskSchema } from '@/data/areas/tasks/save';
import type { Task } from '@/data/areas/tasks/series';
import { occurrenceId } from '@/domain/tasks/schedule';
import { problemOf } from '@/domain/validation';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { IconButton } from '@/ui/controls/button';
import { Check } from '@/ui/controls/check';
import { Field } from '@/ui/controls/field';
import { TextField } from '@/ui/controls/text-field';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';

import { ReorderChip } from '../../shared/reorder-chip';
import { useAction } from '../../shared/use-action';
import { useSteadyRows } from '../../shared/use-steady-rows';

interface SubtaskDraft {
  /** Those of a task that is not saved yet. */
  titles: string[];
  text: string;
}

interface SubtasksProps {
  saved: TaskDetails | undefined;
  draft: SubtaskDraft;
  onDraftChange: Dispatch<SetStateAction<SubtaskDraft>>;
  error: string | undefined;
}

/** A saved task's subtasks are added, ticked and removed at once, without waiting for Save. */
export function Subtasks({ saved, draft, onDraftChange, error }: SubtasksProps): ReactNode {
  const { t } = useText();
  const add = useAction(addSubtask);
  const tick = useAction(setOccurrenceDone);
  const remove = useAction(deleteTask, { message: t('tasks.deleted'), undo: true });
  const { rows, hold, holdBriefly } = useSteadyRows(saved?.subtasks ?? [], occurrenceId);

  async function toggle(subtask: Task, done: boolean): Promise<void> {
    hold(subtask);
    const outcome = await tick.run(occurrenceId(subtask), done);
    if (outcome.ok) {
      hold(outcome.value.task);
    }
  }

  function discard(subtask: Task): void {
    holdBriefly({ ...subtask, deletedAt: subtask.updatedAt });
    void remove.run(subtask.id);
  }

  async function submit(): Promise<void> {
    const { text, titles } = draft;
    const { issues } = v.safeParse(subtaskSchema, { subtask: text });
    add.setProblems(issues ? { subtask: problemOf(issues[0]) } : {});
    if (issues) {
      return;
    }
    onDraftChange({ text: '', titles: saved ? titles : [...titles, text.trim()] });
    if (saved && !(await add.run(saved.task.id, text)).ok) {
      onDraftChange((next) => ({ ...next, text: text + next.text }));
    }
  }

  const removeButton = (title: string, onPress: () => void): ReactNode => (
    <IconButton
      icon={X}
      variant="ghost"
      label={t('tasks.form.removeNamed', { title })}
      onPress={onPress}
    />
  );
  return (
    <Field label={t('tasks.form.subtasks')}>
      {rows.length + draft.titles.length > 0 && (
        <Card rows style={styles.card}>
          {rows.map((subtask) => {
            const { id, title, completedOn, deletedAt } = subtask;
            const key = occurrenceId(subtask);
            return deletedAt ? (
              <ListRow key={key} title={t('tasks.deleted')} titleTone="muted" />
            ) : (
              <ListRow
                key={key}
                title={title}
                titleTone={completedOn ? 'muted' : undefined}
                label={t('tasks.editNamed', { title })}
                onPress={() => router.push(`/task-form?id=${id}`)}
                leading={
                  <Check
                    label={title}
                    size={22}
                    checked={completedOn !== null}
                    onChange={(done) => void toggle(subtask, done)}
                  />
                }
                trailing={removeButton(title, () => discard(subtask))}
              />
            );
          })}
          {draft.titles.map((title, index) => (
            <ListRow
              key={index}
              title={title}
              trailing={removeButton(title, () =>
                onDraftChange({
                  ...draft,
                  titles: draft.titles.filter((_, other) => other !== index),
                }),
              )}
            />
          ))}
        </Card>
      )}
      <TextField
        hideLabel
        icon={Plus}
        label={t('tasks.form.addSubtask')}
        submitBehavior="submit"
        blurOnSubmit={false}
        value={draft.text}
        error={Object.values(add.errors)[0] ?? error}
        onChangeText={(text) => onDraftChange((current) => ({ ...current, text }))}
        onSubmitEditing={submit}
      />
      {saved && rows.length > 1 && (
        <Row>
          <ReorderChip href={`/task-order?of=subtasks&id=${saved.task.id}`} />
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ card: { paddingRight: 2 } });
