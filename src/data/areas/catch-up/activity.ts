import { ENTERED_AT, IS_ENTERED } from '@/data/areas/money/ledger-tables';
import type { TableName } from '@/data/engine/schema/rows';
import type { Derived } from '@/data/engine/schema/table';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, daysOf } from '@/domain/calendar/days';
import { localDayOf, localInstantOf } from '@/platform/clock';

/** The rows that only the user makes, and when they made them. */
interface Sign {
  table: TableName;
  at?: string;
  where?: string;
}

const INDEXED_HERE: Sign[] = [
  { table: 'habit_ticks', where: "source = 'manual'" },
  { table: 'tasks', where: 'import_id is null' },
  { table: 'tasks', at: 'completed_at', where: 'completed_at is not null and not arrived_done' },
  { table: 'workouts', where: 'import_id is null' },
  { table: 'stated_balances', where: 'import_id is null' },
  { table: 'goal_contributions' },
];

const SIGNS: Sign[] = [
  { table: 'transactions', at: ENTERED_AT, where: IS_ENTERED },
  ...INDEXED_HERE,
  { table: 'habits' },
  { table: 'repeats' },
  { table: 'imports' },
  { table: 'catch_ups', where: 'not skipped' },
];

function conditionOf({ where }: Sign): string {
  return where ? `deleted_at is null and ${where}` : 'deleted_at is null';
}

export const ACTIVITY_INDEXES: Derived[] = INDEXED_HERE.map((sign) => {
  const { table, at = 'created_at' } = sign;
  const name = `activity_${table}_${at}`;
  return { name, sql: `create index ${name} on ${table} (${at}) where ${conditionOf(sign)}` };
});

function latestSql(sign: Sign): string {
  const { table, at = 'created_at' } = sign;
  return `coalesce((select max(${at}) from ${table}
    where ${conditionOf(sign)} and ${at} < midnight.value), 0)`;
}

const LATEST_BEFORE = `select max(${SIGNS.map(latestSql).join()}) as latest
  from json_each(?) midnight`;

/** The days from `from` on which anything was logged, on any device, and the last one before it. */
export async function loggedDays(db: Reader, from: Day): Promise<Day[]> {
  const midnights = daysOf({ from, to: addDays(db.today, 1) }).map((day) =>
    localInstantOf(day, '00:00'),
  );
  const instants = await db.values<number>('latest', LATEST_BEFORE, [JSON.stringify(midnights)]);
  return [...new Set(instants.filter(Boolean).map(localDayOf))];
}
