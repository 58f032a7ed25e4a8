import { addMonths, type Day } from '../../calendar/days';
import { addToGroup } from '../../collections';
import { readDay } from '../dates';
import type { NamedTable } from '../files/table';
import { readWritten, valueOf } from '../numbers';
import { type DecimalText, type Job, type ReadBudget, skip } from '../reading';
import { categoryReader, isUsersOwn, type YnabCategory } from './ynab-categories';

/** What a category was given in one month, and had left at its end. */
export interface PlanLine extends YnabCategory {
  line: number;
  month: Day;
  assigned: DecimalText;
  available: DecimalText;
}

export function readPlan(job: Job, { headings, rows, cell }: NamedTable): PlanLine[] {
  const categoryOf = categoryReader(headings);
  const amountIn = (text: string): DecimalText => {
    const written = readWritten(text);
    return written ? valueOf(written, job.used['decimal-mark'] ?? '.') : '0';
  };
  return rows.flatMap((row) => {
    const text = cell(row, 'month');
    const month = readDay(/^\d{4}/.test(text) ? `${text}-01` : `1 ${text}`, 'dmy');
    if (!month) {
      skip(job, row.line, 'noDate', row.cells);
      return [];
    }
    return {
      ...categoryOf(row.cells),
      line: row.line,
      month,
      assigned: amountIn(cell(row, 'assigned', 'budgeted')),
      available: amountIn(cell(row, 'available', 'category balance')),
    };
  });
}

const isFunded = ({ assigned }: PlanLine): boolean => Number(assigned) > 0;

/** A limit cannot be nothing, so a budget reaches back only as far as its months all have one. */
function budgetOf(category: string, lines: PlanLine[], last: PlanLine): ReadBudget {
  const byMonth = new Map(lines.map((line) => [line.month, line]));
  const before = ({ month }: PlanLine): PlanLine | undefined => byMonth.get(addMonths(month, -1));
  const limits: ReadBudget['limits'] = [];
  for (let one: PlanLine | undefined = last; one && isFunded(one); one = before(one)) {
    limits.unshift({ month: one.month, amount: one.assigned });
  }
  // YNAB carries what is left into the next month, and never an overspend.
  const left = before(last)?.available ?? '0';
  return { line: last.line, category, limits, carried: Number(left) > 0 ? left : '0' };
}

/** A budget for each category that was given money in the plan's last month, or the one before. */
export function budgetsOf(
  job: Job,
  plan: PlanLine[],
  nameOf: (category: YnabCategory) => string,
): ReadBudget[] {
  const begun = plan.filter((line) => line.month <= job.today && isUsersOwn(line));
  const latest = (lines: PlanLine[]): PlanLine | undefined =>
    lines
      .filter(isFunded)
      .reduce<PlanLine | undefined>((a, b) => (a && a.month > b.month ? a : b), undefined);
  const recent = addMonths(latest(begun)?.month ?? job.today, -1);
  const byCategory = new Map<string, PlanLine[]>();
  begun.forEach((line) => addToGroup(byCategory, nameOf(line), line));
  return [...byCategory].flatMap(([category, lines]) => {
    const last = latest(lines);
    if (last && last.month < recent) {
      skip(job, last.line, 'oldBudget', [category]);
      return [];
    }
    return last ? budgetOf(category, lines, last) : [];
  });
}
