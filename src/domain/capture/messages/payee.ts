import type { Cue } from './cues';
import type { Movement } from './movement';
import { type Part, says } from './sentences';
import type { Statement } from './statement';

const MAX_NAME_PARTS = 12;
const MAX_NAME_LENGTH = 80;
/** A longer number is a telephone's or a reference, and no part of a name. */
const MAX_NAME_DIGITS = 5;

// prettier-ignore
const ENDS_NAME: Cue[] = [
  'left', 'came', 'balance', 'amount', 'account', 'card', 'creditCard', 'ending', 'yours', 'you', 'jargon', 'advice',
];
const JOINS: Cue[] = ['grammar', 'at', 'to', 'from', 'about'];

function isLowerCase({ text }: Part): boolean {
  return /^[a-zà-ÿ]/.test(text);
}

function fitsName(part: Part, isLabelled: boolean): boolean {
  if (part.kind === 'sign') {
    return /^[.+@]$/.test(part.word);
  }
  if (part.kind === 'number') {
    return isLabelled || part.word.length <= MAX_NAME_DIGITS;
  }
  if (part.kind === 'word') {
    const isCue =
      part.cues.length > 0 && isLowerCase(part) && !/^(de|del|la|of|y)$/.test(part.word);
    return isLabelled ? !says(part, 'balance', 'amount') : !isCue && !says(part, ...ENDS_NAME);
  }
  return part.kind === 'handle' || part.kind === 'code';
}

/** The name that starts at `from`, without the small words at its ends. */
function nameFrom({ parts, source }: Statement, from: number, isLabelled = false): string | null {
  const start = from + Number(/^(vpa|:)$/.test(parts[from]?.word ?? ''));
  const run = parts.slice(start, start + MAX_NAME_PARTS);
  const stop = run.findIndex((part) => !fitsName(part, isLabelled));
  const name = stop < 0 ? run : run.slice(0, stop);
  const last = name.findLast((part) => part.kind !== 'sign' && !says(part, ...JOINS));
  const isName = name.some(
    (part) => part.kind === 'handle' || (part.kind === 'word' && !says(part, ...JOINS)),
  );
  // "At Northbank card 1234" names the reader's own card.
  const isOwnAccount = !isLabelled && says(run[stop], 'account', 'card', 'creditCard', 'ending');
  return last && isName && !(isOwnAccount && says(parts[from - 1], 'from', 'about'))
    ? source.slice(name[0]?.start, last.end)
    : null;
}

function nameAfter(statements: Statement[], cue: Cue, isLabel = false): string | null {
  for (const [position, statement] of statements.entries()) {
    const { parts } = statement;
    for (const [index, part] of parts.entries()) {
      const isLabelled =
        parts[index + 1]?.word === ':' || (index === 0 && !/^[a-z]/.test(parts[1]?.text ?? ''));
      if (!says(part, cue) || (isLabel && !isLabelled)) {
        continue;
      }
      // In an email's table the value may stand on the next line.
      const below = isLabel && index >= parts.length - 2 && statements[position + 1];
      const name =
        nameFrom(statement, index + 1, isLabel) ?? (below ? nameFrom(below, 0, true) : null);
      if (name) {
        return name;
      }
    }
  }
  return null;
}

/** "Ana Ruiz sent you", "debited for 50; CORNER SHOP credited". */
function subjectOf(statement: Statement, isOut: boolean): string | null {
  const { parts } = statement;
  const verb = parts.findIndex((part) => (isOut ? says(part, 'came') : says(part, 'surelyIn')));
  const before = parts.slice(0, Math.max(0, verb));
  const start = before.findLastIndex((part) => !fitsName(part, false)) + 1;
  return start < verb ? nameFrom({ ...statement, parts: before }, start) : null;
}

/** A line of a terse message that holds only a name. */
function bareLine(message: Statement[]): string | null {
  const lines = message.filter(
    ({ parts }, index) =>
      (message[index + 1]?.breaks ?? 1) > 0 &&
      (index === 0 || (message[index]?.breaks ?? 0) > 0) &&
      parts.every((part) => fitsName(part, true) && !says(part, 'greeting', 'advice', 'yours')) &&
      parts.some(({ kind, cues }) => kind === 'word' && cues.length === 0),
  );
  const line = lines.find((statement) => statement !== message[0]) ?? lines[0];
  return line ? nameFrom(line, 0, true) : null;
}

/** Who was paid, or who paid. Empty where the message does not say. */
export function payeeOf(message: Statement[], { core, sum, isOut }: Movement): string {
  const near = [core, ...message.filter((other) => other.verb ?? other.sum?.word === sum.word)];
  const name =
    nameAfter(message, 'payee', true) ??
    (isOut ? (nameAfter(near, 'at') ?? nameAfter(near, 'to')) : nameAfter(near, 'from')) ??
    subjectOf(core, isOut) ??
    nameAfter(message, 'details', true) ??
    nameAfter(message, isOut ? 'at' : 'from', true) ??
    nameAfter(message, 'to', true) ??
    (says(core.verb, 'you') ? nameAfter([core], 'left') : null) ??
    nameAfter([core], 'about') ??
    nameAfter([core], isOut ? 'from' : 'at') ??
    bareLine(message) ??
    nameAfter([core], isOut ? 'outgoing' : 'incoming');
  return (name ?? '').replace(/\s+/g, ' ').slice(0, MAX_NAME_LENGTH);
}
