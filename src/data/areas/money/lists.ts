import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { accountName, categoryName } from '@/domain/money/names';
import { inRegionalWords } from '@/domain/regional-words';
import { compareText, fold } from '@/domain/text';

export type Account = Row<'accounts'> & { name: string };
export type Category = Row<'categories'> & { name: string };
export type Person = Row<'people'>;

const ORDER = { orderBy: 'position, created_at, id' };

/** Archived ones too, with seeded names in the user's language. */
export async function listAccounts(db: Reader): Promise<Account[]> {
  const rows = await db.rows('accounts', ORDER);
  return rows.map((row) => ({ ...row, name: accountName(row, db.settings.language) }));
}

/** Archived ones too, with seeded names in the user's language and the region's words. */
export async function listCategories(db: Reader): Promise<Category[]> {
  const rows = await db.rows('categories', ORDER);
  const { language } = db.settings;
  return rows.map((row) => {
    const name = categoryName(row, language);
    const regional = row.name ?? inRegionalWords(name, language, db.region);
    // The user may have given the regional word to a category of their own.
    const isTaken = regional !== name && rows.some((other) => other.name === regional);
    return { ...row, name: isTaken ? name : regional };
  });
}

/** By name, those that the user has deleted too. */
export async function listPeople(db: Reader): Promise<Person[]> {
  const people = await db.rows('people');
  return people.sort((first, second) => compareText(fold(first.name), fold(second.name)));
}
