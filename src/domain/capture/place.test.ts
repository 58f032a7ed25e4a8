import { expect, test } from 'vitest';

import { parseLine } from './parse-line';
import { inSectionOf, readAt } from './place';

const CONTEXT = {
  today: '2027-01-06',
  language: 'en',
  region: 'US',
  marks: { decimal: '.', group: ',' },
  baseCurrency: 'USD',
  habits: [
    { id: 'read', name: 'Read', unit: 'pages' },
    { id: 'water', name: 'Drink water', unit: 'glasses' },
    { id: 'coffee', name: 'Coffee', isLimit: true },
    { id: 'meditate', name: 'Meditate' },
  ],
  tasks: [],
  projects: [
    { id: 'home', name: 'Home' },
    { id: 'work', name: 'Work' },
  ],
  accounts: [],
  categories: [],
  recall: () => null,
};

const entriesAt = (place, text) => readAt(place, text, parseLine(text, CONTEXT), CONTEXT).entries;

test.each([
  ['habits', 'read', [{ kind: 'habit', habitId: 'read' }]],
  ['habits', 'water 2', [{ kind: 'habit', habitId: 'water', quantity: 2 }]],
  ['habits', 'coffee 2', [{ kind: 'habit', habitId: 'coffee', quantity: 2 }]],
  ['habits', 'coffee 3.50', [{ kind: 'expense', amount: '3.50' }]],
  ['habits', 'spent 2 on water', [{ kind: 'expense' }]],
  ['habits', 'floss', [{ kind: 'new-habit', name: 'floss', isDone: false }]],
  ['habits', 'estirar cada día', [{ kind: 'new-habit', name: 'estirar' }]],
  ['habits', 'floss every monday', []],
  ['habits', 'medi', []],
  ['habits', 'the weather is nice', []],
  ['habits', 'what a day', []],
  ['habits', '', []],
  ['money', '12.50', [{ kind: 'expense', amount: '12.50' }]],
  ['money', 'coffee', [{ kind: 'expense', amount: '', note: 'coffee' }]],
  ['money', 'yoga 30 min', [{ kind: 'workout' }]],
  ['money', 'buy milk', []],
  ['workouts', 'yoga 30', [{ kind: 'workout', durationMin: 30 }]],
  ['workouts', 'lunch 30', [{ kind: 'expense' }]],
  ['workouts', 'paid gym 30', [{ kind: 'expense' }]],
  ['tasks', 'buy milk', [{ kind: 'task', title: 'buy milk' }]],
  ['tasks', 'run 5k', [{ kind: 'task', title: 'run 5k' }]],
  ['tasks', 'drink water', [{ kind: 'task' }]],
  ['tasks', 'ran 5k', [{ kind: 'workout' }]],
  ['tasks', 'taxi 12', [{ kind: 'expense' }]],
  ['tasks', 'how much did I spend?', []],
])('the bar on %s reads “%s” as that tab’s, unless the line says otherwise', (area, text, want) => {
  expect(entriesAt({ area }, text)).toMatchObject(want);
});

test('a spoken task takes the list’s day, project and section, unless it names its own', () => {
  const section = { id: 'kitchen', name: 'Kitchen' };
  const place = { area: 'tasks', dueDay: '2027-01-07', projectId: 'home', section };
  const said = (text) => inSectionOf(place, entriesAt(place, text)[0]);
  expect(said('paint')).toMatchObject({ dueDay: '2027-01-07', projectId: 'home', section });
  expect(said('call Bo friday #Work')).toMatchObject({ dueDay: '2027-01-08', projectId: 'work' });
  expect(said('call Bo friday #Work').section).toBeUndefined();
});
