import { SECONDS_AN_HOUR } from './bests';
import { convertDistance, distanceUnitFor, roundTo, type WeightUnit } from './units';

/** How a sport tells its pace: as a speed, or as the time that a stretch takes. */
export interface PaceStyle {
  label: string;
  /** In the user's kilometres or miles. Null for a speed. */
  stretch: number | null;
}

const YARDS_A_MILE = 1760;

export function paceStyleOf(exerciseId: string, unit: WeightUnit): PaceStyle {
  const length = distanceUnitFor(unit);
  switch (exerciseId) {
    case 'cycling':
    case 'indoor-cycling':
      return { label: length === 'km' ? 'km/h' : 'mph', stretch: null };
    case 'swimming':
      return length === 'km'
        ? { label: '/100 m', stretch: 0.1 }
        : { label: '/100 yd', stretch: 100 / YARDS_A_MILE };
    case 'rowing-machine':
      return { label: '/500 m', stretch: convertDistance(500, 'km', length) / 1000 };
    default:
      return { label: `/${length}`, stretch: 1 };
  }
}

/** A speed above zero as it is shown: to a tenth, or as the whole seconds of a stretch. */
export function shownPace(speed: number, { stretch }: PaceStyle): number {
  return stretch === null ? roundTo(speed, 1) : Math.round((SECONDS_AN_HOUR * stretch) / speed);
}
