import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Disc from 'lucide-react-native/icons/disc';
import Link2 from 'lucide-react-native/icons/link-2';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';

import { rackOf } from '@/data/areas/workouts/rack';
import { useAppContext } from '@/data/engine/live/live';
import { changeSet, keepEntries, moveEntry, removeSet, restore } from '@/domain/workouts/edits';
import type { Exercise } from '@/domain/workouts/exercise';
import { hasBarbell } from '@/domain/workouts/library';
import { SET_KINDS } from '@/domain/workouts/sets';
import { rampTo, weightInHand, withWarmUps } from '@/domain/workouts/warm-ups';
import type { WorkoutExercise, WorkoutSet } from '@/domain/workouts/workout';
import { useText } from '@/i18n';
import { showMenu, showSnackbar } from '@/ui/overlays/overlays';
import { useLatest } from '@/ui/use-latest';

import { restText } from '../wording';
import type { EditorActions } from './use-editor';

/** The picker that a menu leads to: the rest timer's, or the effort of this set. */
export type Picking = 'rest' | WorkoutSet | null;

interface MenuSubject {
  entry: WorkoutExercise;
  exercise: Exercise;
  first: boolean;
  last: boolean;
  actions: EditorActions;
  onReplace: (entryId: string) => void;
}

interface EntryMenus {
  openMenu: () => void;
  /** Never changes, so that the sets' rows can be memoised. */
  openSetMenu: (setId: string) => void;
}

export function useEntryMenus(
  { entry, exercise, first, last, actions, onReplace }: MenuSubject,
  pick: (picking: Picking) => void,
): EntryMenus {
  const wording = useText();
  const { t } = wording;
  const { settings } = useAppContext();
  const change = (edit: (current: WorkoutExercise) => WorkoutExercise): void =>
    actions.changeEntry(entry.id, edit);

  const openSetMenu = useLatest((setId: string) => {
    const place = entry.sets.findIndex(({ id }) => id === setId);
    const set = entry.sets[place];
    const putBack = (): void =>
      change((current) => ({ ...current, sets: restore(current.sets, set, place) }));
    showMenu({
      title: t('workouts.set.name', { exercise: exercise.name, place: place + 1 }),
      items: [
        ...SET_KINDS.filter((kind) => kind !== set?.kind).map((kind) => ({
          label: t(`workouts.kinds.${kind}`),
          onPress: () => change((current) => changeSet(current, setId, { kind })),
        })),
        { label: t('workouts.set.rpe'), onPress: () => pick(set ?? null) },
        {
          label: t('workouts.set.remove'),
          destructive: true,
          onPress() {
            change((current) => removeSet(current, setId));
            showSnackbar({
              message: t('workouts.set.removed'),
              action: { label: t('common.undo'), onPress: putBack },
            });
          },
        },
      ],
    });
  });

  function remove(): void {
    let place = 0;
    actions.changeEntries((entries) => {
      place = entries.findIndex(({ id }) => id === entry.id);
      return keepEntries(entries, ({ id }) => id !== entry.id);
    });
    const putBack = (): void => actions.changeEntries((entries) => restore(entries, entry, place));
    showSnackbar({
      message: t('workouts.entry.removed'),
      action: { label: t('common.undo'), onPress: putBack },
    });
  }

  function openMenu(): void {
    const move = (step: -1 | 1) => () =>
      actions.changeEntries((entries) => moveEntry(entries, entry.id, step));
    const unit = settings.weightUnit;
    const isLift = exercise.measure === 'weight';
    const onBar = hasBarbell(exercise.id);
    const weight = weightInHand(entry, unit);
    const ramp = isLift ? rampTo(weight, unit, onBar ? rackOf(settings) : null) : [];
    showMenu({
      title: exercise.name,
      items: [
        {
          icon: Timer,
          label: t('workouts.rest.timer'),
          detail: restText(wording, entry.restSeconds),
          onPress: () => pick('rest'),
        },
        ramp.length > 0 && {
          icon: 'flame',
          label: t('training.warmUps'),
          detail: ramp.map((set) => wording.format.number(set.weight)).join(' · '),
          onPress: () => change((current) => withWarmUps(current, ramp, unit, randomUUID)),
        },
        isLift &&
          (onBar || exercise.custom) && {
            icon: Disc,
            label: t('training.plates.title'),
            onPress: () => router.push({ pathname: '/plates', params: { weight } }),
          },
        entry.note === null && {
          icon: 'pencil',
          label: t('workouts.entry.addNote'),
          onPress: () => change((current) => ({ ...current, note: '' })),
        },
        {
          icon: 'trending-up',
          label: t('workouts.entry.progress'),
          onPress: () => router.push({ pathname: '/exercise', params: { id: exercise.id } }),
        },
        (!last || entry.supersetWithNext) && {
          icon: Link2,
          label: t(
            entry.supersetWithNext ? 'workouts.entry.splitSuperset' : 'workouts.entry.joinSuperset',
          ),
          onPress: () =>
            change((current) => ({ ...current, supersetWithNext: !current.supersetWithNext })),
        },
        !first && { icon: ArrowUp, label: t('workouts.entry.moveUp'), onPress: move(-1) },
        !last && { icon: ArrowDown, label: t('workouts.entry.moveDown'), onPress: move(1) },
        !entry.sets.some(({ done }) => done) && {
          icon: ArrowLeftRight,
          label: t('workouts.entry.replace'),
          onPress: () => onReplace(entry.id),
        },
        { icon: Trash, label: t('workouts.entry.remove'), destructive: true, onPress: remove },
      ],
    });
  }

  return { openMenu, openSetMenu };
}
