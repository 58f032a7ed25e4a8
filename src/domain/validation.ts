import * as v from 'valibot';

import { type Day, isDay, isTimeOfDay } from './calendar/days';
import { MAX_AMOUNT, type Minor } from './money/amount';
import { isCurrency } from './money/currency';
import type { Problem, ProblemCode, Problems } from './problems';
import { Refused } from './refusal';

export type Rule<Value> = v.GenericSchema<Value, Value>;

export const MAX_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 5000;

/** A valibot message that `validate` turns back into a translatable problem. */
export function because(code: ProblemCode, params?: Problem['params']): string {
  return JSON.stringify({ code, params });
}

/** Half of an emoji that was cut at the limit, as it was written or as SQLite gives it back. */
const BROKEN_END = /(?:[\uD800-\uDBFF]|\uFFFD+)$/;

export function textRule(max: number): Rule<string> {
  const whole = (text: string): string => (text.length < max ? text : text.replace(BROKEN_END, ''));
  return v.pipe(
    v.string(),
    v.transform(whole),
    v.trim(),
    v.maxLength(max, because('tooLong', { max })),
  );
}

export function requiredTextRule(max: number): Rule<string> {
  return v.pipe(textRule(max), v.nonEmpty(because('required')));
}

export function integerRule(min: number, max: number): Rule<number> {
  const message = because('outOfRange', { min, max });
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

/** WatermelonDB accepts only these characters in an id. */
export const idRule: Rule<string> = v.pipe(
  v.string(because('required')),
  v.regex(/^[\w.-]{1,200}$/, because('required')),
);
export const dayRule = v.pipe(
  v.string(because('required')),
  v.check((text) => isDay(text), because('invalidDate')),
) as unknown as Rule<Day>;
export const timeRule: Rule<string> = v.pipe(v.string(), v.check(isTimeOfDay));
export const instantRule: Rule<number> = integerRule(0, Number.MAX_SAFE_INTEGER);
export const currencyRule: Rule<string> = v.pipe(
  v.string(because('required')),
  v.check(isCurrency, because('unknownCurrency')),
);
export const signedAmountRule = v.pipe(
  v.number(because('notANumber')),
  v.check((amount) => Math.abs(amount) <= MAX_AMOUNT, because('tooLarge')),
  v.integer(because('notANumber')),
) as unknown as Rule<Minor>;
export const amountRule: Rule<Minor> = v.pipe(
  signedAmountRule,
  v.minValue(1 as Minor, because('notPositive')),
);

export function problemOf({ message }: v.BaseIssue<unknown>): Problem {
  return message.startsWith('{') ? (JSON.parse(message) as Problem) : { code: 'invalid' };
}

/** Returns the cleaned input, or refuses with the first problem of each field (`sets.0.reps`). */
export function validate<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input);
  if (result.success) {
    return result.output;
  }
  const problems: Problems = {};
  for (const issue of result.issues) {
    problems[v.getDotPath(issue) ?? 'form'] ??= problemOf(issue);
  }
  throw new Refused({ kind: 'invalid', problems });
}
