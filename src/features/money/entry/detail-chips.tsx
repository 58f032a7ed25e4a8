import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAppContext } from '@/data/engine/live/live';
import type { Day } from '@/domain/calendar/days';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Row } from '@/ui/content/stack';
import { Chip } from '@/ui/controls/chip';
import { DatePicker } from '@/ui/pickers/date-picker';

import { ACCOUNT_LOOKS, accountOptions } from '../options';
import { ChoicePicker } from './choice-picker';
import type { TransactionForm } from './use-entry';

/** On a narrower screen, icons would push the date onto a line of its own. */
const ICONS_FROM = 350;

type AccountField = 'accountId' | 'toAccountId';

/** What the draft's day is, where it is not simply the date of a payment made. */
export interface DayRules {
  title?: string;
  shortcuts?: 'past' | 'future';
  min?: Day;
}

interface DetailChipsProps {
  entry: TransactionForm;
  day?: DayRules;
  /** Further chips, at either end. */
  first?: ReactNode;
  last?: ReactNode;
}

/** Account and date; for a transfer, both accounts and the date. */
export function DetailChips({
  entry: { draft, accounts, set },
  day: dayRules,
  first,
  last,
}: DetailChipsProps): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const hasIcons = useWindowDimensions().width >= ICONS_FROM;
  const [open, setOpen] = useState<AccountField | 'day' | null>(null);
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
        icon={hasIcons ? ACCOUNT_LOOKS[account?.kind ?? 'bank'].icon : undefined}
        label={name}
        accessibilityLabel={`${titles[field]}: ${name}`}
        onPress={() => setOpen(field)}
      />
    );
  }

  return (
    <Row wrap gap={6}>
      {first}
      {(isTransfer || !draft.paidById) && accountChip('accountId')}
      {isTransfer && <Icon icon={ArrowRight} size={16} />}
      {isTransfer && accountChip('toAccountId')}
      <Chip
        icon={hasIcons ? Calendar : undefined}
        label={dayName}
        accessibilityLabel={`${dayRules?.title ?? t('common.date')}: ${dayName}`}
        onPress={() => setOpen('day')}
      />
      {last}
      {open === 'day' && (
        <DatePicker
          {...dayRules}
          value={draft.day}
          onChange={(day) => set({ day })}
          onClose={onClose}
        />
      )}
      {(open === 'accountId' || open === 'toAccountId') && (
        <ChoicePicker
          title={titles[open]}
          options={accountOptions(accounts, draft[open])}
          value={draft[open]}
          create={{ label: t('money.accounts.new'), href: '/account-form' }}
          onChange={(id) => set({ [open]: id })}
          onClose={onClose}
        />
      )}
    </Row>
  );
}
