import Sparkles from 'lucide-react-native/icons/sparkles';

import { xpLevel } from '@/data/areas/xp/totals';
import type { Outcome, Store, Undoable } from '@/data/engine/store/store';
import type { Refusal } from '@/domain/refusal';
import { joinParts } from '@/domain/text';
import { currentText } from '@/i18n';
import { haptic } from '@/platform/feedback/haptics';
import {
  celebrate,
  confirm,
  hideSnackbar,
  showSnackbar,
  showToast,
  useOverlays,
} from '@/ui/overlays/overlays';

import { openPaywall } from './navigation';

/** Long enough for the later action to have shown its own Undo, which saves the trial. */
const UNDO_CHECK_DELAY_MS = 200;

/** Runs a write, and offers Retry for as long as the database fails it. */
export async function withRetry<Value>(
  write: () => Promise<Outcome<Value>>,
): Promise<Outcome<Value>> {
  const outcome = await write();
  if (outcome.ok || outcome.refusal.kind !== 'failed') {
    return outcome;
  }
  console.error(outcome.refusal.cause);
  haptic('error');
  const { t } = currentText();
  const again = await confirm({
    title: t('shell.writeFailed.title'),
    message: t('shell.writeFailed.body'),
    confirmLabel: t('common.retry'),
  });
  return again ? withRetry(write) : outcome;
}

/** `shownAtFields` is true where a form shows each problem beside its field. */
export function reportRefusal(refusal: Refusal, shownAtFields: boolean): void {
  if (refusal.kind === 'limit' || refusal.kind === 'readOnly') {
    openPaywall(refusal.limit, refusal.kind === 'readOnly' ? 'readOnly' : undefined);
  } else if (refusal.kind === 'invalid') {
    haptic('error');
    const [problem] = Object.values(refusal.problems);
    if (problem && (!shownAtFields || problem.code === 'missingRecord')) {
      showToast(currentText().format.problem(problem), 'error');
    }
  }
}

async function celebrateNewLevel(store: Store, gained: number): Promise<void> {
  const { level, earned } = await store.read(xpLevel);
  if (level > 1 && earned < gained) {
    const { t } = currentText();
    celebrate({
      icon: Sparkles,
      title: t('shell.levelUp', { level }),
      message: t('shell.levelUpBody'),
    });
  }
}

export async function takeBack({ undo }: Undoable): Promise<void> {
  const outcome = await withRetry(undo);
  if (!outcome.ok) {
    reportRefusal(outcome.refusal, false);
  }
}

/** Calls `onOutdated` once later changes rule the undo out. Returns the way to stop watching. */
export function watchUndo(store: Store, { canUndo }: Undoable, onOutdated: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isWatching = true;
  async function check(): Promise<void> {
    if (!(await canUndo()) && isWatching) {
      onOutdated();
    }
  }
  function checkSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(check, UNDO_CHECK_DELAY_MS);
  }
  const unsubscribe = store.subscribe(checkSoon);
  checkSoon();
  return () => {
    isWatching = false;
    clearTimeout(timer);
    unsubscribe();
  };
}

function showUndo(store: Store, done: Undoable, message: string, badge?: string): void {
  const action = { label: currentText().t('common.undo'), onPress: () => void takeBack(done) };
  const shown = { message, badge, action };
  showSnackbar(shown);
  const stopWatching = watchUndo(store, done, hideSnackbar);
  const unsubscribe = useOverlays.subscribe(({ snack }) => {
    if (snack !== shown) {
      stopWatching();
      unsubscribe();
    }
  });
}

export function reportSuccess(
  store: Store,
  outcome: Extract<Outcome<unknown>, { ok: true }>,
  message: string | undefined,
  offerUndo: boolean,
  quiet = false,
): void {
  const { t } = currentText();
  const xp = store.context.settings.hidesXp ? 0 : outcome.xp;
  const badge = xp > 0 ? t('common.xp', { amount: xp }) : undefined;
  if (offerUndo) {
    showUndo(store, outcome, message ?? t('common.saved'), badge);
  } else if (!quiet && (message ?? badge)) {
    showToast(joinParts(message, badge));
  }
  if (message ?? badge) {
    haptic('success');
  }
  if (xp > 0) {
    void celebrateNewLevel(store, xp);
  }
}
