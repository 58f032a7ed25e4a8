import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { editRepeat, retimingOf, type RuleChanges } from '@/data/areas/money/repeats/editing';
import { createRepeat, deleteRepeat } from '@/data/areas/money/repeats/rules';
import type { Rule } from '@/data/areas/money/repeats/terms';
import { useAppContext, useStore } from '@/data/engine/live/live';
import { type Day, earlierOf } from '@/domain/calendar/days';
import { occurrencesWithin } from '@/domain/calendar/repeat';
import { changedFields } from '@/domain/changed-fields';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Screen } from '@/ui/layout/screen';
import { confirm, showMenu } from '@/ui/overlays/overlays';

import { GoneScreen } from '../../shared/gone-screen';
import { useAction } from '../../shared/use-action';
import { useSnapshot } from '../../shared/use-snapshot';
import { ContentForm } from '../entry/content-form';
import { RefundChip } from '../entry/option-chips';
import { ConfirmFirstChip } from '../entry/repeat-chips';
import { type TransactionForm, useEntry } from '../entry/use-entry';
import {
  expectedDraftOf,
  payDraftOf,
  type RepeatDraft,
  repeatDraftOf,
  type RepeatStart,
  repeatStart,
} from './repeat-draft';
import { EndChip, ScheduleChip } from './timing-chips';

const HOME = '/money?tab=upcoming';
/** More past dates than this are likelier a mistyped year than a wish to fill in the past. */
const MOST_PAST_UNASKED = 3;

function timingOf({ day: nextOn, schedule, endsOn, postsItself }: RepeatDraft) {
  return { nextOn, schedule, endsOn, postsItself };
}

/** What the forms of a new repeat and of a saved one have in common. */
function sharedParts(entry: TransactionForm<RepeatDraft>) {
  const hasEnd = entry.draft.endsOn !== null;
  return {
    entry,
    home: HOME,
    when: (
      <>
        <ScheduleChip entry={entry} />
        {hasEnd && <EndChip entry={entry} />}
      </>
    ),
    isFolded: true,
    mainOptions: (
      <ConfirmFirstChip
        postsItself={entry.draft.postsItself}
        onChange={(postsItself) => entry.set({ postsItself })}
      />
    ),
    options: (
      <>
        <RefundChip entry={entry} />
        {!hasEnd && <EndChip entry={entry} />}
      </>
    ),
  } as const;
}

function NewRepeatForm({ start, isPay }: { start: RepeatStart; isPay: boolean }): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const entry = useEntry(start, isPay ? payDraftOf(start) : repeatDraftOf(start, format), {});
  const create = useAction(createRepeat, {
    message: t('common.saved'),
    undo: true,
    onSaved: () => entry.leave(HOME),
  });
  const { day, schedule, endsOn } = entry.draft;
  const past = { from: day, to: earlierOf(endsOn ?? today, today) };
  const count = occurrencesWithin(day, schedule, past).length;
  const counted = { count, shown: format.number(count) };

  async function submit(): Promise<void> {
    const question = {
      title: t('budgets.repeats.addPast', counted),
      message: t('budgets.repeats.addPastWhy', { day: format.day(day, 'medium') }),
      confirmLabel: t('budgets.repeats.addThem'),
    };
    if (count <= MOST_PAST_UNASKED || (await confirm(question))) {
      await create.run({ ...entry.input, ...timingOf(entry.draft) });
    }
  }

  return (
    <ContentForm
      {...sharedParts(entry)}
      title={t('budgets.repeats.new')}
      noteLabel={t('common.name')}
      day={{ title: t('budgets.repeats.first'), shortcuts: 'future' }}
      notices={
        count > 0 && (
          <Text variant="caption" tone={count > MOST_PAST_UNASKED ? 'warning' : undefined}>
            {t('budgets.repeats.catchUp', counted)}
          </Text>
        )
      }
      save={{ label: t('common.save'), onPress: () => void submit() }}
      errors={create.errors}
    />
  );
}

