import Archive from 'lucide-react-native/icons/archive';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Tick from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TaskEntry } from '@/data/areas/tasks/entries';
import { useAppContext } from '@/data/engine/live/live';
import { DEFAULT_PRIORITY } from '@/domain/tasks/schedule';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';

import { Tool } from '../tool';
import { dueWords } from '../wording';
import type { Decision } from './use-decisions';

interface TaskInHandProps {
  task: TaskEntry;
  /** How many are left, this one included. */
  progress: string;
  onDecide: (decision: Decision) => void;
}

/** The task to decide on. The card keeps its height, so the days below it stay where they are. */
export function TaskInHand({ task, progress, onDecide }: TaskInHandProps): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today } = useAppContext();
  const { title, priority, dueDay, plannedDay, durationMin, repeats } = task;
  const facts = joinParts(
    dueDay && t('tasks.dueOn', { day: dueWords(wording, task, today, null).text }),
    plannedDay && t('tasks.planner.moved', { day: format.relativeDay(plannedDay, today) }),
    priority < DEFAULT_PRIORITY && t('tasks.priorityShort', { priority }),
    durationMin && format.duration(durationMin),
    task.parentTitle ?? task.projectName,
  );
  return (
    <Card leads="tasks" gap={0} style={styles.card}>
      <Column gap={2} aria-live="polite" style={styles.words}>
        <Text variant="label" tone="tasks">
          {progress}
        </Text>
        <Text variant="heading" level={2} numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {facts}
        </Text>
      </Column>
      <Row gap={0} align="stretch">
        <Tool icon={Tick} label={t('common.done')} onPress={() => onDecide('done')} />
        {repeats ? (
          <Tool icon={SkipForward} label={t('tasks.skip.one')} onPress={() => onDecide('skip')} />
        ) : (
          <>
            {(dueDay ?? plannedDay) && (
              <Tool
                icon={Archive}
                label={t('tasks.walk.noDate')}
                onPress={() => onDecide('someday')}
              />
            )}
            <Tool icon={Trash} label={t('common.delete')} onPress={() => onDecide('delete')} />
          </>
        )}
        <Tool icon={ArrowRight} label={t('tasks.walk.pass')} onPress={() => onDecide('pass')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 4 }, words: { minHeight: 100 } });
