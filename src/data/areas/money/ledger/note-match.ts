import { containsGlob } from '@/domain/search';
import { fold } from '@/domain/text';
import type { SqlValue } from '@/platform/database/sql-connection';

export interface Condition {
  sql: string;
  args: SqlValue[];
}

/** The browser's SQLite has no full-text search. LIKE is much faster than GLOB, and settles every ASCII note. */
export function noteContains(text: string): Condition {
  const folded = fold(text).normalize('NFC');
  return {
    sql: `(note like ? escape '\\' or (length(note) < octet_length(note) and note glob ?))`,
    args: [`%${folded.replace(/[\\%_]/g, '\\$&')}%`, containsGlob(text)],
  };
}
