import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import * as Sharing from 'expo-sharing';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { redirectSystemPath } from '@/app/+native-intent';
import { createHabit } from '@/data/areas/habits/actions';
import { createAccount } from '@/data/areas/money/ledger/accounts';
import { createTask } from '@/data/areas/tasks/actions';
import { MemoryVault } from '@/data/testing/memory-vault';
import { openTestApp } from '@/data/testing/test-app';
import { exportZip } from '@/data/transfer/export/write';
import { writeLockSetting } from '@/platform/security/lock-setting';
import { signInToStandIn } from '@/testing/fake-server';
import { launcher } from '@/testing/fake-widgets';
import { leaveApp, remindersOf, resumeAt } from '@/testing/phone-events';
import { fillPhone, renderApp } from '@/testing/render-app';

import { serveInBackground } from './background-work';

serveInBackground();
const [[, runBackgroundTask]] = jest.mocked(defineTask).mock.calls;

const pause = () => act(() => jest.advanceTimersByTimeAsync(700));

/** Runs the compiled layout as the widget's process does: with those globals, and nothing else. */
function iosWidget(widgetFamily = 'systemLarge') {
  const element = (type, props) => ({ type, ...props });
  const names = Object.fromEntries(Object.keys(views).map((name) => [name, name]));
  const globals = {
    ...names,
    ...modifiers,
    globalThis: {},
    _jsx: element,
    _jsxs: element,
    _jsxDEV: element,
    _jsxFileName: '',
  };
  const layout = new Function(...Object.keys(globals), `return ${launcher.ios.layout}`);
  // The system draws every entry ahead of its time.
  const draw = layout(...Object.values(globals));
  return launcher.ios.timeline
    .map((entry) => ({ entry, tree: draw(entry.props, { widgetFamily }) }))
    .findLast(({ entry }) => entry.date <= new Date());
}

const androidEvent = (event) =>
  launcher.android.handler({
    widgetInfo: launcher.android.info,
    renderWidget: ({ dark }) => (launcher.android.drawn = dark),
    ...event,
  });

const nodesOf = (node) => [node, ...[node.children].flat(9).filter(Boolean).flatMap(nodesOf)];

async function widgetText() {
  if (Platform.OS === 'ios') {
    return nodesOf(iosWidget().tree).filter((node) => typeof node === 'string');
  }
  await androidEvent({ widgetAction: 'WIDGET_UPDATE' });
  return nodesOf(buildWidgetTree(launcher.android.drawn)).flatMap(({ props }) => props.text ?? []);
}

async function pressOnWidget(subjectId) {
  if (Platform.OS === 'android') {
    return androidEvent({ clickAction: 'TICK', clickActionData: { subjectId } });
  }
  const { entry, tree } = iosWidget();
  Object.assign(
    entry.props,
    nodesOf(tree)
      .find(({ target }) => target === subjectId)
      ?.onPress(),
  );
}

let habitId;

async function withDay({ act: run }) {
  habitId = (await run(createHabit, { name: 'Read', reminderTime: '21:00' })).id;
  await run(createTask, { title: 'Call Sam', dueDay: '2027-01-07' });
  await run(createAccount, { name: 'Bank', kind: 'bank', currency: 'USD', openingBalance: 90_000 });
}

