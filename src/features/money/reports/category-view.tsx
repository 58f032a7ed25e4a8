import type { ReactNode } from 'react';

import { NO_CATEGORY } from '@/data/areas/money/ledger/filter';
import { categoryReport } from '@/data/areas/money/reports/spending';
import { useLive } from '@/data/engine/live/live';
import { CATEGORY_KINDS, UNLOGGED } from '@/domain/money/categories';
import { useText } from '@/i18n';

import { categoryName } from '../../shared/names';
import { useUnloggedRow } from '../unlogged';
import { drillDown, NothingToReport, type ViewProps } from './parts';
import { type Share, ShareBars } from './share-bars';

export function CategoryView({ range }: ViewProps): ReactNode {
  const { t } = useText();
  const report = useLive(categoryReport, range);
  const unlogged = useUnloggedRow(report ?? range);
  if (!report) {
    return report === null && <NothingToReport />;
  }
  return CATEGORY_KINDS.map((kind) => {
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
          tone: line.category?.color ?? 'gray',
          total: line,
          onPress: () => drillDown(report, kind, { categoryId }),
        };
      });
    if (shares.length === 0) {
      return null;
    }
    return kind === 'expense' ? (
      <ShareBars
        key={kind}
        testID="report-spending"
        title={t('worth.reports.byCategory')}
        shares={shares}
        before={report.before}
      />
    ) : (
      <ShareBars
        key={kind}
        testID="report-income"
        title={t('worth.reports.income')}
        total={report.income}
        shares={shares}
      />
    );
  });
}
