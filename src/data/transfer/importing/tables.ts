import * as v from 'valibot';

import { anyId, day } from '@/data/engine/schema/columns';
import {
  flag,
  json,
  listOf,
  number,
  oneOf,
  optional,
  table,
  text,
} from '@/data/engine/schema/table';
import { answersSchema, FORMATS } from '@/domain/importing/reading';
import { idRule, integerRule, MAX_TITLE_LENGTH, textRule } from '@/domain/validation';

export const importTables = {
  /** One row per file that was imported. The records that it brought carry its id. */
  imports: table(
    {
      fileName: text(textRule(MAX_TITLE_LENGTH)),
      format: oneOf(FORMATS),
      day,
      count: number(integerRule(0, Number.MAX_SAFE_INTEGER)),
      /** The next file with this layout goes to the same accounts and is read the same way. */
      layout: text(v.string()),
      accountIds: json(v.record(v.string(), idRule)),
      answers: json(answersSchema),
      /** The accounts, budgets and categories that it made. */
      madeIds: listOf(anyId),
      /** Its rows came with the categories that the user chose in another app. */
      hasOwnFiling: flag(),
      /** The stated balances that its file closes with. */
      closingIds: optional(listOf(anyId)),
      /** The day up to which its file holds a group's whole history. */
      exportedOn: optional(day),
      /** The rows of the group's earlier files that its own no longer has. */
      replacedIds: optional(listOf(anyId)),
      /** Each of those that it took out of a match, with another source of that match. */
      parted: optional(json(v.array(v.tuple([idRule, idRule])))),
      /** Each guessed entry that its statement lacked, with the accounts that it went from and to. */
      moved: optional(json(v.array(v.tuple([idRule, idRule, idRule])))),
      /** From version 1: the entries that it recognised, each with the side of it that was. */
      matches: json(v.array(v.tuple([idRule, v.picklist([0, 1])]))),
      /** From version 1: each transfer that it made, with the rows that left and arrived. */
      transfers: json(v.array(v.tuple([idRule, idRule, idRule]))),
    },
    { upgrades: { 3: ({ format }) => ({ hasOwnFiling: format === 'ynab' || format === 'qif' }) } },
  ),
};

type ImportTables = typeof importTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends ImportTables {}
}
