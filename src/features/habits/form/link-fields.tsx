import type { ReactNode } from 'react';

import type { HabitInput } from '@/data/areas/habits/actions';
import { listCategories } from '@/data/areas/money/lists';
import { useLive } from '@/data/engine/live/live';
import { toggled } from '@/domain/collections';
import { HABIT_LINKS } from '@/domain/habits/schedule';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Chip } from '@/ui/controls/chip';
import { Field } from '@/ui/controls/field';
import { OptionField } from '@/ui/pickers/option-picker';

type Link = Pick<HabitInput, 'link' | 'linkCategoryIds'>;

interface LinkFieldsProps extends Link {
  onChange: (patch: Partial<Link>) => void;
}

function CategoryChips({ linkCategoryIds, onChange }: LinkFieldsProps): ReactNode {
  const { t } = useText();
  const chosen = linkCategoryIds ?? [];
  const categories = (useLive(listCategories) ?? []).filter(
    ({ id, kind, archived }) => kind === 'expense' && (!archived || chosen.includes(id)),
  );
  const toggle = (id: string): void => onChange({ linkCategoryIds: toggled(chosen, id) });
  return (
    <Field label={t('habits.form.categories')}>
      <Row wrap gap={6} role="group" aria-label={t('habits.form.categories')}>
        <Chip
          role="checkbox"
          label={t('habits.form.anyCategory')}
          selected={chosen.length === 0}
          onPress={() => onChange({ linkCategoryIds: null })}
        />
        {categories.map(({ id, name, icon }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            icon={icon}
            selected={chosen.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function LinkFields(props: LinkFieldsProps): ReactNode {
  const { t } = useText();
  const options = [null, ...HABIT_LINKS].map((value) => ({
    value,
    label: t(`habits.form.links.${value ?? 'none'}`),
  }));
  return (
    <>
      <OptionField
        label={t('habits.form.link')}
        options={options}
        value={props.link}
        onChange={(link) => props.onChange({ link })}
      />
      {props.link === 'noSpend' && <CategoryChips {...props} />}
    </>
  );
}
