import fc from 'fast-check';
import { expect } from 'vitest';

import { createCategory } from '@/data/areas/money/categories';
import { createAccount } from '@/data/areas/money/ledger/accounts';
import { ALL_TIME } from '@/data/areas/money/ledger/filter';
import {
  addTransaction,
  editTransaction,
  tagTransactions,
} from '@/data/areas/money/ledger/transactions';
import { removePayee, renamePayee } from '@/data/areas/money/payees/actions';
import { listPayees } from '@/data/areas/money/payees/directory';
import { labelReport } from '@/data/areas/money/reports/labels';
import { applyToPast } from '@/data/areas/money/rules/past';
import { addRule, deleteRule, filingRules } from '@/data/areas/money/rules/rules';
import { listTags, removeTag, tagsNamed } from '@/data/areas/tags/tags';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { saveImport } from '@/data/transfer/importing/save';
import { minor } from '@/domain/money/amount';

import type { Hands, LifePart, LifeStep } from './life';
import { preparedStatement } from './statement';

const ACCOUNT = 'filing.bank';
const SHOPS = ['Brindle', 'Coppice', 'Dovetail', 'Furlong'];
const TAGS = ['Alps', 'Baltic', 'Crete'];
const CATEGORIES = ['filing.hobby', 'filing.garden'];

interface Payment {
  /** No two are near each other, so it names the payment and matches nothing. */
  cents: number;
  shop: string;
  tags: string[];
  /** Null where it is the app's own guess. */
  categoryId: string | null;
  isTyped: boolean;
  isFiledByUser: boolean;
  isTaggedByUser: boolean;
}

interface Model {
  payments: Payment[];
  /** By a shop's own name, what its payee is called now. Null once that is deleted. */
  payees: Record<string, string | null>;
  rules: Record<string, { categoryId: string; tags: string[] }>;
  renames: number;
}

const draws = {
  shop: fc.constantFrom(...SHOPS),
  other: fc.constantFrom(...SHOPS),
  tag: fc.constantFrom(...TAGS),
  otherTag: fc.constantFrom(...TAGS),
  categoryId: fc.constantFrom(...CATEGORIES),
  index: fc.nat(50),
  yes: fc.boolean(),
};
type Drawn = {
  [Key in keyof typeof draws]: (typeof draws)[Key] extends fc.Arbitrary<infer Value>
    ? Value
    : never;
};

function step(
  title: string,
  run: (hands: Hands, model: Model, drawn: Drawn) => Promise<void>,
): fc.Arbitrary<LifeStep<Model>> {
  return fc.record(draws).map((drawn) => ({
    title: `${title} ${JSON.stringify(drawn)}`,
    run: (hands, model) => run(hands, model, drawn),
  }));
}

const ownRows = (db: Reader): Promise<Row<'transactions'>[]> =>
  db.rows('transactions', { where: 'account_id = ?', args: [ACCOUNT] });
/** Rules go by this, since a shop's name would also find the payees that were merged into it. */
const branchOf = (shop: string): string => String(1000 + SHOPS.indexOf(shop));
const union = (...lists: string[][]): string[] => [...new Set(lists.flat())];
const idNamed = (
  records: { id: string; name: string }[],
  name?: string | null,
): string | undefined => records.find((record) => record.name === name)?.id;

function pay(model: Model, shop: string, isTyped: boolean): Payment {
  // Typed amounts are far above the bank's.
  const cents = (isTyped ? 70_000_001 : 7_000_003) + model.payments.length * 10;
  const payment = {
    cents,
    shop,
    tags: [],
    categoryId: null,
    isTyped,
    isFiledByUser: isTyped,
    isTaggedByUser: false,
  };
  model.payments.push(payment);
  model.payees = { [shop]: shop, ...model.payees };
  return payment;
}

function moveShops({ payees }: Model, from: string | null | undefined, to: string | null): void {
  for (const shop of Object.keys(payees).filter((one) => payees[one] === from)) {
    payees[shop] = to;
  }
}

