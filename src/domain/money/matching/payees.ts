import { addToGroup } from '../../collections';
import { rarityOf } from './payment';
import { payeeOf, shareWord, tellingWords } from './wording';

/** A bank's description beside what the user called the same payment. */
export interface Naming {
  bankNote: string | null;
  note: string | null;
  categoryId: string | null;
}

/** An entry and a bank's row that have the same amount within days of each other. */
export interface Meeting extends Naming {
  entryId: string;
  rowId: string;
  size: number;
}

/** No coincidence: meetings at amounts that differ and have so many digits in all, or at one so often. */
const TELLING = { digits: 4, times: 3 };

function tellingGroups(
  meetings: Meeting[],
  kindOf: (meeting: Meeting) => string | null,
): Meeting[] {
  const groups = new Map<string, Meeting[]>();
  for (const meeting of meetings) {
    addToGroup(groups, `${payeeOf(tellingWords(meeting.bankNote))} ${kindOf(meeting)}`, meeting);
  }
  return [...groups.values()].flatMap((group) => {
    const count = (field: keyof Meeting): number => new Set(group.map((one) => one[field])).size;
    const sizes = [...new Set(group.map(({ size }) => size))];
    const digits = sizes.reduce((sum, size) => sum + rarityOf(size), 0);
    const isTelling =
      (sizes.length > 1 && digits >= TELLING.digits) ||
      Math.min(count('entryId'), count('rowId')) >= TELLING.times;
    return isTelling ? group : [];
  });
}

/** Words, or a category, that meet one payee again and again are that payee's. */
export function namingsAmong(meetings: Meeting[]): Naming[] {
  const filed = tellingGroups(meetings, ({ categoryId }) => categoryId);
  const named = tellingGroups(filed, ({ note }) => tellingWords(note).join());
  return [...filed.map((meeting) => ({ ...meeting, note: null })), ...named];
}

interface KnownPayee {
  /** The words of each payment that had any. */
  names: string[][];
  categoryIds: Set<string | null>;
}

/** Called the same so often, a payee sells that one thing. Before then, a latte may follow a coffee. */
const SETTLED_TIMES = 4;

export function hasOneName({ names }: KnownPayee): boolean {
  const [first = []] = names;
  return names.length >= SETTLED_TIMES && names.every((words) => shareWord(words, first));
}

/** What the user calls each of the bank's payees, and where they file it. */
export type Payees = Map<string, KnownPayee>;

export function learnPayees(namings: Naming[]): Payees {
  const payees: Payees = new Map();
  for (const { bankNote, note, categoryId } of namings) {
    const payee = payeeOf(tellingWords(bankNote));
    const known = payees.get(payee) ?? { names: [], categoryIds: new Set() };
    const words = tellingWords(note);
    if (words.length > 0) {
      known.names.push(words);
    }
    known.categoryIds.add(categoryId);
    payees.set(payee, known);
  }
  payees.delete('');
  return payees;
}
