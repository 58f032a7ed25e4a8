import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppContext } from '@/data/engine/live/live';
import { isUsed, LIFE_AREAS } from '@/domain/home-layout';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { themedStyles, useColors, useWide } from '@/ui/theme/theme';
import { radius, space, tint } from '@/ui/theme/tokens';
import { useKeys } from '@/ui/use-keys';

import { AREA_LOOKS } from '../shared/area-looks';
import { CAPTURE_BAR_HEIGHT, CaptureBar } from './capture-bar';
import { KeyCap } from './key-cap';

const TABS_HEIGHT = 54;
export const TAB_BAR_HEIGHT = CAPTURE_BAR_HEIGHT + TABS_HEIGHT;

export const TABS = [
  { name: 'index', icon: 'house', tone: 'xp' } as const,
  ...LIFE_AREAS.map((name) => ({ name, ...AREA_LOOKS[name] })),
];

/** Along the bottom of a phone, and a rail at the side of a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useText();
  const wide = useWide();
  const current = state.routes[state.index]?.name;
  const { settings } = useAppContext();
  // A link or a reminder can still open a hidden area.
  const tabs = TABS.filter(
    ({ name }) => name === 'index' || name === current || isUsed(settings, name),
  );
  const hasOwnBar = current === 'tasks';
  const captureBar = !hasOwnBar && <CaptureBar tab={current} />;
  useKeys(
    Object.fromEntries(tabs.map(({ name }, at) => [at + 1, () => navigation.navigate(name)])),
  );
  const edges = wide
    ? { paddingTop: insets.top + space.xl, paddingBottom: insets.bottom + space.xl }
    : { paddingBottom: insets.bottom };
  return (
    <View
      role="navigation"
      aria-label={t('shell.sections')}
      style={[wide ? styles.rail : styles.bar, !wide && !hasOwnBar && styles.topLine, edges]}
    >
      {!wide && captureBar}
      <View role="tablist" style={wide ? styles.railTabs : styles.barTabs}>
        {tabs.map(({ name, icon, tone }, at) => {
          const selected = name === current;
          const ink = selected ? tone : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={[
                wide ? styles.railTab : styles.barTab,
                wide && selected && { backgroundColor: tint(colors[tone]) },
              ]}
            >
              <Icon icon={icon} tone={ink} size={22} />
              <Text
                variant={wide ? 'strong' : 'tiny'}
                tone={ink}
                maxFontSizeMultiplier={wide ? 1.5 : 1.2}
              >
                {t(`shell.tabs.${name}`)}
              </Text>
              {wide && <KeyCap name={String(at + 1)} />}
            </Touchable>
          );
        })}
      </View>
      {wide && captureBar}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    paddingHorizontal: space.md,
    backgroundColor: colors.bar,
  },
  topLine: { borderTopWidth: 1, borderColor: colors.line },
  barTabs: { flexDirection: 'row', height: TABS_HEIGHT, marginHorizontal: -space.md },
  barTab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  rail: {
    width: 280,
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    backgroundColor: colors.bar,
    borderRightWidth: 1,
    borderColor: colors.line,
  },
  railTabs: { gap: space.xs },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
}));
