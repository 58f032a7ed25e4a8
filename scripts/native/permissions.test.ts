import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { beforeAll, expect, test } from 'vitest';

import { toolEnvironment } from '../lib/run.mjs';

let ios;
let manifest;

beforeAll(() => {
  const output = execFileSync('expo', ['config', '--type', 'introspect', '--json'], {
    env: toolEnvironment(),
    encoding: 'utf8',
  });
  const { modResults } = JSON.parse(output)._internal;
  ios = modResults.ios;
  manifest = modResults.android.manifest.manifest;
}, 120_000);

/** Gradle merges these into the app's manifest. */
function libraryPermissions() {
  return readdirSync('node_modules')
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="(.+?)"/g),
    ])
    .map((match) => match[1]);
}

test('Android is asked only for what the app uses', () => {
  const declared = manifest['uses-permission'].map(({ $ }) => $);
  const granted = new Set([
    ...declared.map((entry) => entry['android:name']),
    ...libraryPermissions(),
  ]);
  for (const entry of declared.filter((entry) => entry['tools:node'] === 'remove')) {
    granted.delete(entry['android:name']);
  }
  expect([...granted].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    // The module that hides a locked app's preview fails to start without it.
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('Android keeps the database out of cloud backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS is asked only for what the app uses, in both languages', () => {
  const asked = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
  expect(asked).toEqual([
    'NSFaceIDUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ]);
  const textsIn = (language) =>
    JSON.parse(readFileSync(`assets/locales/${language}.json`, 'utf8')).ios;
  expect(Object.keys(textsIn('en')).sort()).toEqual(asked);
  expect(Object.keys(textsIn('es')).sort()).toEqual(asked);
  expect(ios.infoPlist).toMatchObject(textsIn('en'));
});

test('iOS has no push entitlement, and runs in the background only for the task', () => {
  expect(ios.entitlements).toEqual({
    'com.apple.security.application-groups': ['group.app.moneyhabits'],
  });
  // expo-task-manager adds the first by itself.
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
  expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.expo.modules.backgroundtask.processing',
  ]);
});
