import { type AppStateStatus, Keyboard } from 'react-native';
import { create } from 'zustand';

import { currentText } from '@/i18n';
import { checkOwner, hidePreview, type OwnerCheck } from '@/platform/security/device-lock';
import { isLockOn, writeLockSetting } from '@/platform/security/lock-setting';

/** Long enough to pick a file or answer a message without being asked again. */
const GRACE_MS = 30_000;

interface Lock {
  /** Null until the setting is read. */
  enabled: boolean | null;
  locked: boolean;
  /** Out of the foreground, where the app switcher can see it. */
  away: boolean;
  /** When it went to the background. */
  leftAt: number | null;
  asking: boolean;
}

export const useLock = create<Lock>(() => ({
  enabled: null,
  locked: true,
  away: false,
  leftAt: null,
  asking: false,
}));

async function ask(): Promise<OwnerCheck> {
  if (useLock.getState().asking) {
    return 'refused';
  }
  useLock.setState({ asking: true });
  const check = await checkOwner(currentText().t('backup.lock.prompt')).catch(
    (): OwnerCheck => 'refused',
  );
  useLock.setState({ asking: false, leftAt: null });
  return check;
}

/** Removing a phone's screen lock takes its passcode, so a phone without one is let in. */
export async function unlock(): Promise<void> {
  if ((await ask()) !== 'refused') {
    useLock.setState({ locked: false });
  }
}

function apply(enabled: boolean): void {
  useLock.setState(({ locked }) => ({ enabled, locked: locked && enabled }));
  hidePreview(enabled).catch(console.error);
}

export async function loadLock(): Promise<void> {
  apply(await isLockOn());
}

/** Both ways need the owner, which also shows that they can get back in. */
export async function setLock(enabled: boolean): Promise<OwnerCheck> {
  const check = await ask();
  if (check === 'refused' || (enabled && check === 'noScreenLock')) {
    return check;
  }
  await writeLockSetting(enabled);
  apply(enabled);
  return 'passed';
}

/**
 * For each start of the screens. Android can recreate them while this state lives on, by then with
 * a prompt that will never answer and a return that nobody heard of.
 */
export async function startLock(): Promise<void> {
  useLock.setState({ asking: false });
  followAppState('active');
  await loadLock();
  if (useLock.getState().locked) {
    await unlock();
  }
}

export function followAppState(state: AppStateStatus): void {
  const { enabled, locked, leftAt, asking } = useLock.getState();
  // The system's own prompt takes the foreground, which is not the user leaving.
  if (state !== 'active') {
    const left = state === 'background' && !asking ? Date.now() : null;
    useLock.setState({ away: !asking, leftAt: leftAt ?? left });
    return;
  }
  const absence = leftAt === null ? 0 : Date.now() - leftAt;
  const locks = enabled === true && (absence >= GRACE_MS || absence < 0);
  useLock.setState({ away: false, leftAt: null, locked: locked || locks });
  if (locks) {
    Keyboard.dismiss();
    void unlock();
  }
}
