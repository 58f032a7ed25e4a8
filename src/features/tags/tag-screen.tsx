import type { ReactNode } from 'react';

import { LabelScreen } from '../money';
import { TaggedTasks } from '../tasks';

/** All that has a tag: its costs and its tasks. */
export function TagScreen(): ReactNode {
  return <LabelScreen kind="tag" extra={(id) => <TaggedTasks tagId={id} />} />;
}
