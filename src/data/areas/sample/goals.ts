import { addMonths } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';

import { samplePricer } from './ledger';
import { sampleAccountId, type Wording } from './ledger-plan';
import type { LifePart } from './life';

const TRIP: Wording = { en: 'Trip to Japan', es: 'Viaje a Japón' };
const FUND: Wording = { en: 'Emergency fund', es: 'Fondo de emergencia' };
const MAX_MONTHS = 12;

/** A goal that is paid into each month, and one that follows what is left in the savings account. */
export const sampleGoals: LifePart = async (change, size) => {
  const accountId = sampleAccountId('savings');
  if (!(await change.find('accounts', accountId))) {
    return;
  }
  const price = await samplePricer(change);
  const { language, baseCurrency: currency } = change.settings;
  const trip = change.insert(
    'goals',
    {
      name: TRIP[language],
      target: price(320_000),
      currency,
      deadline: addMonths(change.today, 8, 31),
      accountId,
      icon: 'plane',
      color: 'blue',
    },
    'sample.goal.plane',
  );
  change.insert(
    'goals',
    {
      name: FUND[language],
      target: price(1_500_000),
      currency,
      accountId,
      follows: true,
      icon: 'shield',
      color: 'green',
    },
    'sample.goal.shield',
  );
  const months = Math.min(MAX_MONTHS, Math.floor(size.days / 31));
  for (let ago = months; ago >= 0; ago--) {
    const amount = price(ago === months ? 90_000 : 15_000);
    change.insert('goal_contributions', {
      goalId: trip.id,
      amount,
      accountId,
      accountAmount: minor(-amount),
      day: addMonths(change.today, -ago),
    });
  }
};
