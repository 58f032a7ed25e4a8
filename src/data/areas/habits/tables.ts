import {
  amountIn,
  anyId,
  color,
  currency,
  day,
  icon,
  importId,
  instant,
  name,
  note,
  owner,
  position,
  time,
} from '@/data/engine/schema/columns';
import {
  flag,
  json,
  listOf,
  number,
  oneOf,
  optional,
  table,
  text,
  together,
} from '@/data/engine/schema/table';
import { BREAK_KINDS } from '@/domain/habits/history';
import { lookOf } from '@/domain/habits/look';
import { COST_PERIODS } from '@/domain/habits/savings';
import {
  DAY_PARTS,
  everyDaysRule,
  FREQUENCIES,
  HABIT_LINKS,
  MAX_UNIT_LENGTH,
  quantityRule,
  targetRule,
  weekdaysRule,
} from '@/domain/habits/schedule';
import { MAX_NOTE_LENGTH, requiredTextRule } from '@/domain/validation';

const quantity = number(quantityRule);
/** Null for a habit that counts times. */
const unit = optional(text(requiredTextRule(MAX_UNIT_LENGTH)));
/** For a no-spend link. Null for every category. */
const linkCategoryIds = optional(listOf(anyId));
const BY_HABIT = { indexes: { habit: '(habit_id) where deleted_at is null' } };

export const habitTables = {
  habits: table(
    {
      name,
      note,
      icon,
      color,
      ...together({ unit, step: optional(quantity) }),
      ...together({ reminderTime: optional(time), laterReminderTimes: optional(listOf(time)) }),
      dayPart: optional(oneOf(DAY_PARTS)),
      ...together({
        link: optional(oneOf(HABIT_LINKS)),
        linkCategoryIds,
        /** The link leaves earlier days alone. */
        linkedFrom: optional(day),
      }),
      /** Its ticks are slips, and its target the most allowed. */
      isLimit: flag(),
      startedOn: day,
      archived: flag(),
      position,
      importId,
    },
    {
      upgrades: {
        // Until then, every habit began as an orange flame.
        3: (row) => (row.icon === 'flame' && row.color === 'orange' ? lookOf(row.name) : {}),
      },
      // A link ticks times, and can tell neither an amount nor a slip.
      mend: (merged, later) => {
        const unlinked = { link: null, linkCategoryIds: null, linkedFrom: null };
        if (merged.isLimit && merged.link) {
          return unlinked;
        }
        const dropped = later.link ? { unit: null, step: null } : unlinked;
        return merged.unit && merged.link ? dropped : {};
      },
      recoverable: {},
    },
  ),
  habit_schedules: table(
    {
      habitId: owner('habits'),
      fromDay: day,
      ...together({
        frequency: oneOf(FREQUENCIES),
        target: number(targetRule),
        weekdays: optional(json(weekdaysRule)),
        everyDays: optional(number(everyDaysRule)),
      }),
      importId,
    },
    {
      indexes: { habit: '(habit_id, from_day) where deleted_at is null' },
    },
  ),
  /** The terms that a habit had on earlier days. Its own row and the settings hold today's. */
  habit_former_units: table({ habitId: owner('habits'), beforeDay: day, unit }, BY_HABIT),
  habit_former_kinds: table(
    { habitId: owner('habits'), beforeDay: day, isLimit: flag() },
    BY_HABIT,
  ),
  /** What a day held when its unit or kind was changed. It meets no target. */
  habit_former_amounts: table(
    {
      habitId: owner('habits'),
      day,
      unit,
      quantity,
      /** Null for the kind that the day has now. */
      kind: optional(oneOf(['target', 'limit'])),
    },
    BY_HABIT,
  ),
  habit_former_week_starts: table(
    { habitId: owner('habits'), beforeDay: day, weekStart: oneOf(['monday', 'sunday']) },
    BY_HABIT,
  ),
  habit_former_links: table(
    {
      habitId: owner('habits'),
      ...together({ link: oneOf(HABIT_LINKS), linkCategoryIds, linkedFrom: day, beforeDay: day }),
    },
    BY_HABIT,
  ),
  habit_ticks: table(
    {
      habitId: owner('habits'),
      day,
      quantity,
      source: oneOf(['manual', 'link', 'import']),
      importId,
    },
    { indexes: { habit: '(habit_id, day) where deleted_at is null' } },
  ),
  habit_notes: table(
    { habitId: owner('habits'), day, text: text(requiredTextRule(MAX_NOTE_LENGTH)), importId },
    { indexes: { habit: '(habit_id, day) where deleted_at is null' } },
  ),
  /** What a limit saves: the price of one from that day on, and how many the user used to have. */
  habit_costs: table(
    {
      habitId: owner('habits'),
      fromDay: day,
      ...together({
        amount: amountIn('currency'),
        currency,
        usual: quantity,
        per: oneOf(COST_PERIODS),
      }),
    },
    BY_HABIT,
  ),
  /** A running timer, which has its habit's id. */
  habit_timers: table({ habitId: owner('habits'), ...together({ day, startedAt: instant }) }),
  /** Days that cannot break a streak. */
  habit_breaks: table(
    {
      habitId: owner('habits'),
      kind: oneOf(BREAK_KINDS),
      fromDay: day,
      toDay: optional(day),
      importId,
      /** A pause that came from Pause all, and so is Resume all's to end. */
      withAll: flag(),
    },
    { indexes: { habit: '(habit_id, to_day) where deleted_at is null' } },
  ),
  /** The user's word on whether a link may tick a day, which outlives any recomputing. */
  habit_link_answers: table(
    { habitId: owner('habits'), day, counts: flag() },
    { indexes: { habit: '(habit_id, day) where deleted_at is null' } },
  ),
};

type HabitTables = typeof habitTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends HabitTables {}
}
