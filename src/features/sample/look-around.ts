import { finishOnboarding } from '@/data/areas/settings/actions';

import { openSession, SAMPLE_DATABASE } from '../shared/session';

const SEED = 1;

/** Swaps the user's database for a made-up life that exists only in memory. */
export async function lookAround(choices: Parameters<typeof finishOnboarding>[1]): Promise<void> {
  const { generateLife, THREE_MONTHS } = await import('@/data/areas/sample/life');
  await openSession(SAMPLE_DATABASE, {
    async prepare(store) {
      await store.run(finishOnboarding, choices);
      await store.run(generateLife, THREE_MONTHS, SEED);
    },
  });
}
