import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { repoint } from '@/data/engine/store/heirs';
import type { Reader } from '@/data/engine/store/reader';
import { refuseField } from '@/domain/refusal';
import { tagKey, tagName } from '@/domain/tags';
import { compareText } from '@/domain/text';
import { MAX_NAME_LENGTH } from '@/domain/validation';

export type Tag = Row<'tags'>;

/** In the order of their names. */
export async function listTags(db: Reader): Promise<Tag[]> {
  const tags = await db.rows('tags');
  return tags.sort((one, other) => compareText(tagKey(one.name), tagKey(other.name)));
}

/** The ids of the tags with these names, of which it makes those that are new. */
export async function tagsNamed(change: Change, names: readonly string[]): Promise<string[]> {
  const wanted = names.map((typed) => tagName(typed).slice(0, MAX_NAME_LENGTH)).filter(tagKey);
  const tags = wanted.length > 0 ? await change.rows('tags') : [];
  const known = new Map(tags.map(({ id, name }) => [tagKey(name), id]));
  const ids = wanted.map((name) => {
    const id = known.get(tagKey(name)) ?? change.insert('tags', { name }).id;
    known.set(tagKey(name), id);
    return id;
  });
  return [...new Set(ids)];
}

export async function renameTag(change: Change, id: string, typed: string): Promise<void> {
  const key = tagKey(typed) || refuseField('name', { code: 'required' });
  if ((await change.rows('tags')).some((tag) => tag.id !== id && tagKey(tag.name) === key)) {
    refuseField('name', { code: 'nameTaken' });
  }
  await change.update('tags', id, { name: tagName(typed) });
}

/** Whatever has the tag gets `movedToId` in its place or, without one, just loses it. */
export async function removeTag(
  change: Change,
  id: string,
  movedToId: string | null,
): Promise<void> {
  if (movedToId !== null && (await change.get('tags', movedToId)).id === id) {
    refuseField('form', { code: 'invalid' });
  }
  await change.update('tags', id, { movedToId, deletedAt: change.now });
  // Tags that another device has put on the same records meanwhile must not be lost to this.
  await change.automatically(() => repoint(change, 'tags', id, movedToId));
}
