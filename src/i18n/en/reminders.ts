export const reminders = {
  title: 'Reminders',
  done: {
    habit: 'Habit ticked',
    task: 'Task completed',
    gone: 'That was already done',
    needsAmount: 'Tap the day to enter how much',
  },
  needsPermission: 'Reminders need your permission to show notifications.',
  allow: 'Allow',
  blocked: 'Notifications are off for this app, so no reminder will show.',
  blockedInBrowser: 'This browser blocks the app’s notifications. Allow them in its site settings.',
  openSettings: 'Open settings',
  exact: 'Exact timing',
  exactWhy: 'Android may delay reminders until you allow alarms for this app.',
  browser:
    'In a browser, reminders show only while this tab is open, and have no Done button. The phone app also reminds you when it’s closed.',
  unsupported: 'This browser can’t show reminders. The phone app can, even when it’s closed.',
  habit: {
    name: 'Habit reminders',
    when: 'At the time set on each habit',
    body: 'It’s time for your habit.',
  },
  task: {
    name: 'Task times',
    when: 'When a task with a time is due',
    body: 'Due at {{time}}',
  },
  bill: {
    name: 'Bills to confirm',
    when: 'On the due day at {{time}}',
    body: 'Due today. Confirm it to add it to your transactions.',
  },
  overdraft: {
    name: 'Low balance',
    when: 'Three days and one day before an account would go below zero',
    body: 'It would soon go below zero. See what’s coming.',
  },
  missions: {
    name: 'New missions',
    when: 'Each morning at {{time}}',
    title: 'New daily missions',
    body: 'Three new ways to earn XP today.',
  },
  rest: {
    name: 'Rest timer',
    when: 'When a rest between sets ends',
    title: 'Rest is over',
    body: 'Time for your next set.',
  },
};
