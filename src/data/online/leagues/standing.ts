import type { Change } from '@/data/engine/store/change';

import type { Wire } from '../api/contract';
import type { Server } from '../api/server';
import { SEEN_RESULT, STANDING } from './kept';

async function keepStanding(change: Change, standing: Wire<'Standing'>): Promise<void> {
  const held = await change.getLocal(STANDING);
  if (held && Date.parse(held.serverTime) > Date.parse(standing.serverTime)) {
    return;
  }
  await change.setLocal(STANDING, { ...standing, receivedAt: change.now });
  if (!standing.result) {
    await change.setLocal(SEEN_RESULT, null);
  }
}

export async function refreshStanding(server: Server): Promise<void> {
  const seen = await server.store.read((db) => db.getLocal(SEEN_RESULT));
  if (seen) {
    await server.call('post /league/result/seen', { json: seen });
  }
  await server.save(keepStanding, await server.call('get /league'));
}

export async function switchLeagues(server: Server, enabled: boolean): Promise<void> {
  await server.save(keepStanding, await server.call('put /league/enabled', { json: { enabled } }));
}
