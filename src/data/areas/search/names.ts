import { listAccounts, listCategories } from '@/data/areas/money/lists';
import { listPayees } from '@/data/areas/money/payees/directory';
import { listRules } from '@/data/areas/money/repeats/terms';
import { titleOf } from '@/data/areas/money/repeats/views';
import { listExercises } from '@/data/areas/workouts/exercises';
import type { Query, Reader } from '@/data/engine/store/reader';
import type { ColorName, IconName } from '@/domain/appearance';
import { byId } from '@/domain/collections';
import { isUsed, type LifeArea } from '@/domain/home-layout';
import { namedLike } from '@/domain/search';
import { tagsLike } from '@/domain/tags';
import { joinParts } from '@/domain/text';

interface Named {
  id: string;
  name: string;
  icon?: IconName;
  color?: ColorName;
  archived?: boolean;
}

/** A table that may grow long gives only its names. */
function namesIn(table: string, id = 'id'): Query<[], Named[]> {
  const sql = `select ${id} as id, name from ${table} where deleted_at is null order by name`;
  return (db) => db.many<Named>(['id', 'name'], sql);
}

async function hashedTags(db: Reader): Promise<Named[]> {
  return (await namesIn('tags')(db)).map(({ id, name }) => ({ id, name: `#${name}` }));
}

/** Bills and repeating income, by their title and their payee. */
async function namedRepeats(db: Reader): Promise<Named[]> {
  const [rules, accounts, categories, payees] = await Promise.all([
    listRules(db),
    listAccounts(db),
    listCategories(db),
    listPayees(db).then(byId),
  ]);
  return rules.map((rule) => {
    const names = [titleOf(rule, { accounts, categories }), payees.get(rule.payeeId ?? '')?.name];
    return { id: rule.id, name: joinParts(...new Set(names)) };
  });
}

/** Every kind of record that is found by its name, with the areas that show it. */
const SOURCES = {
  account: { areas: ['money'], list: listAccounts },
  payee: { areas: ['money'], list: listPayees },
  repeat: { areas: ['money'], list: namedRepeats },
  person: { areas: ['money'], list: (db) => db.rows('people') },
  tag: { areas: ['money', 'tasks'], list: hashedTags },
  goal: { areas: ['money'], list: (db) => db.rows('goals') },
  category: { areas: ['money'], list: listCategories },
  project: { areas: ['tasks'], list: (db) => db.rows('projects') },
  section: { areas: ['tasks'], list: namesIn('sections', 'project_id') },
  habit: { areas: ['habits'], list: (db) => db.rows('habits') },
  routine: { areas: ['habits'], list: (db) => db.rows('routines') },
  programme: { areas: ['workouts'], list: namesIn('programmes') },
  template: { areas: ['workouts'], list: namesIn('workout_templates') },
  exercise: { areas: ['workouts'], list: listExercises },
} satisfies Record<string, { areas: LifeArea[]; list: Query<[], Named[]> }>;

export type NamedKind = keyof typeof SOURCES;

/** A section has its project's id, which is the page that shows it. */
export interface NamedMatch extends Named {
  kind: NamedKind;
}

async function everyName(db: Reader): Promise<NamedMatch[]> {
  const kinds = (Object.keys(SOURCES) as NamedKind[]).filter((kind) =>
    SOURCES[kind].areas.some((area) => isUsed(db.settings, area)),
  );
  const lists = kinds.map(async (kind) => {
    const records: Named[] = await SOURCES[kind].list(db);
    return records.map(({ id, name, icon, color, archived }) => ({
      kind,
      id,
      name,
      icon,
      color,
      archived,
    }));
  });
  return (await Promise.all(lists)).flat();
}

export async function namesMatching(db: Reader, words: string[]): Promise<NamedMatch[]> {
  const names = await everyName(db);
  const tags = names.filter(({ kind }) => kind === 'tag');
  return [...new Set([...namedLike(names, words), ...tagsLike(tags, words)])];
}
