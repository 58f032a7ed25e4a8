import { fold } from './text';

export const MAX_TAGS = 20;

/** As it is stored: without the # that it may have been typed with. */
export function tagName(typed: string): string {
  return typed
    .replace(/^[\s#]+/, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** A typed line cannot hold a space in a tag, so "#lisbon-trip" and "Lisbon trip" are one. */
export function tagKey(typed: string): string {
  return fold(tagName(typed)).replace(/[\s_-]/g, '');
}

/** The tags that hold every folded word of a search, written any way that a line may write them. */
export function tagsLike<Tag extends { name: string }>(tags: Tag[], words: string[]): Tag[] {
  const keys = words.map((word) => word.replace(/[_-]/g, '') || word);
  return tags.filter(({ name }) => keys.every((key) => `#${tagKey(name)}`.includes(key)));
}
