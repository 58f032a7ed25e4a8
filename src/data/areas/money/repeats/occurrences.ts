import { IN_LIST } from '@/data/engine/database/lists';
import type { Row } from '@/data/engine/schema/rows';
import { wasUndone } from '@/data/engine/schema/table';
import type { Reader, Selection } from '@/data/engine/store/reader';
import { type Day, isDay, laterOf } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';
import type { Money } from '@/domain/money/amount';
import {
  occurrenceIdOf,
  openFrom,
  scheduledDays,
  splitOccurrenceId,
} from '@/domain/money/repeats/occurrences';
import { compareText } from '@/domain/text';

export type Rule = Row<'repeats'>;
type Exception = Row<'repeat_exceptions'>;
type Posting = Pick<Row<'transactions'>, 'id' | 'deletedAt' | 'amount' | 'currency'>;

export interface Occurrence extends Money {
  id: string;
  rule: Rule;
  scheduledOn: Day;
  /** The scheduled day, unless this one was moved. */
  dueDay: Day;
  plannedDay: Day | null;
  confirmedOn: Day | null;
  state: 'open' | 'posted' | 'skipped' | 'deleted';
}

const IN_USE = '(select id from accounts where deleted_at is null and not archived)';
/** A rule pauses while an account of its is archived or gone. */
const RUNNING = `account_id in ${IN_USE} and (to_account_id is null or to_account_id in ${IN_USE})`;

export function runningRules(db: Reader, { where = '1', args }: Selection = {}): Promise<Rule[]> {
  return db.rows('repeats', { where: `${RUNNING} and ${where}`, args, orderBy: 'created_at, id' });
}

function stateOf(rule: Rule, exception?: Exception, posting?: Posting): Occurrence['state'] {
  if (posting?.deletedAt === null) {
    return 'posted';
  }
  if (exception?.skipped) {
    return 'skipped';
  }
  // Deleting what posted itself is final. Deleting a confirmed bill only takes the tick back.
  return posting && !wasUndone(posting) && rule.postsItself ? 'deleted' : 'open';
}

export function occurrenceFrom(
  rule: Rule,
  scheduledOn: Day,
  exception?: Exception,
  posting?: Posting,
): Occurrence {
  const changed = exception?.currency === rule.currency ? exception.amount : null;
  const posted = posting?.deletedAt === null ? posting : null;
  return {
    id: occurrenceIdOf(rule.id, scheduledOn),
    rule,
    scheduledOn,
    amount: posted?.amount ?? changed ?? rule.amount,
    currency: posted?.currency ?? rule.currency,
    dueDay: exception?.dueDay ?? scheduledOn,
    plannedDay: exception?.plannedDay ?? null,
    confirmedOn: posted ? (exception?.confirmedOn ?? scheduledOn) : null,
    state: stateOf(rule, exception, posting),
  };
}

/**
 * The rules' occurrences in every state, by due day: those scheduled up to `through`, and later
 * ones that the user has touched. Long-settled ones are left out.
 */
export async function occurrencesOf(
  db: Reader,
  rules: Rule[],
  through: Day,
): Promise<Occurrence[]> {
  if (rules.length === 0) {
    return [];
  }
  const exceptions = await db.rows('repeat_exceptions', {
    where: `rowid in (select e.rowid from json_each(?) cross join repeat_exceptions e
      on e.repeat_id = value ->> 0 and e.scheduled_on >= value ->> 1)`,
    args: [JSON.stringify(rules.map((rule) => [rule.id, openFrom(rule)]))],
  });
  const exceptionsById = byId(exceptions);
  const slots = rules.flatMap((rule) => {
    const last = exceptions
      .filter(({ repeatId }) => repeatId === rule.id)
      .reduce((day, { scheduledOn }) => laterOf(scheduledOn, day), through);
    return scheduledDays(rule, last)
      .map((day) => ({ rule, day, id: occurrenceIdOf(rule.id, day) }))
      .filter(({ day, id }) => day <= through || exceptionsById.has(id));
  });
  const postings = await db.many<Posting>(
    ['id', 'deletedAt', 'amount', 'currency'],
    `select * from transactions where id ${IN_LIST}`,
    [JSON.stringify(slots.map(({ id }) => id))],
  );
  const postingsById = byId(postings);
  return slots
    .map(({ rule, day, id }) =>
      occurrenceFrom(rule, day, exceptionsById.get(id), postingsById.get(id)),
    )
    .sort((first, second) => compareText(first.dueDay, second.dueDay));
}

/** What is neither posted nor skipped and falls due up to `through`, overdue ones included. */
export async function openOccurrences(
  db: Reader,
  through: Day,
  selection?: Selection,
): Promise<Occurrence[]> {
  const all = await occurrencesOf(db, await runningRules(db, selection), through);
  return all.filter(({ state, dueDay }) => state === 'open' && dueDay <= through);
}

export async function findOccurrence(db: Reader, id: string): Promise<Occurrence | null> {
  const { repeatId, scheduledOn } = splitOccurrenceId(id);
  const rule = isDay(scheduledOn) ? await db.find('repeats', repeatId) : null;
  const all = rule ? await occurrencesOf(db, [rule], scheduledOn) : [];
  return all.find((occurrence) => occurrence.id === id) ?? null;
}
