import { updateSettings } from '@/data/areas/settings/actions';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Context, Reader } from '@/data/engine/store/reader';
import { addDays, type Day } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';
import {
  ACTIVE_CHOICE_DAYS,
  FREE_LIMITS,
  SLOT_LIMITS,
  type SlotLimit,
} from '@/domain/plans/limits';
import { refuseField } from '@/domain/refusal';

import { activeIds, readOnlyIds } from './limits';

export interface Candidate extends Pick<Row<'categories'>, 'id' | 'name' | 'icon' | 'color'> {
  seedKey: Row<'categories'>['seedKey'];
  active: boolean;
}

export interface Overflow {
  limit: SlotLimit;
  records: Candidate[];
}

/** A budget goes by its category's name and icon. */
const LOOKS: Record<SlotLimit, string> = {
  budgets: `select budgets.id, name, seed_key, coalesce(icon, 'tag') as icon, color
            from budgets left join categories on categories.id = category_id`,
  goals: 'select id, name, null as seed_key, icon, color from goals',
  habits: 'select id, name, null as seed_key, icon, color from habits',
};

/** The kinds of record of which there are more than the plan allows, each oldest first. */
export async function overflows(db: Reader): Promise<Overflow[]> {
  const found: Overflow[] = [];
  for (const limit of SLOT_LIMITS) {
    const readOnly = await readOnlyIds(db, limit);
    if (readOnly.length > 0) {
      const looks = byId(await db.all<Omit<Candidate, 'active'>>(LOOKS[limit]));
      const records = (await activeIds(db, limit))
        .flatMap((id) => looks.get(id) ?? [])
        .map((look) => ({ ...look, active: !readOnly.includes(look.id) }));
      found.push({ limit, records });
    }
  }
  return found;
}

export async function readOnlyCount(db: Reader): Promise<number> {
  const kinds = await Promise.all(SLOT_LIMITS.map((limit) => readOnlyIds(db, limit)));
  return kinds.flat().length;
}

/** Null if a choice can be made today. */
export function nextChoiceDay({ settings, today }: Context): Day | null {
  const day = settings.activeChoice && addDays(settings.activeChoice.day, ACTIVE_CHOICE_DAYS);
  return day && day > today ? day : null;
}

/** Takes exactly as many of each overflowing kind as the plan allows. */
export async function chooseActive(change: Change, chosen: string[]): Promise<void> {
  const kinds = await overflows(change);
  if (kinds.length === 0 || nextChoiceDay(change)) {
    refuseField('form', { code: 'invalid' });
  }
  const ids = kinds.flatMap(({ limit, records }) => {
    const kept = records.filter(({ id }) => chosen.includes(id));
    return kept.length === FREE_LIMITS[limit]
      ? kept.map(({ id }) => id)
      : refuseField(limit, { code: 'invalid' });
  });
  await updateSettings(change, { activeChoice: { ids, day: change.today } });
}
