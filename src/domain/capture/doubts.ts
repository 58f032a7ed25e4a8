import { type Clause, is, type Span } from './clause';
import { isPast } from './names';
import { priceOf } from './prices';
import { MONEY_VERBS, verbOf } from './readers/money-kind';

/** A recogniser puts a question mark after "did my meditation", which asks nothing. */
function isAsking(clause: Clause): boolean {
  const [head] = clause.body;
  const isMeasured = clause.units.some(({ kind }) => kind === 'duration' || kind === 'sets');
  const isTold =
    isMeasured || is(head, 'did', 'went', 'trained', ...MONEY_VERBS) || isPast(clause, head);
  return (
    is(head, 'asks') ||
    clause.units.some(
      (unit) => is(unit, 'wonders') && !(isTold && clause.line.word(unit.start) === '?'),
    )
  );
}

/** A question, a denial, a wish or someone else's doing. */
export function isNoReport(clause: Clause, name: Span[] = []): boolean {
  const [head] = clause.body;
  const price = priceOf(clause);
  // After the amount, "that" and "no" only describe the purchase: "4 on a latte with no sugar".
  const verb = verbOf(clause);
  const isPurchase =
    verb?.role === 'purchased' && head === verb.unit && !is(clause.next(head), 'negation');
  const settled = price && verb ? Math.max(isPurchase ? 0 : price.end, verb.unit.end) : Infinity;
  const doubts = clause.units.some(
    (unit) =>
      unit.start < settled && is(unit, 'negation', 'unreal', 'mustDo') && !name.includes(unit),
  );
  const isCustom = clause.has('habitual') && !clause.all('repeat')[0];
  // "Tell Bo I sent 20".
  const isMessage =
    is(head, 'commands') &&
    !clause.isThing(head) &&
    is(verb ? clause.previous(verb.unit) : undefined, 'self');
  // "Reserve a spot for 6" is not "reservé".
  const isOrder = is(head, 'commands') && is(head, 'bought') && clause.line.language === 'en';
  const isOthers = is(head, 'other') && !clause.has('paidMe', 'arrived', 'refund', 'cost', 'was');
  const isAhead =
    !clause.all('repeat')[0] &&
    clause
      .all('date')
      .some(
        ({ when, end }) =>
          when.past > clause.context.today && (end <= (head?.start ?? 0) || is(head, 'prospect')),
      );
  const isProspect = clause.body.some(
    (unit) =>
      is(unit, 'prospect') &&
      unit !== head &&
      unit.start < (price?.start ?? 0) &&
      !clause.isThing(unit) &&
      !is(clause.previous(unit), 'went', 'self'),
  );
  return (
    isProspect ||
    isCustom ||
    isMessage ||
    isOrder ||
    clause.has('disowns') ||
    isAhead ||
    doubts ||
    isOthers ||
    isAsking(clause)
  );
}
