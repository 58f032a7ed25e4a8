import fc from 'fast-check';

import { deleteTransactions, editTransaction } from '@/data/areas/money/ledger/transactions';
import { editRepeat } from '@/data/areas/money/repeats/editing';
import {
  changeOccurrence,
  confirmOccurrence,
  setSkipped,
} from '@/data/areas/money/repeats/occurrence-actions';
import { createRepeat, deleteRepeat } from '@/data/areas/money/repeats/rules';
import { findRule } from '@/data/areas/money/repeats/terms';
import { addDays, type Day, earlierOf, monthOf, weekOf } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';
import { slotsWithin } from '@/domain/money/repeats/occurrences';
import { ENTRY_TYPES } from '@/domain/money/transactions';

import type { Hands, LifeStep } from './life';
import {
  amountOf,
  dueDayOf,
  type ModelRepeat,
  post,
  postDue,
  reached,
  type RepeatsModel,
  stepped,
  type Turn,
  turnsFrom,
} from './repeats-model';

const MAX_REPEATS = 3;
/** Bills older than two months are settled for good, and the screens show a month ahead. */
const REACH = { back: 55, ahead: 45 };

const draws = fc.record({
  repeat: fc.nat(MAX_REPEATS),
  turn: fc.nat(11),
  days: fc.nat(26),
  amount: fc.integer({ min: 1, max: 999 }),
  flag: fc.boolean(),
});
type Draws = typeof draws extends fc.Arbitrary<infer Value> ? Value : never;

function step(
  name: string,
  run: (hands: Hands, model: RepeatsModel, drawn: Draws) => Promise<void>,
): fc.Arbitrary<LifeStep<RepeatsModel>> {
  return draws.map((drawn) => ({
    title: `${name} ${JSON.stringify(drawn)}`,
    async run(hands, model) {
      await run(hands, model, drawn);
      postDue(model, hands.today);
    },
  }));
}

function onRepeat(
  name: string,
  run: (hands: Hands, repeat: ModelRepeat, drawn: Draws) => Promise<void>,
): fc.Arbitrary<LifeStep<RepeatsModel>> {
  return step(name, async (hands, { repeats }, drawn) => {
    const living = repeats.filter(({ isDeleted }) => !isDeleted);
    const repeat = living[drawn.repeat % living.length];
    if (repeat) {
      await run(hands, repeat, drawn);
    }
  });
}

function onTurn(
  name: string,
  fits: (turn: Turn, today: Day) => boolean,
  run: (hands: Hands, turn: Turn, id: string, drawn: Draws) => Promise<void>,
): fc.Arbitrary<LifeStep<RepeatsModel>> {
  return onRepeat(name, async (hands, repeat, drawn) => {
    const [from, to] = [addDays(hands.today, -REACH.back), addDays(hands.today, REACH.ahead)];
    const turns = repeat.turns.filter(
      (turn) => !turn.isOff && from <= turn.day && turn.day <= to && fits(turn, hands.today),
    );
    const turn = turns[drawn.turn % turns.length];
    const rule = await hands.read(findRule, repeat.id);
    if (turn && rule) {
      const [slot] = slotsWithin(rule, { from: turn.day, to: turn.day });
      await run(hands, turn, slot?.id ?? `nothing on ${turn.day}`, drawn);
    }
  });
}

const isOpen = ({ state }: Turn): boolean => state === 'open';
const isPosted = ({ state }: Turn): boolean => state === 'posted';

const create = step('create', async ({ act, today }, { accountIds, repeats }, drawn) => {
  if (repeats.filter(({ isDeleted }) => !isDeleted).length >= MAX_REPEATS) {
    return;
  }
  const type = ENTRY_TYPES[drawn.turn % ENTRY_TYPES.length] ?? 'expense';
  const unit = drawn.repeat % 2 === 0 ? 'month' : 'week';
  const first = addDays(today, 2 * drawn.days - 38);
  const terms = { amount: minor(drawn.amount), postsItself: drawn.flag };
  const note = `Standing order ${repeats.length}`;
  const { id } = await act(createRepeat, {
    ...terms,
    type,
    note,
    accountId: accountIds[0],
    toAccountId: accountIds[1],
    schedule: { unit, interval: 1 },
    nextOn: first,
  });
  const sign = type === 'income' || type === 'refund' ? 1 : -1;
  const turns = turnsFrom(unit, first, terms);
  repeats.push({ id, note, unit, sign, endsOn: null, isDeleted: false, turns });
});

