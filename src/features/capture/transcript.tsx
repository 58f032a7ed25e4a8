import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CapturedEntry, Mark } from '@/domain/capture/entries';
import { Text } from '@/ui/content/text';
import type { AccentTone } from '@/ui/theme/theme';

export const KIND_TONES: Record<CapturedEntry['kind'], AccentTone> = {
  expense: 'money',
  income: 'money',
  refund: 'money',
  transfer: 'money',
  goal: 'money',
  balance: 'money',
  habit: 'habits',
  'new-habit': 'habits',
  task: 'tasks',
  'task-done': 'tasks',
  workout: 'workouts',
  'body-weight': 'workouts',
};

/** The line, with the words that were understood in bold and in their area's colour. */
export function Transcript({
  text,
  marks,
  muted,
}: {
  text: string;
  marks: Mark[];
  muted?: boolean;
}): ReactNode {
  const parts: ReactNode[] = [];
  let shown = 0;
  for (const { start, end, kind } of marks) {
    if (start >= shown) {
      parts.push(
        text.slice(shown, start),
        <Text key={start} variant="heading" tone={KIND_TONES[kind]} style={styles.line}>
          {text.slice(start, end)}
        </Text>,
      );
      shown = end;
    }
  }
  return (
    <Text
      variant="heading"
      weight="medium"
      tone={muted ? 'muted' : 'text'}
      testID="transcript"
      style={styles.line}
    >
      {parts}
      {text.slice(shown)}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { lineHeight: 30, letterSpacing: -0.2 } });
