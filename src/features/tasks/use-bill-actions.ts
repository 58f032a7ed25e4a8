import { router } from 'expo-router';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import { setBillTicked } from '@/data/areas/money/matching/take-apart';
import { setSkipped } from '@/data/areas/money/repeats/occurrence-actions';
import type { AgendaItem } from '@/data/areas/tasks/entries';
import { useText } from '@/i18n';
import { showMenu } from '@/ui/overlays/overlays';

import { type ActionOutcome, useAction } from '../shared/use-action';

export interface BillActions {
  setDone: (id: string, done: boolean) => Promise<ActionOutcome<void>>;
  open: (entry: Pick<AgendaItem, 'id'>) => void;
  offerMenu: (entry: AgendaItem) => void;
}

function open({ id }: Pick<AgendaItem, 'id'>): void {
  router.push({ pathname: '/occurrence-form', params: { id } });
}

/** What the row of a bill does in place of a task's actions. */
export function useBillActions(): BillActions {
  const { t } = useText();
  const tick = useAction(setBillTicked, {
    message: (_value, _id, done) =>
      t(done ? 'budgets.repeats.posted' : 'budgets.repeats.takenBack'),
  });
  const skip = useAction(setSkipped, { message: t('budgets.repeats.skipped'), undo: true });

  function offerMenu(entry: AgendaItem): void {
    const skipItem = {
      label: t('budgets.repeats.skip'),
      icon: SkipForward,
      onPress: () => void skip.run(entry.id, true),
    };
    showMenu({
      title: entry.title,
      items: [
        { label: t('common.edit'), icon: 'pencil', onPress: () => open(entry) },
        ...(entry.completedOn ? [] : [skipItem]),
      ],
    });
  }

  return { setDone: tick.run, open, offerMenu };
}
