import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/button';
import { space } from '@/ui/theme/tokens';

interface SheetTopProps {
  /** The words on show came through the microphone. */
  heard: boolean;
  onHelp: () => void;
  onClose: () => void;
}

export function SheetTop({ heard, onHelp, onClose }: SheetTopProps): ReactNode {
  const { t } = useText();
  const tone = heard ? 'money' : 'muted';
  return (
    <Row style={styles.top}>
      <IconButton icon={CircleHelp} variant="ghost" label={t('capture.help')} onPress={onHelp} />
      <Row grow justify="center" gap={6}>
        <Icon icon={heard ? ShieldCheck : Sparkles} tone={tone} size={15} />
        <Text variant="caption" tone={tone}>
          {t(heard ? 'capture.private' : 'capture.invite')}
        </Text>
      </Row>
      <IconButton icon={X} variant="ghost" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({ top: { marginHorizontal: -10, marginVertical: -space.sm } });
