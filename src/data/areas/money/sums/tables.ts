import type { Derived } from '@/data/engine/schema/table';

/** How one kind of transaction, called `$` in the SQL, counts toward a table of sums. */
interface Posting {
  when: string;
  /** The leading columns of the sum's key. The period follows them. */
  key: string;
  amount: string;
  /** A table with a row for each part of the transaction. */
  parts?: string;
}

// A sum is kept for each day (`2027-01-06`) and for each calendar month (`m2027-01`).
const PERIODS = ['$.day', "'m' || substr($.day, 1, 7)"];

function statementsOf(
  name: string,
  { key, amount, parts }: Posting,
  sign: string,
  scope?: string,
): string {
  const tables = [scope && 'transactions $', parts].filter(Boolean).join(', ');
  const rows = `${tables && `from ${tables}`} where ${scope ?? 1}`;
  const sums = PERIODS.map(
    (period) => `insert into ${name} select ${key}, ${period}, ${sign}(${amount}) ${rows}
      on conflict do update set amount = amount + excluded.amount;`,
  );
  return `${sums.join('')} insert into ${name}__keys select ${key} ${rows} on conflict do nothing;`;
}

/** Each posting has triggers of its own, so that a plain expense skips those of splits and transfers. */
function sumsTable(
  name: string,
  keyColumns: string,
  watched: string,
  postings: Posting[],
): Derived {
  const update = `update of deleted_at, day, ${watched}`;
  const events = [
    ['insert', 'new', '+'],
    [update, 'old', '-'],
    [update, 'new', '+'],
    ['delete', 'old', '-'],
  ] as const;
  const upkeep = postings.flatMap((posting, postingIndex) => {
    const applies = `$.deleted_at is null and ${posting.when}`;
    const triggers = events.map(([event, row, sign], eventIndex) =>
      `create trigger ${name}__${postingIndex}_${eventIndex} after ${event} on transactions
        when ${applies} begin ${statementsOf(name, posting, sign)} end;`.replace(/\$/g, row),
    );
    return [statementsOf(name, posting, '+', applies).replace(/\$/g, 't'), ...triggers];
  });
  return {
    name,
    sql: `create table ${name} (${keyColumns}, period text, amount integer,
        primary key (${keyColumns}, period)) without rowid;
      create table ${name}__keys (${keyColumns}, primary key (${keyColumns})) without rowid;
      ${upkeep.join('')}`,
  };
}

/** What transactions moved in and out of each account, in the account's currency. */
export const ACCOUNT_SUMS = sumsTable(
  'account_sums',
  'account_id',
  'account_id, account_amount, to_account_id, to_amount',
  [
    { when: 'true', key: '$.account_id', amount: '$.account_amount' },
    {
      when: '$.to_account_id is not null and $.to_amount is not null',
      key: '$.to_account_id',
      amount: '$.to_amount',
    },
  ],
);

const HAS_CATEGORY = "$.type != 'transfer' and $.type != 'adjustment'";
/** A shared transaction adds nothing, since the user's part of it takes a division. */
const SIGN = "iif($.shares is not null, 0, iif($.type = 'refund', -1, 1))";

/** Spending less refunds, and income, by the transactions' own currency. No category is ''. */
export const CATEGORY_SUMS = sumsTable(
  'category_sums',
  'currency, is_income, category_id',
  'type, amount, currency, category_id, splits, shares',
  [
    {
      when: `${HAS_CATEGORY} and $.splits is null`,
      key: "$.currency, $.type = 'income', coalesce($.category_id, '')",
      amount: `$.amount * ${SIGN}`,
    },
    {
      when: `${HAS_CATEGORY} and $.splits is not null`,
      key: "$.currency, $.type = 'income', value ->> 'categoryId'",
      amount: `(value ->> 'amount') * ${SIGN}`,
      parts: 'json_each($.splits)',
    },
  ],
);
