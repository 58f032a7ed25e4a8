import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** A browser may refuse, as on a low battery, which is no reason to interrupt anyone. */
const ignore = (): void => undefined;

/** A browser drops the lock whenever the page is hidden, so it is taken again on each return. */
export function useScreenAwake(): void {
  const tag = useId();
  useEffect(() => {
    let taken = Promise.resolve();
    function take(): void {
      if (document.visibilityState === 'visible') {
        taken = activateKeepAwakeAsync(tag).catch(ignore);
      }
    }
    take();
    document.addEventListener('visibilitychange', take);
    return () => {
      document.removeEventListener('visibilitychange', take);
      taken.then(() => deactivateKeepAwake(tag)).catch(ignore);
    };
  }, [tag]);
}
