import { expect, test } from 'vitest';

import { inRegionalWords } from './regional-words';

test.each([
  ['ES', 'Añade el importe del extracto', 'Añade el importe del extracto'],
  [null, 'Añadir', 'Añadir'],
  ['MX', 'Añade el importe del extracto', 'Agrega el monto del estado de cuenta'],
  ['AR', 'Importes de tus extractos', 'Montos de tus resúmenes'],
  ['CO', 'Añádelo al extracto', 'Agrégalo al extracto'],
  ['US', 'Se añadirán los que añadas. Añadida', 'Se agregarán los que agregues. Agregada'],
  ['MX', 'Importar {{importe}}, con sus facturas', 'Importar {{importe}}, con sus facturas'],
  ['CL', 'Ocio, Facturas y Entrenos', 'Diversión, Servicios y Ejercicio'],
])('in %s, "%s" reads "%s"', (region, written, shown) => {
  expect(inRegionalWords(written, 'es', region)).toBe(shown);
});
