import { type ReactNode, useState } from 'react';

import { setSpentFrom } from '@/data/areas/money/ahead/accounts';
import type { Outlook } from '@/data/areas/money/ahead/outlook';
import { titleOf } from '@/data/areas/money/repeats/views';
import { canBeSpentFrom } from '@/domain/money/ahead/spending-accounts';
import { type Minor, minor, sumOf } from '@/domain/money/amount';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Column, Divider } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { SectionHeader } from '@/ui/layout/card';
import { ListRow, SwitchRow } from '@/ui/layout/list-row';
import { Sheet } from '@/ui/overlays/sheet';

import { partWords } from '../../shared/instalment-words';
import { useAction } from '../../shared/use-action';
import { TotalNotes } from '../total-notes';

const FIRST_STEPS = 20;

/** Safe to spend line by line, with a switch on each account that could count. */
export function SumSheet({
  outlook,
  onClose,
}: {
  outlook: Outlook;
  onClose: () => void;
}): ReactNode {
  const { t, format } = useText();
  const { accounts, largeBills, steps, events, lowest, total, isKnown } = outlook;
  const [shown, setShown] = useState(FIRST_STEPS);
  const choose = useAction(setSpentFrom);
  const signed = (amount: Minor): string => format.money(amount, total.currency, { signed: true });
  const saved = largeBills.filter((bill) => bill.saved > 0);
  const rest = steps.slice(shown);
  const lowestDay = format.day(lowest.from, 'short');
  const figure = isKnown && (
    <ListRow
      title={t('ahead.safe')}
      subtitle={t('ahead.sum.lowestOn', { day: lowestDay })}
      value={format.money(total.amount, total.currency)}
      valueTone={total.amount < 0 ? 'danger' : undefined}
      largeValue
    />
  );
  return (
    <Sheet tall title={t('ahead.safe')} onClose={onClose} footer={figure}>
      <Column gap={0} testID="safe-sum">
        <SectionHeader title={t('ahead.sum.accounts')} />
        {accounts.filter(canBeSpentFrom).map((account) => (
          <SwitchRow
            key={account.id}
            title={account.name}
            subtitle={joinParts(
              account.currency !== total.currency &&
                format.money(account.balance, account.currency),
              account.kind === 'card' &&
                account.counted !== account.balance &&
                t('instalments.leftOut'),
              !account.isKnown && account.kind !== 'card' && t('ahead.sum.noBalance'),
            )}
            figure={signed(account.value)}
            value={account.isSpentFrom}
            onChange={(isOn) => void choose.run(account.id, isOn)}
          />
        ))}
        {saved.length > 0 && <SectionHeader title={t('ahead.sum.saved')} />}
        {saved.map((bill) => (
          <ListRow
            key={bill.id}
            title={titleOf(bill.terms, outlook)}
            subtitle={format.day(bill.dueDay)}
            value={signed(minor(-bill.saved))}
          />
        ))}
        {steps.length > 0 && <SectionHeader title={t('ahead.sum.through', { day: lowestDay })} />}
        {steps.slice(0, shown).map(({ event, effect }) => (
          <ListRow
            key={event.id}
            title={titleOf(event.content, outlook)}
            subtitle={joinParts(
              format.day(event.dueDay, 'short'),
              event.part && partWords(t, event.part.number, event.content.instalments),
            )}
            value={signed(effect)}
          />
        ))}
        {rest.length > 0 && (
          <ListRow
            title={t('ahead.more', { count: rest.length })}
            value={signed(sumOf(rest.map(({ effect }) => effect)))}
            chevron
            onPress={() => setShown(steps.length)}
          />
        )}
      </Column>
      <Divider />
      <Text variant="caption">{t('ahead.sum.how')}</Text>
      {events.some(({ isExpected }) => isExpected) && (
        <Text variant="caption">{t('ahead.sum.expectedLeftOut')}</Text>
      )}
      <TotalNotes total={total} />
    </Sheet>
  );
}
