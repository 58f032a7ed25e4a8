import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { labelsInUse } from '@/data/areas/money/reports/labels';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { allowance } from '@/domain/plans/limits';
import { useText } from '@/i18n';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';

import { openPaywall } from '../../shared/navigation';
import { OlderRecordsNotice } from '../../shared/plan-notices';
import { SectionScroll } from '../section-scroll';
import { CategoryView } from './category-view';
import { HeadlineCard } from './headline-card';
import { REPORT_KINDS, REPORTS } from './kinds';
import { usePeriod } from './use-period';

function MoreReports(): ReactNode {
  const { t } = useText();
  const inUse = useLive(labelsInUse);
  const hasPro = allowance(useAppContext().plan, 'advancedReports') > 0;
  return (
    <Card rows title={t('worth.reports.others')}>
      {REPORT_KINDS.filter((kind) => (kind !== 'payee' && kind !== 'tag') || inUse?.[kind]).map(
        (kind) => {
          const { title, icon, isPro } = REPORTS[kind];
          const isLocked = isPro && !hasPro;
          return (
            <ListRow
              key={kind}
              icon={icon}
              title={t(`worth.reports.${title}`)}
              detail={isLocked ? t('plans.pro') : undefined}
              detailTone="xp"
              chevron
              onPress={() =>
                isLocked ? openPaywall('advancedReports') : router.push(`/report?kind=${kind}`)
              }
            />
          );
        },
      )}
    </Card>
  );
}

/** What was spent, and the reports behind it. */
export function PastSection(): ReactNode {
  const choice = usePeriod({ kind: 'month', offset: 0 });
  return (
    <SectionScroll>
      <HeadlineCard {...choice} />
      {choice.isCut && <OlderRecordsNotice />}
      <CategoryView range={choice.range} />
      <MoreReports />
    </SectionScroll>
  );
}