test('with no screen, the task fills the widget and the reminders, and takes a tick’s XP to the server', async () => {
  let calls;
  const app = await fillPhone({
    fill: async (seed) => ((calls = await signInToStandIn(seed)), withDay(seed)),
  });
  await runBackgroundTask();
  expect(remindersOf(habitId).at(-1).content.data.day).toBe('2027-02-05');
  expect(await widgetText()).toEqual(expect.arrayContaining(['$900.00', 'Read']));
  expect(await widgetText()).not.toContain('Call Sam');
  expect(calls).not.toContain('POST /xp');

  jest.setSystemTime(new Date('2027-01-07T00:10'));
  expect(await widgetText()).toContain('Call Sam');
  await pressOnWidget(habitId);
  await pressOnWidget(habitId);
  jest.setSystemTime(new Date('2027-01-09T03:00'));
  await runBackgroundTask();
  await runBackgroundTask();
  expect(await app.read((db) => db.rows('habit_ticks'))).toMatchObject([{ day: '2027-01-07' }]);
  expect(calls.filter((route) => route === 'POST /xp')).toHaveLength(1);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('the task syncs both ways, and another device’s task reaches the widget and the reminders', async () => {
  const vault = new MemoryVault();
  await fillPhone({
    plan: 'pro',
    fill: async (seed) => (await signInToStandIn(seed, vault), withDay(seed)),
  });
  await runBackgroundTask();
  const tablet = await openTestApp({ plan: 'pro', onboarded: false, today: '2027-01-06' });
  await vault.sync(tablet);
  expect(await tablet.read((db) => db.rows('habits'))).toMatchObject([{ name: 'Read' }]);

  const post = await tablet.act(createTask, {
    title: 'Post',
    dueDay: '2027-01-06',
    dueTime: '18:00',
  });
  await vault.sync(tablet);
  await runBackgroundTask();
  expect(await widgetText()).toContain('Post');
  expect(remindersOf(post.id)).toHaveLength(1);
});

test('with the app closed, a ticked task stays off the widget until it is due again', async () => {
  const ids = [];
  await fillPhone({
    async fill({ act: run }) {
      const dueDay = '2027-01-06';
      const repeat = { unit: 'day', interval: 3 };
      ids.push((await run(createTask, { title: 'Call', dueDay })).id);
      ids.push((await run(createTask, { title: 'Water', dueDay, repeat })).id);
      await run(createTask, { title: 'Left', dueDay });
    },
  });
  await runBackgroundTask();
  for (const id of ids) {
    await pressOnWidget(id);
  }
  async function tasksOn(day) {
    jest.setSystemTime(new Date(`${day}T00:10`));
    return (await widgetText()).filter((text) => /^(Call|Water|Left)$/.test(text)).sort();
  }
  expect(await tasksOn('2027-01-07')).toEqual(['Left']);
  expect(await tasksOn('2027-01-09')).toEqual(['Left', 'Water']);
});

test('an open screen shows a widget’s tick, and the lock takes names and amounts off both', async () => {
  await renderApp('/', { fill: withDay });
  fireEvent.press(await screen.findByText('Read'));
  await screen.findByLabelText(/^Current streak: 0/);
  await leaveApp();
  await waitFor(async () => expect(await widgetText()).toContain('Read'));
  await pause();
  await act(() => pressOnWidget(habitId));
  await resumeAt('2027-01-06T13:00');
  await screen.findByLabelText(/^Current streak: 1/);

  await writeLockSetting(true);
  await resumeAt('2027-01-07T08:00');
  await leaveApp();
  await waitFor(async () => expect(await widgetText()).toContain('1 habit · 1 task'));
  await waitFor(() => expect(remindersOf(habitId).at(-1).content.title).toBe('Habit reminder'));
  const held =
    Platform.OS === 'ios' ? launcher.ios : new File(Paths.document, 'widget.json').textSync();
  expect(JSON.stringify(held)).not.toMatch(/Read|Call Sam|900/);
  await writeLockSetting(false);
});

async function share(payload, bytes?) {
  const copy = new File(Paths.cache, 'copy');
  copy.write(bytes ?? '');
  jest.mocked(Sharing.getSharedPayloads).mockReturnValueOnce([payload]);
  jest
    .mocked(Sharing.getResolvedSharedPayloadsAsync)
    .mockResolvedValueOnce([{ ...payload, contentUri: bytes ? copy.uri : null }]);
  await act(async () => router.dismissTo('/'));
  await act(async () => router.push(redirectSystemPath({ path: 'moneyhabits://expo-sharing' })));
}

test('a link and each kind of share open their preview, and only Confirm saves', async () => {
  const app = await renderApp('/capture?text=taxi%2012');
  const saved = () => app.read((db) => db.rows('transactions'));
  await screen.findByText('Confirm');
  await act(async () => router.navigate('/capture?text=coffee%203'));
  await screen.findByText('−$3.00');
  expect(await saved()).toEqual([]);
  fireEvent.press(screen.getByText('Confirm'));
  await screen.findByText('Undo');
  await pause();
  expect(await saved()).toMatchObject([{ amount: 1200 }, { amount: 300 }]);

  // Android calls a CSV file text, and this one is in a Windows code page.
  const statement = 'Fecha;Concepto;Importe\n14/12/2026;Nómina del señor;-12,50';
  const bytes = Uint8Array.from(statement, (letter) => letter.charCodeAt(0));
  await share({ shareType: 'text', value: 'content://1', originalName: 'Banco.csv' }, bytes);
  fireEvent.press(await screen.findByText('Import 1 transaction'));
  await screen.findByText('Past imports');
  expect(await saved()).toContainEqual(
    expect.objectContaining({ amount: 1250, note: 'Nómina del señor' }),
  );
  const zip = await app.read(exportZip, { decimal: '.', group: ',' });
  await share({ shareType: 'file', value: 'content://2', originalName: 'life.zip' }, zip);
  await screen.findByText('life.zip');
  await share({ shareType: 'text', value: 'lunch 20' });
  await screen.findByText('−$20.00');
  expect(Sharing.clearSharedPayloads).toHaveBeenCalledTimes(3);
  expect(await saved()).toHaveLength(3);
});
