import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { deleteSection, type Section } from '@/data/areas/tasks/sections';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { IconButton } from '@/ui/controls/button';
import { showMenu } from '@/ui/overlays/overlays';

import { useAction } from '../../shared/use-action';

interface SectionToolsProps {
  section: Section;
  /** Whether the bar adds to this section. */
  isTarget: boolean;
  onAdd: () => void;
  onRename: () => void;
}

export function SectionTools({ section, isTarget, onAdd, onRename }: SectionToolsProps): ReactNode {
  const { t } = useText();
  const { id, name, projectId } = section;
  const remove = useAction(deleteSection, { message: t('tasks.section.deleted'), undo: true });
  const reorder = (params: object): void =>
    router.push({ pathname: '/task-order', params: { id: projectId, ...params } });
  const items = [
    { label: t('tasks.section.rename'), icon: 'pencil' as const, onPress: onRename },
    { label: t('tasks.order.tasks'), icon: ArrowUpDown, onPress: () => reorder({ section: id }) },
    {
      label: t('tasks.order.sections'),
      icon: ArrowUpDown,
      onPress: () => reorder({ of: 'sections' }),
    },
    {
      label: t('tasks.section.delete'),
      icon: Trash,
      destructive: true,
      onPress: () => void remove.run(id),
    },
  ];
  return (
    <Row gap={0} style={styles.tools}>
      <IconButton
        icon={Ellipsis}
        variant="ghost"
        label={t('tasks.section.options', { name })}
        onPress={() => showMenu({ title: name, items })}
      />
      <IconButton
        icon={Plus}
        variant="ghost"
        tone={isTarget ? 'accent' : undefined}
        label={t('tasks.add.to', { name })}
        onPress={onAdd}
      />
    </Row>
  );
}

// The buttons keep their full targets without making the heading taller than others.
const styles = StyleSheet.create({ tools: { marginTop: -4, marginBottom: -8 } });
