import type { Area } from '@/data/engine/store/area';

import { quietBackupReminder } from './reminder';

export const BACKUP: Area = {
  afterRestore: quietBackupReminder,
};
