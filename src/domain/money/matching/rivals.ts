import { addToGroup } from '../../collections';
import type { Candidate } from './candidates';
import type { Payment } from './payment';
import type { Side } from './sides';
import type { Knowledge, Weight } from './weight';
import { payeeOf, shareWord } from './wording';

export interface Weighed<Paid extends Payment> extends Weight {
  sides: Candidate<Paid>;
}

/** How far behind a rival can be and still raise a doubt. An equal amount stays in the running longer. */
const MARGIN = { equal: 3, other: 1 };

/** Whether it would matter which of the two was taken. Two fares of one price on one card do not differ. */
function differ(first: Side, second: Side, { wordsOf }: Knowledge): boolean {
  const [one = [], other = []] = [first, second].map(({ bank, payment }) =>
    wordsOf((bank ?? payment).note),
  );
  return first.bank
    ? first.accountId !== second.accountId ||
        first.size !== second.size ||
        payeeOf(one) !== payeeOf(other)
    : first.size === second.size && one.length + other.length > 0 && !shareWord(one, other);
}

/** Tells whether an entry or its bank's row fits about as well with a different one that is left over. */
export function rivalsAmong<Paid extends Payment>(
  pairs: Weighed<Paid>[],
  isLeftOver: (payment: Paid) => boolean,
  known: Knowledge,
): (pair: Weighed<Paid>) => boolean {
  const bothWays = ({ sides: [first, second] }: Weighed<Paid>): Candidate<Paid>[] =>
    first.firmness === second.firmness
      ? []
      : [
          [first, second],
          [second, first],
        ];
  const rivals = new Map<Side<Paid>, { side: Side<Paid>; points: number }[]>();
  for (const pair of pairs) {
    for (const [own, side] of bothWays(pair).filter(([, { payment }]) => isLeftOver(payment))) {
      const margin = MARGIN[own.size === side.size ? 'equal' : 'other'];
      addToGroup(rivals, own, { side, points: pair.points + margin });
    }
  }
  return (pair) =>
    bothWays(pair).some(([own, taken]) =>
      rivals
        .get(own)
        ?.some(({ side, points }) => points >= pair.points && differ(side, taken, known)),
    );
}
