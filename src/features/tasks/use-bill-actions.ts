import { router } from 'expo-router';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import { setBillPaid, setBillSkipped } from '@/data/areas/money/bills';
import type { AgendaItem } from '@/data/areas/tasks/entries';
import { useText } from '@/i18n';
import { showMenu } from '@/ui/overlays/overlays';

import { billHref } from '../shared/navigation';
import { type ActionOutcome, useAction } from '../shared/use-action';

export interface BillActions {
  setDone: (id: string, done: boolean) => Promise<ActionOutcome<void>>;
  open: (entry: Pick<AgendaItem, 'id'>) => void;
  offerMenu: (entry: AgendaItem) => void;
}

function open({ id }: Pick<AgendaItem, 'id'>): void {
  router.push(billHref(id));
}

/** What the row of a bill does in place of a task's actions. */
export function useBillActions(): BillActions {
  const { t } = useText();
  const tick = useAction(setBillPaid, {
    message: (_value, _id, done) =>
      t(done ? 'budgets.repeats.posted' : 'budgets.repeats.takenBack'),
  });
  const skip = useAction(setBillSkipped, { message: t('budgets.repeats.skipped'), undo: true });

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
