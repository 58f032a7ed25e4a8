import { bestReading } from './accounting';
import type { Clause } from './clause';
import { isNoReport } from './doubts';
import { readAvoided } from './readers/avoided';
import { readBalance } from './readers/balance';
import { readBodyWeight } from './readers/body-weight';
import { readGoal } from './readers/goal';
import { readNewHabit } from './readers/habit';
import { readLending } from './readers/lending';
import { readMoney } from './readers/money';
import type { Inherited, Reader, Understood } from './readers/reader';
import { readTask } from './readers/task';
import { readTaskDone } from './readers/task-done';
import { readTraining } from './readers/training';

/** These know a clause by its own words, and what it quotes is no report: "remind me I spent 20". */
const REQUESTS: Reader[] = [readNewHabit, readBalance, readTask, readLending, readBodyWeight];

/** What has happened. Where two explain a clause equally well, the earlier wins. */
const REPORTS: Reader[] = [readGoal, readMoney, readTaskDone, readAvoided, readTraining];

/** A denial may belong to these: "no sugar today", "finished cancel the gym". */
const DENIALS: Reader[] = [readTaskDone, readAvoided, readTraining];

/** What one clause says: every reader is asked, and the reading that explains most of it wins. */
export function readClause(clause: Clause, inherited: Inherited): Understood[] {
  // Bare figures say nothing, apart from the "+20" of income.
  const isBare =
    clause.content.length === 0 &&
    !clause.has('small') &&
    clause.line.word(0) !== '+' &&
    !clause.all('sharing')[0];
  if (isBare || clause.body.length === 0) {
    return [];
  }
  const ask = (readers: Reader[]): Understood[][] => readers.map((read) => read(clause, inherited));
  const request = bestReading(clause, ask(REQUESTS));
  if (request.length > 0) {
    return request;
  }
  const isOwnDenial = ({ marked }: Understood): boolean => !isNoReport(clause, marked);
  return bestReading(
    clause,
    isNoReport(clause) ? ask(DENIALS).map((reading) => reading.filter(isOwnDenial)) : ask(REPORTS),
  );
}
