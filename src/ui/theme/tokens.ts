import type { ColorName } from '@/domain/appearance';

const NAMED_COLORS: Record<ColorName, string> = {
  green: '#4ADE9B',
  teal: '#4FD6D2',
  blue: '#6CB2FF',
  purple: '#A996FF',
  pink: '#FF7C9C',
  red: '#FF6B6B',
  orange: '#FFA45C',
  yellow: '#FBC94A',
  gray: '#A9B2C3',
};

export const colors = {
  ...NAMED_COLORS,
  background: '#0B0D12',
  bar: '#10131A',
  card: '#161A23',
  raised: '#1F2430',
  line: '#262C3A',
  selected: '#2D3445',
  /** The edge of a control that has no fill. */
  outline: '#6B7489',
  scrim: '#000000A6',
  text: '#F3F5F9',
  muted: '#98A1B3',
  money: NAMED_COLORS.green,
  tasks: NAMED_COLORS.blue,
  habits: NAMED_COLORS.orange,
  workouts: NAMED_COLORS.pink,
  xp: NAMED_COLORS.purple,
  warning: NAMED_COLORS.yellow,
  danger: NAMED_COLORS.red,
};

/** A colour by name. `accent` is the colour of the area that the screen belongs to. */
export type Tone = keyof typeof colors | 'accent';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { small: 10, control: 14, card: 18, sheet: 26, round: 999 } as const;

export const TARGET = 44;
export const GUTTER = space.lg;
export const CARD_PADDING = 14;
export const WIDE_FROM = 900;
export const COLUMN_WIDTH = 680;

/** A faint wash of a `#RRGGBB` colour, to go behind that colour. */
export function tint(color: string): string {
  return `${color}24`;
}
