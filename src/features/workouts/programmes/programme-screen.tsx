import { router, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ProgrammeInFull, programmeInFull } from '@/data/areas/workouts/next-workout';
import { deleteProgramme, followProgramme, setLiftStep } from '@/data/areas/workouts/programmes';
import type { Lift } from '@/data/areas/workouts/targets';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { Touchable } from '@/ui/controls/touchable';
import { Card } from '@/ui/layout/card';
import { Notice } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { showMenu } from '@/ui/overlays/overlays';
import { OptionPicker } from '@/ui/pickers/option-picker';
import { space, TARGET } from '@/ui/theme/tokens';

import { GoneScreen } from '../../shared/gone-screen';
import { goBack } from '../../shared/navigation';
import { useAction } from '../../shared/use-action';
import { useStart } from '../use-start';
import { LiftRow } from './lift-row';
import { rulesText, scheduleText, stepOptions, weekdaysText } from './wording';

/** These fill a phone's screen. The rest are drawn just after it has opened. */
const FIRST_CARDS = 2;

const leave = (): void => goBack('/workouts');

interface WorkoutCardProps {
  workout: ProgrammeInFull['workouts'][number];
  when: string | undefined;
  isNext: boolean;
  canStart: boolean;
  onLift: (lift: Lift) => void;
}

function WorkoutCard({ workout, when, isNext, canStart, onLift }: WorkoutCardProps): ReactNode {
  const { t } = useText();
  const start = useStart();
  const { id, name, lifts } = workout;
  return (
    <Card
      title={name}
      aside={when}
      gap={0}
      leads={isNext ? 'workouts' : undefined}
      style={styles.card}
    >
      {lifts.map((lift) =>
        lift.rule ? (
          <Touchable key={lift.entry.id} style={styles.lift} onPress={() => onLift(lift)}>
            <LiftRow lift={lift} />
          </Touchable>
        ) : (
          <View key={lift.entry.id} style={styles.lift}>
            <LiftRow lift={lift} />
          </View>
        ),
      )}
      <Row wrap style={styles.buttons}>
        <Button
          small
          grow
          variant="secondary"
          icon="pencil"
          label={t('common.edit')}
          accessibilityLabel={t('training.programme.editDay', { name })}
          onPress={() => router.push({ pathname: '/workout-template-form', params: { id } })}
        />
        {canStart && (
          <Button
            small
            grow
            variant={isNext ? 'primary' : 'tinted'}
            icon={Play}
            label={t('training.next.start')}
            accessibilityLabel={t('workouts.template.start', { name })}
            onPress={() => void start({ templateId: id })}
          />
        )}
      </Row>
    </Card>
  );
}

function ProgrammeView({ programme, isFollowed, next, workouts }: ProgrammeInFull): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today, settings } = useAppContext();
  const unit = settings.weightUnit;
  const { id, name } = programme;
  const [stepping, setStepping] = useState<Lift | null>(null);
  const drawn = useDeferredValue(workouts.length, FIRST_CARDS);
  const setStep = useAction(setLiftStep);
  const follow = useAction(followProgramme, {
    message: (_, chosen) => t(`training.programme.${chosen ? 'followed' : 'stopped'}`, { name }),
    undo: true,
  });
  const remove = useAction(deleteProgramme, {
    message: t('training.programme.deleted'),
    undo: true,
    onSaved: leave,
  });

  function openMenu(): void {
    showMenu({
      title: name,
      items: [
        { label: t('training.programme.others'), onPress: () => router.navigate('/programmes') },
        isFollowed && { label: t('training.programme.stop'), onPress: () => void follow.run(null) },
        {
          icon: Trash,
          label: t('common.delete'),
          destructive: true,
          onPress: () => void remove.run(id),
        },
      ],
    });
  }

  function whenOf(templateId: string): string | undefined {
    if (next?.templateId === templateId) {
      return t('training.programme.nextOn', { day: format.relativeDay(next.day, today) });
    }
    const day = programme.days.find((one) => one.templateId === templateId);
    return day && programme.schedule === 'weekdays'
      ? weekdaysText(wording, day.weekdays)
      : undefined;
  }

  const edit = (): void => router.push({ pathname: '/programme-form', params: { id } });
  const hasSteps = workouts.some(({ lifts }) => lifts.some(({ rule }) => rule));
  return (
    <Screen
      accent="workouts"
      title={name}
      onBack={leave}
      actions={
        <>
          <IconButton icon="pencil" label={t('training.programme.edit')} onPress={edit} />
          <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={openMenu} />
        </>
      }
      footer={
        !isFollowed && (
          <Button label={t('training.programme.follow')} onPress={() => void follow.run(id)} />
        )
      }
    >
      <Text tone="muted">
        {`${scheduleText(wording, programme)}. ${rulesText(wording, programme, unit)}`}
      </Text>
      {workouts.length === 0 && (
        <Notice
          text={t('training.programme.noDays')}
          action={{ label: t('common.edit'), onPress: edit }}
        />
      )}
      {workouts.slice(0, drawn).map((workout) => (
        <WorkoutCard
          key={workout.id}
          workout={workout}
          when={whenOf(workout.id)}
          isNext={workout.id === next?.templateId}
          canStart={isFollowed}
          onLift={setStepping}
        />
      ))}
      {hasSteps && <Text variant="caption">{t('training.programme.rule.tap')}</Text>}
      {stepping && (
        <OptionPicker
          title={t('training.programme.stepFor', { name: stepping.exercise.name })}
          options={stepOptions(wording, unit)}
          value={stepping.rule?.step}
          onChange={(step) => void setStep.run(id, stepping.exercise.id, step)}
          onClose={() => setStepping(null)}
        />
      )}
    </Screen>
  );
}

/** Without an id, it shows the programme that the user follows. */
export function ProgrammeScreen(): ReactNode {
  const { id = null } = useLocalSearchParams<{ id?: string }>();
  const stored = useLive(programmeInFull, id);
  const shownId = stored?.programme.id;
  // It then stays on that one, also once it is no longer followed.
  useEffect(() => {
    if (shownId && !id) {
      router.setParams({ id: shownId });
    }
  }, [id, shownId]);
  return stored ? (
    <ProgrammeView {...stored} />
  ) : (
    <GoneScreen kind="workout" loading={stored === undefined} />
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm },
  lift: { minHeight: TARGET, justifyContent: 'center', paddingVertical: space.xs },
  buttons: { paddingTop: space.sm, rowGap: space.sm },
});
