import { Redirect } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { useIsSample } from '../shared/session';

/** Sample data offers none of these screens, but a link could still open one. */
export function ownDataOnly(Content: ComponentType): () => ReactNode {
  return function OwnDataOnly() {
    return useIsSample() ? <Redirect href="/" /> : <Content />;
  };
}
