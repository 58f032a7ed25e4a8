import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import { inRegionalWords } from '@/domain/regional-words';
import { useText } from '@/i18n';
import { loadExerciseGuides } from '@/i18n/exercise-guides';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';

/** How a built-in exercise is done, and what it works. */
export function GuideCard({ exerciseId }: { exerciseId: string }): ReactNode {
  const { t, language } = useText();
  const { region } = useAppContext();
  const { data: guides } = useQuery({
    queryKey: ['exercise guides', language],
    queryFn: () => loadExerciseGuides(language),
    networkMode: 'always',
    staleTime: Infinity,
    structuralSharing: false,
  });
  const guide = guides?.[exerciseId];
  return (
    guide && (
      <Card title={t('training.howTo')}>
        <Text>{inRegionalWords(guide.how, language, region)}</Text>
        <Text variant="label" tone="workouts">
          {guide.muscles}
        </Text>
      </Card>
    )
  );
}
