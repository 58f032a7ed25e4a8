import type { Day } from '../../calendar/days';
import { type Minor, minor, sumOf, toDecimalText, ZERO } from '../../money/amount';
import { type Currency, exponentOf, isCurrency } from '../../money/currency';
import { MAX_SHARES } from '../../money/people/shares';
import { allocate } from '../../money/rates/convert';
import { MAX_NAME_LENGTH } from '../../validation';
import { dayReader } from '../dates';
import type { Line, Table } from '../files/table';
import { chooseMark, readWritten, valueOf } from '../numbers';
import { eachPaced } from '../pace';
import { ask, type Content, type Job, type MoneyRow, type ReadSharing, skip } from '../reading';
import { fingerprint, joinNote, plainWords, tidy } from '../words';

// The headings follow the user's language, but the columns' order does not.
const [DATE, DESCRIPTION, CATEGORY, COST, CURRENCY, FIRST_MEMBER] = [0, 1, 2, 3, 4, 5];
const ROWS_SAMPLED = 20;
const PAYMENT = /^(payment|pago|pagamento|paiement|zahlung|betaling)$/;
const SETTLES_ALL = /^(settle all balances|(saldar|liquidar) tod[oa]s l[oa]s (saldos|deudas))$/;
const TOTAL = /^(total balance|saldo total|total)$/;
const SELF = /^(me|myself|yo)$/;

/** What one member paid, less their share. */
interface Net {
  name: string;
  amount: Minor;
}

/** A payment of the user's, as its size and whose it is. */
interface Part extends ReadSharing {
  amount: Minor;
}

const cellOf = ({ cells }: Line, column: number): string => cells[column] ?? '';

/** Its members' figures cancel out, as no bank's columns do. */
function isSharedRow(row: Line): boolean {
  const nets = row.cells.slice(FIRST_MEMBER).filter(Boolean).map(readWritten);
  const values = nets.map((net) => (net ? Number(valueOf(net, '.')) : NaN));
  return (
    isCurrency(cellOf(row, CURRENCY).toUpperCase()) &&
    values.some((value) => value > 0) &&
    Math.abs(values.reduce((sum, value) => sum + value, 0)) < 0.02
  );
}

/** The heading row and all below it, if this is Splitwise's export. */
export function asSplitwise(table: Table): Table | null {
  const at = table
    .slice(0, ROWS_SAMPLED)
    .findIndex(({ cells }) => cells.filter(Boolean).length >= FIRST_MEMBER + 2);
  const sample = table.slice(at + 1, at + 1 + ROWS_SAMPLED);
  const isOne = at >= 0 && sample.filter(isSharedRow).length * 3 > sample.length;
  return isOne ? table.slice(at) : null;
}

function membersOf({ cells }: Line): string[] {
  return cells
    .slice(FIRST_MEMBER)
    .map((name) =>
      tidy(name.replace(/\((removed|eliminad[oa])\)$/i, '')).slice(0, MAX_NAME_LENGTH),
    );
}

function chooseSelf(job: Job, members: string[]): string {
  const named = members.filter(Boolean);
  const options = named.map((name) => ({ value: name, result: name }));
  return (
    named.find((name) => SELF.test(plainWords(name))) ??
    ask(job, { topic: 'member', example: '', options }, named[0] ?? '')
  );
}

/** `total` among these members, in proportion to their figures. */
function among(total: number, members: Net[]): Net[] {
  const sizes = allocate(
    minor(Math.abs(total)),
    members.map(({ amount }) => Math.abs(amount)),
  );
  return members.flatMap(({ name }, at) => (sizes[at] ? { name, amount: sizes[at] } : []));
}

/** With several payers the file leaves their own shares open, and they are taken to be equal. */
function partsOfCost(cost: Minor, own: Minor, debtors: Net[], payers: Net[]): Part[] {
  if (own > 0) {
    const payersShares = Math.max(0, cost - own - sumOf(payers.map(({ amount }) => amount)));
    const share = Math.round(payersShares / (payers.length + 1));
    const user = share > 0 ? [{ name: null }] : [];
    return [{ amount: minor(own + share), between: [...user, ...among(own, debtors)] }];
  }
  return among(own, payers).map(({ name, amount }) => {
    const isWhole = payers.length > 1 || cost <= amount;
    const between = isWhole ? [] : [{ name: null, amount }, { name }];
    return { amount: isWhole ? amount : cost, between, paidBy: name };
  });
}

