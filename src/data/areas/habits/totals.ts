import type { Derived } from '@/data/engine/schema/table';
import { QUANTITY_DECIMALS } from '@/domain/habits/schedule';

export const BLOCK_BITS = 5;
export const BLOCK_DAYS = 2 ** BLOCK_BITS;

const EMPTY_BLOCK = JSON.stringify(Array<number>(BLOCK_DAYS).fill(0));
const SLOT = `'$[' || (new.day & ${BLOCK_DAYS - 1}) || ']'`;
const UNIX_EPOCH_JULIAN_DAY = 2440587.5;

export function epochDaySql(column: string): string {
  return `cast(julianday(${column}) - ${UNIX_EPOCH_JULIAN_DAY} as integer)`;
}

function add(row: string, sign: '' | '-', source = ''): string {
  return `insert into habit_totals__add
    select ${row}.habit_id, ${epochDaySql(`${row}.day`)}, ${sign}${row}.quantity ${source}
    where ${row}.deleted_at is null;`;
}

/**
 * Each habit's daily totals as JSON arrays of 32 days, so that ten years are about a hundred small
 * rows. The view is only a way to write the arithmetic once.
 */
export const HABIT_TOTALS: Derived = {
  name: 'habit_totals',
  sql: `
    create table habit_totals (
      habit_id text, block integer, totals text, primary key (habit_id, block)
    ) without rowid;
    create view habit_totals__add (habit_id, day, quantity) as select null, null, null;
    create trigger habit_totals__apply instead of insert on habit_totals__add begin
      insert into habit_totals
      values (new.habit_id, new.day >> ${BLOCK_BITS}, json_set('${EMPTY_BLOCK}', ${SLOT}, new.quantity))
      on conflict (habit_id, block) do update set totals = json_set(
        totals, ${SLOT}, round(json_extract(totals, ${SLOT}) + new.quantity, ${QUANTITY_DECIMALS})
      );
    end;
    ${add('tick', '', 'from habit_ticks tick')}
    create trigger habit_totals__insert after insert on habit_ticks begin
      ${add('new', '')}
    end;
    create trigger habit_totals__update
    after update of habit_id, day, quantity, deleted_at on habit_ticks begin
      ${add('old', '-')}
      ${add('new', '')}
    end;`,
};
