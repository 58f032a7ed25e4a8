import Hand from 'lucide-react-native/icons/hand';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Wire } from '@/data/online/api/contract';
import { levelOf } from '@/domain/xp/levels';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { ListRow } from '@/ui/layout/list-row';
import { useFontScale } from '@/ui/theme/text-size';
import { space } from '@/ui/theme/tokens';

import { Avatar } from '../shared/online-parts';
import type { Person, Relation, Steps } from './use-steps';

const AVATAR_ROOM = 52;
const LETTER_WIDTH = 9;

const OFFERS = {
  none: { step: 'request', word: 'add', variant: 'tinted' },
  incoming: { step: 'accept', word: 'accept', variant: 'primary' },
  outgoing: { step: 'remove', word: 'withdraw', variant: 'secondary' },
  blocked: { step: 'unblock', word: 'unblock', variant: 'secondary' },
} as const;

interface PersonRowProps {
  person: Person;
  relation: Relation;
  steps: Steps;
}

export function PersonRow({ person, relation, steps }: PersonRowProps): ReactNode {
  const { t } = useText();
  const fontScale = useFontScale();
  const { handle } = person;
  const offer = relation === 'friends' ? null : OFFERS[relation];
  const trailing = offer && (
    <Row gap={space.xs}>
      <Button
        small
        variant={offer.variant}
        label={t(`online.friends.${offer.word}`)}
        accessibilityLabel={`${t(`online.friends.${offer.word}`)}: ${handle}`}
        onPress={() => steps.take(offer.step, person)}
      />
      {relation === 'incoming' && (
        <IconButton
          icon={X}
          label={`${t('online.friends.decline')}: ${handle}`}
          onPress={() => steps.take('remove', person)}
        />
      )}
    </Row>
  );
  // The buttons move under a handle that would not fit beside them.
  const flexBasis = AVATAR_ROOM + handle.length * LETTER_WIDTH * fontScale;
  return (
    <Row wrap justify="flex-end" style={styles.row}>
      <ListRow
        style={[styles.person, { flexBasis }]}
        leading={<Avatar handle={handle} />}
        title={handle}
        detail={offer ? undefined : t('online.league.friend')}
        onPress={relation === 'blocked' ? undefined : () => steps.openMenu(person, relation)}
      />
      {trailing}
    </Row>
  );
}

export function FriendRow({ friend, steps }: { friend: Wire<'Friend'>; steps: Steps }): ReactNode {
  const { t, format } = useText();
  const { handle, streak, streakFrequency, activeToday, nudgedToday } = friend;
  const figures = [
    t('home.level', { level: levelOf(friend.totalXp).level }),
    t('online.friends.weeklyXp', { amount: format.number(friend.weeklyXp) }),
  ];
  const subtitle = (
    <Column gap={2}>
      <Text variant="caption">{figures.join(' · ')}</Text>
      <Row wrap gap={space.md}>
        {streak > 0 && (
          <Row gap={space.xs}>
            <Icon icon="flame" tone="habits" size={14} />
            <Text variant="label" tone="habits">
              {t(`online.friends.streak.${streakFrequency}`, { count: streak })}
            </Text>
          </Row>
        )}
        <Text variant="caption" tone={activeToday ? 'money' : 'muted'}>
          {t(activeToday ? 'online.friends.activeToday' : 'online.friends.notYetToday')}
        </Text>
      </Row>
    </Column>
  );
  const nudge = nudgedToday ? (
    <Text variant="caption">{t('online.friends.nudged')}</Text>
  ) : (
    <IconButton
      icon={Hand}
      variant={activeToday ? 'filled' : 'tinted'}
      label={`${t('online.friends.nudge')}: ${handle}`}
      onPress={() => steps.take('nudge', friend)}
    />
  );
  return (
    <ListRow
      testID={`friend-${handle}`}
      style={styles.row}
      leading={<Avatar handle={handle} />}
      title={handle}
      subtitle={subtitle}
      trailing={nudge}
      onPress={() => steps.openMenu(friend, 'friends')}
    />
  );
}

const styles = StyleSheet.create({
  person: { flexGrow: 1, flexShrink: 1 },
  row: { paddingVertical: space.xs },
});
