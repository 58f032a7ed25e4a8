import RepeatIcon from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import type { LaterOccurrence } from '@/data/areas/tasks/occurrences';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { themedStyles } from '@/ui/theme/theme';
import { radius, space, TARGET } from '@/ui/theme/tokens';

import type { Board } from './planner-card';

/** Shows that a day is spoken for. It cannot be ticked or moved before the earlier ones are done. */
export function LaterCard({
  occurrence,
  board,
}: {
  occurrence: LaterOccurrence;
  board: Board;
}): ReactNode {
  const styles = useStyles();
  const { t, format } = useText();
  const { title, dueTime } = occurrence;
  const words = dueTime ? `${title} · ${format.time(dueTime)}` : title;
  return (
    <Touchable
      highlight
      label={`${t('tasks.editNamed', { title: words })}, ${t('tasks.repeats')}`}
      onPress={() => board.actions.open(occurrence)}
      style={[styles.card, board.wide && styles.wideCard]}
    >
      <Icon icon={RepeatIcon} size={16} />
      <Text grow variant={board.wide ? 'caption' : 'body'} tone="muted" numberOfLines={3}>
        {words}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    borderRadius: radius.small,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.selected,
  },
  wideCard: { gap: 10, paddingLeft: 10, paddingRight: space.xs },
}));
