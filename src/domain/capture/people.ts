import { type Amount, readAmount } from './amounts';
import { findCategories } from './categories';
import type { Named } from './entries';
import type { Line } from './line';
import { readNumber } from './numbers';
import { once } from './once';
import type { Found } from './phrases';
import { isWord, wordsOf } from './tokens';
import type { Role } from './words/roles';

/** Some words about how a cost is shared. A clause may have several. */
export interface SharingWords {
  people?: string[];
  /** Between how many, the user included. */
  ways?: number;
  own?: Amount;
  paidBy?: string;
}

/** No name, even with a capital. */
// prettier-ignore
const NEVER_NAMES: Role[] = ['self', 'other', 'small', 'joiner', 'filler', 'account', 'accountNoun', 'day', 'weekday', 'shared'];

const knownNames = once((people: Named[]) =>
  people
    .map(({ name }) => ({ name, words: wordsOf(name) }))
    .sort((first, second) => second.words.length - first.words.length),
);

function capitalized(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Someone the user knows, by their whole name, or by a first name that only they have. */
function readKnown(line: Line, index: number): Found<string> | null {
  const known = line.setting.people ? knownNames(line.setting.people) : [];
  const namesakes = known.filter(({ words }) => words[0] === line.word(index));
  const whole = namesakes.find(({ words }) =>
    words.every((word, at) => line.word(index + at) === word),
  );
  const isOtherSurname = /^[A-ZÁÉÍÓÚ][a-zà-ÿ]/.test(line.tokens[index + 1]?.text ?? '');
  if (whole) {
    return { value: whole.name, end: index + whole.words.length };
  }
  return namesakes[0] && !namesakes[1] && !isOtherSurname
    ? { value: namesakes[0].name, end: index + 1 }
    : null;
}

/** A recogniser may give no capitals, and the first word of a line has one whatever it is. */
function couldBeName(line: Line, index: number, isRelation: boolean): boolean {
  const token = line.tokens[index];
  // With a capital in mid-line, "Al" is no Spanish "al".
  const isProper = index > 0 && /^[A-Z][a-z]/.test(token?.text ?? '');
  const roles = (line.senses[index] ?? [])
    .filter(({ value }) => !isProper || value.language === line.language)
    .map(({ value }) => value.role);
  const [thing] = findCategories([line.word(index)], line.language);
  if (
    !token ||
    !isWord(token) ||
    thing?.language === null ||
    roles.some((role) => NEVER_NAMES.includes(role))
  ) {
    return false;
  }
  const isCapital = token.text !== token.text.toLowerCase();
  const isCommon =
    roles.some((role) => role === 'detail' || role === 'payer') || thing !== undefined;
  if (isRelation) {
    return thing === undefined || thing.vague || line.word(index) === 'papa';
  }
  return isCapital
    ? index > 0 || !isCommon || line.word(index) === 'bill'
    : roles.length === 0 && !thing;
}

/** "Sam", "Ana María", "my brother". */
export function readName(line: Line, index: number): Found<string> | null {
  const isRelation = /^(my|mi)$/.test(line.word(index));
  const start = index + Number(isRelation);
  const known = readKnown(line, start);
  if (known || !couldBeName(line, start, isRelation)) {
    return known;
  }
  const isDouble =
    /^[A-ZÁÉÍÓÚ]/.test(line.tokens[start + 1]?.text ?? '') && couldBeName(line, start + 1, false);
  const end = start + 1 + Number(isDouble);
  return { value: capitalized(line.slice(start, end)), end };
}

/** "Sam, Ana and me". The user is in every list, and so is left out of it. */
function readNames(line: Line, index: number): Found<{ names: string[]; hasUser: boolean }> {
  const value = { names: [] as string[], hasUser: false };
  let end = index;
  for (let start = index; ;) {
    const isUser = /^(me|myself|i|yo|us)$/.test(line.word(start));
    const name = isUser || line.find('ownShare', start) ? null : readName(line, start);
    // In "with Sam and Ana paid me 20" the list ends before Ana.
    const isSubject = name && start > index && line.find('paidMe', name.end);
    if (!(isUser || name) || isSubject) {
      return { value, end };
    }
    value.hasUser ||= isUser;
    value.names.push(...(name ? [name.value] : []));
    end = name?.end ?? start + 1;
    start = end + Number(line.word(end) === ',');
    start += Number(/^(and|&|y|e)$/.test(line.word(start)));
    if (start === end) {
      return { value, end };
    }
  }
}

function readCompany(line: Line, index: number): Found<SharingWords> | null {
  const lead = line.find('among', index);
  const { value, end } = readNames(line, lead?.end ?? -1);
  const isShared = line.mentions('shared') || (lead?.value === 'all' && value.hasUser);
  return lead && isShared && end > lead.end ? { value: { people: value.names }, end } : null;
}

/** "Sam and I split", "Ana y yo dividimos". */
function readSharers(line: Line, index: number): Found<SharingWords> | null {
  const { value, end } = readNames(line, index);
  const verb = value.hasUser && value.names[0] ? line.find('shared', end) : null;
  return verb && { value: { people: value.names }, end: verb.end };
}

/** "3 ways", "entre 4", "between 4 of us". */
function readWays(line: Line, index: number): Found<SharingWords> | null {
  const lead = line.find('among', index);
  const count = readNumber(line, lead?.value === 'all' ? lead.end : index);
  if (!count || !Number.isInteger(count.value) || count.value < 2 || count.value >= 50) {
    return null;
  }
  const end = line.skip('ways', count.end);
  const isAmong = lead?.value === 'all';
  // "150 entre 3" is a sum to work out, unless something was bought.
  const isOfPurchase =
    isAmong &&
    end === line.words.length &&
    findCategories(line.words, line.language).length > 0 &&
    /^\d/.test(line.word(index - 1));
  return (line.mentions('shared') && (isAmong || end > count.end)) || isOfPurchase
    ? { value: { ways: count.value }, end }
    : null;
}

function readOwnShare(line: Line, index: number): Found<SharingWords> | null {
  const lead = line.find('ownShare', index);
  const own = lead && readAmount(line, lead.end);
  return own && index > 0 ? { value: { own: own.value }, end: own.end } : null;
}

/** "Sam owes me half", "half is Ana's", "Luis me debe la mitad". */
function readHalfOwed(line: Line, index: number): Found<SharingWords> | null {
  const lead = line.find('halfOf', index);
  const name = readName(line, lead?.end ?? index);
  const end = name && (lead ?? line.find('owesHalf', name.end))?.end;
  return end
    ? { value: { people: [name.value.replace(/['’]s$/, '')] }, end: Math.max(end, name.end) }
    : null;
}

/** "Sam paid", "paid by Sam", "pagó Ana". */
function readPayer(line: Line, index: number): Found<SharingWords> | null {
  if (!line.mentions('shared')) {
    return null;
  }
  const lead = line.find('paidBy', index);
  const isWritten = line.word(index) !== 'pago' || line.slice(index, index + 1).endsWith('ó');
  const name = readName(line, lead && isWritten ? lead.end : index);
  const verb = name && !lead && /^(paid|covered|pago|puso)$/.test(line.word(name.end));
  return name && (lead ?? verb)
    ? { value: { paidBy: name.value }, end: name.end + Number(verb) }
    : null;
}

export function readSharingWords(line: Line, index: number): Found<SharingWords> | null {
  if (line.mentions('owesHalf') || line.mentions('halfOf')) {
    return readHalfOwed(line, index);
  }
  if (!line.mentions('shared') && !line.mentions('among', 'all')) {
    return null;
  }
  const verb = line.find('shared', index);
  // The word that says so belongs with what follows it: "split with Sam", "dividido entre 3".
  const start = verb?.end ?? index;
  return (
    readSharers(line, index) ??
    readWays(line, start) ??
    readCompany(line, start) ??
    readOwnShare(line, index) ??
    readPayer(line, index) ??
    (verb && { value: {}, end: verb.end })
  );
}
