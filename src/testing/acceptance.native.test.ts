// The spec's twelve acceptance checks, as far as they can be driven with no phone.
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';
import { unzipSync } from 'fflate';
import { Linking, Platform, ScrollView, Share, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createHabit } from '@/data/areas/habits/actions';
import { tickHabit } from '@/data/areas/habits/ticks';
import { createAccount } from '@/data/areas/money/ledger/accounts';
import { setManualRate } from '@/data/areas/rates/manual';
import { createTask } from '@/data/areas/tasks/actions';
import { deviceXp } from '@/data/areas/xp/totals';
import { settledSession } from '@/features/shared/session';
import { secrets } from '@/platform/security/secrets';

import { signInToStandIn } from './fake-server';
import { plugMicrophone } from './fake-speech';
import { resumeAt } from './phone-events';
import { renderApp } from './render-app';

const pause = (milliseconds = 700) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const rowsOf = (app, table) => app.read((db) => db.rows(table));

async function press(...labels) {
  for (const label of labels) {
    const found = () => [...screen.queryAllByLabelText(label), ...screen.queryAllByText(label)];
    await waitFor(() => expect([label, found().length > 0]).toEqual([label, true]));
    fireEvent.press(found()[0]);
  }
}

test('1: a fresh install takes a 12.50 EUR expense, and Home shows it', async () => {
  await renderApp('/', { onboarded: false });
  await press('Get started');
  expect(await screen.findByTestId('spent-card')).toHaveTextContent(/\$0\.00/);
  await pause();
  await press('Add transaction', 'Currency: USD', /^Euro/, '1', '2', 'Decimal mark', '5', 'Save');
  await waitFor(() =>
    expect(screen.getByTestId('spent-card')).toHaveTextContent(/\$1\d\.\d\d−€12\.50/),
  );
});

test('2: at 0.9 euros to the dollar, a 90 EUR account counts as 100 USD', async () => {
  const euros = { name: 'Euros', kind: 'bank', currency: 'EUR', openingBalance: 9000 };
  await renderApp('/money?tab=worth', {
    async fill(app) {
      await app.act(setManualRate, { currency: 'EUR', rate: 0.9, day: '2027-01-06' });
      await app.act(createAccount, euros);
    },
  });
  expect(await screen.findByTestId('net-worth')).toHaveTextContent('$100.00');
});

test('3: a streak of 3 shows as 0 once a day is missed', async () => {
  await renderApp('/', {
    today: '2027-01-05',
    async fill(app) {
      const { id } = await app.act(createHabit, { name: 'Read' });
      for (const day of ['2027-01-02', '2027-01-03', '2027-01-04']) {
        await app.act(tickHabit, id, day);
      }
    },
  });
  fireEvent.press(await screen.findByText('Read'));
  await screen.findByLabelText(/^Current streak: 3/);
  await resumeAt('2027-01-06T08:00');
  expect(await screen.findByLabelText(/^Current streak: 0/)).toBeOnTheScreen();
});

test('4: a sixth habit opens the paywall and is not created', async () => {
  const app = await renderApp('/habit-form', {
    async fill(seed) {
      for (const name of ['One', 'Two', 'Three', 'Four', 'Five']) {
        await seed.act(createHabit, { name });
      }
    },
  });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Six');
  await press('Save');
  expect(await screen.findByText('The free plan includes 5 habits.')).toBeOnTheScreen();
  expect(await rowsOf(app, 'habits')).toHaveLength(5);
});

test('5, 6 and 7: a denied microphone leads to the settings; granted, speech is saved with no network', async () => {
  const network = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Offline'));
  const microphone = plugMicrophone();
  microphone.permission.mockResolvedValueOnce({ granted: false });
  const app = await renderApp('/capture?listen=1');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(speech.start).not.toHaveBeenCalled();

  fireEvent.press(screen.getAllByLabelText('Speak an entry').at(-1));
  await microphone.say('spent 20 on lunch');
  await screen.findByText(/Food/);
  await press('Confirm');
  await screen.findByText('Undo');
  expect(await rowsOf(app, 'transactions')).toMatchObject([
    { amount: 2000, currency: 'USD', categoryId: 'category.food', source: 'voice' },
  ]);
  expect(speech.start.mock.calls).toMatchObject([[{ requiresOnDeviceRecognition: true }]]);
  expect(network).not.toHaveBeenCalled();
});

