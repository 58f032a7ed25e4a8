import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { xpLevel } from '@/data/areas/xp/totals';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/button';
import { Touchable } from '@/ui/controls/touchable';
import { Screen } from '@/ui/layout/screen';
import { themedStyles, useWide } from '@/ui/theme/theme';
import { CARD_PADDING, radius, space, TARGET } from '@/ui/theme/tokens';

import { MoneyCard } from '../money';
import { DayCards, Notices, ProgressCards } from './cards';

function LevelBar(): ReactNode {
  const styles = useStyles();
  const { t, format } = useText();
  const level = useLive(xpLevel);
  const name = level ? t('home.level', { level: level.level }) : undefined;
  return (
    <Column gap={space.xs}>
      <Row justify="space-between" style={styles.levelWords}>
        <Text variant="label" tone="xp">
          {name}
        </Text>
        <Text variant="caption">
          {level &&
            t('home.levelProgress', {
              earned: format.number(level.earned),
              needed: format.number(level.needed),
            })}
        </Text>
      </Row>
      <ProgressBar label={name} tone="xp" value={level ? level.earned / level.needed : 0} />
    </Column>
  );
}

function QuickAdd(): ReactNode {
  const styles = useStyles();
  const { t, format } = useText();
  return (
    <Row>
      <Touchable
        label={t('home.quickAdd')}
        onPress={() => router.push('/capture')}
        style={styles.quickAdd}
      >
        <Icon icon={Sparkles} size={17} />
        <Text tone="muted">{t('home.quickAddHint', { amount: `3${format.marks.decimal}50` })}</Text>
      </Touchable>
      <IconButton
        icon={Plus}
        variant="tinted"
        tone="money"
        label={t('home.addTransaction')}
        onPress={() => router.push('/transaction-form')}
      />
    </Row>
  );
}

export function HomeScreen(): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const wide = useWide();
  const actions = (
    <>
      <IconButton
        icon={Trophy}
        tone="xp"
        label={t('home.league')}
        onPress={() => router.push('/league')}
      />
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => router.push('/settings')}
      />
    </>
  );
  return (
    <Screen
      wide={wide}
      eyebrow={format.capitalize(format.day(today, 'long'))}
      title={t('home.title')}
      actions={actions}
    >
      <LevelBar />
      <QuickAdd />
      <Notices />
      {wide ? (
        <Row align="flex-start" gap={space.md}>
          <Column grow>
            <DayCards />
          </Column>
          <Column grow>
            <MoneyCard />
            <ProgressCards />
          </Column>
        </Row>
      ) : (
        <>
          <MoneyCard />
          <DayCards />
          <ProgressCards />
        </>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  levelWords: { minHeight: 18 },
  quickAdd: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TARGET,
    paddingHorizontal: CARD_PADDING,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
}));