const STEPS = [
  step('type', async ({ act }, model, { shop, tag, categoryId }) => {
    const { cents } = Object.assign(pay(model, shop, true), { categoryId, tags: [tag] });
    const named = { note: branchOf(shop), payee: shop, tags: [tag] };
    await act(addTransaction, {
      type: 'expense',
      amount: minor(cents),
      accountId: ACCOUNT,
      categoryId,
      ...named,
    });
  }),
  step('import', async ({ act, today }, model, { shop }) => {
    const { cents } = Object.assign(pay(model, shop, false), structuredClone(model.rules[shop]));
    const line = `${today},POS ${branchOf(shop)} ${shop.toUpperCase()} LONDON,${(cents / 100).toFixed(2)},`;
    await act(saveImport, await preparedStatement(ACCOUNT, [line]));
  }),
  step('correct', async ({ act, read }, { payments }, { index, categoryId, tag, yes }) => {
    const payment = payments[index % payments.length];
    const row = (await read(ownRows)).find(({ amount }) => amount === payment?.cents);
    if (payment && row && yes && row.categoryId !== categoryId) {
      await act(editTransaction, row.id, { categoryId });
      Object.assign(payment, { categoryId, isFiledByUser: true });
    } else if (payment && row && !payment.tags.includes(tag)) {
      await act(async (change) =>
        tagTransactions(change, [row.id], await tagsNamed(change, [tag])),
      );
      Object.assign(payment, { tags: [...payment.tags, tag], isTaggedByUser: !payment.isTyped });
    }
  }),
  step('rule', async ({ act }, { rules, payments }, { shop, categoryId, tag, yes }) => {
    const rule = { categoryId, tags: union(rules[shop]?.tags ?? [], [tag]) };
    rules[shop] = rule;
    await act(async (change) => {
      const tagIds = await tagsNamed(change, [tag]);
      const id = await addRule(change, {
        text: branchOf(shop),
        accountId: ACCOUNT,
        categoryId,
        tagIds,
      });
      await (yes && applyToPast(change, id, false));
    });
    for (const payment of payments.filter((one) => yes && one.shop === shop)) {
      payment.categoryId = payment.isFiledByUser ? payment.categoryId : categoryId;
      payment.tags = payment.isTaggedByUser ? payment.tags : union(payment.tags, rule.tags);
    }
  }),
  step('delete a rule', async ({ act, read }, { rules }, { shop }) => {
    const rule = (await read(filingRules)).find(({ text }) => text === branchOf(shop));
    await (rule && act(deleteRule, rule.id));
    delete rules[shop];
  }),
  step('rename a payee', async ({ act, read }, model, { shop }) => {
    const id = idNamed(await read(listPayees), model.payees[shop]);
    if (id) {
      const name = `Renamed ${(model.renames += 1)}`;
      await act(renamePayee, id, name);
      moveShops(model, model.payees[shop], name);
    }
  }),
  step('merge or delete a payee', async ({ act, read }, model, { shop, other }) => {
    const payees = await read(listPayees);
    const [from, to] = [model.payees[shop], shop === other ? null : model.payees[other]];
    const [id, heirId] = [idNamed(payees, from), idNamed(payees, to)];
    if (id && id !== heirId && (heirId || shop === other)) {
      await act(removePayee, id, heirId ?? null);
      moveShops(model, from, to ?? null);
    }
  }),
  step('merge or delete a tag', async ({ act, read }, { payments, rules }, { tag, otherTag }) => {
    const tags = await read(listTags);
    const [id, heirId] = [
      idNamed(tags, tag),
      tag === otherTag ? undefined : idNamed(tags, otherTag),
    ];
    if (id) {
      await act(removeTag, id, heirId ?? null);
      for (const holder of [...payments, ...Object.values(rules)]) {
        holder.tags = union(
          holder.tags.flatMap((one) => (one === tag ? (heirId ? otherTag : []) : one)),
        );
      }
    }
  }),
];

/** Payees, tags and rules, in an account of their own. */
export const FILING_LIFE: LifePart<Model> = {
  async start({ act }) {
    await act(createAccount, { name: 'Filing', kind: 'bank', currency: 'USD' }, ACCOUNT);
    for (const id of CATEGORIES) {
      await act(createCategory, { name: id, kind: 'expense', icon: 'tag', color: 'gray' }, id);
    }
    return { payments: [], payees: {}, rules: {}, renames: 0 };
  },
  steps: fc.oneof(...STEPS),
  async expectFigures(read, { payments, payees }) {
    const rows = await read(ownRows);
    expect(rows).toHaveLength(payments.length);
    for (const { cents, categoryId } of payments.filter((one) => one.categoryId)) {
      expect(rows.find(({ amount }) => amount === cents)).toMatchObject({ categoryId });
    }
    for (const kind of ['payee', 'tag'] as const) {
      const spent: Record<string, number> = {};
      for (const { shop, tags, cents } of payments) {
        for (const name of kind === 'tag' ? tags : [payees[shop] ?? []].flat()) {
          spent[name] = (spent[name] ?? 0) + cents;
        }
      }
      const own = ((await read(labelReport, kind, ALL_TIME))?.lines ?? []).filter(
        ({ name }) => [...SHOPS, ...TAGS].includes(name) || name.startsWith('Renamed'),
      );
      expect(Object.fromEntries(own.map(({ name, amount }) => [name, amount]))).toEqual(spent);
    }
  },
};
