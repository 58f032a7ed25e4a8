import type { CurrencyName } from '../words/currencies';
import { type Cue, CUES } from './cues';
import { figureAt, type Marked } from './figures';
import { type Mark, marksOf } from './marks';

/** A mark, or several that make one phrase or one sum of money. */
export interface Part extends Omit<Mark, 'kind'> {
  kind: Mark['kind'] | 'money';
  /** As it was written. For money, `word` is its digits. */
  text: string;
  cues: Cue[];
  currency?: CurrencyName;
}

export interface Sentence {
  /** The whole paste, which the parts' positions count in. */
  source: string;
  parts: Part[];
  /** How many line breaks come before it. */
  breaks: number;
}

export function says(part: Part | undefined, ...cues: Cue[]): boolean {
  return part !== undefined && part.cues.some((cue) => cues.includes(cue));
}

const MAX_NAME_WORDS = 3;

export function has(parts: Part[], ...cues: Cue[]): boolean {
  return parts.some((part) => says(part, ...cues));
}

/** A word in a shop's name is no cue: "at GET FIT", "to Will". */
export function isInName(parts: Part[], index: number): boolean {
  const near = parts.slice(Math.max(0, index - MAX_NAME_WORDS), index + 1);
  const lead = near.findLast(({ text }) => !/^[A-Z]/.test(text));
  const isFirstName = parts[index]?.text === 'Will';
  return isFirstName || (lead !== parts[index] && says(lead, 'at', 'to', 'from', 'about'));
}

function partAt(marked: Marked, index: number): { part: Part; next: number } {
  const { text, marks, words } = marked;
  const mark = marks[index] as Mark;
  const figure = figureAt(marked, index);
  const found = figure ? [] : CUES.at(words, index);
  const next = figure?.end ?? found[0]?.end ?? index + 1;
  const end = marks[next - 1]?.end ?? mark.end;
  const part: Part = {
    kind: figure ? 'money' : mark.kind,
    word: figure?.digits ?? words.slice(index, next).join(' '),
    text: text.slice(mark.start, end),
    start: mark.start,
    end,
    cues: found.filter((cue) => cue.end === next).map(({ value }) => value),
    currency: figure?.currency,
  };
  return { part, next };
}

/** Banks often leave out the space after a full stop, and put stops in "Avl.Bal" and "SHOP.COM". */
function endsSentence(text: string, stop: Part, before: Part | undefined): boolean {
  if (stop.word !== '.') {
    return stop.word === '!' || stop.word === '?';
  }
  const isShortened = says(before, 'shortened') || /^[a-z]$/.test(before?.word ?? '');
  const following = text.slice(stop.end, stop.end + 3);
  return !isShortened && /^(\s|$|[A-Z][a-z ])/.test(following) && !/^Com?\b/.test(following);
}

export function sentencesOf(pasted: string): Sentence[] {
  // Some banks write in bold or wide letters, to pass filters.
  const text = pasted.normalize('NFKC');
  const marks = marksOf(text);
  const marked = { text, marks, words: marks.map(({ word }) => word) };
  const sentences: Sentence[] = [];
  let open: Sentence = { source: text, parts: [], breaks: 0 };
  for (let index = 0; index < marks.length;) {
    const { part, next } = partAt(marked, index);
    const isBreak = part.word === '\n';
    const isEnd = isBreak || (part.kind === 'sign' && endsSentence(text, part, open.parts.at(-1)));
    if (!isEnd) {
      open.parts.push(part);
    } else if (open.parts.length > 0) {
      sentences.push(open);
      open = { source: text, parts: [], breaks: 0 };
    }
    open.breaks += Number(isBreak);
    index = next;
  }
  return open.parts.length > 0 ? [...sentences, open] : sentences;
}
