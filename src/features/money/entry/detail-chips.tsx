import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { currenciesInUse } from '@/data/areas/rates/overview';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { Currency } from '@/domain/money/currency';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Row } from '@/ui/content/stack';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { CurrencyPicker } from '@/ui/pickers/currency-picker';
import { DatePicker } from '@/ui/pickers/date-picker';
import { OptionPicker, type PickerProps } from '@/ui/pickers/option-picker';

import { ACCOUNT_LOOKS, accountOptions } from '../options';
import type { TransactionForm } from './use-entry';

type AccountField = 'accountId' | 'toAccountId';

function UsedCurrencyPicker(picker: PickerProps<Currency>): ReactNode {
  const used = useLive(currenciesInUse);
  return used && <CurrencyPicker {...picker} suggested={used} />;
}

/** Currency, account and date; for a transfer, both accounts and the date. */
export function DetailChips({
  entry: { draft, accounts, others, set },
  children,
}: {
  entry: TransactionForm;
  /** Further chips. */
  children?: ReactNode;
}): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const [open, setOpen] = useState<AccountField | 'currency' | 'day' | null>(null);
  const onClose = (): void => setOpen(null);
  const isTransfer = draft.type === 'transfer';
  const titles = {
    accountId: t(isTransfer ? 'money.entry.from' : 'money.account'),
    toAccountId: t('money.entry.to'),
  };
  const dayName = format.capitalize(format.relativeDay(draft.day, today));

  function accountChip(field: AccountField): ReactNode {
    const account = accounts.find(({ id }) => id === draft[field]);
    const name = account?.name ?? t('money.entry.chooseAccount');
    return (
      <Chip
        icon={ACCOUNT_LOOKS[account?.kind ?? 'bank'].icon}
        label={name}
        accessibilityLabel={`${titles[field]}: ${name}`}
        onPress={() => setOpen(field)}
      />
    );
  }

  return (
    <Row wrap justify="center">
      {(!isTransfer || others.accountAmount !== undefined) && (
        <Chip
          icon="coins"
          label={draft.currency}
          accessibilityLabel={`${t('common.currency')}: ${draft.currency}`}
          onPress={() => setOpen('currency')}
        />
      )}
      {accountChip('accountId')}
      {isTransfer && <Icon icon={ArrowRight} size={16} />}
      {isTransfer && accountChip('toAccountId')}
      <Chip
        icon={Calendar}
        label={dayName}
        accessibilityLabel={`${t('common.date')}: ${dayName}`}
        onPress={() => setOpen('day')}
      />
      {children}
      {open === 'currency' && (
        <UsedCurrencyPicker
          value={draft.currency}
          onChange={(currency) => set({ currency })}
          onClose={onClose}
        />
      )}
      {open === 'day' && (
        <DatePicker value={draft.day} onChange={(day) => set({ day })} onClose={onClose} />
      )}
      {(open === 'accountId' || open === 'toAccountId') && (
        <OptionPicker
          title={titles[open]}
          options={accountOptions(accounts, draft[open])}
          value={draft[open]}
          onChange={(id) => set({ [open]: id })}
          onClose={onClose}
          footer={
            <Button
              small
              variant="secondary"
              icon={Plus}
              label={t('money.accounts.new')}
              onPress={() => router.push('/account-form')}
            />
          }
        />
      )}
    </Row>
  );
}
