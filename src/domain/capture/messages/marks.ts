import { fold } from '../../text';
import { MONTH_NAMES } from './days';

/**
 * `masked` is an account's number with most of it hidden, and `code` any other mix of letters and
 * digits. `handle` is a payment address such as shop@bank.
 */
const KINDS = [
  'link',
  'handle',
  'date',
  'time',
  'masked',
  'code',
  'number',
  'word',
  'sign',
] as const;

/** The smallest piece of a message. */
export interface Mark {
  kind: (typeof KINDS)[number];
  /** In lower case, without accents or apostrophes. */
  word: string;
  start: number;
  end: number;
}

const MONTH = `(?:${MONTH_NAMES.join('|')})(?![a-z])`;
/** A year, unless it is the hour of a time or the start of an amount. */
const YEAR = String.raw`(?:20\d\d|\d\d)(?!\d|[:.,]\d)`;
const ENDS_NUMBER = String.raw`(?![-/]?\d)`;
const HIDDEN = '[x*•·#]';

const PATTERNS: Record<Mark['kind'], string> = {
  link: String.raw`https?://\S+`,
  handle: String.raw`[a-z\d][\w.-]{0,60}@[a-z]+`,
  date: [
    String.raw`20\d\d[-/.:]\d\d?[-/.:]\d\d?(?!\d)`,
    String.raw`\d\d?[-/.]\d\d?[-/.](?:20)?\d\d(?!\d)`,
    String.raw`\d\d?(?:st|nd|rd|th)?(?: de | of |[-/ ])?${MONTH}(?:\.?(?: del? |, ?|[-/' ])?(?:20\d\d|${YEAR}))?`,
    String.raw`${MONTH}\.?[-/ ] ?\d\d?(?:st|nd|rd|th)?(?!\d|[:.,]\d\d(?!\d))(?:(?:, ?|[-/ ])20\d\d)?`,
    String.raw`\d\d?/\d\d?(?![\d/])|\d\d-\d\d(?![\d-])`,
  ].join('|'),
  time: String.raw`\d\d?:\d\d(?::\d\d)?(?: ?[ap]\.? ?m\b)?`,
  masked: String.raw`\d{0,6}(?:${HIDDEN}{2,20}[- ]?){1,4}\d{2,8}|(?:[x*•]|\.{2,4})-?\d{3,6}(?![\d,]|\.\d)`,
  code: String.raw`[a-z]{1,12}\d{1,20}[a-z]{1,12}\d[a-z\d]*|\d{1,20}[a-z]{1,12}\d[a-z\d]*`,
  // Only well-formed groups, since a date may follow a sum with just a comma between.
  number: [
    String.raw`\d{1,3}(?: \d{3}){1,4}[.,]\d\d(?!\d)`,
    String.raw`\d{1,3}(?:[,'’]\d{2,3}){0,5}[,'’]\d{3}(?:\.\d{1,4})?(?!\d)`,
    String.raw`\d{1,3}(?:[.'’]\d{3}){1,5}(?:,\d\d?)?${ENDS_NUMBER}`,
    String.raw`\d+(?:\.\d{1,4}(?!\d)|,\d\d?${ENDS_NUMBER})?|\B\.\d\d?(?![.,]?\d)`,
  ].join('|'),
  word: String.raw`[a-z]+(?:['’][a-z]+)*`,
  sign: String.raw`[$€£¥₹₦₱₩₡₲₵৳₺¢%@+.,;:!?()|\n]`,
};

const MARK = new RegExp(KINDS.map((kind) => `(${PATTERNS[kind]})`).join('|'), 'g');

export function marksOf(text: string): Mark[] {
  // Letter by letter, so that every position is that of the text.
  const plain = text.replace(/[A-ZÀ-ÿ]+/g, fold);
  return Array.from(plain.matchAll(MARK), (found) => {
    const [written] = found;
    const kind = KINDS[found.indexOf(written, 1) - 1] ?? 'sign';
    const word = kind === 'word' ? written.replace(/['’]/g, '') : written;
    return { kind, word, start: found.index, end: found.index + written.length };
  });
}
