import fc from 'fast-check';
import { expect } from 'vitest';

import { createAccount } from '@/data/areas/money/ledger/accounts';
import {
  addTransaction,
  deleteTransactions,
  editTransaction,
} from '@/data/areas/money/ledger/transactions';
import { takeApart } from '@/data/areas/money/matching/take-apart';
import { accountBalances } from '@/data/areas/money/sums/balances';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { undoImport } from '@/data/transfer/importing/history';
import { saveImport } from '@/data/transfer/importing/save';
import { addDays, type Day } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';

import type { Hands, LifePart, LifeStep } from './life';
import { preparedStatement } from './statement';

const PURSE = 'statement.purse';
const BANK = 'statement.bank';
const SHOPS = [
  'Zorbax',
  'Quillo',
  'Vandermeer',
  'Kestrel',
  'Ombrelle',
  'Yarrow',
  'Pumice',
  'Gantry',
];

/** One real purchase, at its own shop, and who has told the app of it. */
interface Purchase {
  shop: string;
  typedOn: Day;
  postedOn: Day;
  /** As the user would type it, and as the bank took it. */
  said: number;
  charged: number;
  isTyped: boolean;
  /** The imports that hold its row. */
  heldBy: string[];
  isRowDeleted: boolean;
  isApart: boolean;
  /** Words that the user added to what they typed. */
  remark: string;
}

interface Model {
  purchases: Purchase[];
  imports: string[];
}

type Step = LifeStep<Model>;

const hasRow = ({ heldBy, isRowDeleted }: Purchase): boolean => heldBy.length > 0 && !isRowDeleted;
const isOne = (purchase: Purchase): boolean =>
  purchase.isTyped && hasRow(purchase) && !purchase.isApart;
const bankText = ({ shop }: Purchase): string => `POS ${shop.toUpperCase()} 4411`;
const typedText = ({ shop, remark }: Purchase): string => shop + remark;

function ownRows(db: Reader): Promise<Row<'transactions'>[]> {
  return db.rows('transactions', { where: 'account_id in (?, ?)', args: [PURSE, BANK] });
}

async function rowNoted({ read }: Hands, note: string): Promise<Row<'transactions'>> {
  return (await read(ownRows)).find((row) => row.note === note) as Row<'transactions'>;
}

/** A step that does nothing unless the purchase is in a state to take it. */
function onPurchase(
  title: string,
  fits: (purchase: Purchase) => boolean,
  run: (hands: Hands, purchase: Purchase) => Promise<void>,
): fc.Arbitrary<Step> {
  return fc.nat(SHOPS.length - 1).map((at) => ({
    title: `${title} ${at}`,
    async run(hands, { purchases }) {
      const fitting = purchases.filter(fits);
      const purchase = fitting[at % fitting.length];
      await (purchase && run(hands, purchase));
    },
  }));
}

const typing = onPurchase(
  'type',
  // Typed afresh it would be another record, of which nobody has said that it is apart.
  ({ isTyped, isApart }) => !isTyped && !isApart,
  async ({ act }, purchase) => {
    const { typedOn: day, said } = purchase;
    const guess = { accountId: PURSE, accountGuessed: true };
    await act(addTransaction, {
      type: 'expense',
      amount: minor(said),
      day,
      note: typedText(purchase),
      ...guess,
    });
    purchase.isTyped = true;
  },
);

const remarking = onPurchase(
  'remark',
  ({ isTyped }) => isTyped,
  async (hands, purchase) => {
    const { id } = await rowNoted(hands, typedText(purchase));
    purchase.remark += ' too';
    await hands.act(editTransaction, id, { note: typedText(purchase) });
  },
);

const parting = onPurchase('take apart', isOne, async (hands, purchase) => {
  const { id, sightings } = await rowNoted(hands, typedText(purchase));
  await hands.act(takeApart, id, sightings?.[1]?.id ?? '');
  purchase.isApart = true;
});

