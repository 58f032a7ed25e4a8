import { AppState } from 'react-native';

import type { Pace } from '@/domain/importing/pace';

const BUSY_MS = 40;

/** Android stops timers while the app is away, and there is nothing to draw then anyway. */
function nextTurn(): Promise<void> {
  return new Promise((resolve) => {
    function go(): void {
      leaving.remove();
      resolve();
    }
    const leaving = AppState.addEventListener('change', go);
    if (AppState.currentState === 'background') {
      go();
    } else {
      setTimeout(go, 0);
    }
  });
}

/** Hands the thread back to the screen whenever it has been busy for a few frames. */
export function screenPace(onProgress?: (share: number) => void): Pace {
  let since = Date.now();
  return async (share) => {
    if (Date.now() - since > BUSY_MS) {
      onProgress?.(share);
      await nextTurn();
      since = Date.now();
    }
  };
}
