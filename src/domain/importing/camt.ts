import { readDay } from './dates';
import { walkMarkup } from './files/markup';
import { currencyIn, negate, readWritten, sizeOf, sumOf } from './numbers';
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

interface Element {
  tag: string;
  text: string;
  currency?: string;
  children: Element[];
}

const MAX_DEPTH = 40;
const STATEMENT = /^(stmt|rpt|ntfctn)$/;

/** The elements at a path such as `rmtinf/ustrd`. */
function all(from: Element | undefined, path: string): Element[] {
  return path
    .split('/')
    .reduce(
      (found, step) => found.flatMap(({ children }) => children.filter(({ tag }) => tag === step)),
      from ? [from] : [],
    );
}

/** The first of these paths that has anything. */
function first(from: Element | undefined, ...paths: string[]): Element | undefined {
  return paths.flatMap((path) => all(from, path)).find(({ text }) => text.trim() !== '');
}

const textAt = (from: Element | undefined, ...paths: string[]): string =>
  first(from, ...paths)?.text.trim() ?? '';

/** A reversal's indicator already says which way the money went. */
function signed(amount: Element | undefined, direction: string): DecimalText | null {
  const written = readWritten(amount?.text.trim() ?? '');
  const size = written && sizeOf(written, '.');
  return size && size !== '0' && direction === 'DBIT' ? negate(size) : size;
}

function noteOf(entry: Element, detail: Element | undefined, amount: DecimalText): string {
  const party = amount.startsWith('-') ? 'cdtr' : 'dbtr';
  const own = joinNote([
    textAt(detail, `rltdpties/${party}/nm`, `rltdpties/${party}/pty/nm`),
    all(detail, 'rmtinf/ustrd')
      .map(({ text }) => text)
      .join(' ') || textAt(detail, 'addtltxinf'),
  ]);
  return own || joinNote([textAt(entry, 'addtlntryinf')]);
}

/** A batch becomes its payments, if they add up to it. */
function paymentsOf(entry: Element, whole: DecimalText): Pick<MoneyRow, 'amount' | 'note'>[] {
  const details = all(entry, 'ntrydtls/txdtls');
  const parts = details.flatMap((detail) => {
    const direction = textAt(detail, 'cdtdbtind') || textAt(entry, 'cdtdbtind');
    const amount = signed(
      first(detail, 'amt', 'amtdtls/txamt/amt', 'amtdtls/instdamt/amt'),
      direction,
    );
    return amount && amount !== '0' ? { amount, note: noteOf(entry, detail, amount) } : [];
  });
  const isBatch = parts.length > 1 && sumOf(parts.map(({ amount }) => amount)) === whole;
  return isBatch ? parts : [{ amount: whole, note: noteOf(entry, details[0], whole) }];
}

function closingOf(statement: Element, account: string): Closing[] {
  return all(statement, 'bal').flatMap((balance) => {
    const day = readDay(textAt(balance, 'dt/dt', 'dt/dttm'), 'ymd');
    const amount = signed(first(balance, 'amt'), textAt(balance, 'cdtdbtind'));
    const currency = currencyIn(first(balance, 'amt')?.currency ?? '');
    const isClosing = textAt(balance, 'tp/cdorprtry/cd') === 'CLBD';
    return isClosing && day && amount ? { account, day, amount, currency } : [];
  });
}

/** Reads ISO 20022's CAMT.053, and its kin 052 and 054. A row's line is its entry's place. */
export async function readCamt(job: Job, text: string): Promise<Content> {
  if (!/<\/(\w+:)?BkToCstmr/.test(text)) {
    throw new Unreadable('damaged');
  }
  const rows: MoneyRow[] = [];
  const closings = new Map<string, Closing>();
  const open: Element[] = [];
  let line = 0;
  const accountOf = (statement?: Element): string =>
    textAt(statement, 'acct/id/iban', 'acct/id/othr/id');

  function takeEntry(entry: Element): void {
    line += 1;
    const date = textAt(entry, 'bookgdt/dt', 'bookgdt/dttm', 'valdt/dt', 'valdt/dttm');
    const day = readDay(date, 'ymd');
    const whole = signed(first(entry, 'amt'), textAt(entry, 'cdtdbtind'));
    const quote = [date, textAt(entry, 'amt'), textAt(entry, 'addtlntryinf')];
    if ((textAt(entry, 'sts/cd', 'sts') || 'BOOK') !== 'BOOK') {
      skip(job, line, 'pending', quote);
    } else if (!day || !whole || whole === '0') {
      skip(job, line, !day ? 'noDate' : whole ? 'zero' : 'badAmount', quote);
    } else {
      const account = accountOf(open.at(-1));
      const currency = currencyIn(first(entry, 'amt')?.currency ?? '');
      for (const payment of paymentsOf(entry, whole)) {
        rows.push({ line, day, account, currency, ...payment });
      }
    }
    if (rows.length > MAX_ROWS) {
      throw new Unreadable('tooManyRows');
    }
  }

  await walkMarkup(text, job.pace, {
    open(tag, { Ccy: currency }) {
      if (open.push({ tag, text: '', currency, children: [] }) > MAX_DEPTH) {
        throw new Unreadable('damaged');
      }
    },
    text(piece) {
      const element = open.at(-1);
      if (element) {
        element.text += piece;
      }
    },
    close() {
      const element = open.pop() as Element;
      // An entry is let go once it is read, so that memory does not grow with the file's tree.
      if (element.tag === 'ntry') {
        takeEntry(element);
      } else if (STATEMENT.test(element.tag)) {
        for (const closing of closingOf(element, accountOf(element))) {
          if (closing.day >= (closings.get(closing.account)?.day ?? '')) {
            closings.set(closing.account, closing);
          }
        }
      } else {
        open.at(-1)?.children.push(element);
      }
    },
  });
  return { area: 'money', format: 'bank', layout: 'camt', rows, closings: [...closings.values()] };
}
