import type { Change } from '@/data/engine/store/change';
import type { Day } from '@/domain/calendar/days';
import { cardIdOf } from '@/domain/money/ahead/card-cycle';

import { noteStatement, setStatementPaid } from './cards/actions';
import { setBillTicked } from './matching/take-apart';
import { planOccurrence, setSkipped } from './repeats/occurrence-actions';

// A bill is a repeat's occurrence or a card's statement, and its id tells which.

export function setBillPaid(change: Change, id: string, isPaid: boolean): Promise<void> {
  return (cardIdOf(id) ? setStatementPaid : setBillTicked)(change, id, isPaid);
}

export function setBillSkipped(change: Change, id: string, skipped: boolean): Promise<void> {
  return cardIdOf(id) ? noteStatement(change, id, { skipped }) : setSkipped(change, id, skipped);
}

export function planBill(change: Change, id: string, plannedDay: Day | null): Promise<void> {
  return cardIdOf(id)
    ? noteStatement(change, id, { plannedDay })
    : planOccurrence(change, id, plannedDay);
}
