import type { CaptureContext } from '../entries';
import { isNotice } from './notice';
import { has, isInName, type Part, says } from './sentences';
import { partsOf, type Statement } from './statement';

/** Money that a message says has moved. */
export interface Movement {
  sum: Part;
  /** The sentence that gives the sum. */
  core: Statement;
  isOut: boolean;
  /** The reader's payment has reached a card or a biller. */
  isSettlement: boolean;
}

/** "Into your Northbank savings account". */
const MAX_ACCOUNT_WORDS = 5;

/** "DR" or "CR" beside the sum or its label, or a plus or minus before it. */
function markedWay({ parts, source }: Statement, sum: Part): boolean | undefined {
  const index = parts.indexOf(sum);
  const beside = [parts[index + 1], ...parts.slice(Math.max(0, index - 3), index)];
  const mark = beside.find((part) => part?.word === 'dr' || part?.word === 'cr');
  const [, sign] =
    /(?:^|\s)([+−-])$/.exec(source.slice(Math.max(0, sum.start - 2), sum.start)) ?? [];
  return mark ? mark.word === 'dr' : sign ? sign !== '+' : undefined;
}

function namesYours(parts: Part[], way: (part: Part) => boolean): boolean {
  return parts.some(
    (part, index) =>
      way(part) &&
      says(parts[index + 1], 'yours') &&
      has(parts.slice(index + 2, index + 2 + MAX_ACCOUNT_WORDS), 'account'),
  );
}

/** Whether these words say that money left. Undefined where they do not say. */
function wayOf(parts: Part[], verb: Part | undefined): boolean | undefined {
  const own = parts.filter((_, index) => !isInName(parts, index));
  const sure = own.find((part) => says(part, 'surelyIn', 'surelyOut'));
  const isOutFirst = verb?.word === 'debited' && verb.start < (sure?.start ?? 0);
  if (sure && !isOutFirst) {
    return says(sure, 'surelyOut');
  }
  const isIntoYours =
    namesYours(parts, (part) => says(part, 'to')) &&
    !namesYours(parts, (part) => says(part, 'from'));
  if (verb) {
    const isMoved = /^(sent|paid|tr[af]|envi)/.test(verb.word);
    // "Tu pago a Edenor fue acreditado": it arrived at the other end.
    const isYourPayment =
      !isIntoYours &&
      own.some(
        (part, index) =>
          part.start < verb.start &&
          /^(your payment|pago)$/.test(part.word) &&
          (says(part, 'yours') || says(own[index - 1], 'yours')),
      );
    return (says(verb, 'left') || isYourPayment) && !(isMoved && isIntoYours);
  }
  const noun = own.find((part) => says(part, 'outgoing', 'incoming'));
  const isPaidIn =
    isIntoYours &&
    /^(payment|pago)$/.test(noun?.word ?? '') &&
    own.every((part) => part === noun || !says(part, 'outgoing'));
  if (noun && !isPaidIn) {
    return says(noun, 'outgoing');
  }
  return isIntoYours ? false : undefined;
}

/** "Transfer from Ana" came, and any other transfer or use of a card left. */
function usualWay(message: Statement[], core: Statement): boolean | undefined {
  const parts = partsOf(message);
  const isFromSomeone = core.parts.some((part, index) => {
    const next = core.parts[index + 1];
    return says(part, 'from') && next?.kind === 'word' && !next.cues[0] && /^[A-Z]/.test(next.text);
  });
  if (has(parts, 'movement')) {
    return !isFromSomeone || has(core.parts, 'at', 'to');
  }
  const isByCard = has(parts, 'card', 'creditCard') || parts.some(({ kind }) => kind === 'masked');
  const isSuccess = core.parts.some(({ word }) => /^(success|exitos|con exito)/.test(word));
  return isByCard || isSuccess || has(core.parts, 'at') ? true : undefined;
}

/** "We received your payment", "payment of 300 received on your credit card". */
function isSettlement(parts: Part[], verb: Part | undefined): boolean {
  const isPayment = parts.some(({ word }) => /(^| )(payment|pago)$/.test(word));
  const isReceived =
    says(verb, 'came') || parts.some(({ word }) => /^(posted|aplicado)$/.test(word));
  const isThanked = parts.some((part) => says(part, 'settled') && !says(part, 'yours'));
  return (
    !has(parts, 'refund') &&
    (isThanked || (isPayment && isReceived && has(parts, 'creditCard', 'settled')))
  );
}

/** Null for a notice: a code, a refusal, an offer, a reminder, or a balance alone. */
export function movementOf(message: Statement[], context: CaptureContext): Movement | null {
  const core =
    message.find(({ sum, verb }) => sum?.currency && verb) ??
    message.find(({ sum }) => sum?.currency) ??
    message.find(({ sum }) => sum) ??
    message.find(({ fee, verb }) => fee && verb);
  const sum = core?.sum ?? core?.fee;
  if (!core || !sum || isNotice(message, core, context)) {
    return null;
  }
  if (isSettlement(core.parts, core.verb)) {
    return { sum, core, isOut: true, isSettlement: true };
  }
  const others = message.filter(
    (statement) => statement !== core && !has(statement.parts, 'offer', 'pending'),
  );
  const isOut =
    markedWay(core, sum) ??
    wayOf(core.parts, core.verb) ??
    others.map(({ parts, verb }) => wayOf(parts, verb)).find((way) => way !== undefined) ??
    usualWay(message, core);
  return isOut === undefined ? null : { sum, core, isOut, isSettlement: false };
}
