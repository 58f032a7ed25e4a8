import { afterEach, expect, test, vi } from 'vitest';

import { createHabit, type HabitInput, NEW_HABIT } from '@/data/areas/habits/actions';
import { habitOn } from '@/data/areas/habits/details';
import { tickHabit } from '@/data/areas/habits/ticks';
import { confirmOccurrence } from '@/data/areas/money/repeats/occurrence-actions';
import { createRepeat } from '@/data/areas/money/repeats/rules';
import { createRoutine } from '@/data/areas/routines/actions';
import { seedAccountId, updateSettings } from '@/data/areas/settings/actions';
import { createTask } from '@/data/areas/tasks/actions';
import { completeTask } from '@/data/areas/tasks/completion';
import { setRest } from '@/data/areas/workouts/rest';
import { openTestApp } from '@/data/testing/test-app';
import { seedCategoryId } from '@/domain/money/categories';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationQueue,
} from '@/platform/notifications/notification-queue';

import { switchReminders } from './preferences';
import { markReminderDone } from './respond';
import { ReminderService } from './service';
import { snoozeReminder } from './snooze';
import { subjectOf } from './subject';

afterEach(() => {
  vi.unstubAllEnvs();
});

/** The app's clock stands at noon UTC on `today`. */
async function openPhone(
  today: string,
  zone: string,
  permission: NotificationPermission = 'granted',
) {
  vi.stubEnv('TZ', zone);
  const app = await openTestApp({ today, plan: 'pro' });
  const scheduled = new Map<string, LocalNotification>();
  const shown = new Set<string>();
  const queue = {
    delivery: 'exact',
    capacity: 64,
    prepare: async () => undefined,
    permission: async () => permission,
    askPermission: vi.fn(async () => permission),
    scheduledIds: async () => [...scheduled.keys()],
    shownIds: async () => [...shown],
    schedule: vi.fn(
      async (notification: LocalNotification) => void scheduled.set(notification.id, notification),
    ),
    cancel: async (id: string) => void scheduled.delete(id),
    dismiss: async (id: string) => void shown.delete(id),
    clear: async () => scheduled.clear(),
    onResponse: () => () => undefined,
  } satisfies NotificationQueue;
  const offerExactTiming = vi.fn();
  const service = new ReminderService(app.store, queue, {
    offerExactTiming,
    isDiscreet: async () => false,
    labels: () => ({
      done: 'Done',
      channels: { habit: '', task: '', bill: '', missions: '', rest: '' },
    }),
    message: ({ name, together }) => ({ title: name, body: together?.join() ?? '' }),
  });
  const queued = async (kind?: string) => {
    await service.refresh();
    return [...scheduled.values()]
      .filter((one) => !kind || one.kind === kind)
      .sort((first, second) => first.at - second.at);
  };
  const addHabit = (reminderTime: string, more: Partial<HabitInput> = {}) =>
    app
      .act(createHabit, { ...NEW_HABIT, name: `At ${reminderTime}`, reminderTime, ...more })
      .then(({ id }) => id);
  return { app, queue, scheduled, shown, queued, addHabit, service, offerExactTiming };
}

const utc = ({ at }: LocalNotification) => new Date(at).toISOString().slice(0, 16);

async function withTenHabits() {
  const phone = await openPhone('2026-03-02', 'UTC');
  const ids = [];
  for (let hour = 13; hour < 23; hour += 1) {
    ids.push(await phone.addHabit(`${hour}:00`));
  }
  return { ...phone, ids };
}

test('ten daily reminders are repeated by the system, and each Done ticks the day it rang', async () => {
  const { app, queued, ids } = await withTenHabits();
  const habits = await queued('habit');
  expect(habits.map(({ dailyAt }) => dailyAt)).toEqual(ids.map((_, at) => `${13 + at}:00`));

  const { id, data } = habits[9]!;
  await app.openOn('2026-03-30');
  // Android delivered the first one late, after midnight.
  for (const shownAt of ['2026-03-29T00:20Z', '2026-03-29T22:00Z']) {
    const subject = subjectOf(data, Date.parse(shownAt))!;
    expect(await app.act(markReminderDone, id, subject)).toBe('habit');
  }
  const total = async (day) => (await app.read(habitOn, ids[9], day))?.total;
  expect([await total('2026-03-28'), await total('2026-03-29'), await total('2026-03-30')]).toEqual(
    [1, 1, 0],
  );
});

