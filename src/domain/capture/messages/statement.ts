import { type Part, says, type Sentence } from './sentences';

/** What one sentence of a message puts forward. */
export interface Statement extends Sentence {
  /** The sum that it is about. */
  sum: Part | undefined;
  fee: Part | undefined;
  balance: Part | undefined;
  /** The first verb that says money has moved. */
  verb: Part | undefined;
}

const LINKS = /^(of|for|with|by|is|de|por|[:.])$/;

function isSum(parts: Part[], index: number): boolean {
  const { kind, word } = parts[index] as Part;
  if (kind !== 'number' || parts[index + 1]?.word === '%') {
    return kind === 'money';
  }
  const isLinked = LINKS.test(parts[index - 1]?.word ?? '');
  const lead = parts[index - (isLinked ? 2 : 1)];
  const isLabelled =
    says(lead, 'amount', 'balance') ||
    (says(lead, 'left', 'came') && (isLinked || says(lead, 'you')));
  const isWrittenAsSum = /^([\d ,.']+[.,]\d\d|\d{1,3}([.,]\d{3})+)$/.test(word);
  return isWrittenAsSum || (isLabelled && word.length < 10);
}

type Role = 'sum' | 'fee' | 'balance';

/** By the nearest label before the figure, which may be on the line above, or by the word after it. */
function roleOf(parts: Part[], index: number, above: Part[]): Role {
  const next = parts[index + 1];
  const isLabelOfNext = parts
    .slice(index + 2, index + 6)
    .some((_, offset) => isSum(parts, index + 2 + offset));
  // "You've spent 14.70 today" adds up the day.
  const isTally = next === parts.at(-1) && /^(today|hoy)$/.test(next?.word ?? '') && index === 1;
  if ((says(next, 'remains') && !isLabelOfNext) || isTally) {
    return 'balance';
  }
  const isLabelAbove =
    index === 0 && above.length <= 4 && above.every((_, at) => !isSum(above, at));
  const before = isLabelAbove ? above : parts.slice(0, index);
  const label = before.findLast(
    (part) =>
      part.kind === 'money' ||
      says(part, 'balance', 'fee', 'left', 'came', 'outgoing', 'incoming', 'movement', 'amount'),
  );
  // "Available amount" and "fee amount" are named by their first word.
  const named = says(label, 'amount') ? before[before.indexOf(label as Part) - 1] : label;
  return says(named, 'balance') ? 'balance' : says(named, 'fee') ? 'fee' : 'sum';
}

export function statementsOf(sentences: Sentence[]): Statement[] {
  return sentences.map((sentence, position) => {
    const advice = sentence.parts.findIndex((part) => says(part, 'advice'));
    const hasSumAfter = sentence.parts.slice(advice).some(({ kind }) => kind === 'money');
    const parts = advice < 0 || hasSumAfter ? sentence.parts : sentence.parts.slice(0, advice + 1);
    const figures: Partial<Record<Role, Part>> = {};
    parts.forEach((part, index) => {
      if (isSum(parts, index)) {
        const role = roleOf(parts, index, sentences[position - 1]?.parts ?? []);
        const isBetter = !figures[role] || (part.currency && !figures[role].currency);
        figures[role] = isBetter && /[1-9]/.test(part.word) ? part : figures[role];
      }
    });
    const verb = parts.find(
      (part, index) => says(part, 'left', 'came') && !says(parts[index - 1], 'modal'),
    );
    const { sum, fee, balance } = figures;
    return { ...sentence, parts, sum, fee, balance, verb };
  });
}

/** The sum again, in the currency that the account was charged in: "USD 12.00 (INR 1,020.00)". */
export function convertedSum(message: Statement[], sum: Part): Part | undefined {
  return message.flatMap(({ parts }, position) =>
    parts.filter(
      (part, index) =>
        isOtherCurrency(part, sum) &&
        roleOf(parts, index, message[position - 1]?.parts ?? []) === 'sum',
    ),
  )[0];
}

export function isOtherCurrency({ currency }: Part, sum: Part): boolean {
  const codes = sum.currency?.codes;
  return Boolean(currency && codes && !currency.codes.some((code) => codes.includes(code)));
}

export function partsOf(message: Sentence[]): Part[] {
  return message.flatMap(({ parts }) => parts);
}

/** "Auth code 4821" is a receipt's, and no secret. */
function isLedAsCode(parts: Part[], index: number): boolean {
  const owner = parts[index - 2];
  return (
    says(parts[index - 1], 'enter') &&
    !says(owner, 'jargon', 'movement') &&
    !/^(auth|approval)$/.test(owner?.word ?? '')
  );
}

/** "482913 is your code" and "use 482913 to pay $5", as against "never share your code". */
export function givesCode({ parts, sum, verb }: Statement): boolean {
  const cue = parts.find((part) => says(part, 'code'));
  const isCode = (part: Part, index: number): boolean =>
    /^\d{4,8}$/.test(part.word) &&
    part.kind === 'number' &&
    !says(parts[index - 1], 'ending', 'card', 'creditCard', 'account');
  return cue
    ? parts.some(isCode) || cue.start < (sum?.start ?? 0)
    : sum !== undefined &&
        !verb &&
        parts.some((part, index) => isLedAsCode(parts, index) && isCode(part, index));
}

export function opensWithSender(parts: Part[]): boolean {
  return parts.slice(1, 4).some(({ word }) => word === ':');
}
