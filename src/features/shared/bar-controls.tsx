import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useText } from '@/i18n';
import { Icon, type IconSource } from '@/ui/content/icon';
import { Touchable } from '@/ui/controls/touchable';
import { useColor } from '@/ui/theme/theme';
import { radius, TARGET, type Tone } from '@/ui/theme/tokens';

/** Where Quick add was opened: the tab, and what its list of tasks implies. */
export type CapturePlace = Partial<Record<'on' | 'dueDay' | 'projectId' | 'sectionId', string>>;

export function openCapture(params: CapturePlace & { listen?: '1'; text?: string }): void {
  router.push({ pathname: '/capture', params });
}

interface BarButtonProps {
  label: string;
  icon: IconSource;
  tone: Tone;
  onPress: () => void;
}

/** The filled button at the end of the bar above the tabs. */
export function BarButton({ icon, tone, ...press }: BarButtonProps): ReactNode {
  return (
    <Touchable {...press} style={[styles.button, { backgroundColor: useColor(tone) }]}>
      <Icon icon={icon} tone="background" size={22} />
    </Touchable>
  );
}

export function MicButton({ place }: { place: CapturePlace }): ReactNode {
  const { t } = useText();
  return (
    <BarButton
      label={t('shell.speak')}
      icon={Mic}
      tone="xp"
      onPress={() => openCapture({ ...place, listen: '1' })}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: 52,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
