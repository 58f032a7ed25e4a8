const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withStringsXml,
  XML,
} = require('expo/config-plugins');

const LABELS = require('../../assets/locales/en.json').android;

const LINKS = { shortcut_speak: 'capture?listen=1', shortcut_type: 'capture' };

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withShortcutList = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const app = mod.android?.package;
      const shortcut = Object.entries(LINKS).map(([name, link]) => ({
        $: {
          'android:shortcutId': name,
          'android:shortcutShortLabel': `@string/${name}`,
          'android:icon': '@mipmap/ic_launcher',
        },
        intent: {
          $: {
            'android:action': 'android.intent.action.VIEW',
            'android:data': `${mod.scheme}://${link}`,
            'android:targetPackage': app,
            'android:targetClass': `${app}.MainActivity`,
          },
        },
      }));
      const $ = { 'xmlns:android': 'http://schemas.android.com/apk/res/android' };
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, 'shortcuts.xml'), XML.format({ shortcuts: { $, shortcut } }));
      return mod;
    },
  ]);

/**
 * Expo adds the translations, and leaves out the default strings that Android needs beside them.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withLabels = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(LABELS).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

/**
 * Android's long-press shortcuts are links, which reach the app however its activity was started.
 * expo-quick-actions reads its own only once a process, and so loses one to a recreated activity.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(withLabels(withShortcutList(config)), (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const $ = { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' };
    Object.assign(activity, { 'meta-data': [{ $ }] });
    return mod;
  });
