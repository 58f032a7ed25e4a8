import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { recentWorkouts } from '@/data/areas/workouts/history';
import { liveWorkout } from '@/data/areas/workouts/sessions';
import { trainingTotals, weeklyCounts } from '@/data/areas/workouts/totals';
import { workoutsLeft } from '@/data/areas/workouts/usage';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { weekOf } from '@/domain/calendar/days';
import { useText } from '@/i18n';
import { BarChart } from '@/ui/charts/bar-chart';
import { Button } from '@/ui/controls/button';
import { Card, SectionHeader } from '@/ui/layout/card';
import { Notice } from '@/ui/layout/notice';
import { space } from '@/ui/theme/tokens';

import { openPaywall } from '../shared/navigation';
import { Figures } from './figures';
import { LiveWorkoutCard } from './home-cards';
import { TemplateList } from './template-list';
import { useStart } from './use-start';
import { volumeText } from './wording';
import { WorkoutRow } from './workout-row';

const RECENT = 3;
const CHART_WEEKS = 8;
/** The free plan's count is mentioned only once it is nearly used. */
const FEW_LEFT = 3;

function WeekCard(): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today, settings } = useAppContext();
  const totals = useLive(trainingTotals, weekOf(today, settings.weekStart));
  const weeks = useLive(weeklyCounts, CHART_WEEKS);
  if (!totals || !weeks?.some(({ workouts }) => workouts > 0)) {
    return null;
  }
  return (
    <Card title={t('workouts.thisWeek')} gap={space.md}>
      <Figures
        figures={[
          { label: t('workouts.title'), value: format.number(totals.workouts) },
          { label: t('workouts.duration'), value: format.duration(totals.minutes) },
          {
            label: t('workouts.volume'),
            value: totals.volume > 0 ? volumeText(wording, totals.volume, totals.unit) : '–',
          },
        ]}
      />
      <BarChart
        label={t('workouts.perWeek')}
        height={44}
        series={[{ label: t('workouts.title') }]}
        groups={weeks.map(({ from, workouts }) => ({
          label: format.day(from, 'short'),
          values: [workouts],
        }))}
        formatValue={(count) => t('workouts.count', { count })}
        formatAxis={(count) => (Number.isInteger(count) ? String(count) : '')}
      />
    </Card>
  );
}

export function TrainView(): ReactNode {
  const { t } = useText();
  const live = useLive(liveWorkout);
  const left = useLive(workoutsLeft);
  const recent = useLive(recentWorkouts, RECENT) ?? [];
  const start = useStart();
  return (
    <>
      {live ? (
        <LiveWorkoutCard />
      ) : (
        <Button icon={Play} label={t('workouts.start')} onPress={() => void start()} />
      )}
      {typeof left === 'number' && left <= FEW_LEFT && (
        <Notice
          tone="xp"
          text={t('workouts.left', { count: left })}
          action={{ label: t('plans.seePro'), onPress: () => openPaywall('workoutsPerMonth') }}
        />
      )}
      <WeekCard />
      <TemplateList />
      {recent.length > 0 && (
        <>
          <SectionHeader title={t('workouts.recent')} />
          <Card rows>
            {recent.map((summary) => (
              <WorkoutRow key={summary.id} summary={summary} />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
