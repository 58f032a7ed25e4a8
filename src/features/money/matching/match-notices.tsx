import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import type { Account } from '@/data/areas/money/lists';
import type { EntryMatch, MatchAnswers } from '@/data/areas/money/matching/new-payment';
import { isBill } from '@/domain/money/matching/payment';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { BriefNotice, Notice } from '@/ui/layout/notice';

interface MatchNoticesProps {
  matches: EntryMatch[];
  answers: MatchAnswers;
  accounts: Account[];
  isBrief?: boolean;
  onChange: (answers: MatchAnswers) => void;
}

export function isAccepted({ other, isSure }: EntryMatch, answers: MatchAnswers): boolean {
  return answers[other.id] ?? isSure;
}

/** Before a new entry is saved: the bill that it pays, or the record that it may repeat. */
export function MatchNotices({
  matches,
  answers,
  accounts,
  isBrief,
  onChange,
}: MatchNoticesProps): ReactNode {
  const { t, format } = useText();
  const Shown = isBrief ? BriefNotice : Notice;
  return matches.map((match) => {
    const { other } = match;
    const bill = other.sightings.find(isBill);
    const note = other.note ?? t('matching.noNote');
    const amount = format.money(other.amount, other.currency);
    const day = format.day((isAccepted(match, answers) && bill ? bill : other).day, 'short');
    const account = accounts.find(({ id }) => id === other.accountId)?.name ?? '';
    const answer = (isSame: boolean) => () => onChange({ ...answers, [other.id]: isSame });
    if (!isAccepted(match, answers)) {
      const isRefused = other.id in answers;
      return (
        <Shown
          key={other.id}
          icon={Unlink}
          tone={isRefused ? 'muted' : 'warning'}
          title={t(isRefused ? 'matching.entry.separate' : 'matching.entry.mayBe', { note })}
          text={joinParts(amount, account, day)}
          action={{ label: t('matching.entry.isSame'), onPress: answer(true) }}
        />
      );
    }
    const paysBill = bill?.type === 'expense';
    const billTitle = t(paysBill ? 'matching.entry.paysBill' : 'matching.entry.isExpected', {
      day,
    });
    return (
      <Shown
        key={other.id}
        icon={Link}
        tone="money"
        title={bill ? billTitle : t('matching.entry.isInBank', { account, day })}
        text={paysBill ? t('matching.entry.once') : t('matching.entry.onceAs', { note, amount })}
        action={{
          label: t(paysBill ? 'matching.entry.notThisBill' : 'matching.entry.notThisOne'),
          onPress: answer(false),
        }}
      />
    );
  });
}
