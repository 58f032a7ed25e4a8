import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Fragment, type ReactNode } from 'react';

import { useLive } from '@/data/engine/live/live';
import type { Wire } from '@/data/online/api/contract';
import { relationTo, takeStep } from '@/data/online/friends/circle';
import { keptCircle } from '@/data/online/friends/kept';
import { joinParts } from '@/domain/text';
import { levelOf } from '@/domain/xp/levels';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Divider, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { showMenu, showToast } from '@/ui/overlays/overlays';
import { themedStyles } from '@/ui/theme/theme';
import { radius, space, tint } from '@/ui/theme/tokens';

import { Avatar } from '../shared/online-parts';
import { useRequest } from '../shared/use-request';

type Member = Wire<'LeagueMember'>;

const ZONE_TONES = { up: 'money', stay: 'muted', down: 'danger' } as const;

function ZoneHeading({ zone }: Pick<Member, 'zone'>): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  return zone === 'stay' ? null : (
    <Row gap={6} style={styles.zone}>
      <Icon icon={zone === 'up' ? ArrowUp : ArrowDown} tone={ZONE_TONES[zone]} size={15} />
      <Text variant="label" tone={ZONE_TONES[zone]} level={3} grow>
        {t(`online.league.zones.${zone}`)}
      </Text>
    </Row>
  );
}

interface RankingProps {
  standing: Wire<'Standing'>;
  userId: string;
}

export function Ranking({ standing, userId }: RankingProps): ReactNode {
  const styles = useStyles();
  const { t, format } = useText();
  const circle = useLive(keptCircle);
  // A standing that the first release kept has no such list.
  const { members, cannotAdd = [] } = standing;
  const blocked = new Set([
    ...cannotAdd,
    ...(circle?.blocked ?? []).map((person) => person.userId),
  ]);
  const befriend = useRequest(
    async (server, member: Member) => {
      await takeStep(server, 'request', member.userId);
      showToast(t('online.friends.requestSent'));
    },
    { toast: true },
  );

  function offerFriendship(member: Member): void {
    const label = t('online.friends.addFriend');
    const add = { label, icon: UserPlus, onPress: () => void befriend.run(member) };
    showMenu({ title: `@${member.handle}`, items: [add] });
  }

  return (
    <Card rows>
      {members.map((member, index) => {
        const isMe = member.userId === userId;
        const relation = circle ? relationTo(circle, member.userId) : 'none';
        const words = [
          t('home.level', { level: levelOf(member.totalXp).level }),
          isMe && t('online.league.you'),
          relation === 'friends' && t('online.league.friend'),
        ];
        const canAdd = !isMe && relation === 'none' && !blocked.has(member.userId);
        const opensZone = members[index - 1]?.zone !== member.zone;
        return (
          <Fragment key={member.userId}>
            {opensZone && index > 0 && <Divider />}
            {opensZone && <ZoneHeading zone={member.zone} />}
            <ListRow
              testID={`member-${member.handle}`}
              style={[styles.member, isMe && styles.me]}
              leading={
                <Row gap={space.sm}>
                  <Text
                    variant="strong"
                    tone={ZONE_TONES[member.zone]}
                    align="center"
                    tabular
                    style={styles.rank}
                  >
                    {format.number(member.rank)}
                  </Text>
                  <Avatar handle={member.handle} />
                </Row>
              }
              title={member.handle}
              subtitle={joinParts(...words)}
              value={t('online.xp', { amount: format.number(member.weeklyXp) })}
              valueTone={isMe ? 'xp' : undefined}
              onPress={canAdd ? () => offerFriendship(member) : undefined}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  zone: { paddingTop: space.md, paddingBottom: space.xs },
  member: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  me: { backgroundColor: tint(colors.xp) },
  rank: { minWidth: 22 },
}));
