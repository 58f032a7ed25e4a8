import type { HabitInput } from '@/data/areas/habits/actions';
import { addHabitHistory, type HabitRecord } from '@/data/areas/habits/bulk';
import { activeHabits } from '@/data/areas/habits/histories';
import { relinkHabits } from '@/data/areas/habits/links';
import { createRoutine, type StepInput } from '@/data/areas/routines/actions';
import type { Change } from '@/data/engine/store/change';
import { addDays, type DayRange, daysOf, type Weekday, weekdayOf } from '@/domain/calendar/days';
import { lookOf } from '@/domain/habits/look';
import { minor } from '@/domain/money/amount';
import { seedCategoryId } from '@/domain/money/categories';
import { exponentOf } from '@/domain/money/currency';
import { examplePrices } from '@/domain/money/example-prices';

import type { LifePart } from './life';
import type { Random } from './random';

type Names = [en: string, es: string];
type Extras = Partial<Omit<HabitInput, 'unit'>> & { unit?: Names };
/** `percent` is the share of days with a tick. */
type Sample = [names: Names, percent: number, extras?: Extras];

const SAMPLES: Sample[] = [
  [['Meditate', 'Meditar'], 78, { dayPart: 'morning' }],
  [['Gym', 'Gimnasio'], 0, { frequency: 'weekly', target: 2, link: 'workout', dayPart: 'morning' }],
  [
    ['Read', 'Leer'],
    85,
    { target: 20, unit: ['min', 'min'], reminderTime: '21:30', dayPart: 'evening' },
  ],
  [['No sweets', 'Sin dulces'], 6, { isLimit: true, target: 0, dayPart: 'evening' }],
  [['Drink water', 'Beber agua'], 90, { target: 6, step: 1, unit: ['glasses', 'vasos'] }],
  [['No eating out', 'No comer fuera'], 60, { link: 'noSpend' }],
  [['Practise French', 'Practicar francés'], 80, { weekdays: [1, 2, 3, 4, 5] }],
  [['Call my parents', 'Llamar a mis padres'], 25, { frequency: 'weekly' }],
  [['Take vitamins', 'Tomar vitaminas'], 100, { dayPart: 'morning' }],
  [['Run', 'Correr'], 45, { frequency: 'weekly', target: 12, unit: ['km', 'km'] }],
  [['Deep clean', 'Limpieza a fondo'], 10, { frequency: 'monthly', target: 2 }],
  [['Journal', 'Escribir el diario'], 70],
  [['Stretch', 'Estirar'], 75, { target: 10, unit: ['min', 'min'], dayPart: 'morning' }],
  [['In bed by 11', 'Acostarme a las 11'], 65, { dayPart: 'evening' }],
  [['Eat fruit', 'Comer fruta'], 88],
  [['Play guitar', 'Tocar la guitarra'], 50, { frequency: 'weekly', target: 3 }],
  [['Water the plants', 'Regar las plantas'], 45, { frequency: 'interval', everyDays: 3 }],
];

const ROUTINES: { names: Names; weekdays?: Weekday[]; steps: (number | Names)[] }[] = [
  {
    names: ['Morning routine', 'Rutina de mañana'],
    steps: [
      ['Make the bed', 'Hacer la cama'],
      ['Drink a glass of water', 'Beber un vaso de agua'],
      0,
      ['Plan the day', 'Planear el día'],
    ],
  },
  {
    names: ['Wind down', 'Antes de dormir'],
    weekdays: [1, 2, 3, 4, 7],
    steps: [
      ['Put the phone away', 'Guardar el teléfono'],
      2,
      ['Lay out clothes', 'Preparar la ropa'],
    ],
  },
];

const NOTES: [daysAgo: number, words: Names][] = [
  [2, ['Easier before breakfast', 'Cuesta menos antes de desayunar']],
  [9, ['Ten minutes on the train', 'Diez minutos en el tren']],
];

/** The last days are all kept, so that the sample opens on streaks worth looking at. */
const GOOD_RUN_DAYS = [23, 0, 6, 11];

function recordOf(change: Change, index: number, range: DayRange, random: Random): HabitRecord {
  const language = change.settings.language === 'es' ? 1 : 0;
  const [names, percent, extras = {}] = SAMPLES[index % SAMPLES.length] as Sample;
  const { unit, link: _link, ...schedule } = extras;
  const round = Math.floor(index / SAMPLES.length);
  const runFrom = addDays(change.today, -(GOOD_RUN_DAYS[index] ?? 0));
  const ticks = daysOf(range)
    .filter((day) => schedule.weekdays?.includes(weekdayOf(day)) ?? true)
    .filter((day) => (day >= runFrom ? !schedule.isLimit : random.chance(percent)))
    .map((day) => {
      const amount = schedule.frequency ? random.integer(3, 8) : (schedule.target ?? 1);
      return { day, quantity: unit ? amount : 1 };
    });
  const notes = (index === 0 ? NOTES : []).map(([daysAgo, words]) => ({
    day: addDays(change.today, -daysAgo),
    text: words[language],
  }));
  const name = round > 0 ? `${names[language]} ${round + 1}` : names[language];
  const recorded = schedule.isLimit ? range : undefined;
  return { ...schedule, name, unit: unit?.[language] ?? null, ticks, notes, recorded };
}

/** Runs after the workouts, from which the gym habit ticks itself. */
export const sampleHabits: LifePart = async (change, size, random) => {
  const { today } = change;
  const language = change.settings.language === 'es' ? 1 : 0;
  const from = addDays(today, -size.days);
  const range = { from, to: addDays(today, -1) };
  const records = Array.from({ length: size.habits }, (_, at) =>
    recordOf(change, at, range, random),
  );
  records[0]?.ticks.push({ day: today });
  await addHabitHistory(change, records, null);
  const habits = await activeHabits(change);
  const made = records.flatMap(({ name }) => habits.filter((habit) => habit.name === name));
  for (const [index, habit] of made.entries()) {
    const link = SAMPLES[index % SAMPLES.length]?.[2]?.link;
    if (habit.isLimit) {
      const currency = change.settings.baseCurrency;
      const price = new Map(examplePrices(currency)).get('coffee') ?? 1;
      const amount = minor(price * 10 ** exponentOf(currency));
      const cost = { amount, currency, usual: 1, per: 'daily' } as const;
      change.insert('habit_costs', { ...cost, habitId: habit.id, fromDay: from });
    }
    if (link === 'workout') {
      change.patch('habits', habit, { link, linkedFrom: from });
    } else if (link) {
      change.patch('habits', habit, {
        link,
        linkedFrom: today,
        linkCategoryIds: [seedCategoryId('food')],
      });
    }
  }
  await relinkHabits(change, { from, to: today }, { earn: false });
  for (const { names, weekdays, steps } of made.length > 0 ? ROUTINES : []) {
    const inputs = steps.flatMap((step): StepInput[] => {
      if (typeof step !== 'number') {
        return [{ kind: 'plain', title: step[language] }];
      }
      return made[step] ? [{ kind: 'habit', refId: made[step].id }] : [];
    });
    await createRoutine(change, {
      name: names[language],
      ...lookOf(names[language]),
      weekdays,
      steps: inputs,
    });
  }
};
