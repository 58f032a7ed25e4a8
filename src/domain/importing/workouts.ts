import * as v from 'valibot';

import { type Day, daysBetween } from '../calendar/days';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../validation';
import { SET_RULES, type SetKind, type SetValues } from '../workouts/sets';
import { distanceUnitFor, type WeightUnit } from '../workouts/units';
import { MAX_DURATION_MIN, MAX_EXERCISES, MAX_SETS } from '../workouts/workout';
import { dayReader, readSecondOfDay } from './dates';
import type { Line, NamedTable } from './files/table';
import { chooseMark, readWritten, valueOf } from './numbers';
import { eachPaced } from './pace';
import { ask, type Content, type Job, type ReadWorkout, skip } from './reading';

const KINDS: Partial<Record<string, SetKind>> = { w: 'warmup', d: 'drop', f: 'failure' };
const WEIGHT = ['weight kg', 'weight lbs', 'weight lb', 'weight'];
const DISTANCE = ['distance km', 'distance miles', 'distance meters', 'distance m', 'distance'];
const UNIT = /\s*(kg|lbs?|km|mi|s|sec|reps)$/i;
const MEASURES = ['weight', 'reps', 'seconds', 'distance', 'rpe'] as const;

function unitIn(text: string): WeightUnit | undefined {
  return /kg|lb/.exec(text.toLowerCase())?.[0] as WeightUnit | undefined;
}

/** "1h 5min", "35m" or "1:05:00". */
function minutesIn(text: string): number {
  const count = (unit: string): number =>
    Number(new RegExp(`(\\d+) ?${unit}`, 'i').exec(text)?.[1] ?? 0);
  return text.includes(':') ? readSecondOfDay(text) / 60 : count('h') * 60 + count('m');
}

function noteOf(text: string): string {
  return text.replace(/\\n/g, '\n').slice(0, MAX_NOTE_LENGTH);
}

/** Strong and Hevy both write a row per set, under other headings. */
export async function readWorkouts(
  job: Job,
  { rows, cell, headings }: NamedTable,
  format: 'strong' | 'hevy',
): Promise<Content> {
  const startOf = (row: Line): string => cell(row, 'start time', 'date');
  const dayOf = dayReader(job, rows.map(startOf));
  const numbersIn = (...names: string[]): ReturnType<typeof readWritten>[] =>
    rows.map((row) => readWritten(cell(row, ...names).replace(UNIT, '')));
  const [weights, distances] = [numbersIn(...WEIGHT), numbersIn(...DISTANCE)];
  const mark = chooseMark(job, weights.concat(distances), numbersIn('reps'));
  const headingOf = (names: string[]): string =>
    names.find((name) => headings.includes(name)) ?? '';
  const ownUnit = (row: Line): WeightUnit | undefined =>
    unitIn(cell(row, 'weight unit') + cell(row, ...WEIGHT));
  const lifted = rows.find((row, at) => /[1-9]/.test(weights[at]?.digits ?? '') && !ownUnit(row));
  const options = ['kg', 'lb'].map((value) => ({ value, result: '' }));
  const example = lifted
    ? `${cell(lifted, 'exercise name', 'exercise title')}, ${cell(lifted, ...WEIGHT)}`
    : '';
  const unit =
    unitIn(headingOf(WEIGHT)) ??
    (lifted ? ask(job, { topic: 'unit', example, options }, job.weightUnit) : job.weightUnit);

  function numberIn(text: string): number | null {
    const written = readWritten(text.replace(UNIT, ''));
    if (!written) {
      return text === '' ? null : NaN;
    }
    return Number(valueOf(written, mark));
  }

  function setOf(row: Line): SetValues {
    const written = UNIT.exec(cell(row, ...DISTANCE))?.[1];
    const lengthUnit = (
      written ??
      (cell(row, 'distance unit') || headingOf(DISTANCE))
    ).toLowerCase();
    const isMeters = /\bm(eters)?$/.test(lengthUnit);
    const stated = isMeters || lengthUnit.includes('km') ? 'km' : distanceUnitFor(unit);
    const [weight, distance] = [cell(row, ...WEIGHT), cell(row, ...DISTANCE)].map(numberIn);
    return {
      kind: KINDS[cell(row, 'set type', 'set order').charAt(0).toLowerCase()] ?? 'normal',
      // Strong writes the help of an assisted exercise as a negative weight.
      weight: weight ? Math.abs(weight) : (weight ?? null),
      weightUnit: ownUnit(row) ?? unit,
      reps: numberIn(cell(row, 'reps')),
      seconds: numberIn(cell(row, 'duration seconds', 'seconds')),
      distance: distance && isMeters ? distance / 1000 : (distance ?? null),
      distanceUnit: /\bmi/.test(lengthUnit) ? 'mi' : stated,
      rpe: numberIn(cell(row, 'rpe')),
    };
  }

  function durationOf(row: Line, day: Day): number | null {
    const end = cell(row, 'end time');
    const untilEnd = daysBetween(day, dayOf(end) ?? day) * 86_400 + readSecondOfDay(end);
    const seconds = end
      ? untilEnd - readSecondOfDay(startOf(row))
      : numberIn(cell(row, 'duration sec'));
    const minutes = Math.round(
      seconds ? seconds / 60 : minutesIn(cell(row, 'duration', 'workout duration')),
    );
    return minutes >= 1 && minutes <= MAX_DURATION_MIN ? minutes : null;
  }

  const workouts = new Map<string, ReadWorkout>();
  await eachPaced(rows, job.pace, (row) => {
    const day = dayOf(startOf(row));
    const name = cell(row, 'title', 'workout name').slice(0, MAX_TITLE_LENGTH);
    const exerciseName = cell(row, 'exercise title', 'exercise name').slice(0, MAX_TITLE_LENGTH);
    const order = cell(row, 'set order');
    const set = setOf(row);
    if (!day || !exerciseName || /^rest/i.test(order)) {
      skip(job, row.line, day ? 'notASet' : 'noDate', row.cells);
      return;
    }
    if (MEASURES.some((field) => set[field] !== null && !v.is(SET_RULES[field], set[field]))) {
      skip(job, row.line, 'badValue', row.cells);
      return;
    }
    const key = `${startOf(row)} ${name}`;
    const workout = workouts.get(key) ?? {
      day,
      secondOfDay: readSecondOfDay(startOf(row)),
      name,
      durationMin: durationOf(row, day),
      note: '',
      exercises: [],
    };
    workouts.set(key, workout);
    workout.note ||= noteOf(cell(row, 'workout notes', 'description'));
    const superset = cell(row, 'superset id');
    // The sets of a superset may alternate.
    let exercise = workout.exercises.find(
      (entry, at, all) =>
        entry.name === exerciseName &&
        (at === all.length - 1 || (superset !== '' && entry.superset === superset)),
    );
    if (exercise ? exercise.sets.length >= MAX_SETS : workout.exercises.length >= MAX_EXERCISES) {
      skip(job, row.line, 'tooManySets', row.cells);
      return;
    }
    if (!exercise) {
      exercise = { name: exerciseName, note: '', superset, sets: [] };
      workout.exercises.push(exercise);
    }
    exercise.note ||= noteOf(cell(row, 'exercise notes', 'notes'));
    if (!/^note/i.test(order)) {
      exercise.sets.push(set);
    }
  });
  return { area: 'workouts', format, workouts: [...workouts.values()] };
}
