import Tick from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { CardSlice } from '@/ui/layout/list';
import { ListRow } from '@/ui/layout/list-row';
import { space } from '@/ui/theme/tokens';

import type { DayItem, RowItem } from './list-items';

export function DayHeading({ title, total, isTop }: DayItem & { isTop: boolean }): ReactNode {
  return (
    <Row wrap justify="space-between" style={[styles.heading, !isTop && styles.lowerHeading]}>
      <Text variant="strong" level={2}>
        {title}
      </Text>
      <Text variant="caption" align="right" tabular>
        {total}
      </Text>
    </Row>
  );
}

interface TransactionRowProps extends RowItem {
  /** Undefined unless rows are being selected. */
  checked: boolean | undefined;
  onOpen: (id: string, isAdjustment: boolean) => void;
  onToggle: (id: string) => void;
}

export const TransactionRow = memo(function TransactionRow(props: TransactionRowProps): ReactNode {
  const { kind: _kind, id, isAdjustment, first, last, checked, onOpen, onToggle, ...shown } = props;
  const selecting = checked !== undefined;
  if (shown.onPress) {
    return (
      <CardSlice first={first} last={last}>
        <ListRow {...shown} testID="marked-row" disabled={selecting} />
      </CardSlice>
    );
  }
  return (
    <CardSlice first={first} last={last}>
      <ListRow
        {...shown}
        {...(selecting && { role: 'checkbox', 'aria-checked': checked })}
        {...(checked && { icon: Tick, tone: 'accent', titleTone: 'accent' })}
        testID="transaction-row"
        onPress={() => (selecting ? onToggle(id) : onOpen(id, isAdjustment))}
        onLongPress={() => onToggle(id)}
      />
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  heading: { paddingBottom: space.sm },
  lowerHeading: { paddingTop: space.lg },
});
