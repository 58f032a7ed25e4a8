export const DEFAULT_REST_SECONDS = 90;
export const MAX_REST_SECONDS = 3600;
export const REST_CHOICES = [0, 30, 60, 90, 120, 150, 180, 300] as const;
export const REST_STEP_SECONDS = 15;

/** The end is stored and not counted down, so a locked screen or a restart loses no time. */
export interface Rest {
  endsAt: number;
  seconds: number;
}

export function restFrom(now: number, seconds: number): Rest {
  return { endsAt: now + seconds * 1000, seconds };
}

export function extendRest(rest: Rest, seconds: number): Rest {
  return { endsAt: rest.endsAt + seconds * 1000, seconds: rest.seconds + seconds };
}

export function secondsLeft(rest: Rest, now: number): number {
  return Math.min(rest.seconds, Math.max(0, Math.ceil((rest.endsAt - now) / 1000)));
}