/** Income that is awaited once, such as an invoice. It waits like a bill, and can be overdue. */
function ExpectedPaymentForm({ start }: { start: RepeatStart }): ReactNode {
  const { t } = useText();
  const entry = useEntry(start, expectedDraftOf(start), {});
  const create = useAction(createRepeat, {
    message: t('common.saved'),
    undo: true,
    onSaved: () => entry.leave(HOME),
  });
  const submit = (): void => void create.run({ ...entry.input, ...timingOf(entry.draft) });
  return (
    <ContentForm
      entry={entry}
      home={HOME}
      isFolded
      hasFixedType
      title={t('ahead.expected.new')}
      noteLabel={t('common.name')}
      day={{ title: t('ahead.expected.on'), shortcuts: 'future' }}
      hint={t('ahead.sum.expectedLeftOut')}
      save={{ label: t('common.save'), onPress: submit }}
      errors={create.errors}
    />
  );
}

function SavedRepeatForm({ start, rule }: { start: RepeatStart; rule: Rule }): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const store = useStore();
  const entry = useEntry(start, repeatDraftOf(start, format), { hasCategory: true });
  const onSaved = (): void => entry.leave(HOME);
  const edit = useAction(editRepeat, { message: t('common.saved'), undo: true, onSaved });
  const remove = useAction(deleteRepeat, {
    message: t('budgets.repeats.deleted'),
    undo: true,
    onSaved,
  });
  const dayName = (day: Day): string => format.day(day, 'short');

  async function submit(): Promise<void> {
    const timing = changedFields(timingOf(entry.initial), timingOf(entry.draft));
    const changes: RuleChanges = { ...entry.changes, ...timing };
    // What cannot be read here is refused, with its reason, by the edit itself.
    const retiming = await store.read(retimingOf, rule.id, changes).catch(() => null);
    if (!retiming?.clash) {
      await edit.run(rule.id, changes);
      return;
    }
    const { takenOn, followingOn } = retiming.clash;
    showMenu({
      title: t('budgets.repeats.alreadyOn', { day: dayName(takenOn) }),
      items: [
        {
          label: t('budgets.repeats.nextThen', { day: dayName(followingOn) }),
          onPress: () => void edit.run(rule.id, changes),
        },
        {
          label: t('budgets.repeats.againOn', { day: dayName(entry.draft.day) }),
          onPress: () => void edit.run(rule.id, { ...changes, postsAgain: true }),
        },
      ],
    });
  }

  async function askToDelete(): Promise<void> {
    const question = {
      title: t('budgets.repeats.delete'),
      message: t('budgets.repeats.waitingGo', { count: start.waiting }),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (start.waiting === 0 || (await confirm(question))) {
      await remove.run(rule.id);
    }
  }

  return (
    <ContentForm
      {...sharedParts(entry)}
      title={t('budgets.repeats.edit')}
      noteLabel={t('common.name')}
      day={{ title: t('budgets.repeats.next'), shortcuts: 'future', min: today }}
      hint={t('budgets.repeats.pastKept')}
      save={{ label: t('common.save'), onPress: () => void submit() }}
      remove={{ label: t('budgets.repeats.delete'), onPress: () => void askToDelete() }}
      errors={edit.errors}
    />
  );
}

/** Creates a repeating transaction or an expected payment or, given an `id`, edits one. */
export function RepeatFormScreen(): ReactNode {
  const { id, kind } = useLocalSearchParams<{ id?: string; kind?: string }>();
  const start = useSnapshot(repeatStart, id);
  if (!start) {
    return <Screen />;
  }
  if (!id) {
    return kind === 'expected' ? (
      <ExpectedPaymentForm start={start} />
    ) : (
      <NewRepeatForm start={start} isPay={kind === 'pay'} />
    );
  }
  return start.rule ? (
    <SavedRepeatForm start={start} rule={start.rule} />
  ) : (
    <GoneScreen kind="money" />
  );
}