const deleting = onPurchase(
  'delete',
  (purchase) => purchase.isTyped || hasRow(purchase),
  async (hands, purchase) => {
    const { isTyped } = purchase;
    const { id } = await rowNoted(hands, isTyped ? typedText(purchase) : bankText(purchase));
    await hands.act(deleteTransactions, [id]);
    purchase.isRowDeleted ||= !isTyped || isOne(purchase);
    purchase.isTyped = false;
  },
);

const importing = fc
  .tuple(fc.nat(SHOPS.length - 1), fc.integer({ min: 1, max: 5 }), fc.boolean())
  .map(([from, count, revives]): Step => ({
    title: `import ${count} from ${from}${revives ? ', deleted rows too' : ''}`,
    async run({ act }, model) {
      const listed = model.purchases.slice(from, from + count);
      const lines = listed.map((one) => `${one.postedOn},${bankText(one)},${one.charged / 100},`);
      const revived = revives ? listed.map((_, index) => index) : [];
      const prepared = await preparedStatement(BANK, lines, revived);
      // Two devices' imports of one and the same file become one, which the model does not follow.
      const key = `${from} ${listed.length}`;
      if (!model.imports.some((held) => held.startsWith(`${key} `))) {
        const { id } = await act(saveImport, prepared);
        model.imports.push(`${key} ${id}`);
        for (const purchase of listed) {
          purchase.heldBy.push(id);
          purchase.isRowDeleted &&= !revives;
        }
      }
    },
  }));

const undoing = fc.nat(5).map((at): Step => ({
  title: `undo import ${at}`,
  async run({ act }, model) {
    const [held] = model.imports.splice(at % (model.imports.length || 1), 1);
    const id = held?.split(' ').at(-1);
    if (id) {
      await act(undoImport, id);
      for (const purchase of model.purchases) {
        purchase.heldBy = purchase.heldBy.filter((other) => other !== id);
        purchase.isRowDeleted &&= purchase.heldBy.length > 0;
      }
    }
  },
}));

function expectedRows(
  purchase: Purchase,
): [note: string, accountId: string, amount: number, day: Day][] {
  const { said, charged, typedOn, postedOn } = purchase;
  if (isOne(purchase)) {
    return [[typedText(purchase), BANK, charged, typedOn < postedOn ? typedOn : postedOn]];
  }
  const rows: ReturnType<typeof expectedRows> = [];
  if (purchase.isTyped) {
    rows.push([typedText(purchase), PURSE, said, typedOn]);
  }
  if (hasRow(purchase)) {
    rows.push([bankText(purchase), BANK, charged, postedOn]);
  }
  return rows;
}

/** Purchases that are typed, imported in overlapping files, taken apart, deleted and undone. */
export const PAYMENTS: LifePart<Model> = {
  async start({ act, today }) {
    await act(createAccount, { name: 'Purse', kind: 'cash', currency: 'USD' }, PURSE);
    await act(createAccount, { name: 'Statement bank', kind: 'bank', currency: 'USD' }, BANK);
    const purchases = SHOPS.map((shop, at) => ({
      shop,
      typedOn: addDays(today, at * 2 - 30),
      postedOn: addDays(today, at * 2 - 30 + (at % 4) - 1),
      said: 1111 * 2 ** at,
      charged: 1111 * 2 ** at + (at % 3 === 1 ? 200 * 2 ** at : 0),
      isTyped: false,
      heldBy: [],
      isRowDeleted: false,
      isApart: false,
      remark: '',
    }));
    return { purchases, imports: [] };
  },
  steps: fc.oneof(typing, typing, importing, importing, remarking, parting, deleting, undoing),
  async expectFigures(read, { purchases }) {
    const expected = purchases.flatMap(expectedRows);
    const rows = await read(ownRows);
    expect(
      rows.map(({ note, accountId, amount, day }) => [note, accountId, amount, day].join()).sort(),
    ).toEqual(expected.map((row) => row.join()).sort());
    const bank = (await read(accountBalances)).find(({ id }) => id === BANK);
    expect(bank?.balance).toBe(
      expected.reduce((sum, [, id, amount]) => sum - (id === BANK ? amount : 0), 0),
    );
  },
};
