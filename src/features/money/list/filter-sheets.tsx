import Tick from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';

import type { TransactionFilter } from '@/data/areas/money/ledger/filter';
import { useAppContext } from '@/data/engine/live/live';
import { dayParts, makeDay } from '@/domain/calendar/days';
import { toggled } from '@/domain/collections';
import { type Minor, parseAmount } from '@/domain/money/amount';
import { moneyMonthOf } from '@/domain/money/months';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Column, Row } from '@/ui/content/stack';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import type { Option } from '@/ui/controls/segmented';
import { ListRow } from '@/ui/layout/list-row';
import { Sheet } from '@/ui/overlays/sheet';
import { DateField } from '@/ui/pickers/date-picker';

import { AmountField } from '../../shared/amount-field';

function Buttons({ onClear, onDone }: { onClear: () => void; onDone: () => void }): ReactNode {
  const { t } = useText();
  return (
    <Row>
      <Button variant="secondary" label={t('common.clear')} onPress={onClear} />
      <Button grow label={t('common.done')} onPress={onDone} />
    </Row>
  );
}

interface ChoicesSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  values: Value[] | undefined;
  onChange: (values: Value[] | undefined) => void;
  onClose: () => void;
}

export function ChoicesSheet<Value extends string>({
  title,
  options,
  values = [],
  onChange,
  onClose,
}: ChoicesSheetProps<Value>): ReactNode {
  function toggle(value: Value): void {
    const next = toggled(values, value);
    onChange(next.length > 0 ? next : undefined);
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Buttons onClear={() => onChange(undefined)} onDone={onClose} />}
    >
      <Column gap={0}>
        {options.map(({ value, label, icon, tone }) => (
          <ListRow
            key={value}
            title={label}
            icon={icon}
            tone={tone}
            role="checkbox"
            aria-checked={values.includes(value)}
            accessory={values.includes(value) && <Icon icon={Tick} tone="accent" />}
            onPress={() => toggle(value)}
          />
        ))}
      </Column>
    </Sheet>
  );
}

interface FilterSheetProps {
  filter: TransactionFilter;
  onChange: (patch: TransactionFilter) => void;
  onClose: () => void;
}

export function DatesSheet({
  filter: { from, to },
  onChange,
  onClose,
}: FilterSheetProps): ReactNode {
  const { t } = useText();
  const { today, settings } = useAppContext();
  const { year } = dayParts(today);
  const presets = [
    { label: t('money.filters.thisMonth'), range: moneyMonthOf(today, settings.monthStartDay) },
    { label: t('money.filters.lastMonth'), range: moneyMonthOf(today, settings.monthStartDay, -1) },
    {
      label: t('money.filters.thisYear'),
      range: { from: makeDay(year, 1, 1), to: makeDay(year, 12, 31) },
    },
  ];
  const footer = (
    <Buttons onClear={() => onChange({ from: undefined, to: undefined })} onDone={onClose} />
  );
  return (
    <Sheet title={t('money.filters.dates')} onClose={onClose} footer={footer}>
      <Row wrap gap={6}>
        {presets.map(({ label, range }) => (
          <Chip
            key={label}
            label={label}
            selected={range.from === from && range.to === to}
            onPress={() => onChange(range)}
          />
        ))}
      </Row>
      <DateField
        label={t('money.filters.from')}
        value={from ?? null}
        max={to}
        onChange={(day) => onChange({ from: day })}
        onClear={() => onChange({ from: undefined })}
      />
      <DateField
        label={t('money.filters.to')}
        value={to ?? null}
        min={from}
        onChange={(day) => onChange({ to: day })}
        onClear={() => onChange({ to: undefined })}
      />
    </Sheet>
  );
}

export function AmountSheet({ filter, onChange, onClose }: FilterSheetProps): ReactNode {
  const { t, format } = useText();
  const currency = useAppContext().settings.baseCurrency;
  const textOf = (amount: Minor | undefined): string =>
    amount === undefined ? '' : format.amountInput(amount, currency);
  const [texts, setTexts] = useState({
    min: textOf(filter.minAmount),
    max: textOf(filter.maxAmount),
  });
  const [errors, setErrors] = useState<{ min?: string; max?: string }>({});

  function read(text: string): { amount?: Minor; error?: string } {
    const parsed = parseAmount(text, currency, format.marks, { allowZero: true });
    return parsed.ok
      ? { amount: parsed.value }
      : { error: text.trim() ? format.problem(parsed.problem) : undefined };
  }

  function apply(): void {
    const [min, max] = [read(texts.min), read(texts.max)];
    if ((min.amount ?? 0) > (max.amount ?? Infinity)) {
      max.error = t('money.filters.maxBelowMin');
    }
    setErrors({ min: min.error, max: max.error });
    if (!min.error && !max.error) {
      onChange({ minAmount: min.amount, maxAmount: max.amount });
      onClose();
    }
  }

  return (
    <Sheet
      title={t('common.amount')}
      onClose={onClose}
      footer={<Buttons onClear={() => setTexts({ min: '', max: '' })} onDone={apply} />}
    >
      {(['min', 'max'] as const).map((bound) => (
        <AmountField
          key={bound}
          label={t(`money.filters.${bound}`)}
          currency={currency}
          suffix={null}
          allowZero
          value={texts[bound]}
          error={errors[bound]}
          onChangeText={(text) => setTexts({ ...texts, [bound]: text })}
          onSubmitEditing={apply}
        />
      ))}
    </Sheet>
  );
}
