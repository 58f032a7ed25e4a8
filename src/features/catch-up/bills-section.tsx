import type { ReactNode } from 'react';

import type { DueBill } from '@/data/areas/catch-up/money';
import { useAppContext } from '@/data/engine/live/live';
import { toggled } from '@/domain/collections';
import { useText } from '@/i18n';
import { Check } from '@/ui/controls/check';
import { Card, SectionHeader } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';

import { TickAll } from './tick-all';

interface BillsSectionProps {
  title: string;
  bills: DueBill[];
  paidIds: string[];
  onChange: (paidIds: string[]) => void;
}

export function BillsSection({ title, bills, paidIds, onChange }: BillsSectionProps): ReactNode {
  const { format } = useText();
  const { today } = useAppContext();
  if (bills.length === 0) {
    return null;
  }
  const ids = bills.map(({ id }) => id);
  return (
    <>
      <SectionHeader
        title={title}
        aside={<TickAll of={title} items={ids} ticked={paidIds} tone="money" onChange={onChange} />}
      />
      <Card rows>
        {bills.map((bill) => {
          const day = format.relativeDay(bill.dueDay, today);
          const toggle = (): void => onChange(toggled(paidIds, bill.id));
          return (
            <ListRow
              key={bill.id}
              title={bill.title}
              subtitle={day}
              value={format.money(bill.amount, bill.currency)}
              onPress={toggle}
              leading={
                <Check
                  tone="money"
                  label={`${bill.title}, ${day}`}
                  checked={paidIds.includes(bill.id)}
                  onChange={toggle}
                />
              }
            />
          );
        })}
      </Card>
    </>
  );
}
