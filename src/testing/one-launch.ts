// Runs every native test file on one load of React Native and the app, which Jest would repeat for each.
import './render-app';
import { readdirSync } from 'node:fs';

import { Platform } from 'react-native';

import { resetPhone } from './reset-phone';

/** It begins with an app that no screen has started. */
const FIRST = 'features/shell/outside.native.test.ts';

const projects: { displayName: string; testPathIgnorePatterns: string[] }[] =
  require('../../jest.config.js').projects;
const ignored = projects
  .filter(({ displayName }) => displayName === Platform.OS)
  .flatMap(({ testPathIgnorePatterns }) => testPathIgnorePatterns);

const files = readdirSync('src', { recursive: true, encoding: 'utf8' })
  .filter((file) => /\.native\.test\.tsx?$/.test(file))
  .filter((file) => !ignored.some((pattern) => new RegExp(pattern).test(`/src/${file}`)))
  .sort();

// The next test's clock would drop the timers that closed screens still wait for.
afterEach(() => jest.advanceTimersByTimeAsync(2000));

describe.each([...new Set([FIRST, ...files])])('%s', (file) => {
  afterAll(resetPhone);
  require(`../${file}`);
});
