import { contains } from '@/data/engine/database/text-match';
import type { SqlValue } from '@/platform/database/sql-connection';

export interface Condition {
  sql: string;
  args: SqlValue[];
}

export function noteContains(text: string): Condition {
  return contains('note', text);
}
