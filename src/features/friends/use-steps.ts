import Ban from 'lucide-react-native/icons/ban';
import UserMinus from 'lucide-react-native/icons/user-minus';

import type { Wire } from '@/data/online/api/contract';
import { type FriendStep, takeStep } from '@/data/online/friends/circle';
import { useText } from '@/i18n';
import { haptic } from '@/platform/feedback/haptics';
import { confirm, showMenu } from '@/ui/overlays/overlays';

import { useRequest } from '../shared/use-request';

export type Person = Wire<'Person'>;
export type Relation = Wire<'FoundPerson'>['relation'] | 'blocked';

export interface Steps {
  take: (step: FriendStep, person: Person) => void;
  openMenu: (person: Person, relation: Relation) => void;
}

export function useSteps(): Steps {
  const { t } = useText();
  const request = useRequest(takeStep, { toast: true });

  function take(step: FriendStep, { userId }: Person): void {
    haptic('tap');
    void request.run(step, userId);
  }

  // Either one ends a friendship, which only the other person can give back.
  async function askFirst(step: 'remove' | 'block', person: Person): Promise<void> {
    const sure = await confirm({
      title: t(`online.friends.${step}Title`, { handle: person.handle }),
      message: t(`online.friends.${step}Body`),
      confirmLabel: t(`online.friends.${step}`),
      destructive: true,
    });
    if (sure) {
      take(step, person);
    }
  }

  function openMenu(person: Person, relation: Relation): void {
    const item = (step: 'remove' | 'block') => ({
      label: t(`online.friends.${step}`),
      icon: step === 'block' ? Ban : UserMinus,
      destructive: true,
      onPress: () => void askFirst(step, person),
    });
    showMenu({
      title: `@${person.handle}`,
      items: [relation === 'friends' && item('remove'), item('block')],
    });
  }

  return { take, openMenu };
}
