import type { ReactNode } from 'react';

import { offeredAbsence } from '@/data/areas/catch-up/backlog';
import { useLive } from '@/data/engine/live/live';

import { HabitsCard } from '../habits';
import { LeagueResult } from '../leagues';
import { ReviewRow } from '../review';
import { TasksCard } from '../tasks';
import { LiveWorkoutCard, TrainingCard } from '../workouts';
import { MissionsCard } from './missions-card';
import { FirstPrompt } from './prompts';

/** While Home offers to catch up, it asks nothing else. */
function useMayAsk(): boolean {
  return useLive(offeredAbsence) === null;
}

/** What needs attention now, such as a workout in progress. Each draws nothing most of the time. */
export function Notices(): ReactNode {
  const mayAsk = useMayAsk();
  return (
    <>
      <LiveWorkoutCard />
      <FirstPrompt />
      {mayAsk && <LeagueResult />}
    </>
  );
}

/** What is due today: habits, then tasks. */
export function DayCards(): ReactNode {
  return (
    <>
      <HabitsCard mayAsk={useMayAsk()} />
      <TasksCard />
    </>
  );
}

export function ProgressCards(): ReactNode {
  return (
    <>
      <MissionsCard />
      <TrainingCard />
      <ReviewRow />
    </>
  );
}
