import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { addDays } from '@/domain/calendar/days';
import { occurrencesWithin } from '@/domain/calendar/repeat';
import { fingerprint } from '@/domain/importing/words';
import { instalmentsAfter } from '@/domain/money/matching/instalments';
import { shareWord, tellingWords } from '@/domain/money/matching/wording';
import {
  findRepeats,
  type FoundRepeat,
  HISTORY_DAYS,
  MOST_PAYMENTS,
  type PastPayment,
} from '@/domain/money/repeats/finding';
import { rescaled } from '@/domain/money/transactions';
import { refuseField } from '@/domain/refusal';

import type { Content } from '../content-columns';
import { openBooks } from '../ledger/books';
import { contentOf } from '../ledger/content';
import { answeredAmong } from '../offers';
import { listPayees } from '../payees/directory';
import { createRepeat } from '../repeats/rules';
import { listRules, type Rule } from '../repeats/terms';

/** A repeat that the history shows and the user has not set up. */
export interface RepeatOffer extends Omit<FoundRepeat, 'key' | 'last'> {
  /** The id that the repeat would have, so that two devices make it once. */
  id: string;
  content: Content;
}

const RECENT = 'deleted_at is null and day between ? and ?';
/** Leaving the shops out here, by the index alone, spares reading most of a busy ledger. */
const HISTORY = `with shops as materialized (select note from transactions indexed by transactions_by_day
    where ${RECENT} and note is not null group by note having count(*) > ${MOST_PAYMENTS})
  select t.id, day, type, amount, currency, account_id, category_id,
    coalesce(payee.name, note) as name
  from transactions t indexed by transactions_by_day left join payees payee on payee.id = payee_id
  where t.${RECENT} and type in ('expense', 'income') and (note is null or note not in shops)
    and repeat_id is null and instalments is null and account_amount != 0
  order by day, t.created_at`;
const KEYS = [
  'id',
  'day',
  'type',
  'amount',
  'currency',
  'accountId',
  'categoryId',
  'name',
] as const;
/** A repeat that falls this near to one that was found may be the same. */
const NEAR_DAYS = 5;

async function shownByHistory(db: Reader): Promise<FoundRepeat[]> {
  const days = [addDays(db.today, -HISTORY_DAYS), db.today];
  return findRepeats(await db.many<PastPayment>(KEYS, HISTORY, [...days, ...days]), db.today);
}

/** Whether the user has a repeat for it already, perhaps under other words or at an older price. */
function isSetUp(found: FoundRepeat, rule: Rule, ruleWords: string[]): boolean {
  const { last, payments, nextOn, isAlone, varies } = found;
  if (rule.type !== last.type || rule.currency !== last.currency) {
    return false;
  }
  const isNamed = shareWord(tellingWords(last.name), ruleWords);
  const isPriced = payments.some(
    ({ amount }) => Math.abs(amount - rule.amount) <= amount * (varies ? 0.1 : 0.02),
  );
  const around = { from: addDays(nextOn, -NEAR_DAYS), to: addDays(nextOn, NEAR_DAYS) };
  const isAlike = (): boolean =>
    [null, rule.categoryId].includes(last.categoryId) &&
    occurrencesWithin(rule.startsOn, rule.schedule, around).length > 0;
  return isNamed ? isAlone || isPriced : isPriced && isAlike();
}

/** The soonest first. */
export async function repeatOffers(db: Reader): Promise<RepeatOffer[]> {
  const all = await db.keep(db.today, shownByHistory);
  if (all.length === 0) {
    return [];
  }
  const idOf = ({ key }: FoundRepeat): string => `found-${fingerprint(key)}`;
  const [rules, payees, answered, rows] = await Promise.all([
    listRules(db),
    listPayees(db),
    answeredAmong(db, all.map(idOf), ['repeats']),
    db.findAllEvenDeleted(
      'transactions',
      all.map(({ last }) => last.id),
    ),
  ]);
  const books = await openBooks(db, [...rows.values()]);
  const names = new Map<string | null, string>(payees.map(({ id, name }) => [id, name]));
  const words = rules.map(({ note, payeeId }) =>
    tellingWords(`${note ?? ''} ${names.get(payeeId) ?? ''}`),
  );
  return all
    .filter((found) => !answered.has(idOf(found)))
    .filter((found) => !rules.some((rule, at) => isSetUp(found, rule, words[at] ?? [])))
    .flatMap((found) => {
      const row = rows.get(found.last.id) as Row<'transactions'>;
      const { amount } = found;
      const content = {
        ...contentOf(books, row),
        amount,
        accountAmount: null,
        splits: row.splits && rescaled(row.splits, amount),
        // A bank's description holds that month's references.
        note: (row.source === 'import' && names.get(row.payeeId)) || row.note,
      };
      const times = instalmentsAfter(row.note) ?? undefined;
      const schedule = times ? { ...found.schedule, times } : found.schedule;
      return times === 0 || books.accounts.get(row.accountId)?.archived
        ? []
        : { ...found, id: idOf(found), content, schedule };
    })
    .sort((first, second) => first.nextOn.localeCompare(second.nextOn));
}

/** One whose amount varies waits to be confirmed each time. */
export async function acceptRepeatOffer(change: Change, id: string): Promise<void> {
  const offer = (await repeatOffers(change)).find((one) => one.id === id);
  const { content, schedule, nextOn, varies } =
    offer ?? refuseField('form', { code: 'missingRecord' });
  await createRepeat(change, { ...content, schedule, nextOn, postsItself: !varies }, id);
}
