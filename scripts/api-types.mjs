// Writes the client's types from the server's OpenAPI file. With --check, fails if they differ.
import { readFileSync, writeFileSync } from 'node:fs';

import openapiTypeScript, { astToString } from 'openapi-typescript';

const contract = new URL('../server/openapi.json', import.meta.url);
const target = new URL('../src/data/online/api/schema.gen.ts', import.meta.url);

const header = '// Generated from server/openapi.json by `npm run api-types`.\n';
const types = header + astToString(await openapiTypeScript(contract));

if (!process.argv.includes('--check')) {
  writeFileSync(target, types);
} else if (readFileSync(target, 'utf8') !== types) {
  console.error('The client’s types differ from server/openapi.json. Run: npm run api-types');
  process.exitCode = 1;
}
