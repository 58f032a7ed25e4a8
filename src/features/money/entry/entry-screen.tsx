import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Screen } from '@/ui/layout/screen';

import { GoneScreen } from '../../shared/gone-screen';
import { useSnapshot } from '../../shared/use-snapshot';
import { EntryForm } from './entry-form';
import { draftOf, type EntryParams, entryStart, newDraft } from './entry-start';

/** Adds a transaction or, given an `id`, edits one. */
export function EntryScreen(): ReactNode {
  const params = useLocalSearchParams<EntryParams>();
  const { format } = useText();
  const { today, settings } = useAppContext();
  const start = useSnapshot(entryStart, params.id);
  if (!start) {
    return <Screen />;
  }
  if (start.edited) {
    const given = start.edited.categoryId ? ['accountId', 'categoryId'] : ['accountId'];
    return <EntryForm start={start} initial={draftOf(start.edited, start, format)} given={given} />;
  }
  if (params.id) {
    return <GoneScreen kind="money" />;
  }
  return (
    <EntryForm
      start={start}
      initial={newDraft(start, params, today, settings.baseCurrency)}
      given={Object.keys(params)}
    />
  );
}
