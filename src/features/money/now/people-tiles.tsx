import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { PersonBalance } from '@/data/areas/money/people/balances';
import { useText } from '@/i18n';

import { ChipScroller } from '../chip-scroller';
import { Heading, HeadingLink } from '../heading-link';
import { openPerson } from '../people/person-row';
import { debtsOf } from '../people/wording';
import { Tile } from './tile';

/** Those who owe or are owed, side by side. */
export function PeopleTiles({ people }: { people: PersonBalance[] }): ReactNode {
  const wording = useText();
  const { t } = wording;
  return (
    <>
      <Heading>
        <HeadingLink isTitle text={t('people.title')} onPress={() => router.push('/people')} />
      </Heading>
      <ChipScroller>
        {people.flatMap(({ id, name, balances }) =>
          debtsOf(wording, balances).map(({ isOwed, amount }) => (
            <Tile
              key={`${id} ${isOwed}`}
              testID="person-tile"
              caption={t(isOwed ? 'people.owesYou' : 'people.youOwe', { name })}
              figure={amount}
              onPress={() => openPerson(id)}
            />
          )),
        )}
      </ChipScroller>
    </>
  );
}
