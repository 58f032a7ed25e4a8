import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TransactionFilter } from '@/data/areas/money/ledger/filter';
import { filteredTotal } from '@/data/areas/money/ledger/filtered-total';
import { listCategories } from '@/data/areas/money/lists';
import { type LabelKind, tagByCategory } from '@/data/areas/money/reports/labels';
import { useLive } from '@/data/engine/live/live';
import { heirOf } from '@/data/engine/store/heirs';
import type { Reader } from '@/data/engine/store/reader';
import { byId } from '@/domain/collections';
import { minor } from '@/domain/money/amount';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { space } from '@/ui/theme/tokens';

import { GoneScreen } from '../../shared/gone-screen';
import { categoryName } from '../../shared/names';
import { goBack } from '../../shared/navigation';
import { TransactionList } from '../list/transaction-list';
import { usePage } from '../list/use-page';
import { useSelection } from '../list/use-selection';
import { MainFigure } from '../main-figure';
import { ShareBars } from '../reports/share-bars';
import { TotalNotes } from '../total-notes';
import { LabelMenu } from './label-menu';
import { LABELS, labelTitle } from './labels';

/** The record itself or, once it is merged, the one that took its place. */
async function labelNow(
  db: Reader,
  kind: LabelKind,
  id: string,
): Promise<{ id: string; name: string } | null> {
  const { table } = LABELS[kind];
  const found = await db.find(table, id);
  const all = found ? null : byId(await db.rows(table, { withDeleted: true }));
  return found ?? all?.get(heirOf(id, all) ?? '') ?? null;
}

function TotalsCard({ filter }: { filter: TransactionFilter }): ReactNode {
  const { t, format } = useText();
  const spent = useLive(filteredTotal, { ...filter, types: ['expense', 'refund'] });
  const received = useLive(filteredTotal, { ...filter, types: ['income'] });
  if (!spent || !received || spent.count + received.count === 0) {
    return null;
  }
  const count = spent.count + received.count;
  const isSpending = spent.count > 0;
  const { net } = isSpending ? spent : received;
  const income = format.money(received.net.amount, net.currency);
  return (
    <Card leads="money" gap={0}>
      <Text variant="caption">{t(isSpending ? 'filing.page.spent' : 'filing.page.received')}</Text>
      <MainFigure
        testID="label-total"
        text={isSpending ? format.money(minor(0 - net.amount), net.currency) : income}
      />
      <Text variant="caption">
        {joinParts(
          t('money.list.count', { count, shown: format.number(count) }),
          isSpending && received.count > 0 && t('filing.page.alsoReceived', { amount: income }),
        )}
      </Text>
      <TotalNotes total={net} withDate={false} />
    </Card>
  );
}

/** Only where there is more than one. */
function TagCategories({ tagId }: { tagId: string }): ReactNode {
  const { t } = useText();
  const lines = useLive(tagByCategory, tagId) ?? [];
  const categories = byId(useLive(listCategories) ?? []);
  const shares = lines.map((total) => ({
    key: total.id,
    title: categoryName(t, categories.get(total.id)),
    tone: categories.get(total.id)?.color ?? 'gray',
    total,
    onPress: () =>
      router.push({ pathname: '/transactions', params: { tagId, categoryId: total.id } }),
  }));
  return (
    shares.length > 1 && (
      <ShareBars testID="tag-categories" title={t('worth.reports.byCategory')} shares={shares} />
    )
  );
}

interface LabelScreenProps {
  kind: LabelKind;
  /** What other areas have under it. */
  extra?: (id: string) => ReactNode;
}

function LabelPage({
  kind,
  extra,
  id,
  name,
}: LabelScreenProps & { id: string; name: string }): ReactNode {
  const { t } = useText();
  const filter = kind === 'tag' ? { tagIds: [id] } : { payeeIds: [id] };
  const paging = usePage(filter);
  const selection = useSelection();
  const back = (): void => goBack(`/payees?tab=${LABELS[kind].table}`);
  const header = (
    <Column gap={space.md} style={styles.header}>
      <TotalsCard filter={filter} />
      {kind === 'tag' && <TagCategories tagId={id} />}
      {extra?.(id)}
    </Column>
  );
  return (
    <Screen
      title={labelTitle(kind, name)}
      eyebrow={t(`filing.${kind}.title`)}
      accent="money"
      onBack={back}
      actions={<LabelMenu kind={kind} id={id} name={name} onDeleted={back} />}
      scroll={false}
    >
      <TransactionList
        paging={paging}
        selection={selection}
        header={header}
        empty={
          <Text tone="muted" align="center">
            {t('filing.page.nothing')}
          </Text>
        }
      />
    </Screen>
  );
}

/** A payee or a tag, with what it has cost and its transactions. */
export function LabelScreen(props: LabelScreenProps): ReactNode {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const label = useLive(labelNow, props.kind, id);
  return label ? (
    <LabelPage key={label.id} {...props} id={label.id} name={label.name} />
  ) : (
    <GoneScreen kind="money" loading={label === undefined} />
  );
}

export function PayeeScreen(): ReactNode {
  return <LabelScreen kind="payee" />;
}

const styles = StyleSheet.create({ header: { paddingBottom: space.lg } });
