import { expect, test } from 'vitest';

import { lookOf } from './look';

test.each([
  ['brain', 'Meditate', 'MEDITACIÓN 10 min'],
  ['book-open', 'Read before bed', 'Leer antes de dormir'],
  ['droplet', 'Drink water', 'Beber agua'],
  ['leaf', 'Water the plants', 'Regar las plantas'],
  ['dumbbell', 'Work out', 'Ir al gimnasio'],
  ['cigarette-off', 'No smoking', 'Dejar de fumar'],
  ['piggy-bank', 'No eating out', 'No comer fuera'],
  ['moon', 'In bed by 11', 'Acostarme a las 11'],
  ['sparkles', 'Make the bed', 'Hacer la cama'],
  ['target', 'Get ready', 'Aguantar'],
])('%s is the icon of “%s” and “%s”', (icon, english, spanish) => {
  expect([lookOf(english).icon, lookOf(spanish).icon]).toEqual([icon, icon]);
});
