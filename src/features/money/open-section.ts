import { router } from 'expo-router';

export type SectionKey = 'now' | 'ahead' | 'past' | 'budgets' | 'worth' | 'upcoming' | 'goals';

/** From within the Money tab. */
export function openSection(tab: SectionKey): void {
  router.setParams({ tab });
}
