import type { Named } from '@/domain/capture/entries';
import type { KnownNote } from '@/domain/money/notes';

import type { Row } from '../database/schema';
import { activeHabits } from '../habits/histories';
import type { Account, Category } from '../money/ledger/lists';
import { entryChoices, knownNotes } from '../money/ledger/recent';
import type { Reader } from '../store/reader';
import { listProjects } from '../tasks/projects';
import { openTasks } from '../tasks/queries';

/** Everything of the user's that a line can name. */
export interface CaptureRecords {
  habits: Row<'habits'>[];
  tasks: Named[];
  projects: Named[];
  accounts: Account[];
  categories: Category[];
  notes: KnownNote[];
  defaultAccountId: string | null;
}

export async function captureRecords(db: Reader): Promise<CaptureRecords> {
  const [habits, tasks, projects, choices, notes] = await Promise.all([
    activeHabits(db),
    openTasks(db),
    listProjects(db),
    entryChoices(db),
    knownNotes(db),
  ]);
  return {
    habits,
    tasks: tasks.map(({ id, title }) => ({ id, name: title })),
    projects,
    accounts: choices.accounts.filter(({ archived }) => !archived),
    categories: choices.categories.filter(({ archived }) => !archived),
    notes,
    defaultAccountId: choices.defaultAccountId,
  };
}
