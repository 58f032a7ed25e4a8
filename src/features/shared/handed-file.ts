import { useEffect } from 'react';

import type { PickedFile } from '@/platform/files/pick-file-type';
import { useLatest } from '@/ui/use-latest';

let handed: PickedFile | null = null;

/** For the next screen that opens with `useHandedFile`. A file does not fit in a route's address. */
export function handFile(file: PickedFile): void {
  handed = file;
}

// Inside a hook, React Compiler would take `handed` for a constant and read it after it is emptied.
function takeHanded(): PickedFile | null {
  const file = handed;
  handed = null;
  return file;
}

export function useHandedFile(onFile: (file: PickedFile) => void): void {
  const take = useLatest(onFile);
  useEffect(() => {
    const file = takeHanded();
    if (file) {
      take(file);
    }
  }, [take]);
}
