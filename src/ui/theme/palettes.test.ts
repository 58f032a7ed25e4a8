import { expect, test } from 'vitest';

import { COLOR_NAMES } from '@/domain/appearance';

import { DARK, LIGHT } from './palettes';
import { tint } from './tokens';

const channels = (color) => color.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function over(wash, surface) {
  const [alpha, below] = [channels(wash)[3], channels(surface)];
  return below.map((value, at) => value * (1 - alpha) + channels(wash)[at] * alpha);
}

function contrast(...colors) {
  const [lighter, darker] = colors
    .map((rgb) =>
      rgb.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)),
    )
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue)
    .sort((one, other) => other - one);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each([DARK, LIGHT])(
  'in the $scheme theme, every colour of text has AA contrast',
  ({ colors }) => {
    const faint = [];
    for (const ink of [...COLOR_NAMES, 'text', 'muted']) {
      for (const surface of ['background', 'bar', 'card', 'raised', 'line']) {
        const behind = [channels(colors[surface])];
        if (surface !== 'line' && ink !== 'muted') {
          behind.push(over(tint(colors[ink]), colors[surface]));
        }
        if (behind.some((rgb) => contrast(channels(colors[ink]), rgb) < 4.5)) {
          faint.push(`${ink} on ${surface}`);
        }
      }
    }
    expect(faint).toEqual([]);
  },
);
