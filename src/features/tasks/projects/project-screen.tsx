import { router, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { deleteProject, listProjects } from '@/data/areas/tasks/projects';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { Screen } from '@/ui/layout/screen';
import { showMenu } from '@/ui/overlays/overlays';

import { GoneScreen } from '../../shared/gone-screen';
import { goBack } from '../../shared/navigation';
import { useAction } from '../../shared/use-action';
import { useDiscardGuard } from '../../shared/use-draft';
import { AddField } from '../add/add-field';
import { ProjectTaskList } from '../lists/project-list';
import { ProjectSheet } from './project-sheet';

const PROJECTS = '/tasks?tab=projects';

export function ProjectScreen(): ReactNode {
  const { t } = useText();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const projects = useLive(listProjects);
  const [editing, setEditing] = useState(false);
  const [dirty, setDirty] = useState(false);
  const leave = useDiscardGuard(dirty);
  const remove = useAction(deleteProject, {
    message: t('tasks.project.deleted'),
    undo: true,
    onSaved: () => leave(PROJECTS),
  });
  const project = projects?.find((candidate) => candidate.id === id);
  if (!project) {
    return <GoneScreen kind="project" loading={!projects} />;
  }

  const items = [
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
        onPress={() => router.push(`/task-form?projectId=${id}`)}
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
      header={<AddField defaults={{ projectId: id }} onDirtyChange={setDirty} />}
    >
      <ProjectTaskList projectId={id} />
      {editing && <ProjectSheet initial={project} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
