import { loadRates } from '@/data/areas/rates/load';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import type { Money } from '@/domain/money/amount';

import { divideComing, listLoans } from '../loan-books';
import { openOccurrences } from '../repeats/occurrences';

interface ComingInterest extends Money {
  dueDay: Day;
  categoryId: string | null;
}

/** The interest within the loans' payments that fall due up to `through` and are not made yet. */
export async function comingInterest(db: Reader, through: Day): Promise<ComingInterest[]> {
  const loans = await listLoans(db);
  if (loans.length === 0) {
    return [];
  }
  const open = await openOccurrences(db, through, ({ toAccountId }) =>
    loans.some(({ id }) => id === toAccountId),
  );
  const rates = await loadRates(
    db,
    [...loans, ...open].map(({ currency }) => currency),
  );
  return loans.flatMap((loan) => {
    const { currency, categoryId } = loan;
    const payments = open.flatMap(({ id, dueDay: day, rule }) => {
      const amount = rule.toAmount ?? rates.convert(rule, currency, db.today)?.amount;
      return amount && rule.toAccountId === loan.id ? { id, day, amount } : [];
    });
    const divided = divideComing(loan, payments);
    return payments.flatMap(({ id, day: dueDay }) => {
      const amount = divided.get(id)?.interest;
      return amount ? { dueDay, amount, currency, categoryId } : [];
    });
  });
}
