import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useDeferredValue } from 'react';

import { recentWorkouts } from '@/data/areas/workouts/history';
import { nextWorkoutFilledIn } from '@/data/areas/workouts/next-workout';
import { liveWorkout } from '@/data/areas/workouts/sessions';
import { trainingTotals, weeklyCounts } from '@/data/areas/workouts/totals';
import { workoutsLeft } from '@/data/areas/workouts/usage';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { weekOf } from '@/domain/calendar/days';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { BarChart } from '@/ui/charts/bar-chart';
import { Button } from '@/ui/controls/button';
import { Card, SectionHeader } from '@/ui/layout/card';
import { Notice } from '@/ui/layout/notice';
import { space } from '@/ui/theme/tokens';

import { openPaywall } from '../shared/navigation';
import { LeadFigure } from './figures';
import { LiveWorkoutCard } from './home-cards';
import { MuscleCard } from './muscle-card';
import { NextCard } from './programmes/next-card';
import { TemplateList } from './template-list';
import { ToolRows } from './tool-rows';
import { useStart } from './use-start';
import { volumeText } from './wording';
import { WorkoutRow } from './workout-row';

const RECENT = 3;
const CHART_WEEKS = 8;
/** The free plan's count is mentioned only once it is nearly used. */
const FEW_LEFT = 3;

function WeekCard({ leads }: { leads: boolean }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today, settings } = useAppContext();
  const totals = useLive(trainingTotals, weekOf(today, settings.weekStart));
  const weeks = useLive(weeklyCounts, CHART_WEEKS);
  if (!totals || !weeks?.some(({ workouts }) => workouts > 0)) {
    return null;
  }
  return (
    <Card leads={leads ? 'workouts' : undefined} gap={space.md}>
      <LeadFigure
        label={t('workouts.countThisWeek')}
        value={format.number(totals.workouts)}
        detail={joinParts(
          totals.minutes > 0 && format.duration(totals.minutes),
          totals.volume > 0 && volumeText(wording, totals.volume, totals.unit),
        )}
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

function BelowTheFold(): ReactNode {
  const { t } = useText();
  const recent = useLive(recentWorkouts, RECENT) ?? [];
  return (
    <>
      <ToolRows />
      <MuscleCard />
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

export function TrainView(): ReactNode {
  const { t } = useText();
  const live = useLive(liveWorkout);
  const left = useLive(workoutsLeft);
  const next = useLive(nextWorkoutFilledIn);
  const start = useStart();
  // What cannot be in sight yet is read and drawn once the top has been shown.
  const isOpen = useDeferredValue(next !== undefined, false);
  if (next === undefined) {
    return null;
  }
  return (
    <>
      {next && <NextCard next={next} />}
      {live ? (
        <LiveWorkoutCard />
      ) : (
        <Button
          variant={next ? 'secondary' : 'primary'}
          icon={Play}
          label={t('workouts.start')}
          onPress={() => void start()}
        />
      )}
      {typeof left === 'number' && left <= FEW_LEFT && (
        <Notice
          tone="xp"
          text={t('workouts.left', { count: left })}
          action={{ label: t('plans.seePro'), onPress: () => openPaywall('workoutsPerMonth') }}
        />
      )}
      <WeekCard leads={!next} />
      <TemplateList />
      {isOpen && <BelowTheFold />}
    </>
  );
}
