import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FREE_LIMITS, type LimitName } from '@/domain/plans/limits';
import { type Translate, useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { themedStyles, useLargeText } from '@/ui/theme/theme';
import { radius, space, tint } from '@/ui/theme/tokens';

export const LIMIT_NAMES = Object.keys(FREE_LIMITS) as LimitName[];

function allowances(t: Translate, limit: LimitName): [free: string, pro: string] {
  if (limit === 'historyDays') {
    return [t('common.days', { count: FREE_LIMITS.historyDays }), t('plans.fullHistory')];
  }
  if (limit === 'advancedReports') {
    return [t('plans.basic'), t('plans.advanced')];
  }
  return [String(FREE_LIMITS[limit]), t('plans.unlimited')];
}

export function PlanComparison({ hit }: { hit: LimitName | undefined }): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const large = useLargeText();
  const feature = large ? styles.featureAbove : styles.feature;
  return (
    <Card rows>
      <View role="table" aria-label={t('plans.compare')}>
        <Row role="row" wrap={large} style={styles.row}>
          <Text role="columnheader" variant="label" tone="muted" style={feature}>
            {t('plans.feature')}
          </Text>
          <Text role="columnheader" variant="label" tone="muted" style={styles.free}>
            {t('plans.free')}
          </Text>
          <Text role="columnheader" variant="label" tone="xp" style={styles.pro}>
            {t('plans.pro')}
          </Text>
        </Row>
        {LIMIT_NAMES.map((limit) => {
          const [free, pro] = allowances(t, limit);
          return (
            <Row
              key={limit}
              role="row"
              wrap={large}
              style={[styles.row, limit === hit && styles.hit]}
            >
              <Text role="rowheader" style={feature}>
                {t(`plans.features.${limit}`)}
              </Text>
              <Text role="cell" variant="caption" style={styles.free}>
                {free}
              </Text>
              <Text role="cell" variant="label" tone="xp" style={styles.pro}>
                {pro}
              </Text>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 40,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
  },
  hit: { backgroundColor: tint(colors.xp) },
  feature: { flex: 8 },
  featureAbove: { width: '100%' },
  free: { flex: 4, textAlign: 'center' },
  pro: { flex: 5, textAlign: 'center' },
}));
