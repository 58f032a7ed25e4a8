import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';

import { NO_CATEGORY, type TransactionFilter } from '@/data/areas/money/ledger/filter';
import type { Account, Category } from '@/data/areas/money/lists';
import { listPayees } from '@/data/areas/money/payees/directory';
import { listTags } from '@/data/areas/tags/tags';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { exponentOf } from '@/domain/money/currency';
import { TRANSACTION_TYPES } from '@/domain/money/transactions';
import { useText } from '@/i18n';
import { Chip } from '@/ui/controls/chip';
import type { Option } from '@/ui/controls/segmented';
import { OptionPicker } from '@/ui/pickers/option-picker';

import { ChipScroller } from '../chip-scroller';
import { accountOption, categoryOption } from '../options';
import { AmountSheet, ChoicesSheet, DatesSheet } from './filter-sheets';

interface FilterBarProps {
  filter: TransactionFilter;
  accounts: Account[];
  categories: Category[];
  onChange: (filter: TransactionFilter) => void;
}

type Facet = 'account' | 'category' | 'payee' | 'tag' | 'type' | 'dates' | 'amount';

function summaryOf(options: Option<string>[], values: string[] = []): string | undefined {
  const first = options.find(({ value }) => value === values[0])?.label;
  return first && values.length > 1 ? `${first} +${values.length - 1}` : first;
}

export function FilterBar({ filter, accounts, categories, onChange }: FilterBarProps): ReactNode {
  const { t, format } = useText();
  const base = useAppContext().settings.baseCurrency;
  const [open, setOpen] = useState<Facet | null>(null);
  const patch = (change: TransactionFilter): void => onChange({ ...filter, ...change });
  const onClose = (): void => setOpen(null);
  const { from, to, minAmount, maxAmount, currency } = filter;

  const accountChoices = accounts.map(accountOption);
  const uncategorized: Option<string> = {
    value: NO_CATEGORY,
    label: t('seeds.uncategorized'),
    icon: 'tag',
    tone: 'gray',
  };
  const categoryChoices = [...categories.map(categoryOption), uncategorized];
  const [payees = [], tags = []] = [useLive(listPayees), useLive(listTags)].map((labels) =>
    labels?.map(({ id, name }) => ({ value: id, label: name })),
  );
  const typeChoices = TRANSACTION_TYPES.map((value) => ({
    value,
    label: t(`money.types.${value}`),
  }));
  const openEnded =
    (from && t('money.filters.since', { day: format.day(from) })) ??
    (to && t('money.filters.until', { day: format.day(to) }));
  const bound = (sign: string, amount?: number): string =>
    amount === undefined ? '' : `${sign} ${format.number(amount / 10 ** exponentOf(base), 4)}`;
  const facets: [Facet, string, string | undefined][] = [
    ['account', t('money.account'), summaryOf(accountChoices, filter.accountIds)],
    ['category', t('money.category'), summaryOf(categoryChoices, filter.categoryIds)],
    ['payee', t('filing.payee.title'), summaryOf(payees, filter.payeeIds)],
    ['tag', t('filing.tag.title'), summaryOf(tags, filter.tagIds)],
    ['type', t('money.type'), summaryOf(typeChoices, filter.types)],
    ['dates', t('money.filters.dates'), from && to ? format.range({ from, to }) : openEnded],
    ['amount', t('common.amount'), `${bound('≥', minAmount)} ${bound('≤', maxAmount)}`.trim()],
  ];
  const unused = [payees.length === 0 && 'payee', tags.length === 0 && 'tag'];
  const isFiltered = Boolean(currency) || facets.some(([, , summary]) => summary);
  return (
    <>
      <ChipScroller>
        {isFiltered && (
          <Chip
            icon={X}
            label={t('common.clear')}
            accessibilityLabel={t('money.filters.clear')}
            onPress={() => onChange({ text: filter.text })}
          />
        )}
        {currency ? (
          <Chip label={currency} selected onPress={() => patch({ currency: undefined })} />
        ) : null}
        {facets
          .filter(([facet]) => !unused.includes(facet))
          .map(([facet, name, summary]) => (
            <Chip
              key={facet}
              label={summary || name}
              accessibilityLabel={summary ? `${name}: ${summary}` : name}
              selected={Boolean(summary)}
              onPress={() => setOpen(facet)}
            />
          ))}
      </ChipScroller>
      {open === 'account' && (
        <ChoicesSheet
          title={t('money.account')}
          options={accountChoices}
          values={filter.accountIds}
          onChange={(accountIds) => patch({ accountIds })}
          onClose={onClose}
        />
      )}
      {open === 'category' && (
        <ChoicesSheet
          title={t('money.category')}
          options={categoryChoices}
          values={filter.categoryIds}
          onChange={(categoryIds) => patch({ categoryIds })}
          onClose={onClose}
        />
      )}
      {open === 'payee' && (
        <OptionPicker
          title={t('filing.payee.title')}
          options={[{ value: '', label: t('common.all') }, ...payees]}
          value={filter.payeeIds?.[0] ?? ''}
          onChange={(id) => patch({ payeeIds: id ? [id] : undefined })}
          onClose={onClose}
        />
      )}
      {open === 'tag' && (
        <ChoicesSheet
          title={t('filing.tag.title')}
          options={tags}
          values={filter.tagIds}
          onChange={(tagIds) => patch({ tagIds })}
          onClose={onClose}
        />
      )}
      {open === 'type' && (
        <ChoicesSheet
          title={t('money.type')}
          options={typeChoices}
          values={filter.types}
          onChange={(types) => patch({ types })}
          onClose={onClose}
        />
      )}
      {open === 'dates' && <DatesSheet filter={filter} onChange={patch} onClose={onClose} />}
      {open === 'amount' && <AmountSheet filter={filter} onChange={patch} onClose={onClose} />}
    </>
  );
}
