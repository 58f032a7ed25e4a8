import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { ListRow } from '@/ui/layout/list-row';

import { goHome } from '../shared/navigation';
import { lookAround } from './look-around';

export function SampleRow(): ReactNode {
  const { t } = useText();
  const { settings } = useAppContext();
  return (
    <ListRow
      icon={Eye}
      tone="yellow"
      title={t('onboarding.sample.offer')}
      subtitle={t('onboarding.sample.harmless')}
      chevron
      onPress={() => {
        goHome();
        void lookAround(settings);
      }}
    />
  );
}
