import { anyId, day, owner } from '@/data/engine/schema/columns';
import { flag, listOf, number, oneOf, table } from '@/data/engine/schema/table';
import { integerRule } from '@/domain/validation';

export const MAX_SPACING = 10;

export const matchingTables = {
  /** Two records that may be one payment (`doubt`), or that the user says are two (`apart`). */
  payment_pairs: table(
    {
      state: oneOf(['doubt', 'apart']),
      /** Ids of transactions, of their sightings, or of a bill that is still waiting. */
      firstId: anyId,
      secondId: anyId,
      day,
    },
    {
      indexes: {
        first: '(first_id) where deleted_at is null',
        second: '(second_id) where deleted_at is null',
      },
    },
  ),
  /** A stretch of one account's rows in an imported file, whether or not they were new. */
  statement_parts: table({
    importId: owner('imports'),
    accountId: anyId,
    fromDay: day,
    toDay: day,
    /** The mean days from one row to the next, by which the file may reach past its first and last. */
    spacing: number(integerRule(0, MAX_SPACING)),
    /** The ids that the rows have as transactions. */
    rowIds: listOf(anyId),
    /** It is a bank's own list, so a payment that it lacks was not made from this account. */
    isComplete: flag(),
  }),
};

type MatchingTables = typeof matchingTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends MatchingTables {}
}
