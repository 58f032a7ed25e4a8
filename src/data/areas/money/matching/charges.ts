import { IN_LIST } from '@/data/engine/database/lists';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type DayRange } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';
import { minor } from '@/domain/money/amount';
import { agreedParts } from '@/domain/money/instalments/parts';
import {
  type Charge,
  CHARGE_DAYS,
  type Claim,
  claimCharges,
  fitsPlan,
  type Planned,
} from '@/domain/money/matching/instalments';
import type { Match } from '@/domain/money/matching/matcher';
import { pairKey } from '@/domain/money/matching/payment';

import { boughtOf, type Plan, plansWithin } from '../instalment-plans';
import type { Occurrence } from '../repeats/occurrences';
import { daysOf, type Paid, paymentOf } from './payments';

type Transaction = Row<'transactions'>;

const MAY_BE_CHARGE = `amount = abs(account_amount) and instalments is null and splits is null
  and shares is null and refund_of_id is null and type in ('expense', 'income', 'refund')`;

export function plannedOf(plan: Plan): Plan & Planned {
  const { count, paid, interest } = plan.instalments;
  const bought = boughtOf(plan);
  const total = bought.amount;
  const price =
    interest && !paid ? minor(Math.round((total * (plan.amount - interest)) / plan.amount)) : null;
  const last = addDays(plan.parts.at(-1)?.day ?? plan.day, CHARGE_DAYS.early);
  // One that was charged a few days early may have been brought forward since.
  const agreed = agreedParts(bought).filter(
    ({ day, number }) => day <= last && !plan.parts.some((part) => part.number === number),
  );
  const parts = [...plan.parts, ...agreed];
  return {
    ...plan,
    notes: [plan, ...(plan.sightings ?? [])].map(({ note }) => note),
    count,
    parts,
    total,
    price,
    sizes: [...new Set([...parts.map(({ amount }) => amount), total, price ?? total])],
    isListedWhole: plan.sightings?.some(({ witness }) => witness === 'bank') ?? false,
  };
}

/** The plans that a record of these days could tell of. */
export async function plansAround(db: Reader, { from, to }: DayRange): Promise<(Plan & Planned)[]> {
  const range = { from: addDays(from, -CHARGE_DAYS.late), to: addDays(to, CHARGE_DAYS.early) };
  return (await plansWithin(db, range)).map(plannedOf);
}

/** The records that were taken for these plans' instalments. */
export function chargesOf(db: Reader, planIds: string[]): Promise<Transaction[]> {
  return db.rows('transactions', {
    where: `instalment_of_id is not null and instalment_of_id ${IN_LIST}`,
    args: [JSON.stringify(planIds)],
    orderBy: 'day',
  });
}

export function chargesNear(db: Reader, plan: Planned): Promise<Transaction[]> {
  const { from, to } = daysOf([plan, ...plan.parts], plan.day);
  const sizes = plan.sizes.map((size) => [size * 0.99 - plan.count, size * 1.01 + plan.count]);
  return db.rows('transactions', {
    where: `day between ? and ? and (${sizes.map(() => 'amount between ? and ?').join(' or ')})
      and ${MAY_BE_CHARGE} and (account_id = ? or account_guessed)`,
    args: [
      addDays(from, -CHARGE_DAYS.early),
      addDays(to, CHARGE_DAYS.late),
      ...sizes.flat(),
      plan.accountId,
    ],
  });
}

export function chargeOf(paid: Paid, stored?: Transaction): Charge {
  const isCredit = Boolean(stored?.creditType) || paid.accountAmount > 0;
  return { ...paid, isCredit, instalmentOfId: stored?.instalmentOfId ?? null };
}

/** What these plans make of stored records, and of others that are yet to be written. */
export async function claimsOf(
  db: Reader,
  plans: Planned[],
  stored: Transaction[],
  unsaved: Paid[] = [],
): Promise<Claim[]> {
  const ids = JSON.stringify(plans.map(({ id }) => id));
  const apart = await db.rows('payment_pairs', {
    where: `state = 'apart' and (first_id ${IN_LIST} or second_id ${IN_LIST})`,
    args: [ids, ids],
  });
  const parted = new Set(apart.map(({ firstId, secondId }) => pairKey(firstId, secondId)));
  return claimCharges(
    plans,
    [
      ...stored.map((row) => chargeOf(paymentOf(row), row)),
      ...unsaved.map((paid) => chargeOf(paid)),
    ],
    // A record that was parted from a plan stays so, whatever it is matched with afterwards.
    (planId, { sightings }) => sightings.some(({ id }) => parted.has(pairKey(planId, id))),
  );
}

function mayFit(
  plan: Planned,
  told: Pick<Paid, 'accountId' | 'accountGuessed' | 'amount'>,
): boolean {
  return (told.accountId === plan.accountId || told.accountGuessed) && fitsPlan(plan, told.amount);
}

/** The purchases whose instalments these records would be taken for, once written. */
export async function instalmentMatches(db: Reader, records: Paid[]): Promise<Match<Paid>[]> {
  const around = records.length > 0 ? await plansAround(db, daysOf(records, db.today)) : [];
  const fitting = records.filter(
    (paid) =>
      around.some((plan) => mayFit(plan, paid)) &&
      paid.amount === Math.abs(paid.accountAmount) &&
      !['transfer', 'adjustment'].includes(paid.type) &&
      !(paid.splits ?? paid.shares),
  );
  if (fitting.length === 0) {
    return [];
  }
  const plans = byId(around.filter((plan) => fitting.some((paid) => mayFit(plan, paid))));
  const held = await chargesOf(db, [...plans.keys()]);
  const newcomers = byId(fitting);
  return (await claimsOf(db, [...plans.values()], held, fitting)).flatMap(
    ({ chargeId, planId, isSure }) => {
      const [newcomer, plan] = [newcomers.get(chargeId), plans.get(planId)];
      const certainty = isSure ? 'sure' : 'possible';
      return newcomer && plan ? { newcomer, other: paymentOf(plan), certainty } : [];
    },
  );
}

/** Without the repeats' turns that will only tell of an instalment, which counts by itself. */
export async function besidesInstalments(db: Reader, open: Occurrence[]): Promise<Occurrence[]> {
  const days = open.map(({ dueDay }) => ({ day: dueDay }));
  const plans = open.length > 0 ? await plansAround(db, daysOf(days, db.today)) : [];
  const bills = open
    .filter(({ rule }) => rule.type === 'expense' && plans.some((plan) => mayFit(plan, rule)))
    .map(({ id, rule, dueDay }) => {
      const posted = { id, day: dueDay, repeatId: rule.id, source: 'repeat' } as const;
      const accountAmount = minor(0 - (rule.accountAmount ?? rule.amount));
      return paymentOf({ ...rule, ...posted, accountAmount, createdAt: db.now }, 'due');
    });
  const told = (await instalmentMatches(db, bills)).filter(({ certainty }) => certainty === 'sure');
  const ids = new Set(told.map(({ newcomer }) => newcomer.id));
  return open.filter(({ id }) => !ids.has(id));
}
