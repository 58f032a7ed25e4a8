import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day } from '@/domain/calendar/days';
import { addToGroup } from '@/domain/collections';
import type { Minor, Money } from '@/domain/money/amount';
import { termsOn } from '@/domain/money/repeats/occurrences';

import { answeredAmong } from '../offers';
import type { Rule } from '../repeats/terms';

/** A repeat was last charged more than it says. */
export interface PriceRise {
  /** The offer's, to give the repeat its new price. */
  id: string;
  rule: Rule;
  amount: Minor;
}

type Charged = Money & { repeatId: string; day: Day };

const DAYS_LOOKED_AT = 400;
/** Less is rounding, or a rate. */
const LEAST_RISE = 1.01;

/** What a repeat posted by itself says nothing of its real price. */
const CHARGED = `select repeat_id, day, amount, currency
  from transactions indexed by transactions_by_repeat
  where deleted_at is null and repeat_id is not null and day between ? and ?
    and type = 'expense' and not follows_repeat`;

function riseOf(rule: Rule, charges: Charged[]): PriceRise | undefined {
  const [last, ...earlier] = charges.slice(-3).reverse();
  if (last?.currency !== rule.currency || last.amount <= rule.amount * LEAST_RISE) {
    return undefined;
  }
  // A bill that differs every time has no price, and a price set since then has answered this.
  const isSteady = earlier.every(
    ({ amount, day }) => amount === last.amount || amount === termsOn(rule, day).amount,
  );
  const hasPrice = isSteady && (rule.postsItself || earlier.length > 0);
  return hasPrice && termsOn(rule, last.day).amount === rule.amount
    ? { id: `rise.${rule.id}.${last.amount}`, rule, amount: last.amount }
    : undefined;
}

export async function priceRises(db: Reader, rules: Rule[]): Promise<PriceRise[]> {
  const days = [addDays(db.today, -DAYS_LOOKED_AT), db.today];
  const keys = ['repeatId', 'day', 'amount', 'currency'] as const;
  const charged =
    rules.length > 0
      ? await db.many<Charged>(keys, `${CHARGED} order by repeat_id, day`, days)
      : [];
  const byRule = new Map<string, Charged[]>();
  charged.forEach((row) => addToGroup(byRule, row.repeatId, row));
  const rises = rules.flatMap((rule) => riseOf(rule, byRule.get(rule.id) ?? []) ?? []);
  const declined = await answeredAmong(
    db,
    rises.map(({ id }) => id),
    [],
  );
  return rises.filter(({ id }) => !declined.has(id));
}
