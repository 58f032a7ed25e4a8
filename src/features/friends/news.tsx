import { router } from 'expo-router';
import Hand from 'lucide-react-native/icons/hand';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';

import { useLive } from '@/data/engine/live/live';
import type { Wire } from '@/data/online/api/contract';
import { refreshCircle } from '@/data/online/friends/circle';
import { keptCircle, markNudgesSeen } from '@/data/online/friends/kept';
import { useText } from '@/i18n';
import { Notice } from '@/ui/layout/notice';

import { useServer } from '../shared/server';
import { useAction } from '../shared/use-action';

export function NudgeNotice({ nudges }: Pick<Wire<'Circle'>, 'nudges'>): ReactNode {
  const { t } = useText();
  const server = useServer();
  const markSeen = useAction(markNudgesSeen);
  const handles = [...new Set(nudges.map(({ handle }) => `@${handle}`))];

  async function dismiss(): Promise<void> {
    await markSeen.run(nudges);
    // If this fails, the next refresh tells the server.
    await refreshCircle(server).catch(() => undefined);
  }

  return (
    handles.length > 0 && (
      <Notice
        icon={Hand}
        tone="xp"
        text={t('online.friends.nudgedYou', { count: handles.length, names: handles.join(', ') })}
        action={{ label: t('online.friends.dismiss'), onPress: dismiss }}
      />
    )
  );
}

export function FriendNews(): ReactNode {
  const { t } = useText();
  const circle = useLive(keptCircle);
  return (
    circle && (
      <>
        <NudgeNotice nudges={circle.nudges} />
        {circle.incoming.length > 0 && (
          <Notice
            icon={UserPlus}
            tone="xp"
            text={t('online.friends.waiting', { count: circle.incoming.length })}
            action={{ label: t('online.friends.see'), onPress: () => router.push('/friends') }}
          />
        )}
      </>
    )
  );
}
