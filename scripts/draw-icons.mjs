// Draws every icon of the app: a tick that rises out of a ring made of the four areas' colours.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { ROOT } from './lib/project.mjs';

const BACKGROUND = '#0B0D12';
const TICK = '#F3F5F9';
const AREAS = ['#FF7C9C', '#FFA45C', '#6CB2FF', '#4ADE9B'];
const RADIUS = 34;
const FIRST_DEGREE = -6;
const ARC_DEGREES = 54;
const GAP_DEGREES = 24;

/**
 * @param {number} degrees
 * @returns {string}
 */
function pointAt(degrees) {
  const angle = (degrees * Math.PI) / 180;
  return [Math.cos(angle), Math.sin(angle)].map((part) => (RADIUS * part).toFixed(2)).join(' ');
}

/**
 * @param {{ scale: number, corner?: number, colour?: string }} look No `corner` means no background.
 * @returns {string}
 */
function draw({ scale, corner, colour }) {
  const arcs = AREAS.map((area, index) => {
    const start = FIRST_DEGREE + index * (ARC_DEGREES + GAP_DEGREES);
    const path = `M${pointAt(start)}A${RADIUS} ${RADIUS} 0 0 1 ${pointAt(start + ARC_DEGREES)}`;
    return `<path d="${path}" stroke="${colour ?? area}"/>`;
  });
  const ground = `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${BACKGROUND}"/>`;
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">',
    corner === undefined ? '' : ground,
    `<g transform="scale(${scale})" fill="none" stroke-width="10.5" stroke-linecap="round" stroke-linejoin="round">`,
    ...arcs,
    `<path d="M-14 0L-3 12L27 -25" stroke="${colour ?? TICK}"/>`,
    '</g></svg>\n',
  ].join('');
}

const square = draw({ scale: 0.86, corner: 0 });
const rounded = draw({ scale: 0.95, corner: 22 });

/** @type {[file: string, svg: string, width?: number][]} */
const FILES = [
  ['assets/icon.png', square, 1024],
  // Android shows the middle two thirds of these, cut to the launcher's shape.
  ['assets/adaptive-icon.png', draw({ scale: 0.58 }), 1024],
  ['assets/monochrome-icon.png', draw({ scale: 0.58, colour: 'white' }), 1024],
  ['assets/notification-icon.png', draw({ scale: 1.15, colour: 'white' }), 96],
  ['assets/splash.png', draw({ scale: 0.75 }), 1024],
  ['public/icons/192.png', rounded, 192],
  ['public/icons/512.png', rounded, 512],
  ['public/icons/maskable.png', draw({ scale: 0.75, corner: 0 }), 512],
  ['public/icons/apple-touch.png', square, 180],
  ['public/icons/favicon.svg', rounded],
];

for (const [file, svg, width] of FILES) {
  const content = width
    ? new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render().asPng()
    : svg;
  mkdirSync(dirname(join(ROOT, file)), { recursive: true });
  writeFileSync(join(ROOT, file), content);
}
