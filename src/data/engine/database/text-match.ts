import { containsGlob } from '@/domain/search';
import { fold } from '@/domain/text';

/**
 * SQL for a column that holds this text, whatever its case and accents. The browser's SQLite has no
 * full-text search. LIKE is much faster than GLOB, and settles every ASCII value.
 */
export function contains(column: string, text: string): { sql: string; args: string[] } {
  const folded = fold(text).normalize('NFC');
  return {
    sql: `(${column} like ? escape '\\'
      or (length(${column}) < octet_length(${column}) and ${column} glob ?))`,
    args: [`%${folded.replace(/[\\%_]/g, '\\$&')}%`, containsGlob(text)],
  };
}
