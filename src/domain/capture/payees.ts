import { payeeKey } from '../money/filing/payees';
import { MAX_NAME_LENGTH } from '../validation';
import { type PhraseList, Phrases, phrasesOf } from './phrases';
import { MERCHANTS } from './words/merchants';
import { AFTER_PAYEE, BEFORE_PAYEE, CHAIN_NAMES, NO_PAYEE, TOWNS } from './words/statements';

const MAX_WORDS = 5;
/** A name is at the start, and a description may run to thousands of letters. */
const MAX_READ = 200;

function phrasesIn(list: PhraseList): Phrases<true> {
  const phrases = new Phrases<true>();
  phrasesOf(list).forEach((words) => phrases.add(words, true));
  return phrases;
}

const [BEFORE, NOBODY, AFTER] = [
  phrasesIn(BEFORE_PAYEE),
  phrasesIn(NO_PAYEE),
  phrasesIn(AFTER_PAYEE),
];
const TOWN = phrasesIn(TOWNS);
const CHAINS = new Set([
  ...Object.keys(CHAIN_NAMES),
  ...Object.values(MERCHANTS).flatMap((list) =>
    phrasesOf(list).map((words) => payeeKey(words.join(''))),
  ),
]);

const SMALL_WORD = /^(de|del|la|las|los|el|y|of|and|the)$/;
const WEB_ADDRESS = /^www\.|\.(com|co|net|org|es|mx|io|tv|gov|uk)\b.*/gi;
/** A store's number, a date, a masked card or a reference. */
const CODE = /\d|^[#x*]{2,}$|^#|^[^\wÀ-\uffff&]+$/i;

/** Capitals as a name has them, unless whoever wrote it chose some. */
function asName(words: string[]): string {
  const text = words
    .join(' ')
    .replace(/[\s.,:&-]+$/, '')
    .slice(0, MAX_NAME_LENGTH);
  if (text !== text.toUpperCase() && text !== text.toLowerCase()) {
    return text;
  }
  return text.toLowerCase().replace(/[^\s.-]+/g, (word, at: number) => {
    if (at > 0 && SMALL_WORD.test(word)) {
      return word;
    }
    const isInitials = /^[b-df-hj-np-tv-xz]{2,4}$|^\w+&\w$/.test(word);
    return isInitials ? word.toUpperCase() : word.charAt(0).toUpperCase() + word.slice(1);
  });
}

interface Words {
  written: string[];
  keys: string[];
}

function wordsIn(text: string): Words {
  const written = text
    .slice(0, MAX_READ)
    .replace(/[,*:]/g, (sign) => (sign === ',' ? ' , ' : ' '))
    .split(/\s+/)
    .map((word) => word.replace(WEB_ADDRESS, ''))
    .filter(Boolean);
  return { written, keys: written.map(payeeKey) };
}

/** Where the longest name that starts at `start` ends, or 0. */
function nameEnd({ keys }: Words, start: number, isName: (key: string) => boolean): number {
  let [key, end] = ['', 0];
  for (let at = start; at < Math.min(keys.length, start + MAX_WORDS); at++) {
    key += keys[at];
    end = isName(key) ? at + 1 : end;
  }
  return end;
}

function chainAt(words: Words, start: number): string | null {
  const end = nameEnd(words, start, (key) => CHAINS.has(key));
  const key = words.keys.slice(start, end).join('');
  if (end === 0) {
    return null;
  }
  return Object.hasOwn(CHAIN_NAMES, key)
    ? (CHAIN_NAMES[key] ?? null)
    : asName(words.written.slice(start, end));
}

/** The name that starts at `start`, up to whatever follows names on a statement. */
function nameAt({ written, keys }: Words, start: number): string | null {
  const isCapitals = (at: number): boolean => written[at] === written[at]?.toUpperCase();
  // The town in "ROYAL LONDON INSURANCE" is a part of the name.
  const isAddress = (at: number): boolean => {
    const after = TOWN.at(keys, at)[0]?.end;
    return after !== undefined && (at > start + 1 || !/^\D{4,}$/.test(keys[after] ?? ''));
  };
  const goesOn = (at: number): boolean =>
    at < Math.min(keys.length, start + MAX_WORDS) &&
    !CODE.test(written[at] ?? '') &&
    !AFTER.at(keys, at)[0] &&
    !isAddress(at) &&
    (at === start + 1 || isCapitals(at) || !isCapitals(start) || !isCapitals(at - 1));
  let end = start + 1;
  while (goesOn(end)) {
    end += 1;
  }
  const name = asName(written.slice(start, end).map((word) => word.replace(/[#\d/-]*\d\S*$/, '')));
  return payeeKey(name).length > 1 ? name : null;
}

/** Null where it names nobody, and undefined where it only says how the money went. */
function payeeInPiece(piece: string): string | null | undefined {
  const words = wordsIn(piece);
  const { written, keys } = words;
  let start = 0;
  while (start < keys.length) {
    const chain = chainAt(words, start);
    if (chain || NOBODY.at(keys, start)[0]) {
      return chain;
    }
    // "MERCADONA1234" is a name with a number, where "POS31AUG" and "XX1234" are codes.
    const word = written[start] ?? '';
    const isCode = CODE.test(word) && (!/^[^\d#]{4,}/.test(word) || /^x+[\d\W]*$/i.test(word));
    const next = BEFORE.at(keys, start)[0]?.end ?? (isCode ? start + 1 : start);
    if (next === start) {
      return nameAt(words, start);
    }
    start = next;
  }
  return undefined;
}

/** Who a bank's description says was paid: "COMPRA TARJ. 5540 MERCADONA AV. DEL CINE" is Mercadona. */
export function payeeIn(description: string): string | null {
  for (const piece of description.split(/ · |;/, 2)) {
    const name = payeeInPiece(piece);
    if (name !== undefined) {
      return name;
    }
  }
  return null;
}

const BEFORE_PLACE = /^(at|en|@)$/;
const BEFORE_NAME = /^(at|en|@|from|to|in|on|de|del|a|al|el|the|la)$/;

const BEFORE_COMPANY = /^(for|with|para|con)$/;

export interface SaidPayee {
  name: string;
  /** The note says nothing else, such as what was bought. */
  isAlone: boolean;
}

/**
 * The payee that a person's own note names: one that they have or a chain, where a name can stand,
 * or a capitalised name after "at". `isKnown` is asked with a `payeeKey`.
 */
export function payeeSaid(note: string, isKnown: (key: string) => boolean): SaidPayee | null {
  const words = wordsIn(note);
  const { written, keys } = words;
  for (let start = 0; start < keys.length; start++) {
    const before = keys[start - 1] ?? '';
    const isCapital = (word = ''): boolean => word.charAt(0) !== word.charAt(0).toLowerCase();
    const known = nameEnd(words, start, isKnown);
    const chain = nameEnd(words, start, (key) => CHAINS.has(key));
    const mayBeName =
      start === 0 || BEFORE_NAME.test(before) || isCapital(written[start]) || known === keys.length;
    let end = mayBeName && !BEFORE_COMPANY.test(before) ? Math.max(known, chain) : 0;
    if (end === 0 && BEFORE_PLACE.test(before) && !TOWN.at(keys, start)[0]) {
      for (let at = start; at < start + MAX_WORDS; at++) {
        if (isCapital(written[at])) {
          end = at + 1;
        } else if (end === 0 || !SMALL_WORD.test(keys[at] ?? '')) {
          break;
        }
      }
    }
    if (end > 0) {
      const name = (chain > known && chainAt(words, start)) || asName(written.slice(start, end));
      return {
        name,
        isAlone: end === keys.length && keys.slice(0, start).every((key) => BEFORE_NAME.test(key)),
      };
    }
  }
  return null;
}
