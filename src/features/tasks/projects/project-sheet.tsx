import { type ReactNode, useState } from 'react';

import {
  createProject,
  type Project,
  type ProjectInput,
  updateProject,
} from '@/data/areas/tasks/projects';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/controls/text-field';
import { Sheet } from '@/ui/overlays/sheet';
import { ColorField } from '@/ui/pickers/appearance-pickers';

import { useAction } from '../../shared/use-action';
import { closeAsking } from '../../shared/use-draft';

interface ProjectSheetProps {
  /** Without an id, it makes a new project. */
  initial: Pick<Project, 'name' | 'color'> & { id?: string };
  onClose: () => void;
  onSaved?: (project: Project) => void;
}

export function ProjectSheet({ initial, onClose, onSaved }: ProjectSheetProps): ReactNode {
  const { t } = useText();
  const [edits, setEdits] = useState<Partial<ProjectInput>>({});
  const { name, color } = { ...initial, ...edits };
  const create = useAction(createProject);
  const update = useAction(updateProject);

  async function save(): Promise<void> {
    const outcome = await (initial.id
      ? update.run(initial.id, edits)
      : create.run({ name, color }));
    if (outcome.ok) {
      onClose();
      onSaved?.(outcome.value);
    }
  }

  return (
    <Sheet
      title={t(initial.id ? 'tasks.project.edit' : 'tasks.project.new')}
      onClose={() => closeAsking(name !== initial.name, onClose)}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <TextField
        autoFocus
        label={t('common.name')}
        value={name}
        error={create.errors.name ?? update.errors.name}
        onChangeText={(typed) => setEdits({ ...edits, name: typed })}
        onSubmitEditing={save}
      />
      <ColorField value={color} onChange={(chosen) => setEdits({ ...edits, color: chosen })} />
    </Sheet>
  );
}
