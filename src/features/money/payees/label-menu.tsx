import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import { removePayee, renamePayee } from '@/data/areas/money/payees/actions';
import { type LabelKind, usedLabels } from '@/data/areas/money/reports/labels';
import { removeTag, renameTag } from '@/data/areas/tags/tags';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Button, IconButton } from '@/ui/controls/button';
import { TextField } from '@/ui/controls/text-field';
import { showMenu } from '@/ui/overlays/overlays';
import { Sheet } from '@/ui/overlays/sheet';
import { OptionPicker } from '@/ui/pickers/option-picker';

import { useAction } from '../../shared/use-action';
import { closeAsking } from '../../shared/use-draft';
import { LABELS } from './labels';

const ACTIONS = {
  payee: { rename: renamePayee, remove: removePayee },
  tag: { rename: renameTag, remove: removeTag },
};

interface LabelProps {
  kind: LabelKind;
  id: string;
  name: string;
}

function RenameSheet({ kind, id, name, onClose }: LabelProps & { onClose: () => void }): ReactNode {
  const { t } = useText();
  const [typed, setTyped] = useState(name);
  const rename = useAction(ACTIONS[kind].rename, {
    message: t('filing.page.renamed'),
    undo: true,
    onSaved: onClose,
  });
  const save = (): void => void rename.run(id, typed);
  return (
    <Sheet
      title={t('filing.page.rename')}
      footer={<Button label={t('common.save')} onPress={save} />}
      onClose={() => void closeAsking(typed !== name, onClose)}
    >
      <TextField
        label={t('common.name')}
        autoFocus
        value={typed}
        error={rename.errors.name}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}

function MergePicker({ kind, id, onClose }: LabelProps & { onClose: () => void }): ReactNode {
  const { t } = useText();
  const labels = useLive(usedLabels, kind);
  const merge = useAction(ACTIONS[kind].remove, {
    message: (_, __, heirId) =>
      t('filing.page.merged', { name: labels?.find((label) => label.id === heirId)?.name ?? '' }),
    undo: true,
  });
  const { icon, tone } = LABELS[kind];
  return (
    labels && (
      <OptionPicker
        title={t('filing.page.merge')}
        options={labels
          .filter((label) => label.id !== id)
          .map((label) => ({ value: label.id, label: label.name, icon, tone }))}
        value={null}
        onChange={(heirId) => void merge.run(id, heirId)}
        onClose={onClose}
      />
    )
  );
}

/** Renames, merges or deletes a payee or a tag. */
export function LabelMenu({
  onDeleted,
  ...label
}: LabelProps & { onDeleted: () => void }): ReactNode {
  const { t } = useText();
  const [open, setOpen] = useState<'rename' | 'merge' | null>(null);
  const remove = useAction(ACTIONS[label.kind].remove, {
    message: t('filing.page.deleted'),
    undo: true,
    onSaved: onDeleted,
  });
  const items = [
    { label: t('filing.page.rename'), icon: 'pencil' as const, onPress: () => setOpen('rename') },
    { label: t('filing.page.merge'), icon: Merge, onPress: () => setOpen('merge') },
    {
      label: t('common.delete'),
      icon: Trash,
      destructive: true,
      onPress: () => void remove.run(label.id, null),
    },
  ];
  const onClose = (): void => setOpen(null);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => showMenu({ title: label.name, items })}
      />
      {open === 'rename' && <RenameSheet {...label} onClose={onClose} />}
      {open === 'merge' && <MergePicker {...label} onClose={onClose} />}
    </>
  );
}
