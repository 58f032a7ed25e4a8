/** From the first tier to the tenth. The server knows them only by number. */
export const TIERS = [
  'copper',
  'bronze',
  'silver',
  'gold',
  'jade',
  'sapphire',
  'amethyst',
  'ruby',
  'platinum',
  'diamond',
] as const;
export type Tier = (typeof TIERS)[number];

export function tierNumbered(number: number): Tier {
  return TIERS[number - 1] ?? TIERS[0];
}

/** Rounded up to the minute, so that it reads zero only once the week is over. */
export function timeLeft(milliseconds: number): { days: number; hours: number; minutes: number } {
  const minutes = Math.max(0, Math.ceil(milliseconds / 60_000));
  return {
    days: Math.floor(minutes / 1440),
    hours: Math.floor(minutes / 60) % 24,
    minutes: minutes % 60,
  };
}
