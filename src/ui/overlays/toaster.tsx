import type { ReactNode } from 'react';

/** Phones draw toasts themselves. */
export function Toaster(): ReactNode {
  return null;
}
