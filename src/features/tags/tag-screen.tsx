import { type ReactNode, Suspense } from 'react';

import { Screen } from '@/ui/layout/screen';

import { LabelScreen } from '../money';
import { TaggedTasks } from '../tasks';

/** All that has a tag: its costs and its tasks. */
export function TagScreen(): ReactNode {
  return (
    <Suspense fallback={<Screen />}>
      <LabelScreen kind="tag" extra={(id) => <TaggedTasks tagId={id} />} />
    </Suspense>
  );
}
