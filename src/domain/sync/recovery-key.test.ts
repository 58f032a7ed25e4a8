import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readRecoveryKey, writeRecoveryKey } from './recovery-key';

test('a key is read back however it was copied down', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 16, maxLength: 16 }), (key) => {
      const written = writeRecoveryKey(key);
      const copied = written
        .replaceAll('-', ' ')
        .replaceAll('0', 'O')
        .replaceAll('1', 'l')
        .toLowerCase();
      expect(written).toMatch(/^(\w{4}-){6}\w{4}$/);
      expect(readRecoveryKey(` ${copied}\n`)).toEqual(key);
    }),
    { seed: 1 },
  );
});

test('a mistyped or shortened key is not taken for another key', () => {
  const written = writeRecoveryKey(new Uint8Array(16).fill(7));
  expect(readRecoveryKey(`Z${written.slice(1)}`)).toBeNull();
  expect(readRecoveryKey(written.slice(0, -1))).toBeNull();
  expect(readRecoveryKey(`!${written.slice(1)}`)).toBeNull();
});
