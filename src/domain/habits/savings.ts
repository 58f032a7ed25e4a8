import { MAX_AMOUNT, minor, type Money } from '../money/amount';
import { breakWithin, type EpochDay, hasMeaning, type History, totalOn, unitOn } from './history';
import { PERIOD_DAYS } from './schedule';

export const COST_PERIODS = ['daily', 'weekly', 'monthly'] as const;

/** The price of one, and how many the user used to have in a period. */
export interface Cost extends Money {
  usual: number;
  per: (typeof COST_PERIODS)[number];
}

export interface DatedCost extends Cost {
  from: EpochDay;
}

/**
 * What the usual amount would have cost on these days, less what was had, and never below nothing.
 * `costs` are oldest first, and the first also covers earlier days in its unit. Skipped and paused
 * days save nothing.
 */
export function moneySaved(
  history: History,
  costs: DatedCost[],
  days: { from: EpochDay; to: EpochDay },
): Money | null {
  const [first, latest] = [costs[0], costs.at(-1)];
  if (!first || !latest) {
    return null;
  }
  let saved = 0;
  for (let day = days.from; day <= days.to; day += 1) {
    const { amount, usual, per, from } = costs.findLast((cost) => cost.from <= day) ?? first;
    const meaning = { unit: unitOn(history, Math.max(day, from)), isLimit: true };
    if (hasMeaning(history, day, meaning) && !breakWithin(history, day, day)) {
      saved += (usual / PERIOD_DAYS[per] - totalOn(history, day)) * amount;
    }
  }
  const amount = minor(Math.min(MAX_AMOUNT, Math.max(0, Math.round(saved))));
  return { amount, currency: latest.currency };
}
