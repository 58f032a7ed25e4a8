import type { ReactNode } from 'react';

import { BackupNotice } from '../backup';
import { FriendNews } from '../friends';
import { HabitsCard } from '../habits';
import { LeagueResult } from '../leagues';
import { ToCheckNotice } from '../money';
import { LapseNotice } from '../plans';
import { ReviewNotice, ReviewRow } from '../review';
import { TasksCard } from '../tasks';
import { LiveWorkoutCard, TrainingCard } from '../workouts';
import { MissionsCard } from './missions-card';

/** What needs attention now, such as a workout in progress. Each draws nothing most of the time. */
export function Notices(): ReactNode {
  return (
    <>
      <LiveWorkoutCard />
      <LapseNotice />
      <ToCheckNotice />
      <ReviewNotice />
      <FriendNews />
      <LeagueResult />
      <BackupNotice />
    </>
  );
}

/** What is due today: habits, then tasks. */
export function DayCards(): ReactNode {
  return (
    <>
      <HabitsCard />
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
