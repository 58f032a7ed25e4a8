import { type ReactNode, useState } from 'react';

import type { TransactionInput } from '@/data/areas/money/ledger/transaction-values';
import {
  deleteTransactions,
  editTransaction,
  type NewTransaction,
  type Transaction,
} from '@/data/areas/money/ledger/transactions';
import { listPeople } from '@/data/areas/money/lists';
import { addPayment, type MatchAnswers } from '@/data/areas/money/matching/new-payment';
import { paymentOf } from '@/data/areas/money/matching/payments';
import { repeatTransaction, type Rhythm } from '@/data/areas/money/repeats/rules';
import { ruleForCorrection } from '@/data/areas/money/rules/offer';
import { addRule, type RuleValues } from '@/data/areas/money/rules/rules';
import { statedBalanceAfter } from '@/data/areas/money/stated/queries';
import { useLive } from '@/data/engine/live/live';
import type { Change } from '@/data/engine/store/change';
import type { Day } from '@/domain/calendar/days';
import type { Minor } from '@/domain/money/amount';
import { isForOthers } from '@/domain/money/people/shares';
import { useText } from '@/i18n';

import { useAction } from '../../shared/use-action';
import { InterestChip } from '../loans/interest-chip';
import { CashQuestion } from '../matching/cash-question';
import { MatchNotices } from '../matching/match-notices';
import { SourcesChip } from '../matching/sources-chip';
import { sharingWords } from '../people/wording';
import { PastSheet } from '../rules/past-sheet';
import { RuleOffer } from '../rules/rule-offer';
import { ContentForm } from './content-form';
import { DayNotices, RefundLine } from './entry-notices';
import type { EntryDraft, EntryStart } from './entry-start';
import { InstalmentsChip } from './instalments-chip';
import { LeftAfterLine } from './left-after-line';
import { RefundChip } from './option-chips';
import { RepeatChips } from './repeat-chips';
import { useEntry } from './use-entry';
import { useMatches } from './use-matches';

const HOME = '/money';

type Saved =
  | { input: NewTransaction; answers: MatchAnswers }
  | { id: string; changes: Partial<TransactionInput>; rule: Partial<RuleValues> | null };

/** Returns the id of the rule that was made with it, if one was. */
async function saveEntry(
  change: Change,
  saved: Saved,
  rhythm: Rhythm | null,
): Promise<string | null> {
  const row = await ('id' in saved
    ? editTransaction(change, saved.id, saved.changes)
    : addPayment(change, saved.input, rhythm ? {} : saved.answers));
  if (rhythm) {
    await repeatTransaction(change, row.id, rhythm);
  }
  return 'id' in saved && saved.rule ? addRule(change, saved.rule) : null;
}

/** Returns the day of the stated balance that held it, which therefore stays. */
async function deleteEntry(change: Change, row: Transaction): Promise<Day | undefined> {
  const stated = await statedBalanceAfter(change, row);
  await deleteTransactions(change, [row.id]);
  return stated?.day;
}

/** A saved expense, which the form either edits or adds a refund of. */
export interface Purchase {
  row: Transaction;
  refunded: Minor;
  isRefunding: boolean;
  toggleRefund: (draft: EntryDraft) => void;
}

interface EntryFormProps {
  start: EntryStart;
  initial: EntryDraft;
  hasCategory: boolean;
  edited?: Transaction;
  purchase?: Purchase;
}

