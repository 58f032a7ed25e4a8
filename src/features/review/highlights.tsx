import Medal from 'lucide-react-native/icons/medal';
import type { ReactNode } from 'react';

import type { Review } from '@/data/areas/review/review';
import { useAppContext } from '@/data/engine/live/live';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';

import { AREA_LOOKS } from '../shared/area-looks';
import { setText } from '../workouts';

const MOST_BESTS = 3;

/** What was done, a row each. An area with nothing to say has none. */
export function Highlights({ bests, training, tasks, xp }: Review): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { weightUnit } = useAppContext().settings;
  const rows = [
    ...bests.slice(0, MOST_BESTS).map(({ exercise, set }) => ({
      icon: Medal,
      tone: 'yellow' as const,
      title: `${exercise.name}, ${setText(wording, set, exercise.measure, weightUnit)}`,
      subtitle: t('review.best'),
    })),
    training?.workouts && {
      ...AREA_LOOKS.workouts,
      title: t('workouts.count', { count: training.workouts }),
      subtitle: joinParts(
        training.minutes > 0 && format.duration(training.minutes),
        training.sets > 0 && t('review.sets', { count: training.sets }),
        training.volume > 0 && `${format.number(training.volume)} ${training.unit}`,
      ),
    },
    tasks &&
      tasks.done + tasks.left > 0 && {
        ...AREA_LOOKS.tasks,
        title: t('review.tasks', { count: tasks.done }),
        subtitle: tasks.left > 0 ? t('review.left', { count: tasks.left }) : '',
      },
    xp > 0 && {
      icon: 'star' as const,
      tone: 'xp' as const,
      title: t('review.xp', { amount: format.number(xp) }),
    },
  ].flatMap((row) => row || []);
  return (
    rows.length > 0 && (
      <Card rows testID="review-highlights">
        {rows.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </Card>
    )
  );
}
