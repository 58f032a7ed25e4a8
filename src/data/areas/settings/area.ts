import type { Area } from '@/data/engine/store/area';

import { settingsTables } from './tables';

export const SETTINGS: Area = {
  tables: settingsTables,
};
