import type { Area } from '@/data/engine/store/area';

import { readOnlyCount } from './active-choice';

export const PLANS: Area = {
  breaches: readOnlyCount,
};
