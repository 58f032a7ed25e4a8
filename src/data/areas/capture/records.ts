import { activeHabits } from '@/data/areas/habits/histories';
import { type Goal, listGoals } from '@/data/areas/money/goals/queries';
import { entryChoices, knownNotes } from '@/data/areas/money/ledger/recent';
import type { Account, Category } from '@/data/areas/money/lists';
import { accountLessons } from '@/data/areas/money/matching/lessons';
import { knownPayees } from '@/data/areas/money/payees/habits';
import { peopleBalances } from '@/data/areas/money/people/balances';
import { filingRules } from '@/data/areas/money/rules/rules';
import { listProjects } from '@/data/areas/tasks/projects';
import { openTasks } from '@/data/areas/tasks/queries';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import type { KnownDigits, KnownPerson, Named } from '@/domain/capture/entries';
import { notesOfPayees } from '@/domain/capture/tidy';
import type { Lesson } from '@/domain/money/account-guess';
import type { KnownPayee } from '@/domain/money/filing/payees';
import type { FilingRule } from '@/domain/money/filing/rules';
import type { FiledNote } from '@/domain/money/notes';

import { keepsCash, knownDigits } from './messages';

/** Everything of the user's that a line can name. */
export interface CaptureRecords {
  habits: Row<'habits'>[];
  tasks: Named[];
  projects: Named[];
  accounts: Account[];
  goals: Goal[];
  categories: Category[];
  notes: FiledNote[];
  lessons: Lesson[];
  payees: KnownPayee[];
  rules: FilingRule[];
  knownDigits: KnownDigits[];
  keepsCash: boolean;
  people: KnownPerson[];
}

export async function captureRecords(db: Reader): Promise<CaptureRecords> {
  const [
    habits,
    tasks,
    projects,
    choices,
    notes,
    goals,
    lessons,
    payees,
    rules,
    digits,
    hasCash,
    people,
  ] = await Promise.all([
    activeHabits(db),
    openTasks(db),
    listProjects(db),
    entryChoices(db),
    knownNotes(db),
    listGoals(db),
    accountLessons(db),
    knownPayees(db),
    filingRules(db),
    knownDigits(db),
    keepsCash(db),
    peopleBalances(db),
  ]);
  return {
    habits,
    tasks: tasks.map(({ id, title }) => ({ id, name: title })),
    projects,
    accounts: choices.accounts.filter(({ archived }) => !archived),
    categories: choices.categories.filter(({ archived }) => !archived),
    goals: goals.filter(({ archived }) => !archived),
    notes: [...notes, ...notesOfPayees(payees)],
    lessons,
    payees,
    rules,
    knownDigits: digits,
    keepsCash: hasCash,
    people,
  };
}
