import { AREAS, SCHEMA } from './area-list';
import { blankContext, readContext } from './areas/plans/context';
import { xpGained } from './areas/xp/events';
import { type Device, Store } from './engine/store/store';

export function openStore(device: Device, region: string | null = null): Promise<Store> {
  return Store.open({
    ...device,
    schema: SCHEMA,
    areas: AREAS,
    blankContext: blankContext(region),
    readContext,
    xpGained,
  });
}
