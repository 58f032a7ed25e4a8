import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const files = ['src', 'scripts', 'bench']
  .flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((file) => `${folder}/${file}`),
  )
  .filter((file) => /(?<!\.native)\.test\.ts$/.test(file));
const changesGlobals = (file: string): boolean =>
  /\bvi\.|process\.env/.test(readFileSync(file, 'utf8'));

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    // Only to end a test that hangs. The longest model test takes a tenth of it on an idle machine.
    testTimeout: 300_000,
    // Loading the app's modules takes longer than most files' tests, so files share them if they can.
    projects: [true, false].map((isolate) => ({
      extends: true,
      test: {
        name: isolate ? 'apart' : 'shared',
        isolate,
        include: files.filter((file) => changesGlobals(file) === isolate),
      },
    })),
  },
});
