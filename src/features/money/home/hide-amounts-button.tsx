import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { amountsAreHidden, hideAmounts } from '@/data/areas/settings/hidden-amounts';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { space } from '@/ui/theme/tokens';

import { useAction } from '../../shared/use-action';

export function HideAmountsButton(): ReactNode {
  const { t } = useText();
  const areHidden = useLive(amountsAreHidden) ?? false;
  const { run } = useAction(hideAmounts);
  return (
    <IconButton
      icon={areHidden ? EyeOff : Eye}
      variant="ghost"
      tone="muted"
      label={t(areHidden ? 'phone.showAmounts' : 'phone.hideAmounts')}
      style={styles.corner}
      onPress={() => void run(!areHidden)}
    />
  );
}

const styles = StyleSheet.create({ corner: { marginTop: -space.md, marginRight: -space.md } });
