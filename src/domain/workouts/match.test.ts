import { expect, test } from 'vitest';

import { LIBRARY, libraryIn } from './library';
import { guessMeasure, matchExercise, matchImportedExercise, searchExercises } from './match';
import { STARTERS } from './starters';

test('every name and alias in the library leads to its own exercise', () => {
  expect(LIBRARY.length).toBeGreaterThanOrEqual(100);
  const astray = LIBRARY.flatMap(({ id, names, aliases }) =>
    [names.en, names.es, ...aliases].filter((name) => matchExercise(name) !== id),
  );
  expect(astray).toEqual([]);
  expect(LIBRARY.map(({ id }) => id)).toEqual(
    expect.arrayContaining(Object.values(STARTERS).flat()),
  );
});

test.each([
  ['Bench Press (Barbell)', 'bench-press'],
  ['Bench Press (Dumbbell)', 'dumbbell-bench-press'],
  ['Incline Bench Press (Dumbbell)', 'incline-dumbbell-press'],
  ['Bicep Curl (Barbell)', 'barbell-curl'],
  ['Bicep Curl (Dumbbell)', 'dumbbell-curl'],
  ['Pull Up (Assisted)', 'assisted-pull-up'],
  ['Pull Up (Weighted)', 'pull-up'],
  ['Skullcrusher (Barbell)', 'skull-crusher'],
  ['Triceps Extension (Cable)', 'triceps-pushdown'],
  ['Lateral Raise (Cable)', 'cable-lateral-raise'],
  ['Lat Pulldown (Machine)', 'machine-lat-pulldown'],
  ['Squat (Smith Machine)', 'smith-machine-squat'],
  ['Back Extension (Weighted Hyperextension)', 'back-extension'],
  ['Press de Banca (Barra)', 'bench-press'],
  ['bench', 'bench-press'],
  ['db bench', 'dumbbell-bench-press'],
  ['SENTADILLAS', 'squat'],
  ['pullups', 'pull-up'],
  ['deadlifts', 'deadlift'],
  ['flexion', 'push-up'],
  ['Squat (Band)', null],
  ['Dragon Flag', null],
  ['constructor', null],
  ['', null],
])('%s means %s', (name, id) => {
  expect(matchExercise(name)).toBe(id);
});

test("the user's own name wins, in any script", () => {
  const own = [
    { id: 'mine', name: 'Bench' },
    { id: 'first', name: 'Жим' },
    { id: 'second', name: 'Тяга' },
  ];
  expect(matchExercise('bench', own)).toBe('mine');
  expect(matchExercise('тяга', own)).toBe('second');
});

test('search takes the start of words in either language, and puts the exact match first', () => {
  const names = (search: string) =>
    searchExercises(libraryIn('es'), search).map(({ name }) => name);
  expect(names('jalon cara')).toEqual(['Jalón a la cara']);
  expect(names('romanian dumb')).toEqual(['Peso muerto rumano con mancuernas']);
  expect(names('squat')[0]).toBe('Sentadilla');
});

test('an unknown exercise is measured by what its sets hold', () => {
  expect(guessMeasure('Dragon flag', [{ reps: 5, weight: 0 }])).toBe('bodyweight');
  expect(guessMeasure('Carry', [{ weight: 20, seconds: 40 }])).toBe('carry');
  expect(guessMeasure('Ski', [{ distance: 2, seconds: 400 }])).toBe('distance');
});

test.each([
  ['Chest Fly', null],
  ['Chest Fly (Dumbbell)', 'dumbbell-fly'],
  ['Chest Dip', 'dip'],
  ['Triceps Dip', null],
  ['Triceps Dip (Assisted)', null],
  ['Overhead Press (Dumbbell)', 'dumbbell-shoulder-press'],
  ['Seated Overhead Press (Dumbbell)', null],
  ['Seated Row (Cable)', 'seated-cable-row'],
  ['Bench Press (Barbell)', 'bench-press'],
  ['Leg Press', 'leg-press'],
])('an imported %s is kept apart unless it is surely %s', (name, id) => {
  expect(matchImportedExercise(name)).toBe(id);
});
