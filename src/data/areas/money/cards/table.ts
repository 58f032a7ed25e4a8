import { day, dayOfMonth, owner } from '@/data/engine/schema/columns';
import { flag, optional, table, together } from '@/data/engine/schema/table';

/** Of an account that is a card. All are set, or none. */
export const CYCLE_COLUMNS = together({
  closesOn: optional(dayOfMonth),
  dueOn: optional(dayOfMonth),
  /** When they were given. A statement that was due before then is not asked for. */
  cycleSetOn: optional(day),
});

export const cardTables = {
  /** What the user said about one statement. Its amount is always worked out. */
  card_statements: table({
    accountId: owner('accounts'),
    skipped: flag(),
    plannedDay: optional(day),
    confirmedOn: optional(day),
  }),
};

type CardTables = typeof cardTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends CardTables {}
}
