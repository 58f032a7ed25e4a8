import type { Day } from '../calendar/days';
import { readDay } from './dates';
import { walkMarkup } from './files/markup';
import { chooseMark, currencyIn, readWritten, valueOf } from './numbers';
import { type Closing, type Content, type Job, type MoneyRow, skip } from './reading';
import { MAX_ROWS, Unreadable } from './unreadable';
import { joinNote } from './words';

type Fields = Partial<Record<string, string>>;

const RECORD = /^(stmttrn|stmttrnp|invtran)$/;
const STATEMENT = /^(cc|inv)?stmtrs$/;

function dayIn(stamp: string): Day | null {
  return readDay(stamp.replace(/[-/]/g, '').slice(0, 8), 'ymd');
}

/** Reads OFX and QFX, in their SGML and XML forms. A row's line is its place among the records. */
export async function readOfx(job: Job, text: string): Promise<Content> {
  if (!/<\/(ofx|banktranlist|invtranlist)>/i.test(text)) {
    throw new Unreadable('damaged');
  }
  const records: { kind: string; fields: Fields; statement: Fields }[] = [];
  let statement: Fields = {};
  let fields = statement;
  let field = '';
  await walkMarkup(text, job.pace, {
    open(tag) {
      if (STATEMENT.test(tag)) {
        statement = {};
        fields = statement;
      } else if (RECORD.test(tag)) {
        fields = {};
        if (records.push({ kind: tag, fields, statement }) > MAX_ROWS) {
          throw new Unreadable('tooManyRows');
        }
      }
      field = fields[tag] === undefined ? tag : '';
      fields[field] = '';
    },
    text: (piece) => (fields[field] = (fields[field] ?? '') + piece),
    close(tag) {
      field = '';
      fields = RECORD.test(tag) ? statement : fields;
    },
  });
  const valueIn = (from: Fields, name: string): string => from[name]?.trim() ?? '';
  const amounts = records.map((record) => readWritten(valueIn(record.fields, 'trnamt')));
  // The format has no thousands marks, so 1.234 is a decimal unless other amounts show otherwise.
  const hasComma = amounts.some((written) => written?.digits.includes(','));
  const mark = hasComma ? chooseMark(job, amounts) : '.';
  const isUnsigned = amounts.every((written) => (written?.sign ?? 0) >= 0);
  const rows: MoneyRow[] = [];
  records.forEach((record, at) => {
    const value = (name: string): string => valueIn(record.fields, name);
    const line = at + 1;
    const written = amounts[at];
    const day = dayIn(value('dtposted'));
    const note = joinNote([value('name'), value('memo')]);
    const quote = [value('dtposted'), note, value('trnamt')];
    if (record.kind !== 'stmttrn') {
      skip(job, line, record.kind === 'invtran' ? 'investment' : 'pending', quote);
    } else if (!day || !written) {
      skip(job, line, day ? 'badAmount' : 'noDate', quote);
    } else if (!/[1-9]/.test(written.digits)) {
      skip(job, line, 'zero', quote);
    } else {
      const isDebit = isUnsigned && value('trntype').toUpperCase() === 'DEBIT';
      const number = valueIn(record.statement, 'acctid');
      // Under ORIGCURRENCY the amount has been converted already; under CURRENCY it has not.
      const own = 'currency' in record.fields ? value('cursym') : '';
      rows.push({
        line,
        day,
        amount: valueOf(isDebit ? { ...written, sign: -1 } : written, mark),
        note,
        account: number,
        currency: currencyIn((own || valueIn(record.statement, 'curdef')).toUpperCase()),
        id: value('fitid') || undefined,
      });
    }
  });
  // A statement's first balance is its ledger balance, which the format requires.
  const statements = new Set(records.map((record) => record.statement));
  const closings = [...statements].flatMap((held): Closing[] => {
    const written = 'ledgerbal' in held ? readWritten(valueIn(held, 'balamt')) : null;
    const day = dayIn(valueIn(held, 'dtasof'));
    const account = valueIn(held, 'acctid');
    const currency = currencyIn(valueIn(held, 'curdef').toUpperCase());
    return written && day ? [{ account, day, amount: valueOf(written, mark), currency }] : [];
  });
  return { area: 'money', format: 'ofx', rows, isCard: /<ccstmtrs>/i.test(text), closings };
}
