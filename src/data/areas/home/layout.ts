import { followAreas } from '@/data/areas/missions/missions';
import { updateSettings } from '@/data/areas/settings/actions';
import type { Change } from '@/data/engine/store/change';
import { type HomeCard, LIFE_AREAS, type LifeArea, withShownOrder } from '@/domain/home-layout';
import { refuseField } from '@/domain/refusal';

export async function showArea(change: Change, area: LifeArea, isShown: boolean): Promise<void> {
  const hiddenAreas = LIFE_AREAS.filter((one) =>
    one === area ? !isShown : change.settings.hiddenAreas.includes(one),
  );
  if (hiddenAreas.length === LIFE_AREAS.length) {
    refuseField('form', { code: 'lastArea' });
  }
  await updateSettings(change, { hiddenAreas });
  await followAreas(change, hiddenAreas);
}

export function orderCards(change: Change, shown: HomeCard[]): Promise<void> {
  return updateSettings(change, { homeCards: withShownOrder(change.settings.homeCards, shown) });
}
