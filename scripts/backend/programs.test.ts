import { expect, test } from 'vitest';

import { findPrograms } from './programs.mjs';

test('missing programs are named, with the command that installs them', () => {
  expect(() => findPrograms([])).toThrow(
    /needs Python 3.11 or newer, PostgreSQL, Redis or Valkey[^]*apt-get install python3 python3-venv postgresql redis-server/,
  );
});
