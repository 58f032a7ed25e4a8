import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { answerDoubt, doubtsToCheck } from '@/data/areas/money/matching/doubts';
import { openZip } from '@/data/testing/records';
import { openTestApp } from '@/data/testing/test-app';
import { unpackedDatabase } from '@/data/testing/unpacked-database';
import { doubtsOf, importRows, ledgerOf } from '@/data/testing/wallet';

import { restoreExport } from '../../export/restore';
import { pastImports, undoImport } from '../history';

// Version 1 wrote these files. Its user typed a coffee, a lunch and the rent, which also posted
// itself; imported these rows and a card's, which matched the lunch and made a transfer; and
// deleted the fee.
const BANK_ROWS = [
  '2027-01-02,STARBUCKS,4.50,',
  '2027-01-04,CHIPOTLE,12.40,',
  '2027-01-04,Transfer to card,100,',
];
const FEE = '2027-01-05,FEE,3,';
const LEDGER = [
  '01-02 Coffee -4.5 Cash',
  '01-02 STARBUCKS -4.5 Bank',
  '01-03 Lunch -12.4 Bank',
  '01-04 Transfer to card -100 Bank Card',
  '01-06 Paid the rent -750 Cash',
  '01-06 Rent -750 Bank',
];

const read = (name) => readFileSync(join(import.meta.dirname, name));
const emptyApp = (file?) => openTestApp({ onboarded: false, plan: 'pro', file });

const OPENERS = {
  database: () => emptyApp(unpackedDatabase(import.meta.dirname, 'life.db.gz')),
  async export() {
    const app = await emptyApp();
    await app.act(restoreExport, openZip(read('export.zip')));
    return app;
  },
};

describe.each(['database', 'export'] as const)('a released %s', (kind) => {
  test('keeps its figures, and offers its doubles', async () => {
    const app = await OPENERS[kind]();
    await app.openOn('2027-01-07');
    expect(await ledgerOf(app)).toEqual(LEDGER);
    expect(await doubtsOf(app)).toEqual(['Paid the rent / Rent', 'Coffee / STARBUCKS']);
    for (const { id } of await app.read(doubtsToCheck)) {
      await app.act(answerDoubt, id, true);
    }
    expect(await ledgerOf(app)).toEqual([
      '01-02 Coffee -4.5 Bank',
      ...LEDGER.slice(2, 4),
      '01-06 Paid the rent -750 Bank',
    ]);
  });

  test('knows the rows that it has imported', async () => {
    const app = await OPENERS[kind]();
    await importRows(app, kind === 'database' ? [...BANK_ROWS, FEE] : BANK_ROWS);
    expect(await ledgerOf(app)).toEqual(LEDGER);
  });

  test('gives back what was typed when its imports are undone', async () => {
    const app = await OPENERS[kind]();
    for (const { id } of await app.read(pastImports)) {
      await app.act(undoImport, id);
    }
    expect(await ledgerOf(app)).toEqual(LEDGER.filter((row) => !/STARBUCKS|Transfer/.test(row)));
  });
});
