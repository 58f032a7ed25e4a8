import type { ReactNode } from 'react';

import { Screen } from '@/ui/screen';

export function EmptyTab(): ReactNode {
  return <Screen />;
}
