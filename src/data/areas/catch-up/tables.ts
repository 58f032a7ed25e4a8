import { day } from '@/data/engine/schema/columns';
import { flag, table } from '@/data/engine/schema/table';

export const catchUpTables = {
  /** A day on which the user caught up, or declined to. Their other devices then do not ask. */
  catch_ups: table({ day, skipped: flag() }),
};

type CatchUpTables = typeof catchUpTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends CatchUpTables {}
}
