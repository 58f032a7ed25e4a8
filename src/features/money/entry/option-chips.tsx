import Split from 'lucide-react-native/icons/split';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';

import { currenciesInUse } from '@/data/areas/rates/overview';
import { useLive } from '@/data/engine/live/live';
import type { Currency } from '@/domain/money/currency';
import { isForOthers } from '@/domain/money/people/shares';
import { categoryKindOf } from '@/domain/money/transactions';
import { useText } from '@/i18n';
import { Chip } from '@/ui/controls/chip';
import { CurrencyPicker } from '@/ui/pickers/currency-picker';
import type { PickerProps } from '@/ui/pickers/option-picker';

import type { TransactionForm } from './use-entry';

function UsedCurrencyPicker(picker: PickerProps<Currency>): ReactNode {
  const used = useLive(currenciesInUse);
  return used && <CurrencyPicker {...picker} suggested={used} />;
}

/** What few entries need: another currency, and a split. */
export function OptionChips({
  entry: { draft, others, set },
  onSplit,
}: {
  entry: TransactionForm;
  onSplit: () => void;
}): ReactNode {
  const { t } = useText();
  const [picking, setPicking] = useState(false);
  const isTransfer = draft.type === 'transfer';
  return (
    <>
      {(!isTransfer || others.accountAmount !== undefined) && (
        <Chip
          icon="coins"
          label={draft.currency}
          accessibilityLabel={`${t('common.currency')}: ${draft.currency}`}
          onPress={() => setPicking(true)}
        />
      )}
      {!isTransfer && !isForOthers(draft) && (
        <Chip icon={Split} label={t('money.entry.split')} onPress={onSplit} />
      )}
      {picking && (
        <UsedCurrencyPicker
          value={draft.currency}
          onChange={(currency) => set({ currency })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

/** Turns an expense into a refund and back, unless `onPress` has something else in mind. */
export function RefundChip({
  entry: { draft, setType },
  onPress,
}: {
  entry: TransactionForm;
  onPress?: () => void;
}): ReactNode {
  const { t } = useText();
  const isRefund = draft.type === 'refund';
  return (
    categoryKindOf(draft.type) === 'expense' &&
    (isRefund || !isForOthers(draft)) && (
      <Chip
        icon={Undo}
        tone="blue"
        label={t('money.types.refund')}
        selected={isRefund}
        onPress={onPress ?? (() => setType(isRefund ? 'expense' : 'refund'))}
      />
    )
  );
}
