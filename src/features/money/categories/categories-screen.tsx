import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { type Category, listCategories } from '@/data/areas/money/lists';
import { useLive } from '@/data/engine/live/live';
import { CATEGORY_KINDS, type CategoryKind } from '@/domain/money/categories';
import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { Segmented } from '@/ui/controls/segmented';
import { Card, SectionHeader } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Screen } from '@/ui/layout/screen';

import { goBack } from '../../shared/navigation';

function CategoriesCard({ categories }: { categories: Category[] }): ReactNode {
  return (
    categories.length > 0 && (
      <Card rows>
        {categories.map(({ id, name, icon, color }) => (
          <ListRow
            key={id}
            title={name}
            icon={icon}
            tone={color}
            chevron
            onPress={() => router.push({ pathname: '/category-form', params: { id } })}
          />
        ))}
      </Card>
    )
  );
}

export function CategoriesScreen(): ReactNode {
  const { t } = useText();
  const [kind, setKind] = useState<CategoryKind>('expense');
  const categories = (useLive(listCategories) ?? []).filter((category) => category.kind === kind);
  const archived = categories.filter((category) => category.archived);
  return (
    <Screen
      title={t('money.categories.title')}
      accent="money"
      onBack={() => goBack('/accounts')}
      actions={
        <IconButton
          icon={Plus}
          variant="tinted"
          label={t('money.categories.add')}
          onPress={() => router.push(`/category-form?kind=${kind}`)}
        />
      }
      header={
        <Segmented
          tabs
          label={t('money.type')}
          options={CATEGORY_KINDS.map((value) => ({ value, label: t(`money.types.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      }
    >
      <CategoriesCard categories={categories.filter((category) => !category.archived)} />
      {archived.length > 0 && <SectionHeader title={t('money.archived')} />}
      <CategoriesCard categories={archived} />
    </Screen>
  );
}
