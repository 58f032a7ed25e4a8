import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import {
  type CategoryInput,
  countCategoryRecords,
  createCategory,
  deleteCategory,
  editCategory,
  setCategoryArchived,
} from '@/data/areas/money/categories';
import { type Category, listCategories } from '@/data/areas/money/lists';
import { useStore } from '@/data/engine/live/live';
import type { Change } from '@/data/engine/store/change';
import { CATEGORY_KINDS, type CategoryKind } from '@/domain/money/categories';
import { useText } from '@/i18n';
import { FieldError } from '@/ui/controls/field';
import { Segmented } from '@/ui/controls/segmented';
import { TextField } from '@/ui/controls/text-field';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Screen } from '@/ui/layout/screen';
import { ColorField, IconField } from '@/ui/pickers/appearance-pickers';
import { OptionPicker } from '@/ui/pickers/option-picker';

import { FormScreen } from '../../shared/form-screen';
import { GoneScreen } from '../../shared/gone-screen';
import { useAction } from '../../shared/use-action';
import { useDraft } from '../../shared/use-draft';
import { useSnapshot } from '../../shared/use-snapshot';
import { categoryOptions } from '../options';

async function saveCategory(
  change: Change,
  id: string | null,
  input: CategoryInput,
): Promise<void> {
  await (id ? editCategory(change, id, input) : createCategory(change, input));
}

function Removal({
  category: { id, kind, archived },
  all,
  onSaved,
}: {
  category: Category;
  all: Category[];
  onSaved: () => void;
}): ReactNode {
  const { t } = useText();
  const store = useStore();
  const [asking, setAsking] = useState(false);
  const archive = useAction(setCategoryArchived, {
    message: t(archived ? 'money.categories.restored' : 'money.categories.archivedNow'),
    undo: true,
    onSaved,
  });
  const remove = useAction(deleteCategory, {
    message: t('money.categories.deleted'),
    undo: true,
    onSaved,
  });
  const heirs = categoryOptions(all, kind).filter(({ value }) => value !== id);

  async function startRemoving(): Promise<void> {
    if ((await store.read(countCategoryRecords, id)) > 0) {
      setAsking(true);
    } else {
      await remove.run(id, null);
    }
  }

  return (
    <>
      <Card rows>
        <ListRow
          icon={Archive}
          tone="gray"
          title={t(archived ? 'common.unarchive' : 'common.archive')}
          onPress={() => void archive.run(id, !archived)}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          titleTone="danger"
          title={t('common.delete')}
          onPress={startRemoving}
        />
      </Card>
      <FieldError
        error={asking && heirs.length === 0 ? t('money.categories.onlyOne') : undefined}
      />
      {asking && heirs.length > 0 && (
        <OptionPicker
          title={t('money.categories.moveTo')}
          options={heirs}
          value={null}
          onChange={(heir) => void remove.run(id, heir)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function CategoryForm({
  category,
  all,
  kind,
}: {
  category: Category | undefined;
  all: Category[];
  kind: CategoryKind;
}): ReactNode {
  const { t } = useText();
  const { values, set, leave } = useDraft<CategoryInput>({
    name: category?.name ?? '',
    kind,
    icon: category?.icon ?? 'tag',
    color: category?.color ?? 'green',
  });
  const onSaved = (): void => leave('/categories');
  const save = useAction(saveCategory, { message: t('common.saved'), onSaved });
  const submit = (): void => void save.run(category?.id ?? null, values);
  return (
    <FormScreen
      title={t(category ? 'money.categories.edit' : 'money.categories.new')}
      accent="money"
      onSave={submit}
      error={save.errors.form}
    >
      {!category && (
        <Segmented
          label={t('money.type')}
          options={CATEGORY_KINDS.map((value) => ({ value, label: t(`money.types.${value}`) }))}
          value={values.kind}
          onChange={(chosen) => set({ kind: chosen })}
        />
      )}
      <TextField
        label={t('common.name')}
        autoFocus={!category}
        value={values.name}
        error={save.errors.name}
        onChangeText={(name) => set({ name })}
        onSubmitEditing={submit}
      />
      <IconField value={values.icon} tone={values.color} onChange={(icon) => set({ icon })} />
      <ColorField value={values.color} onChange={(color) => set({ color })} />
      {category && <Removal category={category} all={all} onSaved={onSaved} />}
    </FormScreen>
  );
}

/** Creates a category of the given `kind` or, given an `id`, edits one. */
export function CategoryFormScreen(): ReactNode {
  const { id, kind } = useLocalSearchParams<{ id?: string; kind?: string }>();
  const all = useSnapshot(listCategories);
  if (!all) {
    return <Screen />;
  }
  const category = all.find((candidate) => candidate.id === id);
  if (id && !category) {
    return <GoneScreen kind="money" />;
  }
  return (
    <CategoryForm
      category={category}
      all={all}
      kind={category?.kind ?? (kind === 'income' ? 'income' : 'expense')}
    />
  );
}
