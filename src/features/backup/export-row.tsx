import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { ProgressBar } from '@/ui/content/progress-bar';
import { ListRow } from '@/ui/layout/list-row';

import { useExport } from './use-export';

export function ExportRow(): ReactNode {
  const { t, format } = useText();
  const { start, progress } = useExport();
  return (
    <>
      <ListRow
        icon={Share}
        tone="tasks"
        title={t('backup.export.title')}
        subtitle={t(progress === null ? 'backup.export.about' : 'backup.export.working')}
        detail={progress === null ? undefined : format.percent(progress)}
        onPress={start}
      />
      {progress !== null && (
        <ProgressBar value={progress} tone="tasks" label={t('backup.export.working')} />
      )}
    </>
  );
}
