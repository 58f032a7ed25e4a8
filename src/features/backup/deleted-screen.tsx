import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useAppContext, useLive } from '@/data/engine/live/live';
import { type DeletedRecord, recentlyDeleted, recoverRecord } from '@/data/transfer/deleted/recent';
import type { Day } from '@/domain/calendar/days';
import { addToGroup } from '@/domain/collections';
import { useText } from '@/i18n';
import type { backup } from '@/i18n/en/backup';
import { localDayOf } from '@/platform/clock';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';

import { goBack } from '../shared/navigation';
import { useAction } from '../shared/use-action';
import { usePaging } from '../shared/use-paging';
import { useSteadyRows } from '../shared/use-steady-rows';

type Kind = keyof typeof backup.deleted.kinds;

const keyOf = ({ table, id }: DeletedRecord): string => `${table}.${id}`;

function DeletedRow({
  record,
  onRestore,
}: {
  record: DeletedRecord;
  onRestore?: () => void;
}): ReactNode {
  const { t, format } = useText();
  const { table, name, money, day } = record;
  const kind = t(`backup.deleted.kinds.${table as Kind}`);
  const amount = money && format.money(money.amount, money.currency);
  return (
    <ListRow
      title={name ?? kind}
      subtitle={[name && kind, amount, day && format.day(day, 'short')].filter(Boolean).join(' · ')}
      detail={onRestore ? undefined : t('backup.deleted.restored')}
      trailing={
        onRestore && (
          <Chip
            label={t('backup.restore.title')}
            accessibilityLabel={t('backup.deleted.restore', { name: name ?? kind })}
            onPress={onRestore}
          />
        )
      }
    />
  );
}

export function DeletedScreen(): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const { limit, showMore } = usePaging();
  const deleted = useLive(recentlyDeleted, limit);
  const { rows, hold, hasLeft } = useSteadyRows(deleted ?? [], keyOf);
  const recover = useAction(recoverRecord, { message: t('backup.deleted.restored'), undo: true });

  const days = new Map<Day, DeletedRecord[]>();
  rows.forEach((record) => addToGroup(days, localDayOf(record.deletedAt), record));

  function restore(record: DeletedRecord): void {
    hold(record);
    void recover.run(record.table, record.id);
  }

  return (
    <Screen title={t('backup.deleted.title')} onBack={() => goBack('/settings')}>
      {deleted && rows.length === 0 && (
        <EmptyState
          icon={Trash}
          title={t('backup.deleted.none')}
          text={t('backup.deleted.intro')}
        />
      )}
      {rows.length > 0 && <Text tone="muted">{t('backup.deleted.intro')}</Text>}
      {[...days].map(([day, records]) => (
        <Card key={day} rows title={format.relativeDay(day, today)}>
          {records.map((record) => (
            <DeletedRow
              key={keyOf(record)}
              record={record}
              onRestore={hasLeft(record) ? undefined : () => restore(record)}
            />
          ))}
        </Card>
      ))}
      {deleted?.length === limit && (
        <Button small variant="ghost" label={t('backup.deleted.more')} onPress={() => showMore()} />
      )}
    </Screen>
  );
}
