import type { Clause } from '../clause';
import { CLAIM_CUES, claimsIn } from './claims';
import type { Understood } from './reader';

export function readTaskDone(clause: Clause): Understood[] {
  const claim = claimsIn(clause, clause.context.tasks, true).find(
    ({ whole, verb, done, extra, said }) => {
      if (whole || said > 1) {
        return (verb ? done : clause.has('did')) && extra <= (whole ? 2 : 1);
      }
      return clause.has('did') && !verb && extra <= Number(clause.has('chore'));
    },
  );
  if (!claim) {
    return [];
  }
  // A task is always finished today, so any other day is left out.
  const today = clause.all('date').filter(({ when }) => when.past === clause.context.today);
  return [
    {
      entry: { kind: 'task-done', taskId: claim.record.id },
      marked: [...claim.marked, ...today],
      cues: [...CLAIM_CUES, 'newTask'],
      complete: true,
    },
  ];
}
