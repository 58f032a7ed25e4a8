import type { STAMP_COLUMNS, ValuesOf } from './table';

/** The user's records, which are all exported and synced. Each area adds its tables to this. */
export interface Tables {}

export type TableName = keyof Tables;

export type Values<Name extends TableName> = ValuesOf<Tables[Name]['columns']>;
export type Stamps = ValuesOf<typeof STAMP_COLUMNS>;
export type Row<Name extends TableName> = Values<Name> & Stamps & { id: string };

type Omissible<Fields> = {
  [Key in keyof Fields]: null extends Fields[Key] ? Key : boolean extends Fields[Key] ? Key : never;
}[keyof Fields];

/** Values for a new row. Optional columns default to null and flags to false. */
export type NewValues<Name extends TableName> = Omit<Values<Name>, Omissible<Values<Name>>> &
  Partial<Values<Name> & Stamps>;
export type Patch<Name extends TableName> = Partial<Values<Name> & Pick<Stamps, 'deletedAt'>>;
