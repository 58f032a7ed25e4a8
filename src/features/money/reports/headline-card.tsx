import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { monthReport } from '@/data/areas/money/reports/spending';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { Reader } from '@/data/engine/store/reader';
import { type DayRange, monthsBetween } from '@/domain/calendar/days';
import { minor, ZERO } from '@/domain/money/amount';
import { moneyMonthOf, namingDayOf } from '@/domain/money/months';
import { type Period, rangeOf } from '@/domain/money/worth/periods';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { Card } from '@/ui/layout/card';
import { useColor } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';

import { briefAmount } from '../brief-amount';
import { MainFigure } from '../main-figure';
import { TotalNotes } from '../total-notes';

const BAR_HEIGHT = 72;
const DIMMED = 0.35;

function headline(db: Reader, range: DayRange) {
  const recent = rangeOf({ kind: 'half' }, db.today, db.settings.monthStartDay);
  return Promise.all([monthReport(db, range), monthReport(db, recent)]);
}

interface HeadlineProps {
  period: Period;
  onChange: (period: Period) => void;
  /** The controls under the figure and its chart. */
  children: ReactNode;
}

/** What the period's spending came to, over the last six months' bars. A bar opens its month. */
export function HeadlineCard({ period, onChange, children }: HeadlineProps): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today, settings } = useAppContext();
  const backgroundColor = useColor('money');
  const range = rangeOf(period, today, settings.monthStartDay);
  const [report, recent] = useLive(headline, range) ?? [];
  const currency = settings.baseCurrency;
  const [spent, earned] = [report?.spending.amount ?? ZERO, report?.income.amount ?? ZERO];
  const whole = (amount: number): string => format.money(minor(amount), currency, { whole: true });
  const months = recent && recent.months.length > 1 ? recent.months : [];
  const highest = Math.max(1, ...months.map(({ spending }) => spending.amount));
  const current = moneyMonthOf(today, settings.monthStartDay);
  return (
    <Card gap={space.md} testID="report-headline">
      <Column gap={0}>
        <Text variant="caption">
          {period.kind === 'month'
            ? t('money.spentIn', { month: format.month(namingDayOf(range)) })
            : t('worth.reports.spending')}
        </Text>
        <MainFigure text={report === undefined ? '\u00a0' : format.money(spent, currency)} />
        <Text variant="caption">
          {earned > 0
            ? t(spent <= earned ? 'worth.reports.kept' : 'worth.reports.beyond', {
                earned: whole(earned),
                amount: whole(Math.abs(earned - spent)),
              })
            : t('worth.reports.noIncome')}
        </Text>
        {report && <TotalNotes total={report.spending} withDate={false} />}
      </Column>
      {months.length > 0 && (
        <Row gap={0} align="stretch" style={styles.months}>
          {months.map(({ month, spending: { amount } }) => {
            const isShown = month.from <= range.to && range.from <= month.to;
            const name = format.month(namingDayOf(month), 'year');
            const height = Math.max(2, (amount / highest) * BAR_HEIGHT);
            const offset = monthsBetween(current.from, month.from);
            return (
              <Touchable
                key={month.from}
                label={`${name}: ${format.money(amount, currency)}`}
                style={styles.month}
                onPress={() => onChange({ kind: 'month', offset })}
              >
                <Text variant="tiny" tone={isShown ? 'text' : 'muted'} maxFontSizeMultiplier={1.2}>
                  {briefAmount(wording, amount, currency)}
                </Text>
                <View
                  style={[styles.bar, { height, backgroundColor, opacity: isShown ? 1 : DIMMED }]}
                />
                <Text variant="tiny" tone={isShown ? 'text' : 'muted'} maxFontSizeMultiplier={1.2}>
                  {format.month(namingDayOf(month), 'short')}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  months: { marginHorizontal: -space.xs },
  month: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  bar: { width: '90%', maxWidth: 56, borderRadius: radius.small / 2 },
});
