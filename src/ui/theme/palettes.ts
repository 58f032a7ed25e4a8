import { COLOR_NAMES, type ColorName } from '@/domain/appearance';

interface Surfaces {
  background: string;
  bar: string;
  card: string;
  raised: string;
  line: string;
  selected: string;
  /** The edge of a control that has no fill. */
  outline: string;
  scrim: string;
  /** Laid over whatever the pointer is on. */
  hover: string;
  shadow: string;
  text: string;
  muted: string;
}

type Meaning = 'money' | 'tasks' | 'habits' | 'workouts' | 'xp' | 'warning' | 'danger';

export type Colors = Surfaces & Record<ColorName | Meaning, string>;

export interface Theme {
  scheme: 'dark' | 'light';
  colors: Colors;
}

function colorsOf(surfaces: Surfaces, named: Record<ColorName, string>): Colors {
  const { green, blue, orange, pink, purple, yellow, red } = named;
  const areas = { money: green, tasks: blue, habits: orange, workouts: pink, xp: purple };
  return { ...surfaces, ...named, ...areas, warning: yellow, danger: red };
}

export const DARK: Theme = {
  scheme: 'dark',
  colors: colorsOf(
    {
      background: '#0B0D12',
      bar: '#10131A',
      card: '#161A23',
      raised: '#1F2430',
      line: '#262C3A',
      selected: '#2D3445',
      outline: '#6B7489',
      scrim: '#000000A6',
      hover: '#FFFFFF0A',
      shadow: '#00000080',
      text: '#F3F5F9',
      muted: '#98A1B3',
    },
    {
      green: '#4ADE9B',
      teal: '#4FD6D2',
      blue: '#6CB2FF',
      purple: '#A996FF',
      pink: '#FF7C9C',
      red: '#FF6B6B',
      orange: '#FFA45C',
      yellow: '#FBC94A',
      gray: '#A9B2C3',
    },
  ),
};

export const LIGHT: Theme = {
  scheme: 'light',
  colors: colorsOf(
    {
      background: '#F3F4F8',
      bar: '#FFFFFF',
      card: '#FFFFFF',
      raised: '#EFF1F6',
      line: '#E3E6EE',
      selected: '#D9DDE8',
      outline: '#7B8497',
      scrim: '#10131A73',
      hover: '#10131A0A',
      shadow: '#10131A33',
      text: '#12151C',
      muted: '#505869',
    },
    {
      green: '#006B40',
      teal: '#00686B',
      blue: '#0B57BD',
      purple: '#5A3BC4',
      pink: '#B3144F',
      red: '#B51717',
      orange: '#A33D00',
      yellow: '#7A5600',
      gray: '#4C5465',
    },
  ),
};

/** The light theme's colours are dark enough to read, so their own washes would be muddy. */
export const BRIGHTER = new Map(COLOR_NAMES.map((name) => [LIGHT.colors[name], DARK.colors[name]]));
