import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import {
  createBudget,
  deleteBudget,
  editBudget,
  type LimitInput,
} from '@/data/areas/money/budgets/actions';
import { budgetMonth, type BudgetStatus } from '@/data/areas/money/budgets/month';
import { likelySecondPayday, usualSpending } from '@/data/areas/money/budgets/views';
import { listCategories } from '@/data/areas/money/lists';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { Change } from '@/data/engine/store/change';
import { parseAmount, ZERO } from '@/domain/money/amount';
import { usualSecondPayday } from '@/domain/money/budgets/halves';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Field } from '@/ui/controls/field';
import { Segmented } from '@/ui/controls/segmented';
import { Card } from '@/ui/layout/card';
import { SwitchRow } from '@/ui/layout/list-row';
import { Screen } from '@/ui/layout/screen';
import { CurrencyField } from '@/ui/pickers/currency-picker';
import { OptionField } from '@/ui/pickers/option-picker';

import { AmountField } from '../../shared/amount-field';
import { FormScreen } from '../../shared/form-screen';
import { GoneScreen } from '../../shared/gone-screen';
import { LimitNotice, ReadOnlyNotice } from '../../shared/plan-notices';
import { useAction } from '../../shared/use-action';
import { useDraft } from '../../shared/use-draft';
import { useSnapshot } from '../../shared/use-snapshot';
import { dayOfMonthOptions } from '../day-of-month';
import { categoryOptions } from '../options';

const HOME = '/money?tab=budgets';
const SCOPES = ['fromNow', 'onlyThisMonth'] as const;

async function saveBudget(
  change: Change,
  id: string | undefined,
  whole: LimitInput & { categoryId: string },
  edits: Partial<LimitInput>,
): Promise<void> {
  await (id ? editBudget(change, id, edits) : createBudget(change, whole));
}

interface BudgetFormProps {
  budget?: BudgetStatus;
  categoryId?: string;
  /** The categories that have a budget already. */
  taken: string[];
}

function BudgetForm({ budget, categoryId = '', taken }: BudgetFormProps): ReactNode {
  const { t, format } = useText();
  const { settings } = useAppContext();
  const { values, touched, set, leave } = useDraft({
    categoryId: budget?.category.id ?? categoryId,
    amount: budget ? format.amountInput(budget.limit, budget.currency) : '',
    currency: budget?.currency ?? settings.baseCurrency,
    rollover: budget?.rollover ?? false,
    secondPayday: budget?.secondPayday ?? null,
    onlyThisMonth: budget?.onlyThisMonth ?? false,
  });
  const categories = useLive(listCategories) ?? [];
  const usual = useLive(usualSpending, values.categoryId, values.currency) ?? ZERO;
  const payday = useLive(likelySecondPayday) ?? null;
  const onSaved = (): void => leave(HOME);
  const save = useAction(saveBudget, { message: t('common.saved'), onSaved });
  const remove = useAction(deleteBudget, { message: t('budgets.deleted'), undo: true, onSaved });

  function submit(): void {
    const parsed = parseAmount(values.amount, values.currency, format.marks);
    if (parsed.ok) {
      const { amount, currency, ...edits } = touched;
      const limit = { amount: parsed.value, currency: values.currency };
      const whole = { ...values, ...limit };
      void save.run(budget?.id, whole, amount || currency ? { ...edits, ...limit } : edits);
    } else {
      save.setProblems({
        amount: parsed.problem,
        ...(!values.categoryId && { categoryId: { code: 'required' } }),
      });
    }
  }

  return (
    <FormScreen
      title={budget?.category.name ?? t('budgets.new')}
      eyebrow={budget && t('budgets.edit')}
      accent="money"
      onSave={submit}
      error={save.errors.form}
    >
      {!budget && <LimitNotice limit="budgets" />}
      {budget?.readOnly && <ReadOnlyNotice limit="budgets" />}
      {!budget && (
        <OptionField
          label={t('budgets.form.category')}
          placeholder={t('budgets.form.choose')}
          options={categoryOptions(categories, 'expense', values.categoryId).filter(
            ({ value }) => !taken.includes(value),
          )}
          value={values.categoryId}
          error={save.errors.categoryId}
          onChange={(id) => set({ categoryId: id })}
        />
      )}
      <AmountField
        label={t('budgets.form.limit')}
        autoFocus={categoryId !== ''}
        currency={values.currency}
        value={values.amount}
        hint={
          values.categoryId && usual > 0
            ? t('budgets.form.average', {
                amount: format.money(usual, values.currency, { whole: true }),
              })
            : undefined
        }
        error={save.errors.amount}
        onChangeText={(amount) => set({ amount })}
        onSubmitEditing={submit}
      />
      {budget && (
        <Field label={t('budgets.form.applies')} hint={t('budgets.form.pastKept')}>
          <Segmented
            label={t('budgets.form.applies')}
            options={SCOPES.map((value) => ({ value, label: t(`budgets.form.${value}`) }))}
            value={values.onlyThisMonth ? 'onlyThisMonth' : 'fromNow'}
            onChange={(scope) => set({ onlyThisMonth: scope === 'onlyThisMonth' })}
          />
        </Field>
      )}
      <CurrencyField
        label={t('common.currency')}
        value={values.currency}
        error={save.errors.currency}
        onChange={(currency) => set({ currency })}
      />
      <Card rows>
        <SwitchRow
          title={t('budgets.form.rollover')}
          subtitle={t('budgets.form.rolloverWhy')}
          value={values.rollover}
          onChange={(rollover) => set({ rollover })}
        />
        {(values.secondPayday !== null || payday !== null) && (
          <SwitchRow
            title={t('budgets.halves.title')}
            subtitle={t('budgets.halves.why')}
            value={values.secondPayday !== null}
            onChange={(isOn) =>
              set({
                secondPayday: isOn ? (payday ?? usualSecondPayday(settings.monthStartDay)) : null,
              })
            }
          />
        )}
      </Card>
      {values.secondPayday !== null && (
        <OptionField
          label={t('budgets.halves.day')}
          options={dayOfMonthOptions(t).filter(({ value }) => value !== settings.monthStartDay)}
          value={values.secondPayday}
          onChange={(secondPayday) => set({ secondPayday })}
        />
      )}
      {budget && (
        <Button
          variant="ghost"
          tone="danger"
          label={t('budgets.form.delete')}
          onPress={() => void remove.run(budget.id)}
        />
      )}
    </FormScreen>
  );
}

/** Creates a budget, for `categoryId` if given, or edits the one with `id`. */
export function BudgetFormScreen(): ReactNode {
  const { id, categoryId } = useLocalSearchParams<{ id?: string; categoryId?: string }>();
  const month = useSnapshot(budgetMonth);
  if (!month) {
    return <Screen />;
  }
  const budget = month.budgets.find((candidate) => candidate.id === id);
  const taken = month.budgets.map(({ category }) => category.id);
  return id && !budget ? (
    <GoneScreen kind="money" />
  ) : (
    <BudgetForm {...{ budget, categoryId, taken }} />
  );
}
