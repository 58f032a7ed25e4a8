import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';

import type { PersonBalance } from '@/data/areas/money/people/balances';
import { useText } from '@/i18n';
import { ListRow } from '@/ui/layout/list-row';

import { debtsOf } from './wording';

export function openPerson(id: string): void {
  router.push({ pathname: '/person', params: { id } });
}

/** A person with what they owe or are owed, opening their history. */
export function PersonRow({ person }: { person: PersonBalance }): ReactNode {
  const wording = useText();
  const { t } = wording;
  const [first, second] = debtsOf(wording, person.balances);
  return (
    <ListRow
      testID="person-row"
      icon={User}
      tone={first ? (first.isOwed ? 'green' : 'orange') : 'gray'}
      title={person.name}
      subtitle={second && t('people.allOwing', { amount: second.amount })}
      value={first?.amount}
      detail={t(first ? `people.${first.isOwed ? 'owesYou' : 'youOwe'}Short` : 'people.settled')}
      onPress={() => openPerson(person.id)}
    />
  );
}
