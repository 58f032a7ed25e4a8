import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { type CategoryInput, createCategory, editCategory } from '@/data/areas/money/categories';
import { type Category, listCategories } from '@/data/areas/money/lists';
import type { Change } from '@/data/engine/store/change';
import { CATEGORY_KINDS, type CategoryKind } from '@/domain/money/categories';
import { useText } from '@/i18n';
import { Segmented } from '@/ui/controls/segmented';
import { TextField } from '@/ui/controls/text-field';
import { Screen } from '@/ui/layout/screen';
import { ColorField, IconField } from '@/ui/pickers/appearance-pickers';

import { FormScreen } from '../../shared/form-screen';
import { GoneScreen } from '../../shared/gone-screen';
import { useAction } from '../../shared/use-action';
import { useDraft } from '../../shared/use-draft';
import { useSnapshot } from '../../shared/use-snapshot';
import { Removal } from './removal';

async function saveCategory(
  change: Change,
  id: string | null,
  whole: CategoryInput,
  edits: Partial<CategoryInput>,
): Promise<void> {
  await (id ? editCategory(change, id, edits) : createCategory(change, whole));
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
  const { values, touched, set, leave } = useDraft<CategoryInput>({
    name: category?.name ?? '',
    kind,
    icon: category?.icon ?? 'tag',
    color: category?.color ?? 'green',
  });
  const onSaved = (): void => leave('/categories');
  const save = useAction(saveCategory, { message: t('common.saved'), onSaved });
  const submit = (): void => void save.run(category?.id ?? null, values, touched);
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
