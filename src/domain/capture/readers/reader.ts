import type { Clause, Span } from '../clause';
import type { CapturedEntry, MoneyEntry } from '../entries';
import type { Role } from '../words/roles';

/** An entry, and what became of the words that gave it. Any other word is shown as left out. */
export interface Understood {
  entry: CapturedEntry;
  /** They shaped the entry. */
  marked: Span[];
  /** They stay in its title, name or note. */
  kept?: Span[];
  /** They only say what kind of entry it is, as "spent" and "remind me" do. */
  cues: Role[];
  /** The clause has a verb of its own, so it does not lean on the one before. */
  complete: boolean;
}

/** The entry before, which a clause without a verb may continue. */
export type Inherited = MoneyEntry['kind'] | null;

/** One way to read a clause. It gives no entry when the clause is not of its kind. */
export type Reader = (clause: Clause, inherited: Inherited) => Understood[];
