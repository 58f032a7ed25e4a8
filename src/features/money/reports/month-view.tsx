import type { ReactNode } from 'react';

import { type MonthLine, monthReport } from '@/data/areas/money/reports/spending';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { minor } from '@/domain/money/amount';
import { namingDayOf } from '@/domain/money/months';
import { useText } from '@/i18n';
import { BarChart, type BarGroup } from '@/ui/charts/bar-chart';
import { Column, Divider } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';

import { usePaging } from '../../shared/use-paging';
import { MainFigure } from '../main-figure';
import { TotalNotes } from '../total-notes';
import { drillDown, Figure, NothingToReport, type ViewProps } from './parts';

/** As many months as fit a phone's width as bars, and as many rows as are added at a time. */
const MONTHS_AT_ONCE = 24;

function yearGroups(months: MonthLine[]): BarGroup[] {
  const years = new Map<string, number[]>();
  for (const { month, income, spending } of months) {
    const year = namingDayOf(month).slice(0, 4);
    const [earned = 0, spent = 0] = years.get(year) ?? [];
    years.set(year, [earned + income.amount, spent + spending.amount]);
  }
  return [...years].map(([label, values]) => ({ label, values }));
}

function MonthRow({ line }: { line: MonthLine }): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const { month, income, spending, isLogged } = line;
  const { currency } = income;
  const isPart = line.from > month.from || (line.to < month.to && line.to < today);
  const net = minor(income.amount - spending.amount);
  return (
    <ListRow
      testID="report-month"
      title={
        isPart ? format.range(line) : format.capitalize(format.month(namingDayOf(month), 'year'))
      }
      subtitle={t('worth.reports.inAndOut', {
        income: format.money(income.amount, currency),
        spending: format.money(spending.amount, currency),
      })}
      value={format.money(net, currency, { signed: true })}
      valueTone={net > 0 && isLogged ? 'money' : undefined}
      detail={isLogged ? undefined : t('worth.reports.nothingLogged')}
      onPress={() => drillDown(line, 'both')}
    />
  );
}

export function MonthView({ range }: ViewProps): ReactNode {
  const { t, format } = useText();
  const report = useLive(monthReport, range);
  const { limit, showMore } = usePaging(MONTHS_AT_ONCE);
  if (!report) {
    return report === null && <NothingToReport />;
  }
  const { months, income, spending } = report;
  const { currency } = income;
  const net = minor(income.amount - spending.amount);
  const groups =
    months.length > MONTHS_AT_ONCE
      ? yearGroups(months)
      : months.map((line) => ({
          label: format.month(namingDayOf(line.month), 'short'),
          values: [line.income.amount, line.spending.amount],
        }));
  return (
    <>
      <Card leads="money" testID="report-months">
        <Column gap={0}>
          <Text variant="caption">{t('worth.reports.net')}</Text>
          <MainFigure
            text={format.money(net, currency, { signed: true })}
            tone={
              net < 0 ? 'danger' : months.some(({ isLogged }) => isLogged) ? 'money' : undefined
            }
          />
        </Column>
        <BarChart
          label={t('worth.reports.byMonth')}
          series={[
            { label: t('worth.reports.income'), tone: 'money' },
            { label: t('worth.reports.spending'), tone: 'pink' },
          ]}
          groups={groups}
          formatValue={(value) => format.money(minor(Math.round(value)), currency, { whole: true })}
        />
        <Divider />
        <Figure label={t('worth.reports.income')} value={format.money(income.amount, currency)} />
        <TotalNotes total={{ ...income, approximate: false }} withDate={false} />
        <Figure
          label={t('worth.reports.spending')}
          value={format.money(spending.amount, currency)}
        />
        <TotalNotes
          total={{ ...spending, approximate: spending.approximate || income.approximate }}
          withDate={false}
        />
      </Card>
      <Card rows>
        {months
          .slice(-limit)
          .reverse()
          .map((line) => (
            <MonthRow key={line.from} line={line} />
          ))}
      </Card>
      {months.length > limit && (
        <Button
          small
          variant="secondary"
          label={t('worth.reports.earlier')}
          onPress={() => showMore()}
        />
      )}
    </>
  );
}
