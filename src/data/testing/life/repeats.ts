import { expect } from 'vitest';

import { createAccount } from '@/data/areas/money/ledger/accounts';
import { DAYS_AHEAD, upcomingRepeats } from '@/data/areas/money/repeats/views';
import { accountBalances } from '@/data/areas/money/sums/balances';
import type { Reader } from '@/data/engine/store/reader';
import { addDays } from '@/domain/calendar/days';

import type { LifePart } from './life';
import { amountOf, dueDayOf, postDue, type RepeatsModel, waiting } from './repeats-model';
import { REPEAT_STEPS } from './repeats-steps';

async function figures(db: Reader, accountId: string): Promise<unknown> {
  const [rows, { occurrences }, accounts] = await Promise.all([
    db.rows('transactions', { where: 'account_id = ?', args: [accountId] }),
    upcomingRepeats(db),
    accountBalances(db),
  ]);
  const through = addDays(db.today, DAYS_AHEAD);
  return {
    posted: rows.map(({ note, day, amount }) => `${note} ${day} ${amount}`).sort(),
    waiting: occurrences
      .filter(
        (one) => one.rule.accountId === accountId && one.state === 'open' && one.dueDay <= through,
      )
      .map(({ rule, dueDay, amount }) => `${rule.note} ${dueDay} ${amount}`)
      .sort(),
    balance: accounts.find(({ id }) => id === accountId)?.balance,
  };
}

/** Repeats and bills, on two accounts of their own and in no category. */
export const REPEATS_LIFE: LifePart<RepeatsModel> = {
  async start({ act }) {
    const open = async (name: string): Promise<string> =>
      (await act(createAccount, { name, kind: 'bank', currency: 'USD' })).id;
    return { accountIds: [await open('Repeats pay'), await open('Repeats receive')], repeats: [] };
  },
  steps: REPEAT_STEPS,
  openOn: postDue,
  async expectFigures(read, { accountIds, repeats }, today) {
    const posted = repeats.flatMap(({ note, sign, turns }) =>
      turns.flatMap((turn) => (turn.posted ? [{ note, sign, ...turn.posted }] : [])),
    );
    expect(await read(figures, accountIds[0])).toEqual({
      posted: posted.map(({ note, day, amount }) => `${note} ${day} ${amount}`).sort(),
      waiting: repeats
        .flatMap((repeat) =>
          waiting(repeat, addDays(today, DAYS_AHEAD)).map(
            (turn) => `${repeat.note} ${dueDayOf(turn)} ${amountOf(turn)}`,
          ),
        )
        .sort(),
      balance: posted.reduce((sum, { sign, amount }) => sum + sign * amount, 0),
    });
  },
};
