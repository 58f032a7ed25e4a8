import { findAccounts } from '../accounts';
import { amountText, currencyOf } from '../amounts';
import { type Clause, is, overlaps } from '../clause';
import { matchNames } from '../names';
import { priceOf } from '../prices';
import type { Role } from '../words/roles';
import type { Understood } from './reader';

const VERBS: Role[] = [
  'moved',
  'setAside',
  'contributed',
  'deposited',
  'sent',
  'withdrew',
  'bought',
];
const MAX_OTHER_WORDS = 1;

/** Money that is put by, and so is not spent, whether or not there is a goal for it. */
export function speaksOfSaving(clause: Clause): boolean {
  const isTowards = clause.has('towards') && clause.has('moved');
  return (
    clause.has('setAside') ||
    isTowards ||
    (clause.has('goalNoun') && !clause.has('purchased', 'spent'))
  );
}

/** "Put 50 toward my vacation goal", "saqué 200 de la meta vacaciones". */
export function readGoal(clause: Clause): Understood[] {
  const { context, line } = clause;
  const price = context.goals?.length ? priceOf(clause) : null;
  if (!price || clause.day > context.today) {
    return [];
  }
  const words = clause.content.filter((unit) => !is(unit, ...VERBS));
  const [match] = matchNames(
    context.goals ?? [],
    words.map(({ start }) => line.word(start)),
  );
  const named = words.filter((_, index) => match?.used[index]);
  const lead = clause.units
    .filter((unit) => unit.end <= (named[0]?.start ?? 0) && is(unit, 'from', 'to', 'on'))
    .at(-1);
  const isTakenOut =
    is(lead, 'from') &&
    clause.has('withdrew', 'bought', 'moved') &&
    !is(clause.previous(lead ?? price), 'goalNoun');
  const isPutIn = clause.has('moved', 'deposited', 'contributed', 'log') && is(lead, 'to');
  const isSaving = speaksOfSaving(clause) || isPutIn || (isTakenOut && clause.has('withdrew'));
  const accounts = findAccounts(clause);
  const others = words.filter(
    (unit) =>
      !named.includes(unit) &&
      !is(unit, 'goalNoun') &&
      !accounts.some((account) => overlaps(account, unit)),
  );
  const isSpent = clause.has('spent') && !clause.has('contributed', 'moved');
  // An account may have the goal's name, and then it is a transfer unless the line says "goal".
  const isAccount =
    !clause.has('goalNoun') &&
    accounts.some((account) => named.some((unit) => overlaps(account, unit)));
  if (!match || !isSaving || isSpent || isAccount || others.length > MAX_OTHER_WORDS) {
    return [];
  }
  const goal = match.record;
  const baseCurrency = goal.currency ?? context.baseCurrency;
  // A goal counts in its own currency only.
  if (currencyOf(price.amount, { ...context, baseCurrency }) !== baseCurrency) {
    return [];
  }
  const figure = amountText(price.amount, context);
  const ownAccount = accounts.filter(({ ids }) => ids.includes(goal.accountId ?? ''));
  return [
    {
      entry: { kind: 'goal', goalId: goal.id, figure, isTakenOut, day: clause.day },
      marked: [price, ...named, ...ownAccount, ...clause.all('date').slice(0, 1)],
      cues: [...VERBS, 'goalNoun', 'log'],
      complete: true,
    },
  ];
}
