import type { ReactNode } from 'react';

import { type LabelKind, labelReport } from '@/data/areas/money/reports/labels';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';

import { usePaging } from '../../shared/use-paging';
import { drillDown, NothingToReport, type ViewProps } from './parts';
import { ShareBars } from './share-bars';

const FIRST_PAGE = 20;

function LabelView({ kind, range }: ViewProps & { kind: LabelKind }): ReactNode {
  const { t } = useText();
  const report = useLive(labelReport, kind, range);
  const { limit, showMore } = usePaging(FIRST_PAGE);
  if (!report) {
    return report === null && <NothingToReport />;
  }
  const shares = report.lines.map((line) => ({
    key: line.id,
    title: line.name,
    tone: 'accent' as const,
    total: line,
    onPress: () => drillDown(report, 'expense', { [`${kind}Id`]: line.id }),
  }));
  return (
    <>
      <ShareBars
        testID={`report-${kind}`}
        title={t('filing.page.spent')}
        shares={shares}
        limit={limit}
      />
      {shares.length > limit && (
        <Button small variant="ghost" label={t('filing.page.more')} onPress={() => showMore()} />
      )}
      {kind === 'tag' && <Text variant="caption">{t('filing.tag.overlap')}</Text>}
    </>
  );
}

export function PayeeView(props: ViewProps): ReactNode {
  return <LabelView kind="payee" {...props} />;
}

export function TagView(props: ViewProps): ReactNode {
  return <LabelView kind="tag" {...props} />;
}
