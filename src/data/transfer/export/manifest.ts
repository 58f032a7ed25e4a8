import * as v from 'valibot';

export const EXPORT_APP = 'money-habits-task';
export const EXPORT_FORMAT = 1;
export const MANIFEST_FILE = 'manifest.json';
export const DELETED_FILE = 'deleted.json';

/** Longer lists continue in further JSON files, so that neither end holds more than this at once. */
export const ROWS_PER_FILE = 5000;

export const manifestRule = v.object({
  app: v.literal(EXPORT_APP),
  format: v.number(),
  schema: v.number(),
  exportedAt: v.pipe(v.string(), v.isoTimestamp()),
  /** The files that a restore reads. The checksum is the zip's own CRC-32 of each. */
  files: v.array(
    v.object({ name: v.string(), table: v.string(), rows: v.number(), crc: v.number() }),
  ),
  deletedCrc: v.number(),
});
export type Manifest = v.InferOutput<typeof manifestRule>;
