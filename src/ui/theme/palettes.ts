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

const DARK_COLORS = {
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

export type Colors = typeof DARK_COLORS;

export interface Theme {
  scheme: 'dark' | 'light';
  colors: Colors;
}

export const DARK: Theme = { scheme: 'dark', colors: DARK_COLORS };