export function EntryForm(props: EntryFormProps): ReactNode {
  const { start, initial, hasCategory, edited, purchase } = props;
  const wording = useText();
  const { t, format } = wording;
  const refundOf = purchase?.isRefunding ? purchase.row : undefined;
  const entry = useEntry(start, initial, {
    guessesAccount: !edited && !purchase,
    hasCategory,
    sharedAs: refundOf?.splits,
    refundOf,
  });
  const { draft, input, changes } = entry;
  const onSaved = (): void => entry.leave(HOME);
  const offer = edited ? ruleForCorrection(edited, changes) : null;
  const [wantsRule, setWantsRule] = useState(false);
  const [ruleId, setRuleId] = useState<string>();
  const save = useAction(saveEntry, {
    message: (made) => t(made ? 'filing.rule.saved' : 'common.saved'),
    undo: true,
    onSaved: (made) => (made ? setRuleId(made) : onSaved()),
  });
  const remove = useAction(deleteEntry, {
    message: (day) =>
      day
        ? t('money.entry.deletedBeforeStated', { day: format.day(day, 'short') })
        : t('money.entry.deleted'),
    undo: true,
    onSaved,
  });
  const [rhythm, setRhythm] = useState<Rhythm | null>(null);
  const added = !edited && !rhythm && input.amount > 0 ? input : null;
  const { matches, answers, setAnswers, accepted } = useMatches(entry, added);
  const accountId = accepted?.accountId ?? draft.accountId;

  const isInInstalments = draft.type === 'expense' && Boolean(draft.instalments);

  const people = useLive(listPeople);
  const handover =
    isForOthers(initial) && isForOthers(draft) && sharingWords(wording, draft, people);
  const loan = entry.accounts.find(
    ({ id, kind }) => draft.type === 'transfer' && id === draft.toAccountId && kind === 'debt',
  );
  const arriving = input.toAmount ?? entry.estimate(loan?.currency) ?? input.amount;

  function submit(): void {
    if (!edited) {
      const refundOfId = input.type === 'refund' ? refundOf?.id : null;
      void save.run({ input: { ...input, refundOfId }, answers }, rhythm);
    } else if (rhythm || Object.keys(changes).length > 0) {
      void save.run({ id: edited.id, changes, rule: wantsRule ? offer : null }, rhythm);
    } else {
      onSaved();
    }
  }

  return (
    <ContentForm
      entry={entry}
      title={handover || t(edited ? 'money.entry.edit' : 'money.entry.add')}
      {...(handover && { hasFixedType: true, noteLabel: t('common.note') })}
      isBanked={edited && paymentOf(edited).sightings.some(({ witness }) => witness === 'bank')}
      mainOptions={
        loan && (
          <InterestChip
            loan={loan}
            payment={{ id: edited?.id, day: draft.day, amount: arriving }}
            value={draft.loanInterest ?? null}
            onChange={(loanInterest) => entry.set({ loanInterest })}
          />
        )
      }
      home={HOME}
      accountId={accountId}
      options={
        <>
          {edited && <SourcesChip transaction={edited} onTakenApart={onSaved} />}
          <RefundChip entry={entry} onPress={purchase && (() => purchase.toggleRefund(draft))} />
          {!rhythm && <InstalmentsChip entry={entry} edited={edited} />}
          {!isInInstalments && (
            <RepeatChips
              repeatId={edited?.repeatId}
              day={draft.day}
              value={rhythm}
              onChange={setRhythm}
            />
          )}
        </>
      }
      notices={
        <>
          <MatchNotices
            isBrief
            matches={matches}
            answers={answers}
            accounts={entry.accounts}
            onChange={setAnswers}
          />
          <CashQuestion isBrief input={accepted ? null : added} accounts={entry.accounts} />
          {purchase && <RefundLine {...purchase} entry={entry} purchase={purchase.row} />}
          <DayNotices entry={entry} edited={edited} accountId={accountId} />
          <LeftAfterLine entry={entry} edited={edited ?? null} />
          {offer?.text && (
            <RuleOffer text={offer.text} isTaken={wantsRule} onChange={setWantsRule} />
          )}
          {ruleId && <PastSheet ruleId={ruleId} onClose={onSaved} />}
        </>
      }
      save={{ label: t('common.save'), onPress: submit }}
      remove={edited && { label: t('common.delete'), onPress: () => void remove.run(edited) }}
      errors={save.errors}
    />
  );
}
