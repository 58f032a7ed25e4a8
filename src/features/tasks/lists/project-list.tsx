import Inbox from 'lucide-react-native/icons/inbox';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import type { AgendaItem } from '@/data/areas/tasks/entries';
import { projectTasks } from '@/data/areas/tasks/queries';
import type { Section } from '@/data/areas/tasks/sections';
import { useLive } from '@/data/engine/live/live';
import { byId } from '@/domain/collections';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { EmptyState } from '@/ui/layout/notice';

import { ReorderChip } from '../../shared/reorder-chip';
import { usePaging } from '../../shared/use-paging';
import { isOpen, useEntryRows } from '../use-entry-rows';
import { EntryList } from './entry-list';

interface ProjectTaskListProps {
  /** Null for the inbox. */
  projectId: string | null;
  /** The controls in a section's heading. */
  toolsOf?: (section: Section) => ReactNode;
}

export function ProjectTaskList({ projectId, toolsOf }: ProjectTaskListProps): ReactNode {
  const { t } = useText();
  const { limit, showMore } = usePaging();
  const page = useLive(projectTasks, projectId, limit);
  const { rows: entries, actions } = useEntryRows(page?.entries, { isListed: isOpen });
  if (!page) {
    return null;
  }
  const kind = projectId ? 'project' : 'inbox';
  const own = byId(page.sections);
  const entriesIn = (id: string | undefined): AgendaItem[] =>
    entries.filter((entry) => entry.kind === 'task' && own.get(entry.sectionId ?? '')?.id === id);
  const loose = entriesIn(undefined);
  const sections = page.sections.map((section) => ({
    key: section.id,
    title: section.name,
    aside: toolsOf?.(section),
    isKept: true,
    entries: entriesIn(section.id),
  }));
  return (
    <EntryList
      sections={[{ key: kind, entries: loose }, ...sections]}
      actions={actions}
      hide="project"
      footer={
        loose.length > 1 ? (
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
