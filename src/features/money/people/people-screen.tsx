import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';

import { personNamed } from '@/data/areas/money/people/actions';
import { peopleBalances } from '@/data/areas/money/people/balances';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { CardSlice, List } from '@/ui/layout/list';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';

import { goBack } from '../../shared/navigation';
import { useAction } from '../../shared/use-action';
import { NameSheet } from './name-sheet';
import { openPerson, PersonRow } from './person-row';

export function PeopleScreen(): ReactNode {
  const { t } = useText();
  const all = useLive(peopleBalances);
  const [isAdding, setAdding] = useState(false);
  const add = useAction(personNamed, {
    onSaved({ id }) {
      setAdding(false);
      openPerson(id);
    },
  });
  const people = [...(all ?? [])].sort(
    (one, other) => Number(one.balances.length === 0) - Number(other.balances.length === 0),
  );
  const adding = { label: t('people.add'), onPress: () => setAdding(true) };
  return (
    <Screen
      title={t('people.title')}
      accent="money"
      scroll={false}
      onBack={() => goBack('/money')}
      actions={<IconButton icon={Plus} variant="tinted" {...adding} />}
    >
      {all?.length === 0 ? (
        <EmptyState
          icon={Users}
          title={t('people.emptyTitle')}
          text={t('people.emptyText')}
          action={adding}
        />
      ) : (
        <List
          data={people}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <CardSlice first={index === 0} last={index === people.length - 1}>
              <PersonRow person={item} />
            </CardSlice>
          )}
        />
      )}
      {isAdding && (
        <NameSheet
          title={adding.label}
          error={add.errors.name}
          onSave={add.run}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
