import { type ReactNode, useState } from 'react';

import { deleteTransactions, type Transaction } from '@/data/areas/money/ledger/transactions';
import { setEarlierDebt } from '@/data/areas/money/people/actions';
import type { PersonHistory } from '@/data/areas/money/people/history';
import { useAppContext } from '@/data/engine/live/live';
import { minor, parseAmount } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Segmented } from '@/ui/controls/segmented';
import { Sheet } from '@/ui/overlays/sheet';
import { CurrencyField } from '@/ui/pickers/currency-picker';
import { DateField } from '@/ui/pickers/date-picker';

import { AmountField } from '../../shared/amount-field';
import { useAction } from '../../shared/use-action';
import { closeAsking } from '../../shared/use-draft';

interface EarlierSheetProps {
  history: PersonHistory;
  edited: Transaction | null;
  onClose: () => void;
}

/** A debt that no payment here explains. */
export function EarlierSheet({ history, edited, onClose }: EarlierSheetProps): ReactNode {
  const { t, format } = useText();
  const { today, settings } = useAppContext();
  const { id, name } = history.person;
  const [initial] = useState({
    side: edited && !edited.shares ? 'youOwe' : 'owesYou',
    text: edited ? format.amountInput(edited.amount, edited.currency) : '',
    currency: edited?.currency ?? settings.baseCurrency,
    day: edited?.day ?? history.eve,
  });
  const [values, setValues] = useState(initial);
  const set = (patch: Partial<typeof values>): void => setValues({ ...values, ...patch });
  const { side, text, currency, day } = values;
  const undoable = { undo: true, onSaved: onClose };
  const save = useAction(setEarlierDebt, { ...undoable, message: t('common.saved') });
  const remove = useAction(deleteTransactions, { ...undoable, message: t('money.entry.deleted') });

  function submit(): void {
    const parsed = parseAmount(text, currency, format.marks);
    if (parsed.ok) {
      const amount = minor(side === 'owesYou' ? parsed.value : -parsed.value);
      void save.run(id, { amount, currency, day }, edited?.id);
    } else {
      save.setProblems({ amount: parsed.problem });
    }
  }

  return (
    <Sheet
      title={edited?.note ?? t('people.earlier.title')}
      onClose={() => closeAsking(values !== initial, onClose)}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <Segmented
        label={t('people.earlier.who')}
        options={(['owesYou', 'youOwe'] as const).map((value) => ({
          value,
          label: t(`people.${value}`, { name }),
        }))}
        value={side}
        onChange={(chosen) => set({ side: chosen })}
      />
      <AmountField
        label={t('common.amount')}
        autoFocus={!edited}
        currency={currency}
        value={text}
        error={save.errors.amount}
        onChangeText={(typed) => set({ text: typed })}
        onSubmitEditing={submit}
      />
      <CurrencyField
        label={t('common.currency')}
        value={currency}
        onChange={(chosen) => set({ currency: chosen })}
      />
      <DateField
        label={t('common.date')}
        value={day}
        max={today}
        onChange={(chosen) => set({ day: chosen })}
      />
      <Text variant="caption" tone="muted">
        {t('people.earlier.hint')}
      </Text>
      {edited && (
        <Button
          variant="ghost"
          tone="danger"
          label={t('common.delete')}
          onPress={() => void remove.run([edited.id])}
        />
      )}
    </Sheet>
  );
}
