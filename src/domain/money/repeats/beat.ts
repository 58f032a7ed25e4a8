import { addDays, addMonths, type Day, dayParts, toEpochDay } from '../../calendar/days';
import { LAST_OF_MONTH, type Repeat } from '../../calendar/repeat';

export interface Dated {
  day: Day;
  epochDay: number;
}

interface Cadence {
  schedule: Repeat;
  days: number;
  /** How many days a payment may be off its turn. */
  slack: number;
  /** The fewest payments of one price that show it. */
  least: number;
  isTwiceAMonth?: boolean;
}

const every = (interval: number, unit: Repeat['unit']): Repeat => ({ unit, interval });

const CADENCES: Cadence[] = [
  { schedule: every(1, 'week'), days: 7, slack: 1, least: 5 },
  { schedule: every(2, 'week'), days: 14, slack: 2, least: 4 },
  { schedule: every(1, 'month'), days: 15, slack: 3, least: 4, isTwiceAMonth: true },
  { schedule: every(1, 'month'), days: 30, slack: 4, least: 3 },
  { schedule: every(4, 'week'), days: 28, slack: 2, least: 4 },
  { schedule: every(2, 'month'), days: 61, slack: 5, least: 3 },
  { schedule: every(3, 'month'), days: 91, slack: 6, least: 3 },
  { schedule: every(6, 'month'), days: 183, slack: 7, least: 3 },
  { schedule: every(1, 'year'), days: 365, slack: 7, least: 2 },
];

/** How many turns back a beat is followed. */
const TURNS = 12;

/** Payments that keep time. */
export interface Beat<Paid> extends Cadence {
  /** Oldest first. */
  payments: Paid[];
  /** The day of the turn so many after the last payment's. */
  turn: (count: number) => Day;
  /** Turns that were missed, and payments out of turn. */
  faults: number;
  /** By how many days the payments are off their turns, on average. */
  drift: number;
}

export function median(values: number[]): number {
  return values.slice().sort((first, second) => first - second)[values.length >> 1] ?? 0;
}

function turnsFrom(
  { schedule, isTwiceAMonth }: Cadence,
  last: Day,
  before: Day,
): Beat<never>['turn'] {
  const { unit, interval } = schedule;
  if (isTwiceAMonth) {
    return (count) => addMonths(count % 2 === 0 ? last : before, Math.ceil(count / 2));
  }
  if (unit === 'week') {
    return (count) => addDays(last, count * interval * 7);
  }
  // A short month may have cut the day off, which the payment before it then shows.
  const own = dayParts(last).dayOfMonth;
  const earlier = dayParts(before).dayOfMonth;
  const dayOfMonth = addMonths(last, 0, earlier) === last ? earlier : own;
  return (count) => addMonths(last, count * interval * (unit === 'year' ? 12 : 1), dayOfMonth);
}

function follow<Paid extends Dated>(
  all: Paid[],
  cadence: Cadence,
  turn: Beat<Paid>['turn'],
): Beat<Paid> & { offs: number[] } {
  const payments: Paid[] = [];
  const offs: number[] = [];
  let [missed, gap] = [0, 0];
  for (let back = 0; back < TURNS && gap < 3; back += 1) {
    const due = toEpochDay(turn(-back));
    const paid = all.findLast(({ epochDay }) => Math.abs(epochDay - due) <= cadence.slack);
    if (paid) {
      payments.unshift(paid);
      offs.push(paid.epochDay - due);
      missed += gap;
    }
    gap = paid ? 0 : gap + 1;
  }
  const from = toEpochDay(turn(1 - TURNS)) - cadence.slack;
  const strays = all.filter(({ epochDay }) => epochDay >= from).length - payments.length;
  const drift = offs.reduce((sum, off) => sum + Math.abs(off), 0) / Math.max(1, offs.length);
  return { ...cadence, payments, turn, faults: missed + strays, drift, offs };
}

/** The beats that start from each of the latest payments, since any one of them may be late. */
function beatsOf<Paid extends Dated>(all: Paid[], cadence: Cadence): Beat<Paid>[] {
  return [1, 2].flatMap((back) => {
    const [last, before] = [all.at(-back), all.at(-back - 1)];
    if (!last || !before) {
      return [];
    }
    const loose = { ...cadence, slack: cadence.slack * 2 };
    const shift = median(follow(all, loose, turnsFrom(cadence, last.day, before.day)).offs);
    return [...new Set([0, shift])].map((days) =>
      follow(all, cadence, turnsFrom(cadence, addDays(last.day, days), addDays(before.day, days))),
    );
  });
}

/** The beat that these payments, oldest first, keep best, if they keep any. */
export function beatOf<Paid extends Dated>(all: Paid[]): Beat<Paid> | undefined {
  const latest = all.slice(-TURNS);
  const gaps = latest.slice(1).map(({ epochDay }, at) => epochDay - (latest[at] as Paid).epochDay);
  const usual = [median(gaps), -median(gaps.map((gap) => -gap))];
  const score = ({ payments, faults, drift }: Beat<Paid>): number =>
    payments.length - faults - drift / 2;
  const mayFit = ({ days, slack, least }: Cadence): boolean =>
    all.length >= least &&
    usual.some((gap) => Math.abs(gap - days) <= slack + 2) &&
    gaps.filter((gap) => Math.abs(gap - days) <= slack * 2).length >= gaps.length * 0.4;
  return CADENCES.filter(mayFit)
    .flatMap((cadence) => beatsOf(all, cadence))
    .filter(
      ({ payments, faults, least }) => payments.length >= least && faults <= payments.length / 3,
    )
    .sort((first, second) => score(second) - score(first))[0];
}

/** For a repeat that starts on `firstDay`, which alone tells its day of the month unless that was cut short. */
export function scheduleOf(
  { schedule, isTwiceAMonth, turn }: Beat<unknown>,
  firstDay: Day,
): Repeat {
  const days = [0, -1].map((count) => dayParts(turn(count)).dayOfMonth);
  if (isTwiceAMonth) {
    const monthDays = days.map((day) => (day >= 28 ? LAST_OF_MONTH : day));
    return { ...schedule, monthDays: monthDays.sort((first, second) => first - second) };
  }
  const day = Math.max(...days);
  const isCut = schedule.unit === 'month' && day > dayParts(firstDay).dayOfMonth;
  return isCut ? { ...schedule, monthDays: [day] } : schedule;
}
