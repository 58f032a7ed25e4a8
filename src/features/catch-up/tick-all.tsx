import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import type { Tone } from '@/ui/theme/tokens';

const FEWEST_ITEMS = 3;

interface TickAllProps<Item> {
  /** What the items are, for screen readers. */
  of: string;
  items: Item[];
  /** May hold others, which stay. */
  ticked: Item[];
  tone: Tone;
  onChange: (ticked: Item[]) => void;
}

/** Ticks or clears a whole list, where that saves taps. */
export function TickAll<Item>({
  of,
  items,
  ticked,
  tone,
  onChange,
}: TickAllProps<Item>): ReactNode {
  const { t } = useText();
  const areAllTicked = items.every((item) => ticked.includes(item));
  const others = ticked.filter((item) => !items.includes(item));
  const label = t(areAllTicked ? 'common.clear' : 'common.all');
  return (
    items.length >= FEWEST_ITEMS && (
      <Button
        small
        variant="ghost"
        tone={tone}
        label={label}
        accessibilityLabel={`${label}: ${of}`}
        onPress={() => onChange(areAllTicked ? others : [...others, ...items])}
      />
    )
  );
}
