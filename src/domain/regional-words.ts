import { cached } from './cached';
import type { Language } from './settings';

type Swap = [pattern: RegExp, replacement: string];

/** Each pair is Spain's word and another of the same gender. A final `*` stands for any ending. */
function swapsOf(pairs: Record<string, string>): Swap[] {
  const capital = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);
  return Object.entries(pairs)
    .flatMap(([from, to]): [string, string][] => [
      [from, to],
      [capital(from), capital(to)],
    ])
    .map(([from, to]) => {
      const word = from.endsWith('*') ? from.slice(0, -1) : `${from}(?![a-zá-ú])`;
      return [new RegExp(`(^|[^a-zá-úA-Z{])${word}`, 'g'), `$1${to}`];
    });
}

/** Earlier pairs win. One that starts with a capital changes only that name. */
const AMERICAS = {
  añadió: 'agregó',
  añadí: 'agregué',
  añadiendo: 'agregando',
  'añadi*': 'agrega',
  'añada*': 'agregue',
  'añade*': 'agrega',
  'añáde*': 'agréga',
  importe: 'monto',
  importes: 'montos',
  Ocio: 'Diversión',
  Facturas: 'Servicios',
  Entrenos: 'Ejercicio',
  entreno: 'entrenamiento',
  entrenos: 'entrenamientos',
  móvil: 'celular',
  móviles: 'celulares',
  ordenador: 'equipo',
  coche: 'auto',
  coste: 'costo',
  costes: 'costos',
  caducó: 'venció',
  pulsa: 'toca',
  icono: 'ícono',
  iconos: 'íconos',
  túmbate: 'acuéstate',
  sillín: 'asiento',
  suelo: 'piso',
};
const STATEMENTS = { extracto: 'estado de cuenta', extractos: 'estados de cuenta' };

const VARIETIES: [regions: string, pairs: Record<string, string>][] = [
  ['AR UY', { ...AMERICAS, extracto: 'resumen', extractos: 'resúmenes' }],
  ['BO CO PY', AMERICAS],
  ['419 BR BZ CA CL CR CU DO EC GT HN MX NI PA PE PR SV US VE', { ...AMERICAS, ...STATEMENTS }],
];

const swapsIn = cached((region: string): Swap[] =>
  swapsOf(VARIETIES.find(([regions]) => regions.split(' ').includes(region))?.[1] ?? {}),
);

/** One of the app's own texts, which are written in Spain's Spanish, as the region says it. */
export function inRegionalWords(text: string, language: Language, region: string | null): string {
  const swaps = language === 'es' && region ? swapsIn(region) : [];
  return swaps.reduce((swapped, [pattern, word]) => swapped.replace(pattern, word), text);
}
