import type { Language } from '../settings';
import type { Setting } from './entries';
import { FALSE_FRIENDS, type Sense, SENSES } from './lexicon';
import type { Found } from './phrases';
import { type Token, tokenize } from './tokens';
import type { Role } from './words/roles';

function languageOf(senses: Found<Sense>[][], text: string, fallback: Language): Language {
  let spanish = /[ñ¿¡áíóú]/i.test(text) ? 1 : 0;
  for (const found of senses) {
    const words = found.filter(({ end }) => end === found[0]?.end);
    spanish += Number(words.some(({ value }) => value.language === 'es'));
    spanish -= Number(words.some(({ value }) => value.language === 'en'));
  }
  if (spanish === 0) {
    return fallback;
  }
  return spanish > 0 ? 'es' : 'en';
}

/** A line of text with what each of its words may mean. Positions count tokens. */
export class Line {
  readonly text: string;
  readonly setting: Setting;
  readonly tokens: Token[];
  readonly words: string[];
  readonly language: Language;
  readonly senses: Found<Sense>[][];
  private readonly roles: Set<Role>;

  constructor(text: string, setting: Setting) {
    this.text = text;
    this.setting = setting;
    this.tokens = tokenize(text);
    this.words = this.tokens.map(({ word }) => word);
    const senses = this.words.map((_, index) => SENSES.at(this.words, index));
    const lettered = senses.filter((_, index) => /^[a-z]/.test(this.word(index)));
    this.language = languageOf(lettered, text, setting.language);
    this.senses = senses.map((found, index) =>
      FALSE_FRIENDS[this.language].has(this.word(index))
        ? found.filter(({ value, end }) => value.language === this.language || end > index + 1)
        : found,
    );
    this.roles = new Set(this.senses.flat().map(({ value }) => value.role));
  }

  word(index: number): string {
    return this.words[index] ?? '';
  }

  /** The longest phrase with this role that starts at `index`. */
  find(role: Role, index: number): Found<string> | null {
    // Most calls end here, and this is the parser's hottest function.
    if (!this.roles.has(role)) {
      return null;
    }
    const found = this.senses[index]?.find(({ value }) => value.role === role);
    return found ? { value: found.value.value, end: found.end } : null;
  }

  /** Whether any phrase of the line has this role, and this value if one is given. */
  mentions(role: Role, value?: string): boolean {
    const isIt = ({ value: sense }: Found<Sense>): boolean =>
      sense.role === role && sense.value === value;
    return this.roles.has(role) && (!value || this.senses.some((found) => found.some(isIt)));
  }

  findNumber(role: Role, index: number): Found<number> | null {
    const found = this.find(role, index);
    return found && { value: Number(found.value), end: found.end };
  }

  /** The position after a phrase with this role, or `index` itself without one. */
  skip(role: Role, index: number): number {
    return this.find(role, index)?.end ?? index;
  }

  /** The text as it was written, from one position up to another. */
  slice(from: number, to: number): string {
    return to > from ? this.text.slice(this.tokens[from]?.start, this.tokens[to - 1]?.end) : '';
  }
}
