import { createRandom, type Random } from '@/data/areas/sample/random';
import { PATTERN_DAYS, type Series } from '@/domain/patterns/patterns';

/** A strong link: on training days, or on days of the first habit, something is a quarter as likely. */
export const PLANTED = [
  { factor: 'training', outcome: 'spending 0' },
  { factor: 'training', outcome: 'habit 1' },
  { factor: 'habit 0', outcome: 'spending 0' },
  { factor: 'habit 0', outcome: 'tasks' },
] as const;

export type Planted = (typeof PLANTED)[number];

const [PLANTED_PERCENT, PLANTED_SHARE] = [70, 0.25];
const PAY_CYCLE = 30;

/** What moves all of a life at once, with no link between its parts. */
interface Weather {
  /** Good and bad spells. */
  mood: number;
  /** False while away from the app, and on the odd day when nothing is logged. */
  isLogged: boolean;
}

function weatherOf(random: Random, days: number): Weather[] {
  const lapses = random.pick([0, 3, 10]);
  let [mood, away] = [0, 0];
  return Array.from({ length: days }, () => {
    mood = 0.97 * mood + random.integer(-25, 25) / 100;
    away = random.integer(1, 120) === 1 ? random.integer(3, 16) : Math.max(0, away - 1);
    return { mood, isLogged: away === 0 && !random.chance(lapses) };
  });
}

/** Whether it happens each day: by weekday, spell, pay cycle and the day before. */
function happenings(random: Random, weather: Weather[], percent: number): boolean[] {
  const lean = (most: number): number => random.integer(-most * 100, most * 100) / 100;
  const weekend = lean(1.5);
  const byWeekday = [0, 0, 0, 0, 0, weekend, weekend].map((shift) => shift + lean(0.7));
  const [byMood, byPay, byYesterday] = [lean(0.5) + 0.5, lean(0.6), lean(0.5)];
  let happened = false;
  return weather.map(({ mood }, day) => {
    const odds =
      Math.log(percent / (100 - percent)) +
      (byWeekday[day % 7] ?? 0) +
      byMood * mood +
      byPay * (1 - (2 * (day % PAY_CYCLE)) / PAY_CYCLE) +
      (happened ? byYesterday : -byYesterday);
    happened = random.chance(100 / (1 + Math.exp(-odds)));
    return happened;
  });
}

/** A made-up life, day by day: training, two to ten habits, six categories and tasks. */
export function patternLife(seed: number, days: number, planted?: Planted): Series[] {
  const random = createRandom(seed);
  const weather = weatherOf(random, days);
  const numbered = (kind: Series['kind'], length: number): Omit<Series, 'values'>[] =>
    Array.from({ length }, (_, at) => ({ kind, name: `${kind} ${at}` }));
  const sizeOf = (kind: Series['kind']): number =>
    kind === 'spending'
      ? random.integer(300, 2500) * (random.chance(4) ? 15 : 1)
      : random.integer(1, kind === 'tasks' ? 5 : 1);
  const parts: Omit<Series, 'values'>[] = [
    { kind: 'training', name: 'training' },
    ...numbered('habit', random.integer(2, 10)),
    ...numbered('spending', 6),
    { kind: 'tasks', name: 'tasks' },
  ];
  let cause: boolean[] = [];
  return parts.map(({ kind, name }) => {
    const isPlanted = name === planted?.outcome;
    const usual = name === planted?.factor ? random.integer(35, 60) : random.integer(10, 85);
    const happened = happenings(random, weather, isPlanted ? PLANTED_PERCENT : usual).map(
      (does, day) => does && !(isPlanted && cause[day] && !random.chance(100 * PLANTED_SHARE)),
    );
    cause = name === planted?.factor ? happened : cause;
    const values = weather.map(({ isLogged }, day) =>
      isLogged && happened[day] ? sizeOf(kind) : 0,
    );
    return { kind, name, values };
  });
}

/** Nine months in which only training and one category are logged. */
export function sparseLife(seed: number, planted?: Planted): Series[] {
  const logged: string[] = Object.values(PLANTED[0]);
  return patternLife(seed, PATTERN_DAYS, planted).filter(({ name }) => logged.includes(name));
}
