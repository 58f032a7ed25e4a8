import type { ReactNode } from 'react';

import { Row } from '@/ui/content/stack';
import { useLargeText } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

import { BackupNotice } from '../backup';
import { FriendNews } from '../friends';
import { HabitsCard } from '../habits';
import { LeagueResult } from '../leagues';
import { SpentCard, ToCheckNotice, WorthCard } from '../money';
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

/** Spending and net worth, side by side unless the text is large. */
export function MoneyCards(): ReactNode {
  return useLargeText() ? (
    <>
      <Row>
        <SpentCard />
      </Row>
      <Row>
        <WorthCard />
      </Row>
    </>
  ) : (
    <Row align="stretch" gap={space.md}>
      <SpentCard />
      <WorthCard />
    </Row>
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
