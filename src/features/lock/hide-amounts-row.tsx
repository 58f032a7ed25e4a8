import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';

import { amountsAreHidden, hideAmounts } from '@/data/areas/settings/hidden-amounts';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { SwitchRow } from '@/ui/layout/list-row';

import { useAction } from '../shared/use-action';

export function HideAmountsRow(): ReactNode {
  const { t } = useText();
  const { run } = useAction(hideAmounts);
  return (
    <SwitchRow
      icon={EyeOff}
      tone="money"
      title={t('phone.hideAmounts')}
      value={useLive(amountsAreHidden) ?? false}
      onChange={(areHidden) => void run(areHidden)}
    />
  );
}
