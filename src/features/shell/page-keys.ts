import { router } from 'expo-router';

import { useKeys } from '@/ui/use-keys';

import { openCapture } from '../shared/bar-controls';

/** Search and Quick add open over any page, which loses nothing by it. A bar on it comes first. */
export function PageKeys(): null {
  useKeys(
    { '/': () => router.navigate('/search'), q: () => openCapture({}) },
    { isFallback: true },
  );
  return null;
}
