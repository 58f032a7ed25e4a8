import { loadRates } from '@/data/areas/rates/load';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';
import { type Currency, isCurrency } from '@/domain/money/currency';
import type { Rates } from '@/domain/money/rates/rates';

import type { Content } from '../content-columns';
import { type Account, type Category, listAccounts, listCategories } from '../lists';

/** What is needed to check any number of transactions without going back to the database. */
export interface Books {
  today: Day;
  accounts: Map<string, Account>;
  categories: Map<string, Category>;
  rates: Rates;
}

export async function openBooks(
  db: Reader,
  inputs: Partial<Pick<Content, 'currency' | 'accountId' | 'toAccountId'>>[],
): Promise<Books> {
  const [accountList, categories] = await Promise.all([listAccounts(db), listCategories(db)]);
  const accounts = byId(accountList);
  const currencies = new Set<Currency>();
  for (const { currency, accountId, toAccountId } of inputs) {
    const held = [accountId, toAccountId].map((id) => accounts.get(id ?? '')?.currency);
    for (const code of [currency, ...held]) {
      if (code && isCurrency(code)) {
        currencies.add(code);
      }
    }
  }
  const rates = await loadRates(db, currencies);
  return { today: db.today, accounts, categories: byId(categories), rates };
}
