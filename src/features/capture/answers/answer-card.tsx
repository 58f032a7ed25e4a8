import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Accent, type AccentTone, themedStyles } from '@/ui/theme/theme';
import { radius, space, type Tone } from '@/ui/theme/tokens';

const TABS = /^\/(money|tasks|habits|workouts)(\?|$)/;

/** Closes the sheet on the way, so that going back does not return to the question. */
export function follow(href: Href): void {
  if (typeof href === 'string' && TABS.test(href)) {
    router.dismissTo(href);
  } else {
    router.replace(href);
  }
}

interface AnswerCardProps {
  accent: AccentTone;
  /** The question as it was understood. */
  label: string;
  answer: string;
  tone?: Tone;
  detail?: string | null;
  link: { label: string; href: Href };
  children?: ReactNode;
}

export function AnswerCard({
  accent,
  label,
  answer,
  tone,
  detail,
  link,
  children,
}: AnswerCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Accent value={accent}>
      <View testID="answer" style={styles.card}>
        <Column gap={space.xs} aria-live="polite">
          <Text variant="caption">{label}</Text>
          <Text variant={/\d/.test(answer) ? 'title' : 'heading'} tone={tone} tabular>
            {answer}
          </Text>
          {detail ? <Text tone="muted">{detail}</Text> : null}
        </Column>
        {children ? <Column gap={0}>{children}</Column> : null}
        <Button variant="tinted" label={link.label} onPress={() => follow(link.href)} />
      </View>
    </Accent>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
}));
