import { type CategoryKey, seedCategoryId } from '../categories';
import { isForOthers, peopleIn } from '../people/shares';
import { hasOneName } from './payees';
import type { Side } from './sides';
import type { Knowledge } from './weight';
import {
  allWithin,
  payeeOf,
  saysLoan,
  saysMoneyMoved,
  saysSentToPerson,
  shareWord,
} from './wording';

/** What two records' words and categories say of their being one payment, in points. */
export const KINSHIP = { named: 4, learned: 3, filed: 2, akin: 1, unknown: 0, unlike: -2 };
export type Kinship = keyof typeof KINSHIP;

export function categoryIds(...keys: (CategoryKey | null)[]): Set<string | null> {
  return new Set(keys.map((key) => key && seedCategoryId(key)));
}

const VAGUE = categoryIds(null, 'other', 'other-income');
/** One shop sells both: a snack at the supermarket, a beer with the burger. */
const AKIN = [
  categoryIds('food', 'groceries'),
  categoryIds('food', 'fun'),
  categoryIds('groceries', 'shopping'),
  categoryIds('shopping', 'gifts'),
  categoryIds('transport', 'travel'),
  categoryIds('bills', 'housing'),
];

export function filingKinship(first: string | null, second: string | null): Kinship {
  if (first !== null && first === second) {
    return 'filed';
  }
  if (VAGUE.has(first) || VAGUE.has(second)) {
    return 'unknown';
  }
  return AKIN.some((pair) => pair.has(first) && pair.has(second)) ? 'akin' : 'unlike';
}

export function sharePayee({ payment: one }: Side, { payment: other }: Side): boolean {
  return Boolean(one.payeeId) && one.payeeId === other.payeeId;
}

/** `isStrict` wants every word: "Amazon Prime" is not any charge from Amazon. */
export function bankKinship(told: Side, banked: Side, known: Knowledge, isStrict = false): Kinship {
  const bankNote = banked.bank?.note ?? null;
  const { categoryId, type, note } = told.payment;
  if (type === 'transfer' && saysMoneyMoved(bankNote)) {
    return 'named';
  }
  const bankWords = known.wordsOf(bankNote);
  const words = known.wordsOf(told.bank?.note ?? note);
  const heard = [...bankWords, ...known.wordsOf(banked.payment.note)];
  const isPayee = sharePayee(told, banked) && (!isStrict || words.length === 0);
  if (isPayee || (isStrict ? allWithin : shareWord)(words, heard)) {
    return 'named';
  }
  if (isForOthers(told.payment)) {
    const names = peopleIn(told.payment).flatMap((id) =>
      known.wordsOf(known.people.get(id) ?? null),
    );
    if (shareWord(names, bankWords)) {
      return 'named';
    }
    // Without the name, it has to be money sent from one person to another, and no shop's.
    if (saysSentToPerson(bankNote)) {
      return 'akin';
    }
    return VAGUE.has(banked.payment.categoryId) ? 'unknown' : 'unlike';
  }
  const payee = known.payees.get(payeeOf(bankWords));
  if (payee?.names.some((name) => shareWord(words, name))) {
    return 'learned';
  }
  const filed = banked.payment.categoryId;
  if (type === 'transfer') {
    // A lender's row is filed by what the loan bought, which says nothing against its being a transfer.
    return VAGUE.has(filed) || saysLoan(bankNote) ? 'unknown' : 'unlike';
  }
  // Where the user has filed this payee counts for more than where its name suggests.
  const kinships = [...(payee?.categoryIds ?? []), filed].map((id) =>
    filingKinship(categoryId, id),
  );
  const best = (['filed', 'akin', 'unlike'] as const).find((one) => kinships.includes(one));
  // The user always has other words for this payee: the bus company sells no parking.
  const isOther = payee && hasOneName(payee) && words.length > 0 && !told.bill;
  return best === 'filed' && isOther ? 'akin' : (best ?? 'unknown');
}
