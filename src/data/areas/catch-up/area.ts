import type { Area } from '@/data/engine/store/area';

import { ACTIVITY_INDEXES } from './activity';
import { catchUpTables } from './tables';

export const CATCH_UP: Area = { tables: catchUpTables, derived: ACTIVITY_INDEXES };
