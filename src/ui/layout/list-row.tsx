import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon, type IconSource, IconTile } from '../content/icon';
import { Text } from '../content/text';
import { Touchable, type TouchableProps } from '../controls/touchable';
import { themedStyles, useColor, useCramped, useLargeText } from '../theme/theme';
import { radius, space, TARGET, type Tone } from '../theme/tokens';

interface ListRowProps extends Pick<
  TouchableProps,
  'onPress' | 'onLongPress' | 'label' | 'disabled' | 'testID' | 'role' | 'aria-checked'
> {
  title: string;
  titleTone?: Tone;
  /** Muted text on the title's line. */
  titleNote?: string;
  subtitle?: ReactNode;
  icon?: IconSource;
  tone?: Tone;
  /** A figure at the right, with `detail` under it. */
  value?: string;
  valueTone?: Tone;
  /** For the one figure that the row is about. */
  largeValue?: boolean;
  /** Muted text at the right. */
  detail?: string;
  detailTone?: Tone;
  chevron?: boolean;
  /** Controls beside the pressable part, never inside it. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A picture at the right, inside the pressable part. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ListRow(props: ListRowProps): ReactNode {
  const styles = useStyles();
  const {
    title,
    titleTone,
    titleNote,
    subtitle,
    icon,
    tone,
    value,
    valueTone,
    largeValue,
    detail,
    detailTone,
    chevron,
    leading,
    trailing,
    accessory,
    style,
    testID,
    ...press
  } = props;
  const large = useLargeText();
  const cramped = useCramped();
  const align = large ? undefined : 'right';
  const figures =
    value || detail ? (
      <View style={large ? styles.figuresBelow : styles.figures}>
        {value ? (
          <Text variant={largeValue ? 'heading' : 'strong'} tone={valueTone} align={align} tabular>
            {value}
          </Text>
        ) : null}
        {detail ? (
          <Text variant="caption" tone={detailTone} align={align}>
            {detail}
          </Text>
        ) : null}
      </View>
    ) : null;
  const content = (
    <>
      {icon && !cramped && <IconTile icon={icon} tone={tone} />}
      <View style={styles.words}>
        <Text tone={titleTone} numberOfLines={large ? 6 : 3}>
          {title}
          {titleNote ? <Text variant="caption">{` ${titleNote}`}</Text> : null}
        </Text>
        {typeof subtitle === 'string'
          ? subtitle !== '' && <Text variant="caption">{subtitle}</Text>
          : subtitle}
        {large && figures}
        {cramped && <View style={styles.figuresBelow}>{accessory}</View>}
      </View>
      {!large && figures}
      {!cramped && accessory}
      {chevron && !cramped && <Icon icon={ChevronRight} size={18} />}
    </>
  );
  const stacks = cramped && !leading;
  const main = [styles.main, stacks && styles.wholeLine];
  return (
    <View testID={testID} style={[styles.row, stacks && styles.stacked, style]}>
      {leading}
      {press.onPress ? (
        <Touchable {...press} highlight style={main}>
          {content}
        </Touchable>
      ) : (
        <View style={main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'
> {
  /** An amount beside the switch, muted while it is off. */
  figure?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ figure, value, onChange, ...row }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColor();
  const track = (
    <View style={[styles.track, value && styles.trackOn, value && { backgroundColor }]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <ListRow
      {...row}
      value={figure}
      valueTone={value ? undefined : 'muted'}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={track}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TARGET,
    paddingVertical: 6,
    paddingHorizontal: 6,
    marginHorizontal: -6,
    borderRadius: radius.small,
  },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  wholeLine: { flexBasis: '100%' },
  words: { flex: 1 },
  figures: { alignItems: 'flex-end', maxWidth: '55%' },
  figuresBelow: { alignItems: 'flex-start' },
  track: { width: 46, padding: 3, borderRadius: radius.round, backgroundColor: colors.selected },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.background },
}));
