import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import type { Local, Reader } from '@/data/engine/store/reader';

/** Kept per device: a phone on a train hides them, and the computer at home need not. */
const HIDDEN: Local<boolean> = { key: 'amounts.hidden', rule: v.fallback(v.boolean(), false) };

export function amountsAreHidden(db: Reader): Promise<boolean> {
  return db.getLocal(HIDDEN);
}

export function hideAmounts(change: Change, areHidden: boolean): Promise<void> {
  return change.setLocal(HIDDEN, areHidden);
}
