import { addMonths } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';

import { samplePricer } from './ledger';
import { sampleAccountId } from './ledger-plan';
import type { LifePart } from './life';

/** Amounts are in US cents, and are scaled to the base currency. */
const GOALS = [
  {
    en: 'Trip to Japan',
    es: 'Viaje a Japón',
    icon: 'plane',
    color: 'blue',
    target: 320_000,
    first: 90_000,
    monthly: 15_000,
    monthsLeft: 8,
  },
  {
    en: 'Emergency fund',
    es: 'Fondo de emergencia',
    icon: 'shield',
    color: 'green',
    target: 600_000,
    first: 280_000,
    monthly: 10_000,
    monthsLeft: null,
  },
] as const;
const MAX_MONTHS = 12;

export const sampleGoals: LifePart = async (change, size) => {
  const accountId = sampleAccountId('savings');
  if (!(await change.find('accounts', accountId))) {
    return;
  }
  const price = await samplePricer(change);
  const { language, baseCurrency } = change.settings;
  const months = Math.min(MAX_MONTHS, Math.floor(size.days / 31));
  for (const { icon, color, target, first, monthly, monthsLeft, ...names } of GOALS) {
    const goal = change.insert(
      'goals',
      {
        name: names[language],
        target: price(target),
        currency: baseCurrency,
        deadline: monthsLeft && addMonths(change.today, monthsLeft, 31),
        accountId,
        icon,
        color,
      },
      `sample.goal.${icon}`,
    );
    for (let ago = months; ago >= 0; ago--) {
      const amount = price(ago === months ? first : monthly);
      const day = addMonths(change.today, -ago);
      change.insert('goal_contributions', {
        goalId: goal.id,
        amount,
        accountId,
        accountAmount: minor(-amount),
        day,
      });
    }
  }
};
