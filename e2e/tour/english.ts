import { en } from '@/i18n/en';
import { es } from '@/i18n/es';

function wordsIn(text: string): string[] {
  // Currency codes, a recovery key's groups and the app's name are the same in every language.
  return (
    text
      .replace(/\b[A-Z\d]{3,4}\b|Money Habits/g, '')
      .toLowerCase()
      .match(/\p{L}{3,}/gu) ?? []
  );
}

function vocabulary(tree: object): string[] {
  return Object.values(tree).flatMap((value) =>
    typeof value === 'string' ? wordsIn(value.replace(/\{\{.*?\}\}/g, '')) : vocabulary(value),
  );
}

const DATES = `monday tuesday wednesday thursday friday saturday sunday mon tue wed thu fri sat sun
  january february march april june july august september october november december jan apr aug dec`;
/** Spanish too, in records or dates, though the interface has them only in English. */
const SHARED = ['press', 'may', 'ago', 'real'];

const SPANISH = new Set([...vocabulary(es), ...SHARED]);
const ENGLISH = new Set(
  [...vocabulary(en), ...wordsIn(DATES)].filter((word) => !SPANISH.has(word)),
);
const UNFINISHED = new RegExp(
  String.raw`\{\{|\b(undefined|null|NaN)\b|\[object|\b(${Object.keys(en).join('|')})\.[a-z]`,
);

/** The texts that hold an English word, a raw key or an unfilled placeholder. */
export function notSpanish(texts: string[]): string[] {
  return texts.filter(
    (text) => UNFINISHED.test(text) || wordsIn(text).some((word) => ENGLISH.has(word)),
  );
}
