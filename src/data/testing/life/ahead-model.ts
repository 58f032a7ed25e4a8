/** Looking ahead, done plainly: it walks the days one by one, and shares no code with the app. */
import { addDays, addMonths, type Day, laterOf, monthsBetween } from '@/domain/calendar/days';

import { scaled, sum } from './money-model';

export const CARD = 'ahead.card';

interface Flow {
  day: Day;
  amount: number;
  from: string | null;
  to: string | null;
}

interface ModelRepeat {
  id: string;
  accountId: string;
  amount: number;
  isPay: boolean;
  months: number;
  first: Day;
  entered: Day;
  isSavedFor: boolean;
}

export interface ModelPlan {
  id: string;
  note: string;
  day: Day;
  amount: number;
  count: number;
  /** What was brought forward by each refund, and by paying off. */
  cuts: { day: Day; most: number; isRefund: boolean }[];
  /** The bank's rows for its parts. */
  listed: { day: Day; amount: number }[];
}

export interface AheadModel {
  turns: number;
  opening: Record<string, number>;
  spentFrom: Record<string, boolean>;
  flows: Flow[];
  repeats: ModelRepeat[];
  plans: ModelPlan[];
  cycle: { closesOn: number; dueOn: number; since: Day } | null;
  skippedMonths: string[];
}

const TURNS = 40;

const daysOf = ({ first, months }: ModelRepeat): Day[] =>
  Array.from({ length: TURNS }, (_, turn) => addMonths(first, turn * months));

export function partsOfPlan({
  day,
  amount,
  count,
  cuts,
}: ModelPlan): { day: Day; amount: number }[] {
  const each = Math.floor(amount / count);
  const parts = Array.from({ length: count }, (_, at) => ({
    day: addMonths(day, at),
    amount: each + (at === 0 ? amount % count : 0),
  }));
  for (const cut of cuts) {
    const forward = { day: cut.day, amount: 0 };
    for (const part of parts.filter((one) => one.day > cut.day).reverse()) {
      const taken = Math.min(part.amount, cut.most - forward.amount);
      part.amount -= taken;
      forward.amount += taken;
    }
    parts.push(forward);
  }
  return parts;
}

/** As the card bills them. */
export function planFlows({ plans }: AheadModel): Flow[] {
  return plans.flatMap((plan) => [
    ...partsOfPlan(plan).map((part) => ({ ...part, from: CARD, to: null })),
    ...plan.cuts
      .filter(({ isRefund }) => isRefund)
      .map(({ day, most }) => ({ day, amount: most, from: null, to: CARD })),
  ]);
}

export function knownFlows(model: AheadModel): Flow[] {
  const { flows, repeats } = model;
  const repeated = repeats.flatMap((repeat) => {
    const { amount, accountId, isPay } = repeat;
    const ends = isPay ? { from: null, to: accountId } : { from: accountId, to: null };
    return daysOf(repeat).map((day) => ({ day, amount, ...ends }));
  });
  return [...flows, ...repeated, ...planFlows(model)];
}

export function heldIn(model: AheadModel, flows: Flow[], id: string, day: Day): number {
  const moves = flows
    .filter((flow) => flow.day <= day)
    .map(({ amount, from, to }) => amount * (Number(to === id) - Number(from === id)));
  return (model.opening[id] ?? 0) + sum(moves);
}

function walk(from: Day, step: 1 | -1, dayOfMonth: number): Day {
  const day = addDays(from, step);
  return Number(day.slice(-2)) === dayOfMonth ? day : walk(day, step, dayOfMonth);
}

function leftOf(model: AheadModel, flows: Flow[], close: Day, paidBy: Day): number {
  const paid = flows.filter(
    ({ day, from, to }) => from && to === CARD && close < day && day <= paidBy,
  );
  return -heldIn(model, flows, CARD, close) - sum(paid.map(({ amount }) => amount));
}

/** The statement that waits to be paid. */
export function statementIn(model: AheadModel, today: Day): (Flow & { month: string }) | null {
  const { cycle, skippedMonths } = model;
  if (!cycle) {
    return null;
  }
  const close = walk(today, -1, cycle.closesOn);
  const day = walk(close, 1, cycle.dueOn);
  const month = close.slice(0, 7);
  const flows = knownFlows(model);
  const unpaid = leftOf(model, flows, close, today);
  const scheduled = unpaid - leftOf(model, flows, close, laterOf(day, today));
  const amount = Math.min(unpaid, -heldIn(model, flows, CARD, today)) - scheduled;
  const waits = amount > 0 && day >= cycle.since && !skippedMonths.includes(month);
  return waits ? { day, month, amount, from: 'ahead.bank', to: CARD } : null;
}

/** With every statement paid in full. */
export function flowsThrough(model: AheadModel, today: Day, end: Day): Flow[] {
  const { cycle } = model;
  const waiting = statementIn(model, today);
  const flows = [...knownFlows(model), ...(waiting ? [waiting] : [])];
  let close = addDays(today, -1);
  while (cycle && close < end) {
    close = walk(close, 1, cycle.closesOn);
    const day = walk(close, 1, cycle.dueOn);
    const amount = Math.max(0, leftOf(model, flows, close, day));
    flows.push({ day, amount, from: 'ahead.bank', to: CARD });
  }
  return flows;
}

/** What is held back on `day` for a bill that is rarer than monthly. */
function putAside(repeat: ModelRepeat, today: Day, day: Day): number {
  const days = daysOf(repeat);
  const due = days.find((one) => one > today) ?? today;
  const since = days.findLast((one) => one <= today) ?? repeat.entered;
  const parts = monthsBetween(since, due);
  const soFar = Math.min(parts, monthsBetween(since, today) + 1);
  return parts > 0 && day < due ? scaled(repeat.amount, soFar, parts) : 0;
}

export function safeIn(model: AheadModel, today: Day): { safe: number; daily: number } {
  const ids = Object.keys(model.spentFrom).filter((id) => model.spentFrom[id]);
  const own = model.repeats.filter(({ accountId }) => ids.includes(accountId));
  const paydays = own.filter(({ isPay }) => isPay).flatMap(daysOf);
  const [payday = today] = paydays.filter((day) => day > today).sort();
  const end = laterOf(addDays(today, 29), addDays(payday, -1));
  const flows = flowsThrough(model, today, end);
  const saved = own.filter(({ isPay, months, isSavedFor }) => !isPay && months > 1 && isSavedFor);
  const totals: number[] = [];
  for (let day = today; day <= end; day = addDays(day, 1)) {
    const held = ids.map((id) =>
      Math.min(heldIn(model, flows, id, day), id === CARD ? 0 : Infinity),
    );
    totals.push(sum(held) - sum(saved.map((repeat) => putAside(repeat, today, day))));
  }
  const daily = Math.min(...totals.map((total, at) => Math.floor(total / (at + 1))));
  return { safe: Math.min(...totals), daily: Math.max(0, daily) };
}
