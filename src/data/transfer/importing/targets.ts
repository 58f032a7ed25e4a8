import { listAccounts } from '@/data/areas/money/lists';
import type { Reader } from '@/data/engine/store/reader';
import type { Answers, Reading } from '@/domain/importing/reading';
import { fingerprint } from '@/domain/importing/words';
import { type AccountKind, mainAccount } from '@/domain/money/accounts';
import type { Currency } from '@/domain/money/currency';
import { fold } from '@/domain/text';
import { MAX_NAME_LENGTH } from '@/domain/validation';

export type MoneyReading = Extract<Reading, { area: 'money' }>;

/** Where the rows of one of the file's accounts go. */
export interface Target {
  /** The account's name in the file, or empty. */
  label: string;
  /** Null for an account that the import makes from the fields below. */
  accountId: string | null;
  name: string;
  kind: AccountKind;
  currency: Currency;
  /** Nothing says which of the user's accounts it is, so the user must. */
  isOpen: boolean;
}

export function layoutOf({ format, layout = '' }: Reading): string {
  return `${format} ${layout}`;
}

/** A label may be a full account number, which is not worth keeping. */
export function labelKey(label: string): string {
  return `a${fingerprint(label)}`;
}

function importsLike(db: Reader, reading: Reading) {
  return db.rows('imports', {
    where: 'layout = ?',
    args: [layoutOf(reading)],
    orderBy: 'created_at desc',
  });
}

/** A file's name without its dates and numbers. */
function stemOf(fileName: string): string {
  return fileName
    .replace(/\.\w+$/, '')
    .replace(/[\d\s_.()-]+/g, ' ')
    .trim();
}

/** The account that such a file went to before, else the one of the same name, else a new one. */
export async function suggestTargets(
  db: Reader,
  reading: MoneyReading,
  fileName: string,
): Promise<Target[]> {
  const [accounts, earlier] = await Promise.all([listAccounts(db), importsLike(db, reading)]);
  const currencies = new Map<string, Currency | undefined>();
  for (const { account, currency } of reading.rows) {
    currencies.set(account, currencies.get(account) ?? currency);
  }
  const hasChoice = accounts.some(({ kind, archived }) => kind !== 'cash' && !archived);
  const stem = stemOf(fileName);
  const names = new Set<string>();
  return [...currencies].map(([label, currency = db.settings.baseCurrency]) => {
    const digits = label.replace(/\D/g, '');
    const isNumber = digits.length > 6;
    const given = isNumber ? `${stem} ${digits.slice(-4)}` : label || stem || fileName;
    const short = given.slice(0, MAX_NAME_LENGTH - 4).trim();
    const name = names.has(fold(short)) ? `${short} ${names.size + 1}` : short;
    names.add(fold(name));
    // A bank lays out all its accounts alike, so without a label only the file's name tells which.
    const alike = earlier.filter((record) => label !== '' || stemOf(record.fileName) === stem);
    const usedIds = new Set(alike.map(({ accountIds }) => accountIds[labelKey(label)]));
    const used = [...usedIds].flatMap((id) => accounts.find((account) => account.id === id) ?? []);
    // Shared costs name no account, and were paid from one that the user has.
    const found =
      reading.format === 'splitwise'
        ? (mainAccount(accounts.filter((one) => one.currency === currency)) ??
          mainAccount(accounts))
        : accounts.find((account) => fold(account.name) === fold(name));
    const known = used[0] ?? found;
    const isUnknown = !known && hasChoice && currencies.size === 1 && (isNumber || label === '');
    return {
      label,
      accountId: known?.id ?? null,
      name,
      kind: reading.book?.accountKinds.get(label) ?? (reading.isCard ? 'card' : 'bank'),
      currency,
      isOpen: isUnknown || (label === '' && used.length > 1),
    };
  });
}

/** How earlier files of this layout were read for these accounts. */
export async function recallAnswers(
  db: Reader,
  reading: Reading,
  targets: Target[],
): Promise<Answers> {
  const earlier = (await importsLike(db, reading)).filter(
    ({ accountIds }) =>
      reading.area !== 'money' ||
      reading.format === 'splitwise' ||
      targets.some(({ accountId }) => Object.values(accountIds).includes(accountId ?? '')),
  );
  return Object.assign({}, ...earlier.reverse().map(({ answers }) => answers)) as Answers;
}
