import { asSplitwise, readSplitwise } from './apps/splitwise';
import { readStatement } from './bank/statement';
import { readCamt } from './camt';
import { readDelimited, type Table, withHeadings } from './files/table';
import { decodeText } from './files/text';
import { unpack } from './files/zip';
import { readLoop } from './loop';
import { isNorma43, readNorma43 } from './norma43';
import { readOfx } from './ofx';
import { readQif } from './qif';
import {
  type Content,
  type Job,
  type Reading,
  type ReadOptions,
  type ReadTask,
  skip,
} from './reading';
import { readTodoist } from './todoist';
import { type Cause, MAX_FILE_ACCOUNTS, MAX_FILE_BYTES, Unreadable } from './unreadable';
import { readWorkouts } from './workouts';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

const TODOIST_HEADINGS = ['type', 'content', 'priority'];
const LOOP_HEADINGS = ['position', 'name', 'question'];
const HEAD_CHARACTERS = 4000;
const ZIP_START = 'PK\x03\x04';
const EXCEL_97_START = '\xd0\xcf\x11\xe0';
const REFUSED_STARTS: [string, Cause][] = [
  ['%PDF', 'pdf'],
  ['SQLi', 'loopNeedsZip'],
];

async function readTable(job: Job, table: Table, name: string): Promise<Content> {
  if (table.length === 0) {
    throw new Unreadable('empty');
  }
  const hevy = withHeadings(table, ['start time', 'exercise title']);
  const sets = hevy ?? withHeadings(table, ['date', 'exercise name']);
  if (sets) {
    return readWorkouts(job, sets, hevy ? 'hevy' : 'strong');
  }
  const project = withHeadings(table, TODOIST_HEADINGS);
  if (project) {
    return { area: 'tasks', format: 'todoist', tasks: await readTodoist(job, project, name) };
  }
  if (withHeadings(table, LOOP_HEADINGS) || /^(Checkmarks|Scores)\b/.test(name)) {
    throw new Unreadable('loopNeedsZip');
  }
  const group = asSplitwise(table);
  return group ? readSplitwise(job, group) : readStatement(job, table);
}

async function readText(job: Job, { name, bytes }: NamedFile): Promise<Content> {
  const text = await decodeText(bytes);
  const head = text.trimStart().slice(0, HEAD_CHARACTERS);
  if (/^[{[]\s*[{["]/.test(head)) {
    // JSON, whose quotes would take the CSV reader minutes to give up on.
    throw new Unreadable('unknown');
  }
  if (/<(\w+:)?BkToCstmr(Stmt|AcctRpt|DbtCdtNtfctn)\b/.test(head)) {
    return readCamt(job, text);
  }
  if (isNorma43(head)) {
    return readNorma43(job, text);
  }
  if (/<(ofx|stmttrn)[\s>]/i.test(head)) {
    return readOfx(job, text);
  }
  if (/^\s*!(type|account|option)/im.test(head) || (/^D\d/m.test(head) && /^\^\s*$/m.test(head))) {
    return readQif(job, text);
  }
  if (/<(html|table|workbook)\b/i.test(head)) {
    return readSheets(job, text, name);
  }
  return readTable(job, await readDelimited(text, job.pace), name);
}

/** Sheets with the same headings, such as one per month, are read as one. */
async function readSheets(job: Job, source: Uint8Array | string, name: string): Promise<Content> {
  const { readWorkbook } = await import('./files/workbook');
  const sheets = await readWorkbook(source, job.pace);
  const [longest = [], ...others] = sheets.sort((first, second) => second.length - first.length);
  const headings = new Set(
    longest
      .map(({ cells }) => cells.join())
      .filter((row) => !/\d\d/.test(row) && /\w,+\w/.test(row)),
  );
  let table = longest;
  for (const sheet of others) {
    const at = sheet.findIndex(({ cells }) => headings.has(cells.join()));
    if (at >= 0) {
      table = table.concat(sheet.slice(at));
    } else {
      sheet.forEach(({ line, cells }) => skip(job, line, 'otherColumns', cells));
    }
  }
  return readTable(job, table, name);
}

async function readArchive(job: Job, { name, bytes }: NamedFile): Promise<Content> {
  const files = unpack(
    bytes,
    /^xl\/workbook\.xml$|manifest\.json$|^(?!.*Scores).*\.(csv|tsv|ofx|qfx|qif|n43)$/i,
  );
  if (files.has('xl/workbook.xml')) {
    return readSheets(job, bytes, name);
  }
  const paths = [...files.keys()];
  if (paths.some((path) => path.endsWith('manifest.json'))) {
    throw new Unreadable('backup');
  }
  const fileAt = (path: string): NamedFile => ({ name: path, bytes: files.get(path) ?? bytes });
  const tableAt = async (path: string): Promise<Table> =>
    readDelimited(await decodeText(fileAt(path).bytes), job.pace);
  const list = paths.find((path) => /(^|\/)Habits\.csv$/.test(path));
  const habits = list && withHeadings(await tableAt(list), LOOP_HEADINGS);
  if (habits) {
    const marks = new Map<number, Table>();
    for (const path of paths) {
      // Folder names lose their accents, so only their numbers tell the habit.
      const position = /(?:^|\/)(\d{3})[^/]*\/Checkmarks\.csv$/.exec(path)?.[1];
      if (position) {
        marks.set(Number(position), await tableAt(path));
      }
    }
    return readLoop(job, habits, marks);
  }
  const [only, second] = paths;
  if (only && !second) {
    return readText(job, fileAt(only));
  }
  const register = paths.find((path) => /Register\.[ct]sv$/i.test(path));
  if (register) {
    const plan = paths.find((path) => /(Plan|Budget)\.[ct]sv$/i.test(path));
    const months = plan ? withHeadings(await tableAt(plan), ['month']) : null;
    return readStatement(job, await tableAt(register), months);
  }
  let tasks: ReadTask[] = [];
  for (const path of paths) {
    const project = withHeadings(await tableAt(path), TODOIST_HEADINGS);
    tasks = tasks.concat(project ? await readTodoist(job, project, path) : []);
  }
  if (tasks.length === 0) {
    throw new Unreadable('unknown');
  }
  return { area: 'tasks', format: 'todoist', tasks };
}

function readContent(job: Job, file: NamedFile, start: string): Promise<Content> {
  if (start === EXCEL_97_START) {
    return readSheets(job, file.bytes, file.name);
  }
  return start === ZIP_START ? readArchive(job, file) : readText(job, file);
}

/** Reads any file that can be imported, known by its content. Throws `Unreadable` for the rest. */
export async function readFile(file: NamedFile, options: ReadOptions): Promise<Reading> {
  if (file.bytes.length > MAX_FILE_BYTES) {
    throw new Unreadable('tooLarge');
  }
  const start = String.fromCharCode(...file.bytes.subarray(0, 4));
  const refused = REFUSED_STARTS.find(([signature]) => signature === start);
  if (refused) {
    throw new Unreadable(refused[1]);
  }
  const job: Job = { ...options, questions: [], used: {}, skipped: [] };
  const content = await readContent(job, file, start);
  if (
    content.area === 'money' &&
    new Set(content.rows.map((row) => row.account)).size > MAX_FILE_ACCOUNTS
  ) {
    throw new Unreadable('tooManyAccounts');
  }
  return { ...content, questions: job.questions, used: job.used, skipped: job.skipped };
}
