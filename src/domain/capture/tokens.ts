import { fold } from '../text';

export interface Token {
  /** Lower case, without accents or apostrophes. */
  word: string;
  text: string;
  start: number;
  end: number;
  /** No space stands between this token and the one before. */
  glued: boolean;
}

const LETTER = 'a-zªµºß-öø-ɏ\\u0300-\\u036f\\u0370-\\u1fff\\u3040-\\ud7ff';
const TOKEN = new RegExp(
  [
    String.raw`u\$[sd]|s/\.?(?=\s?\d)|[ap]\.\s?m\b\.?`,
    String.raw`\d{4}-\d\d?-\d\d?|\d\d?-\d\d?-\d{2,4}|\d\d?\.\d\d?\.\d{4}|\d\d?(?:/\d\d?){3,}|\d{1,4}/\d\d?(?:/\d{1,4})?|\d{1,3}:\d\d(?::\d\d)?`,
    String.raw`\d+(?:[.,'’]\d+)*|\B[.,]\d+`,
    `[${LETTER}]+(?:['’&][${LETTER}]+)*`,
    String.raw`[$€£¥₹₩₡₲₽₺¢%°#@×*+&,;:.!?¿=\n]`,
  ].join('|'),
  'gi',
);

/** Words that would mean something else without their accent or apostrophe. */
const KEPT_APART = new Map([
  ['sí', 'yes'],
  ['aparté', 'apartado'],
  ["we'll", 'will'],
  ['we’ll', 'will'],
]);

export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  let previousEnd = -1;
  for (const { 0: found, index: start } of text.matchAll(TOKEN)) {
    const plain = /^[\w$.,]+$/.test(found) ? found.toLowerCase() : fold(found);
    const word =
      KEPT_APART.get(found.toLowerCase()) ??
      (/^[ap]\./.test(plain) ? `${plain[0]}m` : plain.replace(/['’]/g, ''));
    const end = start + found.length;
    tokens.push({ word, text: found, start, end, glued: start === previousEnd });
    previousEnd = end;
  }
  return tokens;
}

export function wordsOf(text: string): string[] {
  return tokenize(text).map(({ word }) => word);
}

export function isWord({ word }: Token): boolean {
  return /^[a-z\u00df-\u1fff\u3040-\ud7ff]/.test(word);
}
