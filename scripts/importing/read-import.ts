import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

// Prints how the import preview reads a file. See docs/guide/importing.md.
import { asDay } from '@/domain/calendar/days';
import { UNPACED } from '@/domain/importing/pace';
import { readFile } from '@/domain/importing/read-file';
import type { Reading } from '@/domain/importing/reading';
import { MAX_FILE_BYTES, Unreadable } from '@/domain/importing/unreadable';
import { regionDefaults } from '@/domain/region';
import { describeUnreadable } from '@/features/importing/causes';
import { wordingFor } from '@/i18n/wording';

function recordsOf(reading: Reading): object {
  switch (reading.area) {
    case 'money':
      return {
        rows: reading.rows
          .filter(({ isImplied }) => !isImplied)
          .map(({ line: _line, day, amount, account, ...details }) => {
            const [whole, decimals = ''] = amount.split('.');
            const padded = `${whole}.${decimals.padEnd(2, '0')}`;
            return { date: day, amount: padded, ...details, account: account || undefined };
          }),
      };
    case 'workouts':
      return {
        workouts: reading.workouts.map(({ day, name, durationMin, exercises }) => ({
          date: day,
          name,
          durationMin,
          sets: exercises.flatMap(({ name: exercise, sets }) =>
            sets.map((set) => ({ exercise, ...set, weight: set.weight?.toString() ?? null })),
          ),
        })),
      };
    case 'habits':
      return { habits: reading.habits };
    case 'tasks':
      return { tasks: reading.tasks };
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { locale: { type: 'string', default: 'en-US' } },
  });
  const [path] = positionals;
  if (!path) {
    throw new Error('Usage: npm run -s read-import -- FILE [--locale en-GB]');
  }
  if (statSync(path).size > MAX_FILE_BYTES) {
    throw new Unreadable('tooLarge');
  }
  const { language: spoken, region = null } = new Intl.Locale(values.locale);
  const language = spoken === 'es' ? 'es' : 'en';
  const reading = await readFile(
    { name: basename(path), bytes: readFileSync(path) },
    {
      today: asDay(new Date().toISOString().slice(0, 10)),
      language,
      region,
      marks: wordingFor(language, region).format.marks,
      weightUnit: regionDefaults(region).weightUnit,
      answers: {},
      pace: UNPACED,
    },
  );
  const questions = reading.questions.map(({ topic }) => topic);
  const skipped = reading.skipped.map(({ line, reason }) => ({ line, reason }));
  console.log(JSON.stringify({ ...recordsOf(reading), questions, skipped }));
}

main().catch((error: Error) => {
  const wording = wordingFor('en', null);
  console.error(error instanceof Unreadable ? describeUnreadable(wording, error) : error.message);
  process.exitCode = 1;
});
