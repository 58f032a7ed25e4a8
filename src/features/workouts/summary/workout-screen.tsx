import { router, useLocalSearchParams } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { deleteWorkout } from '@/data/areas/workouts/actions';
import { type WorkoutReport, workoutReport } from '@/data/areas/workouts/report';
import { updateTemplate } from '@/data/areas/workouts/template-update';
import { listTemplates, saveTemplate } from '@/data/areas/workouts/templates';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Button, IconButton } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { showMenu } from '@/ui/overlays/overlays';
import { space } from '@/ui/theme/tokens';

import { GoneScreen } from '../../shared/gone-screen';
import { goBack } from '../../shared/navigation';
import { useAction } from '../../shared/use-action';
import { LiftRow } from '../programmes/lift-row';
import { useStart } from '../use-start';
import { workoutName } from '../wording';
import { EntryReportCard } from './entry-report';
import { TotalsCard } from './totals-card';

const leave = (): void => goBack('/workouts');

function Summary({ report, xp }: { report: WorkoutReport; xp: number | null }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today, settings } = useAppContext();
  const start = useStart();
  const kept = { message: t('workouts.template.saved'), undo: true };
  const keep = useAction(saveTemplate, kept);
  const update = useAction(updateTemplate, kept);
  const remove = useAction(deleteWorkout, {
    message: t('workouts.deleted'),
    undo: true,
    onSaved: leave,
  });
  const { workout, nextLifts } = report;
  const { id, day } = workout;
  const entries = report.entries.map(({ entry }) => entry);
  const name = workoutName(wording, workout.name);
  const templates = useLive(listTemplates) ?? [];
  const template =
    templates.find((one) => one.id === workout.templateId) ??
    templates.find((one) => one.name === name);

  function openMenu(): void {
    showMenu({
      title: name,
      items: [
        template !== undefined &&
          entries.length > 0 && {
            icon: RefreshCw,
            label: t('workouts.template.update', { name: template.name }),
            onPress: () => void update.run(template.id, id),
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
  const footer =
    xp === null ? (
      <Button
        variant="tinted"
        icon={RotateCcw}
        label={t('workouts.repeat')}
        onPress={() => void start({ workoutId: id })}
      />
    ) : (
      <Button label={t('common.done')} onPress={leave} />
    );
  return (
    <Screen
      accent="workouts"
      eyebrow={
        xp === null
          ? format.capitalize(format.relativeDay(day, today))
          : t('workouts.live.finished')
      }
      title={name}
      onBack={leave}
      actions={buttons}
      footer={footer}
    >
      <TotalsCard report={report} xp={settings.hidesXp ? 0 : (xp ?? 0)} />
      {report.entries.map((one, place) => (
        <EntryReportCard
          key={one.entry.id}
          report={one}
          isInSuperset={one.entry.supersetWithNext || entries[place - 1]?.supersetWithNext === true}
        />
      ))}
      {nextLifts.length > 0 && (
        <Card title={t('training.summary.nextTime')} gap={space.md}>
          {nextLifts.map((lift) => (
            <LiftRow key={lift.entry.id} lift={lift} />
          ))}
        </Card>
      )}
    </Screen>
  );
}

/** `?xp=` marks a workout that has just been finished, with what that earned. */
export function WorkoutScreen(): ReactNode {
  const { id = '', xp } = useLocalSearchParams<{ id?: string; xp?: string }>();
  const report = useLive(workoutReport, id);
  return report ? (
    <Summary report={report} xp={xp === undefined ? null : Number(xp) || 0} />
  ) : (
    <GoneScreen kind="workout" loading={report === undefined} />
  );
}
