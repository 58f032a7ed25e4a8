import { listTags } from '@/data/areas/tags/tags';
import { IN_LIST } from '@/data/engine/database/lists';
import { contains } from '@/data/engine/database/text-match';
import type { Reader } from '@/data/engine/store/reader';
import { firstVisibleDay } from '@/domain/plans/limits';
import { wordsOf } from '@/domain/search';
import { tagsLike } from '@/domain/tags';

import { type Page, type TaskEntry, taskPage } from './entries';

export interface SearchResult extends Page<TaskEntry> {
  text: string;
}

const HAS_ANY_TAG = `(tag_ids is not null
  and exists (select 1 from json_each(tag_ids) where value ${IN_LIST}))`;

async function matching(db: Reader, text: string): Promise<{ where: string; args: string[] }> {
  const tags = await listTags(db);
  const conditions = wordsOf(text).map((word) => {
    const [title, note] = [contains('title', word), contains('note', word)];
    const tagIds = tagsLike(tags, [word]).map(({ id }) => id);
    return {
      sql: `(${title.sql} or ${note.sql} or ${HAS_ANY_TAG})`,
      args: [...title.args, ...note.args, JSON.stringify(tagIds)],
    };
  });
  return {
    where: conditions.map(({ sql }) => sql).join(' and ') || 'false',
    args: conditions.flatMap(({ args }) => args),
  };
}

/** Tasks with every word in their title, note or tags: open ones first, then the newest. */
export async function searchTasks(db: Reader, text: string, limit: number): Promise<SearchResult> {
  const { where, args } = await matching(db, text);
  const page = await taskPage(db, {
    where: `(completed_on is null or completed_on >= ?) and ${where}`,
    args: [firstVisibleDay(db.plan, db.today), ...args],
    orderBy: 'completed_on desc nulls first, priority, position desc',
    limit,
  });
  return { ...page, text };
}

/** How many matches were finished too long ago for the free plan to show them. */
export async function countHiddenTasks(db: Reader, text: string): Promise<number> {
  const { where, args } = await matching(db, text);
  return db.number(
    `select count(*) from tasks where deleted_at is null and completed_on < ? and ${where}`,
    [firstVisibleDay(db.plan, db.today), ...args],
  );
}
