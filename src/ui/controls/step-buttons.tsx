import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { IconButton } from './button';

interface Step {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface StepButtonsProps {
  previous: Step;
  next: Step;
  variant?: 'filled' | 'ghost';
  /** Stands between the two. */
  children?: ReactNode;
}

/** Back and forward through weeks or months. It goes in a `Row`. */
export function StepButtons({ previous, next, variant, children }: StepButtonsProps): ReactNode {
  return (
    <>
      <IconButton {...previous} variant={variant} icon={ChevronLeft} />
      {children}
      <IconButton {...next} variant={variant} icon={ChevronRight} />
    </>
  );
}
