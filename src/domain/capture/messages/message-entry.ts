import { type CategoryKind, seedCategoryId } from '../../money/categories';
import { accountsOfSort, hasAccountOfSort } from '../account-names';
import { currencyOf } from '../amounts';
import { guessCategory } from '../categories';
import type { AccountSort, CaptureContext, MoneyEntry } from '../entries';
import { accountsIn, type NamedAccount, ownAccount } from './accounts';
import { dayWritten } from './days';
import { typedAmount } from './figures';
import type { Movement } from './movement';
import { payeeOf } from './payee';
import { type Part, says } from './sentences';
import { convertedSum, partsOf, type Statement } from './statement';

const FEE_NOTE = { en: 'Bank fee', es: 'Comisión bancaria' };

/** One bank may show three digits of an account in one message, and four in the next. */
function areSameDigits(first: string, second: string): boolean {
  return first.endsWith(second) || second.endsWith(first);
}

/** By the digits in an account's name, or else by where messages with these digits went before. */
function accountWith(named: NamedAccount | undefined, context: CaptureContext): string | null {
  if (!named) {
    return null;
  }
  const { accounts, knownDigits = [] } = context;
  const known = [
    ...accounts.flatMap(({ id, name }) =>
      (name.match(/\d{3,}/g) ?? []).map((digits) => ({ accountId: id, digits })),
    ),
    ...knownDigits.filter(({ accountId }) => accounts.some(({ id }) => id === accountId)),
  ];
  const found =
    known.find(({ digits }) => digits === named.digits) ??
    known.find(({ digits }) => areSameDigits(digits, named.digits));
  return found?.accountId ?? null;
}

function categoryOf(note: string, kind: CategoryKind, context: CaptureContext): string | null {
  const guessed = guessCategory(note, kind, context.language);
  return context.recall(note, kind) ?? (guessed && seedCategoryId(guessed));
}

/** The sort that the user would be asked to add, and the accounts to guess among. */
function amongSort(
  sort: AccountSort | null,
  context: CaptureContext,
): Pick<MoneyEntry, 'accountChoices' | 'accountSort' | 'missingAccounts'> {
  const ids = sort ? accountsOfSort(context, sort) : [];
  const isCovered = sort
    ? hasAccountOfSort(context, sort)
    : context.accounts.some(({ kind }) => kind !== 'cash');
  return {
    accountChoices: ids,
    accountSort: sort ?? 'bank',
    missingAccounts: isCovered ? [] : [sort ?? 'bank'],
  };
}

/** The user's other account, where the money only went from one to another. */
function otherEnd(
  parts: Part[],
  { isOut }: Movement,
  others: NamedAccount[],
  context: CaptureContext,
): string | null {
  const isWithdrawal = isOut && context.keepsCash && parts.some((part) => says(part, 'cash'));
  const ids = isWithdrawal
    ? accountsOfSort(context, 'cash')
    : others.map((named) => accountWith(named, context));
  return ids.find(Boolean) ?? null;
}

/** What tells this message from any other. With no date or figure of its own, it may come again tomorrow. */
function identityOf(message: Statement[], { core }: Movement, today: string): string {
  const isUnique = (part: Part): boolean =>
    ['date', 'time', 'code'].includes(part.kind) || /^\d{9,}$/.test(part.word);
  const telling = message.filter(
    (statement) => statement === core || statement.balance || statement.parts.some(isUnique),
  );
  const parts = partsOf(telling).filter(({ kind }) => kind !== 'sign' && kind !== 'link');
  const isDated = parts.some(isUnique) || message.some(({ balance }) => balance);
  return [isDated ? '' : today, ...parts.map(({ word }) => word)].join(' ');
}

export function entryOf(
  message: Statement[],
  movement: Movement,
  context: CaptureContext,
): MoneyEntry {
  const { sum, core, isOut, isSettlement } = movement;
  const parts = partsOf(message);
  const accounts = message.flatMap((statement) => accountsIn(statement.parts));
  const cards = accountsOfSort(context, 'card');
  const isCardPaid = isSettlement && parts.some((part) => says(part, 'creditCard', 'card'));
  const paidCard = isCardPaid
    ? (accountWith(accounts[0], context) ?? (hasAccountOfSort(context, 'card') ? cards[0] : null))
    : null;
  const own = isCardPaid ? undefined : ownAccount(accounts, isOut);
  const ownId = accountWith(own, context);
  const others = accounts.filter((named) => named !== own);
  const farId = paidCard ?? otherEnd(parts, movement, others, context);
  const isTransfer = farId !== null && farId !== ownId && (isOut || ownId !== null);

  const held = context.accounts.find(({ id }) => id === ownId)?.currency ?? context.baseCurrency;
  const named = sum.currency ?? parts.find((part) => part.currency)?.currency ?? null;
  const currency = currencyOf({ currency: named }, { ...context, baseCurrency: held });
  const day = [...core.parts, ...parts]
    .filter(({ kind }) => kind === 'date')
    .map(({ word }) => dayWritten(word, currency, context).past)
    .find(Boolean);

  const note = payeeOf(message, movement);
  const spentOn = categoryOf(note, 'expense', context);
  const isRefund = !isOut && parts.some((part) => says(part, 'refund'));
  const told = note || (core.parts.find((part) => says(part, 'incoming'))?.text ?? '');
  const kind = isOut ? 'expense' : isRefund ? 'refund' : 'income';
  const amount = typedAmount(sum.word, currency ?? held, context.marks);
  const second = convertedSum(message, sum);
  const charged =
    second && currencyOf({ currency: second.currency ?? null }, { ...context, baseCurrency: held });
  return {
    kind: isTransfer ? 'transfer' : kind,
    amount,
    currency,
    currencyChoices: currency ? [] : (named?.codes ?? []),
    categoryId: isTransfer ? null : kind === 'income' ? categoryOf(told, kind, context) : spentOn,
    accountId: isTransfer && !isOut ? farId : ownId,
    ...amongSort(isTransfer ? 'bank' : (own?.sort ?? null), context),
    ...(ownId && { missingAccounts: [] }),
    toAccountId: isTransfer ? (isOut ? farId : ownId) : null,
    day: day ?? context.today,
    repeat: null,
    isAwaited: false,
    note: isOut ? note : told,
    message: {
      identity: identityOf(message, movement, context.today),
      digits: isTransfer && !isOut ? null : (own?.digits ?? null),
      ...(charged && {
        converted: {
          from: amount,
          amount: typedAmount(second.word, charged, context.marks),
          currency: charged,
        },
      }),
    },
  };
}

/** The charges that a message names beside its sum, each as an expense of the same account and day. */
export function feesOf(
  message: Statement[],
  { sum, isOut }: Movement,
  payment: MoneyEntry,
  context: CaptureContext,
): MoneyEntry[] {
  const fees = message.flatMap(({ fee }) => (fee && fee !== sum ? fee : []));
  return fees.map((fee, position) => {
    const baseCurrency = payment.currency ?? context.baseCurrency;
    const currency = currencyOf({ currency: fee.currency ?? null }, { ...context, baseCurrency });
    const note = FEE_NOTE[context.language];
    return {
      ...payment,
      kind: 'expense',
      amount: typedAmount(fee.word, currency ?? baseCurrency, context.marks),
      currency: currency ?? baseCurrency,
      categoryId: categoryOf(note, 'expense', context),
      accountId: (isOut ? null : payment.toAccountId) ?? payment.accountId,
      toAccountId: null,
      note,
      message: {
        identity: `${payment.message?.identity} fee ${position}`,
        digits: payment.message?.digits ?? null,
      },
    };
  });
}
