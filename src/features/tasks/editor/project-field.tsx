import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { listProjects, nextProjectColor } from '@/data/areas/tasks/projects';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { afterSheetCloses } from '@/ui/overlays/overlays';
import { OptionField } from '@/ui/pickers/option-picker';

import { projectOptions } from '../options';
import { ProjectSheet } from '../projects/project-sheet';

/** No id can hold this sign. */
const NEW_PROJECT = '+';

interface ProjectFieldProps {
  value: string | null;
  onChange: (projectId: string | null) => void;
}

export function ProjectField({ value, onChange }: ProjectFieldProps): ReactNode {
  const { t } = useText();
  const projects = useLive(listProjects) ?? [];
  const [adding, setAdding] = useState(false);
  return (
    <>
      <OptionField
        label={t('tasks.form.project')}
        options={[
          ...projectOptions(t, projects),
          { value: NEW_PROJECT, label: t('tasks.project.new'), icon: Plus },
        ]}
        value={projects.some(({ id }) => id === value) ? value : null}
        onChange={(chosen) =>
          chosen === NEW_PROJECT ? afterSheetCloses(() => setAdding(true)) : onChange(chosen)
        }
      />
      {adding && (
        <ProjectSheet
          initial={{ name: '', color: nextProjectColor(projects) }}
          onSaved={({ id }) => onChange(id)}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
