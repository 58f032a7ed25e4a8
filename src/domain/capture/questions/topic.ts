import { findAccounts } from '../accounts';
import type { Clause } from '../clause';
import { matchNames } from '../names';
import { priceOf } from '../prices';
import { ASKS_ELSEWHERE, ASKS_STATE, HINTS, type Topic, TOPICS } from '../words/questions';
import { periodIn } from './periods';

function namesHabit({ context, line }: Clause): boolean {
  return matchNames(context.habits, line.words).length > 0;
}

/** "Tom's balance" is what Tom owes. */
function namesPerson({ line }: Clause): boolean {
  return line.tokens.some(({ text }, index) => index > 0 && /^[A-Z][a-z]+['’]s$/.test(text));
}

function namesComingDays({ line, context }: Clause): boolean {
  const period = periodIn({ line, context, isAhead: true });
  return period !== null && period.range.to >= context.today;
}

/** By its own words: "streak", "can I afford". What it names may narrow that to another topic. */
function statedTopic(clause: Clause, wording: string): Topic | undefined {
  const [topic] =
    TOPICS.find(([name, fits]) => (name !== 'afford' || priceOf(clause)) && fits.test(wording)) ??
    [];
  const hasAccount = topic !== undefined && findAccounts(clause).length > 0;
  const saysBudget = /budget|presupuesto/.test(wording);
  if (hasAccount && (topic === 'owed' || topic === 'budget-left') && !saysBudget) {
    return 'balance';
  }
  if (topic === 'budget-left' && !saysBudget && !/how much|cuanto|money|spend/.test(wording)) {
    // "What's left for today", "how am I doing with reading".
    const isOfDay = /(today|tomorrow|hoy|manana)$/.test(wording);
    return isOfDay
      ? 'agenda'
      : !/left|queda/.test(wording) && namesHabit(clause)
        ? 'streak'
        : topic;
  }
  if (topic === 'balance' && !hasAccount) {
    return wording.startsWith('what do') ? 'agenda' : namesPerson(clause) ? 'owed' : topic;
  }
  return topic;
}

/** What a question must name for a topic's hint to count. The first that fits is the topic. */
const SUBJECTS: [keyof typeof HINTS, (clause: Clause) => boolean][] = [
  ['afford', (clause) => priceOf(clause) !== null],
  ['best', (clause) => clause.has('exercise', 'sport', 'trained')],
  ['streak', namesHabit],
  ['owed', () => true],
  ['balance', (clause) => findAccounts(clause).length > 0 || !clause.categories[0]],
  ['spent', () => true],
  ['agenda', (clause) => namesComingDays(clause) || clause.line.mentions('due')],
];

/** By what it names: an exercise and "how heavy", a habit and "how many days". */
function impliedTopic(clause: Clause, wording: string): Topic | undefined {
  const isOfAccount = findAccounts(clause).length > 0 && ASKS_STATE.test(wording);
  const [topic] =
    SUBJECTS.find(([name, names]) => HINTS[name].test(wording) && names(clause)) ?? [];
  return topic ?? (isOfAccount ? 'balance' : undefined);
}

/** Undefined where the user's records hold no answer. Only what is plainly asked is taken by its hints. */
export function topicOf(clause: Clause, wording: string, isAsked: boolean): Topic | undefined {
  const stated = statedTopic(clause, wording);
  const implied =
    isAsked || /^(how much|cuanto)/.test(wording) ? impliedTopic(clause, wording) : undefined;
  // A price makes "would 60 break my budget" a question of affording.
  const topic = implied === 'afford' && stated === 'budget-left' ? implied : (stated ?? implied);
  const isElsewhere =
    topic !== 'afford' &&
    topic !== 'best' &&
    ASKS_ELSEWHERE.test(wording.replace(/all time|what should i do/, ''));
  return isElsewhere ? undefined : topic;
}
