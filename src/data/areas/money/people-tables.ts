import { amountIn, anyId, lasting, name, reference } from '@/data/engine/schema/columns';
import { flag, optional, partsOf, table } from '@/data/engine/schema/table';
import { MAX_SHARES } from '@/domain/money/people/shares';

/** Whose a payment is, if not all the user's. `divide` makes these fit any amount. */
export const SHARES_COLUMN = optional(
  partsOf(
    { personId: optional(reference('people')), amount: optional(amountIn('currency')) },
    MAX_SHARES,
  ),
);

/** SQL for a transaction that names a person. The index `shared` holds those. */
export const IS_SHARED = '(shares is not null or paid_by_id is not null)';

/** SQL for a transaction that is the user's at least in part, and so no lending or settling. */
export const HAS_OWN_PART = `(shares is null
  or exists (select 1 from json_each(shares) where value ->> 'personId' is null))`;

export const peopleTables = {
  people: table(
    {
      name,
      /** Deleted by the user, and kept for the payments that name them. Listed while anything is owed. */
      archived: flag(),
      /** Set on deletion: the person that they turned out to be. */
      movedToId: lasting(optional(anyId)),
    },
    { uniqueName: { heirIn: 'movedToId' } },
  ),
};

type PeopleTables = typeof peopleTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends PeopleTables {}
}
