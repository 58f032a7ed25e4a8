import { Redirect, router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { editWorkout } from '@/data/areas/workouts/actions';
import { type WorkoutInFull } from '@/data/areas/workouts/history';
import { discardWorkout, finishWorkout, saveLiveEntries } from '@/data/areas/workouts/live';
import { setRest } from '@/data/areas/workouts/rest';
import { useAppContext } from '@/data/engine/live/live';
import { newBest } from '@/domain/workouts/bests';
import { changeSet, restAfter } from '@/domain/workouts/edits';
import { restFrom } from '@/domain/workouts/rest';
import { isPerformed, volumeOf } from '@/domain/workouts/sets';
import type { WorkoutExercise } from '@/domain/workouts/workout';
import { useText } from '@/i18n';
import { haptic } from '@/platform/feedback/haptics';
import { useScreenAwake } from '@/platform/lifecycle/screen-awake';
import { Button, IconButton } from '@/ui/controls/button';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { TextField } from '@/ui/controls/text-field';
import { EmptyState } from '@/ui/layout/notice';
import { Screen, type ScreenProps } from '@/ui/layout/screen';
import { showMenu, showToast } from '@/ui/overlays/overlays';
import { useLatest } from '@/ui/use-latest';

import { goBack } from '../shared/navigation';
import { useAction } from '../shared/use-action';
import { useNow } from '../shared/use-now';
import { EntryList } from './editor/entry-list';
import { useEditor } from './editor/use-editor';
import { RestBar } from './rest-bar';
import { type OwnWrite, useLiveWorkout } from './use-live-workout';
import { useUnsavedTicks } from './use-unsaved-ticks';
import { volumeText, workoutName } from './wording';

const leave = (): void => goBack('/workouts');

/** Apart from the editor, so that the clock's ticking draws nothing else again. */
function LiveFrame({
  startedAt,
  volume,
  ...screen
}: ScreenProps & { startedAt: number; volume: string }): ReactNode {
  const { format } = useText();
  const elapsed = Math.max(0, Math.floor((useNow() - startedAt) / 1000));
  return <Screen {...screen} accent="workouts" eyebrow={`${format.clock(elapsed)} · ${volume}`} />;
}

function LiveEditor({ stored, own }: { stored: WorkoutInFull; own: OwnWrite }): ReactNode {
  const wording = useText();
  const { t } = wording;
  const unit = useAppContext().settings.weightUnit;
  const { id, startedAt, createdAt } = stored.workout;
  const save = useAction(saveLiveEntries);
  const describe = useAction(editWorkout);
  const rest = useAction(setRest);
  const finish = useAction(finishWorkout, { quiet: true });
  const discard = useAction(discardWorkout, {
    message: t('workouts.live.discarded'),
    undo: true,
    onSaved: leave,
  });
  // Where the edits began that a failed write left unsaved. The next save carries them too.
  const unsavedSince = useRef<WorkoutExercise[] | null>(null);
  const unsavedTicks = useUnsavedTicks();
  useScreenAwake();

  async function persist(changed: WorkoutExercise[], before: WorkoutExercise[]): Promise<boolean> {
    const since = unsavedSince.current ?? before;
    const { ok } = await own(save.run(id, changed, since));
    unsavedSince.current = ok ? null : (unsavedSince.current ?? since);
    if (ok) {
      unsavedTicks.saved(changed);
    }
    return ok;
  }

  const editor = useEditor(stored, (changed, before) => void persist(changed, before));
  const { entries, backgrounds, actions, reload } = editor;
  // Only what was typed here, so that a name or note from another device shows and stands.
  const [typed, setTyped] = useState<{ name?: string; note?: string }>({});
  const words = { name: stored.workout.name ?? '', note: stored.workout.note ?? '', ...typed };
  useEffect(() => reload(stored), [reload, stored]);

  function write(patch: Partial<typeof words>): void {
    setTyped({ ...typed, ...patch });
    void own(describe.run(id, patch));
  }

  const tick = useLatest((entry: WorkoutExercise, setId: string, done: boolean) => {
    unsavedTicks.mark(setId, done);
    actions.changeEntry(entry.id, (current) => changeSet(current, setId, { done }));
    const background = backgrounds[entry.exerciseId];
    if (!done || !background) {
      return;
    }
    const seconds = restAfter(entry, setId);
    void rest.run(seconds > 0 ? restFrom(Date.now(), seconds) : null);
    const { exercise, records } = background;
    const best = newBest(
      entry.sets.filter((set) => set.done || set.id === setId),
      exercise.measure,
      records,
    );
    if (best?.id === setId) {
      haptic('success');
      AccessibilityInfo.announceForAccessibility(t('workouts.live.best'));
    }
  });

  async function end(unticked: 'drop' | 'count'): Promise<void> {
    // The summary has its Done just where the menu's last choice was.
    ignoreSecondTap();
    const saved = !unsavedSince.current || (await persist(entries, entries));
    const outcome = saved ? await own(finish.run(id, unticked)) : null;
    if (outcome?.ok) {
      router.replace({ pathname: '/workout', params: { id, xp: outcome.xp } });
    }
  }

  async function throwAway(): Promise<void> {
    await own(discard.run(id));
  }

  function askToFinish(): void {
    const sets = entries.flatMap((entry) => entry.sets);
    const filled = sets.filter(isPerformed);
    const blank = sets.length - filled.length;
    const open = filled.filter(({ done }) => !done).length;
    const untouched = open === filled.length;
    if (editor.hasUnreadable) {
      showToast(t('workouts.fixNumbers'), 'error');
    } else if (open === 0 && blank === 0 && !untouched) {
      void end('drop');
    } else {
      const blanks = t('workouts.live.blank', { count: blank });
      const unticked = untouched
        ? t('workouts.live.noneTicked')
        : t('workouts.live.unticked', { count: open });
      const lacking = untouched ? t('workouts.live.noneFilled') : blanks;
      showMenu({
        title: open > 0 ? unticked : lacking,
        items: [
          {
            label: t(untouched ? 'workouts.live.timeOnly' : 'workouts.live.dropUnticked'),
            onPress: () => void end('drop'),
          },
          open > 0 && {
            label: t('workouts.live.countUnticked'),
            detail: blank > 0 ? blanks : undefined,
            onPress: () => void end('count'),
          },
          untouched && { label: t('workouts.live.discard'), destructive: true, onPress: throwAway },
        ],
      });
    }
  }

  const volume = entries.reduce(
    (sum, { sets, exerciseId }) =>
      sum +
      volumeOf(
        sets.filter(({ done }) => done),
        backgrounds[exerciseId]?.exercise.measure ?? 'weight',
        unit,
      ),
    0,
  );
  const buttons = (
    <>
      <IconButton icon={ChevronDown} label={t('workouts.live.minimize')} onPress={leave} />
      <Button small label={t('workouts.live.finish')} onPress={askToFinish} />
    </>
  );
  return (
    <LiveFrame
      startedAt={startedAt ?? createdAt}
      volume={volumeText(wording, volume, unit)}
      title={workoutName(wording, words.name)}
      actions={buttons}
      footer={<RestBar />}
    >
      {entries.length === 0 && (
        <EmptyState
          icon="dumbbell"
          title={t('workouts.live.emptyTitle')}
          text={t('workouts.live.emptyBody')}
        />
      )}
      <EntryList
        editor={{ ...editor, entries: unsavedTicks.without(entries) }}
        lifts={stored.lifts}
        onTick={tick}
      />
      <TextField
        label={t('common.name')}
        placeholder={t('workouts.untitled')}
        value={words.name}
        error={describe.errors.name}
        onChangeText={(name) => write({ name })}
      />
      <TextField
        label={t('common.note')}
        multiline
        value={words.note}
        error={describe.errors.note}
        onChangeText={(note) => write({ note })}
      />
      <Button
        small
        variant="ghost"
        tone="danger"
        label={t('workouts.live.discard')}
        onPress={throwAway}
      />
    </LiveFrame>
  );
}

export function LiveScreen(): ReactNode {
  const [stored, own] = useLiveWorkout();
  if (stored === null) {
    return <Redirect href="/workouts" />;
  }
  return stored ? <LiveEditor key={stored.workout.id} stored={stored} own={own} /> : <Screen />;
}
