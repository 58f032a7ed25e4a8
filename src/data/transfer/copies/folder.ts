import * as v from 'valibot';

import type { Local } from '@/data/engine/store/reader';

const folderRule = v.object({
  uri: v.string(),
  /** The exports that the app has put there, the latest first. It removes no other file. */
  files: v.array(v.string()),
  savedAt: v.nullable(v.number()),
  hasFailed: v.boolean(),
});
export type CopyFolder = v.InferOutput<typeof folderRule>;

/** The folder outside the app that gets a daily export. */
export const COPY_FOLDER: Local<CopyFolder | null> = {
  key: 'copy-folder',
  rule: v.fallback(v.nullable(folderRule), null),
};
