import { useState } from 'react';

import { listTags } from '@/data/areas/tags/tags';
import { listPlaces, type Places } from '@/data/areas/tasks/places';
import type { Task } from '@/data/areas/tasks/series';
import { addTypedList, type TypedTask } from '@/data/areas/tasks/typed';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type * as ListLine from '@/domain/capture/list-line';
import { firstDayOf } from '@/domain/tasks/order';
import { listLines } from '@/domain/tasks/pasted-list';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { currentTime } from '@/platform/clock';
import { deviceLocale } from '@/platform/locale';
import { hideSnackbar } from '@/ui/overlays/overlays';

import { useAction } from '../../shared/use-action';
import { NO_PLACES, placeName } from '../options';
import { type LineFields, lineFields, type Said } from './line-fields';

const BLANK = { text: '', literal: false, picked: {} as Partial<LineFields> };
const PREVIEWED_LINES = 3;

type Parser = typeof ListLine | null;
export type ReadLine = LineFields & { isIndented: boolean };

export interface TaskLine {
  text: string;
  places: Places;
  /** How many tasks the text makes: more than one once a list is pasted. */
  count: number;
  /** The first few of them. */
  preview: ReadLine[];
  /** What the one task will be saved with, or what a list's lines get unless they say otherwise. */
  fields: LineFields;
  /** Whether it is taken word for word. Undefined when that would make no difference. */
  literal: boolean | undefined;
  error: string | undefined;
  prepare: () => void;
  type: (text: string) => void;
  pick: (picked: Partial<LineFields>) => void;
  setLiteral: (literal: boolean) => void;
  submit: () => Promise<void>;
}

/** It builds its vocabulary as it loads, so that waits until someone means to type. */
function loadParser(): Promise<Parser> {
  // If a browser cannot fetch it, the line is still saved, word for word.
  return import('@/domain/capture/list-line').catch(() => null);
}

/** The text being typed on a list. `defaults` is what that list implies, such as its day or project. */
export function useTaskLine(defaults: Partial<LineFields>): TaskLine {
  const { t, format, language } = useText();
  const { today } = useAppContext();
  const places = useLive(listPlaces) ?? NO_PLACES;
  const tags = useLive(listTags) ?? [];
  const [{ region }] = useState(deviceLocale);
  const [parser, setParser] = useState<Parser>(null);
  const [time, setTime] = useState(currentTime);
  const [line, setLine] = useState(BLANK);
  const add = useAction(addTypedList, { message: addedMessage, undo: true });
  const lines = listLines(line.text);

  function saidIn(title: string, loaded: Parser): Said | undefined {
    const { projects } = places;
    const read = loaded?.readListLine(title, {
      today,
      time,
      language,
      region,
      marks: format.marks,
      projects,
      tags,
    });
    return read && (read.title !== title || read.durationMin) ? read : undefined;
  }

  function read(loaded: Parser, limit?: number): ReadLine[] {
    return lines.slice(0, limit).map(({ text: title, isIndented }) => {
      const said = (line.literal ? undefined : saidIn(title, loaded)) ?? { title };
      // A subtask with the list's day would be listed a second time, beside its task.
      const fields = isIndented
        ? lineFields(said, {}, {}, today)
        : lineFields(said, line.picked, defaults, today);
      return { ...fields, isIndented };
    });
  }

  function addedMessage([task, ...others]: Task[], [typed]: TypedTask[]): string {
    if (!task || others.length > 0) {
      return t('tasks.add.addedMany', { count: others.length + 1 });
    }
    const day = firstDayOf(task);
    const place = typed?.newProject ?? placeName(t, places, task);
    return t('tasks.add.added', { where: joinParts(day && format.relativeDay(day, today), place) });
  }

  async function submit(): Promise<void> {
    // Cleared before the write, or the first letters of the next task would be wiped with it.
    setLine(BLANK);
    if (lines.length > 0 && !(await add.run(read(parser ?? (await loadParser())))).ok) {
      setLine((next) => ({ ...line, text: line.text + next.text }));
    }
  }

  const preview = read(parser, PREVIEWED_LINES);
  const [only] = lines.length === 1 ? preview : [];
  const [error] = Object.values(add.errors);
  return {
    text: line.text,
    places,
    count: lines.length,
    preview,
    fields: only ?? lineFields({ title: '' }, line.picked, defaults, today),
    literal:
      lines.length > 1 || (lines[0] && saidIn(lines[0].text, parser)) ? line.literal : undefined,
    error,
    prepare: () => void loadParser().then(setParser),
    type(text) {
      setLine((current) => (text ? { ...current, text } : BLANK));
      setTime(currentTime());
      // The last task's Undo would cover the chips.
      hideSnackbar();
      if (error) {
        add.setProblems({});
      }
    },
    pick: (picked) => setLine({ ...line, picked: { ...line.picked, ...picked } }),
    setLiteral: (literal) => setLine({ ...line, literal }),
    submit,
  };
}
