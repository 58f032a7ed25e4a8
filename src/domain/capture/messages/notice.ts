import type { CaptureContext } from '../entries';
import { dayWritten } from './days';
import { has, isInName, type Part, says } from './sentences';
import { givesCode, partsOf, type Statement } from './statement';

/** "Status: declined" is no longer than this, and a footer's small print is. */
const MAX_STATUS_PARTS = 5;

function hasTimeOrBalance(message: Statement[]): boolean {
  return message.some(({ balance, parts }) => balance ?? parts.some(({ kind }) => kind === 'time'));
}

/** It has what a payment that was made has: a card's digits, a time or a new balance. */
function isDone(message: Statement[]): boolean {
  return hasTimeOrBalance(message) || partsOf(message).some(({ kind }) => kind === 'masked');
}

function cuesOf(statements: Statement[]): Part[] {
  return statements.flatMap(({ parts }) => parts.filter((_, index) => !isInName(parts, index)));
}

/** It was refused or is held up, and the message is not about the money coming back. */
function hasFailed(lead: Part[], core: Statement, after: Statement[]): boolean {
  const status = after.filter(
    ({ parts }, index) => parts.length <= MAX_STATUS_PARTS || (index === 0 && !core.verb),
  );
  const isGivenBack =
    /^(credited|re[fv]|abonad|acreditad)/.test(core.verb?.word ?? '') ||
    says(
      lead.find((part) => says(part, 'refund', 'outgoing', 'movement')),
      'refund',
    );
  return has([...lead, ...cuesOf(status)], 'failed') && !isGivenBack;
}

/** "You will have paid", "get up to 50 credited". */
function isAnnounced({ parts, verb }: Statement): boolean {
  return parts.some(
    (part, index) =>
      says(part, 'pending', 'offer') &&
      !isInName(parts, index) &&
      /^(will|sera|when you|up ?to)/.test(part.word) &&
      part.start < (verb?.start ?? 0),
  );
}

/** A day that is still to come, with no time of day and no new balance. */
function isDatedAhead(message: Statement[], core: Statement, context: CaptureContext): boolean {
  const date = core.parts.find(({ kind }) => kind === 'date');
  const [currency = null, other] = core.sum?.currency?.codes ?? [];
  return (
    date !== undefined &&
    !hasTimeOrBalance(message) &&
    dayWritten(date.word, other ? null : currency, context).isAhead
  );
}

/** "Funds of 500 are available on your card": it says how things stand, and names no movement. */
function isStanding(message: Statement[], core: Statement): boolean {
  const parts = partsOf(message);
  return (
    has(cuesOf([core]), 'standing') &&
    !has(core.parts, 'at') &&
    !has(parts, 'outgoing', 'incoming', 'movement', 'left', 'came') &&
    !parts.some(({ word }) => /^(success|exitos|approved|aprobad)/.test(word))
  );
}

/** "Tu pago para no generar intereses": the sum is wanted for something that is still to be done. */
function hasPurpose({ parts }: Statement): boolean {
  return parts.some(
    ({ word }, index) =>
      word === 'para' && /^(no|[a-z]{2,}[aei]r)$/.test(parts[index + 1]?.text ?? ''),
  );
}

/** "Pay in 40 by tonight" and "total due 600" are so whatever the sentences before have told. */
function asksForSum(message: Statement[], core: Statement): boolean {
  const isUrged = says(core.parts[0], 'urges') && !hasTimeOrBalance(message);
  return !core.verb && (isUrged || has(cuesOf([core]), 'pending'));
}

/** A code, a refusal, an offer, a reminder or a report, whose sum is in `core`. */
export function isNotice(message: Statement[], core: Statement, context: CaptureContext): boolean {
  const upToCore = message.slice(0, message.indexOf(core) + 1);
  const after = message.slice(upToCore.length);
  const lead = cuesOf(upToCore);
  const isUnmoved =
    !upToCore.some(({ verb }) => verb) &&
    (has(lead, 'pending', 'offer') ||
      (!isDone(message) && has(cuesOf(after), 'offer')) ||
      isDatedAhead(message, core, context) ||
      hasPurpose(core) ||
      isStanding(message, core));
  return (
    message.some(givesCode) ||
    hasFailed(lead, core, after) ||
    (has(core.parts, 'period') && !isDone([core])) ||
    isUnmoved ||
    asksForSum(message, core) ||
    isAnnounced(core)
  );
}
