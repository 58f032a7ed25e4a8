import { router, useLocalSearchParams } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { deleteWorkout } from '@/data/areas/workouts/actions';
import { type WorkoutInFull, workoutInFull } from '@/data/areas/workouts/history';
import { listTemplates, saveTemplate } from '@/data/areas/workouts/templates';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { newBest } from '@/domain/workouts/bests';
import { countWorkingSets, volumeOf } from '@/domain/workouts/sets';
import { workoutMinutes } from '@/domain/workouts/workout';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { showMenu } from '@/ui/overlays/overlays';

import { GoneScreen } from '../shared/gone-screen';
import { goBack } from '../shared/navigation';
import { useAction } from '../shared/use-action';
import { BestBadge } from './best-badge';
import { Figures } from './figures';
import { SetLines } from './set-lines';
import { useStart } from './use-start';
import { setText, volumeText, workoutName } from './wording';

const leave = (): void => goBack('/workouts');

function WorkoutReport({
  stored: { workout, entries, backgrounds },
}: {
  stored: WorkoutInFull;
}): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today, settings } = useAppContext();
  const unit = settings.weightUnit;
  const start = useStart();
  const keep = useAction(saveTemplate, { message: t('workouts.template.saved'), undo: true });
  const remove = useAction(deleteWorkout, {
    message: t('workouts.deleted'),
    undo: true,
    onSaved: leave,
  });
  const { id, day, note } = workout;
  const durationMin = workoutMinutes(workout, entries);
  const name = workoutName(wording, workout.name);
  const template = useLive(listTemplates)?.find((candidate) => candidate.name === name);
  const known = entries.flatMap((entry) => {
    const background = backgrounds[entry.exerciseId];
    return background ? [{ ...entry, ...background }] : [];
  });

  function openMenu(): void {
    showMenu({
      title: name,
      items: [
        template !== undefined &&
          entries.length > 0 && {
            icon: RefreshCw,
            label: t('workouts.template.update', { name }),
            onPress: () => void keep.run(template.id, { name, note: template.note, entries }),
          },
        entries.length > 0 && {
          icon: CopyPlus,
          label: t('workouts.template.saveAs'),
          onPress: () => void keep.run(null, { name, entries }),
        },
        {
          icon: Trash,
          label: t('common.delete'),
          destructive: true,
          onPress: () => void remove.run(id),
        },
      ],
    });
  }

  const buttons = (
    <>
      <IconButton
        icon="pencil"
        label={t('common.edit')}
        onPress={() => router.push({ pathname: '/workout-form', params: { id } })}
      />
      <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={openMenu} />
    </>
  );
  const volume = known.reduce(
    (sum, { sets, exercise }) => sum + volumeOf(sets, exercise.measure, unit),
    0,
  );
  const workingSets = countWorkingSets(entries.flatMap(({ sets }) => sets));
  return (
    <Screen
      accent="workouts"
      eyebrow={format.capitalize(format.relativeDay(day, today))}
      title={name}
      onBack={leave}
      actions={buttons}
      footer={
        <Button
          variant="tinted"
          icon={RotateCcw}
          label={t('workouts.repeat')}
          onPress={() => void start({ workoutId: id })}
        />
      }
    >
      <Card>
        <Figures
          figures={[
            {
              label: t('workouts.duration'),
              value: durationMin ? format.duration(durationMin) : '–',
            },
            {
              label: t('workouts.volume'),
              value: volume > 0 ? volumeText(wording, volume, unit) : '–',
            },
            { label: t('workouts.sets'), value: format.number(workingSets) },
          ]}
        />
        {note ? <Text tone="muted">{note}</Text> : null}
      </Card>
      {known.map(({ exercise, records, sets, ...entry }, index) => {
        const best = newBest(sets, exercise.measure, records);
        return (
          <Card
            key={entry.id}
            title={exercise.name}
            aside={<Icon icon="trending-up" size={18} />}
            onPress={() => router.push({ pathname: '/exercise', params: { id: exercise.id } })}
          >
            {(entry.supersetWithNext || known[index - 1]?.supersetWithNext) && (
              <Text variant="label" tone="xp">
                {t('workouts.entry.superset')}
              </Text>
            )}
            {entry.note ? <Text tone="muted">{entry.note}</Text> : null}
            <SetLines sets={sets} measure={exercise.measure} />
            {best && (
              <Row>
                <BestBadge text={setText(wording, best, exercise.measure, unit)} />
              </Row>
            )}
          </Card>
        );
      })}
    </Screen>
  );
}

export function WorkoutScreen(): ReactNode {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const stored = useLive(workoutInFull, id);
  return stored ? (
    <WorkoutReport stored={stored} />
  ) : (
    <GoneScreen kind="workout" loading={stored === undefined} />
  );
}
