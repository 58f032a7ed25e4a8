import type { ReactNode } from 'react';

import {
  agendaAnswer,
  bestsAnswer,
  ROWS_ANSWERED,
  streakAnswer,
} from '@/data/areas/capture/answers';
import type { ExerciseProgress } from '@/data/areas/workouts/progress';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { DayRange } from '@/domain/calendar/days';
import { joinParts } from '@/domain/text';
import type { SetValues } from '@/domain/workouts/sets';
import { useText } from '@/i18n';
import { ListRow } from '@/ui/layout/list-row';

import { setText } from '../../workouts';
import { AnswerCard, follow } from './answer-card';

export function AgendaAnswer({ range: asked }: { range: DayRange | null }): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const range = asked ?? { from: today, to: today };
  const answer = useLive(agendaAnswer, range);
  const isOneDay = range.from === range.to;
  const isToday = isOneDay && range.from === today;
  return (
    answer && (
      <AnswerCard
        accent="tasks"
        label={
          isOneDay ? format.capitalize(format.relativeDay(range.from, today)) : format.range(range)
        }
        answer={answer.count ? t('answers.toDo', { count: answer.count }) : t('answers.nothingDue')}
        link={{
          label: t(isToday ? 'answers.see.tasks' : 'answers.see.planner'),
          href: isToday ? '/tasks' : { pathname: '/planner', params: { week: range.from } },
        }}
      >
        {answer.rows
          .slice(0, ROWS_ANSWERED)
          .map(({ id, title, day, dueTime, amount, currency }) => (
            <ListRow
              key={`${id} ${day}`}
              title={title}
              value={amount && currency ? format.money(amount, currency) : undefined}
              detail={joinParts(
                day && !(isOneDay && day === range.from) && format.relativeDay(day, today),
                dueTime && format.time(dueTime),
              )}
            />
          ))}
      </AnswerCard>
    )
  );
}

export function StreakAnswer({ habitId }: { habitId: string | null }): ReactNode {
  const { t } = useText();
  const found = useLive(streakAnswer, habitId);
  const [first, ...others] = found ?? [];
  if (!first) {
    const link = { label: t('answers.see.habits'), href: '/habits' } as const;
    return (
      found && (
        <AnswerCard
          accent="habits"
          label={t('answers.streaks')}
          answer={t('answers.noHabits')}
          link={link}
        />
      )
    );
  }
  return (
    <AnswerCard
      accent="habits"
      label={first.habit.name}
      answer={t('habits.streak', { count: first.streak })}
      detail={t('answers.bestStreak', { count: first.bestStreak })}
      link={{
        label: t('answers.see.history'),
        href: { pathname: '/habit', params: { id: first.habit.id } },
      }}
    >
      {others.slice(0, ROWS_ANSWERED).map(({ habit: { id, name, icon, color }, streak }) => (
        <ListRow
          key={id}
          icon={icon}
          tone={color}
          title={name}
          value={String(streak)}
          onPress={() => follow({ pathname: '/habit', params: { id } })}
        />
      ))}
    </AnswerCard>
  );
}

export function BestAnswer({ exercise: name }: { exercise: string | null }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { weightUnit } = useAppContext().settings;
  const found = useLive(bestsAnswer, name);
  const textOf = ({ exercise }: ExerciseProgress, set: SetValues): string =>
    setText(wording, set, exercise.measure, weightUnit);
  const [first, ...others] = found ?? [];
  const race = first?.bestTimes.find(({ distance }) => distance === Number.parseFloat(name ?? ''));
  const [main] = first?.metrics ?? [];
  if (!first || !main) {
    const link = { label: t('answers.see.workouts'), href: '/workouts' } as const;
    return (
      found && (
        <AnswerCard
          accent="workouts"
          label={name ? format.capitalize(name) : t('answers.bests')}
          answer={t('answers.noSets')}
          link={link}
        />
      )
    );
  }
  const best = race ?? main.best.set;
  return (
    <AnswerCard
      accent="workouts"
      label={joinParts(first.exercise.name, t(`workouts.metrics.${race ? 'speed' : main.metric}`))}
      answer={textOf(first, best)}
      detail={format.day(best.day)}
      link={{
        label: t('answers.see.history'),
        href: { pathname: '/exercise', params: { id: first.exercise.id } },
      }}
    >
      {others.map((other) => (
        <ListRow
          key={other.exercise.id}
          title={other.exercise.name}
          value={other.metrics[0] && textOf(other, other.metrics[0].best.set)}
          onPress={() => follow({ pathname: '/exercise', params: { id: other.exercise.id } })}
        />
      ))}
    </AnswerCard>
  );
}
