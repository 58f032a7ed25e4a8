import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { EmptyState } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { goBack } from '../shared/navigation';

/** For a record that is still loading (undefined) or is gone (null). */
export function MissingScreen({ record }: { record: null | undefined }): ReactNode {
  const { t } = useText();
  return (
    <Screen accent="workouts" onBack={() => goBack('/workouts')}>
      {record === null && <EmptyState icon="dumbbell" title={t('problems.missingRecord')} />}
    </Screen>
  );
}
