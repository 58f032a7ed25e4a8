import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { ListRow } from '@/ui/layout/list-row';

import { WorkProgress } from '../shared/work-progress';
import { useExport } from './use-export';

export function ExportRow(): ReactNode {
  const { t, format } = useText();
  const { start, cancel, progress } = useExport();
  return (
    <>
      <ListRow
        icon={Share}
        tone="tasks"
        title={t('backup.export.title')}
        subtitle={t('backup.export.about')}
        detail={progress === null ? undefined : format.percent(progress)}
        onPress={start}
      />
      {progress !== null && (
        <WorkProgress label={t('backup.export.working')} share={progress} onCancel={cancel} />
      )}
    </>
  );
}
