import type { Area } from '@/data/engine/store/area';
import { followHeirs } from '@/data/engine/store/heirs';
import { payeeKey } from '@/domain/money/filing/payees';
import { countNamesakes } from '@/domain/unique-name';

import { budgetTables } from './budget-tables';
import { dateNamedLimits } from './budgets/limits';
import { cardTables } from './cards/table';
import { moneyExportFields } from './export-fields';
import { capWithdrawals, countOverdrawnGoals } from './goals/entries';
import { ledgerTables } from './ledger-tables';
import { noteRefundsFiling, refileMergedRefunds } from './ledger/refunds';
import { listAccounts, listCategories } from './lists';
import { loanTables } from './loan-tables';
import { offerTables } from './offers';
import { keepRecordsFiled, mendOrphans } from './orphans';
import { keepPayeesLiving } from './payees/actions';
import { listPayees } from './payees/directory';
import { payeeTables } from './payees/table';
import { repeatTables } from './repeat-tables';
import { settleMergedRepeats } from './repeats/merged';
import { postDueRepeats } from './repeats/posting';
import { keepRepeatsInStep, reopenReleasedOnes, startRepeatsDay } from './repeats/upkeep';
import { ruleTables } from './rules/table';
import { moveUnusedCash } from './starter-cash';
import { statedTables } from './stated/table';
import { stateAdjustedBalances } from './stated/upgrade';
import { ACCOUNT_SUMS, CATEGORY_SUMS } from './sums/tables';
import { worthTables } from './worth-tables';

export const MONEY: Area = {
  tables: {
    ...ledgerTables,
    ...payeeTables,
    ...ruleTables,
    ...statedTables,
    ...budgetTables,
    ...repeatTables,
    ...worthTables,
    ...cardTables,
    ...loanTables,
    ...offerTables,
  },
  derived: [ACCOUNT_SUMS, CATEGORY_SUMS],
  async followUp(change) {
    await moveUnusedCash(change);
    await keepRecordsFiled(change);
    await keepPayeesLiving(change);
    await noteRefundsFiling(change);
    await keepRepeatsInStep(change);
  },
  async breaches(db) {
    const categories = await listCategories(db);
    const named = categories.map(({ kind, name }) => ({ name: `${kind} ${name}` }));
    return (
      countNamesakes(named) +
      countNamesakes(await listPayees(db), payeeKey) +
      countNamesakes(await listAccounts(db)) +
      (await countOverdrawnGoals(db))
    );
  },
  async startDay(change) {
    await mendOrphans(change);
    await startRepeatsDay(change);
  },
  async afterMerge(change) {
    await followHeirs(change, 'payees');
    await refileMergedRefunds(change);
    await settleMergedRepeats(change);
    await capWithdrawals(change);
  },
  async afterRestore(change) {
    await followHeirs(change, 'payees');
    await postDueRepeats(change);
    await capWithdrawals(change);
  },
  afterUpgrade: {
    async 2(change) {
      await stateAdjustedBalances(change);
      await reopenReleasedOnes(change);
      await dateNamedLimits(change);
    },
  },
  exportFields: moneyExportFields,
};
