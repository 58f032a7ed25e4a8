import type { BatchRows } from '../database/watermelon';
import type { Fields } from '../schema/codec';
import type { Row, TableName } from '../schema/rows';
import type { Stored } from '../schema/schema';
import type { Action } from './change';
import type { Query } from './reader';

/** What an export shows beside the records, for readers. A restore skips all of it. */
export interface ExportFields {
  /** Figures for each row. Give money as `{ amount, currency }`. */
  computed?: { [Name in TableName]?: (row: Row<Name>) => Fields };
  /** Lists that are computed whole. */
  entities?: Record<string, Fields[]>;
  /** Names that no row holds, such as those that follow the language. */
  names?: { [Name in TableName]?: { id: string; name: string }[] };
}

type Step = Action<[], void>;

/** All that the engine, sync, export and restore know of an area. Steps run in the list's order. */
export interface Area extends Stored {
  /** Ends every action, in its transaction. It looks at what was written, and is undone with it. */
  followUp?: Step;
  /**
   * How many times the records break a rule that the area's actions keep, such as one live workout.
   * An Undo that would raise it is refused.
   */
  breaches?: Query<[], number>;
  /** Catches up with the calendar, on every open and when the day changes. Twice is harmless. */
  startDay?: Step;
  /** Sees another device's rows while this device's are still as they were. */
  beforeMerge?: Action<[incoming: BatchRows], void>;
  /** After a pull in which incoming rows met this device's unsent ones. */
  afterMerge?: Step;
  /** In the restore's own action, so that undoing it takes this back too. */
  afterRestore?: Step;
  /**
   * After a database, export or batch older than the key's version was taken in, for what a table's
   * `upgrades` cannot do a row at a time. It may run again, and on every device, so what it makes
   * needs fixed ids.
   */
  afterUpgrade?: Record<number, Step>;
  exportFields?: Query<[], ExportFields>;
}
