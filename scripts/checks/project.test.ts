import { readFileSync } from 'node:fs';

import ts from 'typescript';
import { expect, test } from 'vitest';

import { filesUnder } from '../lib/project.mjs';

function exportedValues(file) {
  const compilerOptions = { module: ts.ModuleKind.CommonJS };
  const { outputText } = ts.transpileModule(readFileSync(file, 'utf8'), {
    fileName: file,
    compilerOptions,
  });
  const names = outputText.matchAll(/\bexports(?:\.(\w+) =|, "(?!__)(\w+)")/g);
  return [...names].map((match) => match[1] ?? match[2]);
}

// Callers are type-checked against the phone's file, so nothing else would notice a gap.
test('each .web file exports what its phone sibling does', () => {
  const sources = filesUnder(['src']);
  const pairs = sources
    .filter((file) => /\.web\.tsx?$/.test(file))
    .flatMap((web) => ['.ts', '.tsx'].map((ending) => [web, web.replace(/\.web\.tsx?$/, ending)]))
    .filter(([, phone]) => sources.includes(phone));
  expect(pairs.length).toBeGreaterThan(0);
  for (const [web, phone] of pairs) {
    expect(exportedValues(web), web).toEqual(expect.arrayContaining(exportedValues(phone)));
  }
});

test('the lock file names no registry', () => {
  expect(readFileSync('package-lock.json', 'utf8')).not.toContain('"resolved":');
});

test('each patched package is pinned to the version that its patch was made for', () => {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  for (const patch of filesUnder(['patches'])) {
    const [, name, version] = /^patches\/(.+?)\+(\d+\.\d+\.\d+)/.exec(patch);
    expect(dependencies[name.replace('+', '/')], patch).toBe(version);
  }
});
