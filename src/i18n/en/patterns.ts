export const patterns = {
  factor: {
    training: 'On days when you trained',
    habit: 'On days when you did “{{name}}”',
    limit: 'On days when you logged “{{name}}”',
  },
  outcome: {
    spending: '{{days}}, you spent {{figure}} a day on {{name}}, against {{other}} on other days.',
    tasks: '{{days}}, you finished {{figure}} tasks a day, against {{other}} on other days.',
    habit: '{{days}}, you did “{{name}}” {{figure}} of the time, against {{other}} on other days.',
    limit:
      '{{days}}, you logged “{{name}}” {{figure}} of the time, against {{other}} on other days.',
  },
  basis:
    'From {{days}} such days and {{others}} others ({{range}}). They go together, which doesn’t mean that one causes the other.',
};
