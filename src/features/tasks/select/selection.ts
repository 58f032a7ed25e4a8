import { createContext, useState } from 'react';

import type { AgendaItem, TaskEntry } from '@/data/areas/tasks/entries';
import { toggled } from '@/domain/collections';
import { useLatest } from '@/ui/use-latest';

/** The rows that were tapped, which with `isAll` are the ones left out. */
interface Marks {
  isAll: boolean;
  keys: string[];
}

export interface Selection {
  /** Null unless tasks are being selected. */
  marks: Marks | null;
  start: (key?: string) => void;
  toggle: (key: string) => void;
  setAll: (isAll: boolean) => void;
  end: () => void;
}

/** Given by a screen whose list allows selecting. */
export const SelectionContext = createContext<Selection | null>(null);

/** A bill is paid or skipped by itself, where its amount is seen. */
export function isSelectable(entry: AgendaItem): entry is TaskEntry {
  return entry.kind === 'task' && entry.completedOn === null;
}

export function pickedAmong(entries: AgendaItem[], { isAll, keys }: Marks): TaskEntry[] {
  return entries.filter(isSelectable).filter(({ key }) => isAll !== keys.includes(key));
}

/** A selection ends when `list` changes, so that nothing out of sight is acted on. */
export function useSelection(list: string): Selection {
  const [held, setHeld] = useState<(Marks & { list: string }) | null>(null);
  if (held && held.list !== list) {
    setHeld(null);
  }
  const toggle = useLatest((key: string) =>
    setHeld((marks) => marks && { ...marks, keys: toggled(marks.keys, key) }),
  );
  return {
    marks: held,
    toggle,
    start: (key) => setHeld({ list, isAll: false, keys: key ? [key] : [] }),
    setAll: (isAll) => setHeld({ list, isAll, keys: [] }),
    end: () => setHeld(null),
  };
}
