import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { readOnlyCount } from '@/data/areas/plans/active-choice';
import { useLive } from '@/data/engine/live/live';
import { markLapseTold, untoldLapse } from '@/data/online/account/plan-status';
import { useText } from '@/i18n';
import { Notice } from '@/ui/layout/notice';

import { useAction } from '../shared/use-action';

function Lapse({ wasTrial }: { wasTrial: boolean }): ReactNode {
  const { t } = useText();
  const count = useLive(readOnlyCount);
  const markTold = useAction(markLapseTold);
  if (count === undefined) {
    return null;
  }

  function proceed(): void {
    void markTold.run();
    if (count) {
      router.push('/active-records-form');
    }
  }

  return (
    <Notice
      icon={Hourglass}
      tone={count > 0 ? 'warning' : 'xp'}
      title={t(wasTrial ? 'online.lapse.trial' : 'online.lapse.pro')}
      text={count > 0 ? t('online.lapse.readOnly', { count }) : t('online.lapse.nothingLost')}
      action={{
        label: t(count > 0 ? 'online.lapse.choose' : 'online.friends.dismiss'),
        onPress: proceed,
      }}
    />
  );
}

/** Read-only habits leave Home when a plan ends, so Home says why. */
export function LapseNotice(): ReactNode {
  const ended = useLive(untoldLapse);
  return ended ? <Lapse wasTrial={ended === 'trial'} /> : null;
}
