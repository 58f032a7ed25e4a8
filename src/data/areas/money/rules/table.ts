import { tagIds } from '@/data/areas/tags/tables';
import { amountIn, currency, owner, reference } from '@/data/engine/schema/columns';
import { oneOf, optional, table, text, together } from '@/data/engine/schema/table';
import { DIRECTIONS } from '@/domain/money/filing/rules';
import { MAX_TITLE_LENGTH, textRule } from '@/domain/validation';

export const ruleTables = {
  /** See `Conditions` and `Verdict`. A rule goes with either of its accounts. */
  filing_rules: table(
    {
      ...together({
        text: optional(text(textRule(MAX_TITLE_LENGTH))),
        direction: optional(oneOf(DIRECTIONS)),
        accountId: optional(owner('accounts')),
        currency: optional(currency),
        minAmount: optional(amountIn('currency')),
        maxAmount: optional(amountIn('currency')),
      }),
      ...together({
        categoryId: optional(reference('categories')),
        transferAccountId: optional(owner('accounts')),
      }),
      payeeId: optional(reference('payees')),
      tagIds,
    },
    { nameOf: (rule) => rule.text, recoverable: { namedAfter: 'accountId' } },
  ),
};

type RuleTables = typeof ruleTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends RuleTables {}
}
