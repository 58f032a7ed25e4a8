import { type ComponentType, Fragment, type ReactNode } from 'react';

import { offeredAbsence } from '@/data/areas/catch-up/backlog';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { HomeCard } from '@/domain/home-layout';

import { HabitsCard, RoutinesCard } from '../habits';
import { LeagueResult } from '../leagues';
import { MoneyCard } from '../money';
import { ReviewRow } from '../review';
import { TasksCard } from '../tasks';
import { LiveWorkoutCard, TrainingCard } from '../workouts';
import { FirstStepsCard } from './first-steps-card';
import { MissionsCard } from './missions-card';
import { FirstPrompt, useShowsFirstSteps } from './prompts';

/** While Home offers to catch up, it asks nothing else. */
function useMayAsk(): boolean {
  return useLive(offeredAbsence) === null;
}

/** What needs attention now, such as a workout in progress. Each draws nothing most of the time. */
export function Notices(): ReactNode {
  const mayAsk = useMayAsk();
  const { hidesXp } = useAppContext().settings;
  return (
    <>
      <LiveWorkoutCard />
      <FirstPrompt />
      {mayAsk && !hidesXp && <LeagueResult />}
    </>
  );
}

function Money(): ReactNode {
  return <MoneyCard mayAsk={useShowsFirstSteps() === false} />;
}

function Habits(): ReactNode {
  return <HabitsCard mayAsk={useMayAsk()} />;
}

const CARDS: Record<HomeCard, ComponentType> = {
  money: Money,
  habits: Habits,
  routines: RoutinesCard,
  tasks: TasksCard,
  workouts: TrainingCard,
  missions: MissionsCard,
  review: ReviewRow,
};

/** With `isFirst`, a new user's first steps follow the leading card. */
export function Cards({ cards, isFirst }: { cards: HomeCard[]; isFirst: boolean }): ReactNode {
  const showsSteps = useShowsFirstSteps() && isFirst;
  return cards.map((card, index) => {
    const Shown = CARDS[card];
    return (
      <Fragment key={card}>
        <Shown />
        {showsSteps && index === 0 && <FirstStepsCard />}
      </Fragment>
    );
  });
}
