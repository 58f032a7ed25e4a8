import { fold } from '../text';
import type { Equipment, Exercise, LibraryExercise, Measure } from './exercise';
import { LIBRARY } from './library';
import type { SetValues } from './sets';

const FILLER = new Set('a al and con de del el en la las los of on the with y'.split(' '));
// "Weighted" and "bodyweight" are left to the set, which records any added weight.
const IGNORED_QUALIFIER = /\b(weighted|lastrad[ao]s?)\b/g;
const SHORTHAND: Record<string, string> = {
  db: 'dumbbell',
  bb: 'barbell',
  kb: 'kettlebell',
  flies: 'fly',
};
const COMPOUND =
  /\b(pull|push|chin|sit|step|press|skull|dead|kick)(ups?|downs?|crushers?|lifts?|backs?)\b/g;

const EQUIPMENT_WORDS: Record<Equipment, string[]> = {
  barbell: ['barbell', 'barra'],
  dumbbell: ['dumbbell', 'mancuerna'],
  machine: ['machine', 'maquina'],
  cable: ['cable', 'polea'],
  kettlebell: ['kettlebell', 'pesa rusa'],
  none: ['bodyweight'],
};

function wordsOf(text: string): string[] {
  return fold(text)
    .replace(/['’]/g, '')
    .replace(COMPOUND, '$1 $2')
    .split(/[\s!-*,-/:-@[-`{-~–—]+/)
    .filter((word) => word !== '' && !FILLER.has(word))
    .map((word) => (Object.hasOwn(SHORTHAND, word) ? String(SHORTHAND[word]) : word));
}

/** Singular and plural come out alike in both languages: "presses", "flexiones", "lunges". */
function stem(word: string): string {
  return word.length > 2 ? word.replace(/(?:s|e)+$/, '') : word;
}

/** Equal for names that differ only in case, accents, punctuation, plurals or word order. */
export function nameKey(name: string): string {
  const key = [...new Set(wordsOf(name).map(stem))].sort().join(' ');
  return key || fold(name).trim();
}

function spellingsOf({ names, aliases }: LibraryExercise): string[] {
  return [names.en, names.es, ...aliases];
}

let idsByKey: Map<string, string> | undefined;

function buildIndex(): Map<string, string> {
  const withEquipment = LIBRARY.flatMap((exercise) =>
    spellingsOf(exercise).flatMap((name) =>
      EQUIPMENT_WORDS[exercise.equipment].map(
        (word) => [nameKey(`${name} ${word}`), exercise.id] as const,
      ),
    ),
  );
  const asWritten = LIBRARY.flatMap((exercise) =>
    spellingsOf(exercise).map((name) => [nameKey(name), exercise.id] as const),
  );
  return new Map([...withEquipment, ...asWritten]);
}

/**
 * The id of the exercise that a name means, or null. Every word must be accounted for, since a
 * near miss such as "Squat (Band)" would mix two exercises' histories.
 */
export function matchExercise(
  name: string,
  own: readonly Pick<Exercise, 'id' | 'name'>[] = [],
): string | null {
  const key = nameKey(name);
  idsByKey ??= buildIndex();
  return (
    own.find((exercise) => nameKey(exercise.name) === key)?.id ??
    idsByKey.get(key) ??
    idsByKey.get(nameKey(fold(name).replace(IGNORED_QUALIFIER, ''))) ??
    null
  );
}

/** Words that make another movement of an exercise, with other weights. */
const VARIANT_WORDS = ['seated', 'standing', 'lying', 'one', 'single', 'iso', 'triceps'].map(stem);

/**
 * For another app's history, where a wrong match makes false bests. "Chest fly" is enough when
 * spoken, but here a name must say its equipment, and add no variant to the exercise's own names.
 */
export function matchImportedExercise(
  name: string,
  own: readonly Pick<Exercise, 'id' | 'name'>[] = [],
): string | null {
  const id = matchExercise(name, own);
  const exercise = LIBRARY.find((known) => known.id === id);
  if (!exercise) {
    return id;
  }
  const titles = [exercise.names.en, exercise.names.es];
  const titleWords = titles.flatMap(wordsOf).map(stem);
  const words = wordsOf(name).map(stem);
  const isVariant = words.some(
    (word) => VARIANT_WORDS.includes(word) && !titleWords.includes(word),
  );
  const saysEquipment =
    exercise.equipment === 'none' ||
    titles.some((title) => nameKey(title) === nameKey(name)) ||
    [...EQUIPMENT_WORDS[exercise.equipment], 'assisted']
      .flatMap(wordsOf)
      .some((word) => words.includes(stem(word)));
  return saysEquipment && !isVariant ? id : null;
}

let searchWords: Map<string, string[]> | undefined;

/** Every typed word must begin a word of the exercise's names. The exact match comes first. */
export function searchExercises<Item extends Exercise>(
  exercises: readonly Item[],
  search: string,
): Item[] {
  const typed = wordsOf(search).map(stem);
  if (typed.length === 0) {
    return [...exercises];
  }
  const known = (searchWords ??= new Map(
    LIBRARY.map((exercise) => [
      exercise.id,
      wordsOf([...spellingsOf(exercise), ...EQUIPMENT_WORDS[exercise.equipment]].join(' ')),
    ]),
  ));
  const exact = matchExercise(search);
  return exercises
    .filter(({ id, name }) => {
      const words = known.get(id) ?? wordsOf(name);
      return typed.every((start) => words.some((word) => word.startsWith(start)));
    })
    .sort((first, second) => Number(second.id === exact) - Number(first.id === exact));
}

/** How to measure an exercise that is known only by its name and its sets. */
export function guessMeasure(name: string, sets: readonly Partial<SetValues>[]): Measure {
  const has = (field: 'weight' | 'reps' | 'seconds' | 'distance'): boolean =>
    sets.some((set) => set[field]);
  if (has('reps')) {
    if (/assisted|asistid/.test(fold(name))) {
      return 'assisted';
    }
    return has('weight') ? 'weight' : 'bodyweight';
  }
  if (has('distance')) {
    return 'distance';
  }
  if (has('seconds')) {
    return has('weight') ? 'carry' : 'time';
  }
  return 'weight';
}
