import * as v from 'valibot';

import { THEME_CHOICES } from './appearance';
import { LIFE_AREAS } from './home-layout';
import { currencyRule, dayRule, idRule, instantRule, integerRule } from './validation';
import { rackRule } from './workouts/plates';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const SPEECH_LANGUAGES = ['app', ...LANGUAGES] as const;

/** A missing or unreadable value takes its default, so one bad row never stops the app. */
export const settingsSchema = v.object({
  onboarded: v.fallback(v.boolean(), false),
  language: v.fallback(v.picklist(LANGUAGES), 'en'),
  speechLanguage: v.fallback(v.picklist(SPEECH_LANGUAGES), 'app'),
  baseCurrency: v.fallback(currencyRule, 'USD'),
  weekStart: v.fallback(v.picklist(['monday', 'sunday']), 'monday'),
  /** The day on which a budget month begins: 1 for the calendar month, or payday. */
  monthStartDay: v.fallback(integerRule(1, 31), 1),
  theme: v.fallback(v.picklist(THEME_CHOICES), 'dark'),
  weightUnit: v.fallback(v.picklist(['kg', 'lb']), 'kg'),
  hiddenAreas: v.fallback(v.array(v.picklist(LIFE_AREAS)), []),
  hidesXp: v.fallback(v.boolean(), false),
  /** The order of Home's cards, once the user has changed it. */
  homeCards: v.fallback(v.array(v.string()), []),
  hidesFirstSteps: v.fallback(v.boolean(), false),
  /** The user's own bar and plates, in each unit. */
  rackKg: v.fallback(v.nullable(rackRule), null),
  rackLb: v.fallback(v.nullable(rackRule), null),
  /** Imported rows from before this instant were left without a category on purpose. */
  unfiledLeftAt: v.fallback(instantRule, 0),
  /** Which records stay editable while there are more than the free plan allows. */
  activeChoice: v.fallback(v.nullable(v.object({ ids: v.array(idRule), day: dayRule })), null),
});
export type Settings = v.InferOutput<typeof settingsSchema>;
