import { type ReactNode, useState } from 'react';

import { createSection, renameSection, type SectionInput } from '@/data/areas/tasks/sections';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/controls/text-field';
import { Sheet } from '@/ui/overlays/sheet';

import { useAction } from '../../shared/use-action';
import { closeAsking } from '../../shared/use-draft';

/** Without an id, it is a new section. */
export type SectionDraft = Pick<SectionInput, 'projectId' | 'name'> & { id?: string };

export function SectionSheet({
  initial,
  onClose,
}: {
  initial: SectionDraft;
  onClose: () => void;
}): ReactNode {
  const { t } = useText();
  const { id, projectId } = initial;
  const [name, setName] = useState(initial.name);
  const create = useAction(createSection, { onSaved: onClose });
  const rename = useAction(renameSection, { onSaved: onClose });
  const save = (): void => void (id ? rename.run(id, name) : create.run({ projectId, name }));
  const [error] = Object.values({ ...create.errors, ...rename.errors });
  return (
    <Sheet
      title={t(id ? 'tasks.section.rename' : 'tasks.section.new')}
      onClose={() => closeAsking(name !== initial.name, onClose)}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <TextField
        autoFocus
        label={t('common.name')}
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
