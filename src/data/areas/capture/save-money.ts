import { contribute, withdraw } from '@/data/areas/money/goals/entries';
import type { NewTransaction } from '@/data/areas/money/ledger/transactions';
import { addPayment } from '@/data/areas/money/matching/new-payment';
import { handedOverByName, sharedByName } from '@/data/areas/money/people/by-name';
import { createRepeat, type RuleInput } from '@/data/areas/money/repeats/rules';
import { listRules, type Rule } from '@/data/areas/money/repeats/terms';
import { setBalance } from '@/data/areas/money/stated/actions';
import type { Change } from '@/data/engine/store/change';
import { LAST_DAY } from '@/domain/calendar/days';
import { lastOccurrence, MONTHLY, type Repeat } from '@/domain/calendar/repeat';
import type { BalanceEntry, GoalEntry, MoneyEntry } from '@/domain/capture/entries';
import { sharersOf } from '@/domain/capture/shares';
import type { NumberMarks, Parsed } from '@/domain/decimal';
import { isOwedKind } from '@/domain/money/accounts';
import { type Minor, minor, parseAmount } from '@/domain/money/amount';
import { refuseField } from '@/domain/refusal';
import { fold } from '@/domain/text';

import { messageId } from './messages';
import { requireMoneyInput } from './money-input';

/** An invoice or a single bill waits to be confirmed, as a repeat's does. */
const ONCE: Repeat = { ...MONTHLY, times: 1 };

function accepted(amount: Parsed<Minor>): Minor {
  return amount.ok ? amount.value : refuseField('amount', amount.problem);
}

/** The same words said again would double the payment in every month to come. */
async function createOnce(change: Change, input: RuleInput): Promise<unknown> {
  const termsOf = ({ type, amount, currency, note, schedule }: RuleInput | Rule): string =>
    JSON.stringify([type, amount, currency, fold(note ?? ''), schedule]);
  const isRunning = ({ startsOn, endsOn, schedule }: Rule): boolean =>
    (endsOn ?? lastOccurrence(startsOn, schedule) ?? LAST_DAY) >= input.nextOn &&
    (schedule.times !== 1 || startsOn === input.nextOn);
  if (
    (await listRules(change)).some((rule) => termsOf(rule) === termsOf(input) && isRunning(rule))
  ) {
    refuseField('form', { code: 'alreadyUpcoming' });
  }
  return createRepeat(change, input);
}

/** What makes it a loan or a shared cost. People who are new are added. */
async function withPeople(
  change: Change,
  { kind, person, sharing }: MoneyEntry,
  { amount, currency = change.settings.baseCurrency }: NewTransaction,
  marks: NumberMarks,
): Promise<Partial<NewTransaction>> {
  if (person?.trim() && kind !== 'transfer') {
    return handedOverByName(change, person, kind === 'expense');
  }
  if (!sharing || kind === 'transfer') {
    return {};
  }
  const between = sharersOf(sharing, currency, marks);
  return sharedByName(change, amount, { between, paidBy: sharing.paidBy?.trim() });
}

/** The bank's own conversion, where it is in the account's currency and the amount was not corrected. */
async function withConverted(
  change: Change,
  { amount, message }: MoneyEntry,
  { accountId, currency }: NewTransaction,
  marks: NumberMarks,
): Promise<Partial<NewTransaction>> {
  const converted = message?.converted;
  if (converted?.from !== amount || converted.currency === currency || !accountId) {
    return {};
  }
  const account = await change.get('accounts', accountId, 'accountId');
  const charged = parseAmount(converted.amount, converted.currency, marks);
  return charged.ok && account.currency === converted.currency
    ? { accountAmount: charged.value }
    : {};
}

export async function saveMoney(
  change: Change,
  entry: MoneyEntry,
  marks: NumberMarks,
  source: 'manual' | 'voice',
): Promise<unknown> {
  const { day, repeat, isAwaited, answers, message } = entry;
  const input = requireMoneyInput(entry, marks);
  const content = {
    ...input,
    ...(await withConverted(change, entry, input, marks)),
    ...(await withPeople(change, entry, input, marks)),
  };
  return repeat || isAwaited
    ? createOnce(change, {
        ...content,
        schedule: repeat ?? ONCE,
        nextOn: day,
        postsItself: !isAwaited,
      })
    : addPayment(
        change,
        { source, ...content, id: message && messageId(message.identity) },
        answers,
      );
}

export async function saveGoalMove(
  change: Change,
  { goalId, figure, isTakenOut, day }: GoalEntry,
  marks: NumberMarks,
): Promise<void> {
  const { currency } = await change.get('goals', goalId);
  const amount = accepted(parseAmount(figure, currency, marks));
  await (isTakenOut ? withdraw : contribute)(change, goalId, { amount, day });
}

export async function saveBalance(
  change: Change,
  { accountId, figure, day }: BalanceEntry,
  marks: NumberMarks,
): Promise<void> {
  const { id, kind, currency } = await change.get(
    'accounts',
    accountId ?? refuseField('accountId', { code: 'required' }),
    'accountId',
  );
  const shown = accepted(
    parseAmount(figure, currency, marks, { allowZero: true, allowNegative: true }),
  );
  await setBalance(change, id, isOwedKind(kind) ? minor(0 - shown) : shown, { day });
}
