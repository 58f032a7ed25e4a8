import { fireEvent, screen } from '@testing-library/react-native';

import { ACCOUNT } from '@/data/online/api/owner';
import { keptStanding, STANDING } from '@/data/online/leagues/kept';
import { secrets } from '@/platform/security/secrets';
import { renderApp } from '@/testing/render-app';

const ana = { userId: 'a', handle: 'ana' };
const standing = {
  enabled: true,
  tier: 4,
  weekStart: '2027-01-04',
  endsAt: '2027-01-11T00:00:00Z',
  serverTime: '2027-01-06T12:00:00Z',
  members: [{ ...ana, rank: 1, weeklyXp: 25, totalXp: 225, zone: 'up' }],
  result: {
    weekStart: '2026-12-28',
    rank: 2,
    groupSize: 30,
    weeklyXp: 310,
    toTier: 4,
    outcome: 'up',
  },
};

test('without a connection, the league shows its last standing and the result once', async () => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'http://server.invalid';
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await secrets.write('tokens', JSON.stringify({ userId: 'a', accessToken: 'token' }));
  const app = await renderApp('/league', {
    fill: ({ act }) =>
      act(async (change) => {
        await change.setLocal(ACCOUNT, {
          ...ana,
          email: 'ana@example.com',
          status: 'signedIn',
          since: 0,
        });
        await change.setLocal(STANDING, { ...standing, receivedAt: change.now });
      }),
  });
  expect(await screen.findByText('You moved up to Gold!')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Continue'));

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(await screen.findByText('25 XP')).toBeOnTheScreen();
  expect((await app.read(keptStanding)).result).toBeNull();
});
