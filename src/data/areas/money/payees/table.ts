import { anyId, lasting, name } from '@/data/engine/schema/columns';
import { optional, table } from '@/data/engine/schema/table';
import { payeeKey } from '@/domain/money/filing/payees';

export const payeeTables = {
  /** A payee's id is made from its first name, which so still finds it after a rename or a merge. */
  payees: table(
    {
      name,
      /** Set on a merge: the payee that took its payments. */
      movedToId: lasting(optional(anyId)),
    },
    {
      uniqueName: { heirIn: 'movedToId', keyOf: payeeKey },
      recoverable: { where: 'moved_to_id is null' },
    },
  ),
};

type PayeeTables = typeof payeeTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends PayeeTables {}
}
