import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { listPlaces, type Place } from '@/data/areas/tasks/places';
import { nextProjectColor } from '@/data/areas/tasks/projects';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { afterSheetCloses } from '@/ui/overlays/overlays';
import { OptionField } from '@/ui/pickers/option-picker';

import { NO_PLACES, placeOf, placeOptions, placeValue } from '../options';
import { ProjectSheet } from '../projects/project-sheet';

/** No id can hold this sign. */
const NEW_PROJECT = '+';

interface ProjectFieldProps {
  value: Place;
  onChange: (place: Place) => void;
}

export function ProjectField({ value, onChange }: ProjectFieldProps): ReactNode {
  const { t } = useText();
  const places = useLive(listPlaces) ?? NO_PLACES;
  const [adding, setAdding] = useState(false);
  return (
    <>
      <OptionField
        label={t('tasks.form.project')}
        options={[
          ...placeOptions(t, places),
          { value: NEW_PROJECT, label: t('tasks.project.new'), icon: Plus },
        ]}
        value={placeValue(places, value)}
        onChange={(chosen) =>
          chosen === NEW_PROJECT
            ? afterSheetCloses(() => setAdding(true))
            : onChange(placeOf(places, chosen))
        }
      />
      {adding && (
        <ProjectSheet
          initial={{ name: '', color: nextProjectColor(places.projects) }}
          onSaved={({ id }) => onChange({ projectId: id, sectionId: null })}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
