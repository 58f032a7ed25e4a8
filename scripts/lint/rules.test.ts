import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';

import { beforeAll, expect, test } from 'vitest';

const LAYERS = 'project(layers)';
const TEXT = 'project(bare-text)';
const PROPERTY = 'eslint(no-restricted-properties)';

const CASES: [file: string, code: string, rule: string | null][] = [
  ['domain/a.ts', "import '@/data/x';", LAYERS],
  ['domain/b.ts', "import 'react';", LAYERS],
  ['domain/c.ts', 'void new Date();', 'project(no-clock)'],
  ['domain/d.ts', 'void Date.now();', PROPERTY],
  ['domain/e.ts', 'void Math.random();', PROPERTY],
  ['domain/f.ts', 'void new Date(0);', null],
  ['platform/a.ts', "import '../ui/x';", LAYERS],
  ['i18n/a.ts', "export * from '@/platform/x';", LAYERS],
  ['ui/a.ts', "void import('@/data/x');", LAYERS],
  ['ui/b.ts', "import '@nozbe/watermelondb';", LAYERS],
  ['ui/c.ts', "import 'lucide-react-native';", LAYERS],
  ['ui/d.ts', "import 'lucide-react-native/icons/mic';", null],
  ['data/a.ts', "import '@/i18n';", LAYERS],
  ['data/b.ts', "import './testing/test-app';", LAYERS],
  ['data/c.ts', "import { d } from './d';\nexport const c = [d];", 'import(no-cycle)'],
  ['data/d.ts', "import { c } from '@/data/c';\nexport const d = [c];", 'import(no-cycle)'],
  ['data/e.ts', 'export const e: any = 1;', 'typescript(no-explicit-any)'],
  ['data/f.ts', 'void [1].toSorted();', PROPERTY],
  ['data/g.ts', 'void new Intl.PluralRules();', PROPERTY],
  ['data/h.ts', 'void crypto.randomUUID();', 'eslint(no-restricted-globals)'],
  ['data/i.ts', "void { signDisplay: 'always' };", 'project(hermes-number-format)'],
  ['data/engine/a.ts', "import '@/data/areas/x/y';", LAYERS],
  ['data/engine/b.ts', "import '@/data/area-list';", LAYERS],
  ['data/engine/c.ts', "import '@nozbe/watermelondb';", LAYERS],
  ['data/transfer/sync/a.ts', "import '@/data/areas/x/y';", LAYERS],
  ['platform/one/a.ts', "import '../two/x';", LAYERS],
  ['platform/two/a.ts', "import '../one/x';", LAYERS],
  ['app/a.ts', "import '@/data/x';", LAYERS],
  ['features/tasks/a.ts', "import '../habits';", LAYERS],
  ['features/tasks/b.ts', "import '../shared/x';", null],
  ['features/shared/a.ts', "import '@/features/tasks';", LAYERS],
  ['features/home/a.ts', "import '@/features/tasks/row';", LAYERS],
  ['features/home/b.ts', "import '@/features/tasks';", null],
  ['ui/e.tsx', 'void (<Text>Save</Text>);', TEXT],
  ['ui/f.tsx', "void (<Text>{done ? t('done') : 'Open'}</Text>);", TEXT],
  ['ui/g.tsx', 'void (<Row accessibilityLabel={`Delete ${name}`} />);', TEXT],
  ['ui/h.tsx', "toast({ title: 'Saved' });", TEXT],
  ['ui/i.tsx', 'void (<Row role="button" label={t(\'save\')}>{count} · 5%</Row>);', null],
  [
    'ui/j.tsx',
    'export function Row(): void { if (open) { useState(); } }',
    'react-hooks(rules-of-hooks)',
  ],
  [
    'ui/k.tsx',
    'export function Row({ id }: Props): void { useEffect(() => show(id), []); }',
    'react-hooks(exhaustive-deps)',
  ],
];

let found: { filename: string; code: string }[];

beforeAll(() => {
  const project = realpathSync(mkdtempSync(join(tmpdir(), 'lint-')));
  for (const path of ['.oxlintrc.json', 'scripts/lint', 'scripts/lib']) {
    cpSync(path, join(project, path), { recursive: true });
  }
  writeFileSync(
    join(project, 'tsconfig.json'),
    '{"compilerOptions":{"paths":{"@/*":["./src/*"]}}}',
  );
  for (const [file, code] of CASES) {
    mkdirSync(dirname(join(project, 'src', file)), { recursive: true });
    writeFileSync(join(project, 'src', file), code);
  }
  const { stdout } = spawnSync(resolve('node_modules/.bin/oxlint'), ['--format=json', 'src'], {
    cwd: project,
    encoding: 'utf8',
  });
  rmSync(project, { recursive: true });
  found = JSON.parse(stdout).diagnostics;
}, 60_000);

test.each(CASES)('%s: %s', (file, _code, rule) => {
  const rules = found.filter(({ filename }) => filename === `src/${file}`).map(({ code }) => code);
  expect(rules).toEqual(rule ? [rule] : []);
});
