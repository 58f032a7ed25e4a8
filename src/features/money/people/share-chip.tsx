import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';

import { listPeople } from '@/data/areas/money/lists';
import { useLive } from '@/data/engine/live/live';
import { type Minor, minor, sumOf } from '@/domain/money/amount';
import { claimsOf, isForOthers, isShared, ownAmountOf } from '@/domain/money/people/shares';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Chip } from '@/ui/controls/chip';

import { type ShareProps, ShareSheet } from './share-sheet';
import { personName, sharingWords } from './wording';

/** Shows whose a payment is in its form, and opens the sheet that says so. */
export function ShareChip(props: ShareProps): ReactNode {
  const wording = useText();
  const people = useLive(listPeople);
  const [isOpen, setOpen] = useState(false);
  const words = sharingWords(wording, props.payment, people);
  return (
    <>
      <Chip
        icon={Users}
        label={words || wording.t('people.share.chip')}
        selected={words ? true : undefined}
        onPress={() => setOpen(true)}
      />
      {isOpen && people && <ShareSheet {...props} people={people} onClose={() => setOpen(false)} />}
    </>
  );
}

/** What saving a shared payment would mean. */
export function ShareLine({ payment }: Pick<ShareProps, 'payment'>): ReactNode {
  const { t, format } = useText();
  const people = useLive(listPeople);
  if (payment.type === 'transfer' || !isShared(payment) || payment.amount <= 0) {
    return null;
  }
  const money = (amount: Minor): string => format.money(minor(Math.abs(amount)), payment.currency);
  const claims = claimsOf(payment);
  const sum = sumOf(claims.map(({ amount }) => amount));
  const params = { name: personName(people, claims[0]?.personId), amount: money(sum) };
  const owed = claims.length > 1 ? 'othersOwe' : sum > 0 ? 'owed' : 'owing';
  return (
    <Text variant="caption" tabular testID="share-line">
      {isForOthers(payment)
        ? t(payment.type === 'expense' ? 'people.share.notSpent' : 'people.share.notEarned')
        : joinParts(
            t('people.share.yours', { amount: money(ownAmountOf(payment)) }),
            payment.type === 'expense' && sum !== 0 && t(`people.share.${owed}`, params),
          )}
    </Text>
  );
}
