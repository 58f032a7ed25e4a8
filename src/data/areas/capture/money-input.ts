import type { NewTransaction } from '@/data/areas/money/ledger/transactions';
import type { MoneyEntry } from '@/domain/capture/entries';
import { givenNames } from '@/domain/capture/shares';
import type { NumberMarks } from '@/domain/decimal';
import { parseAmount } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { refuseField, unlessRefused } from '@/domain/refusal';

function instalmentsOf(
  { instalments }: MoneyEntry,
  currency: Currency,
  marks: NumberMarks,
): NewTransaction['instalments'] {
  if (!instalments || instalments.count === 1) {
    return null;
  }
  const interest = parseAmount(instalments.interest ?? '', currency, marks);
  return { count: instalments.count, interest: interest.ok ? interest.value : undefined };
}

/** What a money entry saves, or a refusal at the field that is missing or unreadable. */
export function requireMoneyInput(entry: MoneyEntry, marks: NumberMarks): NewTransaction {
  const currency = entry.currency ?? refuseField('currency', { code: 'required' });
  const amount = parseAmount(entry.amount, currency, marks);
  const { kind, accountId, guess, toAccountId, categoryId, day, note, payee, tags, message } =
    entry;
  return {
    type: kind,
    amount: amount.ok ? amount.value : refuseField('amount', amount.problem),
    currency,
    accountId: accountId ?? guess?.accountId ?? '',
    accountGuessed: accountId === null,
    toAccountId,
    categoryId,
    day,
    note,
    instalments: instalmentsOf(entry, currency, marks),
    payee: payee?.trim() || undefined,
    tags: tags && givenNames(tags),
    ...(message && { source: 'message', accountDigits: message.digits, bankEnd: message.end }),
  };
}

/** Null while the entry cannot be saved, and for one that is only planned or that someone else paid. */
export function moneyInputOf(entry: MoneyEntry, marks: NumberMarks): NewTransaction | null {
  return entry.repeat || entry.isAwaited || entry.sharing?.paidBy
    ? null
    : unlessRefused(() => requireMoneyInput(entry, marks));
}
