import type { Wire } from '../api/contract';
import type { Server } from '../api/server';
import { CIRCLE, SEEN_NUDGES } from './kept';

const ROUTES = {
  request: 'post /friends/{userId}/request',
  accept: 'post /friends/{userId}/accept',
  remove: 'delete /friends/{userId}',
  nudge: 'post /friends/{userId}/nudge',
  block: 'put /blocks/{userId}',
  unblock: 'delete /blocks/{userId}',
} as const;
export type FriendStep = keyof typeof ROUTES;

/** The reply to each server's latest step, which a read that began before it must not replace. */
const latestStep = new WeakMap<Server, Wire<'Circle'>>();

function keep(server: Server, circle: Wire<'Circle'>): Promise<void> {
  return server.save((change) => change.setLocal(CIRCLE, circle));
}

export async function refreshCircle(server: Server): Promise<void> {
  const stepBefore = latestStep.get(server);
  const circle = await server.call('get /friends');
  if (latestStep.get(server) === stepBefore) {
    await keep(server, circle);
  }
  const seen = await server.store.read((db) => db.getLocal(SEEN_NUDGES));
  if (seen && circle.nudges.some(({ sentAt }) => Date.parse(sentAt) <= Date.parse(seen.upTo))) {
    await server.call('post /nudges/seen', { json: seen });
  }
}

/** `remove` also declines a request, or withdraws one's own. */
export async function takeStep(server: Server, step: FriendStep, userId: string): Promise<void> {
  const circle = await server.call(ROUTES[step], { path: { userId } });
  latestStep.set(server, circle);
  await keep(server, circle);
}

export function relationTo(
  circle: Wire<'Circle'>,
  userId: string,
): Wire<'FoundPerson'>['relation'] {
  const lists = ['friends', 'incoming', 'outgoing'] as const;
  return lists.find((list) => circle[list].some((person) => person.userId === userId)) ?? 'none';
}
