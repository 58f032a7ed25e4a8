import * as v from 'valibot';

import {
  amountIn,
  anyId,
  color,
  currency,
  day,
  icon,
  importId,
  instant,
  lasting,
  name,
  position,
  reference,
  signedAmountIn,
} from '@/data/engine/schema/columns';
import { flag, listOf, oneOf, optional, table, text } from '@/data/engine/schema/table';
import { ACCOUNT_KINDS } from '@/domain/money/accounts';
import { ACCOUNT_PURPOSES } from '@/domain/money/ahead/spending-accounts';
import { CATEGORY_KEYS, CATEGORY_KINDS } from '@/domain/money/categories';
import { accountName, categoryName } from '@/domain/money/names';
import { TRANSACTION_TYPES } from '@/domain/money/transactions';

import { CYCLE_COLUMNS } from './cards/table';
import { contentColumnsWith } from './content-columns';
import { INSTALMENT_COLUMNS, INSTALMENT_INDEXES } from './instalment-columns';
import { mendTransaction } from './merged-transaction';
import { IS_SHARED } from './people-tables';
import { BANK_END, MATCH_COLUMNS, SOURCE_COLUMNS } from './sighting-columns';

/** How a transaction came to be. Each is given to `addTransactions`, and stored as it is. */
export const PROVENANCE_COLUMNS = {
  ...SOURCE_COLUMNS,
  repeatId: optional(reference('repeats')),
  /** Posted by its repeat and not changed since, so it is whatever the repeat says for its day. */
  followsRepeat: flag(),
  /** The purchase that a refund was made from. */
  refundOfId: optional(anyId),
  importId,
  bankEnd: BANK_END,
  /** From version 1, where it identified the row in its bank file. Its id does that now. */
  importKey: optional(text(v.string())),
};

/** A transaction whose day the user gave, and when they last did. */
export const IS_ENTERED = "(source in ('manual', 'voice') or redated_at is not null)";
export const ENTERED_AT = 'coalesce(redated_at, created_at)';

/** A transaction that shows the user was keeping records. A bill, posted or ticked later, does not. */
export const IS_LOGGED = "source != 'repeat' and repeat_id is null";

/** A row of a file, or a bank's message. */
export function isFromBank({ source }: { source: string }): boolean {
  return source === 'import' || source === 'message';
}
export const IS_BANKS = "source in ('import', 'message')";

/** An imported row that nothing gave a category. */
export const IS_UNFILED = `${IS_BANKS} and category_id is null and splits is null
  and shares is null and type in ('expense', 'income', 'refund')`;

export const ledgerTables = {
  accounts: table(
    {
      /** Null for the seeded cash account until it is renamed. */
      name: optional(name),
      kind: oneOf(ACCOUNT_KINDS),
      currency,
      /** Signed. What it held before its first entry, where no stated balance tells. */
      openingBalance: signedAmountIn('currency'),
      /** From version 1, and emptied once it has become a stated balance. */
      balanceStatedOn: optional(day),
      archived: flag(),
      position,
      /** Whether safe to spend counts it. Null leaves that to its kind and name. */
      purpose: optional(oneOf(ACCOUNT_PURPOSES)),
      ...CYCLE_COLUMNS,
    },
    {
      nameOf: accountName,
      uniqueName: { among: ['currency', 'openingBalance'] },
      starters: 'name is null',
      recoverable: {},
    },
  ),
  categories: table(
    {
      /** Null for a seeded category until it is renamed. */
      name: optional(name),
      seedKey: optional(oneOf(CATEGORY_KEYS)),
      kind: oneOf(CATEGORY_KINDS),
      icon,
      color,
      archived: flag(),
      position,
      /** Set on deletion: the category that took its records. */
      movedToId: lasting(optional(anyId)),
    },
    {
      nameOf: categoryName,
      uniqueName: { among: ['kind'], heirIn: 'movedToId' },
      starters: 'seed_key is not null',
      recoverable: {},
    },
  ),
  transactions: table(
    {
      ...contentColumnsWith({
        type: oneOf(TRANSACTION_TYPES),
        /** The signed effect on the account, in the account's currency. */
        accountAmount: { ...signedAmountIn('accountId'), signFollows: true },
        /** What a transfer brought, in the receiving account's currency. */
        toAmount: optional(amountIn('toAccountId')),
        /** Where currencies differ: which of the two were given, and not converted. */
        typedAmounts: optional(listOf(oneOf(['accountAmount', 'toAmount']))),
      }),
      day,
      /** When an edit last changed the day, or a file brought it with a day far from its others. */
      redatedAt: optional(instant),
      /** A refund that is filed as its purchase is, and so goes with it to other categories. */
      followsPurchase: flag(),
      ...PROVENANCE_COLUMNS,
      ...MATCH_COLUMNS,
      ...INSTALMENT_COLUMNS,
    },
    {
      mend: mendTransaction,
      nameOf: ({ note }) => note,
      recoverable: { where: 'merged_into_id is null', namedAfter: 'categoryId', amount: 'amount' },
      datedBy: 'day',
      indexes: {
        // Holds what search and its total read, so that they never walk the much wider table.
        day: '(day, created_at, type, currency, amount, note) where deleted_at is null',
        account: '(account_id, day) where deleted_at is null',
        to_account: '(to_account_id, day) where deleted_at is null and to_account_id is not null',
        category: '(category_id, day) where deleted_at is null',
        split: '(day) where deleted_at is null and splits is not null',
        shared: `(day, created_at) where deleted_at is null and ${IS_SHARED}`,
        repeat: '(repeat_id, day) where deleted_at is null and repeat_id is not null',
        refund: '(refund_of_id) where deleted_at is null and refund_of_id is not null',
        entered: `(${ENTERED_AT}, day) where deleted_at is null and ${IS_ENTERED}`,
        matched: '(day) where deleted_at is null and sightings is not null',
        payee: `(payee_id, day, type, category_id, currency, amount)
          where deleted_at is null and payee_id is not null`,
        unfiled: `(day, created_at) where deleted_at is null and ${IS_UNFILED}`,
        tagged: `(day, tag_ids, type, category_id, currency, amount)
          where deleted_at is null and tag_ids is not null`,
        digits: '(account_digits) where deleted_at is null and account_digits is not null',
        absorbed: '(merged_into_id) where merged_into_id is not null',
        currency: '(currency, day) where deleted_at is null',
        ...INSTALMENT_INDEXES,
      },
    },
  ),
};

type LedgerTables = typeof ledgerTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends LedgerTables {}
}
