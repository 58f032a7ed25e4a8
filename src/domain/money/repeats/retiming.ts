import { addDays, type Day, daysBetween } from '../../calendar/days';
import { nextOccurrence, type Repeat, restarted } from '../../calendar/repeat';
import type { Timing } from './occurrences';
import { DAYS_IN, periodsBetween, rhythmOf } from './periods';

export interface Move {
  schedule: Repeat;
  /** Where the next occurrence was, if there was one. */
  from: Day | null;
  to: Day;
  /** Days on which the repeat has had its turn: posted, skipped or still waiting. */
  taken: Day[];
  /** The user wants it on that day, although its period has had its turn. */
  postsAgain: boolean;
}

export interface Retiming {
  timing: Omit<Timing, 'endsOn'>;
  /** The period of the day asked for had its turn on `takenOn`, so the next falls on `followingOn`. */
  clash: { takenOn: Day; followingOn: Day } | null;
}

/** Keeps the old start where it leads to `nextOn`, so that a rule for the 31st survives February. */
function startFor(oldStart: Day, schedule: Repeat, nextOn: Day): Day {
  return nextOccurrence(oldStart, schedule, addDays(nextOn, -1)) === nextOn ? oldStart : nextOn;
}

/** A repeat's timing once its next occurrence, or its schedule, has changed. */
export function retimed(old: Timing, { from, to, taken, postsAgain, ...move }: Move): Retiming {
  const rhythm = rhythmOf(move.schedule);
  const startsOn = startFor(old.startsOn, move.schedule, to);
  const isRestarted = startsOn !== old.startsOn && move.schedule.times === old.schedule.times;
  const { times } = isRestarted ? restarted(old.startsOn, old.schedule, from ?? to) : move.schedule;
  const schedule = times ? { ...move.schedule, times } : move.schedule;
  const timing = { schedule, startsOn, appliesFrom: to, shift: old.shift };
  if (!from || rhythm === 'day' || rhythm !== rhythmOf(old.schedule)) {
    return { timing, clash: null };
  }
  const first = nextOccurrence(startsOn, schedule, addDays(to, -1));
  const periodsEarlier = periodsBetween(rhythm, first, from);
  const takenOn = taken.find(
    (day) => periodsEarlier > 0 && periodsBetween(rhythm, first, day) === 0,
  );
  if (takenOn && !postsAgain) {
    const longer = times && isRestarted ? { ...schedule, times: times + 1 } : schedule;
    const followingOn = nextOccurrence(startsOn, longer, first);
    return {
      timing: { ...timing, schedule: longer, appliesFrom: followingOn },
      clash: { takenOn, followingOn },
    };
  }
  const isSameOccurrence = takenOn || Math.abs(daysBetween(first, from)) * 2 < DAYS_IN[rhythm];
  const shift = (old.shift ?? 0) + (isSameOccurrence ? periodsEarlier : 0);
  return { timing: { ...timing, shift: shift || null }, clash: null };
}
