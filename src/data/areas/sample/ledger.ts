import { addTransactions, type NewTransaction } from '@/data/areas/money/ledger/transactions';
import { loadRates } from '@/data/areas/rates/load';
import { seedAccountId } from '@/data/areas/settings/actions';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, dayParts, daysOf } from '@/domain/calendar/days';
import { type Minor, minor } from '@/domain/money/amount';
import { seedCategoryId } from '@/domain/money/categories';
import type { Currency } from '@/domain/money/currency';
import type { Language } from '@/domain/settings';

import { labelPurchases } from './filing';
import {
  BILLS,
  NOTES,
  type Purchase,
  PURCHASES,
  PURCHASES_ABROAD,
  SAMPLE_ACCOUNTS,
  type SampleAccount,
  sampleAccountId,
  type Wording,
} from './ledger-plan';
import type { LifeSize } from './life';
import type { Random } from './random';

const PAYDAY = 25;
const BASE_SALARY = 150_000;
const SALARY_PER_DAILY_ENTRY = 50_000;
const CHUNK = 5000;
const CHECKING = sampleAccountId('checking');

export type Pricer = (cents: number, currency?: Currency) => Minor;

/** Turns US cents into a like amount of the base currency, or of another. */
export async function samplePricer(db: Reader): Promise<Pricer> {
  const base = db.settings.baseCurrency;
  const rates = await loadRates(db, ['USD', 'EUR', base]);
  return (cents, currency = base) => {
    const perDollar =
      rates.convert({ amount: minor(100), currency: 'USD' }, currency, db.today)?.amount ?? 100;
    // The nearest of 1, 2, 5, 10 and so on keeps round sums round.
    const factor = Number((10 ** (Math.round(Math.log10(perDollar) * 3) / 3)).toPrecision(1));
    return minor(Math.round((cents * factor) / 100));
  };
}

/** Writes one person's entries, and remembers what the card and the wallets need paying back. */
class Spender {
  readonly entries: NewTransaction[] = [];
  private readonly toCover = new Map<string, number>();
  private loanLeft: number = -SAMPLE_ACCOUNTS.loan.opening;

  constructor(
    private readonly random: Random,
    private readonly price: Pricer,
    private readonly place: { language: Language; cashId: string; abroad: Currency },
  ) {}

  purchase(day: Day): void {
    const { random, price, place } = this;
    const isAbroad = random.chance(3);
    const item = random.pick(isAbroad ? PURCHASES_ABROAD : PURCHASES);
    const wallet = isAbroad ? sampleAccountId('travel') : random.pick([place.cashId, CHECKING]);
    const accountId = random.chance(45) ? sampleAccountId('card') : wallet;
    const entry = this.spend(day, item, accountId, isAbroad ? place.abroad : undefined);
    if (item.category === 'shopping' && item.min > 1000 && random.chance(15)) {
      Object.assign(entry, {
        type: 'refund',
        accountId: CHECKING,
        note: NOTES.returned[place.language],
      });
    } else if (item.category === 'groceries' && item.min > 1000 && random.chance(20)) {
      const extra = price(item.min / 2);
      entry.note = NOTES.superstore[place.language];
      entry.splits = [
        { categoryId: seedCategoryId('groceries'), amount: minor(entry.amount - extra) },
        { categoryId: seedCategoryId('shopping'), amount: extra },
      ];
    }
  }

  monthly(day: Day, salary: number): void {
    const { dayOfMonth } = dayParts(day);
    for (const bill of BILLS.filter((candidate) => candidate.dayOfMonth === dayOfMonth)) {
      this.spend(day, bill, CHECKING);
    }
    if (dayOfMonth !== PAYDAY) {
      return;
    }
    const categoryId = seedCategoryId('salary');
    this.add(
      { type: 'income', amount: this.price(salary), accountId: CHECKING, categoryId, day },
      NOTES.salary,
    );
    this.transfer(day, sampleAccountId('savings'), 30_000, NOTES.toSavings);
    const instalment = Math.min(this.loanLeft, 16_000);
    this.loanLeft -= instalment;
    this.transfer(day, sampleAccountId('loan'), instalment, NOTES.payLoan);
    for (const [id, note] of [
      [sampleAccountId('card'), NOTES.payCard],
      [sampleAccountId('travel'), NOTES.topUp],
      [this.place.cashId, NOTES.cash],
    ] as const) {
      this.transfer(day, id, Math.round((this.toCover.get(id) ?? 0) / 1000) * 1000, note);
    }
    this.toCover.clear();
  }

  private spend(day: Day, item: Purchase, accountId: string, currency?: Currency): NewTransaction {
    const cents = Math.round(this.random.integer(item.min, item.max) / 10) * 10;
    this.toCover.set(accountId, (this.toCover.get(accountId) ?? 0) + cents);
    const categoryId = seedCategoryId(item.category);
    const amount = this.price(cents, currency);
    return this.add({ type: 'expense', amount, currency, accountId, categoryId, day }, item);
  }

  private transfer(day: Day, toAccountId: string, cents: number, note: Wording): void {
    if (cents > 0) {
      this.add(
        { type: 'transfer', amount: this.price(cents), accountId: CHECKING, toAccountId, day },
        note,
      );
    }
  }

  private add(values: NewTransaction, note: Wording): NewTransaction {
    const entry = { ...values, note: note[this.place.language], source: 'import' as const };
    this.entries.push(entry);
    return entry;
  }
}

/** Six accounts in two currencies, pay on the 25th, monthly bills, and purchases up to the size. */
export async function sampleLedger(change: Change, size: LifeSize, random: Random): Promise<void> {
  const { language, baseCurrency } = change.settings;
  const abroad = baseCurrency === 'USD' ? 'EUR' : 'USD';
  const price = await samplePricer(change);
  const perDay = size.transactions / size.days;
  const cashId = seedAccountId(baseCurrency);
  await change.update('accounts', cashId, { openingBalance: price(Math.ceil(perDay) * 20_000) });
  for (const [index, [key, account]] of Object.entries(SAMPLE_ACCOUNTS).entries()) {
    const currency = key === 'travel' ? abroad : baseCurrency;
    await change.put('accounts', sampleAccountId(key as SampleAccount), {
      name: account[language],
      kind: account.kind,
      currency,
      openingBalance: price(account.opening, currency),
      position: index + 1,
    });
  }
  const salary = BASE_SALARY + Math.ceil(perDay) * SALARY_PER_DAILY_ENTRY;
  const spender = new Spender(random, price, { language, cashId, abroad });
  const days = daysOf({ from: addDays(change.today, 1 - size.days), to: change.today });
  for (const [index, day] of days.entries()) {
    spender.monthly(day, salary);
    while (spender.entries.length < Math.round((index + 1) * perDay)) {
      spender.purchase(day);
    }
  }
  const entries = spender.entries.slice(Math.max(0, spender.entries.length - size.transactions));
  await labelPurchases(change, entries);
  for (let start = 0; start < entries.length; start += CHUNK) {
    await addTransactions(change, entries.slice(start, start + CHUNK));
  }
}
