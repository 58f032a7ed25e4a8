import type { ReactNode } from 'react';

export interface TopWindowProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}
