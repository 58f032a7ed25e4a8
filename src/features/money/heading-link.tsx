import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/content/icon';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { space, TARGET } from '@/ui/theme/tokens';

interface LinkProps {
  text: string;
  /** A fuller name for screen readers. It should contain the text. */
  label?: string;
  isTitle?: boolean;
  onPress: () => void;
}

export function HeadingLink({ text, label, isTitle, onPress }: LinkProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      <Text variant={isTitle ? 'strong' : 'caption'}>{text}</Text>
      <Icon icon={ChevronRight} size={14} />
    </Touchable>
  );
}

/** The line above a part of a view, with the way to the whole of it. */
export function Heading({ title, children }: { title?: string; children?: ReactNode }): ReactNode {
  return (
    <Row wrap justify="space-between" style={styles.heading}>
      {title ? (
        <Text variant="strong" level={2}>
          {title}
        </Text>
      ) : null}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TARGET, marginVertical: -space.sm },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: TARGET, flexShrink: 1 },
});
