import { toEpochDay } from '../../calendar/days';
import { addToGroup } from '../../collections';
import { TRANSFER_DAYS } from '../../money/matching/candidates';
import { MAX_TAGS, tagName } from '../../tags';
import { compareText, fold } from '../../text';
import { negate } from '../numbers';
import type { Book, MoneyRow } from '../reading';
import { accountKindsOf } from './account-kinds';
import { ADJUSTMENT, cellReader, RECEIVING_ACCOUNT, type Register } from './register';

/** A row that may be one side of a transfer. */
interface Side {
  row: MoneyRow;
  /** The other account, where the row names it. */
  other: string | undefined;
  /** The file gives the whole transfer in this one row, unless its other side turns up. */
  isWhole: boolean;
  /** It is a transfer even if its other side is not in the file. */
  isCertain: boolean;
}

const TRANSFER =
  /^((outgoing|incoming|account|internal) )?(transfer(s|encias?)?|traspasos?)(\W(in|out))?$|^(credit card payment|pago de tarjeta)s?$/i;
const AROUND_ACCOUNT =
  /^((transfer(encia)?|traspaso)\b ?:? ?)?((to|from|a|de|desde) )?['"[]?|['"\]]$/gi;
const UNKNOWN_ACCOUNT = '?';
const MAX_DIGITS_IN_NAME = 6;
const NO_CATEGORY = /^(uncategori[sz]ed|sin categor[ií]a)$/i;

/** Another app names each row's account and category, where a bank gives an account's number. */
export function isOtherApp(rows: MoneyRow[]): boolean {
  return (
    rows.some(({ account, category }) => account && category) &&
    rows.every(({ account }) => account.replace(/\D/g, '').length <= MAX_DIGITS_IN_NAME)
  );
}

function sidesOf({ header, entries }: Register): Side[] {
  const receiverOf = cellReader(header, RECEIVING_ACCOUNT);
  const typeOf = cellReader(header, /^((transaction )?type|tipo|income expense|ingreso gasto)$/);
  const flagOf = cellReader(header, /^(is )?transfer$/);
  const payeeOf = cellReader(header, /^(payee|merchant|description|descripcion)$/);
  const accounts = new Set(entries.map(({ row }) => row.account));
  const byName = new Map([...accounts].map((account) => [fold(account), account]));
  const accountIn = (text: string): string | undefined =>
    text === '' ? undefined : byName.get(fold(text.replace(AROUND_ACCOUNT, '')));
  return entries.flatMap(({ row, cells }): Side[] => {
    const { account, category = '' } = row;
    const isOneWay = /^transfer\Wout$/i.test(typeOf(cells));
    const receiver = receiverOf(cells) || (isOneWay && !TRANSFER.test(category) ? category : '');
    const isFiled = TRANSFER.test(category) || /^(true|yes|1)$/i.test(flagOf(cells));
    const named = [category, category === '' || isFiled ? payeeOf(cells) : '']
      .map(accountIn)
      .find((found) => found && found !== account);
    const other = receiver ? (accountIn(receiver) ?? receiver) : named;
    // A "transfer" in a file of one account is as likely to be the rent.
    const isCertain = other !== undefined || (isFiled && accounts.size > 1);
    const isSide = other !== account && (isCertain || TRANSFER.test(typeOf(cells)));
    return isSide ? [{ row, other, isWhole: receiver !== '', isCertain }] : [];
  });
}

/** Only so many rows of one amount are weighed, which keeps a file of equal rows quick. */
const MAX_RIVALS = 20;

/** Gives each side that leaves the nearest equal one that arrives in another account. */
function pairsOf(sides: Side[]): [Side, Side][] {
  const keyOf = ({ amount, currency }: MoneyRow, day: number): string =>
    `${amount.replace('-', '')} ${currency} ${day}`;
  const isOut = ({ row }: Side): boolean => row.amount.startsWith('-');
  const arrivals = new Map<string, Side[]>();
  for (const side of sides.filter((one) => !isOut(one))) {
    addToGroup(arrivals, keyOf(side.row, toEpochDay(side.row.day)), side);
  }
  const allows = (one: Side, { row }: Side): boolean =>
    one.row.account !== row.account && (one.other ?? row.account) === row.account;
  const pairs = new Map<Side, Side>();
  const leaving = sides.filter(isOut).sort((a, b) => compareText(a.row.day, b.row.day));
  for (let gap = 0; gap <= TRANSFER_DAYS; gap += 1) {
    for (const shift of new Set([gap, -gap])) {
      for (const side of leaving.filter((one) => !pairs.has(one))) {
        const waiting = arrivals.get(keyOf(side.row, toEpochDay(side.row.day) + shift)) ?? [];
        const arrival = waiting
          .slice(-MAX_RIVALS)
          .find((one) => allows(side, one) && allows(one, side));
        if (arrival) {
          waiting.splice(waiting.lastIndexOf(arrival), 1);
          pairs.set(side, arrival);
        }
      }
    }
  }
  return [...pairs];
}

/** Marks the transfers, and returns the arriving sides that the file only implies. */
function markTransfers(sides: Side[]): MoneyRow[] {
  const alone = new Set(sides);
  for (const [left, arrived] of pairsOf(sides)) {
    left.row.transferWith = arrived.row.account;
    Object.assign(arrived.row, { transferWith: left.row.account, leftOn: left.row.day });
    alone.delete(left);
    alone.delete(arrived);
  }
  const implied: MoneyRow[] = [];
  for (const { row, other, isWhole } of [...alone].filter(({ isCertain }) => isCertain)) {
    row.transferWith = other ?? UNKNOWN_ACCOUNT;
    if (isWhole && other) {
      const amount = row.amount.replace('-', '');
      implied.push({ ...row, amount, account: other, transferWith: row.account, isImplied: true });
      row.amount = negate(amount);
    }
  }
  return implied;
}

/** Reads the CSV of a money app that names each row's account and category. */
export function readOtherApp(register: Register): { rows: MoneyRow[]; book: Book } {
  const tagsOf = cellReader(register.header, /^(tags?|labels?|etiquetas?)$/);
  for (const { row, cells } of register.entries) {
    row.tags = tagsOf(cells)
      .split(/[,;|#]/)
      .map(tagName)
      .filter(Boolean)
      .slice(0, MAX_TAGS);
  }
  const listed = register.entries.map(({ row }) => row);
  const rows = listed.concat(markTransfers(sidesOf(register)));
  for (const row of rows) {
    const { note, category = '' } = row;
    row.isAdjustment = !row.transferWith && [note, category].some((text) => ADJUSTMENT.test(text));
    if (row.transferWith || row.isAdjustment || NO_CATEGORY.test(category)) {
      row.category = undefined;
    }
  }
  return { rows, book: { accountKinds: accountKindsOf(rows), budgets: [] } };
}
