import type { Reader } from '@/data/engine/store/reader';
import { addMonths } from '@/domain/calendar/days';
import {
  accountGauge,
  courseOf,
  isSure,
  type Level,
  lowestOf,
} from '@/domain/money/ahead/forecast';
import type { Currency } from '@/domain/money/currency';

import { factsAhead, MAX_MONTHS_AHEAD, spendingGauge, totalGauge } from './facts';

/** In place of an account's id: the money behind safe to spend, and every account in use. */
export const SPENDING = 'spending';
export const ALL_ACCOUNTS = 'all';

/** 0 is as far as safe to spend looks. */
export const FORECAST_MONTHS = [0, 3, 6, MAX_MONTHS_AHEAD] as const;

export interface Forecast {
  /** `SPENDING`, `ALL_ACCOUNTS` or an account's id. */
  scope: string;
  currency: Currency;
  levels: Level[];
  lowest: Level;
  /** The same with expected payments, if there are any. */
  hoped: Level[] | null;
}

/** An account that is no longer in use gives the forecast for `SPENDING`. */
export async function forecast(db: Reader, asked: string, months: number): Promise<Forecast> {
  const through = addMonths(db.today, months);
  const facts = await factsAhead(db, through);
  const range = { from: db.today, to: months === 0 ? facts.horizon : through };
  const account = facts.accounts.find(({ id }) => id === asked);
  const scope = account || asked === ALL_ACCOUNTS ? asked : SPENDING;
  const gauge = account
    ? accountGauge(account)
    : (scope === SPENDING ? spendingGauge : totalGauge)(db, facts);
  const { levels } = courseOf(gauge, facts.events.filter(isSure), range);
  const hoped = facts.events.every(isSure) ? null : courseOf(gauge, facts.events, range);
  return {
    scope,
    currency: account?.currency ?? db.settings.baseCurrency,
    levels,
    lowest: lowestOf(levels),
    hoped: hoped?.steps.some(({ event }) => event.isExpected) ? hoped.levels : null,
  };
}
