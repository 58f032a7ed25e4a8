import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Tick from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Hash from 'lucide-react-native/icons/hash';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import type { TaskEntry } from '@/data/areas/tasks/entries';
import {
  deleteTasks,
  finishTasks,
  moveTasks,
  prioritizeTasks,
  tagTasks,
} from '@/data/areas/tasks/picked';
import { listPlaces } from '@/data/areas/tasks/places';
import { useLive } from '@/data/engine/live/live';
import type { Day } from '@/domain/calendar/days';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { hideSnackbar, showMenu } from '@/ui/overlays/overlays';
import { DatePicker } from '@/ui/pickers/date-picker';
import { OptionPicker } from '@/ui/pickers/option-picker';
import { themedStyles } from '@/ui/theme/theme';
import { GUTTER, radius, space } from '@/ui/theme/tokens';
import { useKeys } from '@/ui/use-keys';
import { useLatest } from '@/ui/use-latest';

import { TagPicker } from '../../shared/tag-picker';
import { useAction } from '../../shared/use-action';
import { askScope } from '../ask-scope';
import { NO_PLACES, placeOf, placeOptions, priorityOptions } from '../options';
import { useReschedule } from '../postpone/use-postpone';
import { Tool } from '../tool';
import type { Selection } from './selection';

/** Escape and Android's back button end the selection before they leave the screen. */
function useWayOut(end: () => void): void {
  const leave = useLatest(() => {
    end();
    return true;
  });
  useKeys({ escape: end });
  useEffect(() => {
    const listener =
      Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', leave) : null;
    return () => listener?.remove();
  }, [leave]);
}

interface SelectionBarProps {
  selection: Selection;
  picked: TaskEntry[];
}

/** What can be done with the selected tasks. Each action ends the selection, and has one Undo. */
export function SelectionBar({ selection, picked }: SelectionBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const places = useLive(listPlaces) ?? NO_PLACES;
  const [picking, setPicking] = useState<'day' | 'place' | 'priority' | 'tags' | null>(null);
  const [tagIds, setTagIds] = useState<string[]>([]);
  const chosenTags = useRef(tagIds);
  const saying = (word: 'finished' | 'moved' | 'changed' | 'deleted') => ({
    undo: true,
    message: (count: number) => t(`tasks.select.${word}`, { count }),
  });
  const finish = useAction(finishTasks, saying('finished'));
  const move = useAction(moveTasks, saying('moved'));
  const prioritize = useAction(prioritizeTasks, saying('changed'));
  const tag = useAction(tagTasks, saying('changed'));
  const remove = useAction(deleteTasks, saying('deleted'));
  const reschedule = useReschedule();
  useWayOut(selection.end);
  useEffect(hideSnackbar, []);
  const keys = picked.map(({ key }) => key);
  const disabled = keys.length === 0;
  const isAll = selection.marks?.isAll === true;
  const onClose = (): void => setPicking(null);

  function act(run: () => unknown): void {
    ignoreSecondTap();
    run();
    selection.end();
  }

  const moveTo = (day: Day | null): void => act(() => reschedule(keys, day));

  function closeTags(): void {
    const ids = chosenTags.current;
    return ids.length > 0 ? act(() => tag.run(keys, ids)) : onClose();
  }

  function chooseTags(ids: string[]): void {
    // A tag that was only typed arrives as the picker closes, before the next drawing.
    chosenTags.current = ids;
    setTagIds(ids);
  }

  function offerMore(): void {
    const deleteAll = (): void =>
      picked.some(({ repeats }) => repeats)
        ? askScope('deleteMany', (scope) => act(() => remove.run(keys, scope)))
        : act(() => remove.run(keys, 'all'));
    showMenu({
      title: t('tasks.count', { count: keys.length }),
      items: [
        { label: t('tasks.form.priority'), icon: Flag, onPress: () => setPicking('priority') },
        { label: t('tasks.select.addTags'), icon: Hash, onPress: () => setPicking('tags') },
        { label: t('common.delete'), icon: Trash, destructive: true, onPress: deleteAll },
      ],
    });
  }

  return (
    <View role="toolbar" aria-label={t('tasks.select.start')} style={styles.bar}>
      <Row gap={0}>
        <IconButton
          icon={X}
          variant="ghost"
          label={t('tasks.select.end')}
          onPress={selection.end}
        />
        <Text grow variant="strong" aria-live="polite" maxFontSizeMultiplier={1.3}>
          {t('tasks.select.count', { count: keys.length })}
        </Text>
        <Button
          small
          variant="ghost"
          label={t(isAll ? 'tasks.select.none' : 'tasks.select.all')}
          onPress={() => selection.setAll(!isAll)}
        />
      </Row>
      <Row gap={0} align="stretch">
        <Tool
          icon={Tick}
          label={t('tasks.form.complete')}
          disabled={disabled}
          onPress={() => act(() => finish.run(keys))}
        />
        <Tool
          icon={CalendarClock}
          label={t('common.date')}
          disabled={disabled}
          onPress={() => setPicking('day')}
        />
        <Tool
          icon={FolderInput}
          label={t('tasks.select.move')}
          disabled={disabled}
          onPress={() => setPicking('place')}
        />
        <Tool
          icon={Ellipsis}
          label={t('tasks.select.more')}
          disabled={disabled}
          onPress={offerMore}
        />
      </Row>
      {picking === 'day' && (
        <DatePicker
          shortcuts="future"
          value={null}
          onChange={moveTo}
          onClear={() => moveTo(null)}
          onClose={onClose}
        />
      )}
      {picking === 'place' && (
        <OptionPicker
          title={t('tasks.planner.moveTo')}
          options={placeOptions(t, places)}
          value={undefined}
          onChange={(id) => act(() => move.run(keys, placeOf(places, id)))}
          onClose={onClose}
        />
      )}
      {picking === 'priority' && (
        <OptionPicker
          title={t('tasks.form.priority')}
          options={priorityOptions(t)}
          value={undefined}
          onChange={(priority) => act(() => prioritize.run(keys, priority))}
          onClose={onClose}
        />
      )}
      {picking === 'tags' && <TagPicker value={tagIds} onChange={chooseTags} onClose={closeTags} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    marginHorizontal: GUTTER,
    marginVertical: space.sm,
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
}));
