import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { Animated, PanResponder, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useText } from '@/i18n';

import { Row } from '../content/stack';
import { Text } from '../content/text';
import { IconButton } from '../controls/button';
import { AboveKeyboard } from '../layout/above-keyboard';
import { ControlFill, InTabs, themedStyles, useWide } from '../theme/theme';
import { GUTTER, radius, space } from '../theme/tokens';
import { useLatest } from '../use-latest';
import { SheetWindow } from './sheet-window';

const DISMISS_DISTANCE = 80;

export interface SheetFrameProps {
  title: string;
  /** Keeps the title for screen readers only. */
  hideTitle?: boolean;
  onClose: () => void;
  header?: ReactNode;
  footer?: ReactNode;
  /** False for a body that scrolls itself. */
  scroll?: boolean;
  /** Holds a fixed height, so that searching does not make it jump. */
  tall?: boolean;
  children?: ReactNode;
}

/** A browser sends a click after the touch ends, which must not land on the screen behind. */
function pressProps(onPress: () => void): object {
  return Platform.OS === 'web'
    ? { onClick: () => onPress() }
    : { onStartShouldSetResponder: () => true, onResponderRelease: () => onPress() };
}

function useDragToClose(onClose: () => void) {
  const close = useLatest(onClose);
  const [drag] = useState(() => {
    const offset = new Animated.Value(0);
    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
      onPanResponderTerminate: () => offset.setValue(0),
      onPanResponderRelease(_, { dy }) {
        offset.setValue(0);
        if (dy > DISMISS_DISTANCE) {
          close();
        }
      },
    });
    return { offset, panHandlers };
  });
  return drag;
}

/** A panel from the bottom of a phone, or a dialog in the middle of a wide window. */
export function SheetFrame({
  title,
  hideTitle,
  onClose,
  header,
  footer,
  scroll = true,
  tall,
  children,
  above,
}: SheetFrameProps & { above?: ReactNode }): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const { offset, panHandlers } = useDragToClose(onClose);
  const position = { paddingBottom: insets.bottom + space.lg, transform: [{ translateY: offset }] };
  return (
    <SheetWindow title={title} onClose={onClose}>
      <View style={styles.scrim} {...pressProps(onClose)} />
      <AboveKeyboard spare={insets.bottom}>
        <View
          style={[styles.stage, wide && styles.wideStage, { paddingTop: insets.top + space.xl }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.panel, wide && styles.widePanel, tall && styles.tall, position]}
          >
            <View {...panHandlers} style={styles.top}>
              <View style={[styles.handle, wide && styles.unseen]} />
              {!hideTitle && (
                <Row>
                  <Text variant="heading" level={2} grow style={styles.title}>
                    {title}
                  </Text>
                  <IconButton
                    icon={X}
                    variant="ghost"
                    label={t('common.close')}
                    onPress={onClose}
                    style={styles.close}
                  />
                </Row>
              )}
            </View>
            <InTabs value={false}>
              <ControlFill value="raised">
                {header ? <View style={styles.header}>{header}</View> : null}
                {scroll ? (
                  <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.body}
                  >
                    {children}
                  </ScrollView>
                ) : (
                  <View style={styles.ownScroll}>{children}</View>
                )}
                {footer ? <View style={styles.footer}>{footer}</View> : null}
              </ControlFill>
            </InTabs>
          </Animated.View>
        </View>
      </AboveKeyboard>
      {above}
    </SheetWindow>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideStage: { justifyContent: 'center', paddingBottom: space.xl },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  widePanel: { borderRadius: radius.sheet },
  tall: { height: 640 },
  top: { paddingHorizontal: GUTTER, paddingBottom: space.xs },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  unseen: { opacity: 0 },
  title: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  close: { marginRight: -10 },
  header: { gap: space.sm, paddingHorizontal: GUTTER, paddingBottom: space.sm },
  body: { gap: space.md, paddingHorizontal: GUTTER, paddingTop: space.xs },
  ownScroll: { flexGrow: 1, flexShrink: 1 },
  footer: { gap: space.sm, paddingHorizontal: GUTTER, paddingTop: space.md },
}));
