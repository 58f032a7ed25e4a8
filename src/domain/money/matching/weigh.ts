import { toEpochDay } from '../../calendar/days';
import { TRANSFER_DAYS } from './candidates';
import { saysPayment } from './card-payments';
import { legOf } from './payment';
import { firmerFirst, type Side } from './sides';
import { weighBill } from './weigh-bill';
import { weighEntry, weighTwins } from './weigh-entry';
import { type Knowledge, POINTS, POSTING_DAYS, weighed, type Weight } from './weight';
import { saysMoneyMoved, saysTransfer, shareWord } from './wording';

/** Above all the rest, so that an entry is matched with one copy of a row and not with each. */
const COPY_POINTS = 20;
const CARD_PAYMENT_POINTS = 12;
/** How far a bank's rate and fee can take an amount from what the day's rate gives. */
const RATE_SPREAD = 0.06;

/** One row in two of the bank's files, which may word it differently. */
function weighCopies(first: Side, second: Side, known: Knowledge): Weight | null {
  const [one, other] = [first.bank, second.bank];
  if (!one || !other || known.shareFile(one.id, other.id)) {
    return null;
  }
  const [words, otherWords] = [known.wordsOf(one.note), known.wordsOf(other.note)];
  const isAlike = shareWord(words, otherWords) || words.length + otherWords.length === 0;
  // Two messages that differ are a text and an email of one payment, or else two coffees.
  if (one.witness === 'message') {
    return isAlike && one.createdAt !== other.createdAt ? weighed(POINTS.likely, 'possible') : null;
  }
  return isAlike
    ? weighed(COPY_POINTS + Number(one.note === other.note), 'sure')
    : weighed(POINTS.likely, 'possible');
}

/** A bank's message against its statement, which has the same amount unless a tip was added. */
function weighPosting(told: Side, posted: Side, known: Knowledge): Weight | null {
  const asEntry = weighEntry(told, posted, known);
  const lag = posted.epochDay - told.epochDay;
  const [words = [], rowWords = []] = [told, posted].map(({ bank }) =>
    known.wordsOf(bank?.note ?? null),
  );
  const isSame =
    told.size === posted.size &&
    told.accountId === posted.accountId &&
    lag >= 0 &&
    lag <= POSTING_DAYS &&
    (shareWord(words, rowWords) || words.length === 0);
  return isSame ? weighed(Math.max(asEntry?.points ?? 0, POINTS.sure), 'sure') : asEntry;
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
    ends.every(({ payment }) => !payment.accountGuessed) &&
    first.prices[0]?.currency === second.prices[0]?.currency &&
    ends.every(({ prices, payment }) => prices.length === 1 && !payment.splits) &&
    ends.every(({ payment }) => payment.type !== 'transfer') &&
    (ends.some(({ bank }) => saysTransfer(bank?.note ?? null)) ||
      ends.some(({ bank }, at) => bank && known.cardOf(bank) === ends[1 - at]?.accountId));
  const points = POINTS.sure + 1 - Math.abs(first.epochDay - second.epochDay) / 10;
  return isFit
    ? weighed(points, ends.some(({ typed, bill }) => typed ?? bill) ? 'possible' : 'sure')
    : null;
}

/** A transfer against a bank's row that names the card it went to, or says that a payment came. */
function weighCardPayment(told: Side, banked: Side, known: Knowledge): Weight | null {
  const { bank, isOut, size } = banked;
  const { toAccountId, accountAmount, toAmount } = told.payment;
  const leeway = toAmount === -accountAmount ? 0 : size * RATE_SPREAD;
  const isMeant =
    bank &&
    toAccountId !== null &&
    Math.abs(size - told.size) <= leeway &&
    (isOut
      ? known.cardOf(bank) === toAccountId
      : banked.accountId === toAccountId && saysPayment(bank.note));
  const points = CARD_PAYMENT_POINTS - Math.abs(told.epochDay - banked.epochDay) / 10;
  return isMeant ? weighed(points, 'sure') : null;
}

/** The end of a transfer that nobody has told of, and the other bank's row for it. */
function weighFarEnd(untold: Side, other: Side): Weight | null {
  const days = Math.abs(untold.epochDay - other.epochDay);
  const gap = Math.abs(other.size - untold.size) / untold.size;
  const isConverted = untold.prices.length > 1;
  if (
    !other.bank ||
    other.accountId !== untold.accountId ||
    gap > (isConverted ? RATE_SPREAD : 0) ||
    days > TRANSFER_DAYS
  ) {
    return null;
  }
  // The user named the account, so a row there needs only to be nothing else, such as a salary.
  const isMoved = other.payment.categoryId === null || saysMoneyMoved(other.bank.note);
  const points = POINTS.sure + Number(isMoved) - days / 10 - gap;
  if ((other.typed ?? other.bill) || (gap > 0 && !isMoved)) {
    return weighed(points, 'possible');
  }
  // An amount that is only near needs the row to say so too.
  const isSaid = other.payment.type === 'transfer' || saysMoneyMoved(other.bank.note);
  return weighed(points, (gap > 0 ? isSaid : isMoved) ? 'sure' : 'likely');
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
  if ((first.payment.paidById ?? null) !== (second.payment.paidById ?? null)) {
    return null;
  }
  if (first.isOut !== second.isOut) {
    return weighTransferEnds(first, second, known);
  }
  // Two devices have each matched the same row of a file.
  if (first.bank && first.bank.id === second.bank?.id) {
    return weighed(COPY_POINTS + 2, first.typed && second.typed ? 'possible' : 'sure');
  }
  if (!farEndsAgree(first, second)) {
    return null;
  }
  const untold = [first, second].find(({ bank, typed, bill }) => !(bank ?? typed ?? bill));
  if (untold) {
    return weighFarEnd(untold, untold === first ? second : first);
  }
  if (first.typed && second.typed) {
    return weighTwins(first, second, known);
  }
  const [banked, unbanked] = firmerFirst(first, second);
  if (first.bank && second.bank) {
    return first.firmness === second.firmness
      ? weighCopies(first, second, known)
      : weighPosting(unbanked, banked, known);
  }
  // What was typed as spending is no transfer, whatever its amount. Only a bank cannot tell.
  const areTold = [first, second].every(({ typed, bill }) => typed ?? bill);
  if (areTold && first.payment.type !== second.payment.type) {
    return null;
  }
  const asCardPayment = weighCardPayment(unbanked, banked, known);
  if (asCardPayment) {
    return asCardPayment;
  }
  const [bill, other] = first.bill ? [first, second] : [second, first];
  // A payment that was both typed and billed can be recognised as either.
  const isTypedAndBank = banked.bank && !banked.bill && unbanked.typed;
  const asTyped = isTypedAndBank ? weighEntry(unbanked, banked, known) : null;
  const asBill = bill.bill ? weighBill(bill, other, known) : null;
  return asBill?.certainty === 'sure' ? asBill : (asTyped ?? asBill);
}
