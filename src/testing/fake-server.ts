import type { Wire } from '@/data/online/api/contract';
import { ACCOUNT } from '@/data/online/api/owner';
import { BACKUP_LINK } from '@/data/online/backup/link';
import type { MemoryVault } from '@/data/testing/memory-vault';
import type { TestApp } from '@/data/testing/test-app';
import { joinVault } from '@/data/transfer/sync/position';
import { writeRecoveryKey } from '@/domain/sync/recovery-key';
import { secrets } from '@/platform/security/secrets';

const ANA = { userId: 'a', handle: 'ana' };

/** The server's two routes for batches, in its framing: a batch's number and length, then its bytes. */
async function vaultReply(vault: MemoryVault, request: Request): Promise<Response> {
  const { pathname, searchParams } = new URL(request.url);
  if (request.method === 'PUT') {
    const sequence = Number(pathname.split('/').at(-1));
    await vault.append(sequence, new Uint8Array(await request.arrayBuffer()));
    return new Response('{}');
  }
  const { head, first, batches } = await vault.pull(Number(searchParams.get('since')));
  const frames = batches.flatMap((batch, at) => {
    const header = Buffer.alloc(8);
    header.writeUInt32BE(first + at);
    header.writeUInt32BE(batch.length, 4);
    return [header, batch];
  });
  return new Response(Buffer.concat(frames), { headers: { 'Vault-Head': String(head) } });
}

/**
 * Signs Ana in to a stand-in that adds up XP and lists the calls. It shows what a phone's screens
 * do with a reply; the calls themselves are tested against the real server elsewhere.
 */
export async function signInToStandIn({ act }: TestApp, vault?: MemoryVault): Promise<string[]> {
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
    if (vault && route.includes('/batches')) {
      return vaultReply(vault, request);
    }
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
  if (vault) {
    await secrets.write('recovery-key', writeRecoveryKey(vault.key));
    const link = { userId: ANA.userId, vaultId: vault.id, syncedAt: null, stopped: null };
    await act(joinVault, vault.id);
    await act((change) => change.setLocal(BACKUP_LINK, link));
  }
  return calls;
}
