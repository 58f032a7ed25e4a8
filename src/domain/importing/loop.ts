import { MAX_QUANTITY, MAX_TIMES, MAX_UNIT_LENGTH, type Schedule } from '../habits/schedule';
import { fold } from '../text';
import { MAX_NAME_LENGTH } from '../validation';
import { readDay } from './dates';
import type { NamedTable, Table } from './files/table';
import { type Content, type Job, type ReadHabit, skip } from './reading';
import { joinNote } from './words';

/** Loop stores a measured habit's values in thousandths, above its codes for yes, no and skip. */
const SCALE = 1000;
const HIGHEST_CODE = 3;

/** Loop's "so many in so many days" as a daily, weekly or monthly goal that is no harder. */
function scheduleOf(
  amount: number,
  days: number,
  isMeasured: boolean,
): Omit<Schedule, 'weekdays'> & { isExact: boolean } {
  if (days <= 1 || (!isMeasured && amount === days)) {
    return { frequency: 'daily', target: isMeasured ? amount : 1, isExact: true };
  }
  const isWeekly = days <= 7;
  const isExact = [7, 30, 31].includes(days);
  const scaled = isExact ? amount : (amount * (isWeekly ? 7 : 30)) / days;
  const target = isMeasured ? scaled : Math.min(MAX_TIMES, Math.max(1, Math.floor(scaled)));
  return { frequency: isWeekly ? 'weekly' : 'monthly', target, isExact };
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
    }
    names.add(fold(name));
    const entries = marks.get(Number(cell(row, 'position'))) ?? [];
    const numberIn = (...names: string[]): number => Number(cell(row, ...names).replace(',', '.'));
    const hasValues =
      /^(numerical|1)$/i.test(cell(row, 'type')) ||
      entries.some(({ cells }) => Number(cells[1]) > HIGHEST_CODE);
    const isLimit = hasValues && /^(at.most|1)$/i.test(cell(row, 'target type'));
    const isMeasured = hasValues && !isLimit;
    const goal = numberIn('target value');
    const amount = isMeasured ? goal : numberIn('frequency numerator', 'num repetitions');
    const days = isLimit ? 1 : numberIn('frequency denominator', 'interval') || 1;
    const { isExact, ...schedule } = scheduleOf(amount > 0 ? amount : 1, days, isMeasured);
    if (isLimit || !isExact) {
      skip(job, row.line, isLimit ? 'limitHabit' : 'scheduleChanged', [name]);
    }
    const habit: ReadHabit = {
      ...schedule,
      name,
      note: joinNote([cell(row, 'question'), cell(row, 'description')]) || null,
      unit: isMeasured ? cell(row, 'unit').slice(0, MAX_UNIT_LENGTH) || '×' : null,
      archived: /^(true|1)$/i.test(cell(row, 'archived')),
      ticks: [],
      skips: [],
    };
    for (const [at, { line, cells }] of entries.entries()) {
      const [date = '', value = ''] = cells;
      const day = readDay(date, 'ymd');
      const quantity = value === 'NO' ? 0 : Number(value || NaN) / SCALE;
      if (!day) {
        if (at > 0) {
          skip(job, line, 'noDate', [name, ...cells]);
        }
      } else if (/^(skip|-?3)$/i.test(value)) {
        habit.skips.push(day);
      } else if (isMeasured && quantity > MAX_QUANTITY) {
        skip(job, line, 'badValue', [name, ...cells]);
      } else if (isMeasured && quantity > HIGHEST_CODE / SCALE) {
        habit.ticks.push({ day, quantity });
      } else if (isLimit ? quantity >= 0 && quantity <= goal : /^(yes_manual|2)$/i.test(value)) {
        habit.ticks.push({ day, quantity: isMeasured ? habit.target : 1 });
      }
    }
    habits.push(habit);
  }
  return { area: 'habits', format: 'loop', habits };
}
