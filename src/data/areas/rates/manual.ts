import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import type { Day } from '@/domain/calendar/days';
import type { Currency } from '@/domain/money/currency';
import { RATE_BASE } from '@/domain/money/rates/rates';
import { refuseField } from '@/domain/refusal';
import { currencyRule, dayRule, validate } from '@/domain/validation';

import { loadRates } from './load';

export interface ManualRate {
  currency: Currency;
  /** Units of `currency` for one unit of `per`. */
  rate: number;
  /** The US dollar unless given. */
  per?: Currency;
  /** Today unless given. */
  day?: Day;
}

const RATE_DIGITS = 14;
const subjectSchema = v.object({ currency: currencyRule, per: currencyRule, day: dayRule });

/** The rate holds from its day until a newer one, from any source. */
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
  // Every rate is stored against the dollar, so pricing the dollar sets the other currency's rate.
  let stored = { currency: per, rate: 1 / manual.rate };
  if (currency !== RATE_BASE) {
    const rates = await loadRates(change, [currency, per]);
    const perRate = rates.on(per, day) ?? refuseField('rate', { code: 'noRate' });
    stored = { currency, rate: manual.rate * perRate.rate };
  }
  const rate = String(Number(stored.rate.toPrecision(RATE_DIGITS)));
  await change.put('manual_rates', `${stored.currency}.${day}`, { ...stored, day, rate });
}

export async function deleteManualRate(change: Change, id: string): Promise<void> {
  await change.remove('manual_rates', id);
}
