import Hand from 'lucide-react-native/icons/hand';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Wire } from '@/data/online/api/contract';
import type { FriendStep } from '@/data/online/friends/circle';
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

type Outcome = (typeof OFFERS)[keyof typeof OFFERS]['word'] | 'decline';

interface PersonRowProps {
  person: Person;
  relation: Relation;
  steps: Steps;
  /** It stays in a list that it no longer belongs to. */
  hasLeft?: boolean;
  onStep?: (person: Person) => void;
}

export function PersonRow({ person, relation, steps, hasLeft, onStep }: PersonRowProps): ReactNode {
  const { t } = useText();
  const fontScale = useFontScale();
  const { handle } = person;
  const [taken, setTaken] = useState<{ outcome: Outcome; from: Relation } | null>(null);
  // The next offer would be the opposite step, under the same finger.
  const outcome = taken && (hasLeft || taken.from !== relation) ? taken.outcome : null;
  const offer = relation === 'friends' || outcome ? null : OFFERS[relation];
  const status =
    relation === 'friends' || !outcome
      ? t('online.league.friend')
      : t(`online.friends.outcomes.${outcome}`);

  function take(step: FriendStep, chosen: Outcome): void {
    setTaken({ outcome: chosen, from: relation });
    onStep?.(person);
    steps.take(step, person);
  }

  const trailing = offer && (
    <Row gap={space.xs}>
      <Button
        small
        variant={offer.variant}
        label={t(`online.friends.${offer.word}`)}
        accessibilityLabel={`${t(`online.friends.${offer.word}`)}: ${handle}`}
        onPress={() => take(offer.step, offer.word)}
      />
      {relation === 'incoming' && (
        <IconButton
          icon={X}
          label={`${t('online.friends.decline')}: ${handle}`}
          onPress={() => take('remove', 'decline')}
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
        detail={offer ? undefined : status}
        onPress={
          relation === 'blocked' || outcome ? undefined : () => steps.openMenu(person, relation)
        }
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
