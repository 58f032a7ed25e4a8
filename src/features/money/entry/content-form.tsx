import type { Href } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ZERO } from '@/domain/money/amount';
import { BACKSPACE, pressKey } from '@/domain/money/arithmetic';
import { isForOthers } from '@/domain/money/people/shares';
import type { ProblemCode } from '@/domain/problems';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Chip } from '@/ui/controls/chip';
import { FieldError } from '@/ui/controls/field';
import { Segmented } from '@/ui/controls/segmented';
import { Screen } from '@/ui/layout/screen';
import { useKeyboardUp } from '@/ui/layout/use-keyboard-up';
import { useLargeText } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';
import { useLatest } from '@/ui/use-latest';

import { AmountField } from '../../shared/amount-field';
import { goBack } from '../../shared/navigation';
import type { FieldErrors } from '../../shared/use-action';
import { ChipScroller } from '../chip-scroller';
import { ShareChip, ShareLine } from '../people/share-chip';
import { AmountDisplay } from './amount-display';
import { CategoryChip, CategoryChips } from './category-chips';
import { ConvertedLine } from './converted-line';
import { type DayRules, DetailChips } from './detail-chips';
import { FarAmountLines } from './entry-notices';
import { type FormAction, type FormActions, FormKeys } from './form-keys';
import { Keypad, TALL_FROM } from './keypad';
import { LabelChips } from './label-chips';
import { NoteField } from './note-field';
import { OptionChips } from './option-chips';
import { SplitSheet } from './split-sheet';
import type { TransactionForm } from './use-entry';

const TABS = ['expense', 'income', 'transfer'] as const;
/** Typing on cannot mend these, so they show at once and not only on saving. */
const SHOWN_WHILE_TYPING: (ProblemCode | undefined)[] = [
  'tooManyDecimals',
  'noDecimals',
  'tooLarge',
];
/** Below this height every row counts. */
const ROOMY_FROM = 640;

/** `save` and `secondary` run only once every amount can be read. */
interface ContentFormProps extends FormActions {
  entry: TransactionForm;
  title: string;
  /** Shows the title in place of the choice of type. */
  hasFixedType?: boolean;
  /** Where closing leads when nothing came before. */
  home: Href;
  noteLabel?: string;
  day?: DayRules;
  /** Where a match would put the payment, if not in the draft's account. */
  accountId?: string;
  /** The bank has told of it. */
  isBanked?: boolean;
  /** Chips beside the account and the date. */
  when?: ReactNode;
  /** Shows the chosen category alone, and keeps the currency, Split and `options` behind More. */
  isFolded?: boolean;
  /** Chips under the note that are never folded. */
  mainOptions?: ReactNode;
  options?: ReactNode;
  hint?: string;
  /** What the user should know before saving. */
  notices?: ReactNode;
  errors: FieldErrors;
}

/**
 * The form of a transaction, a repeat and an occurrence. Whatever saving would decide is pinned
 * with Save: the category, the account, the day and any warning.
 */
