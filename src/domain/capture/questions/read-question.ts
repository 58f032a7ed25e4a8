import { match } from 'ts-pattern';

import { FIRST_DAY } from '../../calendar/days';
import type { CategoryKind } from '../../money/categories';
import { findAccounts } from '../accounts';
import { amountText, currencyOf } from '../amounts';
import { Clause, is, overlaps, type Span } from '../clause';
import type { CaptureContext } from '../entries';
import type { Line } from '../line';
import { matchNames } from '../names';
import { phrasesOf } from '../phrases';
import { priceOf } from '../prices';
import { categoryOf } from '../readers/money-category';
import { isWord } from '../tokens';
import type { Unit } from '../units';
import { FRAME_WORDS, NAMES_TOPIC, OF_ALL_TIME, OPENS_QUESTION } from '../words/questions';
import { periodIn } from './periods';
import type { FlowQuestion, Question } from './question';
import { topicOf } from './topic';

const FRAME = new Set(phrasesOf(FRAME_WORDS).flat());
/** With no question word, a longer line is a remark. */
const MAX_UNASKED_SUBJECT = 2;

function wordingOf(line: Line): string {
  return line.words.filter((word) => /[a-z\d]/.test(word)).join(' ');
}

/** It opens as only a question does, so it is one whatever else it could be read as. */
export function opensQuestion(line: Line): boolean {
  return line.word(0) === '¿' || OPENS_QUESTION.test(wordingOf(line));
}

/** The words that say what is asked about, one unit each. */
function subjectIn({ line, categories }: Clause, taken: Span[]): Unit[] {
  const compounds = categories.filter(({ start, end }) => end > start + 1);
  return line.tokens.flatMap((token, start) => {
    const senses = (line.senses[start] ?? []).filter(({ end }) => end === start + 1);
    const unit: Unit = {
      kind: 'words',
      start,
      end: start + 1,
      roles: senses.map(({ value }) => value.role),
    };
    const isFrame =
      FRAME.has(token.word) ||
      is(unit, 'small', 'filler', 'self', 'joiner', 'shift', 'aboutDate', 'accountNoun');
    const isTelling = isWord(token) || /^\d/.test(token.word);
    const isInCompound = compounds.some((thing) => overlaps(thing, unit));
    return isTelling && (isInCompound || !isFrame) && !taken.some((span) => overlaps(span, unit))
      ? unit
      : [];
  });
}

/** From its first word to its last, with the small words between them. */
function textOf(subject: Clause): string | null {
  const [first, last] = [subject.units[0], subject.units.at(-1)];
  return first && last ? subject.line.slice(first.start, last.end) : null;
}

/** A category's own name asks for all of it. A shop or a thing is narrower, and a shop is no category. */
function filingOf(subject: Clause, kind: CategoryKind): Pick<FlowQuestion, 'categoryId' | 'about'> {
  const { context, line, units } = subject;
  const named = matchNames(
    context.categories,
    units.map(({ start }) => line.word(start)),
  ).find(({ record, said, used }) => record.kind === kind && [...said, ...used].every(Boolean));
  const isShop = subject.categories.some(({ language }) => language === null);
  const isTag = line.words.includes('#');
  const about = textOf(subject);
  return named && !isTag
    ? { categoryId: named.record.id, about: null }
    : {
        categoryId: isShop || isTag ? null : (categoryOf(subject, units, kind)?.id ?? null),
        about: about && isTag ? `#${about}` : about,
      };
}

function affordQuestion(clause: Clause): Question | null {
  const { context } = clause;
  const price = priceOf(clause);
  const currency = price && (currencyOf(price.amount, context) ?? price.amount.currency?.codes[0]);
  return price && currency
    ? { topic: 'afford', amount: amountText(price.amount, context), currency }
    : null;
}

/** Null for a line that asks nothing which the user's records can answer. */
export function readQuestion(line: Line, context: CaptureContext, units: Unit[]): Question | null {
  const wording = wordingOf(line);
  const isAsked = opensQuestion(line) || line.words.includes('?');
  if (!(isAsked || NAMES_TOPIC.test(wording))) {
    return null;
  }
  const clause = new Clause(line, context, units);
  const topic = topicOf(clause, wording, isAsked);
  if (!topic) {
    return null;
  }
  const period = periodIn({ line, context, isAhead: topic === 'agenda' });
  const accounts = findAccounts(clause);
  const accountIds = accounts.flatMap(({ ids }) => ids);
  const subject = clause.only(subjectIn(clause, [period ?? [], accounts].flat()));
  const isRemark =
    subject.units.length > MAX_UNASKED_SUBJECT ||
    clause.has('self') ||
    subject.units.some(({ start }) => /^\d/.test(line.word(start))) ||
    is(clause.body[0], 'chore');
  if (!isAsked && isRemark && !/how much|cuanto/.test(wording)) {
    return null;
  }
  const always = OF_ALL_TIME.test(wording) ? { from: FIRST_DAY, to: context.today } : null;
  return match(topic)
    .returnType<Question | null>()
    .with('afford', () => affordQuestion(clause))
    .with('spent', 'earned', (flow) => ({
      topic: flow,
      range: period?.range ?? always,
      ...filingOf(subject, flow === 'spent' ? 'expense' : 'income'),
      accountIds,
    }))
    .with('budget-left', (left) => ({
      topic: left,
      categoryId: filingOf(subject, 'expense').categoryId,
    }))
    .with('balance', (held) => ({ topic: held, accountIds: accountIds[0] ? accountIds : null }))
    .with('owed', (owed) => ({
      topic: owed,
      person: textOf(subject)?.replace(/['’]s$/, '') ?? null,
    }))
    .with('agenda', (agenda) => ({ topic: agenda, range: period?.range ?? null }))
    .with('streak', (streak) => {
      const words = subject.units.map(({ start }) => line.word(start));
      return { topic: streak, habitId: matchNames(context.habits, words)[0]?.record.id ?? null };
    })
    .with('best', (best) => ({ topic: best, exercise: textOf(subject) }))
    .exhaustive();
}
