export const onboarding = {
  title: 'Your whole day,\nin one place',
  body: 'Money, habits, tasks and workouts. Say or type one line to log any of them.',
  privacy: 'No sign-up. Your data stays on this device.',
  start: 'Get started',
  sample: {
    offer: 'Look around with sample data',
    harmless: 'Your own records stay as they are',
    name: 'Sample data',
    banner: 'Sample data. Nothing here is kept.',
    leave: 'Remove',
  },
  examples: {
    money: '“Spent {{lunch}} on lunch”',
    habits: '“Did my reading”',
    tasks: '“Call the bank on Friday”',
    workouts: '“Workout for 45 minutes”',
  },
};
