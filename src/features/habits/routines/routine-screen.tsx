import { useLocalSearchParams } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { HabitStatus } from '@/data/areas/habits/queries';
import { checkStep, deleteRoutine, uncheckStep } from '@/data/areas/routines/actions';
import { routineRun, type RunStep } from '@/data/areas/routines/queries';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { IconTile } from '@/ui/content/icon';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/button';
import { Check } from '@/ui/controls/check';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { celebrate } from '@/ui/overlays/overlays';
import { space } from '@/ui/theme/tokens';

import { GoneScreen } from '../../shared/gone-screen';
import { goBack } from '../../shared/navigation';
import { useAction } from '../../shared/use-action';
import { RunningTimers } from '../day/running-timers';
import { asksAmount, useTicking } from '../day/use-ticking';
import { openRoutineForm } from '../shared/navigation';
import { progressText, restingText, routineText } from '../shared/wording';

const ROUTINES = '/habits?tab=routines';

/**
 * A day's target says how much a check means, and a week's does not. An amount that was entered
 * elsewhere is not the step's to take back.
 */
function needsAmount({ done, added }: RunStep, status: HabitStatus): boolean {
  if (!done) {
    return asksAmount(status) && status.frequency !== 'daily';
  }
  return asksAmount(status) ? added !== status.total : status.habit.unit !== null && added === null;
}

export function RoutineScreen(): ReactNode {
  const wording = useText();
  const { t } = wording;
  const { today } = useAppContext();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const run = useLive(routineRun, id);
  const { openDay, sheet } = useTicking();
  const check = useAction(checkStep);
  const uncheck = useAction(uncheckStep, { message: t('habits.routines.unchecked'), undo: true });
  const remove = useAction(deleteRoutine, { message: t('habits.routines.deleted'), undo: true });
  if (!run) {
    return <GoneScreen kind="routine" loading={run === undefined} />;
  }
  const { routine, steps, done, total } = run;

  async function toggle(step: RunStep): Promise<void> {
    if (step.habit && needsAmount(step, step.habit)) {
      openDay(step.habit, today);
    } else if (step.done) {
      await uncheck.run(step.id);
    } else if ((await check.run(step.id)).ok && step.expected && done + 1 === total) {
      celebrate({
        icon: routine.icon,
        tone: routine.color,
        title: t('habits.routines.finished'),
        message: routine.name,
      });
    }
  }

  function describe({ kind, habit, done: checked, expected }: RunStep): string {
    const state = habit && (restingText(wording, habit) ?? progressText(wording, habit));
    const waits = habit?.habit.link === 'noSpend';
    const idle =
      !expected && !checked && t(waits ? 'habits.home.atDayEnd' : 'habits.routines.notToday');
    return joinParts(kind !== 'plain' && t(`habits.routines.kinds.${kind}`), state ?? idle);
  }

  function leaveAndRemove(): void {
    goBack(ROUTINES);
    void remove.run(id);
  }

  const edit = { label: t('habits.routines.edit'), onPress: () => openRoutineForm({ id }) };
  const actions = (
    <>
      <IconButton icon="pencil" {...edit} />
      <IconButton icon={Trash} label={t('common.delete')} onPress={leaveAndRemove} />
    </>
  );
  return (
    <Screen title={routine.name} accent="habits" onBack={() => goBack(ROUTINES)} actions={actions}>
      <Card leads={routine.color} gap={space.md}>
        <Row gap={space.md}>
          <IconTile icon={routine.icon} tone={routine.color} size={48} />
          <Column gap={2} grow>
            <Text variant="heading" aria-live="polite">
              {done < total
                ? t('habits.routines.progress', { done, total })
                : t(total > 0 ? 'habits.routines.finished' : 'habits.routines.nothingToday')}
            </Text>
            <Text variant="caption">{routineText(wording, routine)}</Text>
          </Column>
        </Row>
        {total > 0 && <ProgressBar value={done / total} tone={routine.color} />}
      </Card>
      <RunningTimers openDay={openDay} />
      {steps.length === 0 ? (
        <EmptyState icon={ListChecks} title={t('habits.routines.noSteps')} action={edit} />
      ) : (
        <Card rows gap={4}>
          {steps.map((step) => (
            // The whole row takes the tap, while its ring stays the one control that is announced.
            <Pressable
              key={step.id}
              accessible={false}
              tabIndex={-1}
              onPress={() => void toggle(step)}
            >
              <ListRow
                title={step.title}
                titleTone={step.done || !step.expected ? 'muted' : 'text'}
                subtitle={describe(step)}
                leading={
                  <Check
                    label={step.title}
                    checked={step.done}
                    size={30}
                    tone={step.habit?.habit.color ?? routine.color}
                    onChange={() => void toggle(step)}
                  />
                }
              />
            </Pressable>
          ))}
        </Card>
      )}
      {sheet}
    </Screen>
  );
}
