import * as v from 'valibot';

export const EXPORT_APP = 'money-habits-task';
export const EXPORT_FORMAT = 1;
export const MANIFEST_FILE = 'manifest.json';
export const DELETED_FILE = 'deleted.json';

/** Longer lists continue in further JSON files, so that neither end holds more than this at once. */
export const ROWS_PER_FILE = 5000;
export const BYTES_PER_FILE = 16_000_000;
/** The most that a phone or a browser reads as one piece. No larger export is written. */
export const MAX_EXPORT_BYTES = 2_000_000_000;

/** The checksum is the zip's own CRC-32 of the file. */
const filesRule = v.array(
  v.object({ name: v.string(), table: v.string(), rows: v.number(), crc: v.number() }),
);
export type ListedFile = v.InferOutput<typeof filesRule>[number];

export const manifestRule = v.object({
  app: v.literal(EXPORT_APP),
  format: v.number(),
  schema: v.number(),
  exportedAt: v.pipe(v.string(), v.isoTimestamp()),
  /** The living rows. */
  files: filesRule,
  /** The deleted rows of which more than the id is kept. */
  deletedFiles: v.optional(filesRule, []),
  deletedCrc: v.number(),
});
export type Manifest = v.InferOutput<typeof manifestRule>;
