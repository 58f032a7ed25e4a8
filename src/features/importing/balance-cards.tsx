import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StatedOverlap } from '@/data/transfer/importing/file-balances';
import type { MoneyPlan } from '@/data/transfer/importing/money-plan';
import { minor } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Chip } from '@/ui/controls/chip';
import { Card } from '@/ui/layout/card';
import { ListRow, SwitchRow } from '@/ui/layout/list-row';

import type { Previewing } from './use-preview';

type Choosing = Pick<Previewing, 'choices' | 'choose'>;

const ROWS_SHOWN = 3;

function SameDayQuestion({
  overlap,
  choices,
  choose,
}: Choosing & { overlap: StatedOverlap }): ReactNode {
  const { t, format } = useText();
  const { place, stated, sameDay } = overlap;
  const answer = choices.cameAfter?.[stated.id];
  const title = t('importing.preview.sameDay', {
    count: sameDay.length,
    name: place.name,
    day: format.day(stated.day, 'short'),
    amount: format.money(stated.amount, place.currency),
  });
  const largest = sameDay
    .slice()
    .sort((one, other) => Math.abs(other.change) - Math.abs(one.change));
  return (
    <Card>
      <Text variant="strong" tone={answer === undefined ? 'warning' : 'text'}>
        {title}
      </Text>
      {largest.slice(0, ROWS_SHOWN).map(({ id, row, amount, currency }) => (
        <ListRow
          key={id}
          title={row.note || t('importing.preview.noNote')}
          value={format.money(amount, currency, { signed: true })}
        />
      ))}
      <View role="radiogroup" aria-label={title}>
        <Row wrap>
          {[false, true].map((isAfter) => (
            <Chip
              key={String(isAfter)}
              role="radio"
              label={t(isAfter ? 'importing.preview.cameAfter' : 'importing.preview.included')}
              selected={answer === isAfter}
              onPress={() => choose({ cameAfter: { ...choices.cameAfter, [stated.id]: isAfter } })}
            />
          ))}
        </Row>
      </View>
    </Card>
  );
}

/** The balances that the file closes with, and the question that it leaves open where it has none. */
export function BalanceCards({ plan, ...choosing }: Choosing & { plan: MoneyPlan }): ReactNode {
  const { t, format } = useText();
  const { choices, choose } = choosing;
  const closings = plan.closings.filter(({ isKnown }) => !isKnown);
  return (
    <>
      {closings.length > 0 && (
        <Card rows>
          {closings.map(({ id, place, day, amount }) => (
            <SwitchRow
              key={id}
              title={t(amount < 0 ? 'importing.preview.closingOwed' : 'importing.preview.closing', {
                name: place.name,
                amount: format.money(minor(Math.abs(amount)), place.currency),
              })}
              subtitle={t('importing.preview.closingHint', { day: format.day(day) })}
              value={!choices.withoutClosing}
              onChange={(isTaken) => choose({ withoutClosing: !isTaken })}
            />
          ))}
        </Card>
      )}
      {plan.overlaps
        .filter(({ sameDay }) => sameDay.length > 0)
        .map((overlap) => (
          <SameDayQuestion key={overlap.stated.id} {...choosing} overlap={overlap} />
        ))}
    </>
  );
}