export function ContentForm(props: ContentFormProps): ReactNode {
  const { entry, title, hasFixedType, isFolded, save, secondary, remove } = props;
  const { draft, initial, input, problems, others } = entry;
  const { t, format } = useText();
  const { height } = useWindowDimensions();
  const isKeyboardUp = useKeyboardUp();
  const isLarge = useLargeText();
  const compact = isLarge || isKeyboardUp || height < TALL_FROM;
  const [isUnfolded, setUnfolded] = useState(!isFolded);
  const [splitting, setSplitting] = useState(false);
  const [submitted, setSubmitted] = useState<unknown>();
  const keyed = useRef(false);
  const body = useRef<ScrollView>(null);
  const fieldsTop = useRef(0);
  useEffect(() => {
    body.current?.scrollTo({
      y: isKeyboardUp && (isLarge || height < ROOMY_FROM) ? fieldsTop.current : 0,
    });
  }, [isKeyboardUp, isLarge, height]);

  const unread = Object.entries(problems).map(([field, problem]) => [
    field,
    problem && format.problem(problem),
  ]);
  const refused: FieldErrors = unread.length > 0 ? Object.fromEntries(unread) : props.errors;
  const { amount, toAmount, note, ...elsewhere } = submitted === draft ? refused : {};
  const amountError = SHOWN_WHILE_TYPING.includes(problems.amount?.code) ? refused.amount : amount;

  const onKey = useLatest((key: string) => {
    // As on a calculator, the first digit replaces the amount that the form opened with.
    const replaces =
      !keyed.current && draft.amount === initial.amount && key !== BACKSPACE && /[\d.,]/.test(key);
    keyed.current = true;
    entry.set({ amount: pressKey(replaces ? '' : draft.amount, key) });
    body.current?.scrollTo({ y: 0 });
  });
  const onClear = useLatest(() => entry.set({ amount: '' }));
  const onSplit = (): void => setSplitting(true);

  function submit({ onPress }: FormAction): void {
    setSubmitted(draft);
    if (unread.length === 0) {
      onPress();
    } else {
      body.current?.scrollTo({ y: 0 });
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
  const options = (
    <>
      {props.mainOptions}
      {isUnfolded ? (
        <>
          <LabelChips entry={entry} />
          <OptionChips entry={entry} onSplit={onSplit} />
          {draft.type !== 'transfer' && (
            <ShareChip payment={input} isBanked={props.isBanked} onChange={entry.set} />
          )}
          {props.options}
        </>
      ) : (
        <Chip icon={Ellipsis} label={t('common.more')} onPress={() => setUnfolded(true)} />
      )}
    </>
  );
  const hasCategory = draft.type !== 'transfer' && !isForOthers(draft);
  // What comes and goes is above the chips, so that they never move under a finger.
  const decided = (
    <Column gap={0}>
      {props.notices}
      <ShareLine payment={input} />
      <FarAmountLines entry={entry} />
      {hasCategory && !isFolded && (
        <CategoryChips entry={entry} compact={compact} onSplit={onSplit} />
      )}
      <DetailChips
        entry={{ ...entry, draft: { ...draft, accountId: props.accountId ?? draft.accountId } }}
        day={props.day}
        first={hasCategory && isFolded && <CategoryChip entry={entry} onSplit={onSplit} />}
        last={props.when}
      />
    </Column>
  );
  // Large text would fill the screen with them, so there they scroll with the rest.
  const footer = (
    <>
      <FieldError error={Object.values(elsewhere)[0] ?? (others.toAmount ? undefined : toAmount)} />
      {!isLarge && decided}
      <FormKeys
        keypad={isKeyboardUp ? null : <Keypad onKey={onKey} onClear={onClear} />}
        isBeside={height < ROOMY_FROM && !isLarge}
        save={{ ...save, onPress: () => submit(save) }}
        secondary={secondary && { ...secondary, onPress: () => submit(secondary) }}
        remove={remove}
      />
    </>
  );
  return (
    <Screen
      accent="money"
      onClose={() => goBack(props.home)}
      {...(hasFixedType ? { title } : { actions: tabs })}
      footer={footer}
      scrollRef={body}
    >
      {!hasFixedType && (
        <Text level={1} style={styles.unseen}>
          {title}
        </Text>
      )}
      <Column gap={0}>
        <AmountDisplay
          text={draft.amount}
          amount={input.amount}
          currency={draft.currency}
          compact={compact}
          invalid={Boolean(amountError)}
          onChangeText={(text) => entry.set({ amount: text })}
          onSubmit={() => submit(save)}
        />
        {amountError ? (
          <Row justify="center" align="flex-start" style={styles.amountError}>
            <FieldError error={amountError} />
          </Row>
        ) : (
          <ConvertedLine entry={entry} compact={compact} />
        )}
        {isLarge && decided}
        <View onLayout={({ nativeEvent }) => void (fieldsTop.current = nativeEvent.layout.y)}>
          <Column gap={space.xs}>
            {others.toAmount && (
              <AmountField
                label={t('money.entry.received')}
                currency={others.toAmount}
                value={draft.toAmount}
                placeholder={format.amountInput(
                  entry.estimate(others.toAmount) ?? ZERO,
                  others.toAmount,
                )}
                error={toAmount}
                onChangeText={(text) => entry.set({ toAmount: text })}
              />
            )}
            {(!hasFixedType || props.noteLabel !== undefined) && (
              <NoteField entry={entry} label={props.noteLabel ?? t('common.note')} error={note} />
            )}
            {height < ROOMY_FROM ? (
              <ChipScroller>{options}</ChipScroller>
            ) : (
              <Row wrap gap={6}>
                {options}
              </Row>
            )}
            {props.hint ? <Text variant="caption">{props.hint}</Text> : null}
          </Column>
        </View>
      </Column>
      {splitting && <SplitSheet entry={entry} onClose={() => setSplitting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  amountError: { minHeight: 28, paddingTop: space.xs },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
