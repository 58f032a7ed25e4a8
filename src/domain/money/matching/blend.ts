import { type Day, earlierOf } from '../../calendar/days';
import { compareText } from '../../text';
import { minor, ZERO } from '../amount';
import { categoryKindOf, rescaled } from '../transactions';
import {
  bankRowOf,
  type CurrencyOf,
  type Figures,
  isBill,
  type Leg,
  legOf,
  type Sighting,
  WITNESSES,
} from './payment';

/** The user's own telling first, then a bill's, then the banks': the money leaving before it arrives. */
export function inOrder<Told extends Sighting>(sightings: Told[]): Told[] {
  return sightings
    .slice()
    .sort(
      (first, second) =>
        WITNESSES.indexOf(first.witness) - WITNESSES.indexOf(second.witness) ||
        Math.sign(first.accountAmount) - Math.sign(second.accountAmount) ||
        first.createdAt - second.createdAt ||
        compareText(first.id, second.id),
    );
}

/** The id under which a payment lives. A bill's comes first, since that is what marks it as paid. */
export function keeperOf<Told extends Sighting>(sightings: Told[]): Told {
  const ordered = inOrder(sightings);
  return ordered.find(isBill) ?? (ordered[0] as Told);
}

/** The bank's account and amount, else what the user said, with a bill's account in place of a guess. */
function legAmong(ordered: Sighting[], isOut: boolean, currencyOf: CurrencyOf): Leg | undefined {
  const telling = bankRowOf(ordered, isOut) ?? ordered.find((told) => legOf(told, isOut));
  const leg = telling && legOf(telling, isOut);
  // A message from a card that is not known yet has only a guess.
  const said =
    telling?.witness === 'message' ? ordered.find((told) => !told.accountGuessed) : undefined;
  const placed = ordered.find(isBill) ?? said;
  const billed = placed && legOf(placed, isOut);
  if (!leg || !billed || !telling.accountGuessed || leg.accountId !== telling.accountId) {
    return leg;
  }
  const currency = currencyOf(billed.accountId);
  if (currency === telling.currency) {
    return { ...billed, size: telling.amount };
  }
  return currency === currencyOf(leg.accountId) ? { ...billed, size: leg.size } : leg;
}

/** The day that the user gave, unless the bank had it earlier. A bill's day is only a plan. */
function dayAmong(ordered: Sighting[], lead: Sighting): Day {
  const known = ordered.filter((told) => !isBill(told));
  return known.reduce((day, told) => earlierOf(day, told.day), known[0]?.day ?? lead.day);
}

type Blend = Omit<Figures, 'note' | 'shares'>;

/** The money and day of the one transaction that these sightings make, in whatever order they came. */
export function blend(sightings: Sighting[], currencyOf: CurrencyOf): Blend {
  const ordered = inOrder(sightings);
  const lead = ordered[0] as Sighting;
  const [leaving, arriving] = [true, false].map((isOut) => legAmong(ordered, isOut, currencyOf));
  const leg = (leaving ?? arriving) as Leg;
  const to = leaving && arriving;
  const bank = bankRowOf(ordered, leg.isOut);
  // A price in another currency than the account's stays as it was told.
  const priced = [lead, bank].find((told) => told && told.currency !== currencyOf(leg.accountId));
  const isRepriced = bank && lead.currency === currencyOf(lead.accountId) && priced === lead;
  const { amount, currency } =
    priced && !isRepriced
      ? priced
      : { amount: leg.size, currency: currencyOf(leg.accountId) ?? lead.currency };
  // Until the other bank has told of it, a transfer in one currency brings what left.
  const isLevel = to && currencyOf(to.accountId) === currencyOf(leg.accountId);
  const level = isLevel ? (bank ? leg : bankRowOf(ordered, false) ? to : leg).size : null;
  const type = to ? 'transfer' : lead.type;
  const filed = ordered.find(
    (told) =>
      !to && categoryKindOf(told.type) === categoryKindOf(type) && (told.categoryId ?? told.splits),
  );
  return {
    type,
    amount: level && !priced ? level : amount,
    currency,
    accountId: (lead.paidById ? lead : leg).accountId,
    accountAmount: lead.paidById ? ZERO : minor((leg.isOut ? -1 : 1) * (level ?? leg.size)),
    paidById: lead.paidById ?? null,
    accountGuessed: ordered.every((told) => !isBill(told) && told.accountGuessed),
    toAccountId: to?.accountId ?? null,
    toAmount: level ?? to?.size ?? null,
    categoryId: filed?.categoryId ?? null,
    splits: filed?.splits ? rescaled(filed.splits, amount) : null,
    day: dayAmong(ordered, lead),
  };
}

const MONEY_FIELDS = [
  'type',
  'amount',
  'currency',
  'accountId',
  'accountAmount',
  'accountGuessed',
  'paidById',
  'toAccountId',
  'toAmount',
  'splits',
  'categoryId',
] as const;

/** What the user has changed since the sightings made the payment. Money's fields go together. */
export function editsOf(payment: Blend, blended: Blend): Partial<Blend> {
  const differs = (field: keyof Blend): boolean =>
    JSON.stringify(payment[field]) !== JSON.stringify(blended[field]);
  const isMoneyEdited = MONEY_FIELDS.some((field) => field !== 'categoryId' && differs(field));
  const fields = [
    ...(isMoneyEdited ? MONEY_FIELDS : []),
    ...(['categoryId', 'day'] as const).filter(differs),
  ];
  return Object.fromEntries(fields.map((field) => [field, payment[field]]));
}
