import * as v from 'valibot';

import { COLOR_NAMES, ICON_NAMES } from '@/domain/appearance';
import { LAST_OF_MONTH } from '@/domain/calendar/repeat';
import type { Minor } from '@/domain/money/amount';
import {
  amountRule,
  currencyRule,
  dayRule,
  idRule,
  instantRule,
  integerRule,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  requiredTextRule,
  signedAmountRule,
  textRule,
  timeRule,
} from '@/domain/validation';

import { type Column, number, oneOf, optional, text } from './table';

/** Money above zero. `currencyFrom` is a currency column, or refers to a record that has one. */
export function amountIn(currencyFrom: string): Column<Minor> {
  return { ...number(amountRule), currencyFrom };
}

export function signedAmountIn(currencyFrom: string): Column<Minor> {
  return { ...number(signedAmountRule), currencyFrom };
}

/** The id of a record that this row uses. */
export function reference(refersTo: string): Column<string> {
  return { ...text(idRule), refersTo };
}

/** The id of the record that this row is a part of. */
export function owner(refersTo: string): Column<string> {
  return { ...reference(refersTo), isOwner: true };
}

/** An id that stays when the rest of a deleted row is erased. */
export function lasting<Value>(column: Column<Value>): Column<Value> {
  return { ...column, outlastsErasure: true };
}

// Columns that many tables have.
export const color = oneOf(COLOR_NAMES);
export const currency = text(currencyRule);
export const day = text(dayRule);
/** One that a month is too short for means its last. */
export const dayOfMonth = number(integerRule(1, LAST_OF_MONTH));
export const icon = oneOf(ICON_NAMES);
export const instant = number(instantRule);
export const name = text(requiredTextRule(MAX_NAME_LENGTH));
export const note = optional(text(textRule(MAX_NOTE_LENGTH)));
export const position = number(v.pipe(v.number(), v.finite()));
/** An id of no one table. */
export const anyId = text(idRule);
export const time = text(timeRule);
/** The import that brought the record, by which the whole import can be undone. */
export const importId = lasting(optional(reference('imports')));
