import { router, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Rows from 'lucide-react-native/icons/rows-3';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { deleteProject, listProjects } from '@/data/areas/tasks/projects';
import { type Section, sectionsOf } from '@/data/areas/tasks/sections';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { Screen } from '@/ui/layout/screen';
import { showMenu } from '@/ui/overlays/overlays';

import { GoneScreen } from '../../shared/gone-screen';
import { goBack } from '../../shared/navigation';
import { useAction } from '../../shared/use-action';
import { useDiscardGuard } from '../../shared/use-draft';
import { TaskBar } from '../add/task-bar';
import { useTaskLine } from '../add/use-task-line';
import { ProjectTaskList } from '../lists/project-list';
import { SelectionContext, useSelection } from '../select/selection';
import { ProjectSheet } from './project-sheet';
import { type SectionDraft, SectionSheet } from './section-sheet';
import { SectionTools } from './section-tools';

const PROJECTS = '/tasks?tab=projects';

export function ProjectScreen(): ReactNode {
  const { t } = useText();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const projects = useLive(listProjects);
  const [editing, setEditing] = useState(false);
  const [naming, setNaming] = useState<SectionDraft | null>(null);
  const [targetId, setTargetId] = useState<string | null>(null);
  const target = useLive(sectionsOf, id)?.find((section) => section.id === targetId);
  const line = useTaskLine({ projectId: id, sectionId: target?.id ?? null });
  const input = useRef<TextInput>(null);
  const selection = useSelection(id);
  const leave = useDiscardGuard(line.count > 0);
  const remove = useAction(deleteProject, {
    message: t('tasks.project.deleted'),
    undo: true,
    onSaved: () => leave(PROJECTS),
  });
  const project = projects?.find((candidate) => candidate.id === id);
  if (!project) {
    return <GoneScreen kind="project" loading={!projects} />;
  }

  function addTo(section: Section): void {
    setTargetId(section.id);
    input.current?.focus();
  }

  const toolsOf = (section: Section): ReactNode => (
    <SectionTools
      section={section}
      isTarget={section.id === targetId}
      onAdd={() => addTo(section)}
      onRename={() => setNaming(section)}
    />
  );
  const items = [
    {
      label: t('tasks.section.new'),
      icon: Rows,
      onPress: () => setNaming({ projectId: id, name: '' }),
    },
    { label: t('tasks.select.start'), icon: ListChecks, onPress: () => selection.start() },
    { label: t('tasks.project.edit'), icon: 'pencil' as const, onPress: () => setEditing(true) },
    {
      label: t('tasks.project.delete'),
      icon: Trash,
      destructive: true,
      onPress: () => void remove.run(id),
    },
  ];
  const actions = (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => showMenu({ title: project.name, items })}
      />
      <IconButton
        icon={Plus}
        variant="tinted"
        tone={project.color}
        label={t('tasks.form.new')}
        onPress={() =>
          router.push({
            pathname: '/task-form',
            params: { projectId: id, ...(target && { sectionId: target.id }) },
          })
        }
      />
    </>
  );
  return (
    <Screen
      title={project.name}
      accent="tasks"
      scroll={false}
      onBack={() => goBack(PROJECTS)}
      actions={actions}
      bar={
        !selection.marks && (
          <TaskBar
            line={line}
            input={input}
            placeholder={t('tasks.add.to', { name: (target ?? project).name })}
          />
        )
      }
    >
      <SelectionContext value={selection}>
        <ProjectTaskList projectId={id} toolsOf={toolsOf} />
      </SelectionContext>
      {naming && <SectionSheet initial={naming} onClose={() => setNaming(null)} />}
      {editing && <ProjectSheet initial={project} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
