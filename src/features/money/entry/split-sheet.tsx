import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';

import { byId } from '@/domain/collections';
import { categoryKindOf, MAX_SPLITS } from '@/domain/money/transactions';
import { useText } from '@/i18n';
import { Button, IconButton } from '@/ui/controls/button';
import { FieldError } from '@/ui/controls/field';
import { ListRow } from '@/ui/layout/list-row';
import { Sheet } from '@/ui/overlays/sheet';
import { OptionPicker } from '@/ui/pickers/option-picker';

import { AmountField } from '../../shared/amount-field';
import { categoryName } from '../../shared/names';
import { categoryOptions } from '../options';
import type { TransactionForm } from './use-entry';

/** The first category takes what the others leave, so the parts always add up. */
export function SplitSheet({
  entry,
  onClose,
}: {
  entry: TransactionForm;
  onClose: () => void;
}): ReactNode {
  const { t, format } = useText();
  const { draft, input, set } = entry;
  const { parts, currency } = draft;
  const [picking, setPicking] = useState<'first' | 'part' | null>(null);
  const categories = byId(entry.categories);
  const first = categories.get(draft.categoryId ?? '');
  const taken = [draft.categoryId, ...parts.map(({ categoryId }) => categoryId)];
  const options = categoryOptions(entry.categories, categoryKindOf(draft.type)).filter(
    ({ value }) => !taken.includes(value),
  );
  const rest = input.splits?.[0]?.amount ?? input.amount;
  const isOver = input.amount > 0 && rest <= 0;

  const pick = (categoryId: string): void =>
    set(
      picking === 'first' || !first
        ? { categoryId }
        : { parts: [...parts, { categoryId, amount: '' }] },
    );

  function finish(): void {
    set({ parts: parts.filter(({ amount }) => amount.trim() !== '') });
    onClose();
  }

  return (
    <Sheet
      title={t('money.entry.splitTitle')}
      onClose={finish}
      footer={<Button label={t('common.done')} onPress={finish} />}
    >
      <ListRow
        title={categoryName(t, first)}
        subtitle={t('money.entry.rest')}
        icon={first?.icon ?? 'tag'}
        tone={first?.color ?? 'gray'}
        value={format.money(rest, currency)}
        valueTone={isOver ? 'danger' : undefined}
        onPress={() => setPicking('first')}
      />
      <FieldError error={isOver ? format.problem({ code: 'splitsDoNotAddUp' }) : undefined} />
      {parts.map((part, index) => {
        const name = categoryName(t, categories.get(part.categoryId));
        const remove = (): void => set({ parts: parts.filter((other) => other !== part) });
        return (
          <AmountField
            key={`${index} ${part.categoryId}`}
            label={name}
            icon={categories.get(part.categoryId)?.icon}
            autoFocus={part.amount === ''}
            currency={currency}
            value={part.amount}
            onChangeText={(amount) =>
              set({ parts: parts.map((other) => (other === part ? { ...part, amount } : other)) })
            }
            suffix={
              <IconButton
                icon={X}
                variant="ghost"
                label={t('money.entry.removePart', { name })}
                onPress={remove}
              />
            }
          />
        );
      })}
      {options.length > 0 && taken.length < MAX_SPLITS && (
        <Button
          small
          variant="secondary"
          icon={Plus}
          label={t('money.entry.addPart')}
          onPress={() => setPicking('part')}
        />
      )}
      {picking && (
        <OptionPicker
          title={t('money.category')}
          options={options}
          value={null}
          onChange={pick}
          onClose={() => setPicking(null)}
        />
      )}
    </Sheet>
  );
}
