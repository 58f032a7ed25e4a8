import { day, importId, instant, owner, signedAmountIn } from '@/data/engine/schema/columns';
import { flag, oneOf, optional, table, together } from '@/data/engine/schema/table';

export const statedTables = {
  /** At this point the account held exactly this. What the entries leave unexplained is computed. */
  stated_balances: table(
    {
      accountId: owner('accounts'),
      ...together({
        /** Signed, and with what is set aside in goals, as a bank's own figure is. */
        amount: signedAmountIn('accountId'),
        day,
        /** That day's entries made from this moment on come after it. Null is the day's close. */
        statedAt: optional(instant),
      }),
      source: oneOf(['opening', 'user', 'file']),
      /** A file gives no time, so that day's rows, whenever imported, come before it unless this is set. */
      importsAfter: flag(),
      /** A shortfall is unlogged spending. */
      countsAsSpending: flag(),
      importId,
    },
    {
      recoverable: { namedAfter: 'accountId', amount: 'amount' },
      indexes: {
        account: '(account_id, day) where deleted_at is null',
        opening: "(account_id) where deleted_at is null and source = 'opening'",
      },
    },
  ),
};

type StatedTables = typeof statedTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends StatedTables {}
}
