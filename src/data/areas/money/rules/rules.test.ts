import { strToU8 } from 'fflate';
import { describe, expect, test } from 'vitest';

import { listTags, tagsNamed } from '@/data/areas/tags/tags';
import { pairedDevices } from '@/data/testing/memory-vault';
import { balanceOf, importRows, ledgerOf, openWallet, typeLine } from '@/data/testing/wallet';
import { undoImport } from '@/data/transfer/importing/history';
import { importFile } from '@/data/transfer/importing/save';

import { deleteCategory } from '../categories';
import { addTransaction, editTransaction } from '../ledger/transactions';
import { countUnfiled, fileRows, leaveUnfiled, unfiledGroups } from '../ledger/unfiled';
import { addPayee } from '../payees/actions';
import { listPayees } from '../payees/directory';
import { ruleForCorrection } from './offer';
import { applyToPast, previewPast } from './past';
import { addRule, filingRules } from './rules';

const [FUN, GIFTS, FOOD] = ['category.fun', 'category.gifts', 'category.food'];

const rowsOf = (app) => app.read((db) => db.rows('transactions', { orderBy: 'day, amount' }));

/** Each transaction as `type category payee #tags`. */
async function filingOf(app) {
  const names = new Map(
    [...(await app.read(listPayees)), ...(await app.read(listTags))].map(({ id, name }) => [
      id,
      name,
    ]),
  );
  return (await rowsOf(app)).map(({ type, categoryId, payeeId, tagIds }) =>
    [
      type,
      categoryId?.replace('category.', ''),
      names.get(payeeId),
      ...(tagIds ?? []).map((id) => `#${names.get(id)}`),
    ]
      .filter(Boolean)
      .join(' '),
  );
}

describe('on an import', () => {
  test('rules go by text, amount and account, and the narrower one wins', async () => {
    const app = await openWallet();
    const [payeeId, tagIds] = [await app.act(addPayee, 'Nook'), await app.act(tagsNamed, ['home'])];
    await app.act(addRule, {
      text: 'design nooki',
      categoryId: GIFTS,
      minAmount: 5000,
      currency: 'USD',
    });
    await app.act(addRule, { text: 'nooki', categoryId: FUN, payeeId, tagIds });
    await app.act(addRule, { text: 'nooki design', accountId: 'card', categoryId: FOOD });
    await importRows(app, [
      '2027-01-02,POS NOOKI DESIGN 44,49.99,',
      '2027-01-03,NOOKI DESIGN,50.00,',
      '2027-01-04,Nooki,,5.00',
      '2027-01-05,SNOOKIE,7.00,',
    ]);
    expect(await filingOf(app)).toEqual([
      'expense fun Nook #home',
      'expense gifts Nook #home',
      'refund fun Nook #home',
      'expense Snookie',
    ]);
  });

  test('a rule never changes the payee or category that another app has, now or afterwards', async () => {
    const app = await openWallet();
    const payeeId = await app.act(addPayee, 'Nook');
    const id = await app.act(addRule, { text: 'nooki', categoryId: FUN, payeeId });
    const lines = [
      'Account,Date,Payee,Category Group,Category,Memo,Outflow,Inflow',
      'Bank,2027-01-02,Nooki Design Ltd,Life,Gifts,,9.00,0.00',
    ];
    await importFile(app.store, { name: 'ynab.csv', bytes: strToU8(lines.join('\n')) });
    expect(await filingOf(app)).toEqual(['expense gifts Nooki Design Ltd']);
    expect(await app.read(previewPast, id)).toMatchObject({ open: { count: 0 }, own: 1 });
  });

  test('a rule follows its category into the one that took its records', async () => {
    const app = await openWallet();
    await app.act(addRule, { text: 'nooki', categoryId: FUN });
    await app.act(deleteCategory, FUN, GIFTS);
    await importRows(app, ['2027-01-02,NOOKI,9.00,']);
    expect(await filingOf(app)).toEqual(['expense gifts Nooki']);
  });
});

