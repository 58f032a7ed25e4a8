import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { catchUp } from '@/data/areas/catch-up/actions';
import { type Backlog, isEmpty, loadBacklog } from '@/data/areas/catch-up/backlog';
import { expectedBalance } from '@/data/areas/catch-up/money';
import { useLive, useStore } from '@/data/engine/live/live';
import { daysAway } from '@/domain/catch-up/absence';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';

import { ToCheckNotice } from '../money';
import { FormScreen } from '../shared/form-screen';
import { ImportButton } from '../shared/import-link';
import { goBack } from '../shared/navigation';
import { useAction } from '../shared/use-action';
import { useDraft } from '../shared/use-draft';
import { BalanceCard } from './balance-card';
import { BillsSection } from './bills-section';
import { balanceDraftOf, readDraft, UNANSWERED } from './draft';
import { HabitsSection } from './habits-section';
import { TasksSection } from './tasks-section';
import { lastCatchUp, UndoNotice } from './undo-notice';

function CatchUpForm({ backlog }: { backlog: Backlog }): ReactNode {
  const { absence, bills, accounts, habits, oldTasks } = backlog;
  const { t, format } = useText();
  const store = useStore();
  const { values, set, leave } = useDraft(UNANSWERED);
  const action = useAction(catchUp, { message: t('catchUp.done'), undo: true });
  const ticked = bills.filter(({ id }) => values.paidBillIds.includes(id));
  const { errors } = action;

  async function save(): Promise<void> {
    const { answers, problems } = readDraft(values, accounts, format.marks);
    action.setProblems(problems);
    const outcome = Object.keys(problems).length === 0 && (await action.run(answers));
    if (outcome && outcome.ok) {
      lastCatchUp.set(store, outcome);
      leave();
      if (answers.leavesTasks) {
        router.navigate('/tasks?tab=today');
      }
    }
  }

  if (isEmpty(backlog)) {
    return (
      <Screen title={t('catchUp.title')} onClose={() => goBack()}>
        <UndoNotice />
        <EmptyState
          icon={CircleCheck}
          tone="xp"
          title={t('catchUp.nothing')}
          text={t('catchUp.nothingText')}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      accent="xp"
      eyebrow={absence ? t('catchUp.away', { count: daysAway(absence) }) : undefined}
      title={t(absence ? 'catchUp.welcome' : 'catchUp.title')}
      saveLabel={t('catchUp.title')}
      error={Object.entries(errors).find(([key]) => !accounts.some(({ id }) => id === key))?.[1]}
      onSave={save}
    >
      <Text tone="muted">{t('catchUp.intro')}</Text>
      <UndoNotice />
      <ToCheckNotice />
      {[false, true].map((isIncome) => (
        <BillsSection
          key={String(isIncome)}
          title={t(isIncome ? 'catchUp.arrived' : 'catchUp.paid')}
          bills={bills.filter((bill) => bill.isIncome === isIncome)}
          paidIds={values.paidBillIds}
          onChange={(paidBillIds) => set({ paidBillIds })}
        />
      ))}
      {accounts.map((account) => (
        <BalanceCard
          key={account.id}
          account={account}
          expected={expectedBalance(account, ticked)}
          draft={balanceDraftOf(values, account)}
          error={errors[account.id]}
          onChange={(draft) => set({ balances: { ...values.balances, [account.id]: draft } })}
        />
      ))}
      {accounts.some(({ kind }) => kind !== 'cash') && (
        <ImportButton label={t('catchUp.balance.import')} />
      )}
      {habits.length > 0 && (
        <HabitsSection
          gaps={habits}
          habits={values.habits}
          doneDays={values.doneDays}
          onChange={set}
        />
      )}
      {oldTasks > 0 && (
        <TasksSection count={oldTasks} value={values.tasks} onChange={(tasks) => set({ tasks })} />
      )}
    </FormScreen>
  );
}

/** Follows the records, so that an import or another device's sync takes questions away. */
export function CatchUpScreen(): ReactNode {
  const backlog = useLive(loadBacklog);
  return backlog ? <CatchUpForm backlog={backlog} /> : <Screen onClose={() => goBack()} />;
}