test('ten habits ticked early are quiet today, named on each of 30 days, and leave a place for the rest timer', async () => {
  const { app, queued, ids } = await withTenHabits();
  await queued();
  for (const id of ids) {
    await app.act(tickHabit, id);
  }
  const before = await queued();
  expect(before.length).toBeLessThan(64);
  const namesByDay = new Map();
  for (const one of await queued('habit')) {
    const day = utc(one).slice(0, 10);
    expect(one.dailyAt).toBeUndefined();
    namesByDay.set(day, (namesByDay.get(day) ?? 0) + (one.body || one.title).split(',').length);
  }
  expect([...namesByDay.values()]).toEqual(Array.from({ length: 30 }, () => 10));
  expect([...namesByDay.keys()].at(-1)).toBe('2026-04-01');

  await app.act(setRest, { endsAt: Date.parse('2026-03-02T12:01:30Z'), seconds: 90 });
  expect(await queued()).toEqual([expect.objectContaining({ kind: 'rest' }), ...before]);
});

test('Snooze rings once more in 15 minutes, unless the task is done by then', async () => {
  const { app, queued } = await openPhone('2026-03-02', 'UTC');
  const { id } = await app.act(createTask, {
    title: 'Call',
    dueDay: '2026-03-02',
    dueTime: '11:55',
  });
  const subject = { kind: 'task', subjectId: id, day: '2026-03-02' } as const;
  await app.act(snoozeReminder, subject);
  await app.act(snoozeReminder, subject);
  const snoozed = await queued('task');
  expect(snoozed.map(utc)).toEqual(['2026-03-02T12:15']);
  expect(snoozed[0]!.data).toEqual(subject);
  await app.act(completeTask, id);
  expect(await queued('task')).toEqual([]);
});

test('a routine’s reminder has Snooze and no Done', async () => {
  const { app, queued } = await openPhone('2026-03-02', 'UTC');
  const routine = { name: 'Morning', icon: NEW_HABIT.icon, color: NEW_HABIT.color };
  const steps = [{ kind: 'plain', title: 'Stretch' }];
  const { id } = await app.act(createRoutine, { ...routine, reminderTime: '11:55', steps });
  await app.act(snoozeReminder, { kind: 'routine', subjectId: id, day: '2026-03-02' });
  const [snoozed, next] = await queued('routine');
  expect([utc(snoozed), utc(next)]).toEqual(['2026-03-02T12:15', '2026-03-03T11:55']);
  expect([snoozed.buttons, next.buttons]).toEqual(['snoozable', 'snoozable']);
});

test('02:30 in Madrid on the day the clocks skip it gives one reminder, never in the past', async () => {
  const { queued, addHabit } = await openPhone('2026-03-28', 'Europe/Madrid');
  await addHabit('02:30');
  expect((await queued('habit')).slice(0, 2).map(utc)).toEqual([
    '2026-03-29T01:30',
    '2026-03-30T00:30',
  ]);
});

test('a 09:00 reminder set in Madrid rings at 09:00 in New York after the flight', async () => {
  const { queued, addHabit } = await openPhone('2026-03-02', 'Europe/Madrid');
  await addHabit('09:00');
  expect((await queued('habit')).map(utc)[0]).toBe('2026-03-03T08:00');
  vi.stubEnv('TZ', 'America/New_York');
  expect((await queued('habit')).slice(0, 2).map(utc)).toEqual([
    '2026-03-02T14:00',
    '2026-03-03T14:00',
  ]);
});

test("Done on 2 March's reminder, pressed on 3 March, ticks 2 March once", async () => {
  const { app, queued, addHabit } = await openPhone('2026-03-02', 'UTC');
  const habitId = await addHabit('21:00', { target: 3 });
  const { id, data } = (await queued('habit'))[0]!;
  await app.openOn('2026-03-03');
  expect(await app.act(markReminderDone, id, subjectOf(data)!)).toBe('habit');
  expect(await app.act(markReminderDone, id, subjectOf(data)!)).toBe('gone');
  expect((await app.read(habitOn, habitId, '2026-03-02'))?.total).toBe(1);
  expect((await app.read(habitOn, habitId, '2026-03-03'))?.total).toBe(0);
});

