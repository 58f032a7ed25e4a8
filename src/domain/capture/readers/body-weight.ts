import { BODY_RANGES } from '../../workouts/body';
import { type Clause, is } from '../clause';
import { unitOf } from './lifts';
import type { Understood } from './reader';

/** "Weight 81.4", "weighed 180 pounds this morning", "me pesé: 64,2 kilos". */
export function readBodyWeight(clause: Clause): Understood[] {
  const [figure, ...others] = clause.all('amount');
  const isWeighing = (unit: Clause['units'][number]): boolean =>
    is(unit, 'weighed', 'was', 'balanceGlue');
  if (!figure || others[0] || !clause.has('weighed') || !clause.content.every(isWeighing)) {
    return [];
  }
  const unit = unitOf(figure);
  const { value, currency, measure } = figure.amount;
  const fits = value >= BODY_RANGES[unit ?? 'kg'].min && value <= BODY_RANGES[unit ?? 'lb'].max;
  const isOfThing = /^(it|the|el|la)$/.test(clause.line.word(clause.body[0]?.start ?? 0));
  if (!fits || isOfThing || (!unit && (currency ?? measure)) || clause.day > clause.context.today) {
    return [];
  }
  return [
    {
      entry: { kind: 'body-weight', value, unit, day: clause.day },
      marked: [figure, ...clause.all('date').slice(0, 1), ...clause.all('partOfDay')],
      cues: ['weighed', 'was', 'balanceGlue'],
      complete: true,
    },
  ];
}
