import * as v from 'valibot';

import { amountRule, because, dayRule, integerRule } from '../../validation';

export const MIN_INSTALMENTS = 2;
export const MAX_INSTALMENTS = 120;

/** How a card purchase is paid. The purchase's own amount is all that is left to pay when it is entered. */
export const instalmentsSchema = v.pipe(
  v.object({
    count: integerRule(MIN_INSTALMENTS, MAX_INSTALMENTS),
    /** How many were paid before it was entered. They are in no figure. */
    paid: v.optional(integerRule(0, MAX_INSTALMENTS)),
    /** What all of them come to above the price, in the purchase's currency. */
    interest: v.optional(amountRule),
    /** The day of the first one left to pay, if later than the purchase's. */
    firstOn: v.optional(dayRule),
  }),
  v.check(({ count, paid = 0 }) => paid < count, because('noInstalmentsLeft')),
);

export type Instalments = v.InferOutput<typeof instalmentsSchema>;

export function countLeft({ count, paid = 0 }: Instalments): number {
  return count - paid;
}
