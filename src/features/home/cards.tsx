import type { ComponentType, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { offeredAbsence } from '@/data/areas/catch-up/backlog';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { HomeCard } from '@/domain/home-layout';
import { Column } from '@/ui/content/stack';

import { HabitsCard, RoutinesCard } from '../habits';
import { LeagueResult } from '../leagues';
import { MoneyCard } from '../money';
import { ReviewRow } from '../review';
import { TasksCard } from '../tasks';
import { LiveWorkoutCard, TrainingCard } from '../workouts';
import { FirstStepsCard } from './first-steps-card';
import { MissionsCard } from './missions-card';
import { FirstPrompt, useFirstSteps } from './prompts';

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
  return <MoneyCard mayAsk={useFirstSteps()?.length === 0} />;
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

function Card({ card }: { card: HomeCard }): ReactNode {
  const Shown = CARDS[card];
  return <Shown />;
}

/** With `isFirst`, a new user's first steps follow the leading card. */
export function Cards({ cards, isFirst }: { cards: HomeCard[]; isFirst: boolean }): ReactNode {
  const steps = useFirstSteps();
  const [leading, ...others] = cards;
  // The others read their figures meanwhile, unseen, so that nothing moves under a finger.
  return (
    <>
      {leading && <Card card={leading} />}
      {isFirst && steps && steps.length > 0 && <FirstStepsCard steps={steps} />}
      <Column style={!steps && styles.unseen}>
        {others.map((card) => (
          <Card key={card} card={card} />
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ unseen: { display: 'none' } });
