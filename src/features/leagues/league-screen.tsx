import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { useLive } from '@/data/engine/live/live';
import type { Server } from '@/data/online/api/server';
import { keptCircle } from '@/data/online/friends/kept';
import { keptStanding } from '@/data/online/leagues/kept';
import { refreshStanding, switchLeagues } from '@/data/online/leagues/standing';
import { sendXp } from '@/data/online/outbox/xp';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { SwitchRow } from '@/ui/layout/list-row';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';

import { goBack } from '../shared/navigation';
import { ConnectionNotice, SignInGate } from '../shared/online-parts';
import { useRefresh, useRequest } from '../shared/use-request';
import { Ranking } from './ranking';
import { ResultSheet } from './result-sheet';
import { TierCard } from './tier-card';

async function sendAndRefresh(server: Server): Promise<void> {
  await sendXp(server);
  await refreshStanding(server);
}

function League({ userId }: { userId: string }): ReactNode {
  const { t } = useText();
  const standing = useLive(keptStanding);
  const refresh = useRefresh('league', sendAndRefresh);
  const toggle = useRequest(switchLeagues, { toast: true });
  if (!standing) {
    return standing === null && <ConnectionNotice refresh={refresh} kept={false} />;
  }
  const { enabled, members } = standing;
  return (
    <>
      <ConnectionNotice refresh={refresh} kept />
      {enabled ? (
        <TierCard standing={standing} />
      ) : (
        <EmptyState
          icon={Trophy}
          tone="gray"
          title={t('online.league.offTitle')}
          text={t('online.league.offBody')}
        />
      )}
      {enabled && members.length > 0 && <Ranking standing={standing} userId={userId} />}
      {enabled && members.length === 1 && (
        <Text variant="caption" align="center">
          {t('online.league.alone')}
        </Text>
      )}
      {enabled && members.length === 0 && (
        <EmptyState
          icon={Sparkles}
          title={t('online.league.joinTitle')}
          text={t('online.league.joinBody')}
          action={{ label: t('online.league.seeToday'), onPress: () => router.dismissTo('/') }}
        />
      )}
      <Card rows>
        <SwitchRow
          title={t('online.league.takePart')}
          value={enabled}
          onChange={(wanted) => void toggle.run(wanted)}
        />
      </Card>
      {enabled && <Text variant="caption">{t('online.league.rules')}</Text>}
      <ResultSheet />
    </>
  );
}

export function LeagueScreen(): ReactNode {
  const { t } = useText();
  const requests = useLive(keptCircle)?.incoming.length ?? 0;
  const friends = (
    <Button
      label={
        requests > 0
          ? t('online.friends.titleWithRequests', { requests })
          : t('online.friends.title')
      }
      icon="users"
      variant="tinted"
      small
      onPress={() => router.push('/friends')}
    />
  );
  return (
    <Screen title={t('online.league.title')} accent="xp" onBack={goBack} actions={friends}>
      <SignInGate
        icon={Trophy}
        title={t('online.league.pitchTitle')}
        text={t('online.league.pitchBody')}
      >
        {({ userId }) => <League userId={userId} />}
      </SignInGate>
    </Screen>
  );
}
