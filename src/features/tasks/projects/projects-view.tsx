import { router } from 'expo-router';
import Folder from 'lucide-react-native/icons/folder';
import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { nextProjectColor } from '@/data/areas/tasks/projects';
import { projectsWithCounts } from '@/data/areas/tasks/queries';
import { tagsWithCounts } from '@/data/areas/tasks/tagged';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { CardSlice, List } from '@/ui/layout/list';
import { ListRow } from '@/ui/layout/list-row';
import { EmptyState } from '@/ui/layout/notice';
import { space } from '@/ui/theme/tokens';

import { ReorderChip } from '../../shared/reorder-chip';
import { ProjectSheet } from './project-sheet';

function TagList(): ReactNode {
  const { t } = useText();
  const tags = useLive(tagsWithCounts) ?? [];
  return (
    tags.length > 0 && (
      <Card rows title={t('tags.title')}>
        {tags.map(({ id, name, open }) => (
          <ListRow
            key={id}
            chevron
            icon={Hash}
            title={name}
            detail={t('tasks.count', { count: open })}
            onPress={() => router.push({ pathname: '/tag', params: { id } })}
          />
        ))}
      </Card>
    )
  );
}

export function ProjectsView(): ReactNode {
  const { t } = useText();
  const projects = useLive(projectsWithCounts);
  const [adding, setAdding] = useState(false);
  if (!projects) {
    return null;
  }
  const add = { label: t('tasks.project.new'), onPress: () => setAdding(true) };
  return (
    <>
      <List
        data={projects}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === projects.length - 1}>
            <ListRow
              chevron
              icon={Folder}
              tone={item.color}
              title={item.name}
              detail={t('tasks.count', { count: item.open })}
              onPress={() => router.push(`/project?id=${item.id}`)}
            />
          </CardSlice>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Folder}
            title={t('tasks.empty.projects.title')}
            text={t('tasks.empty.projects.text')}
            action={add}
          />
        }
        ListFooterComponent={
          <Column gap={space.md} style={styles.add}>
            {projects.length > 0 && (
              <Row wrap>
                <Button {...add} small grow variant="tinted" icon={Plus} />
                {projects.length > 1 && <ReorderChip href="/task-order?of=projects" />}
              </Row>
            )}
            <TagList />
          </Column>
        }
      />
      {adding && (
        <ProjectSheet
          initial={{ name: '', color: nextProjectColor(projects) }}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ add: { marginTop: space.md } });
