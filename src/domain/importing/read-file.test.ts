import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { readSample } from './testing';
import { MAX_FILE_BYTES } from './unreadable';

const zipOf = (files: Record<string, string>) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([path, text]) => [path, strToU8(text)])));

function statedAsHuge() {
  const zip = Buffer.from(zipSync({ 'a.csv': new Uint8Array(10) }, { level: 0 }));
  zip.writeUInt32LE(2_000_000_000, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

test.each([
  ['tooLarge', new Uint8Array(MAX_FILE_BYTES + 1)],
  ['unpacksTooLarge', statedAsHuge()],
  ['empty', '\n,,\n'],
  ['damaged', zipOf({ 'a.csv': 'x' }).slice(0, 40)],
  ['damaged', '<OFX><STMTTRN><TRNAMT>-5'],
  ['openQuote', 'Date,Payee,Amount\n2026-03-14,"Shop,-1\n2026-03-15,Bar,-2\n2026-03-16,Bar,-2'],
  ['unknown', JSON.stringify(Array.from({ length: 30_000 }, (_, id) => ({ id, name: 'a' })))],
  ['damaged', '<Document><BkToCstmrStmt><Stmt><Ntry>'],
  ['unknown', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0)],
  ['pdf', '%PDF-1.7'],
  ['backup', zipOf({ 'manifest.json': '{}' })],
  ['noDates', 'Date,Amount\n14/03,-5'],
  ['noAmounts', 'Date,Payee\n2026-03-14,Shop'],
  ['unknown', 'Dear diary'],
])('refusal %# names its cause: %s', async (reason, content) => {
  await expect(readSample(content)).rejects.toMatchObject({ reason });
});

test('OFX keeps each statement’s account and currency, with tags open or closed', async () => {
  const { rows } =
    (await readSample(`OFXHEADER:100\n<OFX><STMTRS><CURDEF>EUR<BANKACCTFROM><ACCTID>11</BANKACCTFROM><BANKTRANLIST>
    <STMTTRN><DTPOSTED>20260314230000[-5:EST]<TRNAMT>-12,50<FITID>a<NAME>M&S &amp; Co<BANKACCTTO><ACCTID>99</BANKACCTTO></STMTTRN>
    </BANKTRANLIST></STMTRS><CCSTMTRS><CURDEF>USD</CURDEF><CCACCTFROM><ACCTID>22</ACCTID></CCACCTFROM><BANKTRANLIST>
    <STMTTRN><DTPOSTED>20260315</DTPOSTED><TRNAMT>+3.00</TRNAMT><MEMO>Back</MEMO><ORIGCURRENCY><CURSYM>JPY</CURSYM></ORIGCURRENCY></STMTTRN>
    </BANKTRANLIST></CCSTMTRS></OFX>`)) as { rows?: unknown };
  expect(rows).toMatchObject([
    {
      day: '2026-03-14',
      amount: '-12.5',
      note: 'M&S & Co',
      account: '11',
      currency: 'EUR',
      id: 'a',
    },
    { day: '2026-03-15', amount: '3', note: 'Back', account: '22', currency: 'USD' },
  ]);
});

test('QIF gives splits and transfers, and passes over its lists', async () => {
  const text =
    "!Type:Cat\nNFood\nDMeals\n^\n!Account\nNMain\nTBank\n^\n!Type:Bank\nD3/14' 6\nT-30.00\nPShop\nSHome:Food\n$-20.00\nSGifts\n$-10.00\n^\nD 3/15'26\nU-5\nL[Savings]\n^";
  expect(await readSample(text)).toMatchObject({
    questions: [],
    skipped: [],
    rows: [
      {
        day: '2006-03-14',
        amount: '-30',
        account: 'Main',
        parts: [
          { category: 'Food', amount: '-20' },
          { category: 'Gifts', amount: '-10' },
        ],
      },
      { day: '2026-03-15', amount: '-5', transferWith: 'Savings' },
    ],
  });
});

test('Strong’s rest timers are no sets, and its notes and units are kept', async () => {
  const row = (rest) => `1;2026-03-14 6:05:09\u202fpm;Push;3600;Bench Press (Barbell);${rest}`;
  const text = [
    'Workout #;Date;Workout Name;Duration (sec);Exercise Name;Set Order;Weight (lbs);Reps;Distance (meters);Seconds;Notes',
    row('Note;;;;;Slow'),
    row('W;45;10;;;'),
    row('Rest Timer;;;;90;'),
    row('1;135,5;5;;;'),
    row('2;135;many;;;'),
  ].join('\n');
  expect(await readSample(text)).toMatchObject({
    questions: [],
    skipped: [{ reason: 'notASet' }, { reason: 'badValue' }],
    workouts: [
      {
        day: '2026-03-14',
        secondOfDay: 65_109,
        durationMin: 60,
        exercises: [
          {
            note: 'Slow',
            sets: [
              { kind: 'warmup', weight: 45, weightUnit: 'lb' },
              { weight: 135.5, reps: 5 },
            ],
          },
        ],
      },
    ],
  });
});

test('Hevy’s Spanish months and a workout past midnight', async () => {
  const text =
    'title,start_time,end_time,exercise_title,set_type,weight_kg,reps,distance_km\nNoche,"30 sept 2026, 23:30","1 oct 2026, 00:20",Correr,dropset,,,5.2';
  expect(await readSample(text)).toMatchObject({
    workouts: [
      {
        day: '2026-09-30',
        durationMin: 50,
        exercises: [{ sets: [{ kind: 'drop', distance: 5.2, distanceUnit: 'km' }] }],
      },
    ],
  });
});

test('Loop counts only what was ticked by hand, in old and new files', async () => {
  const zip = zipOf({
    'Habits.csv':
      'Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?\n001,"Meditación, 5 min",YES_NO,,,3,7,#fff,,,,false\n002,Run,NUMERICAL,,,1,1,#fff,km,AT_LEAST,5.0,true\n003,Swim,YES_NO,,,2,3,#fff,,,,false',
    '001 Meditacin 5 min/Checkmarks.csv':
      'Date,Value,Notes\n2026-03-04,YES_MANUAL,\n2026-03-03,YES_AUTO,\n2026-03-02,SKIP,\n2026-03-01,NO,',
    '002 Run/Checkmarks.csv': '2026-03-04,7500\n2026-03-03,-1',
    '003 Swim/Checkmarks.csv': '2026-03-04,2\n2026-03-03,1',
  });
  expect(await readSample(zip)).toMatchObject({
    skipped: [],
    habits: [
      {
        name: 'Meditación, 5 min',
        frequency: 'weekly',
        target: 3,
        ticks: [{ day: '2026-03-04', quantity: 1 }],
        skips: ['2026-03-02'],
      },
      { unit: 'km', target: 5, archived: true, ticks: [{ quantity: 7.5 }] },
      { frequency: 'interval', everyDays: 3, target: 2, ticks: [{ day: '2026-03-04' }] },
    ],
  });
});

test('Todoist keeps priorities, subtasks, comments and dates in words', async () => {
  const text =
    'TYPE,CONTENT,PRIORITY,INDENT,DATE,DATE_LANG\nsection,Garden,,,,\ntask,Water,1,1,every! 3 days,en\nnote,Twice in July,,,,\ntask,Ferns,4,2,13 Jun,en\n,,,,,\ntask,Rent,2,1,cada lunes,es\ntask,Odd,4,1,every 3rd workday,en\ntask,Call,4,1,2027-02-01 09:30,en';
  expect(await readSample(text, { name: 'Home [123].csv' })).toMatchObject({
    skipped: [{ reason: 'dueInNote' }],
    tasks: [
      {
        title: 'Water',
        project: 'Home',
        priority: 1,
        section: 'Garden',
        note: 'Twice in July',
        repeat: { unit: 'day' },
        repeatFromCompletion: true,
        subtasks: [{ title: 'Ferns', dueDay: '2027-06-13' }],
      },
      { title: 'Rent', repeat: { unit: 'week' } },
      { title: 'Odd', dueDay: null, note: 'every 3rd workday' },
      { dueDay: '2027-02-01', dueTime: '09:30' },
    ],
  });
});

test('Todoist’s dates without a year are the nearest ones, overdue or not, with their times', async () => {
  const text =
    'TYPE,CONTENT,PRIORITY,INDENT,DATE,DATE_LANG\ntask,A,1,1,Dec 28,en\ntask,B,1,1,20 Jan 14:30,en\ntask,C,1,1,28 de dic,es';
  expect((await readSample(text)).tasks).toMatchObject([
    { dueDay: '2026-12-28' },
    { dueDay: '2027-01-20', dueTime: '14:30' },
    { dueDay: '2026-12-28' },
  ]);
});

test.each([
  ['every 1st', '2027-02-01', { monthDays: [1] }],
  ['every 14 march', '2027-03-14', { unit: 'year' }],
  ['every last day', '2027-01-31', { monthDays: [31] }],
  ['every quarter', '2027-01-06', { unit: 'month', interval: 3 }],
  ['every 2, 15', '2027-01-15', { monthDays: [2, 15] }],
  ['every monday starting 2199-12-31', null, null],
])('Todoist’s “%s” is due on %s', async (date, dueDay, repeat) => {
  const text = `TYPE,CONTENT,PRIORITY,INDENT,DATE,DATE_LANG\ntask,A,1,1,"${date}",en`;
  const skipped = dueDay ? [] : [{ reason: 'dueInNote' }];
  expect(await readSample(text)).toMatchObject({ tasks: [{ dueDay, repeat }], skipped });
});
