import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { NO_CATEGORY } from '@/data/areas/money/ledger/filter';
import { entryChoices } from '@/data/areas/money/ledger/recent';
import {
  fileAsTransfers,
  fileRows,
  leaveUnfiled,
  type Unfiled,
  unfiledGroups,
} from '@/data/areas/money/ledger/unfiled';
import { type Account, type Category, listAccounts } from '@/data/areas/money/lists';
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
import { accountOptions, categoryOptions, transferOptions } from '../options';

const FIRST_PAGE = 12;
const CHIPS = 6;

/** `answer` is the id of a category, or of a transfer's other account. */
type Answered = Unfiled & { answer?: string };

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
  accounts: Account[];
  onFile: (answer: string) => void;
}

/** Its chips stay once it is filed, so that nothing moves and a slip takes one more tap. */
function GroupCard({ group, categories, accounts, onFile }: GroupCardProps): ReactNode {
  const { t, format } = useText();
  const [isPicking, setPicking] = useState(false);
  const { ids, payee, note, isOut, total, currency, day, accountId, answer } = group;
  const others = accountOptions(accounts).filter(({ value }) => accountId && value !== accountId);
  const transfers = transferOptions(t, others);
  const options = [...categoryOptions(categories, isOut ? 'expense' : null), ...transfers];
  const chosen = options.find(({ value }) => value === answer);
  // A transfer may have become one with the other bank's row, so only Undo takes it back.
  const isMoved = transfers.some(({ value }) => value === answer);
  const shown = categoryOptions(categories, isOut ? 'expense' : 'income').slice(
    0,
    isMoved ? 0 : CHIPS,
  );
  if (chosen && !shown.some(({ value }) => value === answer)) {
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
                selected={value === answer}
                onPress={() => onFile(value)}
              />
            ))}
          </Row>
        </ScrollView>
        <IconButton
          icon={Ellipsis}
          variant="ghost"
          disabled={isMoved}
          label={t('filing.unfiled.other')}
          onPress={() => setPicking(true)}
        />
      </Row>
      {isPicking && (
        <OptionPicker
          title={t('filing.rule.filing')}
          options={options}
          value={answer}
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
  const accounts = useLive(listAccounts) ?? [];
  const { rows, hold, hasLeft } = useSteadyRows<Answered>(groups ?? [], ({ key }) => key);
  const back = (): void => goBack('/money');
  const file = useAction(fileRows, {
    message: (_, __, id) =>
      t('filing.unfiled.filed', { category: categories?.find((one) => one.id === id)?.name ?? '' }),
    undo: true,
  });
  const move = useAction(fileAsTransfers, { message: t('common.saved'), undo: true });
  const leave = useAction(leaveUnfiled, {
    message: t('filing.unfiled.left'),
    undo: true,
    onSaved: back,
  });

  function choose(group: Answered, answer: string): void {
    if (!hasLeft(group) || group.answer !== answer) {
      hold({ ...group, answer });
      void (accounts.some(({ id }) => id === answer) ? move : file).run(group.ids, answer);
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
              accounts={accounts}
              onFile={(id) => choose(group, id)}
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
