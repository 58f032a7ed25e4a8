import {
  bankKinship,
  categoryIds,
  filingKinship,
  KINSHIP,
  type Kinship,
  sharePayee,
} from './kinship';
import { rarityOf } from './payment';
import { commonAmounts, type Side } from './sides';
import { type Certainty, type Knowledge, weighed, type Weight } from './weight';
import { allWithin, shareWord } from './wording';

/** People have one or two of these a month, so the category alone says which is meant. */
const TELLING = categoryIds('salary', 'housing');
/** These differ from month to month, where a subscription does not. */
const VARYING = categoryIds('salary', 'bills');
/** How many days from its due day a bill is paid with no loss of points. */
const GRACE = { known: 7, unknown: 5 };

function typedKinship(bill: Side, typed: Side, known: Knowledge, isExact: boolean): Kinship {
  const billWords = known.wordsOf(bill.bill?.note ?? null);
  const words = known.wordsOf(typed.payment.note);
  const areTransfers = bill.payment.type === 'transfer' && typed.payment.type === 'transfer';
  const isAlike = shareWord(words, billWords) || sharePayee(bill, typed);
  if (areTransfers || allWithin(words, billWords) || (isExact && isAlike)) {
    return 'named';
  }
  const kinship = filingKinship(bill.payment.categoryId, typed.payment.categoryId);
  if (kinship !== 'filed') {
    return kinship === 'akin' ? 'unknown' : kinship;
  }
  if (words.length === 0 && isExact) {
    return 'learned';
  }
  // A film is no subscription, although both are fun and cost the same.
  const { categoryId } = bill.payment;
  return TELLING.has(categoryId) || VARYING.has(categoryId) || shareWord(words, billWords)
    ? 'filed'
    : 'unknown';
}

/** A bill against what the user typed or a bank reported. */
export function weighBill(bill: Side, other: Side, known: Knowledge): Weight | null {
  const late = other.epochDay - bill.epochDay;
  const isWaiting = bill.payment.sightings.every(({ witness }) => witness === 'due');
  const reach = known.periodOf(bill.bill?.repeatId ?? null) / 2;
  if (late < -reach || (late > reach && !isWaiting)) {
    return null;
  }
  const [expected = 0, paid = 0] = commonAmounts(bill, other) ?? [];
  const off = Math.abs(paid - expected) / expected;
  const { categoryId } = bill.payment;
  const found = other.bank
    ? bankKinship(bill, other, known, off > 0)
    : typedKinship(bill, other, known, off === 0);
  const kinship = found === 'filed' && TELLING.has(categoryId) ? 'learned' : found;
  // Other words in another category are another payment, whatever it cost.
  if (kinship === 'unlike' && !other.bank && known.wordsOf(other.payment.note).length > 0) {
    return null;
  }
  const isKnown = KINSHIP[kinship] >= KINSHIP.learned;
  const isOwn = bill.accountId === other.accountId;
  // A bank's row on the bill's own account, around its day, is what a bill usually looks like.
  const isUsual = isOwn && other.bank !== undefined;
  // What the user typed for it is its real amount.
  const mayVary = VARYING.has(categoryId) && !bill.typed && (isUsual || kinship === 'filed');
  if (off > 0 && !isKnown && !(mayVary && off <= 0.25)) {
    return null;
  }

  const nearPoints = bill.isOut ? 1 : 2;
  const amountPoints =
    off === 0 ? rarityOf(paid) : off <= 0.05 ? nearPoints : off <= 0.25 ? -0.5 : -1.5;
  const isFree = isOwn || isKnown || (!other.bank && other.payment.accountGuessed);
  // Tax and insurance are often paid when the notice comes, weeks before their day.
  const isPrepaid = reach > 31 / 2 && kinship === 'named' && off <= 0.05;
  const isInTime = isWaiting && (late > 0 ? isKnown : isPrepaid);
  const grace = isInTime ? Math.abs(late) : GRACE[isKnown ? 'known' : 'unknown'];
  const points =
    amountPoints +
    (kinship === 'named' && off <= 0.25 ? KINSHIP.named + 0.5 : KINSHIP[kinship]) +
    (isUsual ? 2 : isFree ? 0 : -2) -
    Math.max(0, Math.abs(late) - grace);
  const isClose = off <= (kinship === 'named' || isUsual ? 0.25 : 0.05);
  let atMost: Certainty = isUsual && kinship !== 'unlike' ? 'likely' : 'possible';
  // Much leaves an account at about a bill's amount, but little arrives at about a salary's.
  const isAsExpected = off === 0 || (!bill.isOut && off <= 0.05);
  if (isKnown ? isClose : isUsual && isAsExpected) {
    atMost = 'sure';
  }
  const weight = weighed(points, atMost);
  // Of two occurrences that fit, the nearer is meant.
  return weight && { ...weight, points: weight.points - Math.abs(late) / 100 };
}
