import { type Day, daysBetween, toEpochDay } from '../../calendar/days';
import { seedCategoryId } from '../categories';
import { exponentOf } from '../currency';
import type { Payees } from './payees';
import { legOf } from './payment';
import { commonAmounts, type Side } from './sides';
import { allWithin, payeeOf, saysMoneyMoved, saysTransfer, shareWord } from './wording';

/** How strongly two sides look like one payment. Each point is worth about a digit of an amount. */
export interface Weight {
  points: number;
  isSure: boolean;
}

export interface Knowledge {
  payees: Payees;
  wordsOf: (note: string | null) => string[];
  /** Whether one file holds both rows. */
  shareFile: (firstId: string, secondId: string) => boolean;
  /** The days between a repeat's occurrences. */
  periodOf: (repeatId: string | null) => number;
  /** The day of an account's latest stated balance. */
  statedOn: (accountId: string) => Day | undefined;
  /** Whether the user types these words with this amount again and again. */
  isRoutine: (side: Side) => boolean;
}

/** A card payment can take this long to reach the statement. */
export const POSTING_DAYS = 5;

const SURE_POINTS = 4;
const DOUBT_POINTS = 2;
/** Above all the rest, so that an entry is matched with one copy of a row and not with each. */
const COPY_POINTS = 20;
const KINSHIP_POINTS = { named: 4, learned: 3, filed: 2, unknown: 0, unlike: -2 };
type Kinship = keyof typeof KINSHIP_POINTS;

const VAGUE_CATEGORIES = new Set([null, seedCategoryId('other'), seedCategoryId('other-income')]);
/** People have one or two of these a month, so the category alone says which is meant. */
const TELLING_CATEGORIES = new Set<string | null>([
  seedCategoryId('salary'),
  seedCategoryId('housing'),
]);
const TIPPED_CATEGORIES = new Set([
  null,
  seedCategoryId('food'),
  seedCategoryId('fun'),
  seedCategoryId('transport'),
  seedCategoryId('other'),
]);
const USUAL_TIPS = [10, 15, 18, 20, 25];

function weighed(points: number, mayBeSure: boolean): Weight | null {
  return points < DOUBT_POINTS ? null : { points, isSure: mayBeSure && points >= SURE_POINTS };
}

/** Many payments are of 40, and few of 43.17. */
function rarityOf(amount: number): number {
  return Math.min(4, String(amount).replace(/(99|0+)$/, '').length);
}

function filingKinship(first: string | null, second: string | null): Kinship {
  if (VAGUE_CATEGORIES.has(first) || VAGUE_CATEGORIES.has(second)) {
    return 'unknown';
  }
  return first === second ? 'filed' : 'unlike';
}

/** `isStrict` wants every word: "Amazon Prime" is not any charge from Amazon. */
function bankKinship(told: Side, banked: Side, known: Knowledge, isStrict = false): Kinship {
  const bankNote = banked.bank?.note ?? null;
  if (told.payment.type === 'transfer' && saysMoneyMoved(bankNote)) {
    return 'named';
  }
  const bankWords = known.wordsOf(bankNote);
  const words = known.wordsOf(told.payment.note);
  const heard = [...bankWords, ...known.wordsOf(banked.payment.note)];
  if ((isStrict ? allWithin : shareWord)(words, heard)) {
    return 'named';
  }
  const payee = known.payees.get(payeeOf(bankWords));
  if (words.some((word) => payee?.words.has(word))) {
    return 'learned';
  }
  const { categoryId, type } = told.payment;
  const filed = payee?.categoryIds.has(categoryId) ? categoryId : banked.payment.categoryId;
  return type === 'transfer' && filed ? 'unlike' : filingKinship(categoryId, filed);
}

/** A tip, a rounded figure or a bank's own rate. Null where the difference is none of those. */
function inexactPoints(told: Side, said: number, charged: number): number | null {
  const { categoryId, currency, type } = told.payment;
  const unit = 10 ** exponentOf(currency);
  const excess = charged - said;
  if (told.prices.length > 1) {
    return Math.abs(excess) <= said * 0.06 ? 1 : null;
  }
  if (said % unit === 0 && Math.abs(excess) < unit && Math.abs(excess) <= said * 0.05) {
    return 0.5;
  }
  if (type !== 'expense' || excess <= 0 || !TIPPED_CATEGORIES.has(categoryId)) {
    return Math.abs(excess) <= said * 0.03 ? -1 : null;
  }
  const isUsualTip = USUAL_TIPS.some((share) => Math.abs(excess - (said * share) / 100) < 1);
  const keepsCents = excess % unit === 0 && said % unit !== 0;
  return isUsualTip || keepsCents ? 1.5 : -1.5;
}

