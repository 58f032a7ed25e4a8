import type { Day } from './calendar/days';
import type { LimitName } from './plans/limits';
import type { Problem, Problems } from './problems';

/** Why an action wrote nothing. */
export type Refusal =
  | { kind: 'invalid'; problems: Problems }
  | { kind: 'limit'; limit: LimitName }
  | { kind: 'readOnly'; limit: LimitName }
  | { kind: 'cancelled' }
  | { kind: 'failed'; cause: unknown };

/** Thrown inside an action to roll it back. Callers receive the refusal as a value. */
export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(`Refused: ${refusal.kind}`);
    this.refusal = refusal;
  }
}

export function refuseField(field: string, problem: Problem): never {
  throw new Refused({ kind: 'invalid', problems: { [field]: problem } });
}

export function refuseFutureDay(day: Day, today: Day): void {
  if (day > today) {
    refuseField('day', { code: 'futureDate' });
  }
}

/** Null where the work is refused. */
export function unlessRefused<Value>(work: () => Value): Value | null {
  try {
    return work();
  } catch (error) {
    if (error instanceof Refused) {
      return null;
    }
    throw error;
  }
}

/** Long work calls this as it goes. An action that is stopped this way has written nothing. */
export function stopIfCancelled(signal: { aborted: boolean }): void {
  if (signal.aborted) {
    throw new Refused({ kind: 'cancelled' });
  }
}

export function wasCancelled(error: unknown): boolean {
  return error instanceof Refused && error.refusal.kind === 'cancelled';
}
