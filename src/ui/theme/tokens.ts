import { BRIGHTER, type Colors } from './palettes';

/** A colour by name. `accent` is the colour of the area that the screen belongs to. */
export type Tone = keyof Colors | 'accent';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { small: 10, control: 14, card: 18, sheet: 26, round: 999 } as const;

export const TARGET = 44;
export const GUTTER = space.lg;
export const CARD_PADDING = 14;
export const WIDE_FROM = 900;
export const COLUMN_WIDTH = 680;

/** A faint wash of a `#RRGGBB` colour, to go behind that colour. */
export function tint(color: string): string {
  const brighter = BRIGHTER.get(color);
  return brighter ? `${brighter}3D` : `${color}24`;
}
