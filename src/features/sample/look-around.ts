import { finishOnboarding } from '@/data/areas/settings/actions';
import type { RegionDefaults } from '@/domain/region';
import type { Settings } from '@/domain/settings';

import { openSession, SAMPLE_DATABASE } from '../shared/session';

const SEED = 1;

type Choices = RegionDefaults & Pick<Settings, 'language'> & Partial<Pick<Settings, 'theme'>>;

/** Swaps the user's database for a made-up life that exists only in memory. */
export async function lookAround(choices: Choices): Promise<void> {
  const { language, baseCurrency, weekStart, weightUnit, theme } = choices;
  const kept = { language, baseCurrency, weekStart, weightUnit, theme: theme ?? 'dark' };
  const { generateLife, THREE_MONTHS } = await import('@/data/areas/sample/life');
  await openSession(SAMPLE_DATABASE, {
    async prepare(store) {
      await store.run(finishOnboarding, kept);
      await store.run(generateLife, THREE_MONTHS, SEED);
    },
  });
}
