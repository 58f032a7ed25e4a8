import type { Derived } from '../../database/table';

// Both tables hold a row per day (`2027-01-06`) and a row per calendar month (`m2027-01`).
const periodsOf = (row: string): string[] => [`${row}.day`, `'m' || substr(${row}.day, 1, 7)`];

/**
 * Statements that add (`+`) or take back (`-`) one transaction, named `row`. To fill the table,
 * `source` is the whole ledger under that name; in a trigger it is a single empty row.
 */
type Posting = (row: string, sign: '+' | '-', source: string) => string[];

function keptInStep(name: string, tables: string, columns: string, post: Posting): Derived {
  const add = post('new', '+', '(select 1)').join('');
  const takeBack = post('old', '-', '(select 1)').join('');
  return {
    name,
    sources: ['transactions'],
    sql: `${tables}
      ${post('t', '+', 'transactions t').join('')}
      create trigger ${name}__insert after insert on transactions begin ${add} end;
      create trigger ${name}__update after update of deleted_at, day, ${columns} on transactions
        begin ${takeBack} ${add} end;
      create trigger ${name}__delete after delete on transactions begin ${takeBack} end;`,
  };
}

const ADD_TO_SUM = 'on conflict do update set amount = amount + excluded.amount;';

/** What transactions moved in and out of each account, in the account's currency. */
export const ACCOUNT_SUMS = keptInStep(
  'account_sums',
  `create table account_sums (account_id text, period text, amount integer,
    primary key (account_id, period)) without rowid;`,
  'account_id, account_amount, to_account_id, to_amount',
  (row, sign, source) =>
    periodsOf(row).flatMap((period) =>
      [
        [`${row}.account_id`, `${row}.account_amount`],
        [`${row}.to_account_id`, `${row}.to_amount`],
      ].map(
        ([account, amount]) =>
          `insert into account_sums select ${account}, ${period}, ${sign}${amount} from ${source}
            where ${row}.deleted_at is null and ${account} is not null and ${amount} is not null
            ${ADD_TO_SUM}`,
      ),
    ),
);

/** Spending less refunds, and income, by the transactions' own currency. No category is ''. */
export const CATEGORY_SUMS = keptInStep(
  'category_sums',
  `create table category_sums (currency text, is_income integer, category_id text, period text,
    amount integer, primary key (currency, is_income, category_id, period)) without rowid;
  create table category_sums__keys (currency text, is_income integer, category_id text,
    primary key (currency, is_income, category_id)) without rowid;
  create trigger category_sums__key after insert on category_sums when new.period >= 'm' begin
    insert into category_sums__keys values (new.currency, new.is_income, new.category_id)
      on conflict do nothing;
  end;`,
  'type, amount, currency, category_id, splits',
  (row, sign, source) =>
    periodsOf(row).flatMap((period) =>
      [
        [`coalesce(${row}.category_id, '')`, `${row}.amount`, source, 'null'],
        [
          "value ->> 'categoryId'",
          "(value ->> 'amount')",
          `${source}, json_each(${row}.splits)`,
          'not null',
        ],
      ].map(
        ([category, amount, from, splits]) =>
          `insert into category_sums
            select ${row}.currency, ${row}.type = 'income', ${category}, ${period},
              ${sign}${amount} * iif(${row}.type = 'refund', -1, 1)
            from ${from} where ${row}.deleted_at is null and ${row}.splits is ${splits}
              and ${row}.type in ('expense', 'income', 'refund')
            ${ADD_TO_SUM}`,
      ),
    ),
);
