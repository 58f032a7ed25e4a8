import { isWaiting, lastStatements, paymentOf } from '@/data/areas/money/cards/statements';
import type { Account } from '@/data/areas/money/lists';
import { billsWithIds } from '@/data/areas/money/matching/bills';
import { doubtsToCheck } from '@/data/areas/money/matching/doubts';
import { draftOf } from '@/data/areas/money/matching/new-payment';
import { billsThrough } from '@/data/areas/money/repeats/views';
import { accountsWithBalance, statedBalanceAfter } from '@/data/areas/money/stated/queries';
import { holdingsOver } from '@/data/areas/money/sums/balances';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';
import { isSpendingKind } from '@/domain/money/accounts';
import { type Minor, minor, type Money, ZERO } from '@/domain/money/amount';
import { type Leg, legsOf } from '@/domain/money/matching/payment';
import { directionOf } from '@/domain/money/transactions';

export interface DueBill extends Money {
  id: string;
  title: string;
  dueDay: Day;
  isIncome: boolean;
  /** What ticking it does to today's balances. A balance stated since holds it already. */
  legs: Leg[];
}

async function movingLegs(db: Reader, legs: Leg[], day: Day): Promise<Leg[]> {
  const held = await Promise.all(
    legs.map(({ accountId }) => statedBalanceAfter(db, { accountId, day })),
  );
  return legs.filter((_, index) => !held[index]);
}

/** One that a logged payment may have paid is left to the list to check. */
async function dueRepeats(db: Reader): Promise<DueBill[]> {
  const [all, doubts] = await Promise.all([billsThrough(db, db.today), doubtsToCheck(db)]);
  const doubted = new Set(doubts.flatMap(({ first, second }) => [first.id, second.id]));
  const bills = all.filter(({ id, dueDay }) => dueDay <= db.today && !doubted.has(id));
  const ids = bills.map(({ id }) => id);
  const payments = byId(await billsWithIds(db, ids));
  const due: DueBill[] = [];
  for (const { id, title, dueDay, amount, currency, rule } of bills) {
    const payment = payments.get(id);
    if (payment) {
      const legs = await movingLegs(db, legsOf(payment), dueDay);
      due.push({ id, title, dueDay, amount, currency, isIncome: directionOf(rule.type) > 0, legs });
    }
  }
  return due;
}

async function dueStatements(db: Reader): Promise<DueBill[]> {
  const waiting = (await lastStatements(db)).filter(isWaiting);
  const due: DueBill[] = [];
  for (const statement of waiting.filter(({ dueDay }) => dueDay <= db.today)) {
    const { id, card, dueDay, toPay: amount } = statement;
    const payment = await draftOf(db, { ...paymentOf(statement, amount), day: dueDay });
    if (payment) {
      const { name: title, currency } = card;
      const legs = await movingLegs(db, legsOf(payment), dueDay);
      due.push({ id, title, dueDay, amount, currency, isIncome: false, legs });
    }
  }
  return due;
}

/** The bills due by today. Cards' statements lead, since a bill charged to a card could raise one. */
export async function dueBills(db: Reader): Promise<DueBill[]> {
  return (await Promise.all([dueStatements(db), dueRepeats(db)])).flat();
}

export interface SpendingAccount extends Account {
  /** With what is set aside in goals, as its bank would state it. */
  balance: Minor;
  /** Without one, a shortfall is what the account began with rather than spending. */
  wasGivenBalance: boolean;
}

const WITH_ENTRIES = `select id from accounts a
  where exists (select 1 from transactions where deleted_at is null and account_id = a.id)
    or exists (select 1 from transactions where deleted_at is null and to_account_id = a.id)`;

/** The cash, bank and card accounts that are in use. */
export async function spendingAccounts(db: Reader): Promise<SpendingAccount[]> {
  const [accounts, given, withEntries] = await Promise.all([
    holdingsOver(db, [db.today]),
    accountsWithBalance(db),
    db.values<string>('id', WITH_ENTRIES),
  ]);
  const inUse = new Set([...given, ...withEntries]);
  return accounts
    .filter(({ id, kind, archived }) => isSpendingKind(kind) && !archived && inUse.has(id))
    .map(({ balances: [balance = ZERO], ...account }) => ({
      ...account,
      balance,
      wasGivenBalance: given.includes(account.id),
    }));
}

/** What the account should hold once these bills are ticked. */
export function expectedBalance({ id, balance }: SpendingAccount, ticked: DueBill[]): Minor {
  const legs = ticked.flatMap((bill) => bill.legs).filter(({ accountId }) => accountId === id);
  return minor(
    legs.reduce<number>((sum, { isOut, size }) => sum + (isOut ? -size : size), balance),
  );
}
