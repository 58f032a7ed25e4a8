import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { listProjects } from '@/data/areas/tasks/projects';
import type { Task } from '@/data/areas/tasks/series';
import { addTypedTask, type TypedTask } from '@/data/areas/tasks/typed';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type * as TaskLine from '@/domain/capture/task-line';
import { firstDayOf } from '@/domain/tasks/order';
import { useText } from '@/i18n';
import { currentTime } from '@/platform/clock';
import { deviceLocale } from '@/platform/locale';
import { Column } from '@/ui/content/stack';
import { IconButton } from '@/ui/controls/button';
import { TextField } from '@/ui/controls/text-field';
import { CARD_PADDING, space } from '@/ui/theme/tokens';

import { useAction } from '../../shared/use-action';
import { FieldChips } from './field-chips';
import { type LineFields, lineFields } from './line-fields';

interface AddFieldProps {
  /** What the surrounding list implies, such as its day or project. */
  defaults: Partial<LineFields>;
  autoFocus?: boolean;
  /** Tells a screen that can be left whether there is text to lose. */
  onDirtyChange?: (dirty: boolean) => void;
}

const BLANK = { text: '', literal: false, picked: {} as Partial<LineFields> };

/** It builds its vocabulary as it loads, so that waits until someone means to type. */
function loadParser(): Promise<typeof TaskLine | null> {
  // If a browser cannot fetch it, the line is still saved, word for word.
  return import('@/domain/capture/task-line').catch(() => null);
}

/** Enter saves and keeps the keyboard, so that several tasks can be typed in a row. */
export function AddField({ defaults, autoFocus, onDirtyChange }: AddFieldProps): ReactNode {
  const { t, format, language } = useText();
  const { today } = useAppContext();
  const projects = useLive(listProjects) ?? [];
  const input = useRef<TextInput>(null);
  const [{ region }] = useState(deviceLocale);
  const [parser, setParser] = useState<typeof TaskLine | null>(null);
  const [typedAt, setTypedAt] = useState(currentTime);
  const [line, setLine] = useState(BLANK);
  const add = useAction(addTypedTask, { message: addedMessage, undo: true });
  const { title: titleError, ...otherErrors } = add.errors;

  const typed = line.text.trim();
  const { fields, understood } = readLine(parser);

  function readLine(loaded: typeof TaskLine | null): { fields: LineFields; understood: boolean } {
    const context = { today, time: typedAt, language, region, marks: format.marks, projects };
    const read = typed ? loaded?.readTaskLine(typed, context) : undefined;
    const saysMore = read !== undefined && read.title !== typed;
    const said = saysMore && !line.literal ? read : { title: typed };
    return { fields: lineFields(said, line.picked, defaults, today), understood: saysMore };
  }

  function addedMessage(task: Task, { newProject }: TypedTask): string {
    const day = firstDayOf(task);
    const project =
      projects.find(({ id }) => id === task.projectId)?.name ??
      newProject ??
      t('tasks.views.inbox');
    const where = day ? `${format.relativeDay(day, today)} · ${project}` : project;
    return t('tasks.add.added', { where });
  }

  async function submit(): Promise<void> {
    // Cleared before the write, or the first letters of the next task would be wiped with it.
    setLine(BLANK);
    onDirtyChange?.(false);
    input.current?.focus();
    if (!(await add.run(readLine(parser ?? (await loadParser())).fields)).ok) {
      setLine((next) => ({ ...line, text: line.text + next.text }));
      onDirtyChange?.(typed !== '');
    }
  }

  function type(text: string): void {
    setLine((current) => (text ? { ...current, text } : BLANK));
    setTypedAt(currentTime());
    onDirtyChange?.(text.trim() !== '');
    if (titleError) {
      add.setProblems({});
    }
  }

  return (
    <Column gap={space.xs}>
      <TextField
        ref={input}
        hideLabel
        icon={Plus}
        label={t('tasks.add.label')}
        placeholder={t('tasks.add.placeholder')}
        autoFocus={autoFocus}
        submitBehavior="submit"
        // Browsers know only the older prop.
        blurOnSubmit={false}
        value={line.text}
        error={titleError ?? Object.values(otherErrors)[0]}
        onFocus={() => void loadParser().then(setParser)}
        onChangeText={type}
        onSubmitEditing={submit}
        suffix={
          typed ? (
            <IconButton
              icon={ArrowUp}
              variant="tinted"
              label={t('tasks.add.submit')}
              onPress={submit}
              style={styles.submit}
            />
          ) : null
        }
      />
      {typed !== '' && (
        <FieldChips
          fields={fields}
          projects={projects}
          literal={understood ? line.literal : undefined}
          onLiteralChange={(literal) => setLine({ ...line, literal })}
          onPick={(picked) => setLine({ ...line, picked: { ...line.picked, ...picked } })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ submit: { marginRight: 1 - CARD_PADDING } });
