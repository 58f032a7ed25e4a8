import Scale from 'lucide-react-native/icons/scale';
import { useMemo } from 'react';

import type { AccountDetail } from '@/data/areas/money/ledger/account-views';
import type { TransactionPage } from '@/data/areas/money/ledger/page';
import { type ListedBalance, statedHistory } from '@/data/areas/money/stated/history';
import { useLive } from '@/data/engine/live/live';
import { FIRST_DAY, LAST_DAY } from '@/domain/calendar/days';
import { useText } from '@/i18n';

import type { MarkRow } from '../list/list-items';
import { asShown, differenceWords } from './wording';

/** The account's stated balances, as far back as its list has been read. `onOpen` must be stable. */
export function useStatedRows(
  account: AccountDetail | null | undefined,
  page: TransactionPage | undefined,
  onOpen: (stated: ListedBalance) => void,
): MarkRow[] | undefined {
  const text = useText();
  const from = page?.hasMore === false ? FIRST_DAY : (page?.days.at(-1)?.day ?? LAST_DAY);
  const history = useLive(statedHistory, account?.id ?? '', from);
  return useMemo(
    () =>
      history?.map((stated) => ({
        id: stated.id,
        day: stated.day,
        laterIds: stated.laterIds,
        title: text.t(`money.stated.sources.${stated.source}`),
        subtitle: stated.isOrigin ? '' : differenceWords(text, stated),
        icon: Scale,
        tone: 'gray',
        value: text.format.money(asShown(account?.kind ?? 'bank', stated.amount), stated.currency),
        valueTone: 'muted',
        onPress: () => onOpen(stated),
      })),
    [history, account?.kind, text, onOpen],
  );
}
