import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { forecast, SPENDING } from '@/data/areas/money/ahead/forecast';
import { type Outlook, outlook } from '@/data/areas/money/ahead/outlook';
import { type Runway, runway } from '@/data/areas/money/ahead/runway';
import { type Goal, listGoals } from '@/data/areas/money/goals/queries';
import { useLive, useReadAhead } from '@/data/engine/live/live';
import type { Reader } from '@/data/engine/store/reader';
import type { Currency } from '@/domain/money/currency';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Chip } from '@/ui/controls/chip';
import { Card } from '@/ui/layout/card';
import { space } from '@/ui/theme/tokens';

import { ShareOfferCard } from '../goals/share-offer';
import { Heading, HeadingLink } from '../heading-link';
import { openSection } from '../open-section';
import { DueRows } from '../repeats/due-rows';
import { Figure } from '../reports/parts';
import { SectionScroll } from '../section-scroll';
import { CommitmentsCard } from './commitments-card';
import { ForecastCard } from './forecast-card';
import { SavingFor } from './saving-for';

const FIRST_EVENTS = 6;

function aheadFigures(db: Reader): Promise<[Outlook, Goal[], Runway | null]> {
  return Promise.all([outlook(db), listGoals(db), runway(db)]);
}

/** Reads what Ahead opens with. */
export function useAheadPrefetch(): void {
  useReadAhead(aheadFigures);
  useReadAhead(forecast, SPENDING, 0);
}

function RunwayCard({ figures, currency }: { figures: Runway; currency: Currency }): ReactNode {
  const { t, format } = useText();
  const { income, spending, monthsLeft, monthsAveraged } = figures;
  return (
    <Card title={t('ahead.runway.title')} testID="runway">
      <Figure label={t('ahead.runway.income')} value={format.money(income, currency)} />
      <Figure label={t('ahead.runway.spending')} value={format.money(spending, currency)} />
      {monthsLeft !== null && (
        <Figure
          label={t('ahead.runway.lasts')}
          value={t('ahead.runway.months', { count: monthsLeft, shown: format.number(monthsLeft) })}
        />
      )}
      <Text variant="caption">{t('ahead.runway.basis', { count: monthsAveraged })}</Text>
    </Card>
  );
}

/** What can be spent, what is coming, and what is being saved for. */
export function AheadSection(): ReactNode {
  const { t } = useText();
  const figures = useLive(aheadFigures);
  if (!figures) {
    return null;
  }
  const [ahead, allGoals, lasting] = figures;
  const goals = allGoals.filter(({ archived }) => !archived);
  const isSaving = goals.length > 0 || ahead.largeBills.length > 0;
  return (
    <SectionScroll>
      <ForecastCard outlook={ahead} />
      <Heading title={t('ahead.comingUp')}>
        <HeadingLink text={t('ahead.allRepeats')} onPress={() => openSection('upcoming')} />
      </Heading>
      <DueRows shown={ahead.events} names={ahead} atFirst={FIRST_EVENTS} />
      {ahead.events.length === 0 && <Text tone="muted">{t('ahead.nothingComing')}</Text>}
      <CommitmentsCard />
      {(isSaving || allGoals.length > 0) && (
        <Heading title={t('ahead.savingFor')}>
          <HeadingLink text={t('worth.goals.title')} onPress={() => openSection('goals')} />
        </Heading>
      )}
      <ShareOfferCard />
      {isSaving && <SavingFor outlook={ahead} goals={goals} />}
      {lasting && <RunwayCard figures={lasting} currency={ahead.total.currency} />}
      <Row wrap style={{ rowGap: space.xs }}>
        <Chip
          icon={Plus}
          label={t('budgets.repeats.new')}
          onPress={() => router.push('/repeat-form')}
        />
        <Chip
          icon={Plus}
          label={t('ahead.expected.new')}
          onPress={() => router.push('/repeat-form?kind=expected')}
        />
        <Chip icon={Plus} label={t('worth.goals.new')} onPress={() => router.push('/goal-form')} />
      </Row>
    </SectionScroll>
  );
}
