import type { Reader } from '@/data/engine/store/reader';
import { firstVisibleDay } from '@/domain/plans/limits';
import { searchPatterns } from '@/domain/tasks/search';

import { type Page, taskPage } from './entries';
import { hasHiddenTasks } from './queries';

export interface SearchResult extends Page {
  text: string;
  /** The free plan kept older tasks out of the search. */
  hasHidden: boolean;
}

/** Tasks with every word in their title or note: open ones first, then the newest. */
export async function searchTasks(db: Reader, text: string, limit: number): Promise<SearchResult> {
  const patterns = searchPatterns(text);
  if (patterns.length === 0) {
    return { entries: [], hasMore: false, hasHidden: false, text };
  }
  const matches = patterns.map(() => '(title glob ? or note glob ?)').join(' and ');
  const page = await taskPage(db, {
    where: `(completed_on is null or completed_on >= ?) and ${matches}`,
    args: [firstVisibleDay(db.plan, db.today), ...patterns.flatMap((glob) => [glob, glob])],
    orderBy: 'completed_on desc nulls first, priority, position desc',
    limit,
  });
  return { ...page, hasHidden: await hasHiddenTasks(db), text };
}
