import { router } from 'expo-router';
import { useEffect } from 'react';

import { onFileDropped } from '@/platform/files/incoming';

export function useDroppedFiles(): void {
  useEffect(() => onFileDropped(() => router.push('/shared')), []);
}
