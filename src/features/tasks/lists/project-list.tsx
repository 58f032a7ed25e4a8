import Inbox from 'lucide-react-native/icons/inbox';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import { projectTasks } from '@/data/areas/tasks/queries';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { EmptyState } from '@/ui/layout/notice';

import { ReorderChip } from '../../shared/reorder-chip';
import { usePaging } from '../../shared/use-paging';
import { isOpen, useEntryRows } from '../use-entry-rows';
import { EntryList } from './entry-list';

/** A project's tasks, or with null the inbox. */
export function ProjectTaskList({ projectId }: { projectId: string | null }): ReactNode {
  const { t } = useText();
  const { limit, showMore } = usePaging();
  const page = useLive(projectTasks, projectId, limit);
  const { rows: entries, actions } = useEntryRows(page?.entries, { isListed: isOpen });
  if (!page) {
    return null;
  }
  const kind = projectId ? 'project' : 'inbox';
  return (
    <EntryList
      sections={[{ key: kind, entries }]}
      actions={actions}
      hide="project"
      footer={
        entries.length > 1 ? (
          <Row justify="center">
            <ReorderChip href={`/task-order?id=${projectId ?? ''}`} />
          </Row>
        ) : null
      }
      onEndReached={() => page.hasMore && showMore(page.entries.length)}
      empty={
        <EmptyState
          icon={projectId ? ListChecks : Inbox}
          title={t(`tasks.empty.${kind}.title`)}
          text={t(`tasks.empty.${kind}.text`)}
        />
      }
    />
  );
}
