import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { NO_CATEGORY } from '@/data/areas/money/ledger/filter';
import { entryChoices } from '@/data/areas/money/ledger/recent';
import {
  fileRows,
  leaveUnfiled,
  type Unfiled,
  unfiledGroups,
} from '@/data/areas/money/ledger/unfiled';
import type { Category } from '@/data/areas/money/lists';
import { useLive } from '@/data/engine/live/live';
import { minor } from '@/domain/money/amount';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { OptionPicker } from '@/ui/pickers/option-picker';
import { space } from '@/ui/theme/tokens';

import { goBack } from '../../shared/navigation';
import { useAction } from '../../shared/use-action';
import { usePaging } from '../../shared/use-paging';
import { useSnapshot } from '../../shared/use-snapshot';
import { useSteadyRows } from '../../shared/use-steady-rows';
import { categoryOptions } from '../options';

const FIRST_PAGE = 12;
const CHIPS = 6;

type Answered = Unfiled & { categoryId?: string };

function openRows({ ids: [id, another], payeeId, note }: Unfiled): void {
  const found = payeeId ? { payeeId } : { text: note ?? '' };
  router.push(
    another
      ? { pathname: '/transactions', params: { ...found, categoryId: NO_CATEGORY } }
      : { pathname: '/transaction-form', params: { id } },
  );
}

interface GroupCardProps {
  group: Answered;
  /** The most used first. */
  categories: Category[];
  onFile: (categoryId: string) => void;
}

/** Its chips stay once it is filed, so that nothing moves and a slip takes one more tap. */
function GroupCard({ group, categories, onFile }: GroupCardProps): ReactNode {
  const { t, format } = useText();
  const [isPicking, setPicking] = useState(false);
  const { ids, payee, note, isOut, total, currency, day, categoryId } = group;
  const options = categoryOptions(categories, isOut ? 'expense' : null);
  const shown = categoryOptions(categories, isOut ? 'expense' : 'income').slice(0, CHIPS);
  const chosen = options.find(({ value }) => value === categoryId);
  if (chosen && !shown.some(({ value }) => value === categoryId)) {
    shown.unshift(chosen);
  }
  const count = ids.length;
  return (
    <Card rows testID="unfiled">
      <ListRow
        title={payee ?? note ?? t('seeds.uncategorized')}
        subtitle={joinParts(
          count > 1
            ? t('money.list.count', { count, shown: format.number(count) })
            : format.day(day),
          count === 1 && payee !== null && note !== payee && note,
        )}
        value={format.money(minor(isOut ? -total : total), currency, { signed: true })}
        valueTone={isOut ? undefined : 'money'}
        onPress={() => openRows(group)}
      />
      <Row gap={0} style={styles.chips}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <Row gap={6} role="group" aria-label={t('money.category')}>
            {shown.map(({ value, label, tone }) => (
              <Chip
                key={value}
                label={label}
                tone={tone}
                selected={value === categoryId}
                onPress={() => onFile(value)}
              />
            ))}
          </Row>
        </ScrollView>
        <IconButton
          icon={Ellipsis}
          variant="ghost"
          label={t('filing.unfiled.other')}
          onPress={() => setPicking(true)}
        />
      </Row>
      {isPicking && (
        <OptionPicker
          title={t('money.category')}
          options={options}
          value={categoryId}
          onChange={onFile}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}

/** The imported rows that have no category, by payee. */
export function UnfiledScreen(): ReactNode {
  const { t } = useText();
  const { limit, showMore } = usePaging(FIRST_PAGE);
  const groups = useLive(unfiledGroups, limit);
  // Read once, or filing would reorder the chips under the finger.
  const categories = useSnapshot(entryChoices)?.categories;
  const { rows, hold, hasLeft } = useSteadyRows<Answered>(groups ?? [], ({ key }) => key);
  const back = (): void => goBack('/money');
  const file = useAction(fileRows, {
    message: (_, __, id) =>
      t('filing.unfiled.filed', { category: categories?.find((one) => one.id === id)?.name ?? '' }),
    undo: true,
  });
  const leave = useAction(leaveUnfiled, {
    message: t('filing.unfiled.left'),
    undo: true,
    onSaved: back,
  });

  function answer(group: Answered, categoryId: string): void {
    if (!hasLeft(group) || group.categoryId !== categoryId) {
      hold({ ...group, categoryId });
      void file.run(group.ids, categoryId);
    }
  }

  return (
    <Screen title={t('filing.unfiled.title')} accent="money" onBack={back}>
      {groups && categories && (
        <>
          {rows.length > 0 ? (
            <Text tone="muted">{t('filing.unfiled.hint')}</Text>
          ) : (
            <EmptyState
              icon={CircleCheck}
              title={t('filing.unfiled.emptyTitle')}
              text={t('filing.unfiled.emptyText')}
            />
          )}
          {rows.map((group) => (
            <GroupCard
              key={group.key}
              group={group}
              categories={categories}
              onFile={(id) => answer(group, id)}
            />
          ))}
          {groups.length === limit && (
            <Button variant="secondary" label={t('filing.page.more')} onPress={() => showMore()} />
          )}
          {groups.length > 0 && (
            <Button
              variant="ghost"
              label={t('filing.unfiled.leave')}
              onPress={() => void leave.run()}
            />
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ chips: { paddingBottom: space.xs } });
