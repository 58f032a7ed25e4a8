import { updateSettings } from '@/data/areas/settings/actions';
import type { Change } from '@/data/engine/store/change';
import type { Settings } from '@/domain/settings';
import { validate } from '@/domain/validation';
import { type Rack, rackRule, USUAL_RACKS } from '@/domain/workouts/plates';

const SETTING = { kg: 'rackKg', lb: 'rackLb' } as const;

/** The bar and plates for the user's unit: their own, or a usual gym's. */
export function rackOf(settings: Settings): Rack {
  return settings[SETTING[settings.weightUnit]] ?? USUAL_RACKS[settings.weightUnit];
}

function saveRack(change: Change, patch: Partial<Rack>): Promise<void> {
  const rack = validate(rackRule, { ...rackOf(change.settings), ...patch });
  return updateSettings(change, { [SETTING[change.settings.weightUnit]]: rack });
}

export function setBar(change: Change, bar: number): Promise<void> {
  return saveRack(change, { bar });
}

/** A usual size stays listed with no pairs, and one that the user added goes. */
export function setPlatePairs(change: Change, weight: number, pairs: number): Promise<void> {
  const isThis = (plate: { weight: number }): boolean => plate.weight === weight;
  const others = rackOf(change.settings).plates.filter((plate) => !isThis(plate));
  const stays = pairs > 0 || USUAL_RACKS[change.settings.weightUnit].plates.some(isThis);
  const plates = stays ? [...others, { weight, pairs }] : others;
  return saveRack(change, { plates: plates.sort((one, other) => other.weight - one.weight) });
}
