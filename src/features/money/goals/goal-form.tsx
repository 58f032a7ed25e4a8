import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { createGoal, editGoal, GOAL_LOOK, type GoalInput } from '@/data/areas/money/goals/actions';
import { type GoalDetail, goalDetail } from '@/data/areas/money/goals/queries';
import { useAppContext } from '@/data/engine/live/live';
import type { Change } from '@/data/engine/store/change';
import { isOwedKind, mainAccount } from '@/domain/money/accounts';
import { isSpentFrom } from '@/domain/money/ahead/spending-accounts';
import { parseAmount } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { TextField } from '@/ui/controls/text-field';
import { Card } from '@/ui/layout/card';
import { SwitchRow } from '@/ui/layout/list-row';
import { Screen } from '@/ui/layout/screen';
import { ColorField, IconField } from '@/ui/pickers/appearance-pickers';
import { CurrencyField } from '@/ui/pickers/currency-picker';
import { DateField } from '@/ui/pickers/date-picker';
import { OptionField } from '@/ui/pickers/option-picker';

import { AmountField } from '../../shared/amount-field';
import { FormScreen } from '../../shared/form-screen';
import { GoneScreen } from '../../shared/gone-screen';
import { LimitNotice } from '../../shared/plan-notices';
import { useAction } from '../../shared/use-action';
import { useDraft } from '../../shared/use-draft';
import { useSnapshot } from '../../shared/use-snapshot';
import { accountOptions } from '../options';

const INCOME_SHARES = [1, 2, 3, 5, 10, 15, 20, 25, 30, 35, 40, 50];

async function saveGoal(
  change: Change,
  id: string | null,
  whole: GoalInput,
  edits: Partial<GoalInput>,
): Promise<void> {
  await (id ? editGoal(change, id, edits) : createGoal(change, whole));
}

function GoalForm({ detail: { goal, accounts } }: { detail: GoalDetail }): ReactNode {
  const { t, format } = useText();
  const { today, settings } = useAppContext();
  const { values, touched, set, leave } = useDraft({
    name: goal?.name ?? '',
    target: goal ? format.amountInput(goal.target, goal.currency) : '',
    currency: goal?.currency ?? settings.baseCurrency,
    deadline: goal?.deadline ?? null,
    accountId: goal ? goal.accountId : (mainAccount(accounts)?.id ?? null),
    follows: goal?.follows ?? false,
    incomeShare: goal?.incomeShare ?? null,
    icon: goal?.icon ?? GOAL_LOOK.icon,
    color: goal?.color ?? GOAL_LOOK.color,
  });
  const save = useAction(saveGoal, {
    message: t('common.saved'),
    onSaved: () => leave('/money?tab=goals'),
  });

  const holders = accounts.filter(({ kind, archived }) => !archived && !isOwedKind(kind));

  /** Everyday money is rarely what a goal means to follow, so it looks for a savings account. */
  function follow(follows: boolean): void {
    const savings = holders.find((one) => one.kind !== 'asset' && !isSpentFrom(one, accounts));
    const chosen = touched.accountId ?? savings?.id ?? values.accountId ?? holders[0]?.id;
    set(follows ? { follows, accountId: chosen ?? null } : { follows });
  }

  async function submit(): Promise<void> {
    const target = parseAmount(values.target, values.currency, format.marks);
    if (!target.ok) {
      const name = values.name.trim() === '' ? ({ code: 'required' } as const) : undefined;
      save.setProblems({ name, target: target.problem });
    } else {
      await save.run(
        goal?.id ?? null,
        { ...values, target: target.value },
        { ...touched, target: touched.target ? target.value : undefined },
      );
    }
  }

  return (
    <FormScreen
      title={t(goal ? 'worth.goals.edit' : 'worth.goals.new')}
      accent="money"
      onSave={submit}
      error={save.errors.form}
    >
      {!goal && <LimitNotice limit="goals" />}
      <TextField
        label={t('common.name')}
        autoFocus={!goal}
        value={values.name}
        error={save.errors.name}
        onChangeText={(name) => set({ name })}
      />
      <AmountField
        label={t('worth.goals.target')}
        currency={values.currency}
        value={values.target}
        error={save.errors.target}
        onChangeText={(target) => set({ target })}
        onSubmitEditing={submit}
      />
      <CurrencyField
        label={t('common.currency')}
        value={values.currency}
        disabled={goal !== null}
        error={save.errors.currency}
        onChange={(currency) => set({ currency })}
      />
      <DateField
        label={t('worth.goals.deadline')}
        value={values.deadline}
        min={today}
        shortcuts="future"
        error={save.errors.deadline}
        onChange={(deadline) => set({ deadline })}
        onClear={() => set({ deadline: null })}
      />
      <OptionField<string | null>
        label={t(values.follows ? 'money.account' : 'worth.goals.account')}
        options={[
          ...accountOptions(accounts, values.accountId),
          { value: null, label: t('worth.goals.noAccount') },
        ]}
        value={values.accountId}
        hint={
          values.follows
            ? undefined
            : t(values.accountId ? 'worth.goals.accountHint' : 'worth.goals.noAccountHint')
        }
        error={save.errors.accountId}
        onChange={(accountId) => set({ accountId, follows: values.follows && accountId !== null })}
      />
      {(values.follows || holders.length > 1) && (
        <Card rows>
          <SwitchRow
            title={t('worth.goals.follow')}
            subtitle={t('worth.goals.followHint')}
            value={values.follows}
            onChange={follow}
          />
        </Card>
      )}
      <OptionField<number | null>
        label={t('offers.share.label')}
        options={[
          { value: null, label: t('offers.share.none') },
          ...INCOME_SHARES.map((value) => ({ value, label: format.percent(value / 100) })),
        ]}
        value={values.incomeShare}
        hint={values.incomeShare ? t('offers.share.hint') : undefined}
        onChange={(incomeShare) => set({ incomeShare })}
      />
      <IconField value={values.icon} tone={values.color} onChange={(icon) => set({ icon })} />
      <ColorField value={values.color} onChange={(color) => set({ color })} />
    </FormScreen>
  );
}

/** Creates a goal or, given an `id`, edits one. */
export function GoalFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const detail = useSnapshot(goalDetail, id ?? '');
  if (!detail) {
    return <Screen />;
  }
  return id && !detail.goal ? <GoneScreen kind="money" /> : <GoalForm detail={detail} />;
}
