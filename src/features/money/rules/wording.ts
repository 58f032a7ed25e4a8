import type { Account } from '@/data/areas/money/lists';
import type { Minor } from '@/domain/money/amount';
import type { Conditions, Verdict } from '@/domain/money/filing/rules';
import { joinParts } from '@/domain/text';
import type { Wording } from '@/i18n';

/** "Uber eats · Visa · ≥ $20.00" */
export function conditionWords(
  { t, format }: Wording,
  rule: Conditions,
  accounts: Account[],
): string {
  const { text, direction, accountId, currency, minAmount, maxAmount } = rule;
  const bound = (sign: string, amount: Minor | null): string | null =>
    amount && currency ? `${sign} ${format.money(amount, currency)}` : null;
  return joinParts(
    text,
    direction === 'in' && t('filing.rule.directions.in'),
    accounts.find(({ id }) => id === accountId)?.name,
    bound('≥', minAmount),
    bound('≤', maxAmount),
  );
}

/** "→ Food · Uber Eats · #work" */
export function verdictWords({ t }: Wording, { category, transfer, payee, tags }: Verdict): string {
  const words = joinParts(
    category?.name,
    transfer && t('filing.rule.transfer', { account: transfer.name }),
    payee?.name,
    ...tags.map(({ name }) => `#${name}`),
  );
  return `→ ${words || t('filing.rule.unchanged')}`;
}
