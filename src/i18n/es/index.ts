import type { en } from '../en';
import { ahead } from './ahead';
import { answers } from './answers';
import { backup } from './backup';
import { budgets } from './budgets';
import { capture } from './capture';
import { catchUp } from './catch-up';
import { common } from './common';
import { filing } from './filing';
import { habits } from './habits';
import { home } from './home';
import { importing } from './importing';
import { instalments } from './instalments';
import { loans } from './loans';
import { matching } from './matching';
import { money } from './money';
import { offers } from './offers';
import { onboarding } from './onboarding';
import { online } from './online';
import { patterns } from './patterns';
import { people } from './people';
import { phone } from './phone';
import { plans } from './plans';
import { problems } from './problems';
import { reminders } from './reminders';
import { review } from './review';
import { search } from './search';
import { seeds } from './seeds';
import { settings } from './settings';
import { shell } from './shell';
import { tags } from './tags';
import { tasks } from './tasks';
import { training } from './training';
import { ui } from './ui';
import { workouts } from './workouts';
import { worth } from './worth';

export const es: typeof en = {
  ahead,
  answers,
  backup,
  budgets,
  capture,
  catchUp,
  common,
  filing,
  habits,
  home,
  importing,
  instalments,
  loans,
  matching,
  money,
  offers,
  onboarding,
  online,
  people,
  phone,
  patterns,
  plans,
  problems,
  reminders,
  review,
  seeds,
  search,
  settings,
  shell,
  tags,
  tasks,
  training,
  ui,
  workouts,
  worth,
};
