import CalendarIcon from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';

import { moneyInputOf } from '@/data/areas/capture/money-input';
import type { TransactionInput } from '@/data/areas/money/ledger/transaction-values';
import { entryMatches } from '@/data/areas/money/matching/new-payment';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { MoneyEntry } from '@/domain/capture/entries';
import { cluesOf } from '@/domain/capture/preview';
import { likelyAccounts } from '@/domain/money/account-guess';
import { categoryKindOf } from '@/domain/money/transactions';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Chip } from '@/ui/controls/chip';
import { DatePicker } from '@/ui/pickers/date-picker';
import { OptionPicker } from '@/ui/pickers/option-picker';
import { space } from '@/ui/theme/tokens';

import { CashQuestion, isAccepted, MatchNotices } from '../money';
import { AccountChips } from './account-chips';
import { type EditorProps, optionsOf } from './editor-props';
import { moneyDay } from './money-summary';

interface MoneyDetailsProps extends Omit<EditorProps<MoneyEntry>, 'errors'> {
  /** The money entries above this one in the line. */
  earlier: TransactionInput[];
  onMore: () => void;
}

/** What the app guessed about a payment, each a tap from being changed. */
export function MoneyDetails({
  entry,
  records,
  earlier,
  onChange,
  onMore,
}: MoneyDetailsProps): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const [picking, setPicking] = useState<'account' | 'category' | 'day' | null>(null);
  const set = (patch: Partial<MoneyEntry>): void => onChange({ ...entry, ...patch });
  const { answers = {}, guess, kind } = entry;
  const input = moneyInputOf(entry, format.marks);
  const matches = useLive(entryMatches, input) ?? [];
  const match = matches.findLast((one) => isAccepted(one, answers));

  const nameOf = (id: string | null | undefined): string | undefined =>
    records.accounts.find((account) => account.id === id)?.name;
  const accountId = match?.accountId ?? entry.accountId ?? guess?.accountId ?? null;
  const likely = likelyAccounts(
    cluesOf(entry, records.accounts),
    records.accounts,
    records.lessons,
  );
  const categories = records.categories.filter((one) => one.kind === categoryKindOf(kind));
  const category = categories.find(
    ({ id }) => id === (entry.categoryId ?? match?.other.categoryId),
  );
  const isFiledAsMatch = category !== undefined && category.id === match?.other.categoryId;
  // What someone else paid left none of the user's accounts.
  const hasAccount = !entry.sharing?.paidBy;
  const offersAccounts = hasAccount && !match && kind !== 'transfer' && likely.length > 1;
  const route = (kind === 'transfer' ? [accountId, entry.toAccountId] : [accountId])
    .map((id) => nameOf(id) ?? t('capture.whichAccount'))
    .join(' → ');
  const picker = { onClose: () => setPicking(null) };
  return (
    <Column gap={space.xs}>
      {offersAccounts && (
        <AccountChips
          accounts={likely}
          value={accountId}
          onChange={(id) => set({ accountId: id })}
        />
      )}
      {offersAccounts && guess && !entry.accountId && (
        <Text variant="caption">
          {t(`matching.guess.${guess.reason}`, {
            account: nameOf(accountId) ?? '',
            currency: entry.currency ?? '',
            category: category?.name ?? '',
          })}
        </Text>
      )}
      <MatchNotices
        matches={matches}
        answers={answers}
        accounts={records.accounts}
        onChange={(given) => set({ answers: given })}
      />
      <CashQuestion input={match ? null : input} earlier={earlier} accounts={records.accounts} />
      <Row wrap gap={6}>
        {kind !== 'transfer' && !entry.person && !isFiledAsMatch && (
          <Chip
            icon={category?.icon ?? 'tag'}
            label={category?.name ?? t('capture.fields.category')}
            onPress={() => setPicking('category')}
          />
        )}
        {hasAccount && !offersAccounts && (
          <Chip
            icon="landmark"
            label={route}
            onPress={kind === 'transfer' ? onMore : () => setPicking('account')}
          />
        )}
        <Chip
          icon={CalendarIcon}
          label={moneyDay(entry, { t, format, today })}
          onPress={() => setPicking('day')}
        />
        <Chip label={t('capture.more')} onPress={onMore} />
      </Row>
      {picking === 'account' && (
        <OptionPicker
          {...picker}
          title={t('capture.fields.account')}
          options={optionsOf(likely)}
          value={accountId}
          onChange={(id) => set({ accountId: id })}
        />
      )}
      {picking === 'category' && (
        <OptionPicker
          {...picker}
          title={t('capture.fields.category')}
          options={optionsOf(categories)}
          value={category?.id}
          onChange={(categoryId) => set({ categoryId })}
        />
      )}
      {picking === 'day' && (
        <DatePicker {...picker} value={entry.day} onChange={(day) => set({ day })} />
      )}
    </Column>
  );
}
