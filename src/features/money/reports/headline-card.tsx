import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';

import { monthReport } from '@/data/areas/money/reports/spending';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { Reader } from '@/data/engine/store/reader';
import { type DayRange, monthsBetween } from '@/domain/calendar/days';
import { ZERO } from '@/domain/money/amount';
import { moneyMonthOf, namingDayOf } from '@/domain/money/months';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { ColumnChart } from '@/ui/charts/column-chart';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { space } from '@/ui/theme/tokens';

import { briefAmount } from '../brief-amount';
import { KeptLine } from '../kept-line';
import { MainFigure } from '../main-figure';
import { TotalNotes } from '../total-notes';
import type { PeriodChoice } from './use-period';

const COLUMNS = 6;

/** The period's report, and that of the months in the chart, which hold one before the shown one. */
function headline(db: Reader, range: DayRange, offset: number) {
  const last = Math.min(0, offset + COLUMNS - 2);
  const monthAt = (at: number): DayRange => moneyMonthOf(db.today, db.settings.monthStartDay, at);
  const charted = { from: monthAt(last + 1 - COLUMNS).from, to: monthAt(last).to };
  return Promise.all([monthReport(db, range), monthReport(db, charted)]);
}

/** What the period's spending came to, over six months' columns. A column opens its month. */
export function HeadlineCard(choice: PeriodChoice): ReactNode {
  const { period, range, name, days, showMonth, openMenu, sheet } = choice;
  const wording = useText();
  const { t, format } = wording;
  const { today, settings } = useAppContext();
  const [report, recent] =
    useLive(headline, range, period.kind === 'month' ? period.offset : 0) ?? [];
  const currency = settings.baseCurrency;
  const spent = report?.spending.amount ?? ZERO;
  const current = moneyMonthOf(today, settings.monthStartDay);
  const columns = (recent?.months ?? []).map(({ month, spending: { amount } }) => ({
    name: format.month(namingDayOf(month), 'short'),
    value: amount,
    figure: briefAmount(wording, amount, currency),
    label: `${format.month(namingDayOf(month), 'year')}: ${format.money(amount, currency)}`,
    isMarked: month.from <= range.to && range.from <= month.to,
    onPress: () => showMonth(monthsBetween(current.from, month.from)),
  }));
  const isThisYear = namingDayOf(range).slice(0, 4) === today.slice(0, 4);
  const month = format.month(namingDayOf(range), isThisYear ? 'long' : 'year');
  return (
    <Card leads="money" gap={space.md} testID="report-headline">
      <Row>
        <Column gap={0} grow>
          <Text variant="caption">
            {joinParts(
              period.kind === 'month' ? t('money.spentIn', { month }) : t('worth.reports.spending'),
              period.kind === 'month' ? days : name,
            )}
          </Text>
          <MainFigure text={report === undefined ? '\u00a0' : format.money(spent, currency)} />
          <KeptLine spent={spent} earned={report?.income.amount ?? ZERO} />
          {report && <TotalNotes total={report.spending} withDate={false} />}
        </Column>
        <IconButton icon={SlidersHorizontal} label={t('worth.reports.period')} onPress={openMenu} />
      </Row>
      {columns.length > 1 && <ColumnChart columns={columns} tone="money" />}
      {sheet}
    </Card>
  );
}
