import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';

import type { TransactionInput } from '@/data/areas/money/ledger/transaction-values';
import {
  addTransaction,
  deleteTransactions,
  editTransaction,
} from '@/data/areas/money/ledger/transactions';
import { repeatTransaction, type Rhythm } from '@/data/areas/money/repeats/rules';
import { useAppContext } from '@/data/engine/live/live';
import type { Change } from '@/data/engine/store/change';
import { ZERO } from '@/domain/money/amount';
import { BACKSPACE, pressKey } from '@/domain/money/arithmetic';
import type { Draft } from '@/domain/money/draft';
import { firstVisibleDay } from '@/domain/plans/limits';
import type { ProblemCode } from '@/domain/problems';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { FieldError } from '@/ui/controls/field';
import { Segmented } from '@/ui/controls/segmented';
import { Screen } from '@/ui/layout/screen';
import { space } from '@/ui/theme/tokens';
import { useLatest } from '@/ui/use-latest';

import { AmountField } from '../../shared/amount-field';
import { goBack } from '../../shared/navigation';
import { type FieldErrors, useAction } from '../../shared/use-action';
import { AmountDisplay } from './amount-display';
import { CategoryChips } from './category-chips';
import { ConvertedLine } from './converted-line';
import { DetailChips } from './detail-chips';
import type { EntryStart } from './entry-start';
import { Keypad } from './keypad';
import { LeftAfterLine } from './left-after-line';
import { NoteField } from './note-field';
import { RepeatChips } from './repeat-chips';
import { useEntry } from './use-entry';

const TABS = ['expense', 'income', 'transfer'] as const;
/** Typing on cannot mend these, so they show at once and not only on saving. */
const SHOWN_WHILE_TYPING: (ProblemCode | undefined)[] = [
  'tooManyDecimals',
  'noDecimals',
  'tooLarge',
];

async function saveEntry(
  change: Change,
  id: string | null,
  input: TransactionInput,
  rhythm: Rhythm | null,
): Promise<void> {
  const row = await (id ? editTransaction(change, id, input) : addTransaction(change, input));
  if (rhythm) {
    await repeatTransaction(change, row.id, rhythm);
  }
}

export function EntryForm({
  start,
  initial,
  given,
}: {
  start: EntryStart;
  initial: Draft;
  given: string[];
}): ReactNode {
  const { t, format } = useText();
  const { today, plan } = useAppContext();
  const entry = useEntry(start, initial, given);
  const { draft, input, problems, others } = entry;
  const editedId = start.edited?.id ?? null;
  const onSaved = (): void => entry.leave();
  const save = useAction(saveEntry, { message: t('common.saved'), undo: true, onSaved });
  const remove = useAction(deleteTransactions, {
    message: t('money.entry.deleted'),
    undo: true,
    onSaved,
  });
  const [typing, setTyping] = useState(false);
  const [submitted, setSubmitted] = useState<Draft>();
  const [rhythm, setRhythm] = useState<Rhythm | null>(null);
  const canRepeat = draft.type !== 'refund' && !input.splits;
  const keyed = useRef(false);
  const body = useRef<ScrollView>(null);
  const { errors: lastErrors } = save;
  const errors: FieldErrors = submitted === draft ? lastErrors : {};
  const typedProblem = SHOWN_WHILE_TYPING.includes(problems.amount?.code)
    ? problems.amount
    : undefined;
  const amountError = typedProblem ? format.problem(typedProblem) : errors.amount;

  const onKey = useLatest((key: string) => {
    // As on a calculator, the first digit replaces the amount that the form opened with.
    const replaces =
      !keyed.current && draft.amount === initial.amount && key !== BACKSPACE && /[\d.,]/.test(key);
    keyed.current = true;
    entry.set({ amount: pressKey(replaces ? '' : draft.amount, key) });
    // On a short screen, choosing a category scrolls the amount out of view.
    body.current?.scrollTo({ y: 0 });
  });
  const onClear = useLatest(() => entry.set({ amount: '' }));

  function submit(): void {
    setSubmitted(draft);
    if (Object.keys(problems).length > 0) {
      save.setProblems(problems);
    } else {
      void save.run(editedId, input, canRepeat ? rhythm : null);
    }
  }

  const tabs = (
    <Segmented
      grow
      label={t('money.type')}
      options={TABS.map((value) => ({ value, label: t(`money.types.${value}`) }))}
      value={draft.type === 'refund' ? 'expense' : draft.type}
      onChange={entry.setType}
    />
  );
  const footer = (
    <>
      <FieldError error={errors.form} />
      {!typing && <Keypad onKey={onKey} onClear={onClear} />}
      <Row align="stretch">
        {editedId && (
          <IconButton
            icon={Trash}
            tone="danger"
            label={t('common.delete')}
            style={styles.remove}
            onPress={() => void remove.run([editedId])}
          />
        )}
        <Button grow label={t('common.save')} onPress={submit} />
      </Row>
    </>
  );
  return (
    <Screen
      accent="money"
      onClose={() => goBack('/money')}
      actions={tabs}
      footer={footer}
      scrollRef={body}
    >
      <Text level={1} style={styles.unseen}>
        {t(editedId ? 'money.entry.edit' : 'money.entry.add')}
      </Text>
      <Column gap={0}>
        <AmountDisplay
          text={draft.amount}
          amount={input.amount}
          currency={draft.currency}
          invalid={Boolean(amountError)}
          onChangeText={(amount) => entry.set({ amount })}
          onSubmit={submit}
        />
        {amountError ? (
          <Row justify="center" align="flex-start" style={styles.amountError}>
            <FieldError error={amountError} />
          </Row>
        ) : (
          <ConvertedLine entry={entry} />
        )}
        <Column gap={space.sm}>
          <FieldError error={errors.accountAmount} />
          <DetailChips entry={entry}>
            {canRepeat && (
              <RepeatChips repeatId={start.edited?.repeatId} value={rhythm} onChange={setRhythm} />
            )}
          </DetailChips>
          <FieldError
            error={errors.accountId ?? errors.toAccountId ?? errors.currency ?? errors.day}
          />
          {others.toAmount && (
            <AmountField
              label={t('money.entry.received')}
              currency={others.toAmount}
              value={draft.toAmount}
              placeholder={format.amountInput(
                entry.estimate(others.toAmount) ?? ZERO,
                others.toAmount,
              )}
              error={errors.toAmount}
              onChangeText={(toAmount) => entry.set({ toAmount })}
              onFocus={() => setTyping(true)}
              onBlur={() => setTyping(false)}
            />
          )}
          <NoteField entry={entry} error={errors.note} onTyping={setTyping} />
          {draft.type !== 'transfer' && <CategoryChips entry={entry} mostUsed={start.categories} />}
          <FieldError error={errors.categoryId ?? errors.splits} />
          <LeftAfterLine entry={entry} edited={start.edited} />
          {draft.day > today && <Text variant="caption">{t('money.entry.upcoming')}</Text>}
          {draft.day < firstVisibleDay(plan, today) && (
            <Text variant="caption" tone="warning">
              {t('money.entry.hidden')}
            </Text>
          )}
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  remove: { width: 52, height: 'auto' },
  amountError: { minHeight: 44, paddingTop: space.xs },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
