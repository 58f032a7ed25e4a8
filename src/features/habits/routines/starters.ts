import type { RoutineInput } from '@/data/areas/routines/actions';
import type { Translate } from '@/i18n';

const LOOKS = {
  morning: { icon: 'sun', color: 'yellow' },
  evening: { icon: 'moon', color: 'purple' },
} as const;

export function routineStarters(t: Translate): (RoutineInput & { key: string })[] {
  return (['morning', 'evening'] as const).map((key) => ({
    key,
    name: t(`habits.routines.starters.${key}.name`),
    ...LOOKS[key],
    steps: (['first', 'second', 'third'] as const).map((step) => ({
      kind: 'plain',
      title: t(`habits.routines.starters.${key}.${step}`),
    })),
  }));
}
