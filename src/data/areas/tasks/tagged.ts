import { HAS_TAG } from '@/data/areas/tags/tables';
import { listTags, type Tag } from '@/data/areas/tags/tags';
import type { Reader } from '@/data/engine/store/reader';
import { firstVisibleDay } from '@/domain/plans/limits';

import { type Page, taskPage } from './entries';
import { FIRST_DAY_SQL, OPEN } from './tables';

/** A tag's open tasks, the soonest first, and then its finished ones. */
export async function taggedTasks(
  db: Reader,
  tagId: string,
  limit: number,
): Promise<Page & { left: number }> {
  const [page, left] = await Promise.all([
    taskPage(db, {
      where: `${HAS_TAG} and (completed_on is null or completed_on >= ?)`,
      args: [tagId, firstVisibleDay(db.plan, db.today)],
      orderBy: `completed_on desc nulls first, ${FIRST_DAY_SQL} nulls last, priority, position`,
      limit,
    }),
    db.number(`select count(*) from tasks where ${OPEN} and ${HAS_TAG}`, [tagId]),
  ]);
  return { ...page, left };
}

/** The tags that open tasks have. */
export async function tagsWithCounts(db: Reader): Promise<(Tag & { open: number })[]> {
  const [tags, counts] = await Promise.all([
    listTags(db),
    db.all<{ id: string; open: number }>(
      `select held.value as id, count(*) as open from tasks, json_each(tag_ids) held
       where ${OPEN} and tag_ids is not null group by 1`,
    ),
  ]);
  const openById = new Map(counts.map(({ id, open }) => [id, open]));
  return tags
    .map((tag) => ({ ...tag, open: openById.get(tag.id) ?? 0 }))
    .filter(({ open }) => open > 0);
}
