import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { misheardAmount } from '@/data/areas/capture/misheard';
import { useLive } from '@/data/engine/live/live';
import type { MoneyEntry } from '@/domain/capture/entries';
import { parseAmount } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Chip } from '@/ui/controls/chip';
import { space } from '@/ui/theme/tokens';

/** Offers 12.50 for a sandwich that was heard as 1250. */
export function AmountQuestion({
  entry,
  onChange,
}: {
  entry: MoneyEntry;
  onChange: (entry: MoneyEntry) => void;
}): ReactNode {
  const { t, format } = useText();
  const { kind, currency, categoryId, note } = entry;
  const parsed =
    kind === 'expense' && currency ? parseAmount(entry.amount, currency, format.marks) : null;
  const likelier = useLive(
    misheardAmount,
    currency && parsed?.ok ? { amount: parsed.value, currency, categoryId, note } : null,
  );
  if (!likelier || !currency) {
    return null;
  }
  const amount = format.money(likelier, currency);
  return (
    <Column gap={0} style={styles.question}>
      <Text variant="caption" tone="warning">
        {t('capture.unusual', { amount })}
      </Text>
      <Row>
        <Chip
          label={t('capture.useAmount', { amount })}
          onPress={() => onChange({ ...entry, amount: format.amountInput(likelier, currency) })}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ question: { paddingTop: space.xs } });
