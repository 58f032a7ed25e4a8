import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import type { Day } from '@/domain/calendar/days';
import type { Currency } from '@/domain/money/currency';
import { RATE_BASE } from '@/domain/money/rates/rates';
import { refuseField } from '@/domain/refusal';
import { currencyRule, dayRule, validate } from '@/domain/validation';

export interface ManualRate {
  currency: Currency;
  /** Units of `currency` for one unit of `per`. */
  rate: number;
  /** The US dollar unless given. */
  per?: Currency;
  /** Today unless given. */
  day?: Day;
  /** It holds until the user changes it, whatever newer rates arrive. */
  pinned?: boolean;
}

const subjectSchema = v.object({ currency: currencyRule, per: currencyRule, day: dayRule });

/** The rate belongs to this pair, in both directions, from its day until a newer one. */
export async function setManualRate(change: Change, manual: ManualRate): Promise<void> {
  const { currency, per, day } = validate(subjectSchema, {
    per: RATE_BASE,
    day: change.today,
    ...manual,
  });
  if (currency === per) {
    refuseField('currency', { code: 'invalid' });
  }
  if (!(manual.rate > 0)) {
    refuseField('rate', { code: 'notPositive' });
  }
  const { rate, pinned = false } = manual;
  const id = [...[currency, per].sort(), day].join('.');
  await change.put('manual_rates', id, { currency, per, day, rate: String(rate), pinned });
}

/** Another pair or day is another rate, which takes this one's place. */
export async function editManualRate(
  change: Change,
  id: string,
  edits: Partial<ManualRate>,
): Promise<void> {
  if (Object.keys(edits).length === 0) {
    return;
  }
  const { currency, per, day, rate, pinned } = await change.remove('manual_rates', id);
  const held = { currency, per: per ?? RATE_BASE, day, rate: Number(rate), pinned };
  await setManualRate(change, { ...held, ...edits });
}

export async function deleteManualRate(change: Change, id: string): Promise<void> {
  await change.remove('manual_rates', id);
}
