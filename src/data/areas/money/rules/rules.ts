import type { Row, Values } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { heirOf } from '@/data/engine/store/heirs';
import type { Reader } from '@/data/engine/store/reader';
import { byId } from '@/domain/collections';
import { fingerprint } from '@/domain/importing/words';
import { conditionsKey, type FilingRule, ruleWords } from '@/domain/money/filing/rules';
import { categoryName } from '@/domain/money/names';
import { refuseField } from '@/domain/refusal';
import { compareText, fold } from '@/domain/text';

import { listAccounts } from '../lists';

const MAX_RULES = 1000;

export type RuleValues = Values<'filing_rules'>;

export const BLANK_RULE: RuleValues = {
  text: null,
  direction: null,
  accountId: null,
  currency: null,
  minAmount: null,
  maxAmount: null,
  categoryId: null,
  transferAccountId: null,
  payeeId: null,
  tagIds: null,
};

/** With what they name as it is now: a deleted category gives way to the one that took its records. */
async function resolveRules(db: Reader, rules: Row<'filing_rules'>[]): Promise<FilingRule[]> {
  if (rules.length === 0) {
    return [];
  }
  const [accounts, categories, payees, tags] = await Promise.all([
    listAccounts(db).then(byId),
    db.rows('categories', { withDeleted: true }).then(byId),
    db.findAllEvenDeleted(
      'payees',
      rules.flatMap(({ payeeId }) => payeeId ?? []),
    ),
    db.rows('tags').then(byId),
  ]);
  return rules
    .filter(({ accountId }) => accountId === null || accounts.has(accountId))
    .map(({ categoryId, transferAccountId, payeeId, tagIds, ...rule }) => {
      const category = categories.get(heirOf(categoryId ?? '', categories) ?? '');
      const transfer = accounts.get(transferAccountId ?? '');
      return {
        ...rule,
        payee: payees.get(heirOf(payeeId ?? '', payees) ?? '') ?? null,
        category:
          category && !category.archived
            ? { ...category, name: categoryName(category, db.settings.language) }
            : null,
        transfer: transfer && !transfer.archived ? transfer : null,
        tags: tagIds?.flatMap((id) => tags.get(id) ?? []) ?? [],
      };
    });
}

/** In the order of their words. */
export async function filingRules(db: Reader): Promise<FilingRule[]> {
  const rules = await resolveRules(db, await db.rows('filing_rules'));
  return rules.sort((one, other) => compareText(fold(one.text ?? ''), fold(other.text ?? '')));
}

/** A rule as its form starts. */
export async function ruleValues(db: Reader, id: string): Promise<RuleValues | null> {
  const [rule] = await resolveRules(
    db,
    await db.rows('filing_rules', { where: 'id = ?', args: [id] }),
  );
  if (!rule) {
    return null;
  }
  const { text, direction, accountId, currency, minAmount, maxAmount } = rule;
  return {
    text,
    direction,
    accountId,
    currency,
    minAmount,
    maxAmount,
    categoryId: rule.category?.id ?? null,
    transferAccountId: rule.transfer?.id ?? null,
    payeeId: rule.payee?.id ?? null,
    tagIds: rule.tags.map((tag) => tag.id),
  };
}

function cleanRule(values: RuleValues): RuleValues {
  const hasAmount = (values.minAmount ?? values.maxAmount) !== null;
  return {
    ...values,
    text: values.text?.trim() || null,
    currency: hasAmount ? values.currency : null,
    categoryId: values.transferAccountId ? null : values.categoryId,
  };
}

async function checkRule(change: Change, rule: RuleValues): Promise<void> {
  const { text, accountId, currency, minAmount, maxAmount, categoryId, transferAccountId } = rule;
  if (ruleWords(text).length === 0 && (text || !(accountId ?? minAmount ?? maxAmount))) {
    refuseField('text', { code: 'required' });
  }
  if ((minAmount ?? maxAmount) && !currency) {
    refuseField('currency', { code: 'required' });
  }
  if (minAmount && maxAmount && maxAmount < minAmount) {
    refuseField('maxAmount', { code: 'belowLeast' });
  }
  if (!(categoryId ?? transferAccountId ?? rule.payeeId ?? rule.tagIds?.[0])) {
    refuseField('form', { code: 'ruleSetsNothing' });
  }
  const category = categoryId ? await change.get('categories', categoryId, 'categoryId') : null;
  if (category?.kind === 'income' && rule.direction === 'out') {
    refuseField('categoryId', { code: 'invalid' });
  }
  const own = accountId ? await change.get('accounts', accountId, 'accountId') : null;
  const other =
    transferAccountId && (await change.get('accounts', transferAccountId, 'categoryId'));
  if (own && other && own.id === other.id) {
    refuseField('categoryId', { code: 'sameAccount' });
  }
}

/** One with the conditions of a rule that there is adds to that rule, on any device. */
export async function addRule(change: Change, values: Partial<RuleValues>): Promise<string> {
  const rule = cleanRule({ ...BLANK_RULE, ...values });
  await checkRule(change, rule);
  const key = conditionsKey(rule);
  const rules = await change.rows('filing_rules');
  const same = rules.find((other) => conditionsKey(other) === key);
  if (same) {
    const { categoryId, transferAccountId } =
      (rule.categoryId ?? rule.transferAccountId) ? rule : same;
    const payeeId = rule.payeeId ?? same.payeeId;
    const tagIds = [...(same.tagIds ?? []), ...(rule.tagIds ?? [])];
    return change.patch('filing_rules', same, { categoryId, transferAccountId, payeeId, tagIds })
      .id;
  }
  if (rules.length >= MAX_RULES) {
    refuseField('form', { code: 'tooMany', params: { max: MAX_RULES } });
  }
  const fixedId = `rule.${fingerprint(key)}`;
  const id = rules.some((other) => other.id === fixedId) ? change.newId() : fixedId;
  return (await change.put('filing_rules', id, rule)).id;
}

export async function editRule(
  change: Change,
  id: string,
  changes: Partial<RuleValues>,
): Promise<void> {
  const row = await change.get('filing_rules', id);
  const rule = cleanRule({ ...row, ...(await ruleValues(change, id)), ...changes });
  await checkRule(change, rule);
  change.patch('filing_rules', row, rule);
}

export async function deleteRule(change: Change, id: string): Promise<void> {
  await change.remove('filing_rules', id);
}
