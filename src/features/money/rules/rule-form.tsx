import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import {
  type Account,
  type Category,
  listAccounts,
  listCategories,
} from '@/data/areas/money/lists';
import {
  addRule,
  BLANK_RULE,
  deleteRule,
  editRule,
  type RuleValues,
  ruleValues,
} from '@/data/areas/money/rules/rules';
import { useAppContext } from '@/data/engine/live/live';
import type { Change } from '@/data/engine/store/change';
import { changedFields } from '@/domain/changed-fields';
import { type Minor, parseAmount } from '@/domain/money/amount';
import type { Problems } from '@/domain/problems';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Button } from '@/ui/controls/button';
import { type Option, Segmented } from '@/ui/controls/segmented';
import { TextField } from '@/ui/controls/text-field';
import { SectionHeader } from '@/ui/layout/card';
import { OptionField } from '@/ui/pickers/option-picker';

import { AmountField } from '../../shared/amount-field';
import { FormScreen } from '../../shared/form-screen';
import { GoneScreen } from '../../shared/gone-screen';
import { TagsChip } from '../../shared/tag-picker';
import { useAction } from '../../shared/use-action';
import { useDraft } from '../../shared/use-draft';
import { useSnapshot } from '../../shared/use-snapshot';
import { accountOptions, categoryOptions, transferOptions } from '../options';
import { PayeeChip } from '../payees/payee-picker';
import { PastSheet } from './past-sheet';

const HOME = '/payees?tab=rules';
const DIRECTIONS = ['out', 'in', 'any'] as const;
const BOUNDS = [
  ['minAmount', 'least'],
  ['maxAmount', 'most'],
] as const;

async function saveRule(
  change: Change,
  id: string | undefined,
  whole: RuleValues,
  edits: Partial<RuleValues>,
): Promise<string> {
  if (!id) {
    return addRule(change, whole);
  }
  await editRule(change, id, edits);
  return id;
}

interface RuleFormProps {
  id: string | undefined;
  rule: RuleValues;
  accounts: Account[];
  categories: Category[];
}

function RuleForm({ id, rule, accounts, categories }: RuleFormProps): ReactNode {
  const { t, format } = useText();
  const { baseCurrency } = useAppContext().settings;
  const textOf = (amount: Minor | null): string =>
    amount && rule.currency ? format.amountInput(amount, rule.currency) : '';
  const { values, set, leave } = useDraft({
    ...rule,
    minAmount: textOf(rule.minAmount),
    maxAmount: textOf(rule.maxAmount),
  });
  const [savedId, setSavedId] = useState<string>();
  const save = useAction(saveRule, { message: t('common.saved'), undo: true, onSaved: setSavedId });
  const remove = useAction(deleteRule, {
    message: t('filing.rule.deleted'),
    undo: true,
    onSaved: () => leave(HOME),
  });
  const currency =
    accounts.find((account) => account.id === values.accountId)?.currency ??
    rule.currency ??
    baseCurrency;

  function submit(): void {
    const problems: Problems = {};
    const [minAmount = null, maxAmount = null] = BOUNDS.map(([field]) => {
      const parsed = values[field].trim()
        ? parseAmount(values[field], currency, format.marks)
        : null;
      if (parsed && !parsed.ok) {
        problems[field] = parsed.problem;
      }
      return parsed?.ok ? parsed.value : null;
    });
    const whole = { ...values, currency, minAmount, maxAmount };
    save.setProblems(problems);
    if (Object.keys(problems).length === 0) {
      void save.run(id, whole, changedFields(rule, whole));
    }
  }

  const transfers = accountOptions(accounts, values.transferAccountId).filter(
    ({ value }) => value !== values.accountId,
  );
  const filings: Option<string | null>[] = [
    { value: null, label: t('filing.rule.unchanged') },
    ...categoryOptions(
      categories,
      values.direction === 'out' ? 'expense' : null,
      values.categoryId,
    ),
    ...transferOptions(t, transfers),
  ];

  function file(chosen: string | null): void {
    const isTransfer = transfers.some(({ value }) => value === chosen);
    set({ categoryId: isTransfer ? null : chosen, transferAccountId: isTransfer ? chosen : null });
  }

  return (
    <FormScreen
      title={t(id ? 'filing.rule.edit' : 'filing.rule.new')}
      accent="money"
      onSave={submit}
      error={save.errors.form}
    >
      <TextField
        label={t('filing.rule.text')}
        hint={t('filing.rule.textHint')}
        autoFocus={!id}
        autoCorrect={false}
        value={values.text ?? ''}
        error={save.errors.text}
        onChangeText={(text) => set({ text: text || null })}
      />
      <Segmented
        label={t('filing.rule.direction')}
        options={DIRECTIONS.map((value) => ({
          value,
          label: t(`filing.rule.directions.${value}`),
        }))}
        value={values.direction ?? 'any'}
        onChange={(direction) => set({ direction: direction === 'any' ? null : direction })}
      />
      <OptionField<string | null>
        label={t('money.account')}
        options={[
          { value: null, label: t('filing.rule.anyAccount') },
          ...accountOptions(accounts, values.accountId),
        ]}
        value={values.accountId}
        error={save.errors.accountId}
        onChange={(accountId) => set({ accountId })}
      />
      {BOUNDS.map(([field, label]) => (
        <AmountField
          key={field}
          label={t(`filing.rule.${label}`)}
          currency={currency}
          placeholder={t('filing.rule.anything')}
          value={values[field]}
          error={save.errors[field]}
          onChangeText={(text) => set({ [field]: text })}
        />
      ))}
      <SectionHeader title={t('filing.rule.then')} />
      <OptionField
        label={t('filing.rule.filing')}
        options={filings}
        value={values.transferAccountId ?? values.categoryId}
        error={save.errors.categoryId}
        onChange={file}
      />
      <Row wrap gap={6}>
        <PayeeChip
          value={values.payeeId}
          onChange={(payee) => set({ payeeId: payee?.id ?? null })}
        />
        <TagsChip value={values.tagIds} onChange={(tagIds) => set({ tagIds })} />
      </Row>
      {id && (
        <Button
          variant="ghost"
          tone="danger"
          label={t('common.delete')}
          onPress={() => void remove.run(id)}
        />
      )}
      {savedId && <PastSheet ruleId={savedId} onClose={() => leave(HOME)} />}
    </FormScreen>
  );
}

/** Makes a rule or, given an `id`, edits one. Saving offers to apply it to the past. */
export function RuleFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const stored = useSnapshot(ruleValues, id ?? '');
  const accounts = useSnapshot(listAccounts);
  const categories = useSnapshot(listCategories);
  const rule = id ? stored : { ...BLANK_RULE, direction: 'out' as const };
  return rule && accounts && categories ? (
    <RuleForm id={id} rule={rule} accounts={accounts} categories={categories} />
  ) : (
    <GoneScreen kind="money" loading={rule !== null} />
  );
}