function weighTypedAndBank(typed: Side, banked: Side, known: Knowledge): Weight | null {
  const [said = 0, charged = 0] = commonAmounts(typed, banked) ?? [];
  const amountPoints = said === charged ? rarityOf(said) : inexactPoints(typed, said, charged);
  if (amountPoints === null) {
    return null;
  }
  const kinship = bankKinship(typed, banked, known);
  const lag = banked.epochDay - typed.epochDay;
  // People type a payment a day or two late without changing its date.
  const daysOff = lag < 0 ? 0.5 - lag / 2 : Math.max(0, lag - POSTING_DAYS);
  const isOwn = typed.accountId === banked.accountId;
  const isGuess = typed.payment.accountGuessed && typed.accountId === typed.payment.accountId;
  const accountPoints = isOwn ? 1 : isGuess || typed.bill ? 0 : -2;
  const points = amountPoints + KINSHIP_POINTS[kinship] + accountPoints - daysOff;
  return weighed(points, isOwn || (accountPoints === 0 && KINSHIP_POINTS[kinship] > 0));
}

function billKinship(bill: Side, typed: Side, known: Knowledge, isExact: boolean): Kinship {
  const [billWords, words] = [
    known.wordsOf(bill.bill?.note ?? null),
    known.wordsOf(typed.payment.note),
  ];
  const isSameWords = allWithin(words, billWords) || (isExact && shareWord(words, billWords));
  const areTransfers = bill.payment.type === 'transfer' && typed.payment.type === 'transfer';
  if (isSameWords || areTransfers) {
    return 'named';
  }
  const kinship = filingKinship(bill.payment.categoryId, typed.payment.categoryId);
  if (kinship !== 'filed') {
    return kinship;
  }
  // A film is no subscription, although both are fun and cost the same.
  const isTelling = TELLING_CATEGORIES.has(bill.payment.categoryId) || words.length === 0;
  return isTelling ? 'learned' : shareWord(words, billWords) ? 'filed' : 'unknown';
}

/** A bill against what the user typed or a bank reported. */
function weighBill(bill: Side, other: Side, known: Knowledge): Weight | null {
  const [expected = 0, paid = 0] = commonAmounts(bill, other) ?? [];
  const isExact = expected === paid;
  const off = Math.abs(paid - expected) / expected;
  const isFromBank = other.bank !== undefined;
  let kinship = isFromBank
    ? bankKinship(bill, other, known, !isExact)
    : billKinship(bill, other, known, isExact);
  if (kinship === 'filed' && TELLING_CATEGORIES.has(bill.payment.categoryId)) {
    kinship = 'learned';
  }
  const inexact = off <= 0.05 ? 1 : off <= 0.25 ? 0 : -1.5;
  const isLoose = !isExact && KINSHIP_POINTS[kinship] < KINSHIP_POINTS.learned;
  const late = other.epochDay - bill.epochDay;
  const isWaiting = bill.payment.sightings.every(({ witness }) => witness === 'due');
  const reach = known.periodOf(bill.bill?.repeatId ?? null) / 2;
  if (late < -reach || (late > reach && !isWaiting)) {
    return null;
  }
  const isKin = KINSHIP_POINTS[kinship] >= KINSHIP_POINTS.learned;
  const grace = isKin ? (isWaiting && late > 0 ? Infinity : 7) : 4;
  const daysOff = Math.max(0, Math.abs(late) - grace);
  const isOwn = bill.accountId === other.accountId;
  const isGuess = !isFromBank && other.payment.accountGuessed;
  // A bank's row on the bill's own account, around its day, is what a bill usually looks like.
  const accountPoints = isOwn && isFromBank ? 2 : isOwn || isGuess || isKin ? 0 : -2;
  const points = (isExact ? rarityOf(paid) : inexact) + KINSHIP_POINTS[kinship] + accountPoints;
  const mayBeSure =
    (isKin || (isOwn && isFromBank)) &&
    off <= 0.25 &&
    (isExact || kinship === 'named' || off <= 0.05);
  const weight = isLoose ? null : weighed(points - daysOff, mayBeSure);
  // Of two occurrences that fit, the nearer is meant.
  return weight && { ...weight, points: weight.points - Math.abs(late) / 100 };
}

