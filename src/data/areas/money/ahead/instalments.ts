import { type Minor, minor, ZERO } from '@/domain/money/amount';

import type { Plan } from '../instalment-plans';
import type { Books } from '../ledger/books';
import { contentOf } from '../ledger/content';
import type { Coming, EventSource } from './events';

function partsToCome(books: Books, plan: Plan): Coming[] {
  const { accountId } = plan;
  const currency = books.accounts.get(accountId)?.currency ?? plan.currency;
  const content = { ...contentOf(books, plan), currency, accountAmount: null };
  const move = (amount: Minor) => [{ accountId, amount }];
  return plan.parts
    .filter(({ day }) => day > books.today)
    .map(({ day, amount, number }, at) => ({
      id: `${plan.id}.${at}`,
      source: 'instalment',
      part: { planId: plan.id, number },
      dueDay: day,
      content: { ...content, amount },
      moves: move(ZERO),
      billed: move(minor(0 - amount)),
      waits: false,
      isExpected: false,
    }));
}

/** A card owes them already, so they change only what it bills. */
export const laterInstalments: EventSource = async (_db, { books, plans }, through) =>
  plans.flatMap((plan) => partsToCome(books, plan)).filter(({ dueDay }) => dueDay <= through);