describe('a transfer made of one bank’s row', () => {
  const fromBank = (app) => importRows(app, ['2027-01-02,NU PAGOS 881,200.00,']);
  const toCard = (app) => importRows(app, ['2027-01-04,ABONO 17,,200.00'], { name: 'Nu crédito' });
  const leaving = { text: 'nu pagos', transferAccountId: 'card' };
  const arriving = { text: 'abono', transferAccountId: 'bank' };

  async function expectOnce(app) {
    expect((await rowsOf(app)).map(({ type }) => type)).toEqual(['transfer']);
    expect([await balanceOf(app, 'Bank'), await balanceOf(app, 'Nu crédito')]).toEqual([-200, 200]);
  }

  test.each([
    ['leaving', [leaving], [fromBank, toCard]],
    ['leaving, second', [leaving], [toCard, fromBank]],
    ['arriving', [arriving], [toCard, fromBank]],
    ['arriving, second', [arriving], [fromBank, toCard]],
    ['both', [leaving, arriving], [fromBank, toCard]],
  ])('counts once beside the other bank’s row of a later day: %s', async (_, rules, files) => {
    const app = await openWallet();
    for (const rule of rules) {
      await app.act(addRule, rule);
    }
    const imports = [];
    for (const file of [...files, ...files]) {
      imports.push(await file(app));
    }
    await expectOnce(app);
    for (const { id } of imports) {
      await app.act(undoImport, id);
    }
    expect(await ledgerOf(app)).toEqual([]);
  });

  test('counts once when it was made by hand', async () => {
    const app = await openWallet();
    await fromBank(app);
    const [row] = await rowsOf(app);
    await app.act(editTransaction, row.id, { type: 'transfer', toAccountId: 'card' });
    await toCard(app);
    await expectOnce(app);
  });

  test.each([leaving, arriving])(
    'counts once when "$text" is applied to the past',
    async (rule) => {
      const app = await openWallet();
      await fromBank(app);
      await toCard(app);
      await app.act(applyToPast, await app.act(addRule, rule), false);
      await expectOnce(app);
    },
  );
});

describe('on a typed line', () => {
  test('a rule beats the vocabulary, but not a category that the line names', async () => {
    const app = await openWallet();
    const tagIds = await app.act(tagsNamed, ['work']);
    await app.act(addRule, { text: 'starbucks', categoryId: FUN, tagIds });
    await typeLine(app, 'coffee at Starbucks 4');
    await typeLine(app, 'Starbucks 25 gifts');
    expect(await filingOf(app)).toEqual([
      'expense fun Starbucks #work',
      'expense gifts Starbucks #work',
    ]);
  });

  test('a payee brings its usual category and account, unless the line says what was bought', async () => {
    const app = await openWallet();
    const usual = {
      type: 'expense',
      amount: 100,
      accountId: 'card',
      payee: 'La Nube',
      categoryId: FUN,
    };
    await app.act(addTransaction, usual);
    await typeLine(app, 'spent 20 at la nube');
    await typeLine(app, 'lunch at la nube 30');
    expect(await filingOf(app)).toEqual([
      'expense fun La Nube',
      'expense fun La Nube',
      'expense food La Nube',
    ]);
    expect(await balanceOf(app, 'Nu crédito')).toBe(-51);
  });
});

describe('a correction', () => {
  const FILE = [2, 3, 4].map(
    (day) => `2027-01-0${day},POS 55${day}1 NOOKI DESIGN LONDON GBR,${day}.00,`,
  );

  test('offers a rule whose past leaves what the user filed, and can be undone', async () => {
    const app = await openWallet();
    await importRows(app, FILE);
    const [first, second] = await rowsOf(app);
    await app.act(editTransaction, first.id, { categoryId: GIFTS });
    await app.act(editTransaction, second.id, { categoryId: FUN });
    const offer = ruleForCorrection(second, { categoryId: FUN });
    expect(offer).toMatchObject({ text: 'Nooki Design', direction: 'out', categoryId: FUN });
    expect(ruleForCorrection(second, { amount: 1 })).toBeNull();

    const id = await app.act(addRule, offer);
    expect(await app.read(previewPast, id)).toMatchObject({
      open: { count: 1 },
      all: { count: 2 },
      own: 1,
    });
    const before = await filingOf(app);
    const applied = await app.store.run(applyToPast, id, false);
    expect((await rowsOf(app)).map(({ categoryId }) => categoryId)).toEqual([GIFTS, FUN, FUN]);
    await applied.undo();
    expect(await filingOf(app)).toEqual(before);
  });

  test('made again changes the same rule, which may refile what it filed before', async () => {
    const app = await openWallet();
    await importRows(app, FILE);
    await app.act(applyToPast, await app.act(addRule, { text: 'nooki', categoryId: FUN }), false);
    const id = await app.act(addRule, { text: 'NOOKI', categoryId: GIFTS });
    expect(await app.read(filingRules)).toHaveLength(1);
    expect(await app.act(applyToPast, id, false)).toBe(3);
  });

  test('on one device beats a rule applied later on another', async () => {
    const { phone, tablet, sync } = await pairedDevices(await openWallet());
    await importRows(phone, FILE.slice(0, 1));
    await sync();
    await tablet.act(editTransaction, (await rowsOf(tablet))[0].id, { categoryId: GIFTS });
    await phone.act(
      applyToPast,
      await phone.act(addRule, { text: 'nooki', categoryId: FUN }),
      false,
    );
    await sync();
    expect(await filingOf(phone)).toEqual(['expense gifts Nooki Design']);
  });
});

