import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Disc from 'lucide-react-native/icons/disc';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';

import { readingsOf } from '@/data/areas/workouts/body';
import { followedProgramme } from '@/data/areas/workouts/programmes';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';

import { weightText } from './wording';

/** The ways to programmes, body weight and the plate calculator. */
export function ToolRows(): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today, settings } = useAppContext();
  const programme = useLive(followedProgramme);
  const [weighed] = useLive(readingsOf, 'weight', 1) ?? [];
  return (
    <Card rows title={t('training.tools')}>
      <ListRow
        icon={CalendarRange}
        title={t('training.programme.title')}
        subtitle={programme?.name ?? t('training.programme.pitch')}
        chevron
        onPress={() => router.push('/programmes')}
      />
      <ListRow
        icon={Scale}
        title={t('training.body.title')}
        subtitle={
          weighed
            ? format.capitalize(format.relativeDay(weighed.day, today))
            : t('training.body.pitch')
        }
        value={weighed && weightText(wording, weighed.value, settings.weightUnit)}
        chevron
        onPress={() => router.push('/body')}
      />
      <ListRow
        icon={Disc}
        title={t('training.plates.title')}
        chevron
        onPress={() => router.push('/plates')}
      />
    </Card>
  );
}
