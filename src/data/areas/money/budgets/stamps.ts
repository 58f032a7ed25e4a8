import type { Derived } from '@/data/engine/schema/table';

const stamp = (month: string): string =>
  `insert into ledger_stamps values (${month}, random() >> 24)
    on conflict do update set stamp = excluded.stamp;`;
const monthOf = (row: string): string => stamp(`substr(coalesce(${row}.day, ''), 1, 7)`);
const EVERY_MONTH = stamp("''");
const WATCHED =
  'deleted_at, day, type, amount, currency, account_id, account_amount, category_id, splits';

const TRIGGERS = [
  `insert on transactions begin ${monthOf('new')}`,
  `update of ${WATCHED} on transactions begin ${monthOf('old')} ${monthOf('new')}`,
  `delete on transactions begin ${monthOf('old')}`,
  `insert on manual_rates begin ${EVERY_MONTH}`,
  `update of deleted_at, day, currency, rate on manual_rates begin ${EVERY_MONTH}`,
  `insert on local_storage when new.key like 'rates.%' begin ${EVERY_MONTH}`,
];

/**
 * A number for each calendar month that changes whenever its spending may have. It is random, not
 * counted, so that a rolled-back write or another database never repeats one.
 */
export const LEDGER_STAMPS: Derived = {
  name: 'ledger_stamps',
  sources: ['transactions', 'manual_rates'],
  sql: `create table ledger_stamps (month text primary key, stamp integer) without rowid;
    ${EVERY_MONTH}
    ${TRIGGERS.map((body, index) => `create trigger ledger_stamps__${index} after ${body} end;`).join('')}`,
};
