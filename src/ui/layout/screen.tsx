import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, useContext } from 'react';
import { Platform, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useText } from '@/i18n';

import { Row } from '../content/stack';
import { Text } from '../content/text';
import { IconButton } from '../controls/button';
import {
  Accent,
  type AccentTone,
  InTabs,
  themedStyles,
  useCramped,
  useLargeText,
  useWide,
} from '../theme/theme';
import { COLUMN_WIDTH, GUTTER, space, TARGET } from '../theme/tokens';
import { AboveKeyboard } from './above-keyboard';

const SNACKBAR_CLEARANCE = 72;
const WIDE_COLUMN_WIDTH = 1120;

export interface ScreenProps {
  title?: string;
  /** A muted line above the title. */
  eyebrow?: string;
  accent?: AccentTone;
  onBack?: () => void;
  /** A cross in place of the back arrow. */
  onClose?: () => void;
  /** Controls at the title's right. */
  actions?: ReactNode;
  /** Stays under the title while the body scrolls: tabs, a search field. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Like `footer`, but from edge to edge. */
  bar?: ReactNode;
  /** False for a body that scrolls itself, such as `List`. It then has no gutter. */
  scroll?: boolean;
  /** Uses more of a desktop window. */
  wide?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** The gutter, and room for the last row to scroll clear of the snackbar. */
export function useBodyPadding(): ViewStyle {
  const inTabs = useContext(InTabs);
  const wide = useWide();
  return {
    paddingHorizontal: GUTTER,
    paddingBottom: inTabs && !wide ? SNACKBAR_CLEARANCE : space.xl,
  };
}

function TitleBar({ title, eyebrow, onBack, onClose, actions }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const large = useLargeText();
  const cramped = useCramped();
  const nested = onBack ?? onClose;
  if (!title && !nested && !actions) {
    return null;
  }
  return (
    <Row wrap={large && !!title} justify="flex-end" style={styles.titleBar}>
      {onBack && (
        <IconButton icon={ChevronLeft} tone="text" label={t('common.back')} onPress={onBack} />
      )}
      {onClose && <IconButton icon={X} label={t('common.close')} onPress={onClose} />}
      <View
        style={[
          title ? (large ? styles.largeTitle : styles.fill) : null,
          nested && styles.nestedTitle,
        ]}
      >
        {eyebrow ? (
          <Text tone="muted" maxFontSizeMultiplier={cramped ? 1.1 : 1.5}>
            {eyebrow}
          </Text>
        ) : null}
        {title ? (
          <Text
            variant={nested ? 'heading' : 'title'}
            level={1}
            numberOfLines={3}
            maxFontSizeMultiplier={cramped ? 1.1 : nested ? 1.5 : 1.25}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <Row grow={!title} justify="flex-end">
        {actions}
      </Row>
    </Row>
  );
}

export function Screen(props: ScreenProps): ReactNode {
  const styles = useStyles();
  const { accent, header, footer, bar, scroll = true, wide, scrollRef, children } = props;
  const insets = useSafeAreaInsets();
  const inherited = useContext(Accent);
  const inTabs = useContext(InTabs);
  const desktop = useWide();
  const padding = useBodyPadding();
  const column = [styles.column, { maxWidth: wide ? WIDE_COLUMN_WIDTH : COLUMN_WIDTH }];
  const bottom = inTabs && !desktop ? 0 : insets.bottom;
  const edges = {
    paddingTop: insets.top + (desktop ? space.xl : space.md),
    paddingBottom: bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Accent value={accent ?? inherited}>
      <View role="main" style={styles.screen}>
        <AboveKeyboard spare={bottom}>
          <View style={[styles.fill, edges]}>
            <View style={[column, styles.top]}>
              <TitleBar {...props} />
              {header}
            </View>
            {scroll ? (
              <ScrollView
                ref={scrollRef}
                tabIndex={Platform.OS === 'web' ? 0 : undefined}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[column, styles.body, padding]}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[column, styles.fill]}>{children}</View>
            )}
            {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
            {bar}
          </View>
        </AboveKeyboard>
      </View>
    </Accent>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  top: { gap: space.sm, paddingHorizontal: GUTTER, paddingBottom: space.md },
  titleBar: { minHeight: TARGET },
  largeTitle: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  nestedTitle: { paddingLeft: space.xs },
  body: { flexGrow: 1, gap: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
}));
