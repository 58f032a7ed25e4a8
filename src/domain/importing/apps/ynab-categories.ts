import { addToGroup } from '../../collections';
import { fold } from '../../text';
import { cellReader } from './register';

export interface YnabCategory {
  group: string;
  name: string;
}

const UNASSIGNED = /^(Ready to Assign|To be Budgeted|Available (this|next) month)$/i;

/** YNAB's own category for income. */
export function isUnassigned({ name }: YnabCategory): boolean {
  return UNASSIGNED.test(name);
}

export function isCardPayment({ group }: YnabCategory): boolean {
  return /^(Credit Card Payments|Pre-YNAB Debt)$/i.test(group);
}

export function isUsersOwn(category: YnabCategory): boolean {
  return category.name !== '' && !isUnassigned(category) && !isCardPayment(category);
}

/** Reads a row's category from the register or the plan, as YNAB 4 and later versions head them. */
export function categoryReader(header: string[]): (cells: string[]) => YnabCategory {
  const groupOf = cellReader(header, /^(category group|master category)$/);
  const subOf = cellReader(header, /^sub category$/);
  const nameOf = cellReader(header, /^category$/);
  const bothOf = cellReader(header, /^category group category$/);
  return (cells) => {
    const written = subOf(cells) || nameOf(cells) || bothOf(cells);
    // YNAB 4 writes a hidden category as "Group ` Name ` id".
    const parts = groupOf(cells) ? /^(.+?) ` (.+) ` / : /^([^:]+): ?(.+)/;
    const [, group = groupOf(cells), name = written] = parts.exec(written) ?? [];
    return { group, name: /^Uncategorized( Transactions)?$/i.test(name) ? '' : name };
  };
}

/** Categories have no groups here, so a name that several groups share takes its group's after it. */
export function categoryNamer(all: YnabCategory[]): (category: YnabCategory) => string {
  const distinct = new Map(
    all.map((category) => [`${category.group}\n${category.name}`, category]),
  );
  const groups = new Map<string, string[]>();
  distinct.forEach(({ group, name }) => addToGroup(groups, fold(name), group));
  const shared = new Set(
    [...distinct.values()]
      .map(({ name }) => name)
      .filter((name) => new Set(groups.get(fold(name))).size > 1),
  );
  return ({ group, name }) => (shared.has(name) && group ? `${name} (${group})` : name);
}
