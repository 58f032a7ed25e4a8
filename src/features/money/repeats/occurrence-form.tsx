import { Redirect, router, useLocalSearchParams } from 'expo-router';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';

import {
  changeOccurrence,
  confirmOccurrence,
  type OccurrenceChange,
  setSkipped,
} from '@/data/areas/money/repeats/occurrence-actions';
import { type Bill, findBill } from '@/data/areas/money/repeats/views';
import { useAppContext } from '@/data/engine/live/live';
import { parseAmount } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Screen } from '@/ui/layout/screen';
import { DateField } from '@/ui/pickers/date-picker';

import { AmountField } from '../../shared/amount-field';
import { FormScreen } from '../../shared/form-screen';
import { GoneScreen } from '../../shared/gone-screen';
import { type ActionHandle, useAction } from '../../shared/use-action';
import { useDraft } from '../../shared/use-draft';
import { useSnapshot } from '../../shared/use-snapshot';
import { repeatsWords } from '../repeat-wording';

function OccurrenceForm({ bill }: { bill: Bill }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today } = useAppContext();
  const { id, rule, currency } = bill;
  const { values, set, leave } = useDraft({
    amount: format.amountInput(bill.amount, currency),
    dueDay: bill.dueDay,
  });
  const isSkipped = bill.state === 'skipped';
  const onSaved = (): void => leave('/money?tab=upcoming');
  const save = useAction(changeOccurrence, { message: t('common.saved'), onSaved });
  // Undo would leave a deleted transaction, and a rule that posts itself never makes one of those again.
  const post = useAction(confirmOccurrence, {
    message: t('budgets.repeats.posted'),
    undo: !rule.postsItself,
    onSaved,
  });
  const skip = useAction(setSkipped, {
    message: t(isSkipped ? 'common.saved' : 'budgets.repeats.skipped'),
    undo: !isSkipped,
    onSaved,
  });
  const errors = { ...post.errors, ...save.errors };

  function submit(action: Pick<ActionHandle<[string, OccurrenceChange], void>, 'run'>): void {
    const parsed = parseAmount(values.amount, currency, format.marks);
    save.setProblems(parsed.ok ? {} : { amount: parsed.problem });
    if (parsed.ok) {
      void action.run(id, { amount: parsed.value, dueDay: values.dueDay });
    }
  }

  const saving = { label: t('budgets.repeats.saveThis'), onPress: () => submit(save) };
  const isDue = values.dueDay <= today;
  const posting = {
    label: t(isDue ? 'common.confirm' : 'budgets.repeats.postNow'),
    onPress: () => submit(post),
  };
  const [main, other] = isDue ? [posting, saving] : [saving, posting];
  return (
    <FormScreen
      title={bill.title}
      eyebrow={isSkipped ? t('budgets.repeats.skipped') : repeatsWords(wording, rule.schedule)}
      accent="money"
      saveLabel={main.label}
      onSave={main.onPress}
      footer={<Button variant="secondary" {...other} />}
      error={
        errors.form ??
        errors.accountAmount ??
        errors.toAmount ??
        errors.accountId ??
        errors.toAccountId
      }
    >
      <AmountField
        label={t('common.amount')}
        currency={currency}
        value={values.amount}
        hint={t('budgets.repeats.onlyThis')}
        error={errors.amount}
        onChangeText={(amount) => set({ amount })}
        onSubmitEditing={main.onPress}
      />
      <DateField
        label={t('budgets.repeats.dueDate')}
        shortcuts="future"
        value={values.dueDay}
        error={errors.dueDay}
        onChange={(dueDay) => set({ dueDay })}
      />
      <Card rows>
        <ListRow
          icon={SkipForward}
          tone="gray"
          title={t(isSkipped ? 'budgets.repeats.unskip' : 'budgets.repeats.skip')}
          onPress={() => void skip.run(id, !isSkipped)}
        />
        <ListRow
          chevron
          icon={RepeatIcon}
          tone="gray"
          title={t('budgets.repeats.edit')}
          onPress={() => router.replace({ pathname: '/repeat-form', params: { id: rule.id } })}
        />
      </Card>
    </FormScreen>
  );
}

/** One occurrence of a repeat: confirm it, change it or skip it. */
export function OccurrenceFormScreen(): ReactNode {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const bill = useSnapshot(findBill, id);
  if (bill === undefined) {
    return <Screen />;
  }
  if (bill?.state === 'posted') {
    return <Redirect href={{ pathname: '/transaction-form', params: { id } }} />;
  }
  return bill && bill.state !== 'deleted' ? (
    <OccurrenceForm bill={bill} />
  ) : (
    <GoneScreen kind="money" />
  );
}
