import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { expect, test } from 'vitest';

import { decodeText } from './text';

const ENCODERS = {
  'UTF-8': (text) => Buffer.from(text),
  'UTF-8 with a mark': (text) => Buffer.from(`\ufeff${text}`),
  'Windows-1252': createSinglebyteEncoder('windows-1252'),
  'UTF-16': (text) => Buffer.from(text, 'utf16le'),
  'UTF-16 with a mark': (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
};
const NOTES = ['Café', 'Peña', 'ESPAÑA', 'Nómina', '5 € bono', 'Nº 5', '¿Qué?', 'McDonald’s'];
const fileWith = (note, earlier = 0) =>
  `Fecha;Concepto;Importe\n${'04/01/2027;Compra en la tienda;-9\n'.repeat(earlier)}05/01/2027;${note};-4`;

test.each(Object.keys(ENCODERS))('a Spanish file in %s keeps its one accent', async (name) => {
  const texts = [
    ...NOTES.flatMap((note) => [fileWith(note), fileWith(note, 2)]),
    fileWith('Peña', 9000),
  ];
  for (const text of texts) {
    expect(await decodeText(ENCODERS[name](text))).toBe(text);
  }
});
