import type { ReactNode } from 'react';

import { NO_CATEGORY } from '@/data/areas/money/ledger/filter';
import { categoryReport } from '@/data/areas/money/reports/spending';
import { useLive } from '@/data/engine/live/live';
import { UNLOGGED } from '@/domain/money/categories';
import { useText } from '@/i18n';

import { categoryName } from '../../shared/names';
import { useUnloggedRow } from '../unlogged';
import { drillDown, NothingToReport, type ViewProps } from './parts';
import { type Share, SharesCard } from './shares-card';

const SIDES = [
  ['expense', 'spending'],
  ['income', 'income'],
] as const;

export function CategoryView({ range }: ViewProps): ReactNode {
  const { t } = useText();
  const report = useLive(categoryReport, range);
  const unlogged = useUnloggedRow(report ?? range);
  if (!report) {
    return report === null && <NothingToReport />;
  }
  return SIDES.map(([kind, side]) => {
    const shares = report.categories
      .filter((line) => line.kind === kind)
      .map((line): Share => {
        const categoryId = line.categoryId ?? NO_CATEGORY;
        if (categoryId === UNLOGGED) {
          return { ...unlogged, key: categoryId, total: line };
        }
        return {
          key: categoryId,
          title: categoryName(t, line.category),
          icon: line.category?.icon ?? 'tag',
          tone: line.category?.color ?? 'gray',
          total: line,
          onPress: () => drillDown(report, kind, { categoryId }),
        };
      });
    return (
      shares.length > 0 && (
        <SharesCard
          key={kind}
          testID={`report-${side}`}
          title={t(`worth.reports.${side}`)}
          total={report[side]}
          shares={shares}
        />
      )
    );
  });
}
