import { addDays, type Day, type DayRange, laterOf } from '../../calendar/days';
import { type Minor, minor, ZERO } from '../amount';

/** Signed, in the account's currency. */
export interface Move {
  accountId: string;
  amount: Minor;
}

/** Money that has yet to move. */
export interface ForecastEvent {
  id: string;
  /** One that is overdue counts today. */
  dueDay: Day;
  moves: Move[];
  /** What it does to cards' statements, where instalments make that something else. */
  billed?: Move[];
  /** Hoped for, and so outside every figure until it arrives. */
  isExpected: boolean;
}

/** What a forecast follows: some accounts from today's balances, and what each adds to its total. */
export interface Gauge {
  balances: ReadonlyMap<string, Minor>;
  valueOf: (accountId: string, balance: Minor) => Minor;
  /** By event, what is kept out of the total until that event spends it. */
  heldBack?: ReadonlyMap<string, Minor>;
  /** Its balances leave out instalments until they fall due. */
  isAsBilled?: boolean;
}

export interface Step<Event> {
  event: Event;
  day: Day;
  effect: Minor;
}

/** The total at the end of each day from `from` through `to`. */
export interface Level extends DayRange {
  value: Minor;
}

export interface Course<Event> {
  /** The events that change the total. */
  steps: Step<Event>[];
  /** They cover the range without a gap, and neighbours differ. */
  levels: [Level, ...Level[]];
}

export function billedBy({ billed, moves }: ForecastEvent): Move[] {
  return billed ?? moves;
}

function startOf({ balances, valueOf, heldBack }: Gauge): Minor {
  const held = [...(heldBack?.values() ?? [])].reduce((sum: number, amount) => sum + amount, 0);
  return minor([...balances].reduce((sum, [id, balance]) => sum + valueOf(id, balance), 0 - held));
}

function levelsOf(start: Minor, steps: Step<unknown>[], range: DayRange): Course<never>['levels'] {
  const effects = new Map<Day, number>();
  steps.forEach(({ day, effect }) => effects.set(day, (effects.get(day) ?? 0) + effect));
  let last: Level = { ...range, value: minor(start + (effects.get(range.from) ?? 0)) };
  const levels: Course<never>['levels'] = [last];
  for (const [day, effect] of effects) {
    if (day > range.from && effect !== 0) {
      last.to = addDays(day, -1);
      last = { from: day, to: range.to, value: minor(last.value + effect) };
      levels.push(last);
    }
  }
  return levels;
}

/** How the total runs over `range`, which starts today. `events` are in order of their due days. */
export function courseOf<Event extends ForecastEvent>(
  gauge: Gauge,
  events: readonly Event[],
  range: DayRange,
): Course<Event> {
  const balances = new Map(gauge.balances);
  const steps: Step<Event>[] = [];
  for (const event of events.filter(({ dueDay }) => dueDay <= range.to)) {
    let effect = gauge.heldBack?.get(event.id) ?? ZERO;
    for (const { accountId, amount } of gauge.isAsBilled ? billedBy(event) : event.moves) {
      const before = balances.get(accountId);
      if (before !== undefined) {
        const after = minor(before + amount);
        balances.set(accountId, after);
        effect = minor(effect + gauge.valueOf(accountId, after) - gauge.valueOf(accountId, before));
      }
    }
    if (effect !== 0) {
      steps.push({ event, day: laterOf(event.dueDay, range.from), effect });
    }
  }
  return { steps, levels: levelsOf(startOf(gauge), steps, range) };
}

export function isSure({ isExpected }: ForecastEvent): boolean {
  return !isExpected;
}

/** The earliest, if several are as low. */
export function lowestOf(levels: Course<never>['levels']): Level {
  return levels.reduce((lowest, level) => (level.value < lowest.value ? level : lowest));
}

/** One account, in its own currency. */
export function accountGauge({ id, balance }: { id: string; balance: Minor }): Gauge {
  return { balances: new Map([[id, balance]]), valueOf: (_id, held) => held };
}
