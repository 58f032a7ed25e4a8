import * as v from 'valibot';

import { amountIn, anyId, currency, day, owner } from '@/data/engine/schema/columns';
import {
  flag,
  json,
  listOf,
  number,
  optional,
  table,
  text,
  together,
} from '@/data/engine/schema/table';
import { repeatSchema } from '@/domain/calendar/repeat';
import { integerRule } from '@/domain/validation';

import { CONTENT_COLUMNS } from './content-columns';

const MAX_SHIFT = 9999;

export const TERMS_COLUMNS = {
  ...CONTENT_COLUMNS,
  ...together({
    schedule: json(repeatSchema),
    /** The schedule counts from here, which keeps its day of the month. */
    startsOn: day,
    /** Nothing earlier is scheduled. */
    appliesFrom: day,
    /** 1 once February's rent has been moved to 31 January, so that it is still February's. */
    shift: optional(number(integerRule(-MAX_SHIFT, MAX_SHIFT))),
  }),
  endsOn: optional(day),
  /** Otherwise each occurrence waits for confirmation. */
  postsItself: flag(),
};

export const repeatTables = {
  /** A repeat as it was first entered. `repeats/terms.ts` gives its terms on any day. */
  repeats: table(
    {
      ...TERMS_COLUMNS,
      /** Nothing earlier is still open, so reads need not walk the rule's whole life. */
      settledBefore: optional(day),
      /** Null for one from version 1. */
      enteredOn: optional(day),
      /** The user does not want it saved for month by month. */
      notSavedFor: flag(),
    },
    {
      nameOf: ({ note: words }) => words,
      recoverable: { namedAfter: 'categoryId', amount: 'amount' },
    },
  ),
  /** The terms as an edit left them. Only those in `changed` count, so two devices' edits both hold. */
  repeat_edits: table({
    repeatId: owner('repeats'),
    fromDay: day,
    /** The one occurrence that it is for, if not for all from that day on. */
    occurrenceId: optional(anyId),
    changed: listOf(text(v.string())),
    ...TERMS_COLUMNS,
  }),
  /** What the user said about one occurrence. It has the same id as that occurrence's transaction. */
  repeat_exceptions: table(
    {
      repeatId: owner('repeats'),
      scheduledOn: day,
      skipped: flag(),
      dueDay: optional(day),
      /** Written by version 1, where this one writes an edit. */
      ...together({ amount: optional(amountIn('currency')), currency: optional(currency) }),
      plannedDay: optional(day),
      confirmedOn: optional(day),
    },
    { indexes: { repeat: '(repeat_id, scheduled_on)' } },
  ),
};

type RepeatTables = typeof repeatTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends RepeatTables {}
}
