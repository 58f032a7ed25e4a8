import { expect, test } from 'vitest';

import { readServerAddress } from './own-server';

test.each([
  [' Life.Example.com/ ', 'https://life.example.com'],
  ['HTTPS://example.com:8443/Api/', 'https://example.com:8443/Api'],
  ['localhost:8000', 'http://localhost:8000'],
  ['http://127.0.0.1:8000', 'http://127.0.0.1:8000'],
  ['http://[::1]:8000/', 'http://[::1]:8000'],
])('%s is read as %s', (typed, address) => {
  expect(readServerAddress(typed)).toBe(address);
});

test.each([
  ['http://example.com', 'insecure_address'],
  ['http://192.168.1.5:8000', 'insecure_address'],
  ['http://localhost.example.com', 'insecure_address'],
  ['http://127.0.0.1.example.com', 'insecure_address'],
  ['http://localhost@example.com', 'invalid_address'],
  ['https://example.com/?key=1', 'invalid_address'],
  ['ftp://example.com', 'invalid_address'],
  ['', 'invalid_address'],
])('%s is refused as %s', (typed, code) => {
  expect(() => readServerAddress(typed)).toThrow(code);
});
