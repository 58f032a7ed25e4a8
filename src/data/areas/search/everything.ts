import { countHidden } from '@/data/areas/money/ledger/filter';
import type { TaskEntry } from '@/data/areas/tasks/entries';
import { countHiddenTasks, searchTasks } from '@/data/areas/tasks/search';
import type { WorkoutSummary } from '@/data/areas/workouts/history';
import type { Reader } from '@/data/engine/store/reader';
import { isUsed, type LifeArea } from '@/domain/home-layout';
import { wordsOf } from '@/domain/search';

import { countHiddenNotes, type NoteMatch, notesMatching } from './habit-notes';
import { type NamedMatch, namesMatching } from './names';
import { type TransactionMatch, transactionsMatching } from './transactions';
import { countHiddenWorkouts, workoutsMatching } from './workouts';

export interface Matches {
  /** What was asked for, so that a screen can tell which search this answers. */
  text: string;
  names: NamedMatch[];
  transactions: TransactionMatch[];
  tasks: TaskEntry[];
  notes: NoteMatch[];
  workouts: WorkoutSummary[];
}

export type MatchGroup = Exclude<keyof Matches, 'text'>;

function searches(db: Reader, text: string): (area: LifeArea) => boolean {
  return (area) => wordsOf(text).length > 0 && isUsed(db.settings, area);
}

/** Up to its limit of each group, from the areas in use. */
export async function searchEverything(
  db: Reader,
  text: string,
  limits: Record<MatchGroup, number>,
): Promise<Matches> {
  const words = wordsOf(text);
  const looksIn = searches(db, text);
  const [names, transactions, tasks, notes, workouts] = await Promise.all([
    words.length > 0 ? namesMatching(db, words) : [],
    looksIn('money') ? transactionsMatching(db, text, limits.transactions) : [],
    looksIn('tasks') ? searchTasks(db, text, limits.tasks).then(({ entries }) => entries) : [],
    looksIn('habits') ? notesMatching(db, words, limits.notes) : [],
    looksIn('workouts') ? workoutsMatching(db, words, limits.workouts) : [],
  ]);
  return { text, names: names.slice(0, limits.names), transactions, tasks, notes, workouts };
}

/** How many older matches the free plan hides. It reads every old record, so it is asked for last. */
export async function countHiddenMatches(
  db: Reader,
  text: string,
): Promise<{ text: string; count: number }> {
  const looksIn = searches(db, text);
  const counts = await Promise.all([
    looksIn('money') ? countHidden(db, { text }) : 0,
    looksIn('tasks') ? countHiddenTasks(db, text) : 0,
    looksIn('habits') ? countHiddenNotes(db, wordsOf(text)) : 0,
    looksIn('workouts') ? countHiddenWorkouts(db, wordsOf(text)) : 0,
  ]);
  return { text, count: counts.reduce((sum, count) => sum + count, 0) };
}
