import { changedFields } from '../changed-fields';
import { type Correction, correctionsOf, standingChanges, twinsBefore } from './corrections';
import type { CaptureContext, CapturedEntry } from './entries';

export interface PreviewItem {
  /** Its place among the line's entries, removed ones included. */
  position: number;
  entry: CapturedEntry;
  /** The fields that the user has changed in the preview. */
  corrected: string[];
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
    // A transfer cannot come from where it goes, or from another sort of account than was said.
    const isAsked =
      entry.kind === 'transfer' && (accountId === entry.toAccountId || entry.accountSort !== null);
    return {
      ...entry,
      accountId: entry.accountId ?? (isAsked ? null : accountId),
      categoryId,
      note: capitalize(entry.note),
    };
  }
  if (entry.kind === 'task') {
    return { ...entry, title: capitalize(entry.title) };
  }
  return 'name' in entry ? { ...entry, name: capitalize(entry.name) } : entry;
}

/** What Confirm would save. */
export function previewOf(
  entries: CapturedEntry[],
  corrections: Correction[],
  context: CaptureContext,
  defaultAccountId: string | null,
): PreviewItem[] {
  const own = correctionsOf(entries, corrections);
  return entries.flatMap((said, position) => {
    const correction = own[position];
    if (correction?.changes === null) {
      return [];
    }
    const changes = correction ? standingChanges(correction, said) : {};
    const entry = {
      ...withDefaults(correction?.instead ?? said, context, defaultAccountId),
      ...changes,
    };
    return { position, entry: entry as CapturedEntry, corrected: Object.keys(changes) };
  });
}

/** What the user does to an item: edits it, puts another kind of entry in its place, or removes it. */
export type Edit = { edited: CapturedEntry } | { instead: CapturedEntry } | 'removed';

export function withEdit(
  entries: CapturedEntry[],
  corrections: Correction[],
  item: PreviewItem,
  edit: Edit,
): Correction[] {
  const said = entries[item.position] ?? item.entry;
  const earlier = correctionsOf(entries, corrections)[item.position];
  const correction: Correction = { said, twin: twinsBefore(entries, item.position), changes: null };
  if (edit !== 'removed' && 'instead' in edit) {
    Object.assign(correction, { instead: edit.instead, changes: {} });
  } else if (edit !== 'removed') {
    const changes = {
      ...(earlier && standingChanges(earlier, said)),
      ...changedFields(item.entry, edit.edited),
    };
    Object.assign(correction, { instead: earlier?.instead, changes });
  }
  return [...corrections.filter((other) => other !== earlier), correction];
}
