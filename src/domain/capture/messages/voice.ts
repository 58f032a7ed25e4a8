import { SENSES } from '../lexicon';
import { accountsIn } from './accounts';
import { type Part, says } from './sentences';
import { givesCode, opensWithSender, partsOf, type Statement } from './statement';

/** The points from which a text is a bank's, and from which it is even with "my" or "I" in it. */
const BANKS = { likely: 3, certain: 6 };
const MAX_JARGON_POINTS = 3;

function isInCapitals({ kind, text }: Part): boolean {
  return kind === 'word' && /^[A-Z]{3}/.test(text);
}

function pointsOf(message: Statement[], parts: Part[]): number {
  const has = (kind: Part['kind']): boolean => parts.some((part) => part.kind === kind);
  const sum = message.find((statement) => statement.sum)?.sum;
  const hasFigure = has('money') || sum !== undefined;
  const isAddressed = parts.some((part) => says(part, 'you', 'yours', 'advice'));
  const clues: [points: number, holds: boolean][] = [
    [3, message.some(givesCode)],
    [2, accountsIn(parts).length > 0],
    [2, isAddressed && hasFigure],
    [2, sum !== undefined && message.some(({ balance }) => balance?.currency)],
    [2, has('date') && has('time') && hasFigure],
    [2, hasFigure && parts.some((part) => says(part, 'failed'))],
    [1, sum !== undefined && parts.some((part) => says(part, 'came') && says(part, 'yours'))],
    [1, isAddressed && parts.some((part) => says(part, 'offer'))],
    [1, opensWithSender(parts) || says(parts[0], 'greeting')],
    [1, has('link') || has('code') || has('handle')],
    [1, parts.some(({ kind, text }) => kind === 'money' && /[.,]\d\d|[A-Z]/.test(text))],
    [1, parts.some(isInCapitals) && parts.some(({ text }) => /[a-z]/.test(text))],
  ];
  const jargon = new Set(parts.filter((part) => says(part, 'jargon')).map(({ word }) => word));
  return clues.reduce(
    (points, [worth, holds]) => points + (holds ? worth : 0),
    Math.min(jargon.size, MAX_JARGON_POINTS),
  );
}

/** "Remind me to call about card 1234". A bank's "Reminder: your bill" speaks to its reader. */
function asksForTask(parts: Part[]): boolean {
  const words = parts.slice(0, 5).flatMap(({ word }) => word.split(' '));
  const [opening] = SENSES.at(words, 0).filter(({ value }) => value.role === 'newTask');
  return (
    opening !== undefined &&
    !parts.some((part) => says(part, 'yours') || (says(part, 'jargon') && says(part, 'pending')))
  );
}

/** Whether a bank wrote this, and not the user. */
export function isFromBank(message: Statement[]): boolean {
  const parts = partsOf(message);
  const isPersonal = parts.some(
    (part, index) => says(part, 'me') && (index === 0 || /^([a-z]|I\b)/.test(part.text)),
  );
  const needed = isPersonal || asksForTask(parts) ? BANKS.certain : BANKS.likely;
  return pointsOf(message, parts) >= needed;
}
