import { addToGroup } from '../../collections';
import { compareText, fold } from '../../text';
import type { Minor, Money } from '../amount';
import type { CategoryKind } from '../categories';
import type { Currency } from '../currency';

export const DIRECTIONS = ['out', 'in'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** What a payment must be for a rule to apply. Null stands for any. */
export interface Conditions {
  /** Whole words in any order, each in the note or in the payee's name. */
  text: string | null;
  direction: Direction | null;
  accountId: string | null;
  /** That of the two amounts, which are themselves within the range. */
  currency: Currency | null;
  minAmount: Minor | null;
  maxAmount: Minor | null;
}

interface Named {
  id: string;
  name: string;
}

/** What rules make of a payment. Null leaves that as it is. */
export interface Verdict {
  payee: Named | null;
  category: (Named & { kind: CategoryKind }) | null;
  /** In place of a category: the payment is a transfer to this account, or from it. */
  transfer: (Named & { currency: Currency }) | null;
  tags: Named[];
}

export interface FilingRule extends Conditions, Verdict {
  id: string;
  createdAt: number;
}

export interface Telling extends Money {
  note: string | null;
  payeeName: string | null;
  accountId: string | null;
  isOut: boolean;
}

const WORD = /[a-z\u00df-\u1fff\u3040-\ud7ff]+|\d+/g;

/** Signs, case and accents do not count, and "LIDL1234" has the word "lidl". */
export function ruleWords(text: string | null): string[] {
  return text ? (fold(text).replace(/['’]/g, '').match(WORD) ?? []) : [];
}

/** Equal for two rules that apply to the same payments. */
export function conditionsKey(rule: Conditions): string {
  const { direction, accountId, currency, minAmount, maxAmount } = rule;
  return [ruleWords(rule.text).sort(), direction, accountId, currency, minAmount, maxAmount].join(
    ' ',
  );
}

function fitsFigures(rule: Conditions, { amount, currency, accountId, isOut }: Telling): boolean {
  return (
    (rule.direction === null || (rule.direction === 'out') === isOut) &&
    (rule.accountId ?? accountId) === accountId &&
    (rule.currency ?? currency) === currency &&
    amount >= (rule.minAmount ?? 0) &&
    amount <= (rule.maxAmount ?? Infinity)
  );
}

/** The narrower rule first: "uber eats" before "uber", and any words before none. Then the newer. */
function inPrecedence(rules: FilingRule[]): { rule: FilingRule; words: string[] }[] {
  return rules
    .map((rule) => {
      const words = ruleWords(rule.text);
      const figures = Number(rule.accountId !== null) + Number(rule.currency !== null);
      return { rule, words, narrowness: (rule.text ? 2 + words.length : 0) + figures };
    })
    .sort(
      (one, other) =>
        other.narrowness - one.narrowness ||
        other.rule.createdAt - one.rule.createdAt ||
        compareText(one.rule.id, other.rule.id),
    );
}

/** Finds the rules that apply to a payment, the one that decides first, without trying each. */
export function ruleFinder(rules: FilingRule[]): (telling: Telling) => FilingRule[] {
  const byWord = new Map<string, { rule: FilingRule; words: string[]; rank: number }[]>();
  inPrecedence(rules).forEach(({ rule, words }, rank) =>
    addToGroup(byWord, words[0] ?? '', { rule, words, rank }),
  );
  return (telling) => {
    if (rules.length === 0) {
      return [];
    }
    const told = new Set(['', ...ruleWords(`${telling.note ?? ''} ${telling.payeeName ?? ''}`)]);
    const found: { rule: FilingRule; rank: number }[] = [];
    for (const first of told) {
      for (const entry of byWord.get(first) ?? []) {
        if (entry.words.every((word) => told.has(word)) && fitsFigures(entry.rule, telling)) {
          found.push(entry);
        }
      }
    }
    return found.sort((one, other) => one.rank - other.rank).map(({ rule }) => rule);
  };
}

/**
 * The first of these rules to set a thing decides it, and their tags add up. Money that comes into a
 * spending category is a refund, while money that leaves can be no income.
 */
export function verdictOf(rules: FilingRule[], telling: Telling): Verdict {
  const canMove = ({ transfer }: FilingRule): boolean =>
    transfer !== null && transfer.id !== telling.accountId;
  const filing = rules.find(
    (rule) =>
      canMove(rule) || (rule.category && (rule.category.kind === 'expense' || !telling.isOut)),
  );
  return {
    payee: rules.find(({ payee }) => payee)?.payee ?? null,
    category: filing?.category ?? null,
    transfer: filing?.transfer ?? null,
    tags: rules.flatMap(({ tags }) => tags),
  };
}
