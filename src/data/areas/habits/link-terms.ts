import { readOnlyIds } from '@/data/areas/plans/limits';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type DayRange, earlierOf, laterOf, overlapOf } from '@/domain/calendar/days';
import type { HabitLink } from '@/domain/habits/schedule';
import { localDayOf } from '@/platform/clock';

import type { Habit } from './histories';

/** A habit's link, and the days that it judges. */
export interface LinkTerm extends DayRange {
  habit: Habit;
  link: HabitLink;
  categoryIds: string[] | null;
  /** A category's spending has moved since, so a day that now looks clean may not have been. */
  isSettled: boolean;
}

/** A deleted category's spending has moved to another, which the link follows from that day on. */
function followDeleted(term: LinkTerm, deleted: Row<'categories'>[]): LinkTerm[] {
  const settled: LinkTerm[] = [];
  let { from, categoryIds } = term;
  for (const { id, movedToId, deletedAt } of deleted) {
    if (movedToId && categoryIds?.includes(id)) {
      const day = localDayOf(deletedAt ?? 0);
      settled.push({
        ...term,
        from,
        to: earlierOf(term.to, addDays(day, -1)),
        categoryIds,
        isSettled: true,
      });
      categoryIds = [...categoryIds, movedToId];
      from = laterOf(from, day);
    }
  }
  return [...settled, { ...term, from, categoryIds }];
}

/** Latest first. A link that reaches back into an earlier one's days takes them over. */
function termsOf(db: Reader, habit: Habit, former: Row<'habit_former_links'>[]): LinkTerm[] {
  const present = { ...habit, beforeDay: addDays(db.today, 1) };
  let end = present.beforeDay;
  return [present, ...former].flatMap(({ link, linkCategoryIds, linkedFrom, beforeDay }) => {
    if (!link) {
      return [];
    }
    const [from, to] = [linkedFrom ?? habit.startedOn, addDays(earlierOf(beforeDay, end), -1)];
    end = earlierOf(from, end);
    return { habit, link, categoryIds: linkCategoryIds, from, to, isSettled: false };
  });
}

/** The links of the editable habits, past and present, cut to these days. */
export async function linkTerms(
  db: Reader,
  days: DayRange,
  only: (habit: Habit) => boolean = Boolean,
): Promise<LinkTerm[]> {
  const all = await db.rows('habits', {
    where: `not archived and (link is not null or id in
      (select habit_id from habit_former_links where deleted_at is null and before_day > ?))`,
    args: [days.from],
  });
  const habits = all.filter(only);
  if (habits.length === 0) {
    return [];
  }
  const [readOnly, former, deleted] = await Promise.all([
    readOnlyIds(db, 'habits'),
    db.rows('habit_former_links', { orderBy: 'before_day desc, linked_from desc' }),
    db.rows('categories', {
      where: 'deleted_at is not null',
      orderBy: 'deleted_at',
      withDeleted: true,
    }),
  ]);
  return habits
    .filter(({ id }) => !readOnly.includes(id))
    .flatMap((habit) =>
      termsOf(
        db,
        habit,
        former.filter(({ habitId }) => habitId === habit.id),
      ),
    )
    .flatMap((term) => followDeleted(term, deleted))
    .map((term) => ({ ...term, ...overlapOf(term, days) }))
    .filter(({ from, to }) => from <= to);
}
