import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { unloggedGap } from '@/data/areas/catch-up/absence';
import { type Outlook, outlook } from '@/data/areas/money/ahead/outlook';
import type { BudgetFigures } from '@/data/areas/money/budgets/month';
import { type Standing, standing } from '@/data/areas/money/standing';
import { type MonthSpending, monthSpending } from '@/data/areas/money/sums/month-spending';
import { useLive } from '@/data/engine/live/live';
import type { Reader } from '@/data/engine/store/reader';
import { toEpochDay } from '@/domain/calendar/days';
import { type Minor, minor } from '@/domain/money/amount';
import { namingDayOf } from '@/domain/money/months';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Sparkline } from '@/ui/charts/sparkline';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Column, Divider, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { Card } from '@/ui/layout/card';
import { Accent, useLargeText } from '@/ui/theme/theme';
import { radius, space, TARGET } from '@/ui/theme/tokens';

import { BalancePrompt } from '../ahead/balance-prompt';
import { pointsOf } from '../ahead/chart-points';
import { OverdraftLine, SafeFigure } from '../ahead/safe-figure';
import { SumSheet } from '../ahead/sum-sheet';
import { standingWords } from '../budgets/wording';
import { useListPrefetch } from '../list/use-page';
import { MainFigure } from '../main-figure';
import type { SectionKey } from '../open-section';
import { RatesDate, TotalGaps } from '../total-notes';
import { useWorthPrefetch } from '../worth/use-worth-prefetch';
import { HideAmountsButton } from './hide-amounts-button';

const open = (tab: SectionKey): void => router.navigate(`/money?tab=${tab}`);

/** One query, so that the figures never disagree for a frame. */
function homeFigures(db: Reader): Promise<[MonthSpending, Standing, Outlook]> {
  return Promise.all([monthSpending(db), standing(db), outlook(db)]);
}

interface PartProps {
  name: string;
  tab: SectionKey;
  testID: string;
  children: ReactNode;
}

function Part({ name, tab, testID, children }: PartProps): ReactNode {
  return (
    <Touchable testID={testID} style={styles.part} onPress={() => open(tab)}>
      <Text variant="caption">{name}</Text>
      {children}
    </Touchable>
  );
}

/** Only budgeted categories count against the total, so it has a figure of its own. */
function BudgetsPart({ total }: { total: BudgetFigures }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { standing: how, textTone, barTone, used } = standingWords(wording, total);
  const whole = (amount: Minor): string => format.money(amount, total.currency, { whole: true });
  return (
    <Part name={t('budgets.title')} tab="budgets" testID="budgets-card">
      <Text variant="caption" tabular>
        <Text variant="strong">{whole(total.spent.amount)}</Text>
        {` ${t('budgets.ofTotal', { available: whole(total.available) })}`}
      </Text>
      <View style={styles.bar}>
        <ProgressBar value={used} tone={barTone} />
      </View>
      {how !== 'within' && (
        <Text variant="caption" tone={textTone}>
          {t(how === 'over' ? 'budgets.overBudget' : 'budgets.nearlySpent')}
        </Text>
      )}
    </Part>
  );
}

function SpentPart({ figures, leads }: { figures: MonthSpending; leads: boolean }): ReactNode {
  const { t, format } = useText();
  const { month, spending, latest } = figures;
  const name = format.month(namingDayOf(month), leads ? 'long' : 'short');
  const amount = format.money(spending.amount, spending.currency);
  const latestText = latest
    ? joinParts(format.money(minor(-latest.amount), latest.currency), latest.note)
    : t(spending.amount > 0 ? 'money.stated.unlogged' : 'money.nothingSpent');
  return (
    <Part name={t('money.spentIn', { month: name })} tab="now" testID="spent-card">
      {leads ? (
        <>
          <MainFigure text={amount} />
          <Text variant="caption" numberOfLines={2}>
            {latestText}
          </Text>
        </>
      ) : (
        <Text variant="strong" tabular>
          {amount}
        </Text>
      )}
      <TotalGaps total={spending} />
    </Part>
  );
}

function Trend({ levels }: Pick<Outlook, 'levels'>): ReactNode {
  const { t } = useText();
  const points = pointsOf(levels);
  return (
    <Touchable
      label={t('ahead.forecast.title')}
      style={styles.trend}
      onPress={() => router.navigate('/money?tab=ahead&of=spending')}
    >
      <Sparkline
        values={points.map(({ value }) => value)}
        places={points.map(({ day }) => toEpochDay(day))}
        tone="money"
        height={TARGET}
      />
    </Touchable>
  );
}

/** After an absence, the figures above know nothing of those days. */
function GapLine(): ReactNode {
  const { t, format } = useText();
  const gap = useLive(unloggedGap);
  return (
    gap && (
      <Text variant="caption" tone="warning">
        {t('catchUp.notLogged', { range: format.range(gap) })}
      </Text>
    )
  );
}

/** Home's money: safe to spend or, until a balance is known, the month's spending. */
export function MoneyCard({ mayAsk }: { mayAsk: boolean }): ReactNode {
  const { t, format } = useText();
  const figures = useLive(homeFigures);
  const isLarge = useLargeText();
  const [showsSum, setShowsSum] = useState(false);
  useListPrefetch();
  useWorthPrefetch();
  if (!figures) {
    return <Card style={styles.waiting} />;
  }
  const [spent, { worth, budgets }, ahead] = figures;
  return (
    <Card leads="money" gap={10}>
      <Row gap={0} align="flex-start">
        {ahead.isKnown ? (
          <Row grow gap={space.md}>
            <SafeFigure outlook={ahead} onPress={() => setShowsSum(true)} />
            {ahead.levels.length > 1 && !isLarge && <Trend levels={ahead.levels} />}
          </Row>
        ) : (
          <Column grow>
            <SpentPart figures={spent} leads />
          </Column>
        )}
        <HideAmountsButton />
      </Row>
      <OverdraftLine overdrafts={ahead.overdrafts} />
      <GapLine />
      <Divider />
      <Row wrap align="flex-start" justify="space-between" gap={space.md}>
        {ahead.isKnown && <SpentPart figures={spent} leads={false} />}
        {budgets.budgets.length > 0 && <BudgetsPart total={budgets.total} />}
        <Part name={t('worth.title')} tab="worth" testID="worth-card">
          <Text variant="strong" tabular>
            {format.money(worth.amount, worth.currency, { whole: true })}
          </Text>
          <TotalGaps total={worth} />
        </Part>
      </Row>
      <RatesDate day={worth.oldRatesOf ?? ahead.total.oldRatesOf ?? spent.spending.oldRatesOf} />
      {!ahead.isKnown && mayAsk && <BalancePrompt onChoose={() => setShowsSum(true)} />}
      <Accent value="money">
        {showsSum && <SumSheet outlook={ahead} onClose={() => setShowsSum(false)} />}
      </Accent>
    </Card>
  );
}

const styles = StyleSheet.create({
  waiting: { height: 176 },
  part: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', borderRadius: radius.small },
  bar: { paddingVertical: space.xs },
  trend: { width: '30%', borderRadius: radius.small },
});
