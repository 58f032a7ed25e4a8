import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { recentAbsence } from '@/data/areas/catch-up/absence';
import { skipCatchUp } from '@/data/areas/catch-up/actions';
import { offeredAbsence } from '@/data/areas/catch-up/backlog';
import { useLive } from '@/data/engine/live/live';
import { daysAway, gapOf } from '@/domain/catch-up/absence';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';

import { useAction } from '../shared/use-action';

function openCatchUp(): void {
  router.push('/catch-up');
}

/** On Home, after a week or more away. */
export function CatchUpNotice(): ReactNode {
  const { t } = useText();
  const absence = useLive(offeredAbsence);
  const skip = useAction(skipCatchUp, { message: t('catchUp.skipped'), undo: true });

  function dismiss(): void {
    ignoreSecondTap();
    void skip.run();
  }

  return (
    absence && (
      <Card
        title={t('catchUp.welcome')}
        aside={<IconButton icon={X} variant="ghost" label={t('catchUp.skip')} onPress={dismiss} />}
      >
        <Text variant="caption">
          {`${t('catchUp.away', { count: daysAway(absence) })}. ${t('catchUp.offer')}`}
        </Text>
        <Row>
          <Button small tone="xp" label={t('catchUp.title')} onPress={openCatchUp} />
        </Row>
      </Card>
    )
  );
}

/** In Settings, for a month after coming back. */
export function CatchUpRow(): ReactNode {
  const { t, format } = useText();
  const absence = useLive(recentAbsence);
  return (
    absence && (
      <Card rows>
        <ListRow
          icon={History}
          tone="xp"
          title={t('catchUp.title')}
          subtitle={t('catchUp.awayOver', { range: format.range(gapOf(absence)) })}
          chevron
          onPress={openCatchUp}
        />
      </Card>
    )
  );
}
