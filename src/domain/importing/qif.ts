import { dayReader } from './dates';
import { chooseMark, negate, readWritten, sumOf, valueOf } from './numbers';
import { eachPaced } from './pace';
import { type Content, type Job, type MoneyRow, skip } from './reading';
import { joinSplit } from './splits';
import { MAX_ROWS, Unreadable } from './unreadable';
import { joinNote } from './words';

type Fields = Partial<Record<string, string>>;

interface QifRecord {
  line: number;
  section: string;
  account: string;
  fields: Fields;
  parts: Fields[];
}

const LISTS = /^!type:(cat|class|tag|memorized|security|prices|invitem|template)/;

async function readRecords(job: Job, text: string): Promise<QifRecord[]> {
  const records: QifRecord[] = [];
  let section = '';
  let account = '';
  let record: QifRecord | null = null;
  await eachPaced(text.split(/\r\n?|\n/), job.pace, (source, index) => {
    const content = source.trim();
    const [code, value] = [content.charAt(0).toUpperCase(), content.slice(1).trim()];
    if (code === '!' || code === '^') {
      section = /^!(type|account)/i.test(content)
        ? content.toLowerCase().replace(/ /g, '')
        : section;
      record = null;
    } else if (section === '!account') {
      account = code === 'N' ? value : account;
    } else if (code !== '' && !LISTS.test(section)) {
      // A second date starts another record, where the file left out the mark between them.
      if (!record || (code === 'D' && record.fields.D !== undefined)) {
        record = { line: index + 1, section, account, fields: {}, parts: [] };
        if (records.push(record) > MAX_ROWS) {
          throw new Unreadable('tooManyRows');
        }
      }
      const isPart = 'SE$'.includes(code);
      if (isPart && (code === 'S' || (record.parts.at(-1) ?? { [code]: '' })[code] !== undefined)) {
        record.parts.push({});
      }
      ((isPart && record.parts.at(-1)) || record.fields)[code] = value;
    }
  });
  return records;
}

/** `[Savings]` is a transfer, and `Home:Rent/Class` the category Rent. */
function filingOf(label = ''): Pick<MoneyRow, 'category' | 'transferWith'> {
  const transferWith = /^\[(.+)\]/.exec(label)?.[1];
  const category = label.split('/')[0]?.split(':').at(-1)?.trim();
  return transferWith ? { transferWith } : { category: category || undefined };
}

export async function readQif(job: Job, text: string): Promise<Content> {
  const records = await readRecords(job, text);
  const dayOf = dayReader(
    job,
    records.map(({ fields }) => fields.D ?? ''),
  );
  const amounts = records.map(({ fields }) => readWritten(fields.T ?? fields.U ?? ''));
  const mark = chooseMark(job, amounts);
  const rows: MoneyRow[] = [];
  await eachPaced(records, job.pace, ({ line, section, account, fields, parts }, at) => {
    const day = dayOf(fields.D ?? '');
    const written = amounts[at];
    const note = joinNote([fields.P ?? '', fields.M ?? '']);
    const quote = [fields.D ?? '', note, fields.T ?? ''];
    if (section.includes('invst')) {
      skip(job, line, 'investment', quote);
    } else if (!day || !written) {
      skip(job, line, day ? 'badAmount' : 'noDate', quote);
    } else {
      const amount = valueOf(written, mark);
      const shared = { line, day, note, account };
      const split = parts.flatMap((part): MoneyRow[] => {
        const share = readWritten(part.$ ?? '');
        return share ? [{ ...shared, ...filingOf(part.S), amount: valueOf(share, mark) }] : [];
      });
      // What the parts leave of the total keeps the record's own category.
      const rest =
        split.length > 0 ? sumOf([amount, ...split.map((part) => negate(part.amount))]) : amount;
      const isAdjustment = /^opening balance$/i.test(fields.P ?? '');
      const all = [...split, { ...shared, ...filingOf(fields.L), amount: rest, isAdjustment }];
      const moving = all.filter((part) => /[1-9]/.test(part.amount));
      joinSplit(moving).forEach((row) => rows.push(row));
      if (moving.length === 0) {
        skip(job, line, 'zero', quote);
      }
    }
  });
  return { area: 'money', format: 'qif', rows, isCard: records[0]?.section.includes('ccard') };
}
