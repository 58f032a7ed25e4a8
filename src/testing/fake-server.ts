import type { Wire } from '@/data/online/api/contract';
import { ACCOUNT } from '@/data/online/api/owner';
import type { TestApp } from '@/data/testing/test-app';
import { secrets } from '@/platform/security/secrets';

const ANA = { userId: 'a', handle: 'ana' };

/**
 * Signs Ana in to a stand-in that adds up XP and lists the calls. It shows what a phone's screens
 * do with a reply; the calls themselves are tested against the real server elsewhere.
 */
export async function signInToStandIn({ act }: TestApp): Promise<string[]> {
  const calls: string[] = [];
  const events = new Map<string, number>();
  const totalXp = (): number => [...events.values()].reduce((sum, amount) => sum + amount, 0);
  const replies: Record<string, () => object> = {
    'POST /xp': () => ({ rejected: [] }),
    'PUT /me/streak': () => ({}),
    'DELETE /me': () => ({}),
    'GET /league': () => ({
      enabled: true,
      tier: 1,
      weekStart: '2027-01-04',
      endsAt: '2027-01-11T00:00:00Z',
      serverTime: new Date().toISOString(),
      members: [{ ...ANA, rank: 1, weeklyXp: totalXp(), totalXp: totalXp(), zone: 'up' }],
      result: null,
    }),
  };
  process.env.EXPO_PUBLIC_SERVER_URL = 'http://server.invalid';
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (input) => {
    const request = input as Request;
    const route = `${request.method} ${new URL(request.url).pathname}`;
    calls.push(route);
    if (route === 'POST /xp') {
      for (const event of ((await request.json()) as { events: Wire<'XpEvent'>[] }).events) {
        events.set(event.id, event.voided ? 0 : event.amount);
      }
    }
    const reply = replies[route]?.();
    return new Response(JSON.stringify(reply), { status: reply ? 200 : 503 });
  });
  await secrets.write('tokens', JSON.stringify({ ...ANA, accessToken: 'token' }));
  const account = { ...ANA, email: 'ana@example.com', status: 'signedIn', since: 0 } as const;
  await act((change) => change.setLocal(ACCOUNT, account));
  return calls;
}