/** Two payments typed by hand are never merged unasked. */
function weighTwins(first: Side, second: Side, known: Knowledge): Weight | null {
  const [one, other] = [first.typed, second.typed];
  if (!one || !other || one.createdAt === other.createdAt || (first.bank && second.bank)) {
    return null;
  }
  const [words, otherWords] = [known.wordsOf(one.note), known.wordsOf(other.note)];
  const isAlike =
    words.length > 0 && otherWords.length > 0
      ? allWithin(words, otherWords) || allWithin(otherWords, words)
      : one.categoryId === other.categoryId;
  const days = first.bill || second.bill ? POSTING_DAYS : 0;
  const isTwin =
    isAlike &&
    one.type === other.type &&
    one.amount === other.amount &&
    Math.abs(daysBetween(one.day, other.day)) <= days;
  return isTwin && !known.isRoutine(first) ? weighed(DOUBT_POINTS, false) : null;
}

/** One row in two of the bank's files, which may word it differently. */
function weighCopies(first: Side, second: Side, known: Knowledge): Weight | null {
  const [one, other] = [first.bank, second.bank];
  if (!one || !other || known.shareFile(one.id, other.id)) {
    return null;
  }
  const [words, otherWords] = [known.wordsOf(one.note), known.wordsOf(other.note)];
  const isAlike = shareWord(words, otherWords) || words.length + otherWords.length === 0;
  return {
    points: isAlike ? COPY_POINTS + Number(one.note === other.note) : DOUBT_POINTS,
    isSure: isAlike,
  };
}

/** Equal amounts are common, so one of a transfer's two rows must be worded as one. */
function weighTransferEnds(first: Side, second: Side, known: Knowledge): Weight | null {
  const ends = [first, second];
  // A transfer has one date, and moving a row across a stated balance would change that balance.
  const keepsBalance = ({ accountId, epochDay }: Side): boolean => {
    const statedOn = known.statedOn(accountId);
    const earliest = Math.min(first.epochDay, second.epochDay);
    return !statedOn || toEpochDay(statedOn) < earliest || toEpochDay(statedOn) >= epochDay;
  };
  const isFit =
    ends.every(keepsBalance) &&
    first.prices[0]?.currency === second.prices[0]?.currency &&
    ends.every(({ prices, payment }) => prices.length === 1 && !payment.splits) &&
    ends.every(({ payment }) => payment.type !== 'transfer') &&
    ends.some(({ bank }) => saysTransfer(bank?.note ?? null));
  const points = SURE_POINTS + 1 - Math.abs(first.epochDay - second.epochDay) / 10;
  return isFit ? weighed(points, !ends.some(({ typed, bill }) => typed ?? bill)) : null;
}

/** A transfer's far end must not be the other payment's own account, nor differ from its far end. */
function farEndsAgree(first: Side, second: Side): boolean {
  const [one, other] = [first, second].map(({ payment, isOut }) => legOf(payment, !isOut));
  if (one && other) {
    return one.accountId === other.accountId;
  }
  return one?.accountId !== second.accountId && other?.accountId !== first.accountId;
}

/** Null where the two are different payments. The order of the two makes no difference. */
export function weigh(first: Side, second: Side, known: Knowledge): Weight | null {
  if (first.isOut !== second.isOut) {
    return weighTransferEnds(first, second, known);
  }
  // Two devices have each matched the same row of a file.
  if (first.bank && first.bank.id === second.bank?.id) {
    return { points: COPY_POINTS + 2, isSure: !(first.typed && second.typed) };
  }
  if (!farEndsAgree(first, second)) {
    return null;
  }
  if (first.typed && second.typed) {
    return weighTwins(first, second, known);
  }
  if (first.bank && second.bank) {
    return weighCopies(first, second, known);
  }
  // What was typed as spending is no transfer, whatever its amount. Only a bank cannot tell.
  const areTold = [first, second].every(({ typed, bill }) => typed ?? bill);
  if (areTold && first.payment.type !== second.payment.type) {
    return null;
  }
  const [banked, unbanked] = first.bank ? [first, second] : [second, first];
  const [bill, other] = first.bill ? [first, second] : [second, first];
  // A payment that was both typed and billed can be recognised as either.
  const isTypedAndBank = banked.bank && !banked.bill && unbanked.typed;
  const asTyped = isTypedAndBank ? weighTypedAndBank(unbanked, banked, known) : null;
  const asBill = bill.bill ? weighBill(bill, other, known) : null;
  return asBill?.isSure ? asBill : (asTyped ?? asBill);
}