test('8 and 11: five tasks raise XP by 25 and the league follows; Delete all ends the account and the lists', async () => {
  const titles = ['One', 'Two', 'Three', 'Four', 'Five'];
  let calls;
  const app = await renderApp('/tasks', {
    async fill(seed) {
      calls = await signInToStandIn(seed);
      for (const title of titles) {
        await seed.act(createTask, { title, dueDay: '2027-01-06' });
      }
    },
  });
  for (const name of titles) {
    fireEvent.press(await screen.findByRole('checkbox', { name }));
  }
  await waitFor(async () => expect(await app.read(deviceXp)).toBe(25));
  await pause(2000);
  await act(async () => router.push('/league'));
  expect(await screen.findByText('25 XP')).toBeOnTheScreen();

  await act(async () => router.push('/delete-all'));
  fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELETE');
  await press('Delete everything');
  await screen.findByText('Get started');
  expect(calls).toContain('DELETE /me');
  expect(await secrets.read('tokens')).toBeNull();
  expect(await rowsOf((await settledSession()).store, 'tasks')).toEqual([]);
});

test('9: a task is dragged from Monday to Thursday', async () => {
  const app = await renderApp('/planner', {
    fill: (seed) => seed.act(createTask, { title: 'Report', plannedDay: '2027-01-04' }),
  });
  const grip = await screen.findByTestId('grip');
  // Jest lays nothing out, so only the board and Thursday are put under the finger.
  jest.mocked(View.prototype.measureInWindow).mockImplementation(function (report) {
    const name = this.props['aria-label'] ?? this.props.children?.props?.label ?? '';
    const isBoard = this.props.children?.type === ScrollView;
    report(0, 0, 390, isBoard || name.startsWith('Thursday') ? 100 : 0);
  });
  const { handlers } = screen
    .UNSAFE_getAllByType(GestureDetector)
    .findLast((detector) => within(detector).queryByTestId('grip') === grip).props.gesture;
  await act(async () => handlers.onStart({ absoluteX: 50, absoluteY: 500 }));
  await act(async () => handlers.onEnd({ absoluteX: 50, absoluteY: 50 }, true));
  await waitFor(async () =>
    expect(await rowsOf(app, 'tasks')).toMatchObject([{ plannedDay: '2027-01-07' }]),
  );
});

test('10: Export offers a zip with JSON and CSV for each kind of record', async () => {
  const sheet =
    Platform.OS === 'ios'
      ? jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction })
      : shareAsync;
  await renderApp('/settings', { fill: (seed) => seed.act(createTask, { title: 'Call' }) });
  await press('Export');
  await waitFor(() => expect(sheet).toHaveBeenCalled());
  const [file] = new Directory(Paths.cache, 'shared').list();
  expect(JSON.stringify(sheet.mock.lastCall)).toContain(file.uri);
  const names = Object.keys(unzipSync(await file.bytes())).map((name) => name.split('/').at(-1));
  expect(names).toEqual(expect.arrayContaining(['tasks.json', 'tasks.csv', 'transactions.csv']));
  if (Platform.OS === 'android') {
    await press('I saved it');
  }
});

test('12: choosing Spanish translates the screens', async () => {
  await renderApp('/settings');
  await press('Language', 'Español');
  await screen.findByText('Ajustes');
  await act(async () => router.dismissTo('/'));
  for (const name of ['Inicio', 'Dinero', 'Tareas', 'Hábitos']) {
    expect(await screen.findAllByText(name)).not.toHaveLength(0);
  }
  const english = screen.queryAllByText(/\b(the|and|your|today|add)\b/i);
  expect(english.map(({ props }) => props.children)).toEqual([]);
});
