import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useLive } from '@/data/engine/live/live';
import { failedWith } from '@/data/online/api/failure';
import { type Account, dataOwner } from '@/data/online/api/owner';
import { COLOR_NAMES } from '@/domain/appearance';
import { useText } from '@/i18n';
import type { IconSource } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { EmptyState, Notice } from '@/ui/layout/notice';
import { useColors } from '@/ui/theme/theme';
import { radius, space, tint } from '@/ui/theme/tokens';

import { useServer } from './server';
import { failureText, type Refresh } from './use-request';

export function openSignIn(mode?: 'up'): void {
  router.push({ pathname: '/sign-in', params: mode && { mode } });
}

/** A handle's first letter, always in the same colour. */
export function Avatar({ handle, size = 36 }: { handle: string; size?: number }): ReactNode {
  const colors = useColors();
  const sum = Array.from(handle).reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const tone = COLOR_NAMES[sum % COLOR_NAMES.length] ?? 'gray';
  const disc = { width: size, height: size, backgroundColor: tint(colors[tone]) };
  return (
    <View aria-hidden style={[styles.avatar, disc]}>
      <Text variant={size > 48 ? 'title' : 'strong'} tone={tone} maxFontSizeMultiplier={1.2}>
        {handle.charAt(0).toUpperCase()}
      </Text>
    </View>
  );
}

/** What stands over a kept reply: nothing, why it may be old, or a spinner until the first arrives. */
export function ConnectionNotice({
  refresh,
  kept,
}: {
  refresh: Refresh;
  kept: boolean;
}): ReactNode {
  const colors = useColors();
  const { t } = useText();
  if (!refresh.error) {
    return kept ? null : (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.xp}
        style={styles.spinner}
      />
    );
  }
  const offline = failedWith(refresh.error, 'offline') && !refresh.error.starting;
  return (
    <Notice
      icon={CloudOff}
      tone="warning"
      title={offline ? t('online.offline') : undefined}
      text={offline && kept ? t('online.offlineKept') : failureText(t, refresh.error)}
      action={{ label: t(refresh.busy ? 'online.trying' : 'common.retry'), onPress: refresh.retry }}
    />
  );
}

interface SignInGateProps {
  icon: IconSource;
  title: string;
  text: string;
  children: (account: Account) => ReactNode;
}

/** Shows its children to someone signed in, and to anyone else what an account would give them. */
export function SignInGate({ children, ...pitch }: SignInGateProps): ReactNode {
  const { t } = useText();
  const { unavailable } = useServer();
  const owner = useLive(dataOwner);
  if (unavailable) {
    return <EmptyState {...pitch} text={t(`online.failures.${unavailable}`)} />;
  }
  if (owner === undefined) {
    return null;
  }
  if (owner?.status === 'signedIn') {
    return children(owner);
  }
  const hasAccount = owner !== null && owner.status !== 'deleted';
  return (
    <>
      {owner?.status === 'expired' && <Notice tone="warning" text={t('online.account.expired')} />}
      {owner?.status === 'deleted' && (
        <Notice text={t('online.account.deleted', { handle: owner.handle })} />
      )}
      <EmptyState {...pitch} />
      {!hasAccount && (
        <Button label={t('online.account.create')} onPress={() => openSignIn('up')} />
      )}
      <Button
        label={t('online.account.signIn')}
        variant={hasAccount ? 'primary' : 'secondary'}
        onPress={() => openSignIn()}
      />
      <Text variant="caption" align="center">
        {t('online.account.privacy')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  spinner: { padding: space.xxl },
});
