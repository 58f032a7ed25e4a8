import * as v from 'valibot';

import type { Fields, NamedColumn } from './codec';

/** The column that holds a row's clocks. It is synced and exported, and no action sees it. */
export const CLOCKS = '_clocks';

/**
 * When a field was edited, on a hybrid logical clock. `rank` is the time, or just past the edit
 * that this one replaced if that claimed to be later, so a wrong clock wins only until the next
 * edit. `at` is the device's own time, which orders edits of one rank.
 */
export type Clock = [rank: number, at: number];

/** By SQL name. A field without one is as it was made, and loses to any edit. */
export type Clocks = Record<string, Clock>;

/** Stands for every field, when the user stated the whole row. */
const WHOLE = '*';
/** The last edit of a row from before fields had clocks. It decides only between fields with none. */
const UNATTRIBUTED = '~';

/** Before an instant: the row was made then too, and was undone and started afresh. */
const MADE = '@';

const NEVER: Clock = [0, 0];

const instant = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const clocksRule: v.GenericSchema<unknown, Clocks> = v.record(
  v.string(),
  v.tuple([instant, instant]),
);

function compare(one: Clock = NEVER, other: Clock = NEVER): number {
  return one[0] - other[0] || one[1] - other[1];
}

function latest(clocks: (Clock | undefined)[]): Clock {
  return clocks.reduce<Clock>(
    (last, next = NEVER) => (compare(next, last) > 0 ? next : last),
    NEVER,
  );
}

/** Of a row that is only known to have been as it is at that instant. */
export function unattributed(instant: number): Clocks {
  return { [UNATTRIBUTED]: [instant, instant] };
}

export function undoneMaking(createdAt: number): Clocks {
  return { [MADE + createdAt]: NEVER };
}

export function hasUndoneMaking(clocks: Clocks, createdAt: number): boolean {
  return MADE + createdAt in clocks;
}

export function impliedClocks(createdAt: unknown, updatedAt: unknown): Clocks {
  return Number(updatedAt) > Number(createdAt) ? unattributed(Number(updatedAt)) : {};
}

export function readClocks(raw: Fields): Clocks {
  const text = raw[CLOCKS];
  return typeof text === 'string'
    ? (JSON.parse(text) as Clocks)
    : impliedClocks(raw.created_at, raw.updated_at);
}

/** Null where the row's stamps say the same, as they do for most rows. */
export function writeClocks(clocks: Clocks, raw: Fields): string | null {
  const text = JSON.stringify(clocks);
  return text === JSON.stringify(impliedClocks(raw.created_at, raw.updated_at)) ? null : text;
}

/** The last edit of a column, or of any that merges with it. */
function clockOf(clocks: Clocks, { sqlGroup }: NamedColumn): Clock {
  return latest([clocks[WHOLE], ...sqlGroup.map((name) => clocks[name])]);
}

/** Above zero if `one` edited these columns last, below if `other` did, and zero if neither. */
export function compareEdits(columns: NamedColumn[], one: Clocks, other: Clocks): number {
  const [mine, theirs] = [one, other].map((clocks) =>
    latest(columns.map((column) => clockOf(clocks, column))),
  );
  const isUnclocked = compare(mine) === 0 && compare(theirs) === 0;
  return isUnclocked ? compare(one[UNATTRIBUTED], other[UNATTRIBUTED]) : compare(mine, theirs);
}

export function joinClocks(one: Clocks, other: Clocks): Clocks {
  const names = [...new Set([...Object.keys(one), ...Object.keys(other)])].sort();
  return Object.fromEntries(names.map((name) => [name, latest([one[name], other[name]])]));
}

export function holdsLaterEdit(one: Clocks, other: Clocks): boolean {
  return Object.keys(one).some(
    (name) => name !== UNATTRIBUTED && compare(one[name], other[name]) > 0,
  );
}

function tick([rank, at]: Clock, now: number): Clock {
  return now > rank ? [now, now] : [now > at ? rank : rank + 1, now];
}

/** What the app does by itself replaces the value that it saw, and no edit made elsewhere. */
function nudge([rank, at]: Clock): Clock {
  return [rank, at + 1];
}

/** How a write came about. */
export interface Authorship {
  /** The columns that the user set, by key. The app set the rest. */
  said?: ReadonlySet<string> | 'all';
  /** For a restored row: the clocks that it had. */
  brought?: Clocks;
}

/** A row's clocks after a write that changed these columns. */
export function clocksAfter(
  held: Clocks,
  changed: NamedColumn[],
  { said, brought }: Authorship,
  now: number,
): Clocks {
  if (said === 'all') {
    const makings = Object.entries(held).filter(([name]) => name.startsWith(MADE));
    return { ...Object.fromEntries(makings), [WHOLE]: tick(latest(Object.values(held)), now) };
  }
  const clocks = brought ? joinClocks(held, brought) : { ...held };
  for (const column of changed) {
    // Going back to an older value is an edit, while catching up with a newer one is not.
    if (!brought || compareEdits([column], held, brought) > 0) {
      const last = clockOf(held, column);
      clocks[column.sqlName] = said?.has(column.key) ? tick(last, now) : nudge(last);
    }
  }
  return clocks;
}

/** Holds for a deleted row unless the app deleted it by itself. */
export const DELETED_BY_USER = `coalesce(${CLOCKS} ->> '$.deleted_at[1]', deleted_at) = deleted_at`;

/** Holds for a row whose column the user has set, or may have before fields had clocks. */
export function editedByUser(sqlName: string): string {
  const ranks = [sqlName, WHOLE, UNATTRIBUTED].map((name) => `${CLOCKS} ->> '$."${name}"[0]' > 0`);
  return `iif(${CLOCKS} is null, updated_at > created_at, coalesce(${ranks.join(' or ')}, false))`;
}

/** SQL for the clocks of a row of schema 1, which knew only the columns that it had yet to send. */
export const CLOCKS_OF_UNSENT = `iif(_changed = '', null, (
  select json_group_object(value, json_array(updated_at, updated_at))
  from json_each('["' || replace(_changed, ',', '","') || '"]') where value != 'updated_at'))`;
