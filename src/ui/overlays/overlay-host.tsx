import { type ReactNode, useEffect, useId, useLayoutEffect, useState } from 'react';
import { Animated, View, type ViewStyle } from 'react-native';
import { create } from 'zustand';

import { useText } from '@/i18n';

import { IconTile } from '../content/icon';
import { Column, Row } from '../content/stack';
import { Text } from '../content/text';
import { Button } from '../controls/button';
import { isSecondTap } from '../controls/second-tap';
import { ListRow } from '../layout/list-row';
import { spring } from '../theme/motion';
import { useFontScale } from '../theme/text-size';
import { themedStyles } from '../theme/theme';
import { GUTTER, radius, space } from '../theme/tokens';
import {
  afterSheetCloses,
  type Celebration,
  hideSnackbar,
  type Menu,
  type Question,
  type Snack,
  useOverlays,
} from './overlays';
import { SheetFrame } from './sheet-frame';

const NARROWEST_MESSAGE = 100;

function QuestionSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  answer,
}: Question & { answer: (confirmed: boolean) => void }): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  return (
    <SheetFrame title={title} onClose={() => answer(false)}>
      {message ? <Text tone="muted">{message}</Text> : null}
      <Column gap={space.sm} style={styles.answers}>
        <Button
          label={confirmLabel}
          tone={destructive ? 'danger' : 'accent'}
          onPress={() => answer(true)}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={() => answer(false)}
        />
      </Column>
    </SheetFrame>
  );
}

function closeMenu(): void {
  useOverlays.setState({ menu: null });
}

function MenuSheet({ title, items }: Menu): ReactNode {
  return (
    <SheetFrame title={title} onClose={closeMenu}>
      <View>
        {items.map(
          (item, index) =>
            item && (
              <ListRow
                key={index}
                title={item.label}
                subtitle={item.detail}
                icon={item.icon}
                tone={item.destructive ? 'danger' : 'gray'}
                titleTone={item.destructive ? 'danger' : 'text'}
                disabled={item.disabled}
                onPress={() => {
                  closeMenu();
                  afterSheetCloses(item.onPress);
                }}
              />
            ),
        )}
      </View>
    </SheetFrame>
  );
}

function Snackbar({ message, badge, action }: Snack): ReactNode {
  const styles = useStyles();
  const flexBasis = NARROWEST_MESSAGE * useFontScale();
  return (
    <Row role="status" wrap gap={0} justify="flex-end" style={styles.snackbar}>
      <Row wrap justify="space-between" style={[styles.snackWords, { flexBasis }]}>
        <Text weight="medium" numberOfLines={4} style={styles.message}>
          {message}
        </Text>
        {badge ? (
          <Text variant="label" tone="xp">
            {badge}
          </Text>
        ) : null}
      </Row>
      {action && (
        <Button
          label={action.label}
          small
          variant="ghost"
          tone="text"
          style={styles.snackAction}
          onPress={() => {
            if (!isSecondTap()) {
              hideSnackbar();
              action.onPress();
            }
          }}
        />
      )}
    </Row>
  );
}

function Moment({ title, message, icon, tone = 'xp' }: Celebration): ReactNode {
  const styles = useStyles();
  const [scale] = useState(() => new Animated.Value(1));
  useEffect(() => void spring(scale, 0.6, 1), [scale]);
  return (
    <View style={styles.momentStage}>
      <Animated.View role="status" style={[styles.moment, { transform: [{ scale }] }]}>
        <IconTile icon={icon} tone={tone} size={64} />
        <Text variant="title" tone={tone} align="center">
          {title}
        </Text>
        {message ? <Text align="center">{message}</Text> : null}
      </Animated.View>
    </View>
  );
}

interface Host {
  id: string;
  layer: 'screen' | 'sheet';
}

const useHosts = create<{ hosts: Host[] }>(() => ({ hosts: [] }));

function topmost(hosts: Host[]): string | undefined {
  return (hosts.filter(({ layer }) => layer === 'sheet').pop() ?? hosts[hosts.length - 1])?.id;
}

/**
 * Draws menus, questions, the snackbar and celebrations. A sheet is its own window on a phone, so
 * the screen in front and each sheet mount a host, and the topmost one draws.
 */
export function OverlayHost({
  layer,
  snackbarAt,
}: Pick<Host, 'layer'> & { snackbarAt: ViewStyle }): ReactNode {
  const styles = useStyles();
  const id = useId();
  useLayoutEffect(() => {
    useHosts.setState(({ hosts }) => ({ hosts: [...hosts, { id, layer }] }));
    return () =>
      useHosts.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host.id !== id) }));
  }, [id, layer]);
  const onTop = useHosts(({ hosts }) => topmost(hosts) === id);
  const { question, menu, snack, celebration } = useOverlays();
  if (!onTop) {
    return null;
  }
  return (
    <>
      {snack && (
        <View style={[styles.snackStage, snackbarAt]}>
          <Snackbar {...snack} />
        </View>
      )}
      {celebration && <Moment key={celebration.title} {...celebration} />}
      {menu && <MenuSheet {...menu} />}
      {question && <QuestionSheet {...question} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  answers: { paddingTop: space.sm },
  snackStage: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    backgroundColor: colors.selected,
    boxShadow: `0 8px 24px ${colors.shadow}`,
    width: '100%',
    maxWidth: 440,
    minHeight: 56,
    alignContent: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.card,
  },
  snackWords: { flexGrow: 1, flexShrink: 1, paddingVertical: space.sm },
  message: { fontSize: 14 },
  snackAction: { paddingHorizontal: space.md },
  momentStage: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    pointerEvents: 'none',
  },
  moment: {
    backgroundColor: colors.selected,
    boxShadow: `0 8px 24px ${colors.shadow}`,
    alignItems: 'center',
    gap: space.sm,
    minWidth: 220,
    padding: space.xl,
    borderRadius: radius.sheet,
  },
}));