test('what is done or switched off is not reminded of, and a save updates the queue by itself', async () => {
  const { app, queue, scheduled, shown, queued, addHabit } = await openPhone('2026-03-02', 'UTC');
  const habitId = await addHabit('21:00');
  const task = await app.act(createTask, { title: 'Call', dueDay: '2026-03-02', dueTime: '17:00' });
  const [call, tonight] = await queued();
  expect(call).toMatchObject({ title: 'Call', at: Date.parse('2026-03-02T17:00Z') });
  shown.add(call!.id);
  queue.schedule.mockClear();

  await app.act(tickHabit, habitId);
  await app.act(completeTask, task.id);
  expect(scheduled.has(tonight!.id)).toBe(true);
  await vi.waitFor(() => expect(scheduled.has(tonight!.id)).toBe(false), 5000);
  expect(await queued('task')).toEqual([]);
  expect(shown.size).toBe(0);
  expect(queue.schedule).not.toHaveBeenCalled();

  await app.act(switchReminders, 'habit', false);
  expect((await queued()).map(({ kind }) => kind)).toEqual(['missions', 'missions', 'missions']);
});

test('someone who hides XP is not reminded of missions', async () => {
  const { app, queued } = await openPhone('2026-03-02', 'UTC');
  expect(await queued('missions')).toHaveLength(3);
  await app.act(updateSettings, { hidesXp: true });
  expect(await queued('missions')).toEqual([]);
});

test('permission is asked for once, when the first reminder is set', async () => {
  const { queue, queued, addHabit } = await openPhone('2026-03-02', 'UTC', 'askable');
  await queued();
  expect(queue.askPermission).not.toHaveBeenCalled();
  await addHabit('21:00');
  await queued();
  expect(await queued()).toEqual([]);
  expect(queue.askPermission).toHaveBeenCalledTimes(1);
});

test('a bill is announced on the morning it is due, unless it is paid or posts itself', async () => {
  const { app, queued } = await openPhone('2026-03-02', 'UTC');
  const rule = {
    type: 'expense',
    amount: 900,
    accountId: seedAccountId('USD'),
    categoryId: seedCategoryId('bills'),
    schedule: { unit: 'month', interval: 1 },
    nextOn: '2026-03-05',
  } as const;
  await app.act(createRepeat, { ...rule, note: 'Rent', postsItself: false });
  await app.act(createRepeat, { ...rule, note: 'Music', postsItself: true });
  const bills = await queued('bill');
  expect(bills).toMatchObject([{ title: 'Rent', at: Date.parse('2026-03-05T09:00Z') }]);
  await app.act(confirmOccurrence, subjectOf(bills[0]!.data)!.subjectId);
  expect(await queued('bill')).toEqual([]);
});

test('Done invents no amount for a habit that is measured by the week', async () => {
  const { app, queued, addHabit } = await openPhone('2026-03-02', 'UTC');
  const habitId = await addHabit('21:00', { frequency: 'weekly', target: 20, unit: 'km' });
  const { id, data } = (await queued('habit'))[0]!;
  expect(await app.act(markReminderDone, id, subjectOf(data)!)).toBe('needsAmount');
  expect((await app.read(habitOn, habitId, '2026-03-02'))?.total).toBe(0);
});

test('a repeating task still reminds after a missed day, and Done finishes one occurrence', async () => {
  const { app, queued } = await openPhone('2026-03-02', 'UTC');
  await app.act(createTask, {
    title: 'Pills',
    dueTime: '20:00',
    repeat: { unit: 'day', interval: 1 },
  });
  const [missed] = await queued('task');
  await app.openOn('2026-03-03');
  const [tonight, tomorrow] = await queued('task');
  expect([utc(tonight!), utc(tomorrow!)]).toEqual(['2026-03-03T20:00', '2026-03-04T20:00']);

  expect(await app.act(markReminderDone, tonight!.id, subjectOf(tonight!.data)!)).toBe('task');
  expect(await app.act(markReminderDone, missed!.id, subjectOf(missed!.data)!)).toBe('gone');
  expect((await queued('task'))[0]).toEqual(tomorrow);
});

test('Android offers exact timing with the first timed reminder, and sets alarms again on return', async () => {
  const { queue, queued, addHabit, service, offerExactTiming } = await openPhone(
    '2026-03-02',
    'UTC',
  );
  Object.assign(queue, { delivery: 'exact-on-request', startsInexact: true });
  await queued();
  expect(offerExactTiming).not.toHaveBeenCalled();
  await addHabit('18:00');
  const { length } = await queued();
  queue.schedule.mockClear();
  await service.resume();
  expect(queue.schedule).toHaveBeenCalledTimes(length);
  expect(offerExactTiming).toHaveBeenCalledOnce();
});
