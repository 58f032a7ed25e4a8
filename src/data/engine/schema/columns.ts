import * as v from 'valibot';

import { COLOR_NAMES, ICON_NAMES } from '@/domain/appearance';
import {
  amountRule,
  currencyRule,
  dayRule,
  idRule,
  instantRule,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  requiredTextRule,
  textRule,
  timeRule,
} from '@/domain/validation';

import { number, oneOf, optional, text } from './table';

// Columns that many tables have.
export const amount = number(amountRule);
export const color = oneOf(COLOR_NAMES);
export const currency = text(currencyRule);
export const day = text(dayRule);
export const icon = oneOf(ICON_NAMES);
export const instant = number(instantRule);
export const name = text(requiredTextRule(MAX_NAME_LENGTH));
export const note = optional(text(textRule(MAX_NOTE_LENGTH)));
export const position = number(v.pipe(v.number(), v.finite()));
export const reference = text(idRule);
export const time = text(timeRule);
/** The import that brought the record, by which the whole import can be undone. */
export const importId = optional(reference);
