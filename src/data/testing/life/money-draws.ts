import fc from 'fast-check';

import type { Hands, LifeStep } from './life';
import { type MoneyModel, UNITS } from './money-model';

export const draws = {
  amount: fc.integer({ min: 2, max: 999_999 }),
  currency: fc.constantFrom(...Object.keys(UNITS)),
  index: fc.nat(99),
  /** Days ago. The recent ones come often, so that things meet on one day. */
  ago: fc.oneof(fc.nat(1), fc.nat(1), fc.nat(50)),
};

export function pick<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

export function step<Values>(
  title: string,
  values: { [Key in keyof Values]: fc.Arbitrary<Values[Key]> },
  run: (hands: Hands, model: MoneyModel, drawn: Values) => Promise<void>,
): fc.Arbitrary<LifeStep<MoneyModel>> {
  return fc.record<Values>(values).map((drawn) => ({
    title: `${title} ${JSON.stringify(drawn)}`,
    run: (hands, model) => run(hands, model, drawn),
  }));
}
