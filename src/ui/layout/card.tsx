import type { ReactNode } from 'react';
import { useContext } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Row } from '../content/stack';
import { Text } from '../content/text';
import { Touchable } from '../controls/touchable';
import { ControlFill, useColors } from '../theme/theme';
import { CARD_PADDING, radius, space, TARGET } from '../theme/tokens';

interface CardProps {
  title?: string;
  /** Muted text or a control at the title's right. */
  aside?: ReactNode;
  /** With a title, the title row is the button, so the card may hold controls. Without, the whole card is. */
  onPress?: () => void;
  label?: string;
  /** For a card of `ListRow`s, which bring their own vertical space. */
  rows?: boolean;
  gap?: number;
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

function Aside({ children }: { children: ReactNode }): ReactNode {
  return typeof children === 'string' ? <Text variant="caption">{children}</Text> : children;
}

export function Card({
  title,
  aside,
  onPress,
  label,
  rows,
  gap,
  grow,
  style,
  testID,
  children,
}: CardProps): ReactNode {
  const colors = useColors();
  const fill = useContext(ControlFill);
  const backgroundColor = colors[fill];
  const box = [
    styles.card,
    rows && styles.rows,
    grow && styles.grow,
    { backgroundColor, gap: gap ?? (rows ? 0 : space.sm) },
    style,
  ];
  const content = <ControlFill value={fill === 'card' ? 'raised' : 'line'}>{children}</ControlFill>;
  if (onPress && !title) {
    return (
      <Touchable onPress={onPress} label={label} testID={testID} style={box}>
        {content}
      </Touchable>
    );
  }
  const headerStyle = [styles.header, rows ? styles.rowsHeader : styles.paddedHeader];
  const header = (
    <>
      <Text variant="strong" grow level={onPress ? undefined : 2}>
        {title}
      </Text>
      <Aside>{aside}</Aside>
    </>
  );
  return (
    <View testID={testID} style={box}>
      {title && onPress ? (
        <Touchable onPress={onPress} label={label} style={headerStyle}>
          {header}
        </Touchable>
      ) : null}
      {title && !onPress ? <View style={headerStyle}>{header}</View> : null}
      {content}
    </View>
  );
}

/** The muted line above a card or a group of rows. */
export function SectionHeader({
  title,
  aside,
}: Pick<CardProps, 'aside'> & { title: string }): ReactNode {
  return (
    <Row style={styles.section}>
      <Text variant="label" tone="muted" level={2} grow>
        {title}
      </Text>
      <Aside>{aside}</Aside>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: CARD_PADDING },
  rows: { paddingVertical: 6 },
  grow: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: TARGET },
  rowsHeader: { marginTop: -4, marginBottom: -6 },
  paddedHeader: { marginTop: -12, marginBottom: -8 },
  section: { paddingTop: space.xs },
});
