import { createCategory } from '@/data/areas/money/categories';
import { createAccount } from '@/data/areas/money/ledger/accounts';
import { addTransactions } from '@/data/areas/money/ledger/transactions';
import { joinAsInstalment } from '@/data/areas/money/matching/instalments';
import { applyMatches } from '@/data/areas/money/matching/join';
import { notePair } from '@/data/areas/money/matching/pairs';
import { editStatedBalance, setBalance } from '@/data/areas/money/stated/actions';
import { tagsNamed } from '@/data/areas/tags/tags';
import type { Values } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { COLOR_NAMES } from '@/domain/appearance';
import type { Pace } from '@/domain/importing/pace';
import { compareText } from '@/domain/text';

import { saveBudgets } from './budgets';
import { type Filing, openFiling } from './filing';
import { matchBasis } from './kept-matches';
import { type MoneyPlan, planMoney, type RowChoices } from './money-plan';
import { idForName } from './row-ids';
import { saveRevision } from './save-revision';
import { holdRows } from './statement-parts';
import { labelKey, type MoneyReading, type Target } from './targets';

export type MoneyReceipt = Pick<
  Values<'imports'>,
  | 'count'
  | 'accountIds'
  | 'madeIds'
  | 'closingIds'
  | 'moved'
  | 'hasOwnFiling'
  | 'exportedOn'
  | 'replacedIds'
  | 'parted'
>;

const ROWS_PER_STEP = 1000;

async function makeAccounts(change: Change, targets: Target[]): Promise<Target[]> {
  const made: Target[] = [];
  for (const target of targets) {
    const { name, kind, currency } = target;
    const { id } = await (target.accountId
      ? change.get('accounts', target.accountId)
      : createAccount(
          change,
          { name, kind, currency },
          await idForName(change, 'accounts', `${name} ${currency}`),
        ));
    made.push({ ...target, accountId: id });
  }
  return made;
}

async function makeCategories(change: Change, { missing }: Filing): Promise<void> {
  for (const [at, category] of missing.entries()) {
    const { name, kind } = category;
    const color = COLOR_NAMES[at % COLOR_NAMES.length] ?? 'gray';
    category.id = await idForName(change, 'categories', `${name} ${kind}`);
    await createCategory(change, { name, kind, icon: 'tag', color }, category.id);
  }
}

/** A row that is matched is written by its match. */
async function writeRows(change: Change, { inputs, offers }: MoneyPlan, pace: Pace): Promise<void> {
  const matched = new Set(
    offers
      .filter(({ verdict, isInstalment }) => verdict === 'same' && !isInstalment)
      .flatMap(({ match }) => [match.newcomer.id, match.other.id]),
  );
  // Every index leads with or ends in the day, so in this order each step writes few pages.
  const rows = [...inputs]
    .filter(([{ id }]) => !matched.has(id))
    .sort(([first], [second]) => compareText(first.day, second.day))
    .map(([, input]) => input);
  for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
    await addTransactions(change, rows.slice(start, start + ROWS_PER_STEP));
    await change.flush();
    await pace(start / rows.length);
  }
}

async function writeMatches(change: Change, { offers }: MoneyPlan): Promise<void> {
  for (const { match } of offers.filter(({ verdict }) => verdict === 'separate')) {
    await notePair(change, 'apart', match.newcomer, match.other);
  }
  for (const { match } of offers.filter((one) => one.isInstalment && one.verdict === 'same')) {
    await joinAsInstalment(change, match.newcomer, match.other);
  }
  await applyMatches(
    change,
    offers
      .filter(({ verdict, isInstalment }) => verdict !== 'separate' && !isInstalment)
      .map(({ match, verdict }) => ({
        ...match,
        certainty: verdict === 'same' ? 'sure' : 'possible',
      })),
  );
}

/** Plans again from what is stored now, so that nothing written since the preview is doubled. */
export async function saveMoney(
  change: Change,
  reading: MoneyReading,
  choices: RowChoices & { targets: Target[] },
  importId: string,
  pace: Pace,
): Promise<MoneyReceipt> {
  const basis = await matchBasis(change, choices);
  const targets = await makeAccounts(change, choices.targets);
  const filing = await openFiling(change, reading);
  await makeCategories(change, filing);
  await tagsNamed(change, [...new Set(reading.rows.flatMap(({ tags }) => tags ?? []))]);
  const importing = { ...choices, reading, targets, filing, basis, importId };
  const plan = await planMoney(change, importing, () => pace(0));
  await plan.tidying.savePayees(change, [...plan.inputs.keys()]);
  const peopleIds = await plan.sharedCosts.savePeople(change);
  await writeRows(change, plan, pace);
  await writeMatches(change, plan);
  const revised = await saveRevision(change, plan.revision);
  holdRows(change, importId, plan.rows, plan.stretches.length > 0);

  const unclaimed = plan.unclaimed.filter(({ entry }) => !choices.staying?.includes(entry.id));
  for (const { entry, account } of unclaimed) {
    await change.update('transactions', entry.id, { accountId: account.id });
  }
  const closings = choices.withoutClosing ? [] : plan.closings;
  for (const { id, place, day, amount } of closings.filter(({ isKnown }) => !isKnown)) {
    await setBalance(change, place.id, amount, { id, day, source: 'file', importId });
  }
  for (const { stated } of plan.overlaps.filter(({ sameDay }) => sameDay.length > 0)) {
    const importsAfter = choices.cameAfter?.[stated.id] ?? stated.importsAfter;
    await editStatedBalance(change, stated.id, { importsAfter });
  }
  return {
    count: plan.fresh.length,
    hasOwnFiling: filing.isOwn,
    exportedOn: reading.exportedOn ?? null,
    ...revised,
    accountIds: Object.fromEntries(
      targets.map(({ label, accountId }) => [labelKey(label), accountId ?? '']),
    ),
    madeIds: [
      ...targets.flatMap(({ accountId }, at) =>
        choices.targets[at]?.accountId ? [] : (accountId ?? []),
      ),
      ...(await saveBudgets(change, plan.budgets)),
      ...filing.missing.map(({ id }) => id),
      ...peopleIds,
    ],
    closingIds: closings.map(({ id }) => id),
    moved: unclaimed.map(({ entry, account }) => [entry.id, entry.accountId, account.id]),
  };
}
