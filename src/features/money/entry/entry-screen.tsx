import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Content } from '@/data/areas/money/content-columns';
import { openBooks } from '@/data/areas/money/ledger/books';
import { contentOf } from '@/data/areas/money/ledger/content';
import { refundedOf } from '@/data/areas/money/ledger/refunds';
import type { Transaction } from '@/data/areas/money/ledger/transactions';
import type { Reader } from '@/data/engine/store/reader';
import { laterOf } from '@/domain/calendar/days';
import { type Minor, minor } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { Screen } from '@/ui/layout/screen';

import { GoneScreen } from '../../shared/gone-screen';
import { useSnapshot } from '../../shared/use-snapshot';
import { EntryForm } from './entry-form';
import {
  draftOf,
  type EntryDraft,
  type EntryParams,
  type EntryStart,
  entryStart,
  newDraft,
} from './entry-start';

interface SavedEntry {
  row: Transaction;
  content: Content;
  refunded: Minor;
}

async function savedEntry(db: Reader, id: string | undefined): Promise<SavedEntry | null> {
  const row = id ? await db.find('transactions', id) : null;
  if (!row) {
    return null;
  }
  const [books, refunded] = await Promise.all([openBooks(db, [row]), refundedOf(db, row)]);
  return { row, content: contentOf(books, row), refunded };
}

/** Edits a transaction. On a purchase, Refund swaps the form for that of a new, linked refund. */
function SavedEntryForm({ start, saved }: { start: EntryStart; saved: SavedEntry }): ReactNode {
  const { format } = useText();
  const { row, content, refunded } = saved;
  const { opens } = useLocalSearchParams<EntryParams>();
  const initial = draftOf(content, row.day, start, format);
  const [refund, setRefund] = useState(() => (opens === 'refund' ? refundFrom(initial) : null));

  /** An amount or a day that was given before the tap was meant for the refund. */
  function refundFrom(draft: EntryDraft): EntryDraft {
    const left = minor(row.amount - refunded);
    const rest = left > 0 ? format.amountInput(left, row.currency) : '';
    return {
      ...draft,
      type: 'refund',
      amount: draft.amount === initial.amount ? rest : draft.amount,
      accountAmount: '',
      categoryId: row.splits ? null : draft.categoryId,
      parts: [],
      shares: undefined,
      day: draft.day === row.day ? laterOf(row.day, start.today) : draft.day,
    };
  }

  const purchase = {
    row,
    refunded,
    isRefunding: refund !== null,
    toggleRefund: (draft: EntryDraft) => setRefund(refund ? null : refundFrom(draft)),
  };
  return (
    <EntryForm
      key={refund ? 'refund' : 'edit'}
      start={start}
      initial={refund ?? initial}
      hasCategory={initial.categoryId !== null}
      edited={refund ? undefined : row}
      purchase={row.type === 'expense' ? purchase : undefined}
    />
  );
}

/** Adds a transaction or, given an `id`, edits one. */
export function EntryScreen(): ReactNode {
  const params = useLocalSearchParams<EntryParams>();
  const start = useSnapshot(entryStart);
  const saved = useSnapshot(savedEntry, params.id);
  if (!start || saved === undefined) {
    return <Screen />;
  }
  if (params.id) {
    return saved ? <SavedEntryForm start={start} saved={saved} /> : <GoneScreen kind="money" />;
  }
  const initial = newDraft(start, params);
  return <EntryForm start={start} initial={initial} hasCategory={Boolean(params.categoryId)} />;
}
