import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useContext } from 'react';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '../content/icon';
import { Row } from '../content/stack';
import { Text } from '../content/text';
import { Touchable } from '../controls/touchable';
import { sharedStyle } from '../theme/shared-style';
import { ControlFill, useColor, useColors } from '../theme/theme';
import { CARD_PADDING, radius, space, TARGET, tint, type Tone } from '../theme/tokens';

interface CardProps {
  /** Stands above the card. */
  title?: string;
  /** Muted text or a control at the title's right. */
  aside?: ReactNode;
  /** With a title, the title row is the button, so the card may hold controls. Without, the whole card is. */
  onPress?: () => void;
  label?: string;
  /** For a card of `ListRow`s, which bring their own vertical space. */
  rows?: boolean;
  /** Washes the card in this colour, for the one that holds a screen's main figure. */
  leads?: Tone;
  gap?: number;
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

const GRADIENT = Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage';

const wash = sharedStyle((color: string): ViewStyle => ({
  [GRADIENT]: `linear-gradient(150deg, ${tint(color)}, ${color}00 70%)`,
}));

function Aside({ children }: { children: ReactNode }): ReactNode {
  return typeof children === 'string' ? <Text variant="caption">{children}</Text> : children;
}

export function Card({
  title,
  aside,
  onPress,
  label,
  rows,
  leads,
  gap,
  grow,
  style,
  testID,
  children,
}: CardProps): ReactNode {
  const colors = useColors();
  const fill = useContext(ControlFill);
  const backgroundColor = colors[fill];
  const leadColor = useColor(leads);
  const box = [
    styles.card,
    rows && styles.rows,
    leads && wash(leadColor),
    grow && styles.grow,
    { backgroundColor, gap: gap ?? (rows ? 0 : space.sm) },
    style,
  ];
  const content = <ControlFill value={fill === 'card' ? 'raised' : 'line'}>{children}</ControlFill>;
  if (!title) {
    return onPress ? (
      <Touchable onPress={onPress} label={label} testID={testID} style={box}>
        {content}
      </Touchable>
    ) : (
      <View testID={testID} style={box}>
        {content}
      </View>
    );
  }
  return (
    <View testID={testID} style={[styles.titled, grow && styles.grow]}>
      <SectionHeader {...{ title, aside, onPress, label }} />
      <View style={box}>{content}</View>
    </View>
  );
}

type SectionHeaderProps = Pick<CardProps, 'aside' | 'onPress' | 'label'> & { title: string };

/** The line above a card or a group of rows. With `onPress` it leads to the whole of them. */
export function SectionHeader({ title, aside, onPress, label }: SectionHeaderProps): ReactNode {
  const words = (
    <>
      <Text variant="strong" level={onPress ? undefined : 2}>
        {title}
      </Text>
      <Row gap={2} style={styles.aside}>
        <Aside>{aside}</Aside>
        {onPress && <Icon icon={ChevronRight} size={14} />}
      </Row>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} label={label} style={[styles.header, styles.link]}>
      {words}
    </Touchable>
  ) : (
    <View style={styles.header}>{words}</View>
  );
}

const HEADER_HEIGHT = 24;

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: CARD_PADDING },
  rows: { paddingVertical: 6 },
  grow: { flex: 1 },
  titled: { gap: space.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: 2,
  },
  link: { minHeight: TARGET, marginTop: -space.md, marginBottom: -space.sm, paddingTop: space.xs },
  aside: { flexShrink: 1 },
});
