import { lastStatedDays } from '@/data/areas/money/stated/queries';
import { isSpendingLogged } from '@/data/areas/review/money';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type DayRange } from '@/domain/calendar/days';
import { type Absence, AWAY_DAYS, gapOf, latestAbsence } from '@/domain/catch-up/absence';

import { loggedDays } from './activity';

/** For how long after the return Home mentions an absence, and for how long it can be settled. */
const OFFER_DAYS = 7;
const REMEMBERED_DAYS = 30;

async function absenceWithin(db: Reader, days: number): Promise<Absence | null> {
  return latestAbsence(await loggedDays(db, addDays(db.today, 1 - days)), db.today);
}

export function recentAbsence(db: Reader): Promise<Absence | null> {
  return absenceWithin(db, REMEMBERED_DAYS);
}

/** The absence that has just ended, unless the user has caught up or declined to. */
export async function unansweredAbsence(db: Reader): Promise<Absence | null> {
  const absence = await absenceWithin(db, OFFER_DAYS);
  if (!absence) {
    return null;
  }
  // Someone who skipped and then stayed away another week is asked again.
  const answers = await db.rows('catch_ups', {
    where: 'day > ? and day <= ?',
    args: [addDays(absence.backOn, -AWAY_DAYS), db.today],
  });
  return answers.length === 0 ? absence : null;
}

/** The days of that absence, until their spending is typed, imported or held by a stated balance. */
export async function unloggedGap(db: Reader): Promise<DayRange | null> {
  const absence = await absenceWithin(db, OFFER_DAYS);
  if (!absence) {
    return null;
  }
  const gap = gapOf(absence);
  const isStated = [...(await lastStatedDays(db)).values()].some((day) => day >= gap.to);
  return isStated || (await isSpendingLogged(db, gap)) ? null : gap;
}
