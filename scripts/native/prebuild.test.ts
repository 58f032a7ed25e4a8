import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { WIDGET_NAME } from '../../src/platform/widgets/widget-type';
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

test('iOS builds the widget and the share extension into the app, and all three share one group', () => {
  const xcode = generated('ios/MoneyHabits.xcodeproj/project.pbxproj');
  const targets = /Begin PBXNativeTarget section[^]*End PBXNativeTarget/.exec(xcode)[0];
  const names = [...targets.matchAll(/\bname = "?([\w-]+)/g)].map(([, name]) => name);
  expect(names.sort()).toEqual(['ExpoWidgetsTarget', 'MoneyHabits', 'expo-sharing-extension']);
  for (const name of names) {
    const entitlements = generated(`ios/${name}/${name}.entitlements`);
    expect(entitlements.match(/<key>.*|<string>.*/g)).toEqual([
      '<key>com.apple.security.application-groups</key>',
      '<string>group.app.moneyhabits</string>',
    ]);
  }
  expect(xcode).toMatch(/ExpoWidgetsTarget\.appex in /);
  expect(xcode).toMatch(/expo-sharing-extension\.appex in /);
  expect(generated(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`)).toContain('.systemLarge');
  expect(generated('ios/expo-sharing-extension/Info.plist')).toMatch(
    /SupportsFileWithMaxCount[^]*SupportsText|SupportsText[^]*SupportsFileWithMaxCount/,
  );
});

test('Android offers the app for shared text, statements and exports, and for no picture', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  const [filter] = /android\.intent\.action\.SEND"[^]*?<\/intent-filter>/.exec(manifest);
  expect(filter).toMatch(/"text\/\*"[^]*"application\/zip"/);
  expect(manifest).not.toMatch(/mimeType="(\*|image)/);
});

test('Android’s widget is redrawn every half hour, and no other app can read its picture', () => {
  const main = 'android/app/src/main';
  const manifest = generated(`${main}/AndroidManifest.xml`);
  expect(manifest).toMatch(new RegExp(`widget\\.${WIDGET_NAME}" android:exported="false"`));
  expect(manifest).toMatch(/RNWidgetImageProvider[^>]*readPermission="[\w.]*BIND_APPWIDGET"/);
  expect(generated(`${main}/res/xml/widgetprovider_today.xml`)).toContain('Millis="1800000"');
});

test('both galleries describe the widget in Spanish too', () => {
  const res = 'android/app/src/main/res';
  expect(generated(`${res}/values/strings.xml`)).toMatch(/"widget_today_description">Today/);
  expect(generated(`${res}/values-b+es/strings.xml`)).toMatch(
    /"widget_today_description">"?Hábitos/,
  );

  const swift = generated(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`);
  const [, key] = /\.description\("(.*)"\)/.exec(swift);
  const { strings } = JSON.parse(generated('ios/ExpoWidgetsTarget/Localizable.xcstrings'));
  expect(strings[key].localizations.es.stringUnit.value).toMatch(/^Hábitos/);
  const xcode = generated('ios/MoneyHabits.xcodeproj/project.pbxproj');
  expect(xcode).toMatch(/Localizable\.xcstrings[^}]*lastKnownFileType = text\.json\.xcstrings/);
  const [, phase] = /(\w+) \/\* Resources \*\/ = \{[^}]*Localizable\.xcstrings in/.exec(xcode);
  expect(xcode).toMatch(
    new RegExp(`isa = PBXNativeTarget;[^}]*name = "?ExpoWidgetsTarget[^}]*${phase}`),
  );
});
