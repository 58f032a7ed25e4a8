/**
 * Phrases with commas between them, in lower case and without accents or apostrophes.
 * `(a|b|)` stands for each of its choices in turn, so `pag(ue|amos)` is two words.
 */
export type PhraseList = string;

function expand(phrase: string): string[] {
  const open = phrase.indexOf('(');
  if (open < 0) {
    return [phrase];
  }
  const close = phrase.indexOf(')', open);
  const endings = expand(phrase.slice(close + 1));
  return phrase
    .slice(open + 1, close)
    .split('|')
    .flatMap((choice) => endings.map((ending) => phrase.slice(0, open) + choice + ending));
}

export function phrasesOf(list: PhraseList): string[][] {
  return list
    .split(',')
    .flatMap(expand)
    .map((phrase) => phrase.trim().split(/\s+/))
    .filter(([first]) => first !== '');
}

export interface Found<Value> {
  value: Value;
  /** The index after the phrase's last word. */
  end: number;
}

interface Branch<Value> {
  values: Value[];
  next?: Map<string, Branch<Value>>;
}

/** A trie of words, so that a look-up costs the same however large the vocabulary grows. */
export class Phrases<Value> {
  private readonly root: Branch<Value> = { values: [] };

  add(words: string[], value: Value): void {
    let branch = this.root;
    for (const word of words) {
      branch.next ??= new Map();
      const child = branch.next.get(word) ?? { values: [] };
      branch.next.set(word, child);
      branch = child;
    }
    branch.values.push(value);
  }

  /** Every phrase that starts at `index`: the longest first, then in the order of adding. */
  at(words: readonly string[], index: number): Found<Value>[] {
    let found: Found<Value>[] = [];
    let branch = this.root.next?.get(words[index] ?? '');
    for (let end = index + 1; branch; end++) {
      if (branch.values.length > 0) {
        found = branch.values.map((value) => ({ value, end })).concat(found);
      }
      branch = branch.next?.get(words[end] ?? '');
    }
    return found;
  }
}
