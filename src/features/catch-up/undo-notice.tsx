import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect, useState } from 'react';

import { useStore } from '@/data/engine/live/live';
import type { Store, Undoable } from '@/data/engine/store/store';
import { useText } from '@/i18n';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { Notice } from '@/ui/layout/notice';

import { takeBack, watchUndo } from '../shared/feedback';

/** Its effects take longer to see than a snackbar lasts, so its Undo stays until the app closes. */
export const lastCatchUp = new WeakMap<Store, Undoable>();

export function UndoNotice(): ReactNode {
  const { t } = useText();
  const store = useStore();
  const [done] = useState(() => lastCatchUp.get(store));
  const [canUndo, setCanUndo] = useState(false);
  useEffect(() => {
    void done?.canUndo().then(setCanUndo);
    return done && watchUndo(store, done, () => setCanUndo(false));
  }, [store, done]);
  if (!done || !canUndo) {
    return null;
  }

  const undo = (): void => {
    ignoreSecondTap();
    lastCatchUp.delete(store);
    setCanUndo(false);
    void takeBack(done);
  };

  return (
    <Notice
      icon={CircleCheck}
      tone="xp"
      text={t('catchUp.done')}
      action={{ label: t('catchUp.undoAll'), onPress: undo }}
    />
  );
}
