import { router } from 'expo-router';

import { liveWorkoutInFull } from '@/data/areas/workouts/history';
import { startWorkout, type WorkoutOrigin } from '@/data/areas/workouts/live';
import { liveWorkout } from '@/data/areas/workouts/sessions';
import { useStore } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { confirm } from '@/ui/overlays/overlays';

import { useAction } from '../shared/use-action';

/** Starts a workout and opens it. While one is under way, offers that one instead. */
export function useStart(): (origin?: WorkoutOrigin) => Promise<void> {
  const { t } = useText();
  const store = useStore();
  const start = useAction(startWorkout);

  async function begin(origin?: WorkoutOrigin): Promise<boolean> {
    // The read waits its turn behind the write, and leaves the next screen's statements cached.
    const [{ ok }] = await Promise.all([start.run(origin), store.readCached(liveWorkoutInFull)]);
    return ok;
  }

  return async (origin) => {
    const proceed = (await store.readCached(liveWorkout))
      ? await confirm({
          title: t('workouts.live.alreadyTitle'),
          message: t('workouts.live.alreadyBody'),
          confirmLabel: t('workouts.live.resume'),
        })
      : await begin(origin);
    if (proceed) {
      router.push('/live-workout');
    }
  };
}
