import { strToU8 } from 'fflate';

import { saveCapture } from '@/data/areas/capture/save';
import { createAccount } from '@/data/areas/money/ledger/accounts';
import { listAccounts } from '@/data/areas/money/lists';
import { doubtsToCheck } from '@/data/areas/money/matching/doubts';
import { accountBalances } from '@/data/areas/money/sums/balances';
import type { Row } from '@/data/engine/schema/rows';
import { restoreExport } from '@/data/transfer/export/restore';
import type { Choices } from '@/data/transfer/importing/preview';
import { importFile } from '@/data/transfer/importing/save';
import type { NamedFile } from '@/domain/importing/read-file';

import { exportBytes, openZip } from './records';
import { openTestApp, type TestApp } from './test-app';
import { captureOf } from './typing';

/** A test app with a bank and a card beside its cash. Their ids are `bank` and `card`. */
export async function openWallet(options?: Parameters<typeof openTestApp>[0]): Promise<TestApp> {
  const app = await openTestApp({ plan: 'pro', ...options });
  const currency = app.store.context.settings.baseCurrency;
  await app.act(createAccount, { name: 'Nu crédito', kind: 'card', currency }, 'card');
  await app.act(createAccount, { name: 'Bank', kind: 'bank', currency }, 'bank');
  return app;
}

/** Types a line and confirms it unread. */
export async function typeLine(app: TestApp, line: string): Promise<void> {
  await app.act(saveCapture, await captureOf(app, line, 'manual'));
}

/** Rows are `day,payee,out,in`, and may end in a balance. The file is named after its account. */
export function statementOf(rows: string[], name = 'Bank'): NamedFile {
  const header = `Date,Payee,Debit,Credit${rows[0]?.split(',').length === 5 ? ',Balance' : ''}`;
  return { name: `${name}.csv`, bytes: strToU8([header, ...rows].join('\n')) };
}

export async function importRows(
  app: TestApp,
  rows: string[],
  { name, ...choices }: Partial<Choices> & { name?: string } = {},
): Promise<Row<'imports'>> {
  const chosen = { answers: {}, separate: [], ...choices };
  const outcome = await importFile(app.store, statementOf(rows, name), chosen);
  if (!outcome.ok) {
    throw new Error('Refused', { cause: outcome.refusal });
  }
  return outcome.value;
}

/** Each transaction as `day note amount account`, in a fixed order. */
export async function ledgerOf(app: TestApp): Promise<string[]> {
  const [rows, accounts] = await app.read((db) =>
    Promise.all([db.rows('transactions'), listAccounts(db)]),
  );
  const nameOf = (id: string | null): string | undefined =>
    accounts.find((account) => account.id === id)?.name;
  return rows
    .map(({ day, note, accountAmount, accountId, toAccountId }) =>
      [day.slice('YYYY-'.length), note, accountAmount / 100, nameOf(accountId), nameOf(toAccountId)]
        .filter(Boolean)
        .join(' '),
    )
    .sort();
}

export async function balanceOf(app: TestApp, name: string): Promise<number | undefined> {
  const balance = (await app.read(accountBalances)).find((one) => one.name === name)?.balance;
  return balance === undefined ? undefined : balance / 100;
}

/** Each pair in the list to check, by its notes. */
export async function doubtsOf(app: TestApp): Promise<string[]> {
  const doubts = await app.read(doubtsToCheck);
  return doubts.map(({ first, second }) => [first.note, second.note].sort().join(' / '));
}

/** A new device that has restored this one's export. */
export async function restoredCopy(app: TestApp): Promise<TestApp> {
  const copy = await openTestApp({ plan: 'pro', onboarded: false, today: app.store.context.today });
  await copy.act(restoreExport, openZip(await app.read(exportBytes)));
  return copy;
}
