import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import History from 'lucide-react-native/icons/history';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import { listPeople } from '@/data/areas/money/lists';
import {
  deletePerson,
  mergePeople,
  renamePerson,
  writeOff,
} from '@/data/areas/money/people/actions';
import type { PersonBalance } from '@/data/areas/money/people/balances';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { confirm, showMenu } from '@/ui/overlays/overlays';
import { OptionPicker } from '@/ui/pickers/option-picker';

import { useAction } from '../../shared/use-action';
import { NameSheet } from './name-sheet';
import { debtsOf, personName } from './wording';

export function PersonMenu({
  person,
  onEarlier,
  onGone,
}: {
  person: PersonBalance;
  onEarlier: () => void;
  onGone: () => void;
}): ReactNode {
  const wording = useText();
  const { t } = wording;
  const { id, name } = person;
  const others = (useLive(listPeople) ?? []).filter((one) => one.id !== id && !one.archived);
  const [open, setOpen] = useState<'name' | 'merge' | null>(null);
  const onClose = (): void => setOpen(null);
  const rename = useAction(renamePerson, {
    message: t('common.saved'),
    undo: true,
    onSaved: onClose,
  });
  const merge = useAction(mergePeople, {
    message: (_value, _id, heirId) =>
      t('people.person.merged', { name: personName(others, heirId) }),
    undo: true,
  });
  const forgive = useAction(writeOff, { message: t('people.person.writtenOff'), undo: true });
  const remove = useAction(deletePerson, {
    message: t('people.person.deleted', { name }),
    undo: true,
    onSaved: onGone,
  });
  const loss = debtsOf(wording, person.balances)
    .map(({ isOwed, amount }) =>
      t(`people.person.${isOwed ? 'forgiven' : 'letOff'}`, { name, amount }),
    )
    .join(' ');

  /** Asks only where it changes spending or income. */
  async function afterAsking(
    title: string,
    confirmLabel: string,
    action: typeof remove,
  ): Promise<void> {
    if (!loss || (await confirm({ title, message: loss, confirmLabel, destructive: true }))) {
      await action.run(id, t('people.person.writtenOff'));
    }
  }

  async function mergeInto(heirId: string): Promise<void> {
    if ((await merge.run(id, heirId)).ok) {
      router.setParams({ id: heirId });
    }
  }

  const writeOffLabel = t('people.person.writeOff');
  const openMenu = (): void =>
    showMenu({
      title: name,
      items: [
        { label: t('people.earlier.title'), icon: History, onPress: onEarlier },
        { label: t('people.person.rename'), icon: 'pencil', onPress: () => setOpen('name') },
        others.length > 0 && {
          label: t('people.person.merge'),
          icon: Merge,
          onPress: () => setOpen('merge'),
        },
        loss !== '' && {
          label: writeOffLabel,
          icon: Eraser,
          onPress: () => void afterAsking(writeOffLabel, t('common.confirm'), forgive),
        },
        {
          label: t('common.delete'),
          icon: Trash,
          destructive: true,
          onPress: () =>
            void afterAsking(t('people.person.deleteTitle', { name }), t('common.delete'), remove),
        },
      ],
    });
  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={openMenu} />
      {open === 'name' && (
        <NameSheet
          title={t('people.person.rename')}
          name={name}
          error={rename.errors.name}
          onSave={(typed) => rename.run(id, typed)}
          onClose={onClose}
        />
      )}
      {open === 'merge' && (
        <OptionPicker
          title={t('people.person.merge')}
          options={others.map((other) => ({ value: other.id, label: other.name }))}
          value={null}
          onChange={(heirId) => void mergeInto(heirId)}
          onClose={onClose}
        />
      )}
    </>
  );
}
