import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconSource, IconTile } from '../content/icon';
import { Column, Row } from '../content/stack';
import { Text } from '../content/text';
import { Button } from '../controls/button';
import { useFontScale } from '../theme/text-size';
import { useColor } from '../theme/theme';
import { CARD_PADDING, radius, space, TARGET, tint, type Tone } from '../theme/tokens';

const NARROWEST_MESSAGE = 190;

export interface Offer {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  text: string;
  title?: string;
  icon?: IconSource;
  tone?: Tone;
  action?: Offer;
}

/** A notice's title and action on one row, for where every row counts. */
export function BriefNotice({ title, text, tone = 'muted', action }: NoticeProps): ReactNode {
  return (
    <Row gap={space.xs}>
      <Text variant="caption" tone={tone} grow>
        {title ?? text}
      </Text>
      {action && <NoticeAction {...action} tone={tone} />}
    </Row>
  );
}

function NoticeAction({ tone, ...offer }: Offer & { tone: Tone }): ReactNode {
  return (
    <Button
      {...offer}
      small
      variant="ghost"
      tone={tone === 'muted' ? 'accent' : tone}
      style={styles.action}
    />
  );
}

export function Notice({
  text,
  title,
  icon = Info,
  tone = 'muted',
  action,
}: NoticeProps): ReactNode {
  const backgroundColor = tint(useColor(tone));
  const flexBasis = NARROWEST_MESSAGE * useFontScale();
  return (
    <Row
      wrap
      justify="flex-end"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Row gap={10} style={[styles.message, { flexBasis }]}>
        <Icon icon={icon} tone={tone} size={18} />
        <Column gap={2} grow>
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text variant="caption" tone="text">
            {text}
          </Text>
        </Column>
      </Row>
      {action && <NoticeAction {...action} tone={tone} />}
    </Row>
  );
}

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  text?: string;
  tone?: Tone;
  action?: Offer;
  /** Starters, or further buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  text,
  tone,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Column align="center" gap={space.lg} style={styles.empty}>
      <IconTile icon={icon} tone={tone} size={60} />
      <Column gap={6} style={styles.words}>
        <Text variant="strong" align="center" level={2} style={styles.title}>
          {title}
        </Text>
        {text ? (
          <Text tone="muted" align="center">
            {text}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} small tone={tone} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: TARGET, paddingHorizontal: CARD_PADDING, borderRadius: radius.control },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  action: { paddingHorizontal: space.xs },
  empty: { paddingVertical: space.xxl, paddingHorizontal: space.sm },
  words: { maxWidth: 320 },
  title: { fontSize: 18, lineHeight: 24 },
});
