import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import { isUsed, shownCards } from '@/domain/home-layout';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Button, IconButton } from '@/ui/controls/button';
import { Screen } from '@/ui/layout/screen';
import { useWide } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

import { Cards, Notices } from './cards';

export function HomeScreen(): ReactNode {
  const { t, format } = useText();
  const { today, settings } = useAppContext();
  const cards = shownCards(settings);
  const half = Math.max(1, Math.floor(cards.length / 2));
  const wide = useWide();
  const actions = (
    <>
      <IconButton icon={Search} label={t('search.label')} onPress={() => router.push('/search')} />
      {isUsed(settings, 'money') && (
        <IconButton
          icon={Plus}
          variant="tinted"
          tone="money"
          label={t('home.addTransaction')}
          onPress={() => router.push('/transaction-form')}
        />
      )}
      {isUsed(settings, 'xp') && (
        <IconButton
          icon={Trophy}
          tone="xp"
          label={t('home.league')}
          onPress={() => router.push('/league')}
        />
      )}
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
      eyebrow={format.capitalize(format.day(today, wide ? 'long' : 'weekday'))}
      title={t('home.title')}
      actions={actions}
    >
      <Notices />
      {wide ? (
        <Row align="flex-start" gap={space.lg}>
          <Column grow>
            <Cards cards={cards.slice(0, half)} isFirst />
          </Column>
          <Column grow>
            <Cards cards={cards.slice(half)} isFirst={false} />
          </Column>
        </Row>
      ) : (
        <Cards cards={cards} isFirst />
      )}
      <Button
        small
        variant="ghost"
        tone="muted"
        label={t('home.layout.title')}
        onPress={() => router.push('/home-layout')}
      />
    </Screen>
  );
}
