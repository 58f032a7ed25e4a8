import * as v from 'valibot';

import { json, optional, table } from '@/data/engine/schema/table';

export const settingsTables = {
  /** A row per setting, with its name as the id, so that two devices merge setting by setting. */
  settings: table({ value: optional(json(v.unknown())) }),
};

type SettingsTables = typeof settingsTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends SettingsTables {}
}
