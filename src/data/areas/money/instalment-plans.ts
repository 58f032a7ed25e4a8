import { IN_LIST } from '@/data/engine/database/lists';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, type DayRange, LAST_DAY } from '@/domain/calendar/days';
import { type Minor, minor, sumOf } from '@/domain/money/amount';
import { type Bought, type Part, partsOf, sumAfter } from '@/domain/money/instalments/parts';
import type { Instalments } from '@/domain/money/instalments/terms';
import type { SqlValue } from '@/platform/database/sql-connection';

export type Purchase = Row<'transactions'> & { instalments: Instalments };

/** A purchase in instalments, with its parts in the card's currency. */
export interface Plan extends Purchase {
  parts: Part[];
  /** What has come back to the card. */
  refunded: Minor;
}

/** No earlier than the last part's day. */
const ENDS_BY = `date(max(day, coalesce(instalments ->> 'firstOn', day)),
  '+' || (instalments ->> 'count') || ' months')`;

/** Of the refund that holds the interest which paying off saved. Two devices make it once. */
export function savingId(planId: string): string {
  return `${planId}.saved`;
}

/** The purchase as its card sees it. */
export function boughtOf({ day, accountAmount, instalments }: Purchase): Bought {
  return { day, amount: minor(Math.abs(accountAmount)), instalments };
}

export async function plansWhere(db: Reader, where: string, args: SqlValue[]): Promise<Plan[]> {
  const raws = await db.raw(
    `select * from transactions indexed by transactions_by_instalments
    where deleted_at is null and instalments is not null and type = 'expense' and account_amount < 0
      and account_id in (select id from accounts where kind = 'card')
      and ${where} order by day, created_at, id`,
    args,
  );
  const purchases = raws.map((raw) => db.schema.decode('transactions', raw) as Purchase);
  const refunds =
    purchases.length === 0
      ? []
      : await db.rows('transactions', {
          where: `refund_of_id is not null and refund_of_id ${IN_LIST} and type = 'refund'`,
          args: [JSON.stringify(purchases.map(({ id }) => id))],
        });
  return purchases.map((purchase) => {
    const own = refunds
      .filter((row) => row.refundOfId === purchase.id && row.accountId === purchase.accountId)
      .map(({ day, accountAmount }) => ({ day, amount: accountAmount }));
    const parts = partsOf(boughtOf(purchase), own, purchase.paidOffOn);
    return { ...purchase, parts, refunded: sumOf(own.map(({ amount }) => amount)) };
  });
}

/** At least every plan that was bought within these days, or has a part in them. */
export function plansWithin(db: Reader, { from, to }: DayRange): Promise<Plan[]> {
  return plansWhere(db, `day <= ? and ${ENDS_BY} >= ?`, [to, from]);
}

/** At least every plan with instalments to come. */
export function currentPlans(db: Reader): Promise<Plan[]> {
  return plansWithin(db, { from: db.today, to: LAST_DAY });
}

export async function findPlan(db: Reader, id: string): Promise<Plan | null> {
  return (await plansWhere(db, 'id = ?', [id]))[0] ?? null;
}

/** How much of what a card owes at the end of a day is for later instalments. */
export function notYetDue(plans: Plan[], cardId: string, day: Day): Minor {
  const bought = plans.filter((plan) => plan.accountId === cardId && plan.day <= day);
  return sumOf(bought.map(({ parts }) => sumAfter(parts, day)));
}

export async function laterOnCard(db: Reader, cardId: string, day: Day): Promise<Minor> {
  return notYetDue(await plansWithin(db, { from: day, to: day }), cardId, day);
}
