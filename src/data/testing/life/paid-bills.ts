import fc from 'fast-check';
import { expect } from 'vitest';

import { createAccount } from '@/data/areas/money/ledger/accounts';
import { addTransaction } from '@/data/areas/money/ledger/transactions';
import { setBillTicked } from '@/data/areas/money/matching/take-apart';
import { openOccurrences } from '@/data/areas/money/repeats/occurrences';
import { createRepeat } from '@/data/areas/money/repeats/rules';
import { undoImport } from '@/data/transfer/importing/history';
import { saveImport } from '@/data/transfer/importing/save';
import { addDays, type Day } from '@/domain/calendar/days';
import { MONTHLY } from '@/domain/calendar/repeat';
import { minor } from '@/domain/money/amount';

import type { Hands, LifePart, LifeStep } from './life';
import { preparedStatement } from './statement';

const PURSE = 'bills.purse';
const BANK = 'bills.bank';
const PAYEES = ['Brightwell', 'Norvane', 'Tessaly', 'Halcyon'];

/** One real bill, and who has told the app of it. Its three amounts differ a little. */
interface Bill {
  payee: string;
  dueOn: Day;
  planned: number;
  postsItself: boolean;
  repeatId: string | null;
  isTyped: boolean;
  isTicked: boolean;
  importId: string | null;
}

const said = ({ planned }: Bill): number => planned + planned / 50;
const charged = (bill: Bill): number => said(bill) + 13;
const isPaid = (bill: Bill): boolean =>
  bill.isTyped || bill.isTicked || Boolean(bill.importId ?? (bill.postsItself && bill.repeatId));

function onBill(
  title: string,
  fits: (bill: Bill) => boolean,
  run: (hands: Hands, bill: Bill) => Promise<void>,
): fc.Arbitrary<LifeStep<Bill[]>> {
  return fc.nat(PAYEES.length - 1).map((at) => ({
    title: `${title} bill ${at}`,
    async run(hands, bills) {
      const bill = bills[at];
      await (bill && fits(bill) && run(hands, bill));
    },
  }));
}

const planning = onBill(
  'plan',
  ({ repeatId }) => !repeatId,
  async ({ act }, bill) => {
    const { id } = await act(createRepeat, {
      type: 'expense',
      amount: minor(bill.planned),
      currency: 'USD',
      accountId: BANK,
      note: bill.payee,
      schedule: { ...MONTHLY, times: 1 },
      nextOn: bill.dueOn,
      postsItself: bill.postsItself,
    });
    bill.repeatId = id;
  },
);

const typing = onBill(
  'type',
  ({ isTyped, isTicked }) => !isTyped && !isTicked,
  async ({ act }, bill) => {
    await act(addTransaction, {
      type: 'expense',
      amount: minor(said(bill)),
      day: addDays(bill.dueOn, -1),
      note: bill.payee,
      accountId: PURSE,
      accountGuessed: true,
    });
    bill.isTyped = true;
  },
);

const ticking = onBill(
  'tick',
  (bill) => bill.repeatId !== null && !isPaid(bill),
  async ({ act, read, today }, bill) => {
    const open = await read(openOccurrences, today);
    await act(setBillTicked, open.find(({ rule }) => rule.id === bill.repeatId)?.id ?? '', true);
    bill.isTicked = true;
  },
);

const importing = onBill(
  'import',
  ({ importId }) => !importId,
  async ({ act }, bill) => {
    const line = `${addDays(bill.dueOn, 1)},ACH ${bill.payee.toUpperCase()},${charged(bill) / 100},`;
    bill.importId = (await act(saveImport, await preparedStatement(BANK, [line]))).id;
  },
);

const undoing = onBill(
  'undo the import of',
  ({ importId }) => importId !== null,
  async ({ act }, bill) => {
    await act(undoImport, bill.importId ?? '');
    bill.importId = null;
  },
);

function expectedRow(bill: Bill): string {
  const amount = bill.importId ? charged(bill) : bill.isTyped ? said(bill) : bill.planned;
  return [(bill.importId ?? bill.repeatId) ? BANK : PURSE, amount].join();
}

/** Bills that are planned, typed, ticked and imported in any order. */
export const PAID_BILLS: LifePart<Bill[]> = {
  async start({ act, today }) {
    await act(createAccount, { name: 'Bill purse', kind: 'cash', currency: 'USD' }, PURSE);
    await act(createAccount, { name: 'Bill bank', kind: 'bank', currency: 'USD' }, BANK);
    return PAYEES.map((payee, at) => ({
      payee,
      dueOn: addDays(today, -1 - at),
      planned: 400_000 * 3 ** at,
      postsItself: at % 2 === 0,
      repeatId: null,
      isTyped: false,
      isTicked: false,
      importId: null,
    }));
  },
  steps: fc.oneof(planning, planning, typing, ticking, importing, undoing),
  async expectFigures(read, bills, today) {
    const rows = await read((db) =>
      db.rows('transactions', { where: 'account_id in (?, ?)', args: [PURSE, BANK] }),
    );
    expect(rows.map(({ accountId, amount }) => [accountId, amount].join()).sort()).toEqual(
      bills.filter(isPaid).map(expectedRow).sort(),
    );
    const open = (await read(openOccurrences, today)).filter(({ rule }) => rule.accountId === BANK);
    expect(open.map(({ rule }) => rule.note).sort()).toEqual(
      bills.flatMap((bill) => (bill.repeatId && !isPaid(bill) ? bill.payee : [])).sort(),
    );
  },
};
