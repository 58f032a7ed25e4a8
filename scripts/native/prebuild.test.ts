import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { toolEnvironment } from '../lib/run.mjs';

const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
const generated = (path) => readFileSync(join(project, path), 'utf8');

beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'assets', 'scripts/native']) {
    cpSync(path, join(project, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  const template = resolve('node_modules/expo/template.tgz');
  execFileSync('expo', ['prebuild', '--no-install', '--template', template], {
    cwd: project,
    env: toolEnvironment(),
  });
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

test('the iOS app starts in a scene, without which iOS 27 ends it at launch', () => {
  expect(generated('ios/MoneyHabits/Info.plist')).toMatch(
    /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/,
  );
  const delegate = generated('ios/MoneyHabits/AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('startReactNative');
});

test("Android's shortcuts are links that its activity takes, named in both languages", () => {
  const main = 'android/app/src/main';
  expect(generated(`${main}/AndroidManifest.xml`)).toMatch(
    /<activity [^]*android:scheme="moneyhabits"[^]*@xml\/shortcuts[^]*<\/activity>/,
  );
  expect(generated(`${main}/res/xml/shortcuts.xml`)).toContain('"moneyhabits://capture?listen=1"');
  expect(generated(`${main}/res/values/strings.xml`)).toContain('Quick add');
  expect(generated(`${main}/res/values-b+es/strings.xml`)).toContain('Registro rápido');
});
