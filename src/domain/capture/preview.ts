import type { CaptureContext, CapturedEntry } from './entries';

/** The user's corrections, by `PreviewItem.key`. Null removes the entry. */
export type Corrections = Record<string, CapturedEntry | null>;

export interface PreviewItem {
  /** Stays the same while the words behind the entry do, so a correction outlives more typing. */
  key: string;
  entry: CapturedEntry;
}

function capitalize(text: string): string {
  // "iPhone" and "eBay" are as their owners wrote them.
  return /^\S*[A-Z]/.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);
}

function withDefaults(
  entry: CapturedEntry,
  context: CaptureContext,
  accountId: string | null,
): CapturedEntry {
  if ('amount' in entry) {
    const isKept = context.categories.some(({ id }) => id === entry.categoryId);
    const categoryId = isKept ? entry.categoryId : null;
    return {
      ...entry,
      // A transfer cannot come from where it goes, so then the account is asked for.
      accountId: entry.accountId ?? (accountId === entry.toAccountId ? null : accountId),
      categoryId,
      note: capitalize(entry.note),
    };
  }
  if (entry.kind === 'task') {
    return { ...entry, title: capitalize(entry.title) };
  }
  return entry.kind === 'workout' ? { ...entry, name: capitalize(entry.name) } : entry;
}

/** What Confirm would save. */
export function previewOf(
  entries: CapturedEntry[],
  corrections: Corrections,
  context: CaptureContext,
  defaultAccountId: string | null,
): PreviewItem[] {
  const texts = entries.map((entry) => JSON.stringify(entry));
  return entries.flatMap((entry, position) => {
    const twins = texts.slice(0, position).filter((text) => text === texts[position]);
    const key = `${twins.length}${texts[position]}`;
    const corrected = corrections[key];
    return corrected === null
      ? []
      : { key, entry: corrected ?? withDefaults(entry, context, defaultAccountId) };
  });
}
