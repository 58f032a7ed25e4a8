import { changedFields } from '../changed-fields';
import { type Clues, guessAccount, type GuessedAccount, type Lesson } from '../money/account-guess';
import { type Minor, parseAmount } from '../money/amount';
import { type Correction, correctionsOf, standingChanges, twinsBefore } from './corrections';
import type { CaptureContext, CapturedEntry, MoneyEntry } from './entries';
import { type FilingHabits, payeeNamed, tidied } from './tidy';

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

function withDefaults(entry: CapturedEntry, context: CaptureContext): CapturedEntry {
  if ('amount' in entry) {
    const isKept = context.categories.some(({ id }) => id === entry.categoryId);
    const categoryId = isKept ? entry.categoryId : null;
    return { ...entry, categoryId, note: capitalize(entry.note) };
  }
  if (entry.kind === 'task') {
    return { ...entry, title: capitalize(entry.title) };
  }
  return 'name' in entry ? { ...entry, name: capitalize(entry.name) } : entry;
}

/** What the account and the filing are guessed from. */
interface Habits extends FilingHabits {
  accounts: GuessedAccount[];
  lessons: Lesson[];
}

export function cluesOf(entry: MoneyEntry, accounts: GuessedAccount[]): Clues {
  const { kind, note, categoryId, currency, toAccountId, accountChoices, accountSort } = entry;
  // "By card", from someone with no card account, still rules out cash.
  const others = accounts.filter((account) => account.kind === 'bank' || account.kind === 'card');
  const isCashless = accountSort === 'card' || accountSort === 'bank';
  const among =
    accountChoices.length === 0 && isCashless ? others.map(({ id }) => id) : accountChoices;
  const instalments = entry.instalments && { count: entry.instalments.count };
  const isBill = Boolean(entry.repeat || entry.isAwaited);
  return { type: kind, note, categoryId, currency, toAccountId, among, isBill, instalments };
}

function withGuess(entry: MoneyEntry, size: Minor | null, habits: Habits): MoneyEntry {
  const { accounts, lessons, payees } = habits;
  // A transfer cannot come from another sort of account than was said, so then it is asked for.
  const isAsked = entry.kind === 'transfer' && entry.accountSort && !entry.accountChoices[0];
  const clues = { ...cluesOf(entry, accounts), size, payeeId: payeeNamed(payees, entry.payee)?.id };
  return { ...entry, guess: isAsked ? null : guessAccount(clues, accounts, lessons) };
}

function withHabits(
  entry: CapturedEntry,
  corrected: string[],
  { marks }: CaptureContext,
  habits: Habits,
  cardGuesses: Map<string, MoneyEntry['guess']>,
): CapturedEntry {
  if (!('amount' in entry)) {
    return entry;
  }
  const amount = entry.currency ? parseAmount(entry.amount, entry.currency, marks) : null;
  const size = amount?.ok ? amount.value : null;
  // All the messages of one card go to one account.
  const card = entry.message && (entry.message.digits ?? `${entry.kind} ${entry.accountSort}`);
  const guessed = (told: MoneyEntry): MoneyEntry =>
    card && cardGuesses.has(card)
      ? { ...told, guess: cardGuesses.get(card) }
      : withGuess(told, size, habits);
  // A rule may go by the account, and the payee or category that it sets may change the guess.
  const asked = habits.rules.some(({ accountId }) => accountId) ? guessed(entry) : entry;
  const filed = guessed(tidied(asked, size, corrected, habits));
  if (card) {
    cardGuesses.set(card, filed.guess);
  }
  return filed;
}

/** What Confirm would save. */
export function previewOf(
  entries: CapturedEntry[],
  corrections: Correction[],
  context: CaptureContext,
  habits: Habits,
): PreviewItem[] {
  const own = correctionsOf(entries, corrections);
  const cardGuesses = new Map<string, MoneyEntry['guess']>();
  return entries.flatMap((said, position) => {
    const correction = own[position];
    if (correction?.changes === null) {
      return [];
    }
    const changes = correction ? standingChanges(correction, said) : {};
    const entry = {
      ...withDefaults(correction?.instead ?? said, context),
      ...changes,
    };
    return {
      position,
      entry: withHabits(entry as CapturedEntry, Object.keys(changes), context, habits, cardGuesses),
      corrected: Object.keys(changes),
    };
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
