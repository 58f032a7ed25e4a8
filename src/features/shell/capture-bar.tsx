import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LIFE_AREAS } from '@/domain/home-layout';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { themedStyles, useWide } from '@/ui/theme/theme';
import { CARD_PADDING, radius, space, TARGET } from '@/ui/theme/tokens';
import { useKeys } from '@/ui/use-keys';

import { MicButton, openCapture } from '../shared/bar-controls';
import { useExamplePrices } from '../shared/use-example-prices';
import { KeyCap } from './key-cap';

export const CAPTURE_BAR_HEIGHT = TARGET + space.sm;

/** Typing or speaking, for the tab that is open. Tasks draws its own, which adds to its list. */
export function CaptureBar({ tab }: { tab: string | undefined }): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const prices = useExamplePrices();
  const wide = useWide();
  const on = LIFE_AREAS.find((name) => name === tab);
  const place = on ? { on } : {};
  useKeys({ q: () => openCapture(place) });
  return (
    <View style={styles.bar}>
      <Touchable label={t('capture.field')} onPress={() => openCapture(place)} style={styles.field}>
        <Text grow tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {wide ? t('capture.field') : t(on ? `shell.example.${on}` : 'shell.typeOrSay', prices)}
        </Text>
        {wide && <KeyCap name="Q" />}
      </Touchable>
      <MicButton place={place} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: space.sm, height: CAPTURE_BAR_HEIGHT, paddingTop: space.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: CARD_PADDING,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
}));
