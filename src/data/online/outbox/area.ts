import type { Area } from '@/data/engine/store/area';

import { XP_OUTBOX } from './table';

export const OUTBOX: Area = {
  derived: [XP_OUTBOX],
};
