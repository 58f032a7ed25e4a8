import Tick from 'lucide-react-native/icons/check';
import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { listTags, type Tag, tagsNamed } from '@/data/areas/tags/tags';
import { useLive } from '@/data/engine/live/live';
import { toggled } from '@/domain/collections';
import { tagKey, tagName } from '@/domain/tags';
import { MAX_NAME_LENGTH } from '@/domain/validation';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { SearchField } from '@/ui/controls/text-field';
import { ListRow } from '@/ui/layout/list-row';
import { Sheet } from '@/ui/overlays/sheet';

import { useAction } from './use-action';

const MAX_SHOWN = 40;

interface TagsProps {
  value: string[] | null;
  onChange: (ids: string[]) => void;
}

/** "#lisbon #work". Empty for none. */
function tagLine(tags: readonly Tag[] | undefined, ids: string[] | null): string {
  return (ids ?? [])
    .flatMap((id) => tags?.find((tag) => tag.id === id) ?? [])
    .map(({ name }) => `#${name}`)
    .join(' ');
}

/** Ticks any number of tags, and makes the one that is typed if it is new. */
export function TagPicker({
  value,
  onChange,
  onClose,
  onDone = onClose,
}: TagsProps & { onClose: () => void; onDone?: (ids: string[]) => void }): ReactNode {
  const { t } = useText();
  const tags = useLive(listTags);
  const make = useAction(tagsNamed);
  const [typed, setTyped] = useState('');
  const [first] = useState(value ?? []);
  const chosen = value ?? [];
  const key = tagKey(typed);
  const matches = (tags ?? [])
    .filter(({ name }) => tagKey(name).includes(key))
    .sort((one, other) => Number(first.includes(other.id)) - Number(first.includes(one.id)));
  const isNew = key !== '' && !matches.some(({ name }) => tagKey(name) === key);

  async function addTyped(): Promise<string[]> {
    const outcome = key ? await make.run([typed]) : undefined;
    if (!outcome?.ok) {
      return chosen;
    }
    const ids = [...new Set([...chosen, ...outcome.value])];
    onChange(ids);
    setTyped('');
    return ids;
  }

  function toggle(id: string): void {
    onChange(toggled(chosen, id));
    setTyped('');
  }

  const search = (
    <SearchField
      label={t('tags.find')}
      value={typed}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="done"
      onChangeText={setTyped}
      onSubmitEditing={addTyped}
    />
  );
  return (
    <Sheet
      tall
      title={t('tags.title')}
      header={search}
      footer={<Button label={t('common.done')} onPress={() => addTyped().then(onDone)} />}
      onClose={onClose}
    >
      {tags?.length === 0 && !isNew && <Text tone="muted">{t('tags.hint')}</Text>}
      {matches.slice(0, MAX_SHOWN).map(({ id, name }) => (
        <ListRow
          key={id}
          title={name}
          icon={Hash}
          role="checkbox"
          aria-checked={chosen.includes(id)}
          accessory={chosen.includes(id) && <Icon icon={Tick} tone="accent" />}
          onPress={() => toggle(id)}
        />
      ))}
      {isNew && (
        <ListRow title={t('tags.add', { name: tagName(typed) })} icon={Plus} onPress={addTyped} />
      )}
    </Sheet>
  );
}

/** Shows a record's tags in its form, and opens the picker. */
export function TagsChip({ value, onChange }: TagsProps): ReactNode {
  const { t } = useText();
  const [isOpen, setOpen] = useState(false);
  const names = tagLine(useLive(listTags), value);
  return (
    <>
      <Chip
        icon={names ? undefined : Hash}
        label={names || t('tags.title')}
        accessibilityLabel={names ? t('tags.chosen', { names }) : undefined}
        selected={names ? true : undefined}
        onPress={() => setOpen(true)}
      />
      {isOpen && <TagPicker value={value} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
