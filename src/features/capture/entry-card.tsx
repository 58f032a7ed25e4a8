import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { match } from 'ts-pattern';

import { previewLifts } from '@/data/areas/capture/workout';
import { previewTick } from '@/data/areas/habits/ticks';
import type { TransactionInput } from '@/data/areas/money/ledger/transaction-values';
import { useLive, useAppContext } from '@/data/engine/live/live';
import type { CapturedEntry } from '@/domain/capture/entries';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { FieldError } from '@/ui/controls/field';
import { ListRow } from '@/ui/layout/list-row';
import { Accent, ControlFill, themedStyles } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';

import { AmountQuestion } from './amount-question';
import type { EditorProps } from './editor-props';
import { summaryOf } from './entry-summary';
import { BalanceEditor, BodyWeightEditor, GoalEditor } from './figure-editors';
import { MissingAccounts } from './missing-accounts';
import { MoneyDetails } from './money-details';
import { MoneyEditor } from './money-editor';
import { HabitEditor, NewHabitEditor, TaskDoneEditor, TaskEditor } from './plan-editors';
import { KIND_TONES } from './transcript';
import { WorkoutEditor } from './workout-editor';

interface EntryCardProps extends EditorProps<CapturedEntry> {
  /** The money entries above this one in the line. */
  earlier: TransactionInput[];
  open: boolean;
  /** It was spoken, and its amount has not been corrected. */
  mayBeMisheard: boolean;
  /** Shown with the editor: what else its words could be. */
  otherKinds: ReactNode;
  onToggle: () => void;
  onRemove: () => void;
}

/** One entry of the preview. It opens in place to be corrected. */
export function EntryCard({
  earlier,
  open,
  mayBeMisheard,
  otherKinds,
  onToggle,
  onRemove,
  ...props
}: EntryCardProps): ReactNode {
  const styles = useStyles();
  const { entry, records, errors, onChange } = props;
  const wording = useText();
  const { t } = wording;
  const { today, settings } = useAppContext();
  const habit = entry.kind === 'habit' ? entry : null;
  const tick = useLive(
    previewTick,
    habit?.habitId ?? '',
    habit?.day ?? today,
    habit?.quantity ?? null,
  );
  const matched = useLive(previewLifts, entry);
  const { icon, title, details, value } = summaryOf(entry, {
    ...wording,
    records,
    today,
    tick,
    matched,
    weightUnit: settings.weightUnit,
    hidesXp: settings.hidesXp,
  });
  const editor = match(entry)
    .with({ kind: 'habit' }, (chosen) => <HabitEditor {...props} entry={chosen} />)
    .with({ kind: 'task' }, (chosen) => <TaskEditor {...props} entry={chosen} />)
    .with({ kind: 'task-done' }, (chosen) => <TaskDoneEditor {...props} entry={chosen} />)
    .with({ kind: 'workout' }, (chosen) => <WorkoutEditor {...props} entry={chosen} />)
    .with({ kind: 'new-habit' }, (chosen) => <NewHabitEditor {...props} entry={chosen} />)
    .with({ kind: 'body-weight' }, (chosen) => <BodyWeightEditor {...props} entry={chosen} />)
    .with({ kind: 'goal' }, (chosen) => <GoalEditor {...props} entry={chosen} />)
    .with({ kind: 'balance' }, (chosen) => <BalanceEditor {...props} entry={chosen} />)
    .otherwise((chosen) => <MoneyEditor {...props} entry={chosen} />);
  const money = 'toAccountId' in entry ? entry : null;
  const asksCurrency = 'amount' in entry && entry.currency === null;
  const [problem] = Object.entries(errors).filter(
    ([field]) => !(field === 'currency' && asksCurrency) && (!open || !FIELDS_SHOWN.test(field)),
  );
  return (
    <Accent value={KIND_TONES[entry.kind]}>
      <View testID="entry" style={styles.card}>
        <ListRow
          icon={icon}
          title={title}
          subtitle={joinParts(...details)}
          value={value}
          largeValue={money !== null}
          onPress={onToggle}
        />
        {asksCurrency && (
          <Column gap={0} style={styles.more}>
            <Text variant="caption" tone={errors.currency ? 'danger' : 'warning'}>
              {t('capture.whichCurrency')}
            </Text>
            <Row wrap gap={6}>
              {entry.currencyChoices.map((currency) => (
                <Chip
                  key={currency}
                  label={currency}
                  onPress={() => onChange({ ...entry, currency })}
                />
              ))}
            </Row>
          </Column>
        )}
        {'amount' in entry && mayBeMisheard && <AmountQuestion entry={entry} onChange={onChange} />}
        {'amount' in entry && <MissingAccounts sorts={entry.missingAccounts} />}
        {money && !open && (
          <View style={styles.details}>
            <MoneyDetails {...props} entry={money} earlier={earlier} onMore={onToggle} />
          </View>
        )}
        {(open || problem) && (
          <ControlFill value="card">
            <Column gap={space.md} style={styles.more}>
              {open && editor}
              <FieldError error={problem?.[1]} />
              {open && otherKinds}
              {open && (
                <Row justify="space-between" wrap>
                  <Button
                    small
                    variant="ghost"
                    tone="danger"
                    icon={Trash}
                    label={t('capture.remove')}
                    onPress={onRemove}
                  />
                  <Button small variant="tinted" label={t('capture.close')} onPress={onToggle} />
                </Row>
              )}
            </Column>
          </ControlFill>
        )}
      </View>
    </Accent>
  );
}

/** An open editor shows these problems at their fields. */
const FIELDS_SHOWN =
  /^(amount|note|accountId|toAccountId|day|title|name|durationMin|quantity|value|instalments|shares)$/;

const useStyles = themedStyles((colors) => ({
  card: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  details: { paddingBottom: space.xs },
  more: { paddingTop: space.xs, paddingBottom: space.sm },
}));
