import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cloud from 'lucide-react-native/icons/cloud';
import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactNode } from 'react';

import type { Manifest } from '@/data/transfer/export/manifest';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { EmptyState, Notice } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';

import { goBack } from '../shared/navigation';
import { WorkProgress } from '../shared/work-progress';
import { ownDataOnly } from './own-data-only';
import { useRestore } from './use-restore';
import { dayAndTime } from './when';

const COUNTED = [
  'transactions',
  'accounts',
  'budgets',
  'goals',
  'habits',
  'tasks',
  'workouts',
] as const;

function Contents({ fileName, manifest }: { fileName: string; manifest: Manifest }): ReactNode {
  const { t, format } = useText();
  const when = dayAndTime(format, Date.parse(manifest.exportedAt));
  const countOf = (name: string): number =>
    manifest.files.reduce((sum, { table, rows }) => sum + (table === name ? rows : 0), 0);
  return (
    <Card rows>
      <ListRow
        icon={FileArchive}
        tone="tasks"
        title={fileName}
        subtitle={t('backup.restore.exportedOn', { when })}
      />
      {COUNTED.map((table) => (
        <ListRow
          key={table}
          testID={`count-${table}`}
          title={t(`backup.restore.counts.${table}`)}
          value={format.number(countOf(table), 0)}
        />
      ))}
    </Card>
  );
}

function Restore(): ReactNode {
  const { t } = useText();
  const { step, choose, restore, cancel, undo } = useRestore();
  const screen = { title: t('backup.restore.title'), onBack: () => goBack() };

  if (step.name === 'done') {
    const footer = <Button label={t('common.done')} onPress={() => router.dismissTo('/')} />;
    return (
      <Screen {...screen} footer={footer}>
        <EmptyState icon={CircleCheck} tone="money" title={t('backup.restore.done')}>
          <Button
            small
            variant="secondary"
            label={t(step.undoing ? 'backup.restore.undoing' : 'common.undo')}
            busy={step.undoing}
            onPress={() => void undo()}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (step.name === 'preview') {
    const footer =
      step.progress === null ? (
        <>
          <Button label={t('backup.restore.title')} onPress={() => void restore()} />
          <Button
            small
            variant="ghost"
            label={t('backup.restore.another')}
            onPress={() => void choose()}
          />
        </>
      ) : (
        <WorkProgress label={t('backup.restore.working')} share={step.progress} onCancel={cancel} />
      );
    return (
      <Screen {...screen} footer={footer}>
        <Contents fileName={step.fileName} manifest={step.archive.manifest} />
        <Text tone="muted">{t('backup.restore.effect')}</Text>
      </Screen>
    );
  }
  return (
    <Screen {...screen}>
      {step.fault && (
        <Notice
          tone="danger"
          title={t('backup.restore.refused')}
          text={t(`backup.restore.faults.${step.fault}`)}
        />
      )}
      {step.undone && <Notice text={t('backup.restore.undone')} />}
      <Card rows>
        <ListRow
          icon={FileArchive}
          tone="tasks"
          title={t('backup.restore.fromFile')}
          subtitle={t('backup.restore.fromFileAbout')}
          chevron
          onPress={() => void choose()}
        />
        <ListRow
          icon={Cloud}
          tone="money"
          title={t('backup.restore.fromAccount')}
          subtitle={t('backup.restore.fromAccountAbout')}
          chevron
          onPress={() => router.push('/backup-restore')}
        />
      </Card>
    </Screen>
  );
}

export const RestoreScreen = ownDataOnly(Restore);
