import { CATCH_UP } from './areas/catch-up/area';
import { HABITS } from './areas/habits/area';
import { MISSIONS } from './areas/missions/area';
import { MONEY } from './areas/money/area';
import { MATCHING } from './areas/money/matching/area';
import { PEOPLE } from './areas/money/people/area';
import { PLANS } from './areas/plans/area';
import { RATES } from './areas/rates/area';
import { ROUTINES } from './areas/routines/area';
import { SETTINGS } from './areas/settings/area';
import { TAGS } from './areas/tags/area';
import { TASKS } from './areas/tasks/area';
import { WORKOUTS } from './areas/workouts/area';
import { XP } from './areas/xp/area';
import { Schema } from './engine/schema/schema';
import type { Area } from './engine/store/area';
import { BACKUP } from './online/backup/area';
import { OUTBOX } from './online/outbox/area';
import { IMPORTS } from './transfer/importing/area';

/** Raised once a release, by the first change to a table. Tables and columns are only ever added. */
const SCHEMA_VERSION = 3;

/** Each step runs through the areas in this order. */
export const AREAS: readonly Area[] = [
  SETTINGS,
  PLANS,
  RATES,
  IMPORTS,
  TAGS,
  MONEY,
  // After money, whose repeats may have posted.
  MATCHING,
  PEOPLE,
  WORKOUTS,
  // After money and workouts, which tick linked habits.
  HABITS,
  ROUTINES,
  TASKS,
  CATCH_UP,
  XP,
  // After everything that can earn XP or take it back.
  MISSIONS,
  OUTBOX,
  BACKUP,
];

export const SCHEMA = new Schema(SCHEMA_VERSION, AREAS);
