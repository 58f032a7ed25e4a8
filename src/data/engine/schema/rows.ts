import { habitTables } from '@/data/areas/habits/tables';
import { budgetTables } from '@/data/areas/money/budget-tables';
import { ledgerTables } from '@/data/areas/money/ledger-tables';
import { worthTables } from '@/data/areas/money/worth-tables';
import { rateTables } from '@/data/areas/rates/tables';
import { routineTables } from '@/data/areas/routines/tables';
import { settingsTables } from '@/data/areas/settings/tables';
import { taskTables } from '@/data/areas/tasks/tables';
import { workoutTables } from '@/data/areas/workouts/tables';
import { xpTables } from '@/data/areas/xp/tables';
import { importTables } from '@/data/transfer/importing/tables';

import type { STAMP_COLUMNS, ValuesOf } from './table';

/** The user's records. Everything here is exported and synced; nothing else is. */
export const TABLES = {
  ...settingsTables,
  ...ledgerTables,
  ...budgetTables,
  ...worthTables,
  ...rateTables,
  ...habitTables,
  ...routineTables,
  ...taskTables,
  ...workoutTables,
  ...xpTables,
  ...importTables,
};

export type TableName = keyof typeof TABLES;
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export type Values<Name extends TableName> = ValuesOf<(typeof TABLES)[Name]['columns']>;
export type Stamps = ValuesOf<typeof STAMP_COLUMNS>;
export type Row<Name extends TableName> = Values<Name> & Stamps & { id: string };

type Omissible<Fields> = {
  [Key in keyof Fields]: null extends Fields[Key] ? Key : boolean extends Fields[Key] ? Key : never;
}[keyof Fields];

/** Values for a new row. Optional columns default to null and flags to false. */
export type NewValues<Name extends TableName> = Omit<Values<Name>, Omissible<Values<Name>>> &
  Partial<Values<Name> & Stamps>;
export type Patch<Name extends TableName> = Partial<Values<Name> & Pick<Stamps, 'deletedAt'>>;
