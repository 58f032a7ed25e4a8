import { useEffect } from 'react';

import type { PickedFile } from '@/platform/files/pick-file-type';
import { useLatest } from '@/ui/use-latest';

/** Waits for the next screen that opens. An address has no room for a file, and a browser remembers it. */
class Handed<Value> {
  private value: Value | null = null;

  give(value: Value): void {
    this.value = value;
  }

  take(): Value | null {
    const { value } = this;
    this.value = null;
    return value;
  }
}

export const handedFile = new Handed<PickedFile>();
export const handedText = new Handed<string>();

export function useHanded<Value>(handed: Handed<Value>, onHanded: (value: Value) => void): void {
  const receive = useLatest(onHanded);
  useEffect(() => {
    const value = handed.take();
    if (value !== null) {
      receive(value);
    }
  }, [handed, receive]);
}
