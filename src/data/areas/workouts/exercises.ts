import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { byId } from '@/domain/collections';
import { refuseField } from '@/domain/refusal';
import type { Language } from '@/domain/settings';
import type { Exercise, Measure, Muscle } from '@/domain/workouts/exercise';
import { libraryIn } from '@/domain/workouts/library';
import {
  guessMeasure,
  matchExercise,
  matchImportedExercise,
  nameKey,
} from '@/domain/workouts/match';
import type { SetValues } from '@/domain/workouts/sets';

function asExercise({ id, name, muscle, measure }: Row<'exercises'>): Exercise {
  return { id, name, muscle, measure, custom: true };
}

function unknownExercise(id: string, name: string): Exercise {
  return { id, name, muscle: 'other', measure: 'weight', custom: false };
}

/** What can be picked: the library and the user's own. */
export async function listExercises(db: Reader): Promise<Exercise[]> {
  return [...libraryIn(db.settings.language), ...(await db.rows('exercises')).map(asExercise)];
}

/** An export of version 1 has only the id of an exercise that was deleted. */
const DELETED_NAMES: Record<Language, string> = {
  en: 'Deleted exercise',
  es: 'Ejercicio eliminado',
};

/** Past workouts keep the name of an exercise that was deleted since. */
export async function exerciseLookup(db: Reader): Promise<(id: string) => Exercise> {
  const own = await db.rows('exercises', { withDeleted: true });
  const { language } = db.settings;
  const named = own.map((row) =>
    row.name ? asExercise(row) : unknownExercise(row.id, DELETED_NAMES[language]),
  );
  const known = byId([...libraryIn(language), ...named]);
  // An id from a newer version's library is readable as it stands.
  return (id) => known.get(id) ?? unknownExercise(id, id);
}

/** The id of the exercise that a free-text name means, created if there is none. */
export async function resolveExercise(
  change: Change,
  name: string,
  sets: readonly Partial<SetValues>[] = [],
  importId: string | null = null,
): Promise<string> {
  const match = importId ? matchImportedExercise : matchExercise;
  const matched = match(name, await change.rows('exercises'));
  if (matched) {
    return matched;
  }
  // Made from the name, so that two devices make it once and a renamed one is still found.
  const id = `own.${bytesToHex(sha256(utf8ToBytes(nameKey(name)))).slice(0, 24)}`;
  if (!(await change.find('exercises', id))) {
    await change.put('exercises', id, {
      name,
      muscle: 'other',
      measure: guessMeasure(name, sets),
      importId,
    });
  }
  return id;
}

export interface ExerciseInput {
  name: string;
  muscle: Muscle;
  measure: Measure;
}

/** Creates one of the user's own exercises, or changes what is given of the one with this id. */
export async function saveExercise(
  change: Change,
  id: string | null,
  given: Partial<ExerciseInput>,
): Promise<Exercise> {
  const { name, muscle, measure } = id
    ? await change.get('exercises', id)
    : unknownExercise('', '');
  const input = { name, muscle, measure, ...given };
  const key = nameKey(input.name);
  if (
    (await listExercises(change)).some((other) => other.id !== id && nameKey(other.name) === key)
  ) {
    refuseField('name', { code: 'nameTaken' });
  }
  return asExercise(
    id ? await change.update('exercises', id, input) : change.insert('exercises', input),
  );
}

export async function deleteExercise(change: Change, id: string): Promise<void> {
  await change.remove('exercises', id);
}
