import { createHabit, type HabitInput, updateHabit } from '@/data/areas/habits/actions';
import { setHabitCost } from '@/data/areas/habits/costs';
import type { Change } from '@/data/engine/store/change';
import { type TimeOfDay, type Weekday, WEEKDAYS } from '@/domain/calendar/days';
import { changedFields } from '@/domain/changed-fields';
import type { Parsed } from '@/domain/decimal';
import { type Look, lookOf } from '@/domain/habits/look';
import { remindersAt, reminderTimes } from '@/domain/habits/reminders';
import type { Cost } from '@/domain/habits/savings';
import { parseAmount } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { refuseField } from '@/domain/refusal';
import type { Wording } from '@/i18n';

import { readQuantity } from '../shared/wording';

const USUAL_INTERVAL = 2;

export interface SavedHabit extends HabitInput {
  cost: Cost | null;
}

/** The form's fields, with figures as they are typed. */
export interface HabitDraft
  extends
    Pick<HabitInput, 'name' | 'frequency' | 'isLimit' | 'dayPart' | 'link' | 'linkCategoryIds'>,
    Record<'note' | 'unit' | 'target' | 'everyDays' | 'step' | 'amount' | 'usual', string>,
    Pick<Cost, 'currency' | 'per'> {
  /** What is not picked follows the name. */
  picked: Partial<Look>;
  weekdays: Weekday[];
  times: TimeOfDay[];
  correctsCost: boolean;
}

export interface DraftProps {
  values: HabitDraft;
  set: (patch: Partial<HabitDraft>) => void;
  errors: Partial<Record<string, string>>;
}

export function draftOf({ format }: Wording, habit: SavedHabit, currency: Currency): HabitDraft {
  const { name, icon, color, frequency, isLimit, dayPart, link, linkCategoryIds, cost } = habit;
  return {
    name,
    frequency,
    isLimit,
    dayPart,
    link,
    linkCategoryIds,
    picked: name ? { icon, color } : {},
    note: habit.note ?? '',
    unit: habit.unit ?? '',
    target: format.numberInput(habit.target),
    everyDays: String(habit.everyDays ?? USUAL_INTERVAL),
    step: habit.step === null ? '' : format.numberInput(habit.step),
    weekdays: habit.weekdays ?? [...WEEKDAYS],
    times: reminderTimes(habit),
    amount: cost ? format.amountInput(cost.amount, cost.currency) : '',
    currency: cost?.currency ?? currency,
    usual: cost ? format.numberInput(cost.usual) : '',
    per: cost?.per ?? 'daily',
    correctsCost: false,
  };
}

export function draftLook({ name, picked }: HabitDraft): Look {
  return { ...lookOf(name), ...picked };
}

function valueAt<Value>(field: string, parsed: Parsed<Value>): Value {
  return parsed.ok ? parsed.value : refuseField(field, parsed.problem);
}

function readCost(wording: Wording, { amount, currency, usual, per }: HabitDraft): Cost | null {
  return amount.trim() === ''
    ? null
    : {
        amount: valueAt('amount', parseAmount(amount, currency, wording.format.marks)),
        currency,
        usual: valueAt('usual', readQuantity(wording, usual)),
        per,
      };
}

function readHabit(wording: Wording, draft: HabitDraft): HabitInput {
  const { name, note, frequency, weekdays, isLimit, dayPart, linkCategoryIds } = draft;
  const unit = draft.unit.trim() || null;
  const figure = (field: 'everyDays' | 'target' | 'step', isWhole: boolean): number =>
    valueAt(field, readQuantity(wording, draft[field], isWhole));
  return {
    name,
    note,
    frequency,
    weekdays,
    isLimit,
    dayPart,
    linkCategoryIds,
    unit,
    ...draftLook(draft),
    ...remindersAt(draft.times),
    everyDays: frequency === 'interval' ? figure('everyDays', true) : null,
    target: figure('target', unit === null),
    step: unit !== null && draft.step.trim() ? figure('step', false) : null,
    link: unit === null && !isLimit ? draft.link : null,
  };
}

/** An edit writes only what differs from `opened`, so that another device's changes stand. */
export async function saveDraft(
  change: Change,
  wording: Wording,
  { id, opened, draft }: { id: string | null; opened: HabitDraft; draft: HabitDraft },
): Promise<void> {
  const input = readHabit(wording, draft);
  const habit = await (id
    ? updateHabit(change, id, changedFields(readHabit(wording, opened), input))
    : createHabit(change, input));
  if (draft.isLimit && isCostChanged(opened, draft)) {
    await setHabitCost(change, habit.id, readCost(wording, draft), draft.correctsCost);
  }
}

export function isCostChanged(opened: HabitDraft, draft: HabitDraft): boolean {
  return (['amount', 'usual', 'per'] as const).some((field) => opened[field] !== draft[field]);
}
