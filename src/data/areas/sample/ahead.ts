import { setCardCycle } from '@/data/areas/money/cards/actions';
import { addTransactions } from '@/data/areas/money/ledger/transactions';
import { createRepeat } from '@/data/areas/money/repeats/rules';
import { addDays, addMonths } from '@/domain/calendar/days';
import { MONTHLY } from '@/domain/calendar/repeat';
import { seedCategoryId } from '@/domain/money/categories';

import { samplePricer } from './ledger';
import { sampleAccountId, type Wording } from './ledger-plan';
import type { LifePart } from './life';

const INSURANCE: Wording = { en: 'Car insurance', es: 'Seguro del auto' };
const INVOICE: Wording = { en: 'Translation job', es: 'Trabajo de traducción' };

const LAPTOP: Wording = { en: 'Laptop', es: 'Portátil' };
const MUSIC: Wording = { en: 'Music streaming', es: 'Música en línea' };

/**
 * A yearly bill to save for, a payment that is expected, the card's closing and due days, a purchase
 * in instalments, and a subscription that has risen and is yet to be set up.
 */
export const sampleAhead: LifePart = async (change) => {
  const accountId = sampleAccountId('checking');
  if (!(await change.find('accounts', accountId))) {
    return;
  }
  const price = await samplePricer(change);
  const { today, settings } = change;
  await setCardCycle(change, sampleAccountId('card'), { closesOn: 3, dueOn: 27 });
  const onCard = { type: 'expense', accountId: sampleAccountId('card'), source: 'import' } as const;
  await addTransactions(change, [
    {
      ...onCard,
      amount: price(72_000),
      categoryId: seedCategoryId('shopping'),
      note: LAPTOP[settings.language],
      day: addDays(today, -40),
      instalments: { count: 12 },
    },
    ...[999, 999, 1099].map((cents, at) => ({
      ...onCard,
      amount: price(cents),
      categoryId: seedCategoryId('fun'),
      note: MUSIC[settings.language],
      day: addMonths(addDays(today, -16), at - 2),
    })),
  ]);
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
