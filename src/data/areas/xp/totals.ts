import type { Derived } from '@/data/engine/schema/table';
import type { Reader } from '@/data/engine/store/reader';
import type { DayRange } from '@/domain/calendar/days';
import { type Level, levelOf } from '@/domain/xp/levels';

import { accountTotal } from './account-total';

const counted = (row: string): string => `iif(${row}.deleted_at is null, ${row}.amount, 0)`;

export const XP_TOTAL: Derived = {
  name: 'xp_total',
  sql: `
    create table xp_total as
      select coalesce(sum(amount), 0) as amount from xp_events where deleted_at is null;
    create trigger xp_total__insert after insert on xp_events begin
      update xp_total set amount = amount + ${counted('new')};
    end;
    create trigger xp_total__update after update on xp_events begin
      update xp_total set amount = amount + ${counted('new')} - ${counted('old')};
    end;`,
};

export function deviceXp(db: Reader): Promise<number> {
  return db.number('select amount from xp_total');
}

export async function xpLevel(db: Reader): Promise<Level & { total: number }> {
  const total = await accountTotal(db, await deviceXp(db));
  return { ...levelOf(total), total };
}

export function xpWithin(db: Reader, { from, to }: DayRange): Promise<number> {
  return db.number(
    'select sum(amount) from xp_events where deleted_at is null and day between ? and ?',
    [from, to],
  );
}
