import { readDay } from './dates';
import { negate, sizeOf } from './numbers';
import { eachPaced } from './pace';
import {
  type Closing,
  type Content,
  type DecimalText,
  type Job,
  type MoneyRow,
  skip,
} from './reading';
import { MAX_ROWS, Unreadable } from './unreadable';
import { joinNote } from './words';

/** The fixed fields of the Spanish banks' Norma 43 that we read, as [start, end) in a record. */
const FIELDS = {
  account: [2, 20],
  lastDay: [26, 32],
  currency: [47, 50],
  day: [10, 16],
  amount: [27, 42],
  references: [52, 80],
  concept: [4, 80],
  finalBalance: [58, 73],
} as const;

const RECORD_LENGTH = 80;
const CURRENCIES: Record<string, string> = { 978: 'EUR', 840: 'USD', 826: 'GBP', 756: 'CHF' };

const field = (record: string, name: keyof typeof FIELDS): string => record.slice(...FIELDS[name]);

/** A 1 for a debit or a 2 for a credit, then fourteen digits with two of them decimals. */
function amountIn(text: string): DecimalText | null {
  const [, side, whole, cents] = /^([12])(\d{12})(\d\d)$/.exec(text) ?? [];
  const size = side ? sizeOf({ digits: `${whole}.${cents}`, sign: 0, flag: 0 }, '.') : null;
  return size && size !== '0' && side === '1' ? negate(size) : size;
}

const dayIn = (digits: string): ReturnType<typeof readDay> => readDay(`20${digits}`, 'ymd');

export function isNorma43(head: string): boolean {
  return /^(00.{0,78}\s*)?11\d{30}[12]\d{17}/.test(head);
}

/** Record 11 opens an account and 33 closes it; 22 is a movement, and 23 adds to its description. */
export async function readNorma43(job: Job, text: string): Promise<Content> {
  // Some banks write no line breaks.
  const records = text.match(new RegExp(`[^\\r\\n]{1,${RECORD_LENGTH}}`, 'g')) ?? [];
  const rows: MoneyRow[] = [];
  const closings: Closing[] = [];
  let header = '';
  let described: MoneyRow | undefined;
  let concepts: string[] = [];
  await eachPaced(records, job.pace, (record, at) => {
    const kind = record.slice(0, 2);
    const place = {
      account: field(header, 'account'),
      currency: CURRENCIES[field(header, 'currency')],
    };
    if (kind === '11') {
      header = record;
    } else if (kind === '22') {
      const [day, amount] = [dayIn(field(record, 'day')), amountIn(field(record, 'amount'))];
      const note = joinNote([field(record, 'references').replace(/^[0 ]+/, '')]);
      described =
        day && amount && amount !== '0' ? { line: at + 1, day, amount, note, ...place } : undefined;
      concepts = [];
      if (!described) {
        skip(job, at + 1, !day ? 'noDate' : amount ? 'zero' : 'badAmount', [record]);
      } else if (rows.push(described) > MAX_ROWS) {
        throw new Unreadable('tooManyRows');
      }
    } else if (kind === '23' && described) {
      concepts.push(field(record, 'concept'));
      described.note = joinNote(concepts) || described.note;
    } else if (kind === '33') {
      const [day, amount] = [
        dayIn(field(header, 'lastDay')),
        amountIn(field(record, 'finalBalance')),
      ];
      closings.push(...(day && amount ? [{ ...place, day, amount }] : []));
      header = '';
    }
  });
  if (header !== '') {
    throw new Unreadable('damaged');
  }
  return { area: 'money', format: 'bank', layout: 'norma43', rows, closings };
}
