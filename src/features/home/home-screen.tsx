import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { xpLevel } from '@/data/areas/xp/totals';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/button';
import { Screen } from '@/ui/layout/screen';
import { useWide } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

import { MoneyCard } from '../money';
import { DayCards, Notices, ProgressCards } from './cards';

function LevelBar(): ReactNode {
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

export function HomeScreen(): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const wide = useWide();
  const actions = (
    <>
      <IconButton
        icon={Plus}
        variant="tinted"
        tone="money"
        label={t('home.addTransaction')}
        onPress={() => router.push('/transaction-form')}
      />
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
      <Notices />
      {wide ? (
        <Row align="flex-start" gap={space.md}>
          <Column grow>
            <DayCards />
          </Column>
          <Column grow>
            <MoneyCard />
            <LevelBar />
            <ProgressCards />
          </Column>
        </Row>
      ) : (
        <>
          <MoneyCard />
          <DayCards />
          <LevelBar />
          <ProgressCards />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ levelWords: { minHeight: 18 } });
