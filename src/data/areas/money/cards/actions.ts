import * as v from 'valibot';

import { dayOfMonth } from '@/data/engine/schema/columns';
import type { Patch } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { earlierOf } from '@/domain/calendar/days';
import { type CardCycle, cardIdOf } from '@/domain/money/ahead/card-cycle';
import { refuseField } from '@/domain/refusal';
import { validate } from '@/domain/validation';

import { addTransaction } from '../ledger/transactions';
import { setBillTicked } from '../matching/take-apart';
import { lastStatementOf, paymentOf, paymentsOf, type Statement } from './statements';

const cycleSchema = v.object({
  closesOn: dayOfMonth.rule,
  dueOn: dayOfMonth.rule,
});

/** Null stops the card's statements. */
export async function setCardCycle(
  change: Change,
  id: string,
  cycle: CardCycle | null,
): Promise<void> {
  const card = await change.get('accounts', id);
  if (card.kind !== 'card') {
    refuseField('form', { code: 'invalid' });
  }
  change.patch(
    'accounts',
    card,
    cycle
      ? { ...validate(cycleSchema, cycle), cycleSetOn: card.cycleSetOn ?? change.today }
      : { closesOn: null, dueOn: null, cycleSetOn: null },
  );
}

async function statementAt(change: Change, id: string): Promise<Statement> {
  const statement = await lastStatementOf(change, cardIdOf(id) ?? '');
  return statement?.id === id ? statement : refuseField('form', { code: 'missingRecord' });
}

export async function noteStatement(
  change: Change,
  id: string,
  patch: Patch<'card_statements'>,
): Promise<void> {
  const { card, said } = await statementAt(change, id);
  if (said) {
    change.patch('card_statements', said, patch);
  } else {
    await change.put('card_statements', id, { ...patch, accountId: card.id });
  }
}

/** Pays what is left, on the due day or, if that is still to come, today. Two devices pay it once. */
async function pay(change: Change, statement: Statement): Promise<void> {
  const { id, toPay, dueDay, payer, payments } = statement;
  if (!payer) {
    refuseField('form', { code: 'noAccountToPayFrom' });
  }
  let turn = 1;
  while (payments.some((payment) => payment.id === `${id}.${turn}`)) {
    turn += 1;
  }
  await addTransaction(change, {
    ...paymentOf(statement, toPay),
    day: earlierOf(dueDay, change.today),
    id: `${id}.${turn}`,
    revives: true,
  });
  await noteStatement(change, id, { skipped: false, confirmedOn: change.today });
}

/** Ticking a statement makes the transfer, and unticking takes it back. */
export async function setStatementPaid(change: Change, id: string, isPaid: boolean): Promise<void> {
  if (isPaid) {
    const statement = await statementAt(change, id);
    await (statement.toPay > 0 ? pay(change, statement) : undefined);
    return;
  }
  const current = await lastStatementOf(change, cardIdOf(id) ?? '');
  const last = (await paymentsOf(change, id)).at(-1);
  if (last && !(current?.id === id && current.toPay > 0)) {
    await setBillTicked(change, last.id, false);
  }
}
