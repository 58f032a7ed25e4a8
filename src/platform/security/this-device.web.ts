import type * as native from './this-device';

// In the order that tells them apart: each browser also names those that it descends from.
const BROWSERS = {
  Edg: 'Edge',
  OPR: 'Opera',
  Firefox: 'Firefox',
  Chrome: 'Chrome',
  Safari: 'Safari',
};
const SYSTEMS = {
  iPhone: 'iPhone',
  iPad: 'iPad',
  Android: 'Android',
  Windows: 'Windows',
  Macintosh: 'Mac',
  CrOS: 'ChromeOS',
  Linux: 'Linux',
};

function nameAmong(names: Record<string, string>): string | undefined {
  return Object.entries(names).find(([mark]) => navigator.userAgent.includes(mark))?.[1];
}

export const thisDevice: typeof native.thisDevice = () => ({
  name: [BROWSERS, SYSTEMS].flatMap((names) => nameAmong(names) ?? []).join(' · ') || null,
  isBrowser: true,
});
