import { anyId, day } from '@/data/engine/schema/columns';
import { oneOf, optional } from '@/data/engine/schema/table';

/** Of a transaction. The terms themselves are part of its content. */
export const INSTALMENT_COLUMNS = {
  /** The day to which a purchase's later instalments were brought forward. */
  paidOffOn: optional(day),
  /** The purchase whose instalment this record tells of. That counts already, so this one moves nothing. */
  instalmentOfId: optional(anyId),
  /** The type that such a record had, if it is the credit that moved the purchase into instalments. */
  creditType: optional(oneOf(['income', 'refund'])),
};

export const INSTALMENT_INDEXES = {
  instalments: '(day) where deleted_at is null and instalments is not null',
  instalment_of: '(instalment_of_id) where deleted_at is null and instalment_of_id is not null',
};
