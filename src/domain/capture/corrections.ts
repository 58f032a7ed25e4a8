import { match, P } from 'ts-pattern';

import { changedFields } from '../changed-fields';
import { fold } from '../text';
import type { CapturedEntry } from './entries';

/** What the user did to one entry of the preview. */
export interface Correction {
  /** The entry as the line gave it at the time. */
  said: CapturedEntry;
  /** How many equal entries came before it. */
  twin: number;
  /** Another kind of entry, chosen in its place. */
  instead?: CapturedEntry;
  /** The fields that were changed, or null if it was removed. */
  changes: Partial<CapturedEntry> | null;
}

/** What the entry is about, which outlasts a change to its date or amount. */
function subjectOf(entry: CapturedEntry): string {
  const subject = match(entry)
    .with({ message: { identity: P.string } }, ({ message }) => `message ${message.identity}.`)
    .with({ note: P.string }, ({ note, amount, person }) => `money ${person ?? (note || amount)}`)
    .with({ kind: 'body-weight' }, ({ kind }) => kind)
    .with({ kind: 'task' }, ({ title }) => `task ${title}`)
    .with({ kind: 'task-done' }, ({ taskId }) => `done ${taskId}`)
    .with({ kind: 'habit' }, ({ habitId }) => `habit ${habitId}`)
    .with({ kind: 'new-habit' }, ({ name }) => `new ${name}`)
    .with({ kind: 'goal' }, ({ goalId }) => `goal ${goalId}`)
    .with({ kind: 'balance' }, ({ accountId }) => `balance ${accountId}`)
    .with({ kind: 'workout' }, ({ name, exercises }) => `workout ${exercises[0]?.name ?? name}`)
    .exhaustive();
  return `${fold(subject)} `;
}

/** "Lunch" is still the same entry once it reads "lunch with Ana". A removed one comes back with a new amount. */
function isStillAbout({ said, changes }: Correction, entry: CapturedEntry): boolean {
  const [before, now] = [subjectOf(said), subjectOf(entry)];
  const isRetyped = changes === null && 'amount' in changedFields(said, entry);
  return !isRetyped && (now.startsWith(before) || before.startsWith(now));
}

function isEqual(first: CapturedEntry, second: CapturedEntry | undefined): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function twinsBefore(entries: CapturedEntry[], position: number): number {
  return entries.slice(0, position).filter((entry) => isEqual(entry, entries[position])).length;
}

/** For each entry, the correction that belongs to it: first to one that is unchanged, then to a like one. */
export function correctionsOf(
  entries: CapturedEntry[],
  corrections: Correction[],
): (Correction | undefined)[] {
  const unclaimed = new Set(corrections);
  const claim = (fits: (correction: Correction) => boolean): Correction | undefined => {
    const found = [...unclaimed].find(fits);
    return found && unclaimed.delete(found) ? found : undefined;
  };
  const exact = entries.map((entry, position) =>
    claim(({ said, twin }) => isEqual(said, entry) && twin === twinsBefore(entries, position)),
  );
  return entries.map(
    (entry, position) => exact[position] ?? claim((correction) => isStillAbout(correction, entry)),
  );
}

/** The changes that still hold. Where the line has since said otherwise, the newer word wins. */
export function standingChanges(
  { said, changes }: Correction,
  entry: CapturedEntry,
): Partial<CapturedEntry> {
  const retyped = changedFields(said, entry);
  return Object.fromEntries(Object.entries(changes ?? {}).filter(([field]) => !(field in retyped)));
}
