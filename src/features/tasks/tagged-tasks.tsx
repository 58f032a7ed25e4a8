import type { ReactNode } from 'react';

import { taggedTasks } from '@/data/areas/tasks/tagged';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Accent } from '@/ui/theme/theme';

import { usePaging } from '../shared/use-paging';
import { EntryRow } from './entry-row';
import { useEntryRows } from './use-entry-rows';

const FIRST_PAGE = 8;

/** A tag's tasks, for its page. Draws nothing if it has none. */
export function TaggedTasks({ tagId }: { tagId: string }): ReactNode {
  const { t } = useText();
  const { today } = useAppContext();
  const { limit, showMore } = usePaging(FIRST_PAGE);
  const page = useLive(taggedTasks, tagId, limit);
  const { rows, actions } = useEntryRows(page?.entries);
  if (!page || rows.length === 0) {
    return null;
  }
  return (
    <Accent value="tasks">
      <Card
        rows
        title={t('tasks.title')}
        aside={page.left > 0 ? t('tasks.left', { count: page.left }) : t('tasks.allDone')}
      >
        {rows.map((entry) => (
          <EntryRow key={entry.key} entry={entry} actions={actions} today={today} />
        ))}
        {page.hasMore && (
          <Button small variant="ghost" label={t('tasks.showMore')} onPress={() => showMore()} />
        )}
      </Card>
    </Accent>
  );
}