/** Saves the terms as the form does: nothing, if they are the latest already. */
async function setTerms(
  { act, today }: Hands,
  repeat: ModelRepeat,
  changes: Partial<Pick<Turn, 'amount' | 'postsItself'> & Pick<ModelRepeat, 'endsOn'>>,
): Promise<void> {
  const { amount, postsItself } = repeat.turns.at(-1) as Turn;
  const latest = { amount, postsItself, endsOn: repeat.endsOn };
  const terms = { ...latest, ...changes };
  await act(editRepeat, repeat.id, { ...terms, amount: minor(terms.amount) });
  if (JSON.stringify(terms) !== JSON.stringify(latest)) {
    repeat.endsOn = terms.endsOn;
    applyLatest(repeat, today, terms);
  }
}

function applyLatest(
  repeat: ModelRepeat,
  today: Day,
  { amount, postsItself }: Pick<Turn, 'amount' | 'postsItself'>,
): void {
  for (const turn of reached(repeat, today)) {
    Object.assign(turn, { amount, postsItself, isOff: turn.day > (repeat.endsOn ?? turn.day) });
  }
}

/** To another day of the next one's week or month or, with `flag`, of the one before. */
const move = onRepeat('move', async ({ act, today }, repeat, { days, flag }) => {
  const { unit, turns } = repeat;
  const at = turns.findIndex((turn) => turn.day >= today && isOpen(turn));
  const [last, next] = [turns[at - 1], turns[at]];
  const dayBeside = (day: Day): Day =>
    unit === 'week'
      ? addDays(weekOf(day, 'monday').from, days % 7)
      : addDays(monthOf(day).from, days);
  if (!next || turns.some(({ isOff }) => isOff)) {
    return;
  }
  const first = dayBeside(next.day);
  const nextOn = flag && last && last.day <= today ? dayBeside(last.day) : first;
  if (nextOn >= today && nextOn !== next.day) {
    await act(editRepeat, repeat.id, { nextOn });
    applyLatest(repeat, today, turns.at(-1) as Turn);
    turns.slice(at).forEach((turn, count) => (turn.day = stepped(unit, first, count)));
  }
});

export const REPEAT_STEPS = fc.oneof(
  create,
  create,
  move,
  move,
  onRepeat('reprice', (hands, repeat, { amount }) => setTerms(hands, repeat, { amount })),
  onRepeat('posts itself', (hands, repeat, { flag }) =>
    setTerms(hands, repeat, { postsItself: flag }),
  ),
  onRepeat('end', (hands, repeat, { flag, days }) =>
    setTerms(hands, repeat, { endsOn: flag ? addDays(hands.today, days) : null }),
  ),
  onRepeat('delete repeat', async ({ act }, repeat, { days }) => {
    if (days < 9) {
      await act(deleteRepeat, repeat.id);
      repeat.isDeleted = true;
    }
  }),
  onTurn('confirm', isOpen, async ({ act, today }, turn, id, { flag, amount }) => {
    await act(confirmOccurrence, id, flag ? { amount: minor(amount) } : {});
    post(turn, earlierOf(dueDayOf(turn), today), flag ? amount : amountOf(turn));
  }),
  onTurn('skip', isOpen, async ({ act }, turn, id) => {
    await act(setSkipped, id, true);
    turn.state = 'skipped';
  }),
  onTurn(
    'bring back',
    (turn, today) => turn.state === 'skipped' && dueDayOf(turn) >= today,
    async ({ act }, turn, id) => {
      await act(setSkipped, id, false);
      turn.state = 'open';
    },
  ),
  onTurn('change one', isOpen, async ({ act }, turn, id, { flag, amount, days }) => {
    if (flag) {
      await act(changeOccurrence, id, { amount: minor(amount) });
      turn.ownAmount = amount === turn.amount ? undefined : amount;
    } else {
      turn.ownDay = addDays(turn.day, 1 + days);
      await act(changeOccurrence, id, { dueDay: turn.ownDay });
    }
  }),
  onTurn('correct', isPosted, async ({ act }, turn, id, { amount }) => {
    await act(editTransaction, id, { amount: minor(amount) });
    post(turn, turn.posted?.day ?? turn.day, amount);
  }),
  onTurn('delete entry', isPosted, async ({ act, today }, turn, id) => {
    await act(deleteTransactions, [id]);
    turn.state = turn.postsItself && dueDayOf(turn) <= today ? 'deleted' : 'open';
    turn.posted = undefined;
  }),
);
