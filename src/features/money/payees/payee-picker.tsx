import Tick from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useState } from 'react';

import { addPayee } from '@/data/areas/money/payees/actions';
import { payeeName } from '@/data/areas/money/payees/directory';
import { knownPayees } from '@/data/areas/money/payees/habits';
import { useLive } from '@/data/engine/live/live';
import type { Reader } from '@/data/engine/store/reader';
import { type KnownPayee, payeeKey } from '@/domain/money/filing/payees';
import { MAX_NAME_LENGTH } from '@/domain/validation';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { SearchField } from '@/ui/controls/text-field';
import { ListRow } from '@/ui/layout/list-row';
import { Sheet } from '@/ui/overlays/sheet';

import { useAction } from '../../shared/use-action';

const MAX_SHOWN = 30;

interface PayeeProps {
  value: string | null;
  /** The name of a payee that saving will make. */
  newName?: string | null;
  onChange: (payee: KnownPayee | null) => void;
}

/** Chooses among the latest payees or any that is searched for, and makes one that is new. */
function PayeePicker({
  value,
  newName,
  onChange,
  onClose,
}: PayeeProps & { onClose: () => void }): ReactNode {
  const { t } = useText();
  const payees = useLive(knownPayees);
  const make = useAction(addPayee);
  const [typed, setTyped] = useState('');
  const name = payeeName(typed);
  const key = payeeKey(name);
  const matches = (payees ?? []).filter(
    (payee) => key === '' || payeeKey(payee.name).includes(key),
  );
  const same = matches.find((payee) => payeeKey(payee.name) === key);

  function choose(payee: KnownPayee | null): void {
    onClose();
    onChange(payee);
  }

  async function takeTyped(): Promise<void> {
    const made = !same && name ? await make.run(name) : undefined;
    const payee = made?.ok ? { id: made.value, name, usual: {} } : same;
    if (payee) {
      choose(payee);
    }
  }

  const search = (
    <SearchField
      label={t('filing.payee.find')}
      value={typed}
      maxLength={MAX_NAME_LENGTH}
      autoFocus={payees?.length === 0}
      autoCapitalize="words"
      returnKeyType="done"
      onChangeText={setTyped}
      onSubmitEditing={takeTyped}
    />
  );
  const clear = Boolean(value ?? newName) && (
    <Button variant="secondary" label={t('filing.payee.none')} onPress={() => choose(null)} />
  );
  return (
    payees && (
      <Sheet tall title={t('filing.payee.title')} header={search} footer={clear} onClose={onClose}>
        {name !== '' && !same && (
          <ListRow title={t('tags.add', { name })} icon={Plus} onPress={takeTyped} />
        )}
        {matches.slice(0, MAX_SHOWN).map((payee) => (
          <ListRow
            key={payee.id}
            title={payee.name}
            icon={Store}
            accessory={payee.id === value && <Icon icon={Tick} tone="accent" />}
            onPress={() => choose(payee)}
          />
        ))}
      </Sheet>
    )
  );
}

async function nameOfPayee(db: Reader, id: string | null): Promise<string | null> {
  return (id && (await db.find('payees', id))?.name) || null;
}

export function PayeeChip(props: PayeeProps): ReactNode {
  const { t } = useText();
  const [isOpen, setOpen] = useState(false);
  const name = useLive(nameOfPayee, props.value) ?? props.newName;
  return (
    <>
      <Chip
        icon={Store}
        label={name || t('filing.payee.title')}
        accessibilityLabel={name ? `${t('filing.payee.title')}: ${name}` : undefined}
        selected={name ? true : undefined}
        onPress={() => setOpen(true)}
      />
      {isOpen && <PayeePicker {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
