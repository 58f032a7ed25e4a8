import fc from 'fast-check';
import { expect, test } from 'vitest';

import { minutesBefore } from '../tasks/lead-time';
import { listLines } from '../tasks/pasted-list';
import { readListLine } from './list-line';

const SETTING = {
  today: '2027-01-06',
  language: 'en',
  region: 'US',
  marks: { decimal: '.', group: ',' },
  projects: [{ id: 'home', name: 'Home' }],
  tags: [
    { id: 'trip', name: 'Lisbon trip' },
    { id: 'tag', name: 'home' },
  ],
};

test.each([
  [
    'pack friday @errands #lisbon-trip',
    { title: 'pack', tags: ['errands', 'lisbon-trip'], newProject: null },
  ],
  ['paint #Home', { title: 'paint', projectId: 'home', tags: [] }],
  ['email ana@example.com', { title: 'email ana@example.com', tags: [] }],
  ['meet Ana @5pm', { tags: [] }],
  ['@waiting', { title: '@waiting', tags: [] }],
  ['dentist friday 4pm for 45 min', { title: 'dentist', dueTime: '16:00', durationMin: 45 }],
  ['review at 9am for 1h30 p1', { title: 'review', priority: 1, durationMin: 90 }],
  ['run for 30 minutes', { title: 'run for 30 minutes', durationMin: 30 }],
  ['book a table for 12', { title: 'book a table for 12', durationMin: null }],
  ['cook for 2 hungry kids', { durationMin: null }],
])('“%s” keeps its words, and gives its tags and duration', (line, expected) => {
  expect(readListLine(line, SETTING)).toMatchObject(expected);
});

test('a pasted list loses its markers and empty lines, and keeps its numbers and indents', () => {
  const lines = listLines(
    '- [ ] Milk\r\n\r\n2. 3 lemons\n\t• Ripe\n---\n 1.5 kg rice\n☐ -5% coupon\n-\n',
  );
  expect(lines.map(({ text, isIndented }) => (isIndented ? `>${text}` : text))).toEqual([
    'Milk',
    '3 lemons',
    '>Ripe',
    '1.5 kg rice',
    '-5% coupon',
  ]);
});

test('any list gives back its items, whatever marks them', () => {
  const items = fc.array(fc.stringMatching(/^[a-z][a-z0-9 .-]{0,12}[a-z]$/), { minLength: 2 });
  const markers = fc.constantFrom('', '- ', '  * ', '12) ', '• ', '- [x] ');
  fc.assert(
    fc.property(items, markers, (texts, marker) => {
      const lines = listLines(texts.map((text) => marker + text).join('\n'));
      expect(lines).toEqual(texts.map((text) => ({ text, isIndented: false })));
    }),
    { seed: 1 },
  );
});

test('a reminder ahead of the due time crosses midnight and the year', () => {
  expect(minutesBefore({ day: '2027-01-01', time: '00:10' }, 30)).toEqual({
    day: '2026-12-31',
    time: '23:40',
  });
  expect(minutesBefore({ day: '2027-03-28', time: '09:00' }, 1440)).toEqual({
    day: '2027-03-27',
    time: '09:00',
  });
});
