import type { NewTransaction } from '@/data/areas/money/ledger/transactions';
import type { MoneyEntry } from '@/domain/capture/entries';
import type { NumberMarks } from '@/domain/decimal';
import { parseAmount } from '@/domain/money/amount';
import { refuseField, unlessRefused } from '@/domain/refusal';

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
    payee,
    tags,
    ...(message && { source: 'message', accountDigits: message.digits, bankEnd: message.end }),
  };
}

/** Null while the entry cannot be saved, and for one that is only planned. */
export function moneyInputOf(entry: MoneyEntry, marks: NumberMarks): NewTransaction | null {
  return entry.repeat || entry.isAwaited
    ? null
    : unlessRefused(() => requireMoneyInput(entry, marks));
}
