import type { HistoryLine, PersonHistory } from '@/data/areas/money/people/history';
import { type Day, dayParts } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';
import { isForOthers } from '@/domain/money/people/shares';
import { joinParts } from '@/domain/text';
import type { Wording } from '@/i18n';

import { debtsOf } from './wording';

const MAX_SUMMARY_LINES = 30;

function dayName({ format }: Wording, day: Day, today: Day): string {
  return format.day(day, dayParts(day).year === dayParts(today).year ? 'short' : 'medium');
}

/** Its note, or else its categories. */
function subjectOf({ transaction }: HistoryLine, { categories }: PersonHistory): string {
  const filed = (transaction.splits ?? [transaction]).flatMap(
    ({ categoryId }) => categories.find(({ id }) => id === categoryId)?.name ?? [],
  );
  return transaction.note ?? filed.join(' + ');
}

/** Money handed over pays back what was owed the other way, and is otherwise lent. */
function handoverOf({
  amount,
  before,
}: HistoryLine): 'lent' | 'borrowed' | 'paidBack' | 'paidYouBack' {
  const paysBack = before.some((held) => held.amount * amount < 0);
  if (amount > 0) {
    return paysBack ? 'paidBack' : 'lent';
  }
  return paysBack ? 'paidYouBack' : 'borrowed';
}

export function lineWords(
  wording: Wording,
  line: HistoryLine,
  history: PersonHistory,
  today: Day,
): { title: string; subtitle: string } {
  const { t, format } = wording;
  const { transaction } = line;
  const { name } = history.person;
  const day = dayName(wording, line.day, today);
  if (transaction.type === 'adjustment') {
    return { title: transaction.note ?? t('people.earlier.title'), subtitle: day };
  }
  if (isForOthers(transaction)) {
    const title = t(`people.line.${handoverOf(line)}`, { name });
    return { title, subtitle: joinParts(day, transaction.note) };
  }
  const who = transaction.paidById ? 'they' : 'you';
  const did = t(`people.line.${who}${transaction.type === 'expense' ? 'Paid' : 'Got'}`, {
    name,
    amount: format.money(transaction.amount, transaction.currency),
  });
  const subject = subjectOf(line, history);
  return { title: subject || did, subtitle: joinParts(day, subject && did) };
}

/** A message to the person: what is owed, and the lines since they were last settled that add up to it. */
export function summaryOf(wording: Wording, history: PersonHistory, today: Day): string {
  const { t, format } = wording;
  const { name, balances } = history.person;
  const debts = debtsOf(wording, balances);
  if (debts.length === 0) {
    return t('people.summary.settled', { name });
  }
  const past = history.lines.filter(({ day }) => day <= today).slice(0, MAX_SUMMARY_LINES);
  const settledAt = past.findIndex(({ after }) => after.length === 0);
  const open = past.slice(0, settledAt < 0 ? undefined : settledAt).reverse();
  // What adds to the debt reads as positive, whoever owes it.
  const sign = debts[0]?.isOwed ? 1 : -1;
  const figure = ({ amount, currency }: HistoryLine['before'][0]): string =>
    format.money(minor(sign * amount), currency);

  function describe(line: HistoryLine): string {
    const { type, note, amount, currency, paidById } = line.transaction;
    const day = dayName(wording, line.day, today);
    if (type === 'adjustment') {
      return `${joinParts(day, note ?? t('people.earlier.title'))}: ${figure(line)}`;
    }
    if (isForOthers(line.transaction)) {
      const gave = t(`people.summary.${line.amount > 0 ? 'iGave' : 'youGave'}`);
      return `${joinParts(day, gave, note)}: ${figure(line)}`;
    }
    const subject = joinParts(
      day,
      subjectOf(line, history),
      type === 'refund' && t('money.types.refund'),
    );
    const paid = t(`people.summary.${paidById ? 'youPaid' : 'iPaid'}`, {
      amount: format.money(amount, currency),
    });
    return `${subject}: ${figure(line)}${type === 'expense' ? ` (${paid})` : ''}`;
  }

  return [
    ...debts.map(({ isOwed, amount }) =>
      t(isOwed ? 'people.summary.theyOwe' : 'people.summary.iOwe', { name, amount }),
    ),
    '',
    ...(open[0]?.before ?? []).map((held) => `${t('people.summary.earlier')}: ${figure(held)}`),
    ...open.map(describe),
  ]
    .join('\n')
    .trim();
}
