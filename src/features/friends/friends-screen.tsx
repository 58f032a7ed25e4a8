import { type ReactNode, useState } from 'react';

import { useLive } from '@/data/engine/live/live';
import type { Wire } from '@/data/online/api/contract';
import { refreshCircle } from '@/data/online/friends/circle';
import { keptCircle } from '@/data/online/friends/kept';
import { bareHandle } from '@/domain/handle';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { SearchField } from '@/ui/controls/text-field';
import { Card } from '@/ui/layout/card';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';

import { goBack } from '../shared/navigation';
import { ConnectionNotice, SignInGate } from '../shared/online-parts';
import { useRefresh } from '../shared/use-request';
import { useSteadyRows } from '../shared/use-steady-rows';
import { NudgeNotice } from './news';
import { FriendRow, PersonRow } from './people';
import { SearchResults } from './search-results';
import { type Person, type Steps, useSteps } from './use-steps';

const SHORTEST_SEARCH = 2;
const LONGEST_SEARCH = 64;

interface CircleListsProps {
  circle: Wire<'Circle'>;
  handle: string;
  steps: Steps;
}

type Waiting = 'incoming' | 'outgoing' | 'blocked';

function People({
  people,
  relation,
  steps,
}: {
  people: Person[];
  relation: Waiting;
  steps: Steps;
}): ReactNode {
  const { t } = useText();
  const { rows, hold, hasLeft } = useSteadyRows(people, ({ userId }) => userId);
  return (
    rows.length > 0 && (
      <Card rows title={t(`online.friends.lists.${relation}`)}>
        {rows.map((person) => (
          <PersonRow
            key={person.userId}
            {...{ person, relation, steps }}
            hasLeft={hasLeft(person)}
            onStep={hold}
          />
        ))}
      </Card>
    )
  );
}

function CircleLists({ circle, handle, steps }: CircleListsProps): ReactNode {
  const { t } = useText();
  const { friends } = circle;
  const active = friends.filter(({ activeToday }) => activeToday).length;
  const listOf = (relation: Waiting): ReactNode => (
    <People people={circle[relation]} relation={relation} steps={steps} />
  );
  return (
    <>
      <NudgeNotice nudges={circle.nudges} />
      {listOf('incoming')}
      {friends.length > 0 ? (
        <Card
          rows
          title={t('online.friends.lists.friends')}
          aside={t('online.friends.activeCount', { active, total: friends.length })}
        >
          {friends.map((friend) => (
            <FriendRow key={friend.userId} friend={friend} steps={steps} />
          ))}
        </Card>
      ) : (
        <EmptyState
          icon="users"
          title={t('online.friends.emptyTitle')}
          text={t('online.friends.emptyBody', { handle })}
        />
      )}
      {listOf('outgoing')}
      {listOf('blocked')}
      <Text variant="caption">{t('online.friends.privacy')}</Text>
    </>
  );
}

function Friends({ handle }: { handle: string }): ReactNode {
  const { t } = useText();
  const circle = useLive(keptCircle);
  const refresh = useRefresh('friends', refreshCircle);
  const steps = useSteps();
  const [typed, setTyped] = useState('');
  const sought = bareHandle(typed);
  return (
    <>
      <SearchField
        label={t('online.friends.search')}
        maxLength={LONGEST_SEARCH}
        value={typed}
        onChangeText={setTyped}
      />
      {sought.length >= SHORTEST_SEARCH ? (
        <SearchResults typed={sought} circle={circle ?? null} steps={steps} />
      ) : (
        <>
          <ConnectionNotice refresh={refresh} kept={circle !== null} />
          {circle && <CircleLists circle={circle} handle={handle} steps={steps} />}
        </>
      )}
    </>
  );
}

export function FriendsScreen(): ReactNode {
  const { t } = useText();
  return (
    <Screen title={t('online.friends.title')} accent="xp" onBack={() => goBack('/league')}>
      <SignInGate
        icon="users"
        title={t('online.friends.pitchTitle')}
        text={t('online.friends.pitchBody')}
      >
        {({ handle }) => <Friends handle={handle} />}
      </SignInGate>
    </Screen>
  );
}