/** "Settle all balances" moves debts between groups. The money is a payment of its own, elsewhere. */
function partsOfOffset(own: Minor, opposite: Net[], isOwed: boolean): Part[] {
  return among(own, opposite).map(({ name, amount }) => ({
    amount,
    paidBy: name,
    between: isOwed ? [{ name }] : [],
  }));
}

/** Reads a group's or a friend's export as the member that the user is. */
export async function readSplitwise(job: Job, [header, ...lines]: Table): Promise<Content> {
  const members = header ? membersOf(header) : [];
  const selfAt = members.indexOf(chooseSelf(job, members));
  const dayOf = dayReader(
    job,
    lines.map((line) => cellOf(line, DATE)),
  );
  const mark = chooseMark(
    job,
    lines.map((line) => readWritten(cellOf(line, COST))),
  );

  /** Splitwise writes two decimals in every currency. */
  function amountIn(cell: string, currency: Currency): number {
    const written = readWritten(cell || '0');
    const size = written ? Number(valueOf(written, mark)) * 10 ** exponentOf(currency) : NaN;
    return Math.sign(size) * Math.round(Math.abs(size));
  }

  const rows: MoneyRow[] = [];
  let exportedOn: Day | undefined;
  await eachPaced(lines, job.pace, (row) => {
    const { line, cells } = row;
    const [note, category] = [joinNote([cellOf(row, DESCRIPTION)]), cellOf(row, CATEGORY)];
    const [day, currency] = [dayOf(cellOf(row, DATE)), cellOf(row, CURRENCY).toUpperCase()];
    if (cellOf(row, COST) === '' && (category === '' || TOTAL.test(plainWords(note)))) {
      exportedOn = day ?? exportedOn;
      return skip(job, line, 'summary', cells);
    }
    if (!day || !isCurrency(currency)) {
      return skip(job, line, day ? 'badValue' : 'noDate', cells);
    }
    const cost = amountIn(cellOf(row, COST), currency);
    // A refund is a cost below zero, with every member's figure the other way round.
    const sign = cost < 0 ? -1 : 1;
    const figures = members.map(
      (_, at) => sign * amountIn(cellOf(row, FIRST_MEMBER + at), currency),
    );
    const isSound = [cost, ...figures].every(Number.isSafeInteger);
    if (!isSound || Math.abs(figures.reduce((sum, net) => sum + net, 0)) > members.length) {
      return skip(job, line, 'badAmount', cells);
    }
    const own = minor(figures[selfAt] ?? 0);
    const others = members.flatMap((name, at) =>
      at === selfAt || !name ? [] : { name, amount: minor(figures[at] ?? ZERO) },
    );
    const [debtors, payers] = [-1, 1].map((side) =>
      others.filter(({ amount }) => amount * side > 0),
    ) as [Net[], Net[]];
    const opposite = own > 0 ? debtors : payers;
    if (own === 0 || opposite.length === 0 || opposite.length >= MAX_SHARES) {
      return skip(job, line, own === 0 ? 'notYours' : 'badValue', cells);
    }
    const isAdjustment = SETTLES_ALL.test(plainWords(note));
    const isPayment = isAdjustment || PAYMENT.test(plainWords(category));
    const parts = isAdjustment
      ? partsOfOffset(own, opposite, sign * own > 0)
      : isPayment
        ? [{ amount: minor(Math.abs(own)), between: among(own, opposite) }]
        : partsOfCost(minor(Math.abs(cost)), own, debtors, payers);
    const direction = isPayment && own < 0 ? sign : -sign;
    for (const { amount, ...sharing } of parts) {
      const text = toDecimalText({ amount: minor(direction * amount), currency });
      const read = { line, day, note, category, currency, sharing, isAdjustment, id: currency };
      rows.push({
        ...read,
        amount: text.replace(/\.0+$|(\.\d*[1-9])0+$/, '$1'),
        account: currency,
      });
    }
    if (!isPayment && own > 0 && payers.length > 0) {
      skip(job, line, 'severalPayers', [note]);
    }
  });
  const layout = fingerprint([...members].sort().join());
  return { area: 'money', format: 'splitwise', layout, rows, exportedOn };
}
