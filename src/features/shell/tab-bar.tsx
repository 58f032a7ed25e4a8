import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { themedStyles, useColors, useWide } from '@/ui/theme/theme';
import { GUTTER, radius, space, tint } from '@/ui/theme/tokens';

export const TAB_BAR_HEIGHT = 60;
export const MIC_SIZE = 58;

export const TABS = [
  { name: 'index', icon: 'house', tone: 'xp' },
  { name: 'money', icon: Wallet, tone: 'money' },
  { name: 'tasks', icon: ListChecks, tone: 'tasks' },
  { name: 'habits', icon: 'flame', tone: 'habits' },
  { name: 'workouts', icon: 'dumbbell', tone: 'workouts' },
] as const;

export function MicButton({ bottom }: { bottom?: number }): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  return (
    <Touchable
      label={t('shell.speak')}
      onPress={() => router.push('/capture?listen=1')}
      style={[styles.mic, bottom !== undefined && [styles.floating, { bottom }]]}
    >
      <Icon icon={Mic} tone="background" size={26} />
      {bottom === undefined && (
        <Text variant="strong" tone="background">
          {t('shell.speak')}
        </Text>
      )}
    </Touchable>
  );
}

/** Along the bottom of a phone, and a rail at the side of a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useText();
  const wide = useWide();
  const current = state.routes[state.index]?.name;
  const edges = wide
    ? { paddingTop: insets.top + space.xl, paddingBottom: insets.bottom + space.xl }
    : { paddingBottom: insets.bottom };
  return (
    <View
      role="navigation"
      aria-label={t('shell.sections')}
      style={[wide ? styles.rail : styles.bar, edges]}
    >
      <View role="tablist" style={wide ? styles.railTabs : styles.barTabs}>
        {TABS.map(({ name, icon, tone }) => {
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
            </Touchable>
          );
        })}
      </View>
      {wide && <MicButton />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.bar, borderTopWidth: 1, borderColor: colors.line },
  barTabs: { flexDirection: 'row', height: TAB_BAR_HEIGHT - 1 },
  barTab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  rail: {
    width: 216,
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
  mic: {
    flexDirection: 'row',
    gap: space.xs,
    height: MIC_SIZE,
    minWidth: MIC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: colors.xp,
  },
  floating: { position: 'absolute', right: GUTTER, boxShadow: `0 6px 20px ${colors.shadow}` },
}));
