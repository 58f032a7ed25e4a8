import { findAccounts, isAll } from '../accounts';
import { amountText, currencyOf } from '../amounts';
import { type Clause, is, overlaps } from '../clause';
import type { Role } from '../words/roles';
import type { Understood } from './reader';

const MAX_ACCOUNTS = 9;
const CUES: Role[] = ['balance', 'holds', 'owes', 'below', 'balanceGlue'];

/** "Checking balance is 1520", "me quedan 300 en efectivo", "I owe 450 on the Visa". */
export function readBalance(clause: Clause): Understood[] {
  const { context, line } = clause;
  const [figure, ...moreFigures] = clause.all('amount');
  // "I have" is part of the preamble, where it is mostly the start of a verb.
  const isHeld = clause.has('holds') || /^(have|ive)$/.test(line.word((figure?.start ?? 0) - 1));
  if (
    !figure ||
    moreFigures[0] ||
    figure.amount.measure ||
    !(isHeld || clause.has('balance', 'owes', 'below'))
  ) {
    return [];
  }
  const [account, ...moreAccounts] = findAccounts(clause);
  const saysNoMore = clause.content.every(
    (unit) => is(unit, ...CUES) || (account && overlaps(account, unit)),
  );
  const isAsked =
    clause.has('wonders') || (is(clause.body[0], 'asks') && !is(clause.body[0], 'holds'));
  if (!account || moreAccounts[0] || !saysNoMore || isAsked || clause.day > context.today) {
    return [];
  }
  // "One savings account" counts them, and "account 1234 balance" names one.
  const isCount =
    figure.end === account.start && !account.isLed && figure.amount.value <= MAX_ACCOUNTS;
  const isNumber = figure.start === account.end && is(clause.next(figure), 'balance');
  if (!figure.amount.currency && (isCount || isNumber)) {
    return [];
  }
  const accountId = account.ids.length === 1 ? (account.ids[0] ?? null) : null;
  const baseCurrency =
    context.accounts.find(({ id }) => id === accountId)?.currency ?? context.baseCurrency;
  const isOwed = isAll(clause, account, 'card', 'debt');
  // What someone "has" on a card may be what is owed or what is left to spend.
  const isUnclear = isOwed && !clause.has('balance', 'owes');
  if (isUnclear || currencyOf(figure.amount, { ...context, baseCurrency }) !== baseCurrency) {
    return [];
  }
  const hasMinus = /(^|\s)[-−]$/.test(line.text.slice(0, line.tokens[figure.start]?.start));
  const isNegative = !isOwed && (hasMinus || clause.has('below', 'owes'));
  const text = amountText(figure.amount, context);
  return [
    {
      entry: {
        kind: 'balance',
        accountId,
        figure: isNegative ? `-${text}` : text,
        day: clause.day,
      },
      marked: [figure, account, ...clause.all('date').slice(0, 1)],
      cues: CUES,
      complete: true,
    },
  ];
}
