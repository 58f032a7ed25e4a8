import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import type { Server } from '@/data/api/server';
import { keptCircle } from '@/data/friends/kept';
import { keptStanding } from '@/data/leagues/kept';
import { refreshStanding, switchLeagues } from '@/data/leagues/standing';
import { sendXp } from '@/data/outbox/xp';
import { useLive } from '@/data/store/live';
import { useText } from '@/i18n';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { SwitchRow } from '@/ui/list-row';
import { EmptyState } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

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
      {enabled && members.length > 0 && <Ranking members={members} userId={userId} />}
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
