import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Outlook } from '@/data/areas/money/ahead/outlook';
import { useAppContext } from '@/data/engine/live/live';
import { minor } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { radius, space, TARGET } from '@/ui/theme/tokens';

import { MainFigure } from '../main-figure';
import { TotalGaps } from '../total-notes';

/** Safe to spend and its daily figure, as one button. */
export function SafeFigure({
  outlook: { total, daily, until, lowest },
  onPress,
}: {
  outlook: Outlook;
  onPress: () => void;
}): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const isShort = total.amount < 0;
  const short = {
    amount: format.money(minor(-total.amount), total.currency),
    day: format.day(lowest.from, 'short'),
  };
  return (
    <Touchable testID="safe-to-spend" onPress={onPress} style={styles.figure}>
      <Text variant="caption">{t('ahead.safe')}</Text>
      <MainFigure
        text={format.money(total.amount, total.currency)}
        tone={isShort ? 'danger' : undefined}
      />
      {isShort ? (
        <Text variant="caption">
          {t(lowest.from > today ? 'ahead.shortOn' : 'ahead.shortNow', short)}
        </Text>
      ) : (
        <Text variant="caption">
          <Text variant="caption" tone="money" tabular>
            {t('budgets.perDay', { amount: format.money(daily, total.currency) })}
          </Text>
          {` ${t('ahead.until', { day: format.day(until, 'short').replace(/ /g, '\u00a0') })}`}
        </Text>
      )}
      <TotalGaps total={total} />
    </Touchable>
  );
}

/** The first account that would go below zero, leading to its forecast. */
export function OverdraftLine({ overdrafts: [first] }: Pick<Outlook, 'overdrafts'>): ReactNode {
  const { t, format } = useText();
  return (
    first && (
      <Touchable
        style={styles.warning}
        onPress={() => router.navigate(`/money?tab=ahead&of=${first.accountId}`)}
      >
        <Icon icon={TriangleAlert} tone="warning" size={16} />
        <Text variant="caption" tone="warning">
          {t('ahead.overdraft', { name: first.name, day: format.day(first.day, 'short') })}
        </Text>
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, borderRadius: radius.small },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TARGET,
    marginVertical: -space.sm,
  },
});
