import { type ReactNode, useState } from 'react';

import { moneyInputOf } from '@/data/areas/capture/money-input';
import type { CaptureRecords } from '@/data/areas/capture/records';
import { matchesOfAll } from '@/data/areas/money/matching/new-payment';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { MoneyEntry } from '@/domain/capture/entries';
import { cluesOf, type PreviewItem } from '@/domain/capture/preview';
import { likelyAccounts } from '@/domain/money/account-guess';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { ListRow } from '@/ui/layout/list-row';
import { Accent } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

import { isAccepted } from '../money';
import { AccountChips } from './account-chips';
import { MissingAccounts } from './missing-accounts';
import { moneySummary } from './money-summary';

const PAGE = 20;

interface MessageListProps {
  items: PreviewItem[];
  records: CaptureRecords;
  /** The digits that the user has given an account in this preview. */
  assigned: string[];
  /** An item that must be in view as a card, such as one that was refused. */
  opened: number | null;
  renderCard: (item: PreviewItem, position: number) => ReactNode;
  onAssign: (digits: string, accountId: string) => void;
}

function accountOf({ accountId, guess }: MoneyEntry): string | null {
  return accountId ?? guess?.accountId ?? null;
}

/** Many banks' messages: a question for each card that is new, then a row each that opens to its card. */
export function MessageList({
  items,
  records,
  assigned,
  opened,
  renderCard,
  onAssign,
}: MessageListProps): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today } = useAppContext();
  const [shown, setShown] = useState(PAGE);
  const [chosen, setChosen] = useState<number | null>(null);
  const entries = items.map(({ entry }) => entry as MoneyEntry);
  const matches = useLive(
    matchesOfAll,
    entries.map((entry) => moneyInputOf(entry, format.marks)),
  );
  const newCards = new Map(
    entries.flatMap((entry) => {
      const digits = entry.message?.digits;
      return digits && (!entry.accountId || assigned.includes(digits)) ? [[digits, entry]] : [];
    }),
  );

  function rowOf(entry: MoneyEntry, position: number, onPress: () => void): ReactNode {
    const { icon, title, value } = moneySummary(entry, { ...wording, records });
    const own = matches?.[position] ?? [];
    const match = own.find((one) => isAccepted(one, entry.answers ?? {}));
    const isInDoubt = own.some(({ other }) => !(other.id in (entry.answers ?? {})));
    const accountId = match?.accountId ?? accountOf(entry);
    const subtitle = joinParts(
      format.relativeDay(entry.day, today),
      records.accounts.find(({ id }) => id === accountId)?.name,
      match ? t('capture.messages.countsOnce') : isInDoubt && t('capture.messages.mayBeDouble'),
    );
    return (
      <ListRow
        key={items[position]?.position}
        icon={icon}
        title={title}
        subtitle={subtitle}
        value={value}
        onPress={onPress}
      />
    );
  }

  return (
    <Accent value="money">
      <Column gap={space.sm}>
        <Text variant="heading" level={2}>
          {t('capture.messages.found', { count: items.length })}
        </Text>
        <MissingAccounts sorts={[...new Set(entries.flatMap((entry) => entry.missingAccounts))]} />
        {records.accounts.length > 1 &&
          [...newCards].map(([digits, entry]) => (
            <Column key={digits} gap={0}>
              <Text variant="caption">{t('capture.messages.whose', { digits })}</Text>
              <AccountChips
                accounts={likelyAccounts(
                  cluesOf(entry, records.accounts),
                  records.accounts,
                  records.lessons,
                )}
                value={accountOf(entry)}
                onChange={(accountId) => onAssign(digits, accountId)}
              />
            </Column>
          ))}
        <Column gap={0}>
          {items.map((item, position) =>
            item.position === chosen || item.position === opened
              ? renderCard(item, position)
              : position < shown &&
                rowOf(item.entry as MoneyEntry, position, () => setChosen(item.position)),
          )}
        </Column>
        {items.length > shown && (
          <Button
            variant="ghost"
            label={t('capture.messages.more', { count: items.length - shown })}
            onPress={() => setShown(shown + PAGE * 5)}
          />
        )}
      </Column>
    </Accent>
  );
}
