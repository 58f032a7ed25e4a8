import { type Part, says } from './sentences';
import { givesCode, isOtherCurrency, opensWithSender, partsOf, type Statement } from './statement';

/** How many words a line needs to be a message that names no sum, and not a heading. */
const MIN_NOTICE_PARTS = 7;

function openingOf({ parts }: Statement): string {
  return parts
    .slice(0, 3)
    .map(({ kind, word }) => (kind === 'word' ? word : kind))
    .join(' ');
}

/** A sentence that a message can be built around. */
function isCore(statement: Statement, isFirst: boolean): boolean {
  const { sum, fee, balance, verb, breaks, parts } = statement;
  const isLine = (isFirst || breaks > 0) && parts.length >= MIN_NOTICE_PARTS;
  const isOwnMatter = (part: Part): boolean =>
    says(part, 'failed') ||
    ((balance !== undefined || opensWithSender(parts)) && says(part, 'offer', 'pending'));
  return (
    sum !== undefined ||
    Boolean(fee && verb) ||
    givesCode(statement) ||
    (isLine && ((isFirst && balance !== undefined) || parts.some(isOwnMatter)))
  );
}

function differ(first: Statement, second: Statement, kind: Part['kind']): boolean {
  const [one, other] = [first, second].map(({ parts }) => parts.find((part) => part.kind === kind));
  return one !== undefined && other !== undefined && one.word !== other.word;
}

function saysMoved({ verb, parts }: Statement): boolean {
  return Boolean(verb) || parts.some((part) => says(part, 'outgoing', 'incoming', 'movement'));
}

/** An email gives its sum in the subject and again below, and a message may end on an advertisement. */
function isSameMessage(core: Statement, next: Statement, between: Statement[]): boolean {
  if (openingOf(core) === openingOf(next)) {
    return false;
  }
  const isOnSameLine = [...between, next].every(({ breaks }) => breaks === 0);
  // In an email a heading, such as "Your card was declined", may stand over the sum.
  const isDetail =
    !core.sum &&
    !core.fee &&
    !core.balance &&
    !givesCode(core) &&
    ![...between, next].some(({ verb }) => verb) &&
    !saysMoved(next);
  if (!core.sum || !next.sum) {
    return isDetail || (isOnSameLine && !(core.sum ? givesCode(next) : next.verb));
  }
  const isAside = next.parts.some((part) => says(part, 'offer', 'fee'));
  if (isOnSameLine && (isAside || !saysMoved(next))) {
    return true;
  }
  // A field below may give the total, or the sum in the account's currency.
  const label = next.parts.findLast((part) => part.cues[0]);
  const isField =
    says(label, 'amount') &&
    [...between, next].every((each) => each.breaks < 2 && !saysMoved(each));
  if (isField && (label?.word === 'total' || isOtherCurrency(next.sum, core.sum))) {
    return true;
  }
  if (core.sum.word === next.sum.word) {
    const isWhole = [core, next].every(({ parts }) => parts.some((part) => says(part, 'at', 'to')));
    const isOther = differ(core, next, 'date') || differ(core, next, 'time');
    return !isOther && !differ(core, next, 'masked') && !(isWhole && namesDiffer(core, next));
  }
  return false;
}

function namesDiffer(first: Statement, second: Statement): boolean {
  const [one = [], other = []] = [first, second].map(({ parts }) =>
    parts.filter((_, index) => says(parts[index - 1], 'at', 'to')).map(({ word }) => word),
  );
  return !one.some((word) => other.includes(word));
}

const FIELDS: ((part: Part) => boolean)[] = [
  ({ kind }) => kind === 'masked',
  ({ kind }) => kind === 'date',
  (part) => says(part, 'greeting'),
];

/** How many of the sentences between two cores still belong to the first. */
function cutBetween(message: Statement[], between: Statement[], next: Statement): number {
  const gaps = [...between, next];
  const opening = message[0] && openingOf(message[0]);
  const told = partsOf(message);
  const isHeading = ({ parts }: Statement): boolean =>
    parts.length <= 3 &&
    parts.every(({ kind }) => kind !== 'money') &&
    parts.some((part) => says(part, 'left', 'outgoing', 'incoming', 'greeting'));
  const isRepeated = ({ parts }: Statement, index: number): boolean =>
    FIELDS.some(
      (isField) =>
        parts.some(isField) && [...told, ...partsOf(between.slice(0, index))].some(isField),
    );
  const opens = gaps.findIndex(
    (statement, index) =>
      openingOf(statement) === opening ||
      (statement.breaks > 0 && (isHeading(statement) || isRepeated(statement, index))),
  );
  const reach = gaps.slice(0, opens < 0 ? undefined : opens + 1).map(({ breaks }) => breaks);
  const widest = Math.min(2, Math.max(...reach));
  return reach.findLastIndex((breaks) => breaks >= widest);
}

/** Cuts a paste into its messages, with or without empty lines or line breaks between them. */
export function splitMessages(statements: Statement[]): Statement[][] {
  const messages: Statement[][] = [];
  let message: Statement[] = [];
  let between: Statement[] = [];
  let core: Statement | undefined;
  for (const statement of statements) {
    if (!isCore(statement, statement === statements[0])) {
      between.push(statement);
      continue;
    }
    if (core && !isSameMessage(core, statement, between)) {
      const own = between.splice(0, cutBetween(message, between, statement));
      messages.push([...message, ...own]);
      [message, core] = [[], undefined];
    }
    message.push(...between, statement);
    between = [];
    core = core?.sum ? core : statement;
  }
  return [...messages, [...message, ...between]];
}
