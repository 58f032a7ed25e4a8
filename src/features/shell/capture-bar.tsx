import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { themedStyles } from '@/ui/theme/theme';
import { CARD_PADDING, radius, space, TARGET } from '@/ui/theme/tokens';

export const CAPTURE_BAR_HEIGHT = TARGET + space.sm;

/** Typing or speaking, from every tab. */
export function CaptureBar(): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  return (
    <View style={styles.bar}>
      <Touchable
        label={t('capture.field')}
        onPress={() => router.push('/capture')}
        style={styles.field}
      >
        <Text tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {t('shell.typeOrSay')}
        </Text>
      </Touchable>
      <Touchable
        label={t('shell.speak')}
        onPress={() => router.push('/capture?listen=1')}
        style={styles.mic}
      >
        <Icon icon={Mic} tone="background" size={22} />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: space.sm, height: CAPTURE_BAR_HEIGHT, paddingTop: space.sm },
  field: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: CARD_PADDING,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  mic: {
    width: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.xp,
  },
}));
