import { Redirect, router, useLocalSearchParams } from 'expo-router';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';

import { contentIn } from '@/data/areas/money/ledger/content';
import {
  changeOccurrence,
  confirmOccurrence,
  setSkipped,
} from '@/data/areas/money/repeats/occurrence-actions';
import { type Bill, findBill } from '@/data/areas/money/repeats/views';
import { useAppContext } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Chip } from '@/ui/controls/chip';
import { Screen } from '@/ui/layout/screen';

import { GoneScreen } from '../../shared/gone-screen';
import { useAction } from '../../shared/use-action';
import { useSnapshot } from '../../shared/use-snapshot';
import { ContentForm } from '../entry/content-form';
import { DayNotices } from '../entry/entry-notices';
import { draftOf, type EntryStart, entryStart } from '../entry/entry-start';
import { useEntry } from '../entry/use-entry';

const HOME = '/money?tab=upcoming';

function OccurrenceForm({ start, bill }: { start: EntryStart; bill: Bill }): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const { id, rule } = bill;
  const entry = useEntry(start, draftOf(contentIn(rule), bill.dueDay, start, format), {
    hasCategory: true,
  });
  const isSkipped = bill.state === 'skipped';
  const onSaved = (): void => entry.leave(HOME);
  const save = useAction(changeOccurrence, { message: t('common.saved'), undo: true, onSaved });
  const post = useAction(confirmOccurrence, {
    message: t('budgets.repeats.posted'),
    undo: true,
    onSaved,
  });
  const skip = useAction(setSkipped, {
    message: t(isSkipped ? 'common.saved' : 'budgets.repeats.skipped'),
    undo: true,
    onSaved,
  });

  const { accountAmount, toAmount } = entry.input;
  // The second amounts are saved as they show, since another amount would otherwise drop them.
  const second = entry.changes.amount ? { accountAmount, toAmount } : {};
  const changes = { ...entry.changes, ...second, dueDay: entry.changes.day };
  const isDue = entry.draft.day <= today;
  const saving = {
    label: t('budgets.repeats.saveThis'),
    onPress: () => void save.run(id, changes),
  };
  const posting = {
    label: t(isDue ? 'common.confirm' : 'budgets.repeats.postNow'),
    onPress: () => void post.run(id, changes),
  };
  return (
    <ContentForm
      entry={entry}
      title={bill.title}
      hasFixedType
      home={HOME}
      day={{ title: t('budgets.repeats.dueDate'), shortcuts: 'future' }}
      isFolded
      mainOptions={
        <>
          <Chip
            icon={SkipForward}
            label={t(isSkipped ? 'budgets.repeats.unskip' : 'budgets.repeats.skip')}
            onPress={() => void skip.run(id, !isSkipped)}
          />
          <Chip
            icon={RepeatIcon}
            label={t('budgets.repeats.edit')}
            onPress={() => router.replace({ pathname: '/repeat-form', params: { id: rule.id } })}
          />
        </>
      }
      hint={t(isSkipped ? 'budgets.repeats.skipped' : 'budgets.repeats.onlyThis')}
      notices={isDue && <DayNotices entry={entry} accountId={entry.draft.accountId} />}
      save={isDue ? posting : saving}
      secondary={isDue ? saving : posting}
      errors={{ ...post.errors, ...save.errors }}
    />
  );
}

/** One occurrence of a repeat: confirm it, change it or skip it. */
export function OccurrenceFormScreen(): ReactNode {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const start = useSnapshot(entryStart);
  const bill = useSnapshot(findBill, id);
  if (!start || bill === undefined) {
    return <Screen />;
  }
  if (bill?.state === 'posted') {
    return <Redirect href={{ pathname: '/transaction-form', params: { id } }} />;
  }
  return bill && bill.state !== 'deleted' ? (
    <OccurrenceForm start={start} bill={bill} />
  ) : (
    <GoneScreen kind="money" />
  );
}
