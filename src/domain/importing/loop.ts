import { earlierOf, laterOf } from '../calendar/days';
import {
  MAX_EVERY_DAYS,
  MAX_QUANTITY,
  MAX_TIMES,
  MAX_UNIT_LENGTH,
  roundQuantity,
} from '../habits/schedule';
import { fold } from '../text';
import { MAX_NAME_LENGTH } from '../validation';
import { readDay } from './dates';
import type { NamedTable, Table } from './files/table';
import { type Content, type Job, type ReadHabit, skip } from './reading';
import { joinNote } from './words';

/** Loop stores a measured habit's values in thousandths, above its codes for yes, no and skip. */
const SCALE = 1000;
const HIGHEST_CODE = 3;
/** Loop takes 30 or 31 days for a calendar month. */
const NAMED_PERIODS = { 1: 'daily', 7: 'weekly', 30: 'monthly', 31: 'monthly' } as const;

type Goal = Pick<ReadHabit, 'frequency' | 'target' | 'everyDays'> & { isExact: boolean };

function within(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value || least));
}

/** Loop's "so much in so many days", brought within what a habit can hold. */
function goalOf(amount: number, days: number, kind: 'times' | 'amount' | 'limit'): Goal {
  if (kind === 'times' && amount === days) {
    return { frequency: 'daily', target: 1, everyDays: null, isExact: true };
  }
  const length = within(Math.round(days), 1, MAX_EVERY_DAYS);
  const size = within(roundQuantity(amount), 0, MAX_QUANTITY);
  const target = {
    times: within(Math.round(amount), 1, Math.max(length, MAX_TIMES)),
    amount: size || 1,
    limit: size,
  }[kind];
  const named = NAMED_PERIODS[length as keyof typeof NAMED_PERIODS] as
    | Goal['frequency']
    | undefined;
  const isExact = length === days && target === amount;
  return { frequency: named ?? 'interval', target, everyDays: named ? null : length, isExact };
}

function readMarks(job: Job, habit: ReadHabit, entries: Table): void {
  const { name, unit, isLimit } = habit;
  for (const [at, { line, cells }] of entries.entries()) {
    const [date = '', value = '', ...words] = cells;
    const day = readDay(date, 'ymd');
    if (!day) {
      if (at > 0) {
        skip(job, line, 'noDate', [name, ...cells]);
      }
      continue;
    }
    // Loop has not always quoted its notes, so a comma may have split one.
    const text = joinNote([words.filter(Boolean).join(', ')]);
    if (text) {
      habit.notes.push({ day, text });
    }
    const quantity = value === 'NO' ? 0 : Number(value || NaN) / SCALE;
    if (/^(skip|-?3)$/i.test(value)) {
      habit.skips.push(day);
    } else if (unit !== null && quantity > MAX_QUANTITY) {
      skip(job, line, 'badValue', [name, ...cells]);
    } else if (unit !== null && quantity > HIGHEST_CODE / SCALE) {
      habit.ticks.push({ day, quantity });
    } else if (!isLimit && /^(yes_manual|2)$/i.test(value)) {
      habit.ticks.push({ day, quantity: unit === null ? 1 : habit.target });
    }
    if (isLimit && quantity >= 0 && day <= job.today) {
      const { from, to } = habit.recorded ?? { from: day, to: day };
      habit.recorded = { from: earlierOf(from, day), to: laterOf(to, day) };
    }
  }
}

/** `marks` holds each habit's own Checkmarks.csv by the habit's position. */
export function readLoop(job: Job, { rows, cell }: NamedTable, marks: Map<number, Table>): Content {
  const habits: ReadHabit[] = [];
  const names = new Set<string>();
  for (const row of rows) {
    let name = cell(row, 'name')
      .slice(0, MAX_NAME_LENGTH - 4)
      .trim();
    if (name === '') {
      skip(job, row.line, 'noTitle', row.cells);
      continue;
    }
    // Loop allows two habits of one name, whose histories must not run together.
    if (names.has(fold(name))) {
      name = `${name} ${Number(cell(row, 'position'))}`;
      skip(job, row.line, 'otherHabit', [name]);
    }
    names.add(fold(name));
    const entries = marks.get(Number(cell(row, 'position'))) ?? [];
    const numberIn = (...names: string[]): number => Number(cell(row, ...names).replace(',', '.'));
    const isMeasured =
      /^(numerical|1)$/i.test(cell(row, 'type')) ||
      entries.some(({ cells }) => Number(cells[1]) > HIGHEST_CODE);
    const isLimit = isMeasured && /^(at.most|1)$/i.test(cell(row, 'target type'));
    const days = numberIn('frequency denominator', 'interval') || 1;
    const { isExact, ...goal } = isMeasured
      ? goalOf(numberIn('target value'), days, isLimit ? 'limit' : 'amount')
      : goalOf(numberIn('frequency numerator', 'num repetitions'), days, 'times');
    if (isLimit || !isExact) {
      skip(job, row.line, isExact ? 'limitHabit' : 'scheduleChanged', [name]);
    }
    const habit: ReadHabit = {
      ...goal,
      name,
      note: joinNote([cell(row, 'question'), cell(row, 'description')]) || null,
      unit: isMeasured ? cell(row, 'unit').slice(0, MAX_UNIT_LENGTH) || '×' : null,
      isLimit,
      archived: /^(true|1)$/i.test(cell(row, 'archived')),
      ticks: [],
      skips: [],
      notes: [],
    };
    readMarks(job, habit, entries);
    habits.push(habit);
  }
  return { area: 'habits', format: 'loop', habits };
}
