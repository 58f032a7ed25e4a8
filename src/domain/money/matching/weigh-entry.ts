import { daysBetween } from '../../calendar/days';
import { exponentOf } from '../currency';
import { isSharedRow } from '../people/shares';
import { bankKinship, categoryIds, KINSHIP } from './kinship';
import { rarityOf } from './payment';
import { commonAmounts, type Side } from './sides';
import { type Knowledge, POINTS, POSTING_DAYS, weighed, type Weight } from './weight';
import { allWithin } from './wording';

const TIPPED = categoryIds(null, 'food', 'fun', 'transport', 'other');
const USUAL_TIPS = [0.1, 0.15, 0.18, 0.2, 0.25];

function tipPoints(said: number, tip: number, unit: number): number {
  const isShare = USUAL_TIPS.some((share) => Math.abs(tip - said * share) < 1);
  if (isShare) {
    return (said + tip) % 10 === 0 ? 1.5 : 3;
  }
  // A round tip leaves the cents as they were.
  if (tip % unit === 0 && tip >= said * 0.08 && tip <= said * 0.25) {
    const isUsual = tip >= said * 0.1 && tip <= said * 0.2;
    return said % unit !== 0 ? 2 : isUsual ? 1 : -0.5;
  }
  return -3;
}

/** A tip, a rounded figure or a bank's own rate. Null where the difference is none of those. */
function inexactPoints(
  { payment, prices }: Side,
  banked: Side,
  said: number,
  charged: number,
): number | null {
  // A row for the price alone must not take the interest off the purchase.
  if (payment.instalments?.interest) {
    return null;
  }
  const unit = 10 ** exponentOf(payment.currency);
  const excess = charged - said;
  if (prices.length > 1) {
    return Math.abs(excess) <= said * 0.06 ? 1 : null;
  }
  if (said % unit === 0 && Math.abs(excess) < unit) {
    const isNearest = Math.abs(excess) <= unit / 2;
    return rarityOf(said) - (isNearest ? 1 : 1.5);
  }
  if (
    payment.type === 'expense' &&
    excess > 0 &&
    [payment, banked.payment].every(({ categoryId }) => TIPPED.has(categoryId))
  ) {
    return tipPoints(said, excess, unit);
  }
  return Math.abs(excess) <= said * 0.03 ? -1.5 : null;
}

/** What the user typed against a bank's row. */
export function weighEntry(typed: Side, banked: Side, known: Knowledge): Weight | null {
  const [said = 0, charged = 0] = commonAmounts(typed, banked) ?? [];
  const amountPoints =
    said === charged ? rarityOf(said) : inexactPoints(typed, banked, said, charged);
  const lag = banked.epochDay - typed.epochDay;
  // A group's cost may never have passed through these accounts, and a crowd has a row like any.
  const isInCrowd =
    isSharedRow(typed.typed ?? typed.payment) && known.crowded.has(banked.payment.day);
  if (amountPoints === null || lag < -POSTING_DAYS || (isInCrowd && said !== charged)) {
    return null;
  }
  const kinship = bankKinship(typed, banked, known);
  // A shop's own name says more than the amount does. What it sells says little of a different one.
  const kinPoints = KINSHIP[kinship] + (kinship === 'named' && amountPoints < 0 ? 1 : 0);
  // People type a payment a day or two late without changing its date.
  const daysOff = lag < 0 ? -lag / 2 + 0.25 : Math.max(0, lag - POSTING_DAYS + 0.5);
  // A first statement shows the habit that the guess could not know yet.
  const isOwn =
    typed.accountId === banked.accountId ||
    (typed.payment.accountGuessed && known.isHabit(typed, banked.accountId));
  const isGuess =
    typed.payment.accountGuessed || banked.payment.accountGuessed || typed.bill !== undefined;
  const isSlight = kinship === 'akin' && amountPoints < POINTS.possible + 0.5;
  if (said !== charged && (isSlight || kinship === 'unlike')) {
    return null;
  }
  const points = amountPoints + kinPoints + (isOwn ? 1 : isGuess ? 0 : -2) - daysOff;
  // Another amount is a stretch where the day is odd too, or only the category speaks for it.
  const isThin =
    amountPoints <= POINTS.possible &&
    kinPoints < KINSHIP.learned &&
    typed.accountId !== banked.accountId;
  const isStretch = said !== charged && kinship !== 'named' && (isThin || lag < -1);
  const { categoryId } = typed.payment;
  const isFiledAlike = categoryId !== null && categoryId === banked.payment.categoryId;
  const mayBeChance =
    isInCrowd && kinship !== 'named' && !(isFiledAlike && amountPoints >= POINTS.likely);
  if (kinship === 'unlike' || !(isOwn || isGuess) || isStretch || mayBeChance) {
    return weighed(points, 'possible');
  }
  // A guessed account bears out only an amount that is rare in itself.
  const isPlaced = isOwn && (!typed.payment.accountGuessed || amountPoints >= POINTS.likely);
  const isBorneOut =
    kinship === 'named' ||
    (said === charged
      ? isPlaced || kinPoints >= KINSHIP.filed
      : kinPoints >= KINSHIP.filed && lag >= 0);
  return weighed(points, isBorneOut ? 'sure' : 'likely');
}

/** Two payments typed by hand are never merged unasked. */
export function weighTwins(first: Side, second: Side, known: Knowledge): Weight | null {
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
  return isTwin && !known.isRoutine(first) ? weighed(POINTS.likely, 'possible') : null;
}
