import { type Clause, is, type Span } from '../clause';
import { wordsOf } from '../tokens';
import type { Unit } from '../units';

/** One of the user's projects by its id, or a new one by its name. */
export type ProjectMention = Span & ({ id: string; name?: never } | { id?: never; name: string });

/** A "#" at the start of a word, then a letter: "C#" and "issue #42" are no tags. */
function tagAt({ line }: Clause, { start }: Unit): (Span & { name: string }) | null {
  const sign = line.tokens[start];
  const isSign = sign?.word === '#' && !sign.glued && line.tokens[start + 1]?.glued;
  const [name = ''] = isSign ? line.text.slice(sign.end).split(/[\s,;:!?()]|\.(?:\s|$)/) : [];
  if (!sign || !/^\D/.test(name)) {
    return null;
  }
  const after = line.tokens.findIndex((token) => token.start >= sign.end + name.length);
  return { name, start, end: after < 0 ? line.tokens.length : after };
}

export function tagsIn(clause: Clause): (Span & { name: string })[] {
  return clause.units.flatMap((unit) => tagAt(clause, unit) ?? []);
}

/** The longest name wins, and a whole name wins over its first word: "#Home" is not "Home office". */
function taggedProject(clause: Clause, tag: Span & { name: string }): ProjectMention {
  const { line, context } = clause;
  const tagged = line.words.slice(tag.start + 1, tag.end).join('');
  const projects = context.projects.map(({ id, name }) => ({ id, words: wordsOf(name) }));
  const [whole] = projects
    .filter(({ words }) => tag.start + 1 + words.length >= tag.end)
    .filter(({ words }) =>
      words.every((word, offset) => line.word(tag.start + 1 + offset) === word),
    )
    .sort((first, second) => second.words.length - first.words.length);
  if (whole) {
    return { id: whole.id, start: tag.start, end: tag.start + 1 + whole.words.length };
  }
  const short =
    projects.find(({ words }) => words.join('') === tagged) ??
    projects.find(({ words }) => words[0] === tagged);
  return short ? { id: short.id, start: tag.start, end: tag.end } : tag;
}

/** "In the Home project", or "in Work" with its capital; "drive to work" is a title. */
function spokenAt(clause: Clause, units: Unit[], position: number, length: number): Span | null {
  const { line } = clause;
  const start = units[position]?.start ?? 0;
  const end = line.skip('projectNoun', start + length);
  let first = position - Number(is(units[position - 1], 'projectNoun'));
  const isCalledProject =
    first < position ||
    end > start + length ||
    (position === 0 && line.find('newTask', end) !== null);
  while (first > position - 3 && is(units[first - 1], 'small')) {
    first--;
  }
  const isLast = units.every(
    (unit) =>
      unit.start < end ||
      unit.kind !== 'words' ||
      clause.isPunctuation(unit) ||
      is(unit, 'priority'),
  );
  const hasCapital = /^[A-Z]/.test(line.slice(start, end));
  const isLed = first < position;
  const isFiled = isLast && isLed && (hasCapital || is(units[first - 1], 'priority'));
  const isHeading =
    position <= 1 &&
    (line.word(end) === ':' || (isLed && (hasCapital || line.find('chore', end) !== null)));
  return isCalledProject || isFiled || isHeading
    ? { start: units[first]?.start ?? start, end }
    : null;
}

function spokenProject(clause: Clause, units: Unit[]): ProjectMention | null {
  const projects = clause.context.projects
    .map(({ id, name }) => ({ id, words: wordsOf(name) }))
    .sort((first, second) => second.words.length - first.words.length);
  for (const { id, words } of projects) {
    for (const [position, { start }] of units.entries()) {
      const isSaid =
        words[0] && words.every((word, offset) => clause.line.word(start + offset) === word);
      const span = isSaid && spokenAt(clause, units, position, words.length);
      if (span) {
        return { id, ...span };
      }
    }
  }
  return null;
}

export function findProject(clause: Clause, title: Unit[]): ProjectMention | null {
  const tagged = tagsIn(clause).map((tag) => taggedProject(clause, tag));
  return (
    tagged.find(({ id }) => id) ??
    tagged[0] ??
    spokenProject(clause, title) ??
    spokenProject(clause, clause.body)
  );
}
