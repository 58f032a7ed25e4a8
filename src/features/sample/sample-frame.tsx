import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { DATABASE_NAME } from '@/data/device-store';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { themedStyles } from '@/ui/theme/theme';
import { GUTTER, tint } from '@/ui/theme/tokens';

import { goHome } from '../shared/navigation';
import { openSession, useIsSample } from '../shared/session';

function leave(): void {
  goHome();
  void openSession(DATABASE_NAME);
}

/** Marks every screen while the sample data shows, with the way out. */
export function SampleFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const insets = useSafeAreaInsets();
  const belowBanner = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  if (!useIsSample()) {
    return children;
  }
  return (
    <View style={styles.fill}>
      <Row
        role="region"
        aria-label={t('onboarding.sample.name')}
        style={[styles.banner, { paddingTop: insets.top }]}
      >
        <Text variant="label" tone="warning" grow>
          {t('onboarding.sample.banner')}
        </Text>
        <Button
          small
          variant="ghost"
          tone="warning"
          label={t('onboarding.sample.leave')}
          onPress={leave}
        />
      </Row>
      <SafeAreaInsetsContext value={belowBanner}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  banner: { paddingHorizontal: GUTTER, backgroundColor: tint(colors.warning) },
}));
