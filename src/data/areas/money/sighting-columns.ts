import * as v from 'valibot';

import { amountIn, anyId, currency, day, instant } from '@/data/engine/schema/columns';
import {
  flag,
  json,
  listOf,
  number,
  oneOf,
  optional,
  partsOf,
  text,
  type ValuesOf,
} from '@/data/engine/schema/table';
import { MAX_ACCOUNT_DIGITS } from '@/domain/money/accounts';
import { DIRECTIONS } from '@/domain/money/filing/rules';
import { WITNESSES } from '@/domain/money/matching/payment';
import { TRANSACTION_TYPES } from '@/domain/money/transactions';
import { amountRule, idRule, signedAmountRule } from '@/domain/validation';

import { DETAIL_COLUMNS } from './content-columns';

const MAX_SIGHTINGS = 50;

export const SOURCE_COLUMNS = {
  source: oneOf(['manual', 'voice', 'message', 'import', 'repeat']),
  /** The last digits of the card or account that a bank's message named. */
  accountDigits: optional(text(v.pipe(v.string(), v.digits(), v.maxLength(MAX_ACCOUNT_DIGITS)))),
};

/** For a bank's row that a rule or an edit made a transfer: the only end that the bank told of. */
export const BANK_END = optional(oneOf(DIRECTIONS));

/** Its ids are no references: what a source once said is no reason to keep an account or a category. */
const SIGHTING = {
  id: anyId,
  witness: oneOf(WITNESSES),
  createdAt: instant,
  type: oneOf(TRANSACTION_TYPES),
  amount: amountIn('currency'),
  currency,
  accountId: anyId,
  accountAmount: number(signedAmountRule),
  accountGuessed: flag(),
  paidById: optional(anyId),
  toAccountId: optional(anyId),
  toAmount: optional(number(amountRule)),
  typedAmounts: optional(listOf(oneOf(['accountAmount', 'toAmount']))),
  categoryId: optional(anyId),
  splits: optional(json(v.array(v.object({ categoryId: idRule, amount: amountRule })))),
  day,
  ...DETAIL_COLUMNS,
  payeeId: optional(anyId),
  ...SOURCE_COLUMNS,
  repeatId: optional(anyId),
  followsRepeat: flag(),
  refundOfId: optional(anyId),
  importId: optional(anyId),
  bankEnd: BANK_END,
};

/** A transaction as one source told it. */
export type Told = ValuesOf<typeof SIGHTING>;
export const TOLD_KEYS = Object.keys(SIGHTING) as (keyof Told)[];

export const MATCH_COLUMNS = {
  /** What each source said, once more than one has told of the payment. */
  sightings: optional(partsOf(SIGHTING, MAX_SIGHTINGS)),
  /** On a deleted row: the transaction that it became a sighting of. Nobody deleted it. */
  mergedIntoId: optional(anyId),
};
