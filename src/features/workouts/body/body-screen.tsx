import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { readingsOf } from '@/data/areas/workouts/body';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { addMonths, type Day, FIRST_DAY } from '@/domain/calendar/days';
import { joinParts } from '@/domain/text';
import {
  BODY_KINDS,
  type BodyKind,
  type BodyUnit,
  bodyUnitFor,
  type Reading,
  recentChange,
  trendOf,
} from '@/domain/workouts/body';
import { useText } from '@/i18n';
import { LineChart } from '@/ui/charts/line-chart';
import { Column } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/button';
import { ChipTabs } from '@/ui/controls/chip';
import { Segmented } from '@/ui/controls/segmented';
import { Card, SectionHeader } from '@/ui/layout/card';
import { CardSlice, List } from '@/ui/layout/list';
import { ListRow } from '@/ui/layout/list-row';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { space } from '@/ui/theme/tokens';

import { goBack } from '../../shared/navigation';
import { LeadFigure } from '../figures';
import { signed, weightText } from '../wording';

const PERIODS = ['quarter', 'year', 'all'] as const;
const MONTHS = { quarter: 3, year: 12 };

function TrendCard({
  readings,
  latest,
  unit,
}: {
  readings: Reading[];
  latest: Reading;
  unit: BodyUnit;
}): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today } = useAppContext();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('quarter');
  const shown = (value: number): string => weightText(wording, value, unit);
  const trend = trendOf(readings);
  const change = recentChange(trend);
  const from = period === 'all' ? FIRST_DAY : addMonths(latest.day, -MONTHS[period]);
  const inPeriod = ({ day }: Reading): boolean => day >= from;
  const hasOlder = readings.some(({ day }) => day < addMonths(latest.day, -MONTHS.quarter));
  const movement =
    change &&
    joinParts(
      t('training.body.trendIs', { value: shown(trend.at(-1)?.value ?? latest.value) }),
      t(change.by === 0 ? 'training.body.steady' : 'training.body.change', {
        change: signed(change.by, shown),
        day: format.day(change.since, change.since < addMonths(today, -11) ? 'medium' : 'short'),
      }),
    );
  return (
    <Card leads="workouts" gap={space.md}>
      <LeadFigure
        label={format.capitalize(format.relativeDay(latest.day, today))}
        value={shown(latest.value)}
        detail={movement}
      />
      {change && (
        <>
          <LineChart
            label={t('training.body.trend')}
            height={130}
            points={trend.filter(inPeriod)}
            dashed={readings.filter(inPeriod)}
            formatValue={shown}
          />
          <Text variant="caption">{t('training.body.chartHint')}</Text>
        </>
      )}
      {hasOlder && (
        <Segmented
          label={t('training.body.period')}
          options={PERIODS.map((value) => ({ value, label: t(`training.body.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      )}
    </Card>
  );
}

function Readings({ kind, onOpen }: { kind: BodyKind; onOpen: (day?: Day) => void }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today, settings } = useAppContext();
  const readings = useLive(readingsOf, kind);
  if (!readings) {
    return null;
  }
  const unit = bodyUnitFor(kind, settings.weightUnit);
  const latest = readings.at(-1);
  return (
    <List
      data={[...readings].reverse()}
      keyExtractor={({ day }) => day}
      ListHeaderComponent={
        latest && (
          <Column gap={space.md} style={styles.header}>
            <TrendCard readings={readings} latest={latest} unit={unit} />
            <SectionHeader title={t('training.body.readings')} />
          </Column>
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon={Scale}
          title={t('training.body.emptyTitle')}
          text={t('training.body.emptyBody')}
          action={{ label: t('training.body.addFirst'), onPress: () => onOpen() }}
        />
      }
      renderItem={({ item: { day, value }, index }) => (
        <CardSlice first={index === 0} last={index === readings.length - 1}>
          <ListRow
            title={format.capitalize(format.relativeDay(day, today))}
            value={weightText(wording, value, unit)}
            onPress={() => onOpen(day)}
          />
        </CardSlice>
      )}
    />
  );
}

export function BodyScreen(): ReactNode {
  const { t } = useText();
  const [kind, setKind] = useState<BodyKind>('weight');
  const open = (day?: Day): void => router.push({ pathname: '/body-form', params: { kind, day } });
  return (
    <Screen
      accent="workouts"
      title={t('training.body.heading')}
      scroll={false}
      onBack={() => goBack('/workouts')}
      actions={
        <IconButton
          icon={Plus}
          variant="tinted"
          label={t('training.body.add')}
          onPress={() => open()}
        />
      }
      header={
        <ChipTabs
          label={t('training.body.kind')}
          options={BODY_KINDS.map((value) => ({ value, label: t(`training.body.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      }
    >
      <Readings key={kind} kind={kind} onOpen={open} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.sm } });
