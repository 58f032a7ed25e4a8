import { loadRates } from '@/data/areas/rates/load';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, laterOf } from '@/domain/calendar/days';
import { mainAccount } from '@/domain/money/accounts';
import {
  type CardCycle,
  type StatementDays,
  statementDays,
  statementId,
} from '@/domain/money/ahead/card-cycle';
import { isSpentFrom } from '@/domain/money/ahead/spending-accounts';
import { type Minor, minor, ZERO } from '@/domain/money/amount';

import type { Content } from '../content-columns';
import { notYetDue, plansWithin } from '../instalment-plans';
import { detailsAmong } from '../ledger/content';
import { type Account, listAccounts } from '../lists';
import { openOccurrences } from '../repeats/occurrences';
import { balancesOver } from '../sums/balances';

type Card = Account & CardCycle & { cycleSetOn: Day };

/** A card's last statement. */
export interface Statement extends StatementDays {
  id: string;
  card: Card;
  /** What was owed at the close, without later instalments, less payments since. */
  owed: Minor;
  /** The part of that which no later entry or repeat will have paid by the due day. */
  toPay: Minor;
  /** Where its last payment came from, or else the main account. */
  payer: Account | null;
  /** Those made by ticking it, oldest first. */
  payments: Row<'transactions'>[];
  said: Row<'card_statements'> | null;
}

function hasCycle(account: Account): account is Card {
  return account.kind === 'card' && !account.archived && account.closesOn !== null;
}

// A bank's file may show a payment as income on the card.
const PAID = `select (select total(to_amount) from transactions
    where deleted_at is null and to_account_id is not null and to_account_id = card and day between first and last)
  + (select total(account_amount) from transactions
    where deleted_at is null and account_id = card and type = 'income' and day between first and last)
  from (select ? as card, ? as first, ? as last)`;

async function payerOf(db: Reader, card: Card, accounts: Account[]): Promise<Account | null> {
  const [last] = await db.rows('transactions', {
    where: 'to_account_id is not null and to_account_id = ?',
    args: [card.id],
    orderBy: 'day desc',
    limit: 1,
  });
  const usual = accounts.find(({ id, kind }) => id === last?.accountId && kind !== 'card');
  const spentFrom = accounts.filter((account) => isSpentFrom(account, accounts));
  const alike = spentFrom.filter(({ currency }) => currency === card.currency);
  const payer = usual?.archived === false ? usual : (mainAccount(alike) ?? mainAccount(accounts));
  return payer ?? null;
}

async function scheduledFor(db: Reader, card: Card, dueDay: Day): Promise<number> {
  const [dated, repeats] = await Promise.all([
    db.number(PAID, [card.id, addDays(db.today, 1), dueDay]),
    openOccurrences(db, dueDay, ({ toAccountId }) => toAccountId === card.id),
  ]);
  const rates = await loadRates(
    db,
    [card, ...repeats].map(({ currency }) => currency),
  );
  return repeats.reduce(
    (sum, { rule }) =>
      sum + (rule.toAmount ?? rates.convert(rule, card.currency, db.today)?.amount ?? 0),
    dated,
  );
}

export function paymentsOf(db: Reader, id: string): Promise<Row<'transactions'>[]> {
  const args = [`${id}.`, `${id}/`];
  return db.rows('transactions', { where: 'id > ? and id < ?', args, orderBy: 'id' });
}

async function statementOf(db: Reader, card: Card, accounts: Account[]): Promise<Statement> {
  const { closeDay, dueDay } = statementDays(card, db.today);
  const id = statementId(card.id, closeDay);
  const [histories, paid, scheduled, payer, payments, said, plans] = await Promise.all([
    balancesOver(db, [closeDay, db.today]),
    db.number(PAID, [card.id, addDays(closeDay, 1), db.today]),
    scheduledFor(db, card, laterOf(dueDay, db.today)),
    payerOf(db, card, accounts),
    paymentsOf(db, id),
    db.find('card_statements', id),
    plansWithin(db, { from: closeDay, to: db.today }),
  ]);
  const balances = histories.find((one) => one.id === card.id)?.balances ?? [];
  const [atClose = 0, now = 0] = [closeDay, db.today].map(
    (day, at) => (balances[at] ?? 0) + notYetDue(plans, card.id, day),
  );
  // Refunds and a stated balance can leave less owed on the card than the statement asks.
  const left = Math.max(0, Math.min(0 - atClose - paid, 0 - now));
  const owed = dueDay < card.cycleSetOn ? ZERO : minor(left);
  const toPay = minor(Math.max(0, owed - scheduled));
  return { id, card, closeDay, dueDay, owed, toPay, payer, payments, said };
}

/** One for each card in use that has a closing day and a due day. */
export async function lastStatements(db: Reader): Promise<Statement[]> {
  const accounts = await listAccounts(db);
  return Promise.all(accounts.filter(hasCycle).map((card) => statementOf(db, card, accounts)));
}

export async function lastStatementOf(db: Reader, cardId: string): Promise<Statement | null> {
  return (await lastStatements(db)).find(({ card }) => card.id === cardId) ?? null;
}

export function isWaiting({ toPay, said }: Statement): boolean {
  return toPay > 0 && !said?.skipped;
}

/** The transfer that pays this much of a card. */
export function paymentOf({ card, payer }: Statement, amount: Minor): Content {
  return {
    type: 'transfer',
    amount,
    currency: card.currency,
    accountId: payer?.id ?? '',
    accountAmount: null,
    accountGuessed: true,
    paidById: null,
    toAccountId: card.id,
    toAmount: null,
    categoryId: null,
    splits: null,
    ...detailsAmong(),
  };
}
