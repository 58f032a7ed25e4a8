import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useEffect, useState } from 'react';

import type { Wire } from '@/data/online/api/contract';
import { relationTo } from '@/data/online/friends/circle';
import { useText } from '@/i18n';
import { Card } from '@/ui/layout/card';
import { EmptyState } from '@/ui/layout/notice';

import { ConnectionNotice } from '../shared/online-parts';
import { useRefresh } from '../shared/use-request';
import { PersonRow } from './people';
import type { Steps } from './use-steps';

const TYPING_PAUSE_MS = 250;

interface SearchResultsProps {
  typed: string;
  circle: Wire<'Circle'> | null;
  steps: Steps;
}

export function SearchResults({ typed, circle, steps }: SearchResultsProps): ReactNode {
  const { t } = useText();
  const [handle, setHandle] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setHandle(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const search = useRefresh(`people ${handle}`, (server) =>
    server.call('get /people', { query: { handle } }),
  );

  if (!search.value) {
    return <ConnectionNotice refresh={search} kept={false} />;
  }
  const found = search.value.filter(
    ({ userId }) => !circle?.blocked.some((person) => person.userId === userId),
  );
  if (found.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title={t('online.friends.nobody', { handle })}
        text={t('online.friends.nobodyBody')}
      />
    );
  }
  return (
    <Card rows>
      {found.map((person) => (
        <PersonRow
          key={person.userId}
          person={person}
          relation={circle ? relationTo(circle, person.userId) : person.relation}
          steps={steps}
        />
      ))}
    </Card>
  );
}
