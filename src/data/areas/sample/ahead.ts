import { setCardCycle } from '@/data/areas/money/cards/actions';
import { createRepeat } from '@/data/areas/money/repeats/rules';
import { addDays, addMonths } from '@/domain/calendar/days';
import { MONTHLY } from '@/domain/calendar/repeat';
import { seedCategoryId } from '@/domain/money/categories';

import { samplePricer } from './ledger';
import { sampleAccountId, type Wording } from './ledger-plan';
import type { LifePart } from './life';

const INSURANCE: Wording = { en: 'Car insurance', es: 'Seguro del auto' };
const INVOICE: Wording = { en: 'Translation job', es: 'Trabajo de traducción' };

/** A yearly bill to save for, a payment that is expected, and the card's closing and due days. */
export const sampleAhead: LifePart = async (change) => {
  const accountId = sampleAccountId('checking');
  if (!(await change.find('accounts', accountId))) {
    return;
  }
  const price = await samplePricer(change);
  const { today, settings } = change;
  await setCardCycle(change, sampleAccountId('card'), { closesOn: 3, dueOn: 27 });
  await createRepeat(change, {
    type: 'expense',
    amount: price(43_000),
    accountId,
    categoryId: seedCategoryId('transport'),
    note: INSURANCE[settings.language],
    schedule: { unit: 'year', interval: 1 },
    nextOn: addMonths(today, 10, 2),
    postsItself: false,
  });
  await createRepeat(change, {
    type: 'income',
    amount: price(35_000),
    accountId,
    categoryId: seedCategoryId('other-income'),
    note: INVOICE[settings.language],
    schedule: { ...MONTHLY, times: 1 },
    nextOn: addDays(today, 12),
    postsItself: false,
  });
};
