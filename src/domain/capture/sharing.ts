import type { Day } from '../calendar/days';
import type { CapturedEntry } from './entries';
import { type Group, moneyOf } from './groups';

type Dated = Extract<CapturedEntry, { day: Day }>;

/** The entries that a neighbour's date may move: those for one day that has come. */
function datedEntries(group: Group | undefined): Dated[] {
  return (group?.found ?? [])
    .map(({ entry }) => entry)
    .filter((entry): entry is Dated => 'day' in entry && entry.kind !== 'balance')
    .filter((entry) => !('amount' in entry && (entry.repeat || entry.isAwaited)));
}

/** It has no verb of its own, so it goes on with the list before it. */
function continues(group: Group | undefined): boolean {
  return group?.found[0]?.complete === false;
}

function datePlace({ clause }: Group): 'opens' | 'follows' | null {
  const [date] = clause.all('date');
  return date ? (date.start < (clause.body[0]?.start ?? 0) ? 'opens' : 'follows') : null;
}

/** "Yesterday" at the start reaches all that follows, and at the end the whole list before it. */
function shareDays(groups: Group[]): void {
  groups.forEach((group, position) => {
    const before = groups[position - 1];
    const previous = datedEntries(before).at(-1);
    const entries = datedEntries(group);
    const [own] = entries;
    if (!before || !previous || !own) {
      return;
    }
    if (!datePlace(group) && (datePlace(before) !== 'follows' || continues(group))) {
      entries.forEach((entry) => Object.assign(entry, { day: previous.day }));
    }
    for (let at = position; datePlace(group) === 'follows' && continues(groups[at]); at--) {
      const earlier = groups[at - 1];
      const undated = earlier && !datePlace(earlier) ? datedEntries(earlier) : [];
      if (undated[0]?.day !== group.clause.context.today) {
        break;
      }
      undated.forEach((entry) => Object.assign(entry, { day: own.day }));
    }
  });
}

/** "By card" and "euros" reach the later parts of a list that say nothing else. */
function shareMeans(groups: Group[]): void {
  groups.forEach((group, position) => {
    const [entry, previous] = [moneyOf(group), moneyOf(groups[position - 1])];
    if (!entry || !previous || !continues(group)) {
      return;
    }
    const { accountId, accountChoices, accountSort, currency, currencyChoices } = previous;
    if (!(entry.accountId ?? entry.accountSort ?? entry.accountChoices[0])) {
      Object.assign(entry, { accountId, accountChoices, accountSort });
    }
    if (group.clause.all('amount').every(({ amount }) => !amount.currency)) {
      Object.assign(entry, { currency, currencyChoices });
    }
  });
}

/** "Every month" before or after a list of payments is said of them all. */
function shareRepeats(groups: Group[]): void {
  groups.forEach((group, position) => {
    const { repeat = null, day } = moneyOf(group) ?? {};
    const [said] = group.clause.all('repeat');
    const opens = said !== undefined && said.start < (group.clause.body[0]?.start ?? 0);
    const step = opens ? 1 : -1;
    for (let at = position + step; repeat && continues(groups[opens ? at : at + 1]); at += step) {
      const other = groups[at];
      const entry = moneyOf(other);
      if (!other || !entry || entry.repeat || datePlace(other)) {
        break;
      }
      Object.assign(entry, { repeat, day });
    }
  });
}

export function shareDetails(groups: Group[]): void {
  shareRepeats(groups);
  shareDays(groups);
  shareMeans(groups);
}
