import { router, useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactNode, useState } from 'react';

import type { Transaction } from '@/data/areas/money/ledger/transactions';
import { useText } from '@/i18n';
import { Chip } from '@/ui/controls/chip';

import { instalmentWords } from '../../shared/instalment-words';
import { planHref } from '../../shared/navigation';
import type { EntryParams } from './entry-start';
import { InstalmentsSheet } from './instalments-sheet';
import type { TransactionForm } from './use-entry';

interface InstalmentsChipProps {
  entry: TransactionForm;
  edited?: Transaction;
}

/** Shown on a card purchase only. */
export function InstalmentsChip({ entry, edited }: InstalmentsChipProps): ReactNode {
  const wording = useText();
  const { t } = wording;
  const { opens } = useLocalSearchParams<EntryParams>();
  const [isOpen, setOpen] = useState(opens === 'instalments');
  const { draft, input, accounts } = entry;
  const isOnCard = accounts.some(({ id, kind }) => id === draft.accountId && kind === 'card');
  if (draft.type !== 'expense' || draft.paidById || !(isOnCard || draft.instalments || isOpen)) {
    return null;
  }
  const words = instalmentWords(wording, input);
  return (
    <>
      <Chip
        icon={CalendarClock}
        label={words ?? t('instalments.title')}
        accessibilityLabel={words ? `${t('instalments.title')}: ${words}` : t('instalments.payIn')}
        selected={words !== null}
        onPress={() => setOpen(true)}
      />
      {edited?.instalments && (
        <Chip
          label={t('instalments.seePlan')}
          onPress={() => router.replace(planHref(edited.id))}
        />
      )}
      {isOpen && <InstalmentsSheet entry={entry} isNew={!edited} onClose={() => setOpen(false)} />}
    </>
  );
}