test.each([
  [{ categoryId: FUN }, { text: { code: 'required' } }],
  [{ text: '***', accountId: 'bank', categoryId: FUN }, { text: { code: 'required' } }],
  [{ text: 'a' }, { form: { code: 'ruleSetsNothing' } }],
  [{ minAmount: 9, maxAmount: 8, currency: 'USD' }, { maxAmount: { code: 'belowLeast' } }],
  [{ accountId: 'bank', transferAccountId: 'bank' }, { categoryId: { code: 'sameAccount' } }],
])('an impossible rule is refused at its field: %j', async (rule, problems) => {
  expect(await (await openWallet()).refused(addRule, rule)).toMatchObject({ problems });
});

test('rows with no sure category wait by payee, and one answer files them and the next', async () => {
  const app = await openWallet();
  await importRows(app, [
    '2027-01-01,NOOKI 1,1.00,',
    '2027-01-02,NOOKI 2 LONDON,2.00,',
    '2027-01-03,TESCO,3.00,',
    '2027-01-04,ZORP,,4.00',
    '2027-01-04,QUUX,5.00,',
  ]);
  const groups = await app.read(unfiledGroups, 10);
  const of = (name) => groups.find(({ payee }) => payee === name);
  expect([groups.length, of('Nooki').total, await app.read(countUnfiled)]).toEqual([3, 300, 4]);
  await app.act(fileRows, of('Nooki').ids, FUN);
  await app.act(fileRows, of('Zorp').ids, GIFTS);
  await app.act(leaveUnfiled);
  expect(await app.read(countUnfiled)).toBe(0);
  await importRows(app, ['2027-01-05,CARD PAYMENT TO NOOKI GBR,6.00,', '2027-01-06,BLIP,7.00,']);
  expect((await filingOf(app)).slice(3)).toEqual([
    'refund gifts Zorp',
    'expense Quux',
    'expense fun Nooki',
    'expense Blip',
  ]);
  expect(await app.read(countUnfiled)).toBe(1);
});

test('a bank’s message gets its payee, and a rule makes it a transfer that counts once', async () => {
  const app = await openWallet();
  await app.act(addRule, { text: 'zorp', transferAccountId: 'account.cash.USD' });
  await app.act(addTransaction, {
    type: 'income',
    amount: 1,
    accountId: 'bank',
    accountDigits: '4411',
    day: '2026-12-01',
  });
  await typeLine(app, 'Bank: You spent $12.34 at NOOKI DESIGN LONDON with your card ending 4411');
  await typeLine(app, 'Bank: You spent $60.00 at ZORP with your card ending 4411');
  await importRows(app, ['2027-01-07,DEPOSIT,,60.00'], { name: 'Cash' });
  expect(await filingOf(app)).toEqual([
    'income',
    expect.stringMatching(/^expense .*Nooki Design$/),
    'transfer',
  ]);
});

test('a rule’s past finds its word with or without an apostrophe or an accent', async () => {
  const app = await openWallet();
  const notes = ["POS JOE'S PLACE", 'joe’s', 'JOES', 'JÓES', 'JOESTAR'];
  await importRows(
    app,
    notes.map((note, at) => `2027-01-03,${note},${at + 1}.00,`),
  );
  const id = await app.act(addRule, { text: "joe's", categoryId: GIFTS });
  expect((await app.read(previewPast, id)).open.count).toBe(4);
});
